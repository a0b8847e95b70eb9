package guestfiles

import (
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

const cleanList = "name,phone,email,party size\nFọláṣadé Àjàyí,08035550101,sade@example.com,2\n" +
	"Dr & Mrs Umeh,08055550102,,4\nƊanladi Sani,,danladi@example.com,1\nIya Beji,,,1\n"

var cleanGuests = []guests.Details{
	{Name: "Fọláṣadé Àjàyí", Phone: "+2348035550101", Email: "sade@example.com", MaxPartySize: 2},
	{Name: "Dr & Mrs Umeh", Phone: "+2348055550102", MaxPartySize: 4},
	{Name: "Ɗanladi Sani", Email: "danladi@example.com", MaxPartySize: 1},
	{Name: "Iya Beji", MaxPartySize: 1},
}

// listSpellings returns cleanList as people save and type it.
func listSpellings(tb testing.TB) map[string]string {
	header, body, _ := strings.Cut(cleanList, "\n")
	utf16List, err := unicode.UTF16(unicode.LittleEndian, unicode.UseBOM).NewEncoder().String(strings.ReplaceAll(cleanList, ",", "\t"))
	require.NoError(tb, err)
	return map[string]string{
		"clean":                 cleanList,
		"BOM and CRLF":          "\ufeff" + strings.ReplaceAll(cleanList, "\n", "\r\n"),
		"CR":                    strings.ReplaceAll(cleanList, "\n", "\r"),
		"UTF-16 with tabs":      utf16List,
		"semicolons with sep=":  "sep=;\n" + strings.ReplaceAll(cleanList, ",", ";"),
		"padded pipes":          strings.ReplaceAll(cleanList, ",", " | "),
		"title and empty rows":  "GUESTS,,,\nFinal, as of May\n,,,\n" + strings.ReplaceAll(cleanList, "\n", "\n,,,\n\n"),
		"other header names":    "NAME OF GUEST,GSM No. (WhatsApp),E-mail Address,Guests\n" + body,
		"unknown header names":  "Orúkọ,Line,Email,Seats\n" + body,
		"repeated header":       strings.Replace(cleanList, "Iya", header+"\nIya", 1),
		"total row":             cleanList + "Total,,,8\n",
		"table from a chat":     "```\n" + strings.ReplaceAll(header+"\n---,---,---,---\n"+body, ",", "|") + "```",
		"no header":             body,
		"placeholders":          strings.NewReplacer(",,,", ",-,nil,", ",,", ",N/A,").Replace(cleanList),
		"numbers from a script": strings.NewReplacer("08035550101", "8035550101.0", "08055550102", `="08055550102"`, ",2\n", ",2.0\n").Replace(cleanList),
		"split names": "Surname,First name,Title,Mobile,Email,Pax\nÀjàyí,Fọláṣadé,,08035550101,sade@example.com,2\n" +
			"Umeh,,Dr & Mrs,08055550102,,4\nSani,Ɗanladi,,,danladi@example.com\n,Iya Beji\n",
		"serial numbers without a header": "1\t8035550101\tFọláṣadé Àjàyí\t2\tsade@example.com\n2\t8055550102\tDr & Mrs Umeh\t4\t\n" +
			"3\t\tƊanladi Sani\t1\tdanladi@example.com\n4\t\tIya Beji\t1\t\n",
		"chat message": "*Wedding guest list*\n1. Fọláṣadé Àjàyí - 0803 555 0101 sade@example.com (2)\n" +
			"2) Dr & Mrs Umeh +234 805 555 0102 x4\n\n• Ɗanladi Sani <danladi@example.com>\n- Iya Beji\n",
		"typed with commas": "Fọláṣadé Àjàyí, 0803-555-0101, sade@example.com, 2\nDr & Mrs Umeh, (08055550102) +3\n" +
			"Ɗanladi Sani, danladi@example.com\nIya Beji\n",
	}
}

func requireParsed(t *testing.T, content string) parsedFile {
	t.Helper()
	file, err := parseFile([]byte(content))
	require.NoError(t, err)
	return file
}

func listDetails(file parsedFile) []guests.Details {
	return database.MapRows(file.rows, func(r row) guests.Details { return r.details })
}

func TestEverySpellingGivesTheSameGuests(t *testing.T) {
	t.Parallel()
	for name, content := range listSpellings(t) {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, cleanGuests, listDetails(requireParsed(t, content)))
		})
	}
}

func TestInvalidRowNamesItsCause(t *testing.T) {
	t.Parallel()
	for line, expected := range map[string]string{
		"Bisi,2.34803E+12,,1":             "dropped digits",
		"Bisi,0803555010,,1":              "full phone number",
		"Bisi,,bisi@example,1":            "full email address",
		"Bisi,,,two":                      "“two” isn’t a party size",
		"Bisi,,,0":                        "from 1 to 100",
		",08035550101,,1":                 "guest’s name",
		strings.Repeat("a", 101) + ",,,1": "at most 100 characters",
	} {
		actual := requireParsed(t, cleanList+line).rows[len(cleanGuests)]

		assert.Equal(t, api.ImportRowStatusInvalid, actual.status, line)
		assert.Contains(t, actual.message, expected)
	}
}

func TestFirstOfTwoPhoneNumbersIsKeptWithAMessage(t *testing.T) {
	t.Parallel()
	for _, content := range []string{"Name,Phone\nBisi,08035550101/08055550102", "Bisi 0803 555 0101 / 0805 555 0102"} {
		actual := requireParsed(t, content).rows[0]

		assert.Equal(t, guests.Details{Name: "Bisi", Phone: "+2348035550101", MaxPartySize: 1}, actual.details)
		assert.Equal(t, "Only the first phone number is kept.", actual.message)
	}
}

func TestForeignPhoneNumberKeepsItsCountryCode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "+447400123456", requireParsed(t, "Bisi +44 7400 123456").rows[0].details.Phone)
}

func TestRowNumbersCountTitleAndEmptyRows(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 5, requireParsed(t, "Our wedding,\n\nName,Phone\n,\nBisi,\n").rows[0].number)
}

func TestPunctuationInNamesIsKept(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"Name,Seats\n\"Umeh, Chidi\",2":    "Umeh, Chidi",
		"Name\n\"Umeh, Chidi\"":            "Umeh, Chidi",
		"Umeh, Chidi\nSani, Musa":          "Umeh, Chidi",
		"Name,Seats\nAde \"Baba\" Ola,2":   `Ade "Baba" Ola`,
		"Name,Seats\n\"Ade\nOla\",2":       "Ade Ola",
		"Ade - 08035550101 (2) and wife":   "Ade, and wife",
		"Chief (Mrs.) Ade-Ola 08035550101": "Chief (Mrs.) Ade-Ola",
	} {
		assert.Equal(t, expected, requireParsed(t, content).rows[0].details.Name)
	}
}

func TestHeadingInPastedTextNamesTheGroup(t *testing.T) {
	t.Parallel()
	actual := listDetails(requireParsed(t, "Choir:\n1. Bisi\n\n*Office:*\n1. Musa"))

	assert.Equal(t, []guests.Details{{Name: "Bisi", GroupName: "Choir", MaxPartySize: 1}, {Name: "Musa", GroupName: "Office", MaxPartySize: 1}}, actual)
}

func TestUnusedColumnsAreReported(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, "S/N,Name,Age,Address\n1,Bisi,42,Yaba")

	assert.Equal(t, []string{"Columns not imported: Age, Address."}, file.notes)
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	for expected, content := range map[string]string{
		"no guests":             "Name,Phone\n",
		"Save it as “CSV UTF-8": "Name,Phone\nAd\xe9,08035550101\n",
		"which column":          "Phone,Email\n08035550101,bisi@example.com\n",
		"Row 2 is":              "Name,Phone\n\"Bisi,08035550101\nMusa,08055550102\n",
		"Row 3 is too long":     "Name,Phone\nBisi,\n" + strings.Repeat(",", 1<<20),
		"at most 50,000 rows":   "Name,Seats\n" + strings.Repeat("A\n", guests.MaxGuestCount+1),
		"can’t open":            "PK\x03\x04 truncated",
	} {
		_, err := parseFile([]byte(content))

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParseFile(f *testing.F) {
	for _, content := range listSpellings(f) {
		f.Add([]byte(content))
	}
	f.Add(encodeWorkbook(f, newCleanWorkbook(f)))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := parseFile(content)

		_, isAppError := errors.AsType[*apperror.Error](err)
		require.True(t, err == nil || isAppError, "error without a message for the user: %v", err)
		for _, parsed := range file.rows {
			if parsed.status == api.ImportRowStatusInvalid {
				require.NotEmpty(t, parsed.message)
				continue
			}
			normalized, err := parsed.details.Normalize()
			require.NoError(t, err)
			require.Equal(t, parsed.details, normalized)
		}
	})
}
