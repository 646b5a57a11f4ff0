package listing

import (
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers/v2"
)

var (
	digitGroupPattern = regexp.MustCompile(`\d+`)
	// Letters must be capitals, three or more in a row, so that O typed for 0 is not dialled as 6.
	vanityNumberPattern = regexp.MustCompile(`^\+?\d{3,}(?:[A-Z]{3,}\d*)+$`)
	// libphonenumber dropped the Mexican prefixes that were abolished in 2019.
	legacyMexicanPattern = regexp.MustCompile(`^(?:\+521|044|045|01)(\d{10})$`)
)

// fullNumber is a phone number with an area code, as opposed to a short code.
type fullNumber struct {
	parsed     *phonenumbers.PhoneNumber
	e164       string
	numberType phonenumbers.PhoneNumberType
}

// IsSupportedCountry reports whether national numbers of countryCode can be parsed.
func IsSupportedCountry(countryCode string) bool {
	return phonenumbers.GetSupportedRegions()[countryCode]
}

// parseNumber returns nil unless text has the form of one full number that fits in E.164.
func parseNumber(text, countryCode string) *fullNumber {
	const minE164Length, maxE164Length = 8, 16
	compact := RemoveSeparators(text)
	// A spreadsheet evaluates +972-2-5550100 as a subtraction and stores a negative number.
	isNegative := strings.HasPrefix(text, "-") && isDigits(text[1:])
	if isNegative || (!isDigits(strings.TrimPrefix(compact, "+")) && !isVanityNumber(compact)) {
		return nil
	}
	if countryCode == "MX" || strings.HasPrefix(compact, "+52") {
		compact = legacyMexicanPattern.ReplaceAllString(compact, "+52$1")
	}
	parsed, err := phonenumbers.Parse(compact, countryCode)
	if err != nil || parsed.GetExtension() != "" {
		return nil
	}
	e164 := phonenumbers.Format(parsed, phonenumbers.E164)
	if len(e164) < minE164Length || len(e164) > maxE164Length {
		return nil
	}
	return &fullNumber{parsed: parsed, e164: e164, numberType: phonenumbers.GetNumberType(parsed)}
}

// isVanityNumber is true for 1-800-FLOWERS, and false for a number masked as 555-XXXX.
func isVanityNumber(compact string) bool {
	return vanityNumberPattern.MatchString(compact) && !strings.Contains(compact, "XXX")
}

func isValidNumber(text, countryCode string) bool {
	number := parseNumber(text, countryCode)
	return number != nil && number.isValid()
}

// isValid equals phonenumbers.IsValidNumber, which would compute the type a second time.
func (n *fullNumber) isValid() bool {
	return n.numberType != phonenumbers.UNKNOWN
}

func (n *fullNumber) isPossible() bool {
	return phonenumbers.IsPossibleNumberWithReason(n.parsed) == phonenumbers.IS_POSSIBLE
}

// hasForeignGrouping reports whether text lacks the leading zero of n for another reason than a
// numeric cell: such a cell has no separators, or has its first one after the area code.
func (n *fullNumber) hasForeignGrouping(text string) bool {
	const northAmericanCallingCode = 1
	digits := RemoveSeparators(text)
	if digits == text || n.parsed.GetCountryCode() == northAmericanCallingCode ||
		digits != phonenumbers.GetNationalSignificantNumber(n.parsed) {
		return false
	}
	areaCode, hasZero := strings.CutPrefix(digitGroupPattern.FindString(phonenumbers.Format(n.parsed, phonenumbers.NATIONAL)), "0")
	return hasZero && digitGroupPattern.FindString(text) != areaCode
}

// hasUsualLength reports whether n is as long as a mobile number of countryCode.
func (n *fullNumber) hasUsualLength(countryCode string) bool {
	example := phonenumbers.GetExampleNumberForTypeInRegion(countryCode, phonenumbers.MOBILE)
	return example != nil && n.parsed.GetCountryCode() == example.GetCountryCode() &&
		!n.parsed.GetItalianLeadingZero() && len(n.e164) == len(phonenumbers.Format(example, phonenumbers.E164))
}

func (n *fullNumber) format(countryCode string) string {
	if phonenumbers.IsValidNumberForRegion(n.parsed, countryCode) {
		return phonenumbers.Format(n.parsed, phonenumbers.NATIONAL)
	}
	return phonenumbers.Format(n.parsed, phonenumbers.INTERNATIONAL)
}

// RemoveSeparators removes the spaces and punctuation with which phone numbers are grouped.
func RemoveSeparators(text string) string {
	return strings.Map(func(r rune) rune {
		if strings.ContainsRune(" .()/−", r) || unicode.Is(unicode.Pd, r) {
			return -1
		}
		return r
	}, text)
}
