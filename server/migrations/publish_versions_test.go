package migrations_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kolkehila.app/server/internal/testclient"
	"kolkehila.app/server/internal/testdatabase"
)

func TestPublishReportsWhatChanged(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 10)
	db.RenameListing("monsey-1", "Dovid Rosenfeld")
	db.Exec("DELETE FROM listings WHERE id IN ('monsey-2', 'monsey-3')")

	result := testdatabase.QueryValue[string](db, "SELECT to_json(publish_community('monsey'))")

	assert.JSONEq(t, `{"data_version": 2, "listing_count": 8, "changed_count": 1, "removed_count": 2}`, result)
}

func TestPublishKeepsTheVersionAfterAnIdenticalReimport(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 3)
	db.Exec("DELETE FROM listings")
	db.AddListings("monsey", 3)

	assert.Equal(t, 1, db.PublishCommunity("monsey"))
}

func TestPublishCountsARemovalOnlyOnce(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 10)
	db.Exec("DELETE FROM listings WHERE id = 'monsey-1'")
	db.PublishCommunity("monsey")

	assert.Equal(t, 2, db.PublishCommunity("monsey"))
}

func TestAPhoneEditRaisesOnlyThatListingsUpdatedVersion(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 2)
	db.Exec("UPDATE listing_phones SET label = 'mobile' WHERE listing_id = 'monsey-2'")

	db.PublishCommunity("monsey")

	listings := readDirectory(t, db).Listings
	assert.Equal(t, []int{1, 2}, []int{listings[0].UpdatedVersion, listings[1].UpdatedVersion})
}

func TestPublishPrunesThePreviousFile(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 1)
	db.RenameListing("monsey-1", "Dovid Rosenfeld")

	db.PublishCommunity("monsey")

	assert.Equal(t, "{2}", testdatabase.QueryValue[string](db, "SELECT array_agg(version)::text FROM directory_files"))
}

func TestPublishRecordsWhoPublishedEachVersion(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 1)
	db.RenameListing("monsey-1", "Dovid Rosenfeld")

	db.Exec("SELECT publish_community('monsey', editor_name => 'Rivka Stern')")

	assert.Equal(t,
		testdatabase.QueryValue[string](db, "SELECT session_user")+", Rivka Stern",
		testdatabase.QueryValue[string](db, "SELECT string_agg(published_by, ', ' ORDER BY version) FROM directory_versions"))
}

func TestARolledBackPublishKeepsTheCurrentFile(t *testing.T) {
	t.Parallel()
	db := newPublishedDatabase(t, 1)
	expectedFile := readFile(db)
	db.RenameListing("monsey-1", "Dovid Rosenfeld")

	require.NoError(t, execUncommitted(t, db, publishMonsey).Rollback())

	assert.Equal(t, expectedFile, readFile(db))
}

// startBlockedPublish returns once a second publish of monsey is waiting for the first one's lock.
func startBlockedPublish(t *testing.T, db *testdatabase.Database) <-chan error {
	t.Helper()
	result := make(chan error, 1)
	go func() {
		_, err := db.SQL.ExecContext(t.Context(), publishMonsey)
		result <- err
	}()
	require.Eventually(t, func() bool {
		return testdatabase.QueryValue[bool](db,
			"SELECT EXISTS (SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock')")
	}, testclient.Timeout, 10*time.Millisecond)
	return result
}

func TestConcurrentPublishesOfTheSameDraftsCreateOneVersion(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 3)
	firstPublish := execUncommitted(t, db, publishMonsey)
	secondResult := startBlockedPublish(t, db)

	require.NoError(t, firstPublish.Commit())

	require.NoError(t, <-secondResult)
	assert.Equal(t, 1, readDirectory(t, db).DataVersion)
}

func TestAWaitingPublishIncludesAnEditMadeMeanwhile(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	firstPublish := execUncommitted(t, db, publishMonsey)
	secondResult := startBlockedPublish(t, db)
	db.RenameListing("monsey-1", "Dovid Rosenfeld")

	require.NoError(t, firstPublish.Commit())

	require.NoError(t, <-secondResult)
	assert.Equal(t, []string{"Dovid Rosenfeld"}, readDirectory(t, db).DisplayNames())
}

func TestARunningPublishDoesNotBlockOtherWork(t *testing.T) {
	t.Parallel()
	db := newDatabaseWithDrafts(t, 1)
	db.AddCommunity("lakewood")
	db.AddListings("lakewood", 1)
	execUncommitted(t, db, publishMonsey)

	for _, statement := range []string{
		"INSERT INTO listings (community_id, display_name) VALUES ('monsey', 'Leah Feldheim')",
		"SELECT publish_community('lakewood')",
	} {
		_, err := db.SQL.ExecContext(t.Context(), "SET lock_timeout = '1s'; "+statement)
		assert.NoError(t, err, statement)
	}
}

func TestPublishReadsEachRowAFewTimesDespiteStaleStatistics(t *testing.T) {
	t.Parallel()
	const listingCount = 2000
	db := newDatabaseWithDrafts(t, 0)
	db.AddPublishedCommunity("lakewood", listingCount)
	db.Exec(`
		ANALYZE listings, listing_phones, published_listings;
		ALTER TABLE listings SET (autovacuum_enabled = false);
		ALTER TABLE published_listings SET (autovacuum_enabled = false)`)
	db.AddListings("monsey", listingCount)
	db.PublishCommunity("monsey")
	db.Exec("UPDATE listings SET is_unlisted = true WHERE id ~ '[02468]$'")

	transaction := execUncommitted(t, db, "SELECT publish_community('monsey', allow_mass_removal => true)")

	var rowReadCount int
	require.NoError(t, transaction.QueryRowContext(t.Context(),
		"SELECT sum(seq_tup_read + idx_tup_fetch) FROM pg_stat_xact_user_tables").Scan(&rowReadCount))
	assert.Less(t, rowReadCount, 50*listingCount)
}
