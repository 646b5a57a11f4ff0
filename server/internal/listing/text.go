package listing

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

const maxQuotedLength = 60

// CleanText returns text on one line, in NFC, without invisible characters or repeated spaces.
func CleanText(text string) string {
	if text == "" {
		return ""
	}
	visibleText := strings.Map(func(r rune) rune {
		if isInvisible(r) {
			return -1
		}
		return r
	}, text)
	return norm.NFC.String(strings.Join(strings.Fields(visibleText), " "))
}

func isInvisible(r rune) bool {
	if r < unicode.MaxLatin1 {
		return r == '\u00ad' || (unicode.IsControl(r) && !unicode.IsSpace(r))
	}
	return r == '\u200b' || r == '\u2060' || r == '\ufeff' ||
		unicode.In(r, unicode.Bidi_Control, unicode.Noncharacter_Code_Point)
}

func cleanMultilineText(text string) string {
	lines := strings.Split(text, "\n")
	for index, line := range lines {
		lines[index] = CleanText(line)
	}
	return strings.TrimSpace(strings.Join(lines, "\n"))
}

// FoldWords returns the words of text in lower case, without diacritics or punctuation.
// Apostrophes and quotation marks, which Hebrew uses inside words, do not separate words.
func FoldWords(text string) []string {
	return strings.Fields(strings.Map(func(r rune) rune {
		switch {
		case unicode.IsLetter(r) || unicode.IsDigit(r):
			return unicode.ToLower(r)
		case unicode.IsMark(r) || isInvisible(r) || strings.ContainsRune(`'"’”׳״`, r):
			return -1
		default:
			return ' '
		}
	}, norm.NFD.String(text)))
}

// Quote returns text in quotation marks for a message, shortened if it is long.
func Quote(text string) string {
	if runes := []rune(text); len(runes) > maxQuotedLength {
		text = string(runes[:maxQuotedLength]) + "…"
	}
	return "“" + CleanText(text) + "”"
}

// isPlaceholder reports whether text is what offices type for "no value".
func isPlaceholder(text string) bool {
	switch strings.ToLower(strings.Trim(text, "-–—_.? ")) {
	case "", "n/a", "na", "none", "null", "unknown", "אין":
		return true
	default:
		return false
	}
}

func isDigits(text string) bool {
	return text != "" && strings.Trim(text, "0123456789") == ""
}
