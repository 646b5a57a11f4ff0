package importplan

import (
	"cmp"
	"maps"
	"slices"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/parallel"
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
	return parallel.Map(p.ListChanges(), func(change Change) UndoRecord {
		return UndoRecord{
			ListingID:     cmp.Or(change.After, change.Before).ID,
			Before:        change.Before,
			AfterChecksum: computeChecksumWithoutPrivacy(change.After),
		}
	})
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

	keptExternalIDs := map[string]bool{}
	for _, kept := range keptByID {
		keptExternalIDs[kept.ExternalID] = true
	}
	for _, change := range slices.Concat(plan.Added, plan.Changed) {
		copyIf(keptExternalIDs[change.After.ExternalID], &change.After.ExternalID, "")
	}
	// An edited listing may be the import's version of one that the plan restores.
	for _, record := range records {
		delete(keptByID, record.ListingID)
	}
	plan.protectRestored(state.Current, slices.Collect(maps.Values(keptByID)))
	return plan
}

// protectRestored applies the privacy of current to the listings that the plan restores.
func (p *Plan) protectRestored(current, untouched []*listing.Listing) {
	restored := slices.Concat(p.Added, p.Changed)
	rows := newIdentities(untouched)
	for _, change := range restored {
		rows = append(rows, newIdentity(change.After))
	}
	privacy := newPrivacyIndex(newIdentities(current), rows)
	for index, change := range restored {
		intended := *change.After
		var before *identity
		if change.Before != nil {
			before = newIdentity(change.Before)
			inheritPrivacy(change.After, change.Before)
		}
		privacy.protect(change.After, before, rows[len(untouched)+index])
		p.reportIfKeptPrivate(change, &intended)
	}
}

func computeChecksumWithoutPrivacy(source *listing.Listing) string {
	if source == nil {
		return ""
	}
	public := *source
	public.IsUnlisted, public.IsAddressHidden = false, false
	return listing.ComputeChecksum(&public)
}
