package sheet

import (
	"cmp"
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

// readValues assembles the fields of one listing. Numbers of one field keep their column order.
func (h *header) readValues(row record, countryCode string) (listing.Values, []listing.Problem) {
	values := make(listing.Values, len(h.fields))
	for index, field := range h.fields {
		if cell := row.getCell(index); field != "" && !isBlank(cell) {
			values[field] = joinParts("\n", values[field], strings.TrimSpace(cell))
		}
	}
	problems := checkConvertedCells(values)
	values[listing.FieldStreet] = assembleStreet(values, countryCode)
	if warning := h.chooseName(values); warning != "" {
		message := warning + " It is listed as " + listing.Quote(values[listing.FieldName]) + "."
		problems = append(problems, listing.Problem{Field: listing.FieldName, Message: message, IsWarning: true})
	}
	return values, problems
}

// chooseName sets the name in values. It returns why the editor should check it, or "".
func (h *header) chooseName(values listing.Values) (warning string) {
	personName, companyName := h.assemblePersonName(values), values[fieldCompany]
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

func (h *header) assemblePersonName(values listing.Values) string {
	name, firstName := values[listing.FieldName], values[fieldFirstName]
	switch {
	case name == "":
		return joinParts(" ", firstName, values[listing.FieldLastName])
	case values[listing.FieldLastName] == "" && firstName != "" && !containsWords(name, firstName):
		// Beside "First name", a column headed "Name" holds the family name.
		return firstName + " " + name
	case h.isLastNameAppended && !containsWords(name, values[listing.FieldLastName]):
		return name + " " + values[listing.FieldLastName]
	default:
		return name
	}
}

func assembleStreet(values listing.Values, countryCode string) string {
	street, houseNumber, apartment := values[listing.FieldStreet], values[fieldHouseNumber], values[fieldApartment]
	if street == "" && houseNumber == "" {
		return apartment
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

// detectFirstNames returns a warning if most names lack the last name beside them. It then sets
// isLastNameAppended, except for the template, where "name" is the whole name by definition.
func (h *header) detectFirstNames(records []*record) []Problem {
	nameIndex, lastNameIndex := slices.Index(h.fields, listing.FieldName), slices.Index(h.fields, listing.FieldLastName)
	if nameIndex < 0 || lastNameIndex < 0 || h.hasColumn(fieldFirstName) {
		return nil
	}
	pairCount, firstNameCount := 0, 0
	for _, row := range records {
		if name, lastName := row.getCell(nameIndex), row.getCell(lastNameIndex); !isBlank(name) && !isBlank(lastName) {
			pairCount++
			if !containsWords(name, lastName) {
				firstNameCount++
			}
		}
	}
	if 2*firstNameCount < pairCount || firstNameCount == 0 {
		return nil
	}
	h.isLastNameAppended = h.cells[lastNameIndex] != string(listing.FieldLastName)
	message := "This column seems to hold first names only. To have the last name added, head it “first name”."
	if h.isLastNameAppended {
		message = "This column seems to hold first names, so the last name is added where it is missing."
		for _, row := range records {
			row.parsed = nil
		}
	}
	return []Problem{{Row: h.number, Column: h.describeColumn(nameIndex), Message: message}}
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
