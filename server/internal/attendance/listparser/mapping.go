package listparser

// Field is the meaning of a column. The values are those of ImportField in openapi/guestfiles.yaml.
type Field string

// The fields that a host can choose.
const (
	FieldIgnored    Field = "ignored"
	FieldGuestID    Field = "guest_id"
	FieldTitle      Field = "title"
	FieldName       Field = "name"
	FieldFirstName  Field = "first_name"
	FieldMiddleName Field = "middle_name"
	FieldLastName   Field = "last_name"
	FieldPhone      Field = "phone"
	FieldEmail      Field = "email"
	FieldPartySize  Field = "party_size"
	FieldCompanions Field = "companions"
	FieldGroup      Field = "group"
	FieldTable      Field = "table"
	FieldNote       Field = "note"
)

// Mapping holds the host's choices. Its zero value accepts every guess.
type Mapping struct {
	// SheetNames is nil for the sheets that look like guest lists.
	SheetNames       []string
	FieldByColumnKey map[string]Field
	// ClaimColumn, if set, sees each column with its guessed field and a larger sample.
	// A column for which it returns true is FieldIgnored, and its cells go to Entry.ClaimedCells.
	ClaimColumn func(Column) bool
}

// Sheet is a visible sheet that has content.
type Sheet struct {
	Name       string
	RowCount   int
	IsSelected bool
}

// Column is one column of a file. Sheets that have the same header share it.
type Column struct {
	// Key depends only on the file, and not on the Mapping.
	Key        string
	Label      string
	Samples    []string
	SheetNames []string
	Field      Field
	// IsUncertain marks a guess that the host should check.
	IsUncertain bool
}

func (f Field) isNamePart() bool {
	return f == FieldTitle || f == FieldMiddleName || f.isName()
}

// isName reports whether a column of f is enough to name a guest.
func (f Field) isName() bool {
	return f == FieldName || f == FieldFirstName || f == FieldLastName
}
