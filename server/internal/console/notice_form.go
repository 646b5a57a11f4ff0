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

const expiredMessage = "This is more than 30 days ago, so phones would not show the notice."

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
	if input.Errors["ends_at"] == "" && input.Errors["published_at"] == "" {
		validateNoticePeriod(input, notice, stored)
	}
	return notice
}

// validateNoticePeriod refuses times with which phones would not show the notice in time.
// Unchanged times pass, so that the text of a past notice can be corrected.
func validateNoticePeriod(input *form, notice, stored drafts.Notice) {
	shownFrom := cmp.Or(notice.PublishedAt, time.Now())
	hasStart, hasEnd := notice.StartsAt != nil, notice.EndsAt != nil
	switch {
	case notice.StartsAt == stored.StartsAt && notice.EndsAt == stored.EndsAt && notice.PublishedAt.Equal(stored.PublishedAt):
	case hasEnd && hasStart && notice.EndsAt.Before(*notice.StartsAt):
		input.Errors["ends_at"] = "The end is before the start."
	case hasEnd && notice.EndsAt.Before(shownFrom):
		input.Errors["ends_at"] = "The notice would end before it is shown. Check the date."
	case hasEnd && time.Since(*notice.EndsAt) > visibilityPeriod:
		input.Errors["ends_at"] = expiredMessage
	case !hasEnd && time.Since(shownFrom) > visibilityPeriod:
		input.Errors["published_at"] = expiredMessage
	case !hasEnd && hasStart && notice.StartsAt.Sub(shownFrom) > visibilityPeriod:
		input.Errors["ends_at"] = "Give an end. Without one, phones hide the notice after 30 days, before it starts."
	}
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
