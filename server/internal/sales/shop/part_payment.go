package shop

import (
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
)

const (
	partAmountField = "partAmountKobo"
	// minPartKobo is the smallest part payment, and the smallest balance that one may leave.
	minPartKobo = 100 * money.KoboPerNaira
)

// ComputeMinFirstPayment returns the least that a buyer pays to place an order of totalKobo, rounded up to whole naira.
// testdata/part-payments.json tests it against the app.
func ComputeMinFirstPayment(totalKobo int64, minPaymentPercent int) int64 {
	const divisor = 100 * money.KoboPerNaira
	minNaira := (totalKobo*int64(minPaymentPercent) + divisor - 1) / divisor
	minKobo := max(minNaira*money.KoboPerNaira, minPartKobo)
	if totalKobo-minKobo < minPartKobo {
		return totalKobo
	}
	return minKobo
}

// chooseAmount returns what a checkout charges of dueKobo.
func chooseAmount(partAmountKobo *int64, dueKobo int64) (int64, error) {
	if partAmountKobo == nil {
		return dueKobo, nil
	}
	if *partAmountKobo <= 0 {
		return 0, apperror.InvalidField(partAmountField, "Enter the amount that you’re paying now.")
	}
	return *partAmountKobo, nil
}

// checkAmount accepts dueKobo, and where the shop allows it a part of at least minKobo.
func (s Settings) checkAmount(amountKobo, minKobo, dueKobo int64) error {
	switch {
	case amountKobo == dueKobo:
		return nil
	case amountKobo > dueKobo:
		return apperror.InvalidField(partAmountField, "That’s more than the "+money.FormatNaira(dueKobo)+" that you have to pay.")
	case !s.AllowsPartPayment:
		return apperror.InvalidField(partAmountField, "This shop takes payment in full.")
	case amountKobo < minKobo:
		return apperror.InvalidField(partAmountField, "Pay at least "+money.FormatNaira(minKobo)+" now.")
	case dueKobo-amountKobo < minPartKobo:
		return apperror.InvalidField(partAmountField, "Pay in full, or leave at least "+money.FormatNaira(minPartKobo)+" for later.")
	default:
		return nil
	}
}
