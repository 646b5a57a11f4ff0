package console

import (
	"strings"

	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/listing"
)

// changedListing is a change with the text of each field that differs.
type changedListing struct {
	importplan.Change

	Fields []changedField
}

type changedField struct {
	Label, Before, After string
}

func describeChanges(changes []importplan.Change, countryCode string) []changedListing {
	described := make([]changedListing, len(changes))
	for index, change := range changes {
		described[index].Change = change
		before, after := listing.Format(change.Before, countryCode), listing.Format(change.After, countryCode)
		for _, field := range listing.TemplateFields {
			if before[field] != after[field] {
				described[index].Fields = append(described[index].Fields,
					changedField{Label: formatFieldLabel(field), Before: before[field], After: after[field]})
			}
		}
	}
	return described
}

func formatFieldLabel(field listing.Field) string {
	if field == listing.FieldID {
		return "Office ID"
	}
	return strings.ToUpper(string(field[:1])) + strings.ReplaceAll(string(field[1:]), "_", " ")
}
