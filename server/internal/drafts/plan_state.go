package drafts

import (
	"gorm.io/gorm"

	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/listing"
)

const (
	deleteFormerListingsStatement = `DELETE FROM former_listings WHERE listing_id = ANY (` + documentIDs + `)`
	insertFormerListingsStatement = `
		INSERT INTO former_listings (community_id, listing_id, document)
		SELECT @owner_id, document->>'id', document FROM json_array_elements(@documents) document
		ON CONFLICT (listing_id, community_id) DO UPDATE SET document = excluded.document, removed_at = now()`
	// A request for privacy does not expire.
	deleteExpiredFormerListingsStatement = `
		DELETE FROM former_listings
		WHERE community_id = ? AND removed_at < now() - interval '1 year'
			AND NOT (document->>'is_unlisted')::boolean AND NOT (document->>'is_address_hidden')::boolean`
)

func loadState(tx *gorm.DB, community Community) (importplan.State, error) {
	current, err := loadListings(tx, selectListings(tx, community.ID))
	if err != nil {
		return importplan.State{}, err
	}
	// An editor may have inserted a listing with a former id in psql.
	former, err := queryDocuments[*listing.Listing](tx.Raw(`
		SELECT document FROM former_listings
		WHERE community_id = ? AND (SELECT id FROM listings WHERE id = listing_id) IS NULL
		ORDER BY removed_at DESC, listing_id`, community.ID))
	state := importplan.State{CountryCode: community.CountryCode, Current: current, Former: former}
	return state, wrapError("load former listings", err)
}

// lockAndLoadState makes edits in psql wait, so that a plan cannot overwrite one that it never saw.
func lockAndLoadState(tx *gorm.DB, community Community) (importplan.State, error) {
	if err := tx.Exec("SELECT FROM listings WHERE community_id = ? FOR UPDATE", community.ID).Error; err != nil {
		return importplan.State{}, wrapError("lock listings", err)
	}
	return loadState(tx, community)
}

func applyPlan(tx *gorm.DB, communityID string, plan *importplan.Plan) error {
	var returningIDs []string
	for _, change := range plan.Added {
		if change.After.ID != "" {
			returningIDs = append(returningIDs, change.After.ID)
		}
	}
	if err := execInBatches(tx, deleteFormerListingsStatement, communityID, returningIDs); err != nil {
		return wrapError("delete former listings", err)
	}
	if err := tx.Exec(deleteExpiredFormerListingsStatement, communityID).Error; err != nil {
		return wrapError("delete expired former listings", err)
	}
	former := plan.ListFormerListings()
	if err := assignMissingIDs(tx, former); err != nil {
		return err
	}
	if err := execInBatches(tx, insertFormerListingsStatement, communityID, former); err != nil {
		return wrapError("insert former listings", err)
	}
	return writeListings(tx, communityID, plan)
}
