package payouts

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/notify"
	"ariya/internal/platform/money"
)

func (s *Service) notifyBankAccountChanged(tx *gorm.DB, account bankAccount) error {
	return s.notifyHost(tx, account.EventID, notify.Message{
		Kind:    "bank_account",
		Subject: "Your payout account was changed",
		Body: fmt.Sprintf("Payouts now go to %s, %s. If this wasn’t you, open Ariya and change it now.",
			account.AccountName, account.describeAccount()),
	})
}

func (s *Service) notifyPayoutPaid(tx *gorm.DB, payout Payout) error {
	return s.notifyHost(tx, payout.EventID, notify.Message{
		Kind:    "payout",
		Subject: "Your withdrawal was paid",
		Body:    fmt.Sprintf("Ariya sent %s to %s.", money.FormatNaira(payout.AmountKobo), payout.describeAccount()),
	})
}

func (s *Service) notifyPayoutFailed(tx *gorm.DB, payout Payout) error {
	return s.notifyHost(tx, payout.EventID, notify.Message{
		Kind:    "payout",
		Subject: "Your withdrawal didn’t go through",
		Body:    fmt.Sprintf("%s is back in your Ariya wallet. %s", money.FormatNaira(payout.AmountKobo), payout.describeCause()),
	})
}

// notifyHost queues message on every channel that the host has, so that losing one phone or mailbox hides nothing.
func (s *Service) notifyHost(tx *gorm.DB, eventID uuid.UUID, message notify.Message) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	host, err := auth.GetUser(tx, event.HostID)
	if err != nil {
		return err
	}
	message.Body = event.Title + ": " + message.Body
	message.Layout = notify.EmailLayout{HeaderColor: string(event.ThemeColor)}

	recipients := map[notify.Channel]*string{notify.ChannelEmail: host.Email, notify.ChannelPush: host.PushToken}
	if host.Phone != nil && s.Notify.CheckSMSRecipient(*host.Phone) == nil {
		recipients[notify.ChannelSMS] = host.Phone
	}
	for channel, recipient := range recipients {
		if recipient == nil {
			continue
		}
		message.Channel, message.Recipient = channel, *recipient
		if err := s.Notify.QueueMessages(tx, message); err != nil {
			return err
		}
	}
	return nil
}
