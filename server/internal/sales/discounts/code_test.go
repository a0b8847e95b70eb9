package discounts

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func TestComputePriceKobo(t *testing.T) {
	t.Parallel()
	testCases := map[string]struct {
		code                Code
		priceKobo, expected int64
	}{
		"percentage":                {Code{PercentOff: new(20)}, 5_000_00, 4_000_00},
		"fraction of a kobo":        {Code{PercentOff: new(33)}, 100_01, 67_01},
		"100 percent":               {Code{PercentOff: new(100)}, 5_000_00, 0},
		"amount":                    {Code{AmountOffKobo: new(int64(1_500_00))}, 5_000_00, 3_500_00},
		"amount above the price":    {Code{AmountOffKobo: new(int64(6_000_00))}, 5_000_00, 0},
		"below the smallest charge": {Code{AmountOffKobo: new(int64(4_990_00))}, 5_000_00, 50_00},
		"no discount":               {Code{}, 5_000_00, 5_000_00},
		"free tier":                 {Code{PercentOff: new(20)}, 0, 0},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expected, testCase.code.ComputePriceKobo(testCase.priceKobo), name)
	}
}

func TestAppliesTo(t *testing.T) {
	t.Parallel()
	tierID := uuid.New()
	listed, hidden, free := Tier{ID: tierID, PriceKobo: 5_000_00}, Tier{ID: tierID, PriceKobo: 5_000_00, IsHidden: true}, Tier{ID: tierID}
	testCases := map[string]struct {
		code     Code
		tier     Tier
		expected bool
	}{
		"every tier, listed":  {Code{PercentOff: new(20)}, listed, true},
		"every tier, hidden":  {Code{PercentOff: new(20)}, hidden, false},
		"every tier, free":    {Code{PercentOff: new(20)}, free, false},
		"another tier":        {Code{PercentOff: new(20), TierIDs: []uuid.UUID{uuid.New()}}, listed, false},
		"unlock only, hidden": {Code{TierIDs: []uuid.UUID{tierID}}, hidden, true},
		"unlock only, listed": {Code{TierIDs: []uuid.UUID{tierID}}, listed, false},
	}
	for name, testCase := range testCases {
		assert.Equal(t, testCase.expected, testCase.code.AppliesTo(testCase.tier), name)
	}
}

func TestNormalizeTextIgnoresCaseMarksAndSpaces(t *testing.T) {
	t.Parallel()
	actual, isValid := normalizeText(" Ẹ̀bí\u00a0 20 ")

	assert.True(t, isValid)
	assert.Equal(t, "EBI20", actual)
}

func TestNormalizeTextRefusesWhatNoCodeCanBe(t *testing.T) {
	t.Parallel()
	for _, input := range []string{"", "AB", "50%OFF", "<b>", "A23456789012345678901234567890123"} {
		_, isValid := normalizeText(input)
		assert.False(t, isValid, input)
	}
}
