package console

import (
	"fmt"
	"maps"
	"net/url"
	"slices"
	"strings"
	"unicode/utf8"

	"github.com/gofiber/fiber/v2"

	"kolkehila.app/server/internal/listing"
)

// form holds what the editor typed, so that a page can show it again with its errors.
type form struct {
	url.Values

	// Errors has a message for each invalid field.
	Errors map[string]string
	// Message is an error that belongs to no field.
	Message string
}

// formField is the argument of the field templates.
type formField struct {
	Name, Label, Value, Error string
	Hint, Type, Autocomplete  string
	Suggestions               []string
	IsRequired                bool
}

func newForm(values map[string]string) *form {
	result := &form{Values: url.Values{}, Errors: map[string]string{}}
	for name, value := range values {
		result.Set(name, value)
	}
	return result
}

// readForm returns the posted values as text that PostgreSQL accepts.
func readForm(c *fiber.Ctx) *form {
	result := newForm(nil)
	replacer := strings.NewReplacer("\x00", "", "\r\n", "\n")
	c.Request().PostArgs().VisitAll(func(name, value []byte) {
		result.Add(string(name), replacer.Replace(strings.ToValidUTF8(string(value), string(utf8.RuneError))))
	})
	return result
}

// HasErrors reports whether the form must be corrected.
func (f *form) HasErrors() bool {
	return len(f.Errors) > 0 || f.Message != ""
}

// GetField returns the field called name, for a template.
func (f *form) GetField(name, label string) formField {
	return formField{Name: name, Label: label, Value: f.Get(name), Error: f.Errors[name], Type: "text"}
}

// HasValue reports whether value is among the values of name.
func (f *form) HasValue(name, value string) bool {
	return slices.Contains(f.Values[name], value)
}

// requireText returns the value of name on one line, and records an error if it is empty or long.
func (f *form) requireText(name string, maxLength int) string {
	text := listing.CleanText(f.Get(name))
	if text == "" {
		f.Errors[name] = "Fill this in."
	}
	f.limitLength(name, text, maxLength)
	return text
}

func (f *form) limitLength(name, text string, maxLength int) {
	if length := utf8.RuneCountInString(text); length > maxLength {
		f.Errors[name] = fmt.Sprintf("Use at most %s characters. This has %s.", formatCount(maxLength), formatCount(length))
	}
}

// addProblems records the first error of each field, and returns the first warning of each.
func (f *form) addProblems(problems []listing.Problem) (warnings []string) {
	warningByField := map[listing.Field]string{}
	for _, problem := range slices.Backward(problems) {
		if problem.IsWarning {
			warningByField[problem.Field] = problem.Message
		} else {
			f.Errors[string(problem.Field)] = problem.Message
		}
	}
	return slices.Sorted(maps.Values(warningByField))
}
