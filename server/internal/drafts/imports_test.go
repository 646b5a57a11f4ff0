package drafts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/listing"
	"kolkehila.app/server/internal/sheet"
)

func TestImportReportsAddedChangedRemovedAndUnchanged(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Same,8455550101\n2,Moves,8455550102\n3,Leaves,8455550103")

	plan := f.importFile(header + "1,Same,8455550101\n2,Moves,8455550102,1 Oak\n4,Arrives,8455550104\n5,Joins,8455550105")

	assert.Equal(t, []int{2, 1, 1, 1}, countChanges(plan))
}

func TestImportKeepsListingIDs(t *testing.T) {
	f := newFixture(t)
	for name, testCase := range map[string]struct{ content, newName string }{
		"same id and last name only":       {header + "1,David Rosen,8455550199,2 Elm", "David Rosen"},
		"same id and number only":          {header + "1,דוד רוזן,8455550101,2 Elm", "דוד רוזן"},
		"no id column":                     {"name,phone\nLeah Gross,8455550102\nDovid Rosen,8455550101", "Dovid Rosen"},
		"renumbered rows":                  {header + "1,Leah Gross,8455550102\n2,Dovid Rosen,8455550101", "Dovid Rosen"},
		"no id, new number":                {header + ",Dovid Rosen,8455550199,1 Oak", "Dovid Rosen"},
		"no id, a spouse and a new number": {header + ",Dovid & Sara Rosen,8455550199,1 Oak", "Dovid & Sara Rosen"},
		"no id, corrected name":            {header + ",David Rosen,8455550101,1 Oak", "David Rosen"},
		"no id, last name first":           {header + ",\"ROSEN, Dovid\",8455550199,2 Elm", "ROSEN, Dovid"},
		"a relative shares the number":     {header + ",Sara Rosen,8455550101,1 Oak\n,Dovid Rosen,8455550101", "Dovid Rosen"},
	} {
		t.Run(name, func(t *testing.T) {
			f.reset(t)
			f.importFile(header + "1,Dovid Rosen,8455550101,1 Oak\n2,Leah Gross,8455550102")
			expectedID := f.findID("Dovid Rosen")

			f.importFile(testCase.content)

			assert.Equal(t, expectedID, f.findID(testCase.newName))
		})
	}
}

func TestImportKeepsTheIDsOfRelativesWhoShareANumber(t *testing.T) {
	f := newFixture(t)
	for newName, laterFiles := range map[string][]string{
		"Mr Dovid Rosen": {",Mrs Sara Rosen,8455550101\n,Mr Dovid Rosen,8455550101"},
		"David Rosen":    {",Dovid Rosen,8455550101", ",David Rosen,8455550101"},
	} {
		t.Run(newName, func(t *testing.T) {
			f.reset(t)
			f.importFile(header + ",Dovid Rosen,8455550101\n,Sara Rosen,8455550101")
			expectedID := f.findID("Dovid Rosen")

			for _, rows := range laterFiles {
				f.importFile(header + rows)
			}

			assert.Equal(t, expectedID, f.findID(newName))
		})
	}
}

func TestImportTreatsAStrangerWithAReusedIDOrNumberAsNew(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Rabbi Dovid Rosen,8455550101,1 Oak\n,Leah Gross,8455550102,5 Elm")

	plan := f.importFile(header + "1,Rabbi Avi Katz,8455550103,2 Ash\n,Rina Stern,8455550102,3 Fir")

	assert.Equal(t, []int{2, 0, 2, 0}, countChanges(plan))
}

func TestImportGivesANewTenantNoFieldOfThePreviousOne(t *testing.T) {
	f := newFixture(t)
	f.importFile("name,phone,street,email\nDovid Rosen,8455550101,1 Oak,rosen@example.org")

	f.importFile("name,phone,street\nAvi Katz,8455550101,1 Oak")

	assert.Empty(t, f.listListings()[0].Email)
}

func TestImportWithoutAKindColumnKeepsAHouseholdThatHasATrade(t *testing.T) {
	f := newFixture(t)
	f.importFile("kind,name,business_type,phone\nresidential,Avi Katz,Plumber,8455550102")

	plan := f.importFile("name,business_type,phone\nAvi Katz,Plumber,8455550102")

	assert.Equal(t, []int{0, 0, 0, 1}, countChanges(plan))
}

func TestImportWithoutAKindColumnKeepsTheLabelOfAWorkColumn(t *testing.T) {
	f := newFixture(t)
	f.importFile("kind,name,business_type,phone\nresidential,Avi Katz,Plumber,8455550102")

	f.importFile("name,business_type,phone,work\nAvi Katz,Plumber,8455550102,8455550103")

	assert.Equal(t, []listing.Phone{
		{E164: "+18455550102", Label: listing.LabelHome, IsPrimary: true},
		{E164: "+18455550103", Label: listing.LabelWork},
	}, f.listListings()[0].Phones)
}

func TestImportGivesAReturningListingItsID(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + ",Dovid Rosen,8455550101")
	expectedID := f.findID("Dovid Rosen")
	f.importFile(header + ",Leah Gross,8455550102")

	f.importFile(header + ",Dovid Rosen,8455550101")

	assert.Equal(t, expectedID, f.findID("Dovid Rosen"))
}

func TestImportPrefersACurrentListingToItsRemovedDuplicate(t *testing.T) {
	f := newFixture(t)
	f.importFile("name,phone\nDovid Rosen,8455550101\nDovid Rosen,8455550101")
	f.importFile("name,phone,city\nDovid Rosen,8455550101,Monsey")
	expectedID := f.findID("Dovid Rosen")

	f.importFile("name,phone\nDovid Rosen,8455550101")

	assert.Equal(t, expectedID, f.findID("Dovid Rosen"))
}

func TestImportNeverPublishesWhatWasPrivate(t *testing.T) {
	f := newFixture(t)
	const stranger = "9,Leah Gross,8455550102,5 Elm"
	for name, laterFiles := range map[string][]string{
		"the file says no":                {"1,Dovid Rosen,8455550101,1 Oak,no,no"},
		"the file has no ids":             {",Dovid Rosen,8455550199,1 Oak"},
		"the rows are renumbered":         {"1,Leah Gross,8455550102\n2,Dovid Rosen,8455550101,1 Oak"},
		"renumbered and renamed":          {"1,Leah Gross,8455550102\n2,Rabbi D. Rosen,8455550101,1 Oak"},
		"the row is duplicated":           {"1,Dovid Rosen,8455550101,1 Oak\n2,Dovid Rosen,8455550101,1 Oak"},
		"the row is split in two":         {",Mr Rosen,8455550101,1 Oak\n,Mrs Rosen,8455550101,1 Oak"},
		"a namesake stood in for a while": {",Dovid Rosen,8455550109,9 Pine", ",Dovid Rosen,8455550109,9 Pine\n,Dovid Rosen,8455550101,1 Oak"},
		"a business had the number":       {",Rosen Plumbing,8455550101,5 Main", ",Rosen Plumbing,8455550101,5 Main\n,Dovid Rosen,8455550101,1 Oak"},
		"only the name is the same":       {"3,Dovid Rosen,8455550199,1 Oak Street"},
		"only the id is the same":         {"1,D. Rosenberg,8455550199,1 Oak Street"},
		"a spouse joins, new number":      {",Dovid & Sara Rosen,8455550199,1 Oak"},
		"a namesake has the old street":   {"1,Dovid Rosen,8455550109,11 Oak\n8,Dovid Rosen,8455550108,1 Oak"},
		"a copy of the row has a title":   {"1,Dovid Rosen,8455550101,1 Oak\n2,Rabbi Dovid Rosen,8455550101,1 Oak"},
		"drops out and returns":           {stranger, stranger + "\n,Dovid Rosen,8455550101,1 Oak"},
		"returns under a new id":          {stranger, "7,Dovid Rosen,8455550199,1 Oak"},
		"returns after its id was reused": {"1,Leah Gross,8455550102", "1,Leah Gross,8455550102\n2,Dovid Rosen,8455550101,1 Oak"},
	} {
		for flags, privateText := range map[string]string{"yes,": "Rosen", ",yes": "1 Oak"} {
			t.Run(name+" "+privateText, func(t *testing.T) {
				f.reset(t)
				f.importFile(header + "1,Dovid Rosen,8455550101,1 Oak," + flags)

				for _, rows := range laterFiles {
					f.importFile(header + rows)
				}

				assert.NotContains(t, f.readPublicText(), privateText)
			})
		}
	}
}

func TestImportListsARelativeOfAnUnlistedPerson(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + ",Dovid Rosen,8455550101,1 Oak,yes")

	f.importFile(header + ",Sara Rosen,8455550101,1 Oak\n,Dovid Rosen,8455550101,1 Oak")

	assert.Contains(t, f.readPublicText(), "Sara Rosen")
}

func TestImportLeavesListedSomeoneWhomAnEditorListedAgain(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + ",Dovid Rosen,8455550101,1 Oak,yes")
	f.db.Exec("UPDATE listings SET is_unlisted = false")

	f.importFile(header + ",Dovid Rosen,8455550101,2 Elm")

	assert.Contains(t, f.readPublicText(), "Dovid Rosen")
}

func TestImportKeepsFieldsThatTheFileHasNoColumnFor(t *testing.T) {
	f := newFixture(t)
	f.importFile("id,name,phone,street,lat,lng,category,emergency\n1,Ambulance,8455550101,1 Oak,41.1,-74.1,Medical,yes")

	plan := f.importFile("name,phone\nAmbulance,8455550101")

	assert.Equal(t, []int{0, 0, 0, 1}, countChanges(plan))
}

func TestImportDropsTheCoordinatesOfAPreviousStreet(t *testing.T) {
	f := newFixture(t)
	f.importFile("name,phone,street,lat,lng\nDovid,8455550101,1 Oak,41.1,-74.1")

	f.importFile("name,phone,street\nDovid,8455550101,2 Elm")

	assert.Nil(t, f.listListings()[0].Lat)
}

func TestImportChangesNothingIfAWriteFails(t *testing.T) {
	f := newFixture(t)
	f.importFile(header + "1,Dovid Rosen,8455550101")
	expected := f.listListings()
	f.db.Exec("ALTER TABLE listing_phones ADD CHECK (e164 <> '+18455550103')")
	request := newImportRequest(header + "2,Leah Gross,8455550102\n3,Sara Adler,8455550103")

	_, err := f.store.ApplyImport(t.Context(), f.community, request)

	require.Error(t, err)
	assert.Equal(t, expected, f.listListings())
}

func TestImportRefusesASheetWithErrors(t *testing.T) {
	f := newFixture(t)
	request := newImportRequest("name,phone\nDovid,8455550101\nLeah,")

	_, err := f.store.ApplyImport(t.Context(), f.community, request)

	assert.ErrorIs(t, err, drafts.ErrInvalidSheet)
}

func TestAnExportOfDraftsWrittenInSQLImportsBackUnchanged(t *testing.T) {
	f := newFixture(t)
	f.db.AddListings("monsey", 4)
	f.db.Exec(`
		UPDATE listings SET display_name = 'Same  Name ', street = '1 Oak', is_unlisted = (id = 'monsey-2');
		UPDATE listings SET keywords = '{"a, b", c}', postal = '8701', lat = 1/3.0, lng = 0 WHERE id = 'monsey-3';
		INSERT INTO listing_phones (listing_id, short_code, label) VALUES ('monsey-4', '1221', 'other')`)
	var exported strings.Builder
	require.NoError(t, sheet.WriteWorkbook(&exported, f.listListings(), "US"))

	plan := f.importFile(exported.String())

	assert.Equal(t, []int{0, 0, 0, 4}, countChanges(plan))
}

func TestImportClearsAValueThatOnlySQLAccepts(t *testing.T) {
	f := newFixture(t)
	f.importFile("name,phone\nDovid Rosen,8455550101")
	f.db.Exec("UPDATE listings SET email = 'a@example'")

	f.importFile("name,phone,email\nDovid Rosen,8455550101,")

	assert.Empty(t, f.listListings()[0].Email)
}
