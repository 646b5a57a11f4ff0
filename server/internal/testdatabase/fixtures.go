package testdatabase

// AddCommunity inserts an unpublished community in the United States.
func (d *Database) AddCommunity(communityID string) {
	d.tb.Helper()
	d.Exec(`
		INSERT INTO communities (id, name, region, country_code, time_zone)
		VALUES ($1, initcap($1), 'North America', 'US', 'America/New_York')`, communityID)
}

// AddListings inserts drafts with one phone each and the ids <communityID>-1 to
// <communityID>-<listingCount>.
func (d *Database) AddListings(communityID string, listingCount int) {
	d.tb.Helper()
	d.Exec(`
		WITH inserted AS (
			INSERT INTO listings (id, community_id, display_name, street, city)
			SELECT $1 || '-' || n, $1, 'Resident ' || n, n || ' Alder Lane', initcap($1)
			FROM generate_series(1, $2::integer) AS n
			RETURNING id
		)
		INSERT INTO listing_phones (listing_id, e164, label, is_primary)
		SELECT id, '+18455550142', 'home', true FROM inserted`, communityID, listingCount)
}

// PublishCommunity publishes the drafts of communityID and returns its data version.
func (d *Database) PublishCommunity(communityID string) int {
	d.tb.Helper()
	return QueryValue[int](d, "SELECT data_version FROM publish_community($1)", communityID)
}

// AddPublishedCommunity inserts a community with listingCount listings, published as version 1.
func (d *Database) AddPublishedCommunity(communityID string, listingCount int) {
	d.tb.Helper()
	d.AddCommunity(communityID)
	d.AddListings(communityID, listingCount)
	d.PublishCommunity(communityID)
}

// RenameListing changes the display name of a draft.
func (d *Database) RenameListing(listingID, displayName string) {
	d.tb.Helper()
	d.Exec("UPDATE listings SET display_name = $2 WHERE id = $1", listingID, displayName)
}

// AddNotice inserts an event that is visible at once.
func (d *Database) AddNotice(communityID, noticeID string) {
	d.tb.Helper()
	d.Exec("INSERT INTO notices (id, community_id, kind, title) VALUES ($1, $2, 'event', 'Blood drive')",
		noticeID, communityID)
}
