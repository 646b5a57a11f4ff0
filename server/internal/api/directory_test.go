package api_test

import (
	"net/http"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"

	"kolkehila.app/server/internal/testclient"
)

func TestADirectoryIsGzippedWithAKnownLength(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	response := client.Get(directoryPath, http.Header{"Accept-Encoding": {"br, gzip"}})

	assert.Equal(t, "gzip", response.Header.Get("Content-Encoding"))
	assert.Equal(t, strconv.Itoa(len(response.Body)), response.Header.Get("Content-Length"))
}

func TestAClientThatDoesNotAcceptGzipGetsThePlainFile(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	for _, acceptEncoding := range []string{"identity", "br", "gzip;q=0"} {
		response := client.Get(directoryPath, http.Header{"Accept-Encoding": {acceptEncoding}})

		assert.Equal(t, client.DownloadDirectory("monsey"), testclient.ParseDirectory(t, response.Body), acceptEncoding)
	}
}

func TestAnUnpublishedEditIsNotServed(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)

	db.RenameListing("monsey-1", "Dovid Rosenfeld")

	assert.NotContains(t, client.DownloadDirectory("monsey").DisplayNames(), "Dovid Rosenfeld")
}

func TestAPublishedEditReplacesTheCachedFileAtOnce(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	client.DownloadDirectory("monsey")

	db.RenameListing("monsey-1", "Dovid Rosenfeld")
	db.PublishCommunity("monsey")

	assert.Contains(t, client.DownloadDirectory("monsey").DisplayNames(), "Dovid Rosenfeld")
}

func TestAFileOfManyChunksArrivesWhole(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.AddPublishedCommunity("lakewood", 4000)

	assert.Len(t, client.DownloadDirectory("lakewood").Listings, 4000)
}

func TestEveryDownloadDuringRepeatedPublishesMatchesItsHeaders(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	publishResult := make(chan error, 1)
	go func() {
		_, err := db.SQL.ExecContext(t.Context(), `DO $$ BEGIN FOR n IN 1..50 LOOP
			UPDATE listings SET details = n;
			PERFORM publish_community('monsey');
			COMMIT;
		END LOOP; END $$`)
		publishResult <- err
	}()

	for len(publishResult) == 0 {
		response := client.Get(directoryPath, nil)
		directory := testclient.ParseDirectory(t, response.Body)
		assert.Equal(t, directory.Checksum, response.Header.Get("X-Checksum-Sha256"))
		assert.Equal(t, strconv.Itoa(directory.DataVersion), response.Header.Get("X-Data-Version"))
	}
	assert.NoError(t, <-publishResult)
}

func TestAnUnpublishedCommunityHasNoDirectory(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.AddCommunity("lakewood")

	response := client.Get("/communities/lakewood/directory", nil)

	assert.Equal(t, http.StatusNotFound, response.StatusCode)
	assert.JSONEq(t, `{"message": "No published community has id \"lakewood\""}`, string(response.Body))
}
