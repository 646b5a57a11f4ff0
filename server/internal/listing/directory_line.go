package listing

import (
	"bytes"
	"encoding/json"
	"fmt"

	"kolkehila.app/server/internal/openapi"
)

// FormatDirectoryLine returns l as a line of a directory file, without a hidden address.
// It shows without a database what publish_community would write.
func FormatDirectoryLine(l *Listing) ([]byte, error) {
	document := openapi.Listing{
		ID:           l.ID,
		Kind:         openapi.ListingKind(l.Kind),
		DisplayName:  l.DisplayName,
		LastName:     omitIfEmpty(l.LastName),
		HebrewName:   omitIfEmpty(l.HebrewName),
		BusinessType: omitIfEmpty(l.BusinessType),
		Keywords:     append([]string{}, l.Keywords...),
		City:         l.City,
		Email:        omitIfEmpty(l.Email),
		Website:      omitIfEmpty(l.Website),
		Details:      omitIfEmpty(l.Details),
		IsEmergency:  l.IsEmergency,
	}
	if !l.IsAddressHidden {
		document.Street, document.Postal = l.Street, omitIfEmpty(l.Postal)
		document.Lat, document.Lng = l.Lat, l.Lng
	}
	for _, phone := range l.Phones {
		document.Phones = append(document.Phones, openapi.ListingPhone{
			E164:      omitIfEmpty(phone.E164),
			ShortCode: omitIfEmpty(phone.ShortCode),
			Extension: omitIfEmpty(phone.Extension),
			Label:     openapi.PhoneLabel(phone.Label),
			IsPrimary: phone.IsPrimary,
		})
	}

	var line bytes.Buffer
	encoder := json.NewEncoder(&line)
	encoder.SetEscapeHTML(false)
	if err := encoder.Encode(document); err != nil {
		return nil, fmt.Errorf("encode listing %q: %w", l.ID, err)
	}
	return line.Bytes(), nil
}

func omitIfEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
