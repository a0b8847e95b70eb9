package payouts

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/money"
)

func (s *Service) notifyBankAccountChanged(tx *gorm.DB, account bankAccount) error {
	change := fmt.Sprintf("Payouts now go to %s, %s.", account.AccountName, account.describeAccount())
	err := s.notifyHost(tx, account.EventID, notify.KindBankAccount, notify.Content{
		Subject: "Your payout account was changed",
		Body:    change + " If this wasn’t you, open Ariya and change it now.",
	})
	if err != nil {
		return err
	}
	return s.notifyCoHosts(tx, account.EventID, notify.KindBankAccount, notify.Content{
		Subject: "The payout account was changed",
		Body:    change + " If you didn’t expect this, call the host now.",
	})
}

func (s *Service) notifyPayoutRequested(tx *gorm.DB, payout Payout) error {
	return s.notifyCoHosts(tx, payout.EventID, notify.KindPayout, notify.Content{
		Subject: "Money is being withdrawn",
		Body: fmt.Sprintf("The host is withdrawing %s to %s. If you didn’t expect this, call the host now.",
			money.FormatNaira(payout.AmountKobo), payout.describeAccount()),
	})
}

func (s *Service) notifyPayoutPaid(tx *gorm.DB, payout Payout) error {
	return s.notifyHost(tx, payout.EventID, notify.KindPayout, notify.Content{
		Subject: "Your withdrawal was paid",
		Body:    fmt.Sprintf("Ariya sent %s to %s.", money.FormatNaira(payout.AmountKobo), payout.describeAccount()),
	})
}

func (s *Service) notifyPayoutFailed(tx *gorm.DB, payout Payout) error {
	return s.notifyHost(tx, payout.EventID, notify.KindPayout, notify.Content{
		Subject: "Your withdrawal didn’t go through",
		Body:    fmt.Sprintf("%s is back in your Ariya wallet. %s", money.FormatNaira(payout.AmountKobo), payout.describeCause()),
	})
}
