package listparser

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// formatColumns writes each column as "label=field", with a question mark after an uncertain guess.
func formatColumns(file File) string {
	var parts []string
	for _, current := range file.Columns {
		part := current.Label + "=" + string(current.Field)
		if current.IsUncertain {
			part += "?"
		}
		parts = append(parts, part)
	}
	return strings.Join(parts, ", ")
}

func TestUncertainGuessesAreMarked(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"No.,Name,Age\n1,Kemi,42\n2,Uche,7":             "No.=ignored, Name=name, Age=ignored",
		"Name,No.\nKemi,2\nUche,1":                      "Name=name, No.=party_size?",
		"Name,Opay,Order #\nKemi,8025550111,8025550112": "Name=name, Opay=ignored?, Order #=ignored",
		"Kemi Lawal,08025550111,2,Yaba":                 "Column A=name?, Column B=phone, Column C=party_size?, Column D=ignored?",
		"Coming,Person,Phone\nYes,Kemi Lawal,0802":      "Coming=ignored, Person=name?, Phone=phone",
		"Name,,Name\nKemi,,Uche":                        "Name (column A)=name, Name (column C)=name",
		"Name,Side,Category\nKemi,Bride,VIP":            "Name=name, Side=group, Category=ignored?",
	} {
		assert.Equal(t, expected, formatColumns(requireParsed(t, content)))
	}
}

func TestOnlyTheAnswerColumnsOfAnExportAreIgnored(t *testing.T) {
	t.Parallel()
	for content, expected := range map[string]string{
		"Answer 1 Name,Answer 2 Phone\nKemi Lawal,08025550111":     "Answer 1 Name=name, Answer 2 Phone=phone",
		"Name,Answer: Your driver’s phone\nKemi Lawal,08025550111": "Name=name, Answer: Your driver’s phone=ignored",
	} {
		assert.Equal(t, expected, strings.ReplaceAll(formatColumns(requireParsed(t, content)), "?", ""))
	}
}

func TestColumnThatStartsBelowTheSampleIsReported(t *testing.T) {
	t.Parallel()
	file := requireParsed(t, "Name,Seats\n"+strings.Repeat("Kemi,1\n", sampleSize)+"Uche,1,Vegetarian")

	assert.Equal(t, []string{"Vegetarian"}, file.Columns[2].Samples)
}

func TestHostsChoicesReplaceTheGuesses(t *testing.T) {
	t.Parallel()
	const content = "Name,Opay,Seats,Aso-ebi,Remarks\nKemi,8025550111,3,Paid,Arrives late"
	columns := requireParsed(t, content).Columns

	file, err := Parse([]byte(content), Mapping{FieldByColumnKey: map[string]Field{
		columns[1].Key: FieldPhone, columns[2].Key: FieldIgnored, columns[3].Key: FieldNote,
	}})

	require.NoError(t, err)
	assert.Equal(t, []string{"Kemi|+2348025550111|note Aso-ebi: Paid; Arrives late"}, formatEntries(file))
}
