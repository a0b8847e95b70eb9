package shop

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestMinFirstPaymentIsWholeNairaAndLeavesAPayableBalance(t *testing.T) {
	t.Parallel()
	for totalKobo, expected := range map[int64]int64{102_000_00: 51_000_00, 1_001_00: 501_00, 200_00: 100_00, 150_00: 150_00} {
		assert.Equal(t, expected, ComputeMinFirstPayment(totalKobo, 50), totalKobo)
	}
}

func TestPartAmountLiesBetweenTheMinimumAndTheTotal(t *testing.T) {
	t.Parallel()
	settings := Settings{AllowsPartPayment: true}
	for amountKobo, expected := range map[int64]bool{499_00: false, 500_00: true, 900_00: true, 901_00: false, 1_000_00: true, 1_000_01: false} {
		assert.Equal(t, expected, settings.checkAmount(amountKobo, 500_00, 1_000_00) == nil, amountKobo)
	}
}
