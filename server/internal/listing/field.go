package listing

// Field is the name of an input: a spreadsheet header or a form field.
type Field string

// The fields of the template.
const (
	FieldID           Field = "id"
	FieldKind         Field = "kind"
	FieldName         Field = "name"
	FieldLastName     Field = "last_name"
	FieldHebrewName   Field = "hebrew_name"
	FieldBusinessType Field = "business_type"
	FieldKeywords     Field = "keywords"
	FieldStreet       Field = "street"
	FieldCity         Field = "city"
	FieldPostal       Field = "postal"
	FieldLat          Field = "lat"
	FieldLng          Field = "lng"
	FieldPhone        Field = "phone"
	FieldMobile       Field = "mobile"
	FieldWork         Field = "work"
	FieldFax          Field = "fax"
	FieldEmail        Field = "email"
	FieldWebsite      Field = "website"
	FieldDetails      Field = "details"
	FieldEmergency    Field = "emergency"
	FieldUnlisted     Field = "unlisted"
	FieldHideAddress  Field = "hide_address"
)

// FieldHome is accepted as input but is not in the template, where FieldPhone holds home numbers.
const FieldHome Field = "home"

// TemplateFields are the headers of an exported spreadsheet, in order.
var TemplateFields = []Field{
	FieldID, FieldKind, FieldName, FieldLastName, FieldHebrewName, FieldBusinessType, FieldKeywords,
	FieldStreet, FieldCity, FieldPostal, FieldLat, FieldLng,
	FieldPhone, FieldMobile, FieldWork, FieldFax,
	FieldEmail, FieldWebsite, FieldDetails, FieldEmergency, FieldUnlisted, FieldHideAddress,
}

// PhoneFields hold numbers. The first number, in this order, is the primary one.
var PhoneFields = []Field{FieldPhone, FieldHome, FieldMobile, FieldWork, FieldFax}

// Values is a listing as text.
type Values map[Field]string

// Problem is a fault in one field. Message is addressed to the editor and states the fix.
type Problem struct {
	Field Field
	// Text is the part of the field's value that is at fault, if there is one.
	Text    string
	Message string
	// IsWarning is true if the value was accepted but should be checked.
	IsWarning bool
}
