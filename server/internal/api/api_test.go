package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

var dataPaths = []string{"/communities", directoryPath, "/notices?communities=monsey"}

func TestAnInvalidParameterGetsA400ThatNamesIt(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	for path, expectedName := range map[string]string{
		"/communities/Monsey/directory":                          "id",
		"/communities/a%00b/directory":                           "id",
		"/communities/" + strings.Repeat("a", 65) + "/directory": "id",
		"/notices":                              "communities",
		"/notices?communities=":                 "communities",
		"/notices?communities=monsey,,lakewood": "communities",
		"/notices?communities=a" + strings.Repeat(",a", 200): "communities",
		"/notices?communities=monsey&since=yesterday":        "since",
		"/live?communities=boro%20park":                      "communities",
	} {
		response := client.Get(path, nil)

		assert.Equal(t, http.StatusBadRequest, response.StatusCode, path)
		assert.Contains(t, string(response.Body), "parameter "+expectedName+":", path)
	}
}

func TestTheLongestValidCommunityListIsAccepted(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)
	longestID := strings.Repeat("a", 64)

	response := client.Get("/notices?communities="+longestID+strings.Repeat("%2C"+longestID, 199), nil)

	assert.Equal(t, http.StatusOK, response.StatusCode)
}

func TestADatabaseErrorExposesNoDetail(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.Exec("DROP VIEW published_communities, visible_notices CASCADE")

	for _, path := range dataPaths {
		response := client.Get(path, nil)

		assert.Equal(t, http.StatusInternalServerError, response.StatusCode, path)
		assert.JSONEq(t, `{"message": "Internal Server Error"}`, string(response.Body), path)
	}
}

func TestACurrentETagGetsA304(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	for _, path := range dataPaths {
		etag := client.Get(path, nil).Header.Get("ETag")

		response := client.Get(path, http.Header{"If-None-Match": {`"other", ` + etag}})

		assert.Equal(t, http.StatusNotModified, response.StatusCode, path)
	}
}

func TestAnOutdatedETagGetsTheNewBody(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	etags := map[string]string{}
	for _, path := range dataPaths {
		etags[path] = client.Get(path, nil).Header.Get("ETag")
	}

	db.AddNotice("monsey", "blood-drive")
	db.RenameListing("monsey-1", "Dovid Rosenfeld")
	db.PublishCommunity("monsey")

	for path, etag := range etags {
		assert.Equal(t, http.StatusOK, client.Get(path, http.Header{"If-None-Match": {etag}}).StatusCode, path)
	}
}

func TestCORSIsOffByDefault(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	response := client.Get("/communities", http.Header{"Origin": {"https://app.example"}})

	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSAllowsOnlyConfiguredOrigins(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t, "https://app.example")

	for origin, expectedHeader := range map[string]string{"https://app.example": "https://app.example", "https://other.example": ""} {
		response := client.Get("/communities", http.Header{"Origin": {origin}})

		assert.Equal(t, expectedHeader, response.Header.Get("Access-Control-Allow-Origin"))
	}
}
