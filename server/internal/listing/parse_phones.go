package listing

import (
	"cmp"
	"fmt"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

// shortCodeNote marks a number as a short code that libphonenumber does not know.
const shortCodeNote = "(short code)"

const extensionWords = `extension|extn|ext|x|שלוחה|של['׳]`

var (
	tooManyPhonesMessage = fmt.Sprintf("There are more than %d numbers. Remove some.", MaxPhoneCount)

	labelByField = map[Field]Label{
		FieldHome: LabelHome, FieldMobile: LabelMobile, FieldWork: LabelWork, FieldFax: LabelFax,
	}
	// An empty label marks a word that only introduces a number.
	labelByWord = map[string]Label{
		"home": LabelHome, "h": LabelHome, "בית": LabelHome,
		"mobile": LabelMobile, "cell": LabelMobile, "mob": LabelMobile, "m": LabelMobile, "c": LabelMobile,
		"נייד": LabelMobile, "פלאפון": LabelMobile, "סלולרי": LabelMobile,
		"work": LabelWork, "office": LabelWork, "w": LabelWork, "עבודה": LabelWork, "משרד": LabelWork,
		"fax": LabelFax, "f": LabelFax, "פקס": LabelFax,
		"other": LabelOther, "אחר": LabelOther,
		"tel": "", "phone": "", "טל": "", "טלפון": "",
	}

	extensionPattern = regexp.MustCompile(
		`(?i)([\d)])[\s,;(]*(?:` + extensionWords + `|#)[\s.:=#]*(\d{1,10})\b\)?`)
	extensionSeparatorPattern = regexp.MustCompile(`(?i)[,;]\s*((?:` + extensionWords + `)[\s.:=#]*\d)`)
	entrySeparatorPattern     = regexp.MustCompile(`(?i)[\n,;|&]| (?:or|and|או) `)
	// A note is a word that is not joined to the number, unlike the letters of 1-800-FLOWERS.
	notePattern = regexp.MustCompile(`(?:^|[\s(\[])\pL[\pL'"׳״.]*(?:[\])]|:|$|\s)`)
)

// phoneEntry is one number as it was typed, apart from the words around it.
type phoneEntry struct {
	text        string
	number      string
	extension   string
	label       Label
	isShortCode bool
	unusedWords []string
	// isAfterNumber is true for each entry of a line but the first.
	isAfterNumber bool
}

func (p *parser) parsePhones(kind Kind) []Phone {
	var phones []Phone
	for _, field := range PhoneFields {
		for _, entry := range p.readPhoneEntries(field) {
			if len(phones) > MaxPhoneCount || p.hasErrorIn(field) {
				break
			}
			phone, ok := p.parsePhone(field, entry, kind)
			if ok && !slices.ContainsFunc(phones, func(other Phone) bool {
				return other.Number() == phone.Number() && other.Extension == phone.Extension
			}) {
				phone.IsPrimary = len(phones) == 0
				phones = append(phones, phone)
			}
		}
	}
	if len(phones) > MaxPhoneCount {
		p.addError(FieldPhone, "", tooManyPhonesMessage)
	}
	return phones
}

func (p *parser) readPhoneEntries(field Field) []phoneEntry {
	const maxDigitCountPerPhone = 25
	text := p.parseMultilineText(field)
	if countDigits(text) > MaxPhoneCount*maxDigitCountPerPhone {
		p.addError(field, "", tooManyPhonesMessage)
		return nil
	}
	var entries []phoneEntry
	for line := range strings.Lines(text) {
		line = restoreNumber(strings.TrimSpace(line))
		if isRoundedNumber(line) {
			p.reject(field, line, roundedNumberReason)
			continue
		}
		for index, part := range p.splitPhoneLine(line) {
			entry := readPhoneEntry(part)
			entry.isAfterNumber = index > 0
			entries = append(entries, entry)
		}
	}
	return entries
}

// splitPhoneLine returns the text of each number in line.
func (p *parser) splitPhoneLine(line string) []string {
	parts := []string{line}
	if strings.ContainsAny(line, ",;|&") || strings.ContainsFunc(line, unicode.IsLetter) {
		parts = entrySeparatorPattern.Split(extensionSeparatorPattern.ReplaceAllString(line, " $1"), -1)
	}
	var numbers []string
	for _, part := range parts {
		if part = strings.TrimSpace(part); !isPlaceholder(part) {
			numbers = append(numbers, p.splitAdjacentNumbers(part)...)
		}
	}
	return numbers
}

// splitAdjacentNumbers splits at slashes and spaces, which also occur inside one number
// (03/555 01 19). It splits only text that has too many digits for one, after a valid number.
func (p *parser) splitAdjacentNumbers(text string) []string {
	const minDigitCountOfTwo, minDigitCountOfOne, maxEntryLength = 16, 8, 60
	if countDigits(text) < minDigitCountOfTwo || isValidNumber(readPhoneEntry(text).number, p.countryCode) {
		return []string{text}
	}
	for _, separator := range []byte{'/', ' '} {
		for index := min(len(text)-1, maxEntryLength); index > 0; index-- {
			first, rest := strings.TrimSpace(text[:index]), strings.TrimSpace(text[index+1:])
			// Between two numbers and spaces only, a word could be the label of either.
			isAmbiguous := separator == ' ' && strings.ContainsFunc(text, unicode.IsLetter)
			if text[index] == separator && !isAmbiguous && countDigits(rest) >= minDigitCountOfOne &&
				isValidNumber(readPhoneEntry(first).number, p.countryCode) {
				return append([]string{first}, p.splitAdjacentNumbers(rest)...)
			}
		}
	}
	return []string{text}
}

func readPhoneEntry(text string) phoneEntry {
	entry := phoneEntry{text: text, number: text}
	if !strings.ContainsFunc(text, unicode.IsLetter) && !strings.Contains(text, "#") {
		return entry
	}
	if before, after, found := strings.Cut(text, shortCodeNote); found {
		text, entry.isShortCode = before+after, true
	}
	if match := extensionPattern.FindStringSubmatch(text); match != nil {
		text, entry.extension = strings.Replace(text, match[0], match[1]+" ", 1), match[2]
	}
	// Spaces are doubled because the match of one note consumes the space before the next.
	text = notePattern.ReplaceAllStringFunc(strings.ReplaceAll(text, " ", "  "), func(note string) string {
		for _, word := range FoldWords(note) {
			if label, ok := labelByWord[word]; ok {
				entry.label = cmp.Or(label, entry.label)
			} else {
				entry.unusedWords = append(entry.unusedWords, word)
			}
		}
		return " "
	})
	entry.number = strings.TrimSpace(text)
	return entry
}

func countDigits(text string) int {
	count := 0
	for _, r := range text {
		if unicode.IsDigit(r) {
			count++
		}
	}
	return count
}
