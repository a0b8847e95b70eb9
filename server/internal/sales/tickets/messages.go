package tickets

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

// DeliveryTaskName is the job of DeliverPasses.
const DeliveryTaskName = "tickets:deliver-passes"

// DeliverDuePasses runs DeliverPasses for each order whose task was lost.
func (s *Service) DeliverDuePasses(ctx context.Context) error {
	var paymentIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&Delivery{}).Where("is_delivery_due").Pluck("payment_id", &paymentIDs).Error; err != nil {
		return err
	}
	for _, paymentID := range paymentIDs {
		if err := s.DeliverPasses(ctx, paymentID); err != nil {
			return err
		}
	}
	return nil
}

// DeliverPasses queues the messages with the passes of an order. It runs apart
// from the payment's transaction, because every event shares the row of the global SMS budget.
func (s *Service) DeliverPasses(ctx context.Context, paymentID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		// A reissue locks its guest's row before their orders' rows.
		if err := tx.Exec("SELECT FROM guests WHERE id IN (SELECT guest_id FROM tickets WHERE payment_id = ?) FOR KEY SHARE", paymentID).Error; err != nil {
			return err
		}
		order, wasDue, err := setDeliveryDue(tx, paymentID, false)
		if err != nil {
			return err
		}
		if !wasDue {
			return nil
		}
		event, err := s.Events.GetEvent(tx, order.EventID)
		if err != nil {
			return err
		}
		recipients, err := s.listPassRecipients(tx, event, order)
		if err != nil {
			return err
		}
		if err := clearAttendeeContacts(tx, order); err != nil {
			return err
		}
		dispatch := order.newDispatch(event, notify.KindPass)
		dispatch.Route = notify.RouteSMSAndEmail
		_, err = s.Notify.SendMessages(tx, dispatch, recipients...)
		return err
	})
}

// listPassRecipients gives an attendee with a contact their own pass. The buyer gets one SMS, and an email for each other pass.
func (s *Service) listPassRecipients(tx *gorm.DB, event events.Event, order ticketOrder) (recipients []notify.Recipient, err error) {
	passes, err := s.listPasses(tx, event, order.PaymentID)
	if err != nil {
		return nil, err
	}
	for index, pass := range passes {
		if pass.IsTransferred {
			continue
		}
		holderEvent, err := narrowToPasses(tx, event, pass)
		if err != nil {
			return nil, err
		}
		recipient := notify.Recipient{Content: s.buildPassContent(holderEvent, order, pass), GuestID: pass.GuestID}
		recipient.Phone, recipient.Email = order.getPassContacts(index)
		if _, hasOwnContact := order.AttendeeContacts[index]; hasOwnContact {
			recipient.SMSBody = buildTicketSMS(event, pass.InviteURL)
		}
		recipients = append(recipients, recipient)
	}
	if len(order.AttendeeContacts) == len(passes) {
		recipients = append(recipients, s.buildBuyerNotice(event, order, "Your order for "+event.Title, "We’ve sent each attendee their pass for "+event.Title+"."))
	}
	return recipients, nil
}

// buildPassContent gives all passes of an order the same SMSBody, which is therefore sent once.
func (s *Service) buildPassContent(event events.Event, order ticketOrder, pass api.TicketPass) notify.Content {
	instruction := fmt.Sprintf("This pass admits %s. Show it at the gate.", pass.HolderName)
	smsBody := buildTicketSMS(event, pass.InviteURL)
	if order.getLine().Quantity > 1 {
		smsBody = fmt.Sprintf("Your %d tickets for %s: %s", order.getLine().Quantity, event.Title, s.buildOrderURL(order))
	}
	return notify.Content{
		Subject: "Your ticket for " + event.Title, Body: instruction + " " + pass.InviteURL, SMSBody: smsBody,
		Layout: notify.EmailLayout{
			HeaderColor: string(event.ThemeColor), Kicker: order.getLine().Name, Heading: event.Title,
			Subheading: event.DescribeTimesAndVenues(),
			Text:       instruction, ButtonLabel: "View your pass", ButtonURL: pass.InviteURL, PassCode: text.FromOptional(pass.PassCode),
		},
	}
}

func (o ticketOrder) newDispatch(event events.Event, kind notify.Kind) notify.Dispatch {
	dispatch := event.NewDispatch(kind)
	dispatch.PaymentID = o.PaymentID
	return dispatch
}

func (s *Service) notifyRefund(tx *gorm.DB, event events.Event, order ticketOrder, tickets []TicketDetails, refund payments.Refund) error {
	progress := "It can take up to 10 working days."
	if refund.Status == api.RefundStatusAwaitingFunds {
		progress = "It is sent as soon as the host’s wallet covers it."
	}
	notice := fmt.Sprintf("Your refund of %s for %s to %s has started. %s",
		money.FormatNaira(refund.AmountKobo), describeTickets(tickets), event.Title, progress)
	return s.notifyBuyer(tx, event, order, notify.KindRefund, notice)
}

// notifyRevocation tells the buyer of a free ticket. The guests of a cancelled event already know.
func (s *Service) notifyRevocation(tx *gorm.DB, event events.Event, order ticketOrder, tickets []TicketDetails) error {
	if event.IsCancelled() {
		return nil
	}
	return s.notifyBuyer(tx, event, order, notify.KindRevocation, "The host has revoked "+describeTickets(tickets)+" to "+event.Title+".")
}

// describeTickets names the holder, because one buyer can have ordered for several people.
func describeTickets(tickets []TicketDetails) string {
	description := tickets[0].HolderName + "’s ticket"
	if len(tickets) > 1 {
		description += fmt.Sprintf(" and %d more", len(tickets)-1)
	}
	return description
}

func (s *Service) notifyBuyer(tx *gorm.DB, event events.Event, order ticketOrder, kind notify.Kind, notice string) error {
	recipient := s.buildBuyerNotice(event, order, "A change to your tickets for "+event.Title, notice)
	_, err := s.Notify.SendMessages(tx, order.newDispatch(event, kind), recipient)
	return err
}

func (s *Service) buildBuyerNotice(event events.Event, order ticketOrder, subject, notice string) notify.Recipient {
	orderURL := s.buildOrderURL(order)
	content := notify.Content{
		Subject: subject, Body: notice + " " + orderURL,
		Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor), Text: notice, ButtonLabel: "View your order", ButtonURL: orderURL},
	}
	return notify.Recipient{Content: content, Phone: order.BuyerPhone, Email: order.BuyerEmail}
}

func (s *Service) buildOrderURL(order ticketOrder) string {
	return s.Payments.BuildReceiptURL(order.PaymentID) + "/tickets"
}
