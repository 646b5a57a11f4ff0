package importplan

import (
	"slices"
	"strings"

	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/parallel"
)

// titleWords are shared by unrelated names.
var titleWords = strings.Fields("mr mrs ms miss dr rabbi rav reb rebbetzin family the and " +
	"מר גב גברת דר ר רב רבי הרב הרבנית משפחת")

// identity is a listing with the folded values by which it is recognised.
type identity struct {
	listing *listing.Listing
	// name has its words sorted, so that "Rosen, Dovid" equals "Dovid Rosen".
	name string
	// nameWords omits titles.
	nameWords []string
	street    string
	numbers   []string
	isFormer  bool
	// match links a row to the listing that it continues, and that listing to the row.
	match *identity
}

// resemblance is how likely two identities are to describe one person.
type resemblance int

const (
	unrelated resemblance = iota
	// related may also be a relative or a namesake.
	related
	samePerson
)

func newIdentity(source *listing.Listing) *identity {
	words := listing.FoldWords(source.DisplayName)
	slices.Sort(words)
	result := &identity{
		listing: source,
		name:    strings.Join(words, " "),
		street:  strings.Join(listing.FoldWords(source.Street), " "),
	}
	result.nameWords = slices.DeleteFunc(words, func(word string) bool { return slices.Contains(titleWords, word) })
	for _, phone := range source.Phones {
		result.numbers = append(result.numbers, phone.Number())
	}
	return result
}

func newIdentities(listings []*listing.Listing) []*identity {
	return parallel.Map(listings, newIdentity)
}

func (i *identity) measureResemblance(other *identity) resemblance {
	hasSameName, hasSameStreet := i.name == other.name, i.street != "" && i.street == other.street
	hasCommonNumber := hasCommonItem(i.numbers, other.numbers)
	switch {
	case (hasCommonNumber || hasSameStreet || i.hasSameExternalID(other)) && i.hasNestedName(other):
		return samePerson
	case hasCommonNumber || hasSameName || (hasSameStreet && hasCommonItem(i.nameWords, other.nameWords)):
		return related
	default:
		return unrelated
	}
}

// hasNestedName reports whether one name has all words of the other, as "Dovid & Sara Rosen" has
// those of "Dovid Rosen".
func (i *identity) hasNestedName(other *identity) bool {
	return i.name == other.name || containsAll(i.nameWords, other.nameWords) || containsAll(other.nameWords, i.nameWords)
}

func (i *identity) hasSameExternalID(other *identity) bool {
	return i.listing.ExternalID != "" && i.listing.ExternalID == other.listing.ExternalID
}

func (i *identity) hasOtherExternalID(other *identity) bool {
	return i.listing.ExternalID != "" && other.listing.ExternalID != "" && !i.hasSameExternalID(other)
}

func hasCommonItem(first, second []string) bool {
	return slices.ContainsFunc(first, func(item string) bool { return slices.Contains(second, item) })
}

// containsAll is false for an empty subset.
func containsAll(items, subset []string) bool {
	return len(subset) > 0 && !slices.ContainsFunc(subset, func(item string) bool { return !slices.Contains(items, item) })
}
