package money_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/platform/money"
)

// amountVectors is the file that the app's tests also read.
type amountVectors struct {
	Valid     map[string]int64
	Ambiguous []string
	Invalid   []string
	Formatted map[int64]string
}

func loadVectors(t testing.TB) amountVectors {
	data, err := os.ReadFile("../../../testdata/amounts.json")
	require.NoError(t, err)
	var vectors amountVectors
	require.NoError(t, json.Unmarshal(data, &vectors))
	return vectors
}

func TestParseNairaReadsFreeFormAmounts(t *testing.T) {
	t.Parallel()
	for input, expected := range loadVectors(t).Valid {
		actual, err := money.ParseNaira("amount", input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, actual, input)
	}
}

func TestParseNairaNamesAmbiguousSeparators(t *testing.T) {
	t.Parallel()
	for _, input := range loadVectors(t).Ambiguous {
		_, err := money.ParseNaira("amount", input)
		assert.ErrorContains(t, err, "ambiguous", input)
	}
}

func TestParseNairaRefusesOtherInput(t *testing.T) {
	t.Parallel()
	for _, input := range loadVectors(t).Invalid {
		_, err := money.ParseNaira("amount", input)
		assert.ErrorContains(t, err, "Enter an amount", input)
	}
}

func TestFormatNairaShowsKoboOnlyWhenPresent(t *testing.T) {
	t.Parallel()
	for kobo, expected := range loadVectors(t).Formatted {
		assert.Equal(t, expected, money.FormatNaira(kobo))
	}
}

func FuzzParseNairaNeverReturnsNegativeKobo(f *testing.F) {
	for input := range loadVectors(f).Valid {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		kobo, _ := money.ParseNaira("amount", input)
		assert.GreaterOrEqual(t, kobo, int64(0))
	})
}
