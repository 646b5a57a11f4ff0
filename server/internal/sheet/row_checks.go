package sheet

import (
	"regexp"
	"slices"

	"kolkehila.app/server/internal/listing"
)

var (
	addressFields  = []listing.Field{listing.FieldStreet, fieldHouseNumber, fieldApartment}
	freeTextFields = slices.Concat(addressFields, sourceFieldsByField[listing.FieldName], []listing.Field{
		listing.FieldCity, listing.FieldBusinessType, listing.FieldKeywords, listing.FieldDetails,
	})
	addressWordPattern = regexp.MustCompile(`(?i)address|כתובת`)
	// A workbook stores a date or a time as a count of days, and Excel writes one to CSV as 12-Mar.
	convertedDatePattern = regexp.MustCompile(`^(?:[34]\d{4}(?:\.\d+)?|0\.\d+|\d{1,2}-\pL{3}|\pL{3}-\d{2})$`)
)

// checkConvertedCells finds text such as the house number 12/3 that Excel took for a date, and a
// phone number under a header that was read as the house number.
func checkConvertedCells(values listing.Values) []listing.Problem {
	var problems []listing.Problem
	for _, field := range append([]listing.Field{listing.FieldDetails}, addressFields...) {
		if text := values[field]; convertedDatePattern.MatchString(text) {
			problems = append(problems, listing.Problem{Field: field, IsWarning: true, Message: listing.Quote(text) +
				" may have been turned into a date or a time. If so, format the column as Text and type it again."})
		}
	}
	if text := values[fieldHouseNumber]; isPhoneLike(text) {
		problems = append(problems, listing.Problem{Field: fieldHouseNumber,
			Message: listing.Quote(text) + " is not a house number. If the column holds numbers, head it “home phone”."})
	}
	return problems
}

// findUnmetPrivacyRequest returns an error for the first cell that asks in words for privacy that
// the row's flags do not give, or nil.
func (h *header) findUnmetPrivacyRequest(row record, parsed *listing.Listing) *Problem {
	if parsed.IsUnlisted {
		return nil
	}
	for index, cell := range row.cells {
		field := h.getField(index)
		isRequest := cell != "" && ((field == "" && listing.MentionsPrivacy(cell)) ||
			(slices.Contains(freeTextFields, field) && listing.RequestsPrivacy(cell)))
		if !isRequest {
			continue
		}
		if isAboutAddress := slices.Contains(addressFields, field) || addressWordPattern.MatchString(cell); !isAboutAddress || !parsed.IsAddressHidden {
			return &Problem{Row: row.number, Column: h.describeColumn(index), Message: listing.Quote(cell) +
				" may ask for privacy. Write “yes” in a column headed “unlisted” or “hide_address”, or reword it."}
		}
	}
	return nil
}
