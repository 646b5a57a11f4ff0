package console

import (
	"hash/crc32"
	"html/template"
	"strings"
	"time"
	"unicode"

	"golang.org/x/text/language"
	"golang.org/x/text/message"

	"kolkehila.app/server/internal/listing"
)

// avatarColorCount is the number of .avatar-N classes in the style sheet.
const avatarColorCount = 6

var templateFunctions = template.FuncMap{
	"formatCount":    formatCount,
	"formatQuantity": formatQuantity,
	"formatPhone":    listing.FormatPhone,
	"getInitials":    getInitials,
	"getAvatarColor": func(name string) uint32 { return crc32.ChecksumIEEE([]byte(name)) % avatarColorCount },
	"dict":           buildDictionary,

	"withHint":         func(hint string, field formField) formField { field.Hint = hint; return field },
	"withType":         func(inputType string, field formField) formField { field.Type = inputType; return field },
	"withAutocomplete": func(token string, field formField) formField { field.Autocomplete = token; return field },
	"withSuggestions":  func(values []string, field formField) formField { field.Suggestions = values; return field },
	"asRequired":       func(field formField) formField { field.IsRequired = true; return field },
}

// FormatTime returns instant in the community's time zone.
func (c *currentCommunity) FormatTime(instant time.Time) string {
	return instant.In(c.Location).Format("2 Jan 2006, 3:04\u00a0PM")
}

func formatCount(count int) string {
	return message.NewPrinter(language.English).Sprint(count)
}

// formatQuantity returns "1 listing" or "1,200 listings".
func formatQuantity(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return formatCount(count) + " " + noun + "s"
}

// getInitials returns two Latin initials or one Hebrew letter, as the app's avatars do.
func getInitials(name string) string {
	words := listing.FoldWords(name)
	if len(words) == 0 {
		return ""
	}
	first, last := []rune(words[0])[0], []rune(words[len(words)-1])[0]
	if len(words) == 1 || unicode.Is(unicode.Hebrew, last) {
		return strings.ToUpper(string(last))
	}
	return strings.ToUpper(string(first) + string(last))
}

// buildDictionary passes several named arguments to a template.
func buildDictionary(keysAndValues ...any) map[any]any {
	dictionary := map[any]any{}
	for index := 1; index < len(keysAndValues); index += 2 {
		dictionary[keysAndValues[index-1]] = keysAndValues[index]
	}
	return dictionary
}
