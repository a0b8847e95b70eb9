package money

const (
	basisPointsPerUnit = 10_000

	platformFeeBasisPoints = 200
	maxPlatformFeeKobo     = 2_000 * KoboPerNaira

	providerFeeBasisPoints       = 150
	providerFlatFeeKobo          = 100 * KoboPerNaira
	providerFlatFeeThresholdKobo = 2_500 * KoboPerNaira
	maxProviderFeeKobo           = 2_000 * KoboPerNaira

	accountTransferFeeBasisPoints = 100
	maxAccountTransferFeeKobo     = 300 * KoboPerNaira
)

// ComputePlatformFee returns Ariya's share of a payment: 2%, rounded down, and at most ₦2,000.
func ComputePlatformFee(amountKobo int64) int64 {
	return min(amountKobo*platformFeeBasisPoints/basisPointsPerUnit, maxPlatformFeeKobo)
}

// EstimateProviderFee returns Paystack's list price for a local payment: 1.5%, rounded up,
// plus ₦100 from ₦2,500, and at most ₦2,000.
func EstimateProviderFee(amountKobo int64) int64 {
	feeKobo := (amountKobo*providerFeeBasisPoints + basisPointsPerUnit - 1) / basisPointsPerUnit
	if amountKobo >= providerFlatFeeThresholdKobo {
		feeKobo += providerFlatFeeKobo
	}
	return min(feeKobo, maxProviderFeeKobo)
}

// EstimateAccountTransferFee returns Paystack's list price for a transfer to an event's account: 1%, rounded up, and at most ₦300.
func EstimateAccountTransferFee(amountKobo int64) int64 {
	return min((amountKobo*accountTransferFeeBasisPoints+basisPointsPerUnit-1)/basisPointsPerUnit, maxAccountTransferFeeKobo)
}
