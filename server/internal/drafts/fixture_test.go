package drafts_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
	"kolkehila.app/server/internal/testdatabase"
)

const header = "id,name,phone,street,unlisted,hide_address\n"

type fixture struct {
	tb        testing.TB
	db        *testdatabase.Database
	store     *drafts.Store
	community drafts.Community
}

func newFixture(tb testing.TB) *fixture {
	db := testdatabase.New(tb)
	db.AddCommunity("monsey")
	store := drafts.NewStore(db.GORM)
	community, err := store.FindCommunity(tb.Context(), "monsey")
	require.NoError(tb, err)
	return &fixture{tb: tb, db: db, store: store, community: community}
}

// reset lets the cases of a table share one database.
func (f *fixture) reset(tb testing.TB) {
	f.tb = tb
	f.db.Exec("DELETE FROM listings; DELETE FROM former_listings; DELETE FROM imports")
}

func newImportRequest(content string) drafts.ImportRequest {
	return drafts.ImportRequest{ReadSheet: func() (*sheet.Sheet, error) { return sheet.Parse([]byte(content), "US"), nil }}
}

func (f *fixture) importFile(content string) *importplan.Plan {
	plan, err := f.store.ApplyImport(f.tb.Context(), f.community, newImportRequest(content))
	require.NoError(f.tb, err)
	return plan
}

func (f *fixture) undoImport() *importplan.Plan {
	lastImport, err := f.store.FindLastImport(f.tb.Context(), "monsey")
	require.NoError(f.tb, err)
	plan, err := f.store.UndoImport(f.tb.Context(), f.community, lastImport.ID)
	require.NoError(f.tb, err)
	return plan
}

func (f *fixture) listListings() []*listing.Listing {
	listings, err := f.store.ListListings(f.tb.Context(), "monsey")
	require.NoError(f.tb, err)
	return listings
}

func (f *fixture) findID(name string) string {
	return testdatabase.QueryValue[string](f.db, "SELECT id FROM listings WHERE display_name = $1", name)
}

// readPublicText returns everything that a publish would reveal.
func (f *fixture) readPublicText() string {
	return testdatabase.QueryValue[string](f.db, "SELECT coalesce(string_agg(document, ''), '') FROM listing_documents")
}

func countChanges(plan *importplan.Plan) []int {
	return []int{len(plan.Added), len(plan.Changed), len(plan.Removed), plan.UnchangedCount}
}
