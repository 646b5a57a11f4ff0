package drafts

import (
	"context"
	"strings"

	"gorm.io/gorm"

	"kolkehila.app/server/internal/importplan"
	"kolkehila.app/server/internal/listing"
)

const listingOrder = `coalesce(last_name, display_name) COLLATE "und-x-icu", display_name COLLATE "und-x-icu", id`

var conditionByCategory = map[string]string{
	"residential": "kind = 'residential'",
	"business":    "kind = 'business'",
	"private":     "(is_unlisted OR is_address_hidden)",
}

// ListingFilter selects one page of a community's drafts.
type ListingFilter struct {
	// Text is part of a phone number, or words that must each occur in the listing.
	Text string
	// Category is "residential", "business" or "private". Any other value selects all listings.
	Category      string
	Offset, Limit int
}

func selectListings(tx *gorm.DB, communityID string) *gorm.DB {
	return tx.Table("listings").Where("community_id = ?", communityID)
}

// loadListings returns the rows of selection with their phones, in name order.
func loadListings(tx, selection *gorm.DB) ([]*listing.Listing, error) {
	listings, err := queryDocuments[*listing.Listing](tx.Raw(`
		SELECT row_to_json(documents) FROM (
			SELECT *, (
				SELECT json_agg(listing_phones ORDER BY is_primary DESC, listing_phones.id)
				FROM listing_phones WHERE listing_id = selected.id
			) AS phones
			FROM (?) selected
		) documents
		ORDER BY `+listingOrder, selection))
	return listings, wrapError("load listings", err)
}

// ListListings returns all drafts of a community in name order.
func (s *Store) ListListings(ctx context.Context, communityID string) ([]*listing.Listing, error) {
	tx := s.db.WithContext(ctx)
	return loadListings(tx, selectListings(tx, communityID))
}

// SearchListings returns one page of drafts and the number of drafts on all pages.
func (s *Store) SearchListings(ctx context.Context, communityID string, filter ListingFilter) ([]*listing.Listing, int, error) {
	tx := s.db.WithContext(ctx)
	selection := filterByText(selectListings(tx, communityID), filter.Text)
	if condition, ok := conditionByCategory[filter.Category]; ok {
		selection = selection.Where(condition)
	}
	var totalCount int64
	if err := selection.Session(&gorm.Session{}).Count(&totalCount).Error; err != nil {
		return nil, 0, wrapError("count listings", err)
	}
	listings, err := loadListings(tx, selection.Order(listingOrder).Offset(filter.Offset).Limit(filter.Limit))
	return listings, int(totalCount), err
}

// buildFoldedText returns SQL for expression without case, diacritics, vowel points or quotation marks.
func buildFoldedText(expression string) string {
	return `regexp_replace(normalize(lower(` + expression + ` COLLATE "und-x-icu"), NFD),
		'[\u0300-\u036f\u0591-\u05bd\u05bf-\u05c7''"’”׳״]', '', 'g')`
}

func filterByText(selection *gorm.DB, text string) *gorm.DB {
	containsWord := `strpos(` + buildFoldedText(`concat_ws(' ', display_name, last_name, hebrew_name, business_type,
		street, city, email, external_id, array_to_string(keywords, ' '))`) + `, nullif(` + buildFoldedText("?::text") + `, '')) > 0`
	const containsDigits = `id IN (SELECT listing_id FROM listing_phones WHERE strpos(coalesce(e164, short_code), ?) > 0)`

	// E.164 omits the leading zero of a national number.
	digits := strings.TrimLeft(listing.RemoveSeparators(text), "+*0")
	if digits != "" && strings.Trim(digits, "0123456789") == "" {
		return selection.Where("("+containsDigits+" OR "+containsWord+")", digits, text)
	}
	for word := range strings.FieldsSeq(strings.ReplaceAll(text, ",", " ")) {
		selection = selection.Where(containsWord, word)
	}
	return selection
}

// FindListing returns ErrNotFound unless the community has a draft with listingID.
func (s *Store) FindListing(ctx context.Context, communityID, listingID string) (*listing.Listing, error) {
	return findListing(s.db.WithContext(ctx), communityID, listingID)
}

func findListing(tx *gorm.DB, communityID, listingID string) (*listing.Listing, error) {
	listings, err := loadListings(tx, selectListings(tx, communityID).Where("id = ?", listingID))
	if err != nil {
		return nil, err
	}
	if len(listings) == 0 {
		return nil, wrapError("find listing", ErrNotFound)
	}
	return listings[0], nil
}

// CreateListing sets draft.ID. It returns ErrDuplicateID if draft.ExternalID is in use.
func (s *Store) CreateListing(ctx context.Context, communityID string, draft *listing.Listing) error {
	return s.editDrafts(ctx, communityID, func(tx *gorm.DB) error {
		if err := checkExternalID(tx, communityID, draft); err != nil {
			return err
		}
		return writeListings(tx, communityID, &importplan.Plan{Added: []importplan.Change{{After: draft}}})
	})
}

// UpdateListing returns ErrStale unless the stored listing has expectedChecksum, so that an old
// form cannot list someone again. It also returns ErrNotFound and ErrDuplicateID.
func (s *Store) UpdateListing(ctx context.Context, communityID string, draft *listing.Listing, expectedChecksum string) error {
	return s.editDrafts(ctx, communityID, func(tx *gorm.DB) error {
		if err := tx.Exec("SELECT FROM listings WHERE id = ? FOR UPDATE", draft.ID).Error; err != nil {
			return wrapError("lock listing", err)
		}
		stored, err := findListing(tx, communityID, draft.ID)
		if err != nil {
			return err
		}
		if listing.ComputeChecksum(stored) != expectedChecksum {
			return ErrStale
		}
		if err := checkExternalID(tx, communityID, draft); err != nil {
			return err
		}
		return writeListings(tx, communityID, &importplan.Plan{Changed: []importplan.Change{{Before: stored, After: draft}}})
	})
}

// UnlistListing returns ErrNotFound unless the community has a draft with listingID.
func (s *Store) UnlistListing(ctx context.Context, communityID, listingID string) error {
	result := selectListings(s.db.WithContext(ctx), communityID).Where("id = ?", listingID).Update("is_unlisted", true)
	return wrapError("unlist listing", requireAffectedRow(result))
}

func checkExternalID(tx *gorm.DB, communityID string, draft *listing.Listing) error {
	var count int64
	err := selectListings(tx, communityID).
		Where("external_id = nullif(?, '') AND id <> ?", draft.ExternalID, draft.ID).Count(&count).Error
	if count > 0 {
		return ErrDuplicateID
	}
	return wrapError("check external id", err)
}
