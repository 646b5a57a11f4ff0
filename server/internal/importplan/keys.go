package importplan

import (
	"slices"

	"kolkehila.app/server/internal/listing"
)

// keyFunction returns a new slice of values of which any one, if shared, links two identities.
type keyFunction func(*identity) []string

// listContentKeys tells apart duplicates, so that an export finds each of them again.
func (i *identity) listContentKeys(countryCode string) []string {
	if i.isFormer {
		return nil
	}
	content := listing.NormalizeText(i.listing, countryCode)
	content.ID = ""
	return []string{listing.ComputeChecksum(content)}
}

func (i *identity) listNameKeys() []string {
	return []string{i.name}
}

func (i *identity) listNameAndPhoneKeys() []string {
	return addPrefix(i.name, i.numbers...)
}

func (i *identity) listNameAndStreetKeys() []string {
	return addPrefix(i.name, i.street)
}

func (i *identity) listNamePhoneAndStreetKeys() []string {
	return addPrefix(i.street, i.listNameAndPhoneKeys()...)
}

func (i *identity) listPhoneAndStreetKeys() []string {
	return addPrefix(i.street, i.numbers...)
}

func (i *identity) listPhoneAndNameWordKeys() []string {
	return i.addEachNameWord(i.numbers...)
}

func (i *identity) listStreetAndNameWordKeys() []string {
	return i.addEachNameWord(i.street)
}

func (i *identity) addEachNameWord(values ...string) []string {
	var keys []string
	for _, word := range i.nameWords {
		keys = append(keys, addPrefix(word, values...)...)
	}
	return keys
}

// listConfirmedIDKeys requires the external id, the name, and a number or the street.
func (i *identity) listConfirmedIDKeys() []string {
	return i.addExternalID(append(i.listNameAndPhoneKeys(), i.listNameAndStreetKeys()...))
}

// listPlausibleIDKeys requires the external id and any one word of the name, number or street.
func (i *identity) listPlausibleIDKeys() []string {
	return i.addExternalID(slices.Concat(i.nameWords, i.numbers, []string{i.street}))
}

// listLookupKeys returns keys of which any two identities that resemble each other share one.
func (i *identity) listLookupKeys() []string {
	return slices.Concat(i.numbers, i.listNameKeys(), addPrefix("street", i.street), addPrefix("id", i.listing.ExternalID))
}

func (i *identity) addExternalID(keys []string) []string {
	if i.listing.ExternalID == "" {
		return nil
	}
	return addPrefix(i.listing.ExternalID, keys...)
}

// addPrefix omits empty values.
func addPrefix(prefix string, values ...string) []string {
	keys := make([]string, 0, len(values))
	for _, value := range values {
		if value != "" {
			keys = append(keys, prefix+"\n"+value)
		}
	}
	return keys
}
