package sheet

import (
	"fmt"
	"slices"
	"strings"

	"kolkehila.app/server/internal/listing"
)

// header maps the columns of a file to fields.
type header struct {
	record
	// fields has an entry for each cell; "" marks an unused column.
	fields             []listing.Field
	isLastNameAppended bool
}

func newHeader(row record) *header {
	const maxHeaderBytes = 200
	fields := make([]listing.Field, len(row.cells))
	for index, cell := range row.cells {
		if len(cell) <= maxHeaderBytes {
			fields[index] = findField(cell)
		}
	}
	result := &header{record: row, fields: fields}
	result.resolveAmbiguousColumns()
	return result
}

// resolveAmbiguousColumns reads the headers whose meaning depends on their neighbours: בית is a
// home number or a house number, and פרטי is a first name or "private".
func (h *header) resolveAmbiguousColumns() {
	isStreetName := func(index int) bool {
		return index >= 0 && slices.Contains([]string{"רחוב", "street", "streetname"}, foldHeader(h.getCell(index)))
	}
	for index, cell := range h.cells {
		switch name := foldHeader(cell); {
		case slices.Contains([]string{"בית", "מס", "מספר", "no", "number"}, name) && (isStreetName(index-1) || isStreetName(index+1)):
			h.fields[index] = fieldHouseNumber
		case name == "פרטי" && h.hasColumn(listing.FieldLastName) && !h.hasColumn(listing.FieldName, fieldFirstName):
			h.fields[index] = fieldFirstName
		}
	}
}

// getField returns "" for an unused column, also beyond the last header.
func (h *header) getField(index int) listing.Field {
	if index < len(h.fields) {
		return h.fields[index]
	}
	return ""
}

func (h *header) hasColumn(fields ...listing.Field) bool {
	return slices.ContainsFunc(h.fields, func(field listing.Field) bool { return slices.Contains(fields, field) })
}

func (h *header) hasRequiredColumns() bool {
	return h.hasColumn(listing.PhoneFields...) && h.hasColumn(sourceFieldsByField[listing.FieldName]...)
}

// listFields returns the listing fields that the columns supply.
func (h *header) listFields() map[listing.Field]bool {
	fields := map[listing.Field]bool{listing.FieldName: true}
	if h.hasColumn(addressFields...) {
		fields[listing.FieldStreet] = true
	}
	for _, field := range listing.TemplateFields {
		if h.hasColumn(field) {
			fields[field] = true
		}
	}
	return fields
}

// validate refuses columns whose meaning would have to be guessed.
func (h *header) validate() []Problem {
	var problems []Problem
	for index, field := range h.fields {
		problem := Problem{Row: h.number, Column: h.describeColumn(index)}
		switch firstIndex := slices.Index(h.fields, field); {
		case field == "" && listing.MentionsConsent(h.cells[index]):
			problem.Message = "This column may say what must not be published, so it cannot be ignored. " +
				"Head it “unlisted” or “hide_address”, with “yes” for those who asked; otherwise rename or delete it."
		case field != "" && firstIndex != index && !slices.Contains(listing.PhoneFields, field):
			problem.Message = fmt.Sprintf("Column %s also holds “%s”. Delete or rename one of them.",
				h.describeColumn(firstIndex), field)
		default:
			continue
		}
		problems = append(problems, problem)
	}
	return problems
}

// findUnusedColumns describes each column that is not read and has a header or a value.
func (h *header) findUnusedColumns(records []*record) []string {
	var hasValue [maxColumnCount]bool
	for _, row := range append([]*record{&h.record}, records...) {
		for index, cell := range row.cells {
			hasValue[index] = hasValue[index] || !isBlank(cell)
		}
	}
	var columns []string
	for index := range maxColumnCount {
		if hasValue[index] && h.getField(index) == "" {
			columns = append(columns, h.describeColumn(index))
		}
	}
	return columns
}

// locateProblem finds the cell of row that a listing's problem came from.
func (h *header) locateProblem(row record, problem listing.Problem) Problem {
	located := Problem{Row: row.number, Message: problem.Message}
	for _, sourceField := range append([]listing.Field{problem.Field}, sourceFieldsByField[problem.Field]...) {
		for index, field := range h.fields {
			if field != sourceField {
				continue
			}
			located.Column = h.describeColumn(index)
			if strings.Contains(listing.CleanText(row.getCell(index)), listing.CleanText(problem.Text)) {
				return located
			}
		}
	}
	return located
}

// describeColumn returns the letter and header of a column, such as "C (Phone)". h may be nil.
func (h *header) describeColumn(index int) string {
	const letterCount = 26
	letters := ""
	for number := index + 1; number > 0; number = (number - 1) / letterCount {
		letters = string(rune('A'+(number-1)%letterCount)) + letters
	}
	if h == nil || isBlank(h.getCell(index)) {
		return letters
	}
	return fmt.Sprintf("%s (%.60s)", letters, listing.CleanText(h.cells[index]))
}
