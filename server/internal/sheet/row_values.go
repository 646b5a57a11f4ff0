package sheet

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"kolkehila.app/server/internal/listing"
)

// sourceFieldsByField lists the columns from which a field can be assembled.
var sourceFieldsByField = map[listing.Field][]listing.Field{
	listing.FieldName:   {listing.FieldName, fieldFirstName, listing.FieldLastName, fieldCompany, listing.FieldHebrewName},
	listing.FieldStreet: {fieldHouseNumber, fieldApartment},
	listing.FieldPhone:  listing.PhoneFields,
}

// Countries that write the house number after the street.
var streetFirstCountries = []string{"IL", "BE", "CH", "AR", "MX", "DE", "AT", "NL", "BR", "IT", "ES"}

// A workbook stores a date as a day count, and Excel writes it to CSV as 12-Mar.
var convertedDatePattern = regexp.MustCompile(`^(?:[34]\d{4}|\d{1,2}-\pL{3}|\pL{3}-\d{2})$`)

// readValues assembles the fields of one listing. Numbers of one field keep their column order.
func (h *header) readValues(row record, countryCode string) (listing.Values, []listing.Problem) {
	values := make(listing.Values, len(h.fields))
	for index, field := range h.fields {
		if cell := row.getCell(index); field != "" && !isBlank(cell) {
			values[field] = joinParts("\n", values[field], strings.TrimSpace(cell))
		}
	}
	warnings := findConvertedDates(values)
	values[listing.FieldStreet] = assembleStreet(values, countryCode)
	if doubt := h.chooseName(values); doubt != "" {
		message := doubt + " It is listed as " + listing.Quote(values[listing.FieldName]) + "."
		warnings = append(warnings, listing.Problem{Field: listing.FieldName, Message: message, IsWarning: true})
	}
	return values, warnings
}

// findConvertedDates warns about text such as the house number 12/3 that Excel took for a date.
func findConvertedDates(values listing.Values) []listing.Problem {
	var warnings []listing.Problem
	for _, field := range []listing.Field{listing.FieldStreet, fieldHouseNumber, fieldApartment, listing.FieldDetails} {
		if text := values[field]; convertedDatePattern.MatchString(text) {
			warnings = append(warnings, listing.Problem{Field: field, IsWarning: true, Message: listing.Quote(text) +
				" may have been turned into a date. If so, format the column as Text and type it again."})
		}
	}
	return warnings
}

// chooseName sets the name in values. It returns why the editor should check it, or "".
func (h *header) chooseName(values listing.Values) (doubt string) {
	personName, companyName := assemblePersonName(values), values[fieldCompany]
	isNameEmpty := h.hasColumn(listing.FieldName) && values[listing.FieldName]+values[fieldFirstName]+companyName == ""
	values[listing.FieldName] = cmp.Or(personName, values[listing.FieldHebrewName])
	if companyName != "" && (personName == "" || listing.IsBusiness(values)) {
		values[listing.FieldName], values[listing.FieldLastName] = companyName, ""
		values[listing.FieldKind] = cmp.Or(values[listing.FieldKind], string(listing.KindBusiness))
	}
	switch {
	case isNameEmpty && values[listing.FieldName] != "":
		return "The name of this row is empty."
	case companyName != "" && personName != "" && personName != companyName:
		return "This row names a person and a business."
	default:
		return ""
	}
}

func assemblePersonName(values listing.Values) string {
	name, firstName := values[listing.FieldName], values[fieldFirstName]
	switch {
	case name == "":
		return joinParts(" ", firstName, values[listing.FieldLastName])
	case values[listing.FieldLastName] == "" && firstName != "" && !containsWords(name, firstName):
		// Beside "First name", a column headed "Name" holds the family name.
		return firstName + " " + name
	default:
		return name
	}
}

func assembleStreet(values listing.Values, countryCode string) string {
	street, houseNumber, apartment := values[listing.FieldStreet], values[fieldHouseNumber], values[fieldApartment]
	if street == "" {
		return ""
	}
	if slices.Contains(streetFirstCountries, countryCode) {
		street = joinParts(" ", street, houseNumber)
	} else {
		street = joinParts(" ", houseNumber, street)
	}
	switch {
	case apartment == "" || !unicode.IsDigit(rune(apartment[0])) || strings.Contains(apartment, " "):
		return joinParts(", ", street, apartment)
	case countryCode == "IL":
		return street + "/" + apartment
	default:
		return street + " #" + apartment
	}
}

// hasFirstNamesUnderName reports whether the name column never includes the last name beside it.
func (h *header) hasFirstNamesUnderName(records []record) bool {
	nameIndex, lastNameIndex := slices.Index(h.fields, listing.FieldName), slices.Index(h.fields, listing.FieldLastName)
	// In the template, "name" is the whole name by definition.
	if nameIndex < 0 || lastNameIndex < 0 || h.hasColumn(fieldFirstName) ||
		h.cells[lastNameIndex] == string(listing.FieldLastName) {
		return false
	}
	hasPair := false
	for _, row := range records {
		name, lastName := row.getCell(nameIndex), row.getCell(lastNameIndex)
		if isBlank(name) || isBlank(lastName) {
			continue
		}
		if containsWords(name, lastName) {
			return false
		}
		hasPair = true
	}
	return hasPair
}

func containsWords(text, part string) bool {
	words := listing.FoldWords(text)
	return !slices.ContainsFunc(listing.FoldWords(part), func(word string) bool { return !slices.Contains(words, word) })
}

func joinParts(separator, first, second string) string {
	if first == "" || second == "" {
		return first + second
	}
	return first + separator + second
}
