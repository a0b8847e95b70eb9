package listparser

import (
	"cmp"
	"errors"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
)

const cleanList = "name,phone,email,party size\nFọláṣadé Àjàyí,08035550101,sade@example.com,2\n" +
	"Dr & Mrs Umeh,08055550102,,4\nƊanladi Sani,,danladi@example.com,1\nIya Beji,,,1\n"

var cleanGuests = []string{
	"Fọláṣadé Àjàyí|+2348035550101|sade@example.com|party 2", "Dr & Mrs Umeh|+2348055550102|party 4", "Ɗanladi Sani|danladi@example.com", "Iya Beji",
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
		"local header names":    "Orúkọ,Line,Email,Seats\n" + body,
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

func requireParsed(t *testing.T, content string) File {
	t.Helper()
	file, err := Parse([]byte(content), Mapping{})
	require.NoError(t, err)
	return file
}

// formatEntries joins the values that each entry has, with its phone in E.164 and without a party of 1.
func formatEntries(file File) []string {
	var lines []string
	for _, entry := range file.Entries {
		phone, _ := contact.NormalizePhone("phone", entry.Phone)
		line := entry.Name
		for _, part := range [][2]string{
			{"", cmp.Or(phone, entry.Phone)}, {"", entry.Email}, {"party ", entry.PartySize},
			{"group ", entry.GroupName}, {"table ", entry.TableLabel}, {"note ", entry.Note},
		} {
			if part[1] != "" && part != [2]string{"party ", "1"} {
				line += "|" + part[0] + part[1]
			}
		}
		lines = append(lines, line)
	}
	return lines
}

func TestEverySpellingGivesTheSameGuests(t *testing.T) {
	t.Parallel()
	for name, content := range listSpellings(t) {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, cleanGuests, formatEntries(requireParsed(t, content)))
		})
	}
}

func TestFirstOfTwoPhoneNumbersIsKeptWithAMessage(t *testing.T) {
	t.Parallel()
	for _, content := range []string{"Name,Phone\nBisi,08035550101/08055550102", "Bisi 0803 555 0101 / 0805 555 0102"} {
		actual := requireParsed(t, content)

		assert.Equal(t, []string{"Bisi|+2348035550101"}, formatEntries(actual))
		assert.Equal(t, "Only the first phone number is kept.", actual.Entries[0].Warning)
	}
}

func TestForeignPhoneNumberKeepsItsCountryCode(t *testing.T) {
	t.Parallel()
	assert.Equal(t, []string{"Bisi|+447400123456"}, formatEntries(requireParsed(t, "Bisi +44 7400 123456")))
}

func TestRowNumbersCountTitleAndEmptyRows(t *testing.T) {
	t.Parallel()
	assert.Equal(t, 5, requireParsed(t, "Our wedding,\n\nName,Phone\n,\nBisi,\n").Entries[0].RowNumber)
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
		assert.Equal(t, expected, requireParsed(t, content).Entries[0].Name)
	}
}

func TestHeadingInPastedTextNamesTheGroup(t *testing.T) {
	t.Parallel()
	actual := formatEntries(requireParsed(t, "Choir:\n1. Bisi\n\n*Office:*\n1. Musa"))

	assert.Equal(t, []string{"Bisi|group Choir", "Musa|group Office"}, actual)
}

func TestUnnumberedLineInANumberedListHasAWarning(t *testing.T) {
	t.Parallel()
	entries := requireParsed(t, "1. Bisi\n2. Musa\nI will send mine tomorrow").Entries

	assert.Empty(t, entries[1].Warning)
	assert.Contains(t, entries[2].Warning, "may be a message")
}

func TestCountsUnderAnUnknownHeaderAreMarkedUncertain(t *testing.T) {
	t.Parallel()
	actual := requireParsed(t, "Name,Plates\nBisi,2\nMusa,4").Columns[1]

	assert.Equal(t, FieldIgnored, actual.Field)
	assert.True(t, actual.IsUncertain)
}

func TestUnreadableFileIsRefusedWithItsCause(t *testing.T) {
	t.Parallel()
	for expected, content := range map[string]string{
		"no guests":             "Name,Phone\n",
		"Save it as “CSV UTF-8": "Name,Phone\nAd\xe9,08035550101\n",
		"which column":          "Phone,Email\n08035550101,bisi@example.com\n",
		"Row 2 is":              "Name,Phone\n\"Bisi,08035550101\nMusa,08055550102\n",
		"Row 3 is too long":     "Name,Phone\nBisi,\n" + strings.Repeat(",", 1<<20),
		"at most 50,000 rows":   "Name,Table\n" + strings.Repeat("A,1\n", maxEntryCount+1),
		"can’t open":            "PK\x03\x04 truncated",
	} {
		_, err := Parse([]byte(content), Mapping{})

		assert.ErrorContains(t, err, expected)
	}
}

func FuzzParse(f *testing.F) {
	for _, content := range listSpellings(f) {
		f.Add([]byte(content))
	}
	f.Add(encodeWorkbook(f, newCleanWorkbook(f)))
	f.Fuzz(func(t *testing.T, content []byte) {
		file, err := Parse(content, Mapping{})

		_, isAppError := errors.AsType[*apperror.Error](err)
		require.True(t, err == nil || isAppError, "error without a message for the user: %v", err)
		keys := map[string]bool{}
		for _, entry := range file.Entries {
			require.False(t, keys[entry.Key], "duplicate key %q", entry.Key)
			keys[entry.Key] = true
		}
	})
}
