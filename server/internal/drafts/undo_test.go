package drafts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/drafts"
)

func TestUndoRestoresTheDrafts(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Moves,8455550101,1 Oak\n2,Leaves,8455550102; 8455550103,,yes\n3,Renumbered,8455550105")
	expected := f.listListings()
	f.importFile(header + "3,Moves,8455550101,2 Elm\n4,Arrives,8455550104\n1,Renumbered,8455550105")

	f.undoImport()

	assert.Equal(t, expected, f.listListings())
}

func TestUndoKeepsAnEditMadeAfterTheImport(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Dovid Rosen,8455550101,1 Oak")
	f.importFile(header + "1,Dovid Rosen,8455550101,2 Elm")
	f.db.Exec("UPDATE listings SET street = '3 Ash'")

	f.undoImport()

	assert.Equal(t, "3 Ash", f.listListings()[0].Street)
}

func TestUndoKeepsUnlistedSomeoneWhomTheImportUnlisted(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Dovid Rosen,8455550101,1 Oak")
	f.importFile(header + "1,Dovid Rosen,8455550101,2 Elm,yes")

	f.undoImport()

	assert.Empty(t, f.readPublicText())
}

func TestUndoDoesNotRestoreAsListedSomeoneWhoWasAddedAgainAsUnlisted(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Resident 1,8455550142")
	f.importFile(header + "2,Leah Gross,8455550102")
	f.db.AddListings("monsey", 1)
	require.NoError(t, f.store.UnlistListing(t.Context(), "monsey", "monsey-1"))

	f.undoImport()

	assert.Empty(t, f.readPublicText())
}

func TestUndoRemembersThatARemovedListingWasUnlisted(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + ",Dovid Rosen,8455550101")
	f.db.Exec("UPDATE listings SET is_unlisted = true")
	f.undoImport()

	f.importFile(header + ",Dovid Rosen,8455550101")

	assert.Empty(t, f.readPublicText())
}

func TestUndoRefusesAnImportThatIsNotTheLast(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Dovid Rosen,8455550101")
	firstImport, err := f.store.FindLastImport(t.Context(), "monsey")
	require.NoError(t, err)
	f.importFile(header + "2,Leah Gross,8455550102")

	_, err = f.store.UndoImport(t.Context(), f.community, firstImport.ID)

	assert.ErrorIs(t, err, drafts.ErrNotFound)
}

func TestUndoDoesNotListThoseWhoseImportedVersionsWereUnlistedAndEdited(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + ",Dovid Rosen,8455550101\n,Sara Rosen,8455550101")
	f.importFile(header + ",D. Rosen,8455550101\n,S. Rosen,8455550101")
	f.db.Exec("UPDATE listings SET is_unlisted = true, city = 'Monsey'")

	plan := f.undoImport()

	assert.Empty(t, f.readPublicText())
	assert.Len(t, plan.KeptPrivate, 2)
}

func TestUndoDoesNotUnlistAMemberWhoseIDAnUnlistedStrangerHad(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Avi Katz,8455550102")
	f.importFile(header + "1,Yossi Stern,7325550102,,yes")

	f.undoImport()

	assert.Contains(t, f.readPublicText(), "Avi Katz")
}
