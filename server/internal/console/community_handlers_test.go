package console_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var communityFields = []string{
	"id", "beit-shemesh", "name", "Beit Shemesh", "region", "Israel", "country_code", "il", "time_zone", "Asia/Jerusalem",
}

func TestAnAdministratorCreatesACommunity(t *testing.T) {
	f := newFixture(t)

	f.signInAs("admin").post("/console/admin/new-community", communityFields...)

	assert.Equal(t, "IL", f.queryText("SELECT country_code FROM communities WHERE id = 'beit-shemesh'"))
}

func TestSettingsChangeOnlyTheCommunityInThePath(t *testing.T) {
	f := newFixture(t)

	f.signInAs("admin").post(monseyPath+"/settings", communityFields...)

	assert.Equal(t, "monsey", f.queryText("SELECT string_agg(id, ',') FROM communities WHERE time_zone = 'Asia/Jerusalem'"))
}

func TestAnInvalidCommunityFieldIsMarked(t *testing.T) {
	administrator := newFixture(t).signInAs("admin")

	for name, value := range map[string]string{"id": "monsey", "name": " ", "country_code": "UK", "time_zone": "Israel Time", "lat": "91"} {
		page := administrator.post("/console/admin/new-community", append(communityFields, name, value)...)

		assert.Contains(t, page.body, `class="field-error" id="`+name+`-note"`)
	}
}
