package importplan

import "kolkehila.app/server/internal/listing"

// privacyRequest is a listing that is unlisted or has a hidden address.
type privacyRequest struct {
	*identity

	// isAccountedFor is true if some row certainly describes this person. Otherwise any related
	// row may be that person under new details.
	isAccountedFor bool
}

// privacyIndex finds the requests that a row may fall under. It does not depend on which listing
// the row continues, so a duplicated or ambiguous row cannot publish a private person.
type privacyIndex map[string][]*privacyRequest

func newPrivacyIndex(candidates, rows []*identity) privacyIndex {
	index := privacyIndex{}
	for _, candidate := range candidates {
		if candidate.listing.IsPrivate() {
			request := &privacyRequest{identity: candidate}
			for _, key := range candidate.listLookupKeys() {
				index[key] = append(index[key], request)
			}
		}
	}
	for _, row := range rows {
		for _, request := range index.findRequests(row) {
			request.isAccountedFor = request.isAccountedFor || request.measureResemblance(row) == samePerson
		}
	}
	return index
}

func (index privacyIndex) findRequests(row *identity) []*privacyRequest {
	var requests []*privacyRequest
	for _, key := range row.listLookupKeys() {
		requests = append(requests, index[key]...)
	}
	return requests
}

// protect gives target, whose identity is after, the privacy of each request that it falls under.
// before is the listing that target replaces, or nil. A resemblance that before already had is
// one that an editor has left or made public.
func (index privacyIndex) protect(target *listing.Listing, before, after *identity) {
	for _, request := range index.findRequests(after) {
		level := request.measureResemblance(after)
		// An id counts only on a row that is not known to be another listing.
		if target.ID == "" && request.hasSameExternalID(after) {
			level = max(level, related)
		}
		isCovered := level == samePerson || (level == related && !request.isAccountedFor)
		if isCovered && (before == nil || request.measureResemblance(before) < level) {
			inheritPrivacy(target, request.listing)
		}
	}
}

func inheritPrivacy(target, source *listing.Listing) {
	target.IsUnlisted = target.IsUnlisted || source.IsUnlisted
	target.IsAddressHidden = target.IsAddressHidden || source.IsAddressHidden
}

// reportIfKeptPrivate records change if it is more private than intended.
func (p *Plan) reportIfKeptPrivate(change Change, intended *listing.Listing) {
	if change.After.IsUnlisted != intended.IsUnlisted || change.After.IsAddressHidden != intended.IsAddressHidden {
		p.KeptPrivate = append(p.KeptPrivate, change)
	}
}
