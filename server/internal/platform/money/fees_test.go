package money_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/platform/money"
)

func TestPlatformFeeIsTwoPercentRoundedDown(t *testing.T) {
	t.Parallel()
	assert.EqualValues(t, 200, money.ComputePlatformFee(100_49))
	assert.EqualValues(t, 201, money.ComputePlatformFee(100_50))
}

func TestPlatformFeeIsCappedAtTwoThousandNaira(t *testing.T) {
	t.Parallel()
	assert.EqualValues(t, 1_999_99, money.ComputePlatformFee(99_999_99))
	assert.EqualValues(t, 2_000_00, money.ComputePlatformFee(1_000_000_00))
}

func TestProviderFeeEstimateFollowsTheListPrice(t *testing.T) {
	t.Parallel()
	expectedFees := map[int64]int64{
		100_00: 1_50, 391_00: 5_87, 2_499_99: 37_50, 2_500_00: 137_50,
		126_666_00: 1_999_99, 126_666_01: 2_000_00, 1_000_000_00: 2_000_00,
	}
	for amountKobo, expected := range expectedFees {
		assert.Equal(t, expected, money.EstimateProviderFee(amountKobo), "amountKobo %d", amountKobo)
	}
}
