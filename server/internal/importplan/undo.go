package importplan

import (
	"cmp"
	"slices"

	"kolkehila.app/server/internal/listing"
)

// UndoRecord holds what is needed to reverse one applied change.
type UndoRecord struct {
	ListingID string           `json:"listing_id"`
	Before    *listing.Listing `json:"before"`
	// AfterChecksum tells whether the listing was edited after the import.
	AfterChecksum string `json:"after_checksum"`
}

// ListUndoRecords requires every added listing to have its ID.
func (p *Plan) ListUndoRecords() []UndoRecord {
	var records []UndoRecord
	for _, change := range p.ListChanges() {
		records = append(records, UndoRecord{
			ListingID:     cmp.Or(change.After, change.Before).ID,
			Before:        change.Before,
			AfterChecksum: computeChecksumWithoutPrivacy(change.After),
		})
	}
	return records
}

// NewUndo plans the reversal of records. It lists nobody who is unlisted and shows no hidden
// address. A listing that was edited after the import is kept, and counted in UnchangedCount.
func NewUndo(records []UndoRecord, state State) *Plan {
	keptByID := map[string]*listing.Listing{}
	for _, current := range state.Current {
		keptByID[current.ID] = current
	}
	plan := &Plan{}
	for _, record := range records {
		change := Change{Before: keptByID[record.ListingID]}
		if computeChecksumWithoutPrivacy(change.Before) != record.AfterChecksum {
			plan.UnchangedCount++
			continue
		}
		if record.Before != nil {
			change.After = new(*record.Before)
		}
		delete(keptByID, record.ListingID)
		plan.add(change)
	}

	var remaining []*listing.Listing
	keptExternalIDs := map[string]bool{}
	for _, kept := range keptByID {
		remaining = append(remaining, kept)
		keptExternalIDs[kept.ExternalID] = true
	}
	restored := slices.Concat(plan.Added, plan.Changed)
	for _, change := range restored {
		remaining = append(remaining, change.After)
	}
	privacy := newPrivacyIndex(newIdentities(state.Current), newIdentities(remaining))
	for _, change := range restored {
		copyIf(keptExternalIDs[change.After.ExternalID], &change.After.ExternalID, "")
		if change.Before != nil {
			inheritPrivacy(change.After, change.Before)
		}
		privacy.protect(change)
	}
	return plan
}

func computeChecksumWithoutPrivacy(source *listing.Listing) string {
	if source == nil {
		return ""
	}
	public := *source
	public.IsUnlisted, public.IsAddressHidden = false, false
	return listing.ComputeChecksum(&public)
}
