package contact_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/platform/contact"
)

func TestNormalizePhoneReadsFreeFormNumbers(t *testing.T) {
	t.Parallel()
	inputsByExpected := map[string][]string{
		"+2348031234567": {
			"08031234567", "0803 123 4567", "0803-123-4567", "(0803) 123\u00a04567", "2348031234567", "+234 0803 123 4567",
			"8031234567", "8031234567.0", "'08031234567", "\u202a+234 803 123 4567\u202c",
			"002348031234567", "0092348031234567", "O8031234567", "o8O3 123 4567", "+234O8031234567", "8031234567.00", "’08031234567",
		},
		"+2349131234567": {"09131234567"},
		"+2349101234567": {"09101234567", "+234 0910 123 4567"},
		"+447400123456":  {"+447400123456", "00447400123456"},
		"+919876543210":  {"00919876543210"},
	}
	for expected, inputs := range inputsByExpected {
		for _, input := range inputs {
			actual, err := contact.NormalizePhone("phone", input)
			require.NoError(t, err, input)
			assert.Equal(t, expected, actual, input)
		}
	}
}

func TestNormalizePhoneNeverExpandsScientificNotation(t *testing.T) {
	t.Parallel()
	_, err := contact.NormalizePhone("phone", "2.34803E+12")

	assert.ErrorContains(t, err, "dropped digits")
}

func TestNormalizePhoneRefusesIncompleteNumbers(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "0803123456", "0910123456", "0803 CALL ADE", "080312345678901"} {
		_, err := contact.NormalizePhone("phone", input)
		assert.ErrorContains(t, err, "full phone number", input)
	}
}

func TestNormalizeEmailAcceptsOnlyABareAddress(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"ade", "ade@example", "Ade <ade@example.com>", "ade@example.com\r\nBcc: bisi@example.com"} {
		_, err := contact.NormalizeEmail("email", input)
		assert.ErrorContains(t, err, "full email address", input)
	}
}

func TestNewNigerianRangeHasItsRegion(t *testing.T) {
	t.Parallel()
	assert.Equal(t, "NG", contact.GetPhoneRegion("+2349101234567"))
}
