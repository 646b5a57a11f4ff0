// Package listing defines a draft listing and converts it from and to the text that editors type.
// Spreadsheets and the console's form share these rules.
package listing

import (
	"cmp"
	"crypto/sha256"
	"encoding/hex"
	"slices"
	"strings"
)

// Limits that publish_community and the app also enforce.
const (
	MaxPhoneCount = 20
	MaxLineBytes  = 16 * 1024
)

// Kind tells a household from a business.
type Kind string

// The values of listings.kind.
const (
	KindResidential Kind = "residential"
	KindBusiness    Kind = "business"
)

// Label is the type of a phone.
type Label string

// The values of listing_phones.label.
const (
	LabelHome   Label = "home"
	LabelMobile Label = "mobile"
	LabelWork   Label = "work"
	LabelFax    Label = "fax"
	LabelOther  Label = "other"
)

// GetDefaultLabel returns the label of a fixed-line number that was typed without one.
func (k Kind) GetDefaultLabel() Label {
	if k == KindBusiness {
		return LabelWork
	}
	return LabelHome
}

// Phone has either E164 or ShortCode. The JSON names are the columns of listing_phones.
type Phone struct {
	E164      string `json:"e164,omitempty"`
	ShortCode string `json:"short_code,omitempty"`
	Extension string `json:"extension,omitempty"`
	Label     Label  `json:"label"`
	IsPrimary bool   `json:"is_primary"`
}

// Number returns whichever of E164 and ShortCode is set.
func (p Phone) Number() string {
	return cmp.Or(p.E164, p.ShortCode)
}

// Listing is a draft. The JSON names are the columns of listings; an omitted value is NULL.
type Listing struct {
	ID              string   `json:"id,omitempty"`
	ExternalID      string   `json:"external_id,omitempty"`
	Kind            Kind     `json:"kind"`
	DisplayName     string   `json:"display_name"`
	LastName        string   `json:"last_name,omitempty"`
	HebrewName      string   `json:"hebrew_name,omitempty"`
	BusinessType    string   `json:"business_type,omitempty"`
	Keywords        []string `json:"keywords,omitempty"`
	Street          string   `json:"street"`
	City            string   `json:"city"`
	Postal          string   `json:"postal,omitempty"`
	Lat             *float64 `json:"lat,omitempty"`
	Lng             *float64 `json:"lng,omitempty"`
	Email           string   `json:"email,omitempty"`
	Website         string   `json:"website,omitempty"`
	Details         string   `json:"details,omitempty"`
	IsEmergency     bool     `json:"is_emergency"`
	IsUnlisted      bool     `json:"is_unlisted"`
	IsAddressHidden bool     `json:"is_address_hidden"`
	Phones          []Phone  `json:"phones"`
}

// IsPrivate reports whether the listing or its address is withheld from the published file.
func (l *Listing) IsPrivate() bool {
	return l.IsUnlisted || l.IsAddressHidden
}

// FindChangedFields returns the fields that differ, in template order. Any difference in the
// phones is reported as FieldPhone; the order of the phones after the primary one is ignored.
func FindChangedFields(before, after *Listing) []Field {
	var changedFields []Field
	for _, field := range TemplateFields {
		isChanged := formatField(before, field) != formatField(after, field)
		if field == FieldPhone {
			isChanged = !hasSamePhones(before.Phones, after.Phones)
		}
		if isChanged {
			changedFields = append(changedFields, field)
		}
	}
	return changedFields
}

func hasSamePhones(first, second []Phone) bool {
	return len(first) == len(second) && !slices.ContainsFunc(first, func(phone Phone) bool {
		return !slices.Contains(second, phone)
	})
}

// ComputeChecksum returns a digest of everything in l, or "" if l is nil.
func ComputeChecksum(l *Listing) string {
	if l == nil {
		return ""
	}
	const usualPartCount = 64 // A constant capacity keeps the slice on the stack.
	parts := append(make([]string, 0, usualPartCount), l.ID)
	for _, field := range TemplateFields {
		parts = append(parts, formatField(l, field))
	}
	for _, phone := range l.Phones {
		parts = append(parts, phone.Number(), phone.Extension, string(phone.Label), formatFlag(phone.IsPrimary))
	}
	digest := sha256.Sum256([]byte(strings.Join(parts, "\x00")))
	return hex.EncodeToString(digest[:])
}
