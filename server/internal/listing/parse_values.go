package listing

import (
	"fmt"
	"math"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

var (
	residentialWords = []string{
		"residential", "residence", "resident", "res", "r", "home", "household", "family", "person",
		"personal", "individual", "פרטי", "מגורים", "בית", "משפחה", "תושב",
	}
	businessWords = []string{
		"business", "bus", "biz", "b", "commercial", "company", "organisation", "organization",
		"institution", "עסק", "עסקי", "עסקים", "חברה", "ארגון", "מוסד",
	}
	trueWords  = []string{"yes", "y", "true", "t", "1", "x", "v", "✓", "✔", "☑", "כן", "אמת"}
	falseWords = []string{"no", "n", "false", "f", "0", "☐", "לא", "שקר"}
	// Offices also tick a flag column by repeating its meaning.
	trueWordsByField = map[Field][]string{
		FieldEmergency:   {"emergency", "חירום"},
		FieldUnlisted:    {"unlisted", "private", "חסוי"},
		FieldHideAddress: {"hide", "hidden", "private", "חסוי", "חסויה", "מוסתר", "מוסתרת"},
	}
	// Countries whose postal codes are all digits and may start with a zero.
	postalLengthByCountry = map[string]int{"US": 5, "FR": 5, "MX": 5, "DE": 5, "IT": 5, "ES": 5, "AU": 4}

	emailPattern     = regexp.MustCompile(`^[^@\s<>(),;:?]+@[\pL\pN-]+(\.[\pL\pN-]+)+$`)
	hostnamePattern  = regexp.MustCompile(`^[\pL\pN_-]+(\.[\pL\pN_-]+)+$`)
	decimalPattern   = regexp.MustCompile(`^[-+]?\d*\.?\d+([eE][-+]?\d+)?$`)
	decimalReplacer  = strings.NewReplacer(",", ".", "−", "-", "°", "", " ", "")
	isListSeparator  = func(r rune) bool { return strings.ContainsRune(",;|\n", r) }
	isEmailSeparator = func(r rune) bool { return strings.ContainsRune(",;/ ", r) }
)

// IsBusiness reports whether Parse would read values as a business.
func IsBusiness(values Values) bool {
	p := &parser{values: values}
	return p.parseKind(p.parseOptionalText(FieldBusinessType), p.parseFlag(FieldEmergency)) == KindBusiness
}

func (p *parser) parseKind(businessType string, isEmergency bool) Kind {
	text := p.parseOptionalText(FieldKind)
	word := strings.Join(FoldWords(text), " ")
	if slices.Contains(businessWords, word) || (text == "" && (businessType != "" || isEmergency)) {
		return KindBusiness
	}
	if text != "" && !slices.Contains(residentialWords, word) {
		p.reject(FieldKind, text,
			"is not a kind. Write “residential” or “business”; a trade belongs under “business_type”.")
	}
	return KindResidential
}

func (p *parser) parseFlag(field Field) bool {
	text := p.parseText(field)
	word := strings.ToLower(restoreNumber(strings.TrimSuffix(text, "\ufe0f")))
	if slices.Contains(trueWords, word) || slices.Contains(trueWordsByField[field], word) {
		return true
	}
	isUndecided := word == "unknown" || strings.Contains(word, "?")
	if isUndecided || (!isPlaceholder(word) && !slices.Contains(falseWords, word)) {
		p.reject(field, text, "is neither yes nor no. Write “yes”, or leave it empty.")
	}
	return false
}

func (p *parser) parseKeywords() []string {
	var keywords []string
	for part := range strings.FieldsFuncSeq(p.parseMultilineText(FieldKeywords), isListSeparator) {
		if keyword := strings.TrimSpace(part); !isPlaceholder(keyword) && !slices.Contains(keywords, keyword) {
			keywords = append(keywords, keyword)
		}
	}
	return keywords
}

// parsePostal restores the leading zeros that a spreadsheet drops from a numeric cell.
func (p *parser) parsePostal() string {
	const zipPlusFourLength, maxLostZeroCount = 9, 2
	text := restoreNumber(p.parseOptionalText(FieldPostal))
	if isRoundedNumber(text) {
		p.reject(FieldPostal, text, roundedNumberReason)
	}
	expectedLength := postalLengthByCountry[p.countryCode]
	if p.countryCode == "US" && len(text) == zipPlusFourLength-1 {
		expectedLength = zipPlusFourLength
	}
	if lostCount := expectedLength - len(text); isDigits(text) && lostCount > 0 && lostCount <= maxLostZeroCount {
		return strings.Repeat("0", lostCount) + text
	}
	return text
}

// ParseCoordinates reads FieldLat and FieldLng of values. Both results are nil if both are empty.
func ParseCoordinates(values Values) (lat, lng *float64, problems []Problem) {
	p := &parser{values: values}
	lat, lng = p.parseCoordinates()
	return lat, lng, p.problems
}

func (p *parser) parseCoordinates() (lat, lng *float64) {
	lat, lng = p.parseDegrees(FieldLat, 90), p.parseDegrees(FieldLng, 180)
	switch {
	case p.hasErrorIn(FieldLat, FieldLng):
	case lat == nil && lng != nil:
		p.addError(FieldLat, "", "There is a longitude but no latitude. Give both or neither.")
	case lat != nil && lng == nil:
		p.addError(FieldLng, "", "There is a latitude but no longitude. Give both or neither.")
	}
	return lat, lng
}

func (p *parser) parseDegrees(field Field, limit float64) *float64 {
	text := p.parseOptionalText(field)
	if text == "" {
		return nil
	}
	decimal := decimalReplacer.Replace(strings.TrimPrefix(text, "'"))
	degrees, err := strconv.ParseFloat(decimal, 64)
	if err != nil || !decimalPattern.MatchString(decimal) || math.Abs(degrees) > limit {
		p.reject(field, text, fmt.Sprintf(
			"is not a coordinate. Write decimal degrees between -%g and %g, such as 41.1115.", limit, limit))
		return nil
	}
	return &degrees
}

func (p *parser) parseEmail() string {
	text := p.parseOptionalText(FieldEmail)
	if text == "" {
		return ""
	}
	addresses := strings.FieldsFunc(strings.TrimPrefix(text, "mailto:"), isEmailSeparator)
	if len(addresses) == 0 || slices.ContainsFunc(addresses, func(address string) bool { return !IsEmail(address) }) {
		p.reject(FieldEmail, text, "is not an e-mail address. Write it as name@example.org.")
		return ""
	}
	if len(addresses) > 1 {
		p.warn(FieldEmail, text, "has several addresses. Only the first is kept.")
	}
	return addresses[0]
}

// IsEmail reports whether text is one bare e-mail address.
func IsEmail(text string) bool {
	return emailPattern.MatchString(text)
}

func (p *parser) parseWebsite() string {
	text := p.parseOptionalText(FieldWebsite)
	if text == "" {
		return ""
	}
	website := text
	if !strings.Contains(text, "://") {
		website = "https://" + text
	}
	parsed, err := url.Parse(website)
	if err != nil || (parsed.Scheme != "http" && parsed.Scheme != "https") || parsed.User != nil ||
		!hostnamePattern.MatchString(parsed.Hostname()) || strings.Contains(website, " ") {
		p.reject(FieldWebsite, text, "is not a web address. Write one address, such as www.example.org.")
		return ""
	}
	return website
}
