package importplan

import (
	"slices"

	"kolkehila.app/server/internal/listing"
)

// privacyIndex finds the unlisted and hidden-address listings that a row may describe. It does not
// depend on matching, so a duplicated or ambiguous row cannot publish such a person.
type privacyIndex map[string][]*identity

// newPrivacyIndex indexes each private candidate by its strong keys. One that none of rows
// certainly describes is also indexed by its weak keys.
func newPrivacyIndex(candidates, rows []*identity) privacyIndex {
	index := privacyIndex{}
	private := slices.DeleteFunc(slices.Clone(candidates), func(candidate *identity) bool {
		return !candidate.listing.IsPrivate()
	})
	for _, candidate := range private {
		index.add(candidate, candidate.listStrongKeys())
	}

	describedKeys := map[string]bool{}
	for _, row := range rows {
		for _, key := range row.listStrongKeys() {
			if len(index[key]) > 0 {
				describedKeys[key] = true
			}
		}
	}
	for _, candidate := range private {
		if !slices.ContainsFunc(candidate.listStrongKeys(), func(key string) bool { return describedKeys[key] }) {
			index.add(candidate, candidate.listWeakKeys())
		}
	}
	return index
}

func (index privacyIndex) add(private *identity, keys []string) {
	for _, key := range keys {
		index[key] = append(index[key], private)
	}
}

// protect gives change.After the privacy of each listing that it newly resembles. A resemblance
// that change.Before already had is one that an editor has left or made public.
func (index privacyIndex) protect(change Change) {
	if len(index) == 0 {
		return
	}
	after := newIdentity(change.After)
	for _, key := range listAllKeys(after) {
		if len(index[key]) == 0 || (change.Before != nil && slices.Contains(listAllKeys(newIdentity(change.Before)), key)) {
			continue
		}
		for _, private := range index[key] {
			if isNamesake := key == after.name && after.hasOtherExternalID(private); !isNamesake {
				inheritPrivacy(change.After, private.listing)
			}
		}
	}
}

func listAllKeys(source *identity) []string {
	return append(source.listStrongKeys(), source.listWeakKeys()...)
}

func inheritPrivacy(target, source *listing.Listing) {
	target.IsUnlisted = target.IsUnlisted || source.IsUnlisted
	target.IsAddressHidden = target.IsAddressHidden || source.IsAddressHidden
}
