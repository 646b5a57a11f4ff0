package listing

import (
	"regexp"
	"slices"
	"strings"
)

var (
	privacyRequestPhrases = []string{
		" unlisted ", " not listed ", " ex directory ", " opt out ", " opted out ", " not for publication ",
		" not publish ", " not list ", " not print ", " not show ", " not include in ", " not share ",
		" dont publish ", " dont list ", " dont print ", " dont show ", " dont share ",
		" hide address ", " keep private ", " חסוי ", " חסויה ", " סודי ", " לא לפרסם ", " לא לפרסום ",
	}
	privacyRemarkPattern = regexp.MustCompile(`(?i)[(\[] ?(private|confidential|hidden|hide|פרטי) ?[)\]]`)
	privacyWordPattern   = regexp.MustCompile(
		` (privat|privacy|confidential|hide |hidden |suppress|unpublish|להסתיר|הסתר|מוסתר)|^ פרטי $`)
	consentWordPattern = regexp.MustCompile(
		`privat|hide|hidden|listed|publi[sc]|optout|consent| (permission|include|exclude|omit|show|print|display|visib|opt |in directory|` +
			`לפרסם|ל?פרסום|הסכמ|להציג|הצג|להדפיס|לכלול)`)
)

// RequestsPrivacy reports whether text asks to withhold something. It is false for "Private
// lessons" and "Hidden Valley Road", so it suits text that is meant to be published.
func RequestsPrivacy(text string) bool {
	words := joinFoldedWords(text)
	return slices.ContainsFunc(privacyRequestPhrases, func(phrase string) bool { return strings.Contains(words, phrase) }) ||
		(strings.ContainsAny(text, "([") && privacyRemarkPattern.MatchString(text))
}

// MentionsPrivacy is broader than RequestsPrivacy, for remarks that would otherwise be ignored.
func MentionsPrivacy(text string) bool {
	return RequestsPrivacy(text) || privacyWordPattern.MatchString(joinFoldedWords(text))
}

// MentionsConsent is broader still, for a header such as "Include in directory".
func MentionsConsent(text string) bool {
	return MentionsPrivacy(text) || consentWordPattern.MatchString(joinFoldedWords(text))
}

// joinFoldedWords puts a space on both sides of each word, because \b knows only ASCII.
func joinFoldedWords(text string) string {
	return " " + strings.Join(FoldWords(text), " ") + " "
}
