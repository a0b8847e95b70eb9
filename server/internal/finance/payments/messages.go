package payments

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/notify"
	"ariya/internal/platform/money"
)

var refusalExplanations = map[api.RefusalReason]string{
	api.RefusalReasonSoldOut:        " because what you chose sold out before your payment arrived",
	api.RefusalReasonEventCancelled: " because the event was cancelled",
	api.RefusalReasonEventEnded:     " because the event ended before your payment arrived",
	api.RefusalReasonHostDeleted:    " because the host has closed their account",
	api.RefusalReasonNotApproved:    " because you’re no longer on the guest list",
}

// notifyPayerOfRefund queues an SMS or email, unless the payer gave no contact.
func (s *Service) notifyPayerOfRefund(tx *gorm.DB, payment Payment, refund Refund) error {
	channel, recipient, isReachable := s.Notify.ChooseRecipient(payment.PayerPhone, payment.PayerEmail)
	if !isReachable {
		return nil
	}
	event, err := s.Events.GetEvent(tx, payment.EventID)
	if err != nil {
		return err
	}
	notice := fmt.Sprintf("Your %s for %s is being refunded%s. It can take up to 10 working days.",
		money.FormatNaira(refund.AmountKobo), event.Title, refusalExplanations[payment.RefusalReason])
	receiptURL := s.BuildReceiptURL(payment.ID)
	return s.Notify.QueueMessages(tx, notify.Message{
		Channel: channel, Recipient: recipient, Kind: "refund",
		Subject: "Your refund for " + event.Title, Body: notice + " " + receiptURL,
		Layout: notify.EmailLayout{
			HeaderColor: string(event.ThemeColor), Text: notice, ButtonLabel: "Track your refund", ButtonURL: receiptURL,
		},
	})
}
