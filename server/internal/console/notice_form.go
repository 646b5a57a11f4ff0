package console

import (
	"cmp"
	"strings"
	"time"

	"kolkehila.app/server/internal/drafts"
	"kolkehila.app/server/internal/openapi"
)

// These repeat the constraints of the notices table, so that each error stands beside its field.
const (
	maxTitleLength   = 200
	maxBodyLength    = 5000
	minYear, maxYear = 2001, 2998
	// visibilityPeriod is how long phones show a notice that has no end.
	visibilityPeriod = 30 * 24 * time.Hour
)

// localTimeLayout is the format of <input type="datetime-local">.
const localTimeLayout = "2006-01-02T15:04"

func newNoticeForm(notice drafts.Notice, location *time.Location) *form {
	return newForm(map[string]string{
		"kind": notice.Kind, "title": notice.Title, "body": notice.Body,
		"starts_at":    formatLocalTime(notice.StartsAt, location),
		"ends_at":      formatLocalTime(notice.EndsAt, location),
		"published_at": formatLocalTime(&notice.PublishedAt, location),
	})
}

// readNotice returns stored with the values of input, whose times are in location.
func readNotice(input *form, stored drafts.Notice, location *time.Location) drafts.Notice {
	notice := drafts.Notice{
		ID:          stored.ID,
		CommunityID: stored.CommunityID,
		Kind:        input.Get("kind"),
		Title:       input.requireText("title", maxTitleLength),
		Body:        strings.TrimSpace(input.Get("body")),
		StartsAt:    readLocalTime(input, "starts_at", stored.StartsAt, location),
		EndsAt:      readLocalTime(input, "ends_at", stored.EndsAt, location),
	}
	if publishedAt := readLocalTime(input, "published_at", &stored.PublishedAt, location); publishedAt != nil {
		notice.PublishedAt = *publishedAt
	}
	input.limitLength("body", notice.Body, maxBodyLength)
	if !openapi.NoticeKind(notice.Kind).Valid() {
		input.Message = "Choose Event or Promotion."
	}

	switch {
	case notice.StartsAt == nil || input.Errors["ends_at"] != "":
	case notice.EndsAt != nil && notice.EndsAt.Before(*notice.StartsAt):
		input.Errors["ends_at"] = "The end is before the start."
	case notice.EndsAt == nil && notice.StartsAt.Sub(cmp.Or(notice.PublishedAt, time.Now())) > visibilityPeriod:
		input.Errors["ends_at"] = "Give an end. Without one, phones hide the notice after 30 days, before it starts."
	}
	return notice
}

func formatLocalTime(instant *time.Time, location *time.Location) string {
	if instant == nil {
		return ""
	}
	return instant.In(location).Format(localTimeLayout)
}

// readLocalTime returns stored if the field is unchanged, because the field has no seconds and
// cannot tell apart the two occurrences of the hour in which the clocks go back.
func readLocalTime(input *form, name string, stored *time.Time, location *time.Location) *time.Time {
	text := input.Get(name)
	if text == "" {
		return nil
	}
	if text == formatLocalTime(stored, location) {
		return stored
	}
	instant, err := time.ParseInLocation(localTimeLayout, text, location)
	switch {
	case err != nil || instant.Year() < minYear || instant.Year() > maxYear:
		input.Errors[name] = "This is not a valid date and time. Check the year."
	case instant.Format(localTimeLayout) != text:
		input.Errors[name] = "The clocks go forward at this time, so it does not exist. Choose another."
	default:
		return &instant
	}
	return nil
}
