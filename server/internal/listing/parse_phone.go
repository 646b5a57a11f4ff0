package listing

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"

	"github.com/nyaruka/phonenumbers/v2"
)

const notANumberReason = "is not a phone number. Write the whole number, with its area code; " +
	"separate two numbers with a semicolon."

var (
	// A star after the digits is how right-to-left text shows a star before them.
	starCodePattern  = regexp.MustCompile(`^\*\d{2,6}$|^\d{2,6}\*$`)
	shortCodePattern = regexp.MustCompile(`^\d{2,6}$`)
)

func (p *parser) parsePhone(field Field, entry phoneEntry, kind Kind) (Phone, bool) {
	note := strings.Join(entry.unusedWords, " ")
	if note != "" && MentionsPrivacy(note) {
		p.reject(field, entry.text, "is marked as private. Delete the number, or mark the listing as unlisted.")
		return Phone{}, false
	}

	phone := Phone{Extension: entry.extension, Label: cmp.Or(entry.label, labelByField[field])}
	var number *fullNumber
	switch compact := RemoveSeparators(entry.number); {
	case starCodePattern.MatchString(compact):
		phone.ShortCode = "*" + strings.Trim(compact, "*")
	case shortCodePattern.MatchString(entry.number):
		phone.ShortCode = p.parseShortCode(field, entry)
	default:
		if number = p.parseFullNumber(field, entry); number != nil {
			phone.E164 = number.e164
		}
	}
	if phone.Number() == "" {
		return Phone{}, false
	}

	if phone.Label == "" {
		phone.Label = inferLabel(number, kind)
	}
	if note != "" {
		p.warn(field, entry.text, "was read as "+FormatPhone(phone, p.countryCode)+". Its words are left out.")
	}
	return phone, true
}

// parseShortCode requires evidence, because a truncated number or a postal code looks the same.
func (p *parser) parseShortCode(field Field, entry phoneEntry) string {
	if entry.isAfterNumber && !entry.isShortCode {
		p.reject(field, entry.text, "could be an extension. Write the whole number before each extension "+
			"or, if it is dialled on its own, "+Quote(entry.number+" "+shortCodeNote)+".")
		return ""
	}
	if entry.isShortCode || isKnownShortCode(entry.number, p.countryCode) {
		return entry.number
	}
	p.reject(field, entry.text, "is too short. Write the whole number or, if it is dialled like this, "+
		Quote(entry.number+" "+shortCodeNote)+".")
	return ""
}

func isKnownShortCode(digits, countryCode string) bool {
	const maxServiceCodeLength = 4
	if phonenumbers.IsEmergencyNumber(digits, countryCode) {
		return true
	}
	number, err := phonenumbers.Parse(digits, countryCode)
	return err == nil && len(digits) <= maxServiceCodeLength &&
		phonenumbers.IsValidShortNumberForRegion(number, countryCode)
}

// parseFullNumber only warns about a number in an unknown range, which may be newer than
// libphonenumber's data. Without a country code the test is stricter: it may be a foreign number.
func (p *parser) parseFullNumber(field Field, entry phoneEntry) *fullNumber {
	number := parseNumber(entry.number, p.countryCode)
	switch {
	case isZeroFilled(entry.number):
		p.reject(field, entry.text, roundedNumberReason)
	case number == nil:
		p.reject(field, entry.text, notANumberReason)
	case number.hasForeignGrouping(entry.number):
		p.reject(field, entry.text, "does not start with an area code of "+p.countryCode+
			". Start it with 0, or with + and its country code.")
	case number.isValid():
		if strings.ContainsFunc(entry.number, unicode.IsLetter) {
			p.warn(field, entry.text, "has letters, and was read as "+number.format(p.countryCode)+".")
		}
		return number
	case strings.Contains(entry.number, "+") && number.isPossible(), number.hasUsualLength(p.countryCode):
		p.warn(field, entry.text, "is not in a known range of numbers. Check it.")
		return number
	default:
		p.reject(field, entry.text, "is not a valid number. Check its digits and area code; "+
			"a number outside "+p.countryCode+" starts with + and its country code.")
	}
	return nil
}

// isZeroFilled recognises 9.72526E+11 after a spreadsheet has turned it back into 972526000000.
func isZeroFilled(text string) bool {
	const minScientificLength, keptDigitCount = 12, 6
	return len(text) >= minScientificLength && isDigits(text) && strings.Trim(text[keptDigitCount:], "0") == ""
}

// inferLabel labels a number of FieldPhone. number is nil for a short code.
func inferLabel(number *fullNumber, kind Kind) Label {
	if number != nil && number.numberType == phonenumbers.MOBILE {
		return LabelMobile
	}
	return kind.GetDefaultLabel()
}
