package console_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

const visibleNoticeCountQuery = "SELECT count(*) FROM visible_notices"

func (b *browser) postNotice(noticeID string, namesAndValues ...string) response {
	return b.post(monseyPath+"/notices/"+noticeID, append([]string{"kind", "event", "title", "Blood drive"}, namesAndValues...)...)
}

func TestANoticeWithoutATimeIsVisibleAtOnce(t *testing.T) {
	f := newFixture(t)

	f.signInAs("monsey").postNotice("new")

	assert.Equal(t, "1", f.queryText(visibleNoticeCountQuery))
}

func TestANoticeIsScheduledInTheCommunitysTimeZone(t *testing.T) {
	f := newFixture(t)

	f.signInAs("monsey").postNotice("new", "published_at", "2090-07-01T09:00")

	assert.Equal(t, "2090-07-01 13:00:00", f.queryText("SELECT (published_at AT TIME ZONE 'UTC')::text FROM notices"))
}

func TestEditingANoticeKeepsATimeThatWasNotChanged(t *testing.T) {
	f := newFixture(t)
	// The second 1:30 of the night in which New York's clocks go back.
	f.db.Exec(`INSERT INTO notices (id, community_id, kind, title, published_at)
		VALUES ('drive', 'monsey', 'event', 'Draft', '2026-11-01 06:30:15Z')`)

	f.signInAs("monsey").postNotice("drive", "published_at", "2026-11-01T01:30")

	assert.Equal(t, "Blood drive", f.queryText("SELECT title FROM notices WHERE published_at = '2026-11-01 06:30:15Z'"))
}

func TestAWithdrawnNoticeIsNotVisible(t *testing.T) {
	f := newFixture(t)
	f.db.AddNotice("monsey", "drive")

	f.signInAs("monsey").post(monseyPath+"/notices/drive/status", "status", "withdrawn")

	assert.Equal(t, "0", f.queryText(visibleNoticeCountQuery))
}

func TestARestoredNoticeIsVisible(t *testing.T) {
	f := newFixture(t)
	f.db.AddNotice("monsey", "drive")
	f.db.Exec("UPDATE notices SET withdrawn_at = now()")

	f.signInAs("monsey").post(monseyPath+"/notices/drive/status", "status", "restored")

	assert.Equal(t, "1", f.queryText(visibleNoticeCountQuery))
}

func TestAnInvalidNoticeGetsAMessage(t *testing.T) {
	editor := newFixture(t).signInAs("monsey")

	for expected, fields := range map[string][]string{
		"Fill this in.":                {"title", " "},
		"Use at most 5,000 characters": {"body", strings.Repeat("א", 5001)},
		"The end is before the start":  {"starts_at", "2030-01-02T10:00", "ends_at", "2030-01-01T10:00"},
		"The clocks go forward":        {"starts_at", "2030-03-10T02:30"},
		"Check the year":               {"ends_at", "0030-01-01T10:00"},
		"would end before it is shown": {"ends_at", "2020-01-01T10:00"},
		"more than 30 days ago":        {"published_at", "2020-01-01T10:00"},
		"Give an end":                  {"starts_at", "2090-01-01T10:00"},
	} {
		assert.Contains(t, editor.postNotice("new", fields...).body, expected)
	}
}
