package payments

import (
	"cmp"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/money"
)

var refusalExplanations = map[api.RefusalReason]string{
	api.RefusalReasonSoldOut:        " because what you chose sold out before your payment arrived",
	api.RefusalReasonDiscountUsedUp: " because your code was used up before your payment arrived",
	api.RefusalReasonEventCancelled: " because the event was cancelled",
	api.RefusalReasonEventEnded:     " because the event ended before your payment arrived",
	api.RefusalReasonHostDeleted:    " because the host has closed their account",
	api.RefusalReasonNotApproved:    " because you’re no longer on the guest list",
	api.RefusalReasonNotOwed:        " because your order had nothing left to pay",
}

func (s *Service) notifyPayerOfRefund(tx *gorm.DB, payment Payment, refund Refund) error {
	event, err := s.Events.GetEvent(tx, payment.EventID)
	if err != nil {
		return err
	}
	return s.notifyPayer(tx, event, payment, "Your refund for "+event.Title, fmt.Sprintf(
		"Your %s for %s is being refunded%s. It can take up to 10 working days.",
		money.FormatNaira(refund.AmountKobo), event.Title, refusalExplanations[payment.RefusalReason]))
}

func (s *Service) notifyPayerOfReturn(tx *gorm.DB, payment Payment) error {
	event, err := s.Events.GetEvent(tx, payment.EventID)
	if err != nil {
		return err
	}
	return s.notifyPayer(tx, event, payment, "Your transfer was returned",
		"Your transfer for "+event.Title+" was returned because it arrived late or wasn’t the exact amount.")
}

// notifyRefundFailure tells the payer and the host.
func (s *Service) notifyRefundFailure(tx *gorm.DB, payment Payment, refund Refund) error {
	event, err := s.Events.GetEvent(tx, payment.EventID)
	if err != nil {
		return err
	}
	amount := money.FormatNaira(refund.AmountKobo)
	err = s.notifyPayer(tx, event, payment, "Your refund for "+event.Title, fmt.Sprintf(
		"Your refund of %s for %s didn’t go through. The money is set aside for you and will be sent again.", amount, event.Title))
	if err != nil {
		return err
	}
	host, err := auth.GetUser(tx, event.HostID)
	if err != nil {
		return err
	}
	_, err = s.Notify.SendMessages(tx, event.NewDispatch(notify.KindRefund), host.ToRecipient(notify.Content{
		Subject: "A refund didn’t go through",
		Body: fmt.Sprintf("%s: The refund of %s to %s didn’t go through. Open Wallet in Ariya to send it again.",
			event.Title, amount, cmp.Or(payment.PayerName, "an anonymous giver")),
		Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor)},
	}))
	return err
}

func (s *Service) notifyPayer(tx *gorm.DB, event events.Event, payment Payment, subject, notice string) error {
	receiptURL := s.BuildReceiptURL(payment.ID)
	dispatch := event.NewDispatch(notify.KindRefund)
	dispatch.PaymentID = payment.ID
	_, err := s.Notify.SendMessages(tx, dispatch, notify.Recipient{Phone: payment.PayerPhone, Email: payment.PayerEmail, Content: notify.Content{
		Subject: subject, Body: notice + " " + receiptURL,
		Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor), Text: notice, ButtonLabel: "View your payment", ButtonURL: receiptURL},
	}})
	return err
}
