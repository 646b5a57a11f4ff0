package sheet

import (
	"slices"
	"strings"

	"kolkehila.app/server/internal/listing"
)

// Columns that are not in the template. Each is joined into the name or the street.
const (
	fieldFirstName   listing.Field = "first_name"
	fieldCompany     listing.Field = "company"
	fieldHouseNumber listing.Field = "house_number"
	fieldApartment   listing.Field = "apartment"
)

// "Notes" is absent on purpose: offices keep remarks there that must not be published.
var headerNamesByField = map[listing.Field]string{
	listing.FieldID:   "id, external id, listing id, member id, record id, family id, member number, מזהה, קוד, מספר חבר",
	listing.FieldKind: "kind, type, listing type, סוג, סוג רשומה",
	listing.FieldName: "name, names, full name, display name, listing name, שם, שם מלא",
	fieldFirstName:    "first name, first names, first, given name, forename, שם פרטי",
	fieldCompany: "company, company name, business name, organisation, organization, " +
		"שם העסק, שם עסק, חברה, שם החברה, ארגון",
	listing.FieldLastName:   "last name, last, surname, family name, family, שם משפחה, שם המשפחה, משפחה",
	listing.FieldHebrewName: "hebrew name, name hebrew, name in hebrew, שם בעברית, שם עברי",
	listing.FieldBusinessType: "business type, type of business, category, business category, " +
		"סוג עסק, סוג העסק, קטגוריה, תחום",
	listing.FieldKeywords: "keywords, keyword, tags, מילות מפתח, מלות מפתח, תגיות",
	listing.FieldStreet: "street, street name, address, street address, home address, address 1, address line 1, " +
		"רחוב, כתובת",
	fieldHouseNumber:    "house number, house no, house, street number, street no, מספר בית, מס בית",
	fieldApartment:      "apartment, apt, unit, flat, suite, address 2, address line 2, דירה, מספר דירה, מס דירה",
	listing.FieldCity:   "city, town, village, suburb, עיר, ישוב, יישוב",
	listing.FieldPostal: "postal, postal code, postcode, zip, zip code, מיקוד",
	listing.FieldLat:    "lat, latitude, קו רוחב",
	listing.FieldLng:    "lng, lon, long, longitude, קו אורך",
	listing.FieldEmail: "email, email address, mail, " +
		"אימייל, מייל, דואל, דואר אלקטרוני, כתובת מייל, כתובת דואל",
	listing.FieldWebsite:   "website, web, site, url, homepage, אתר, אתר אינטרנט",
	listing.FieldDetails:   "details, description, פרטים, פרטים נוספים, תיאור",
	listing.FieldEmergency: "emergency, is emergency, חירום, חרום",
	listing.FieldUnlisted: "unlisted, is unlisted, do not publish, do not list, ex directory, " +
		"חסוי, לא לפרסום, לא לפרסם",
	listing.FieldHideAddress: "hide address, address hidden, is address hidden, hidden address, " +
		"הסתר כתובת, הסתרת כתובת, להסתיר כתובת, כתובת חסויה, כתובת מוסתרת",
}

// A phone header is any mix of these words and phoneQualifiers, such as "Wife's cell #2".
var phoneWordsByField = map[listing.Field]string{
	listing.FieldPhone:  "phone, phones, phonenumber, telephone, tel, ph, טלפון, טלפונים, טל",
	listing.FieldHome:   "home, homephone, house, residence, landline, בית, בבית, נייח, קווי",
	listing.FieldMobile: "mobile, mobilephone, mob, cell, cellphone, cellular, נייד, פלאפון, פלא, סלולרי, סלולארי",
	listing.FieldWork:   "work, workphone, office, business, עבודה, בעבודה, משרד, במשרד, עסק",
	listing.FieldFax:    "fax, פקס",
}

var phoneQualifiers = strings.Fields("number numbers no num main primary second secondary other alt alternate " +
	"additional his her husband husbands wife wifes spouse mr mrs מספר מס ראשי נוסף אחר בעל הבעל אשה אישה האשה האישה")

var (
	fieldByHeaderName = indexNames(headerNamesByField)
	fieldByPhoneWord  = indexNames(phoneWordsByField)
)

func indexNames(namesByField map[listing.Field]string) map[string]listing.Field {
	fieldByName := map[string]listing.Field{}
	for field, names := range namesByField {
		for name := range strings.SplitSeq(names, ",") {
			fieldByName[foldHeader(name)] = field
		}
	}
	return fieldByName
}

func foldHeader(text string) string {
	return strings.Join(listing.FoldWords(text), "")
}

// findField returns the field that headerText names, or "".
func findField(headerText string) listing.Field {
	name := foldHeader(headerText)
	if field, ok := fieldByHeaderName[name]; ok {
		return field
	}
	// Alone, these words head a name or a flag more often than a number.
	if name == "business" || name == "עסק" {
		return ""
	}
	return findPhoneField(listing.FoldWords(headerText))
}

func findPhoneField(words []string) listing.Field {
	var result listing.Field
	for _, word := range words {
		word = strings.TrimRight(word, "0123456789")
		field, isPhoneWord := fieldByPhoneWord[word]
		if !isPhoneWord && word != "" && !slices.Contains(phoneQualifiers, word) {
			return ""
		}
		if isPhoneWord && slices.Index(listing.PhoneFields, field) > slices.Index(listing.PhoneFields, result) {
			result = field
		}
	}
	return result
}
