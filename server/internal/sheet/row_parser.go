package sheet

import (
	"slices"

	"golang.org/x/sync/errgroup"

	"kolkehila.app/server/internal/listing"
)

type parsedRow struct {
	listing      *listing.Listing
	problems     []listing.Problem
	privacyError *Problem
}

func (r parsedRow) hasError() bool {
	return r.privacyError != nil || listing.HasError(r.problems)
}

// rowParser turns records into listings.
type rowParser struct {
	countryCode  string
	draftsByName map[string][]*listing.Listing
}

func newRowParser(countryCode string, drafts []*listing.Listing) rowParser {
	parser := rowParser{countryCode: countryCode, draftsByName: map[string][]*listing.Listing{}}
	for _, draft := range drafts {
		name := listing.CleanText(draft.DisplayName)
		parser.draftsByName[name] = append(parser.draftsByName[name], draft)
	}
	return parser
}

// tryParseInBackground calls parseOnce for each of records, unless tasks is at its limit.
func (p rowParser) tryParseInBackground(tasks *errgroup.Group, columns *header, records []*record) {
	tasks.TryGo(func() error {
		for _, row := range records {
			p.parseOnce(columns, row)
		}
		return nil
	})
}

func (p rowParser) parseOnce(columns *header, row *record) parsedRow {
	if row.parsed == nil {
		row.parsed = new(p.parseRow(columns, *row))
	}
	return *row.parsed
}

func (p rowParser) parseRow(columns *header, row record) parsedRow {
	values, cellProblems := columns.readValues(row, p.countryCode)
	parsed, problems := listing.Parse(values, p.countryCode)
	result := parsedRow{
		listing:      parsed,
		problems:     append(problems, cellProblems...),
		privacyError: columns.findUnmetPrivacyRequest(row, parsed),
	}
	if !result.hasError() {
		return result
	}
	for _, draft := range p.draftsByName[listing.CleanText(values[listing.FieldName])] {
		exported := listing.Format(draft, p.countryCode)
		if !slices.ContainsFunc(listing.TemplateFields, func(field listing.Field) bool {
			return listing.CleanText(exported[field]) != listing.CleanText(values[field])
		}) {
			unchanged := *draft
			unchanged.ID = ""
			return parsedRow{listing: &unchanged}
		}
	}
	return result
}
