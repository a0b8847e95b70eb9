package payouts

import (
	"context"
	"slices"
	"strings"
	"time"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
)

const bankListLifetime = 12 * time.Hour

type bankList struct {
	banks     []paystack.Bank
	expiresAt time.Time
}

// ListBanks returns the banks that can receive a payout, by name. The list is cached in the
// process, and an expired one is served while Paystack is unreachable.
func (s *Service) ListBanks(ctx context.Context) ([]paystack.Bank, error) {
	cached := s.cachedBanks.Load()
	if cached != nil && s.Clock.Now().Before(cached.expiresAt) {
		return cached.banks, nil
	}
	banks, err := s.Paystack.ListBanks(ctx)
	if err != nil && cached != nil {
		s.Logger.Warn("serving an expired bank list", "error", err)
		return cached.banks, nil
	}
	if err != nil {
		return nil, apperror.ProviderFailed("We couldn’t load the list of banks. Please try again.", err)
	}

	banks = slices.DeleteFunc(banks, func(bank paystack.Bank) bool { return !bank.CanReceiveTransfers() })
	slices.SortFunc(banks, func(first, second paystack.Bank) int {
		return strings.Compare(strings.ToLower(first.Name), strings.ToLower(second.Name))
	})
	s.cachedBanks.Store(&bankList{banks: banks, expiresAt: s.Clock.Now().Add(bankListLifetime)})
	return banks, nil
}

// findBankName joins the names of the banks that share bankCode, because a code is all that Paystack uses.
func (s *Service) findBankName(ctx context.Context, bankCode string) (string, error) {
	banks, err := s.ListBanks(ctx)
	if err != nil {
		return "", err
	}
	var names []string
	for _, bank := range banks {
		if bank.Code == bankCode {
			names = append(names, bank.Name)
		}
	}
	if len(names) == 0 {
		return "", apperror.InvalidField("bankCode", "Choose a bank from the list.")
	}
	return strings.Join(slices.Compact(names), " / "), nil
}
