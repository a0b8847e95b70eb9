package shop

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestMinFirstPaymentIsWholeNairaAndLeavesAPayableBalance(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("../../../testdata/part-payments.json")
	require.NoError(t, err)
	var vectors []struct {
		TotalKobo, MinKobo int64
		Percent            int
	}
	require.NoError(t, json.Unmarshal(content, &vectors))

	for _, vector := range vectors {
		assert.Equal(t, vector.MinKobo, ComputeMinFirstPayment(vector.TotalKobo, vector.Percent), vector)
	}
}

func TestPartAmountLiesBetweenTheMinimumAndTheTotal(t *testing.T) {
	t.Parallel()
	settings := Settings{AllowsPartPayment: true}
	for amountKobo, expected := range map[int64]bool{499_00: false, 500_00: true, 900_00: true, 901_00: false, 1_000_00: true, 1_000_01: false} {
		assert.Equal(t, expected, settings.checkAmount(amountKobo, 500_00, 1_000_00) == nil, amountKobo)
	}
}
