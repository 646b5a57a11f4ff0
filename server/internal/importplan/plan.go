// Package importplan decides how a spreadsheet, or the undoing of one, changes a community's
// drafts. It does no I/O.
package importplan

import (
	"crypto/sha256"
	"encoding/hex"
	"slices"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/parallel"
	"kolkehila.app/server/internal/sheet"
)

// State is what a community holds before a plan is applied.
type State struct {
	CountryCode string
	Current     []*listing.Listing
	// Former holds the identities of listings that earlier plans removed.
	Former []*listing.Listing
}

// Change has no Before for an added listing and no After for a removed one.
// An added listing has an ID only if it had one before.
type Change struct {
	RowNumber int
	Before    *listing.Listing
	After     *listing.Listing
}

// Plan turns the current drafts into the intended ones.
type Plan struct {
	Added, Changed, Removed []Change
	UnchangedCount          int
	// KeptPrivate are the rows that stay unlisted, or keep a hidden address, although the file
	// or the undo record does not say so. Each is also added, changed or unchanged.
	KeptPrivate []Change
}

// New plans the import of source, which replaces all current listings. It modifies neither argument.
func New(source *sheet.Sheet, state State) *Plan {
	rows := parallel.Map(source.Rows, func(row sheet.Row) *identity { return newIdentity(row.Listing) })
	current, former := newIdentities(state.Current), newIdentities(state.Former)
	for _, candidate := range former {
		candidate.isFormer = true
	}
	candidates := slices.Concat(current, former)
	matchIdentities(rows, candidates, state.CountryCode)

	plan := &Plan{}
	for _, candidate := range current {
		if candidate.match == nil {
			plan.add(Change{Before: candidate.listing})
		}
	}
	changes := listRowChanges(source, rows, newPrivacyIndex(candidates, rows))
	isUnchangedByIndex := parallel.Map(changes, func(change Change) bool { return isUnchanged(change, state.CountryCode) })
	for index, change := range changes {
		plan.reportIfKeptPrivate(change, source.Rows[index].Listing)
		if isUnchangedByIndex[index] {
			plan.UnchangedCount++
		} else {
			plan.add(change)
		}
	}
	return plan
}

// listRowChanges returns a change for each row, with the ids, fields and privacy that it inherits.
func listRowChanges(source *sheet.Sheet, rows []*identity, privacy privacyIndex) []Change {
	usedExternalIDs := map[string]bool{}
	for _, row := range rows {
		usedExternalIDs[row.listing.ExternalID] = true
	}
	changes := make([]Change, len(rows))
	for index, row := range rows {
		change := Change{RowNumber: source.Rows[index].Number, After: new(*row.listing)}
		if row.match != nil {
			inheritIDs(change.After, row.match.listing, usedExternalIDs)
			inheritPrivacy(change.After, row.match.listing)
		}
		var before *identity
		if row.match != nil && !row.match.isFormer {
			before, change.Before = row.match, row.match.listing
			keepAbsentFields(change.After, row, source.Fields)
		}
		privacy.protect(change.After, before, row)
		changes[index] = change
	}
	return changes
}

func (p *Plan) add(change Change) {
	switch {
	case change.Before == nil:
		p.Added = append(p.Added, change)
	case change.After == nil:
		p.Removed = append(p.Removed, change)
	default:
		p.Changed = append(p.Changed, change)
	}
}

// isUnchanged also accepts the draft as an export would bring it back, because parsing normalizes
// text that was written in psql, such as a repeated space.
func isUnchanged(change Change, countryCode string) bool {
	if change.Before == nil {
		return false
	}
	if len(listing.FindChangedFields(change.Before, change.After)) == 0 {
		return true
	}
	return len(listing.FindChangedFields(listing.NormalizeText(change.Before, countryCode), change.After)) == 0
}

// ListChanges returns the added, changed and removed listings.
func (p *Plan) ListChanges() []Change {
	return slices.Concat(p.Added, p.Changed, p.Removed)
}

// ComputeChecksum returns a digest that differs between plans with different effects.
func (p *Plan) ComputeChecksum() string {
	digest := sha256.New()
	lines := parallel.Map(p.ListChanges(), func(change Change) []byte {
		return []byte(listing.ComputeChecksum(change.Before) + ">" + listing.ComputeChecksum(change.After) + "\n")
	})
	for _, line := range lines {
		digest.Write(line)
	}
	return hex.EncodeToString(digest.Sum(nil))
}

// ListFormerListings returns the identities to remember for State.Former. A private listing that
// the plan overwrites with what may be another person is included, without its ids.
func (p *Plan) ListFormerListings() []*listing.Listing {
	var former []*listing.Listing
	for _, change := range p.Removed {
		former = append(former, copyIdentifyingFields(change.Before))
	}
	for _, change := range p.Changed {
		if change.Before.IsPrivate() &&
			!hasCommonItem(newIdentity(change.Before).listNameAndPhoneKeys(), newIdentity(change.After).listNameAndPhoneKeys()) {
			overwritten := copyIdentifyingFields(change.Before)
			overwritten.ID, overwritten.ExternalID = "", ""
			former = append(former, overwritten)
		}
	}
	return former
}

func copyIdentifyingFields(source *listing.Listing) *listing.Listing {
	return &listing.Listing{
		ID: source.ID, ExternalID: source.ExternalID,
		DisplayName: source.DisplayName, Street: source.Street, Phones: source.Phones,
		IsUnlisted: source.IsUnlisted, IsAddressHidden: source.IsAddressHidden,
	}
}
