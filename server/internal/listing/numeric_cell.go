package listing

import (
	"regexp"
	"strconv"
	"strings"

	"github.com/nyaruka/phonenumbers/v2"
)

const roundedNumberReason = "was rounded by the spreadsheet, so its last digits are lost. " +
	"Format the column as Text and type it again."

var (
	scientificPattern   = regexp.MustCompile(`^(\d)(?:[.,](\d+)[eE]\+?|[eE]\+)(\d{1,2})$`)
	zeroFractionPattern = regexp.MustCompile(`^(\d+)[.,]0{1,2}$`)
	thousandsPattern    = regexp.MustCompile(`^[1-9]\d{0,2}(?:[,. ']\d{3})+$`)
)

// restoreNumber undoes what spreadsheets do to a cell of digits, where no digit was lost: the
// guards '0123 and ="0123", a fraction of zeros, thousands separators and exact scientific notation.
func restoreNumber(text string) string {
	text = strings.Trim(text, `'=" `)
	if !strings.ContainsAny(text, ".,' ") {
		return text
	}
	if thousandsPattern.MatchString(text) {
		return phonenumbers.NormalizeDigitsOnly(text)
	}
	if match := scientificPattern.FindStringSubmatch(text); match != nil {
		if exponent, err := strconv.Atoi(match[3]); err == nil && exponent == len(match[2]) {
			return match[1] + match[2]
		}
	}
	return removeZeroFraction(text)
}

func removeZeroFraction(text string) string {
	return zeroFractionPattern.ReplaceAllString(text, "$1")
}

// isRoundedNumber reports whether text is in scientific notation.
func isRoundedNumber(text string) bool {
	return strings.ContainsAny(text, "eE") && scientificPattern.MatchString(text)
}
