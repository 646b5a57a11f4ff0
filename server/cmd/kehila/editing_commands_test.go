package main

import (
	"log/slog"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/account"
	"kolkehila.app/server/internal/sheet"
	"kolkehila.app/server/internal/testdatabase"
)

const oneListingCSV = "name,phone,unlisted\nDovid Rosen,845-555-0101,\n"

func writeInputFile(t *testing.T, content string) string {
	path := filepath.Join(t.TempDir(), "input.csv")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func useEmptyCommunity(t *testing.T) *testdatabase.Database {
	db := testdatabase.New(t)
	db.AddCommunity("monsey")
	t.Setenv("DATABASE_URL", db.URL)
	return db
}

func setStandardInput(t *testing.T, content string) {
	input, err := os.Open(writeInputFile(t, content))
	require.NoError(t, err)
	original := os.Stdin
	os.Stdin = input
	t.Cleanup(func() {
		os.Stdin = original
		require.NoError(t, input.Close())
	})
}

func TestValidatePrintsOnlyWhatWouldBePublished(t *testing.T) {
	var output strings.Builder

	_, err := writeDirectoryLines(&output, sheet.Parse([]byte(oneListingCSV+"Leah Gross,845-555-0102,yes"), "US").Rows)

	require.NoError(t, err)
	assert.JSONEq(t, `{"id": "listing-1", "kind": "residential", "displayName": "Dovid Rosen", "keywords": [],
		"street": "", "city": "", "isEmergency": false, "updatedVersion": 0,
		"phones": [{"e164": "+18455550101", "label": "home", "isPrimary": true}]}`, output.String())
}

func TestValidateFailsWithEachErrorsRowAndColumn(t *testing.T) {
	path := writeInputFile(t, oneListingCSV+"Leah Gross,9.72526E+11,")

	err := runValidate(t.Context(), []string{path, "--country", "us"})

	assert.ErrorContains(t, err, "Row 3, column B (phone)")
}

func TestValidateRefusesAnUnknownCountry(t *testing.T) {
	err := runValidate(t.Context(), []string{"--country", "UK", writeInputFile(t, oneListingCSV)})

	assert.ErrorContains(t, err, `received "UK"`)
}

func TestImportWritesTheDrafts(t *testing.T) {
	db := useEmptyCommunity(t)

	require.NoError(t, runImport(t.Context(), []string{"--community", "monsey", writeInputFile(t, oneListingCSV)}))

	assert.Equal(t, "Dovid Rosen", testdatabase.QueryValue[string](db, "SELECT display_name FROM listings"))
}

func TestImportCanBeUndone(t *testing.T) {
	db := useEmptyCommunity(t)
	require.NoError(t, runImport(t.Context(), []string{"--community", "monsey", writeInputFile(t, oneListingCSV)}))

	require.NoError(t, runImport(t.Context(), []string{"--community", "monsey", "--undo"}))

	assert.Zero(t, testdatabase.QueryValue[int](db, "SELECT count(*) FROM listings"))
}

func TestEditorAddCreatesAnAccountThatCanSignIn(t *testing.T) {
	db := useEmptyCommunity(t)
	setStandardInput(t, "correct horse battery\n")

	require.NoError(t, runEditor(t.Context(), []string{"add", "--email", "Rivka@example.org", "--community", "monsey"}))

	editor, err := account.NewStore(db.GORM).Authenticate(t.Context(), "rivka@example.org", "correct horse battery")
	require.NoError(t, err)
	assert.Equal(t, []string{"monsey"}, editor.CommunityIDs)
}

func TestEditorAddRefusesAnUnknownCommunity(t *testing.T) {
	useEmptyCommunity(t)

	err := runEditor(t.Context(), []string{"add", "--email", "rivka@example.org", "--community", "monsy"})

	assert.ErrorContains(t, err, `community "monsy": not found`)
}

func TestTheConsoleHasNoRoutesWithoutASecret(t *testing.T) {
	t.Setenv("JWT_SECRET", "")
	app := fiber.New()

	_, err := registerConsole(app, nil, slog.New(slog.DiscardHandler))

	require.NoError(t, err)
	assert.Empty(t, app.GetRoutes())
}
