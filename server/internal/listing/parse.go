package listing

import (
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"
)

const maxExternalIDLength = 200

var spreadsheetErrorPattern = regexp.MustCompile(
	`^#(N/A|NAME\?|(REF|VALUE|DIV/0|NUM|NULL|SPILL|CALC|ERROR)!|#{3,})$`)

// parser collects the problems of one listing while its fields are read.
type parser struct {
	values      Values
	countryCode string
	problems    []Problem
}

// Parse reads values as a listing of a community in countryCode (ISO 3166-1 alpha-2).
// The listing is usable only if HasError is false for the returned problems.
func Parse(values Values, countryCode string) (*Listing, []Problem) {
	p := &parser{values: values, countryCode: countryCode}
	parsed := p.parseFields()
	parsed.Phones = p.parsePhones(parsed.Kind)

	if parsed.DisplayName == "" && !p.hasErrorIn(FieldName) {
		p.addError(FieldName, "", "There is no name. Every listing needs one.")
	}
	if len(parsed.Phones) == 0 && !p.hasErrorIn(PhoneFields...) {
		p.addError(FieldPhone, "", "There is no phone number. Every listing needs at least one.")
	}
	if !HasError(p.problems) {
		p.validateLineSize(parsed)
	}
	return parsed, p.problems
}

// NormalizeText returns a copy of l with its text as Parse would read it, or unchanged if Parse
// would refuse it. The phones are shared with l.
func NormalizeText(l *Listing, countryCode string) *Listing {
	p := &parser{values: formatFields(l), countryCode: countryCode}
	normalized := p.parseFields()
	if HasError(p.problems) {
		return new(*l)
	}
	normalized.ID, normalized.Phones = l.ID, l.Phones
	return normalized
}

// parseFields reads everything except the phones.
func (p *parser) parseFields() *Listing {
	parsed := &Listing{
		ExternalID:      p.parseExternalID(),
		DisplayName:     p.parseText(FieldName),
		LastName:        p.parseText(FieldLastName),
		HebrewName:      p.parseText(FieldHebrewName),
		BusinessType:    p.parseOptionalText(FieldBusinessType),
		Keywords:        p.parseKeywords(),
		Street:          p.parseOptionalText(FieldStreet),
		City:            p.parseOptionalText(FieldCity),
		Postal:          p.parsePostal(),
		Email:           p.parseEmail(),
		Website:         p.parseWebsite(),
		Details:         p.parseMultilineText(FieldDetails),
		IsEmergency:     p.parseFlag(FieldEmergency),
		IsUnlisted:      p.parseFlag(FieldUnlisted),
		IsAddressHidden: p.parseFlag(FieldHideAddress),
	}
	parsed.Lat, parsed.Lng = p.parseCoordinates()
	parsed.Kind = p.parseKind(parsed.BusinessType, parsed.IsEmergency)
	return parsed
}

// HasError reports whether any of problems is more than a warning.
func HasError(problems []Problem) bool {
	return slices.ContainsFunc(problems, func(problem Problem) bool { return !problem.IsWarning })
}

func (p *parser) addError(field Field, text, message string) {
	p.problems = append(p.problems, Problem{Field: field, Text: text, Message: message})
}

// reject records an error whose message starts with the quoted text.
func (p *parser) reject(field Field, text, reason string) {
	p.addError(field, text, Quote(text)+" "+reason)
}

// warn records a warning whose message starts with the quoted text.
func (p *parser) warn(field Field, text, reason string) {
	p.problems = append(p.problems,
		Problem{Field: field, Text: text, Message: Quote(text) + " " + reason, IsWarning: true})
}

func (p *parser) hasErrorIn(fields ...Field) bool {
	return slices.ContainsFunc(p.problems, func(problem Problem) bool {
		return !problem.IsWarning && slices.Contains(fields, problem.Field)
	})
}

// readValue returns the field's value, or "" after recording why it is damaged.
func (p *parser) readValue(field Field) string {
	text := strings.TrimSpace(p.values[field])
	switch {
	case len(text) > MaxLineBytes:
		p.reject(field, text, "is too long. A whole listing can hold 16 KiB of text.")
	case strings.HasPrefix(text, "#") && spreadsheetErrorPattern.MatchString(text):
		p.reject(field, text, "is a spreadsheet error. Fix the formula, or type the value in its place.")
	case hasLostCharacters(text):
		p.reject(field, text, "has lost letters. Save the original workbook as .xlsx or as “CSV UTF-8”.")
	default:
		return text
	}
	return ""
}

// hasLostCharacters recognises the marks that remain when text is saved in an encoding that
// cannot hold it: U+FFFD, or a word of question marks.
func hasLostCharacters(text string) bool {
	return strings.ContainsRune(text, utf8.RuneError) ||
		strings.HasPrefix(text, "???") || strings.Contains(text, " ???")
}

func (p *parser) parseText(field Field) string {
	return CleanText(p.readValue(field))
}

func (p *parser) parseOptionalText(field Field) string {
	if text := p.parseText(field); !isPlaceholder(text) {
		return text
	}
	return ""
}

func (p *parser) parseMultilineText(field Field) string {
	if text := cleanMultilineText(p.readValue(field)); !isPlaceholder(text) {
		return text
	}
	return ""
}

func (p *parser) parseExternalID() string {
	text := removeZeroFraction(p.parseOptionalText(FieldID))
	if isRoundedNumber(text) {
		p.reject(FieldID, text, roundedNumberReason)
	}
	if utf8.RuneCountInString(text) > maxExternalIDLength {
		p.reject(FieldID, text, fmt.Sprintf("is too long. Use at most %d characters.", maxExternalIDLength))
	}
	return text
}

func (p *parser) validateLineSize(parsed *Listing) {
	// The id and updatedVersion are not known yet.
	const reservedBytes = 64
	line, err := FormatDirectoryLine(parsed)
	if err != nil || len(line)+reservedBytes > MaxLineBytes {
		longestField := slices.MaxFunc(TemplateFields, func(first, second Field) int {
			return len(p.values[first]) - len(p.values[second])
		})
		p.addError(longestField, "", "This listing holds more than 16 KiB of text. Shorten it.")
	}
}
