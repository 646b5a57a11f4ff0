package listing

import (
	"slices"
	"strconv"
	"strings"
)

// Format returns the template fields of l as text that Parse reads back to the same listing.
func Format(l *Listing, countryCode string) Values {
	values := formatFields(l)
	for _, phone := range l.Phones {
		field := choosePhoneField(phone, l.Phones)
		isAfterNumber := values[field] != ""
		if isAfterNumber {
			values[field] += "; "
		}
		values[field] += FormatPhone(phone, countryCode)
		// Without these notes, Parse would refuse or relabel the phone.
		if isDigits(phone.ShortCode) && (isAfterNumber || !isKnownShortCode(phone.ShortCode, countryCode)) {
			values[field] += " " + shortCodeNote
		}
		if field == FieldPhone && phone.Label != inferLabel(parseNumber(phone.E164, countryCode), l.Kind) {
			values[field] += " (" + string(phone.Label) + ")"
		}
	}
	return values
}

func formatFields(l *Listing) Values {
	values := make(Values, len(TemplateFields))
	for _, field := range TemplateFields {
		values[field] = formatField(l, field)
	}
	return values
}

// formatField returns "" for a phone field.
func formatField(l *Listing, field Field) string {
	switch field {
	case FieldID:
		return l.ExternalID
	case FieldKind:
		return string(l.Kind)
	case FieldName:
		return l.DisplayName
	case FieldLastName:
		return l.LastName
	case FieldHebrewName:
		return l.HebrewName
	case FieldBusinessType:
		return l.BusinessType
	case FieldKeywords:
		return strings.Join(l.Keywords, ", ")
	case FieldStreet:
		return l.Street
	case FieldCity:
		return l.City
	case FieldPostal:
		return l.Postal
	case FieldLat:
		return FormatDegrees(l.Lat)
	case FieldLng:
		return FormatDegrees(l.Lng)
	case FieldEmail:
		return l.Email
	case FieldWebsite:
		return l.Website
	case FieldDetails:
		return l.Details
	case FieldEmergency:
		return formatFlag(l.IsEmergency)
	case FieldUnlisted:
		return formatFlag(l.IsUnlisted)
	case FieldHideAddress:
		return formatFlag(l.IsAddressHidden)
	default:
		return ""
	}
}

// FormatDegrees returns a coordinate at full precision, or "" for nil.
func FormatDegrees(degrees *float64) string {
	if degrees == nil {
		return ""
	}
	return strconv.FormatFloat(*degrees, 'f', -1, 64)
}

func formatFlag(isSet bool) string {
	if isSet {
		return "yes"
	}
	return ""
}

// choosePhoneField returns the field of the phone's label, unless another number would then come
// before the primary one.
func choosePhoneField(phone Phone, phones []Phone) Field {
	fieldIndex := getPhoneFieldIndex(phone)
	if phone.IsPrimary && slices.ContainsFunc(phones, func(other Phone) bool {
		return getPhoneFieldIndex(other) < fieldIndex
	}) {
		return FieldPhone
	}
	return PhoneFields[fieldIndex]
}

// getPhoneFieldIndex returns the index in PhoneFields of the template field for the phone's label.
func getPhoneFieldIndex(phone Phone) int {
	if phone.Label == LabelHome || phone.Label == LabelOther {
		return slices.Index(PhoneFields, FieldPhone)
	}
	return slices.Index(PhoneFields, Field(phone.Label))
}

// FormatPhone returns the number as people in countryCode write it, with its extension.
func FormatPhone(phone Phone, countryCode string) string {
	text := phone.Number()
	if number := parseNumber(phone.E164, countryCode); number != nil {
		text = number.format(countryCode)
	}
	if phone.Extension != "" {
		text += " ext. " + phone.Extension
	}
	return text
}
