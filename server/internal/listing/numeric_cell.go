package listing

import (
	"regexp"
	"strconv"
	"strings"
)

const roundedNumberReason = "was rounded by the spreadsheet, so its last digits are lost. " +
	"Format the column as Text and type it again."

var (
	scientificPattern   = regexp.MustCompile(`^(\d)(?:[.,](\d+)[eE]\+?|[eE]\+)(\d{1,2})$`)
	zeroFractionPattern = regexp.MustCompile(`^(\d+)[.,]0{1,2}$`)
)

// restoreNumber undoes what spreadsheets do to a cell of digits, where no digit was lost: a
// leading apostrophe, a fraction of zeros, and scientific notation at full precision.
func restoreNumber(text string) string {
	text = strings.TrimLeft(text, "'")
	if !strings.ContainsAny(text, ".,") {
		return text
	}
	if match := zeroFractionPattern.FindStringSubmatch(text); match != nil {
		return match[1]
	}
	if match := scientificPattern.FindStringSubmatch(text); match != nil {
		if exponent, err := strconv.Atoi(match[3]); err == nil && exponent == len(match[2]) {
			return match[1] + match[2]
		}
	}
	return text
}

// isRoundedNumber reports whether text is in scientific notation.
func isRoundedNumber(text string) bool {
	return strings.ContainsAny(text, "eE") && scientificPattern.MatchString(text)
}
