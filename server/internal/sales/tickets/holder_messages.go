package tickets

import (
	"cmp"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
)

// buildTicketSMS names nobody, so a stranger cannot put their own words into an SMS.
func buildTicketSMS(event events.Event, inviteURL string) string {
	return "Your ticket for " + event.Title + ": " + inviteURL
}

// notifyTransfer sends holder their pass, and tells previous, whose link someone else may have used.
func (s *Service) notifyTransfer(tx *gorm.DB, event events.Event, previous, holder guests.Guest) error {
	content := s.Guests.BuildPassContent(event, holder)
	content.SMSBody, content.PushBody = buildTicketSMS(event, content.Layout.ButtonURL), "A ticket was transferred to you."
	content.Layout.Kicker = "A ticket was transferred to you"
	if _, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindPass), holder.ToRecipient(content)); err != nil {
		return err
	}
	notice := "Your ticket to " + event.Title + " was transferred. If you didn’t expect this, tell the host."
	_, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindRevocation), buildHolderNotice(event, previous.Phone, previous.Email, notice))
	return err
}

// notifyHolders tells those holders of tickets who are not their buyers about the state that the tickets now have.
// Once the event is over or cancelled, a pass no longer matters to them.
func (s *Service) notifyHolders(tx *gorm.DB, event events.Event, tickets []TicketDetails) error {
	if !event.Allows(api.EventActionScan) {
		return nil
	}
	var recipients []notify.Recipient
	for _, ticket := range tickets {
		if ticket.hasOwnContact() {
			notice := ticket.HolderName + "’s ticket to " + event.Title + " " + ticket.describeState()
			recipients = append(recipients, buildHolderNotice(event, ticket.HolderPhone, ticket.HolderEmail, notice))
		}
	}
	_, err := s.Notify.SendMessages(tx, event.NewDispatch(notify.KindRevocation), recipients...)
	return err
}

// hasOwnContact reports whether the holder has a contact, and shares none with the buyer.
func (t TicketDetails) hasOwnContact() bool {
	buyer := buyers.Buyer{BuyerPhone: t.BuyerPhone, BuyerEmail: t.BuyerEmail}
	return cmp.Or(t.HolderPhone, t.HolderEmail) != nil &&
		!buyer.IsReachedAt(text.FromOptional(t.HolderPhone)) && !buyer.IsReachedAt(text.FromOptional(t.HolderEmail))
}

func (t Ticket) describeState() string {
	switch {
	case t.Status == api.TicketStatusValid:
		return "works again."
	case t.IsDisputed:
		return "is paused while its buyer’s bank disputes the payment."
	case t.PriceKobo == 0:
		return "was revoked by the host, and no longer works."
	default:
		return "was refunded to the person who bought it, and no longer works."
	}
}

// buildHolderNotice has no link, because the order's is the payer's secret. It has no GuestID, which would make it stale with the pass.
func buildHolderNotice(event events.Event, phone, email *string, notice string) notify.Recipient {
	return notify.Recipient{Phone: phone, Email: email, Content: notify.Content{
		Subject: "A change to your ticket for " + event.Title, Body: notice,
		Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor), Text: notice},
	}}
}
