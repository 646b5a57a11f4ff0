package sheet

import (
	"runtime"
	"slices"
	"sync"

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

// rowParser turns the records under one header into listings.
type rowParser struct {
	header       *header
	countryCode  string
	draftsByName map[string][]*listing.Listing
}

func newRowParser(columns *header, countryCode string, drafts []*listing.Listing) rowParser {
	parser := rowParser{header: columns, countryCode: countryCode, draftsByName: map[string][]*listing.Listing{}}
	for _, draft := range drafts {
		name := listing.CleanText(draft.DisplayName)
		parser.draftsByName[name] = append(parser.draftsByName[name], draft)
	}
	return parser
}

// parseRows uses every core, because validating phone numbers is most of an import's time.
func (p rowParser) parseRows(records []record) []parsedRow {
	rows := make([]parsedRow, len(records))
	workerCount := runtime.GOMAXPROCS(0)
	var workers sync.WaitGroup
	for workerIndex := range workerCount {
		workers.Go(func() {
			for index := workerIndex; index < len(records); index += workerCount {
				rows[index] = p.parseRow(records[index])
			}
		})
	}
	workers.Wait()
	return rows
}

func (p rowParser) parseRow(row record) parsedRow {
	values, cellProblems := p.header.readValues(row, p.countryCode)
	parsed, problems := listing.Parse(values, p.countryCode)
	result := parsedRow{
		listing:      parsed,
		problems:     append(problems, cellProblems...),
		privacyError: p.header.findUnmetPrivacyRequest(row, parsed),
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
