package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestANoticeHasEveryFieldWithTimesInUTC(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.Exec(`
		INSERT INTO notices (id, community_id, kind, title, body, starts_at, ends_at, published_at)
		VALUES ('coat-sale', 'monsey', 'promotion', 'Coat sale', '30% off',
			'2900-01-17 10:00-05', '2900-01-17 16:00-05', '2020-01-10 08:00-05')`)

	assert.JSONEq(t, `[{
		"id": "coat-sale", "communityId": "monsey", "kind": "promotion", "title": "Coat sale", "body": "30% off",
		"startsAt": "2900-01-17T15:00:00Z", "endsAt": "2900-01-17T21:00:00Z", "publishedAt": "2020-01-10T13:00:00Z"
	}]`, string(client.Get("/notices?communities=monsey", nil).Body))
}

func TestNoticesOfTheRequestedCommunitiesAreListedNewestFirst(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.AddCommunity("lakewood")
	db.AddCommunity("antwerp")
	db.AddNotice("monsey", "first")
	db.AddNotice("antwerp", "second")
	db.AddNotice("lakewood", "third")

	assert.Equal(t, []string{"third", "first"}, client.ListNoticeIDs("communities=monsey,lakewood,unknown"))
}

func TestNoticeVisibility(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		assignments   string
		expectedCount int
	}{
		"scheduled":             {"published_at = now() + '1 hour'", 0},
		"withdrawn":             {"withdrawn_at = now()", 0},
		"published 29 days ago": {"published_at = now() + '-29 days'", 1},
		"published 31 days ago": {"published_at = now() + '-31 days'", 0},
		"ended 29 days ago":     {"published_at = now() + '-90 days', ends_at = now() + '-29 days'", 1},
		"ended 31 days ago":     {"ends_at = now() + '-31 days'", 0},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			client, db := startAPI(t)
			db.AddNotice("monsey", "blood-drive")

			db.Exec("UPDATE notices SET " + testCase.assignments)

			assert.Len(t, client.ListNoticeIDs("communities=monsey"), testCase.expectedCount)
		})
	}
}

func TestSinceOmitsEarlierNotices(t *testing.T) {
	t.Parallel()
	client, db := startAPI(t)
	db.AddNotice("monsey", "earlier")
	db.Exec("UPDATE notices SET published_at = now() - interval '2 days'")
	db.AddNotice("monsey", "later")
	yesterday := time.Now().UTC().AddDate(0, 0, -1).Format(time.RFC3339)

	assert.Equal(t, []string{"later"}, client.ListNoticeIDs("communities=monsey&since="+yesterday))
}
