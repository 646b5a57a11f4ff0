package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestAServerWithACurrentSchemaIsReady(t *testing.T) {
	t.Parallel()
	client, _ := startAPI(t)

	assert.Equal(t, http.StatusOK, client.Get("/readyz", nil).StatusCode)
}

func TestAServerWithAPendingMigrationIsNotReady(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.Exec("DELETE FROM goose_db_version WHERE version_id = (SELECT max(version_id) FROM goose_db_version)")

	assert.Equal(t, http.StatusServiceUnavailable, client.Get("/readyz", nil).StatusCode)
}
