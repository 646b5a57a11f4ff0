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

// keepAbsentFields copies from the listing that row continues each field for which the file has no
// column. A field that depends on another is dropped when that one changes: old coordinates would
// misplace a new street.
func keepAbsentFields(after *listing.Listing, row *identity, hasColumn map[listing.Field]bool) {
	// The number and the street may have passed to a new tenant.
	if !row.hasSameExternalID(row.match) && row.name != row.match.name && !hasCommonItem(row.nameWords, row.match.nameWords) {
		return
	}
	before, hasSameName := row.match.listing, row.hasNestedName(row.match)
	copyIf(!hasColumn[listing.FieldLastName] && hasSameName, &after.LastName, before.LastName)
	copyIf(!hasColumn[listing.FieldHebrewName] && hasSameName, &after.HebrewName, before.HebrewName)
	copyIf(!hasColumn[listing.FieldBusinessType], &after.BusinessType, before.BusinessType)
	copyIf(!hasColumn[listing.FieldKeywords], &after.Keywords, before.Keywords)
	copyIf(!hasColumn[listing.FieldStreet], &after.Street, before.Street)
	copyIf(!hasColumn[listing.FieldCity], &after.City, before.City)
	copyIf(!hasColumn[listing.FieldEmail], &after.Email, before.Email)
	copyIf(!hasColumn[listing.FieldWebsite], &after.Website, before.Website)
	copyIf(!hasColumn[listing.FieldDetails], &after.Details, before.Details)
	copyIf(!hasColumn[listing.FieldEmergency], &after.IsEmergency, before.IsEmergency)

	hasSameStreet := !hasColumn[listing.FieldStreet] || row.street == row.match.street
	copyIf(!hasColumn[listing.FieldPostal] && hasSameStreet, &after.Postal, before.Postal)
	copyIf(!hasColumn[listing.FieldLat] && hasSameStreet, &after.Lat, before.Lat)
	copyIf(!hasColumn[listing.FieldLat] && hasSameStreet, &after.Lng, before.Lng)

	if !hasColumn[listing.FieldKind] && after.Kind != before.Kind {
		restoreKind(after, before, hasColumn)
	}
}

// restoreKind also corrects the phone labels that were inferred from the other kind.
func restoreKind(after, before *listing.Listing, hasColumn map[listing.Field]bool) {
	inferredLabel := after.Kind.GetDefaultLabel()
	after.Kind = before.Kind
	if !hasColumn[listing.FieldPhone] {
		return
	}
	after.Phones = slices.Clone(after.Phones)
	for index, phone := range after.Phones {
		if phone.Label != inferredLabel || slices.Contains(before.Phones, phone) {
			continue
		}
		phone.Label = before.Kind.GetDefaultLabel()
		// A new number may be from the column of inferredLabel, which then states its label.
		if !hasColumn[listing.Field(inferredLabel)] || slices.Contains(before.Phones, phone) {
			after.Phones[index] = phone
		}
	}
}

func copyIf[T any](condition bool, target *T, value T) {
	if condition {
		*target = value
	}
}
