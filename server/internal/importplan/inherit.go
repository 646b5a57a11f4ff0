package importplan

import (
	"slices"

	"kolkehila.app/server/internal/listing"
)

// inheritIDs keeps the external id of source unless the file gives it to a row.
func inheritIDs(target, source *listing.Listing, usedExternalIDs map[string]bool) {
	target.ID = source.ID
	if target.ExternalID == "" && !usedExternalIDs[source.ExternalID] {
		target.ExternalID = source.ExternalID
		usedExternalIDs[source.ExternalID] = true
	}
}

// keepAbsentFields copies from before each field for which the file has no column. A field that
// depends on another is dropped when that one changes: old coordinates would misplace a new street.
func keepAbsentFields(after, before *listing.Listing, hasColumn map[listing.Field]bool) {
	copyIf(!hasColumn[listing.FieldLastName] && after.DisplayName == before.DisplayName, &after.LastName, before.LastName)
	copyIf(!hasColumn[listing.FieldHebrewName], &after.HebrewName, before.HebrewName)
	copyIf(!hasColumn[listing.FieldBusinessType], &after.BusinessType, before.BusinessType)
	copyIf(!hasColumn[listing.FieldKeywords], &after.Keywords, before.Keywords)
	copyIf(!hasColumn[listing.FieldStreet], &after.Street, before.Street)
	copyIf(!hasColumn[listing.FieldCity], &after.City, before.City)
	copyIf(!hasColumn[listing.FieldEmail], &after.Email, before.Email)
	copyIf(!hasColumn[listing.FieldWebsite], &after.Website, before.Website)
	copyIf(!hasColumn[listing.FieldDetails], &after.Details, before.Details)
	copyIf(!hasColumn[listing.FieldEmergency], &after.IsEmergency, before.IsEmergency)

	hasSameStreet := slices.Equal(listing.FoldWords(after.Street), listing.FoldWords(before.Street))
	copyIf(!hasColumn[listing.FieldPostal] && hasSameStreet, &after.Postal, before.Postal)
	copyIf(!hasColumn[listing.FieldLat] && hasSameStreet, &after.Lat, before.Lat)
	copyIf(!hasColumn[listing.FieldLat] && hasSameStreet, &after.Lng, before.Lng)

	if !hasColumn[listing.FieldKind] && before.Kind == listing.KindBusiness && after.Kind != before.Kind {
		after.Kind = listing.KindBusiness
		after.Phones = relabelHomePhones(after.Phones, before.Phones)
	}
}

// relabelHomePhones corrects the labels that were inferred while a business was read as a household.
func relabelHomePhones(phones, previousPhones []listing.Phone) []listing.Phone {
	phones = slices.Clone(phones)
	for index, phone := range phones {
		if phone.Label == listing.LabelHome && !slices.Contains(previousPhones, phone) {
			phones[index].Label = listing.LabelWork
		}
	}
	return phones
}

func copyIf[T any](condition bool, target *T, value T) {
	if condition {
		*target = value
	}
}
