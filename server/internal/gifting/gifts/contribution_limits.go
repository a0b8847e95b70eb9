package gifts

import (
	"fmt"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
)

// The range of one checkout towards a fund or a pledge.
const (
	MinContributionKobo = 100 * money.KoboPerNaira
	MaxContributionKobo = 10_000_000 * money.KoboPerNaira
)

// ValidateContribution refuses an amountKobo outside that range.
func ValidateContribution(amountKobo int64) error {
	if amountKobo < MinContributionKobo || amountKobo > MaxContributionKobo {
		return apperror.InvalidField("amountKobo",
			fmt.Sprintf("Enter an amount from %s to %s.", money.FormatNaira(MinContributionKobo), money.FormatNaira(MaxContributionKobo)))
	}
	return nil
}
