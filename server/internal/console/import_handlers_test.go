package console_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/sheet"
)

const (
	oneListingCSV   = "name,phone,Notes\nDovid Rosen,8455550101,"
	draftCountQuery = "SELECT count(*) FROM listings WHERE community_id = 'monsey'"
)

func (b *browser) applyPreview(previewPath string) {
	b.post(previewPath, "checksum", b.fetchChecksum(previewPath))
}

func TestAPreviewShowsTheChangesWithoutApplyingThem(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")

	page := editor.get(editor.upload(oneListingCSV + "\nResident 1,8455550199,"))

	for _, expected := range []string{"Dovid Rosen", `<ins dir="auto">(845) 555-0199`, "Resident 10", "C (Notes)"} {
		assert.Contains(t, page.body, expected)
	}
	assert.Equal(t, "10", f.queryText(draftCountQuery))
}

func TestAPreviewCanBeAppliedOnAnotherReplica(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	previewPath := editor.upload(oneListingCSV)
	f.startReplica(nil)

	editor.applyPreview(previewPath)

	assert.Equal(t, "1", f.queryText(draftCountQuery))
}

func TestAPreviewCanBeAppliedAfterAnotherEditorsUpload(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	previewPath := editor.upload(oneListingCSV)
	f.signInAs("admin").upload("name,phone\nLeah Gross,8455550102")

	editor.applyPreview(previewPath)

	assert.Equal(t, "Dovid Rosen", f.queryText("SELECT string_agg(display_name, ',') FROM listings WHERE community_id = 'monsey'"))
}

func TestAnOutdatedPreviewIsRefusedEachTimeItIsPosted(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	previewPath := editor.upload(oneListingCSV)
	checksum := editor.fetchChecksum(previewPath)
	editor.post(monseyPath+"/listings/new", "name", "Leah Gross", "phone", "8455550102")

	for range 2 {
		page := editor.post(previewPath, "checksum", checksum)

		assert.Equal(t, http.StatusConflict, page.status)
		assert.Contains(t, page.body, "Leah Gross")
	}
}

func TestAnErrorThatAroseAfterThePreviewIsShown(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	previewPath := editor.upload(oneListingCSV)
	f.db.Exec("UPDATE communities SET country_code = 'IL'")

	page := editor.post(previewPath, "checksum", editor.fetchChecksum(previewPath))

	assert.Contains(t, page.body, "“8455550101” is not a valid number")
}

func TestAFileWithAnErrorCannotBeApplied(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")

	page := editor.post(editor.upload(oneListingCSV + "\nLeah,9.72526E+11,"))

	assert.Contains(t, page.body, "Format the column as Text")
	assert.Equal(t, "10", f.queryText(draftCountQuery))
}

func TestAFileOverTheSizeLimitGetsAMessage(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")

	page := editor.get(editor.upload(strings.Repeat(" ", sheet.MaxFileBytes+1)))

	assert.Contains(t, page.body, "larger than 50 MB")
}

func TestTheLastImportCanBeUndone(t *testing.T) {
	f := newFixture(t)
	editor := f.signInAs("monsey")
	editor.applyPreview(editor.upload(oneListingCSV))

	editor.post(monseyPath+"/import/undo", "import_id", f.queryText("SELECT id FROM imports"))

	assert.Contains(t, editor.get(monseyPath+"/publish").body, "Everything is published")
}

func TestAnExportImportsBackUnchanged(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")

	page := editor.get(editor.upload(editor.get(monseyPath + "/export").body))

	assert.Contains(t, page.body, "The directory already matches this file.")
}

func TestAnExportOfValuesThatOnlySQLAcceptsImportsBackUnchanged(t *testing.T) {
	f := newFixture(t)
	f.db.Exec(`
		UPDATE listings SET is_unlisted = true WHERE id = 'monsey-1';
		DELETE FROM listing_phones WHERE listing_id = 'monsey-1';
		UPDATE listings SET email = 'a@example' WHERE id = 'monsey-2';
		UPDATE listing_phones SET e164 = '+1845555010' WHERE listing_id = 'monsey-3';
		UPDATE listings SET details = 'Open Sunday ???' WHERE id = 'monsey-4';
		UPDATE listings SET details = 'Ask for unlisted items' WHERE id = 'monsey-5'`)
	editor := f.signInAs("monsey")

	page := editor.get(editor.upload(editor.get(monseyPath + "/export").body))

	assert.Contains(t, page.body, "The directory already matches this file.")
}
