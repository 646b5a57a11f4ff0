package importplan

import (
	"slices"
	"strings"

	"kolkehila.app/server/internal/listing"
)

// identity is a listing with the folded values by which it is recognised.
type identity struct {
	listing *listing.Listing
	// name has its words sorted, so that "Rosen, Dovid" equals "Dovid Rosen".
	name     string
	street   string
	isFormer bool
	// match links a row to the listing that it continues, and that listing to the row.
	match *identity
}

// keyFunction returns values of which any one, if shared, links two identities.
type keyFunction func(*identity) []string

func newIdentity(source *listing.Listing) *identity {
	nameWords := listing.FoldWords(source.DisplayName)
	slices.Sort(nameWords)
	return &identity{
		listing: source,
		name:    strings.Join(nameWords, " "),
		street:  strings.Join(listing.FoldWords(source.Street), " "),
	}
}

func newIdentities(listings []*listing.Listing) []*identity {
	identities := make([]*identity, len(listings))
	for index, source := range listings {
		identities[index] = newIdentity(source)
	}
	return identities
}

// listContentKeys tells apart duplicates, so that an export finds each of them again.
func (i *identity) listContentKeys(countryCode string) []string {
	if i.isFormer {
		return nil
	}
	content := listing.NormalizeText(i.listing, countryCode)
	content.ID = ""
	return []string{listing.ComputeChecksum(content)}
}

func (i *identity) listExternalIDKeys() []string {
	if i.listing.ExternalID == "" {
		return nil
	}
	return []string{i.listing.ExternalID}
}

func (i *identity) listNameKeys() []string {
	return []string{i.name}
}

func (i *identity) listPhoneKeys() []string {
	keys := make([]string, len(i.listing.Phones))
	for index, phone := range i.listing.Phones {
		keys[index] = phone.Number()
	}
	return keys
}

func (i *identity) listNameAndPhoneKeys() []string {
	return addPrefix(i.name, i.listPhoneKeys())
}

func (i *identity) listNameAndStreetKeys() []string {
	if i.street == "" {
		return nil
	}
	return addPrefix(i.name, []string{i.street})
}

func (i *identity) listNamePhoneAndStreetKeys() []string {
	return addPrefix(i.street, i.listNameAndPhoneKeys())
}

func (i *identity) listConfirmedExternalIDKeys() []string {
	if i.listing.ExternalID == "" {
		return nil
	}
	return addPrefix(i.listing.ExternalID, i.listStrongKeys())
}

// listStrongKeys returns the keys that identify one person.
func (i *identity) listStrongKeys() []string {
	return append(i.listNameAndPhoneKeys(), i.listNameAndStreetKeys()...)
}

// listWeakKeys returns the keys that a relative or a namesake may share.
func (i *identity) listWeakKeys() []string {
	return append(i.listPhoneKeys(), i.name)
}

func (i *identity) hasOtherExternalID(other *identity) bool {
	return i.listing.ExternalID != "" && other.listing.ExternalID != "" && i.listing.ExternalID != other.listing.ExternalID
}

func addPrefix(prefix string, keys []string) []string {
	for index, key := range keys {
		keys[index] = prefix + "\n" + key
	}
	return keys
}

func hasCommonKey(first, second *listing.Listing, listKeys keyFunction) bool {
	firstKeys := listKeys(newIdentity(first))
	return slices.ContainsFunc(listKeys(newIdentity(second)), func(key string) bool {
		return slices.Contains(firstKeys, key)
	})
}
