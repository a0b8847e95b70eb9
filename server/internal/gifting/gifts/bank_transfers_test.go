package gifts_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/text"
)

func TestSenderNameIsTitleCasedAndFitted(t *testing.T) {
	t.Parallel()
	for accountName, expected := range map[string]string{
		"ADA  NGOZI EZE":         "Ada Ngozi Eze",
		"EZE,ADA":                "Eze Ada",
		"SA'ADU ADE-OJO":         "Sa'adu Ade-Ojo",
		"ỌLÁ ADÉṢÍNÀ":            "Ọlá Adéṣínà",
		"08035550199/TOLU ADE":   "Tolu Ade",
		"TOLU ADE 0803 555 0199": "Tolu Ade",
		"TOLU ADE XXXXXX0199":    "Tolu Ade",
		"M.K.O. ABIOLA":          "M.K.O. Abiola",
		"A.S.S. BELLO":           "A.S.S. Bello",
		"MRS.ADA EZE":            "Mrs.Ada Eze",
		"CLASS OF 2010":          "Class Of 2010",
		"OLUWADAMILOLA ADEBANKE OLAOSEBIKAN & OLUWAFUNMILAYO": "Oluwadamilola Adebanke Olaosebikan",
		strings.Repeat("AB", 30):                              "Ab" + strings.Repeat("ab", 19),
	} {
		assert.Equal(t, expected, text.FromOptional(gifts.ParseSender(accountName).DisplayName))
	}
}

func TestMissingOrFilteredSenderNameIsAnonymous(t *testing.T) {
	t.Parallel()
	for _, accountName := range []string{"", " - ", "08035550199", "***", "ANONYMOUS", "FUCK VENTURES"} {
		assert.Zero(t, gifts.ParseSender(accountName), accountName)
	}
}
