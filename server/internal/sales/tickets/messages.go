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
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

// DeliveryTaskName is the job of DeliverPasses.
const DeliveryTaskName = "tickets:deliver-passes"

// DeliverDuePasses runs DeliverPasses for each order whose task was lost.
func (s *Service) DeliverDuePasses(ctx context.Context) error {
	var paymentIDs []uuid.UUID
	if err := s.DB.WithContext(ctx).Model(&ticketOrder{}).Where("is_delivery_due").Pluck("payment_id", &paymentIDs).Error; err != nil {
		return err
	}
	for _, paymentID := range paymentIDs {
		if err := s.DeliverPasses(ctx, paymentID); err != nil {
			return err
		}
	}
	return nil
}

// DeliverPasses queues one SMS for an order and one email for each of its passes. It runs apart
// from the payment's transaction, because every event shares the row of the global SMS budget.
func (s *Service) DeliverPasses(ctx context.Context, paymentID uuid.UUID) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		claim := tx.Model(&ticketOrder{PaymentID: paymentID}).Where("is_delivery_due").Update("is_delivery_due", false)
		if claim.Error != nil {
			return claim.Error
		}
		if claim.RowsAffected == 0 {
			return nil
		}
		order, event, err := s.getOrderWithEvent(tx, paymentID)
		if err != nil {
			return err
		}
		passes, err := s.listPasses(tx, event, paymentID)
		if err != nil {
			return err
		}
		if order.BuyerEmail != nil {
			emails := database.MapRows(passes, func(pass api.TicketPass) notify.Message { return buildPassEmail(event, order, pass) })
			if err := s.Notify.QueueMessages(tx, emails...); err != nil {
				return err
			}
		}
		return s.queuePassSMS(tx, event, order, passes)
	})
}

func buildPassEmail(event events.Event, order ticketOrder, pass api.TicketPass) notify.Message {
	instruction := fmt.Sprintf("This pass admits %s. Show it at the gate.", pass.HolderName)
	return notify.Message{
		Channel: notify.ChannelEmail, Recipient: *order.BuyerEmail, Kind: "pass",
		EventID: &event.ID, Subject: "Your ticket for " + event.Title, Body: instruction + " " + pass.InviteURL,
		Layout: notify.EmailLayout{
			HeaderColor: string(event.ThemeColor), Kicker: order.TierName, Heading: event.Title,
			Subheading: clock.FormatDateTime(event.StartAt) + " · " + event.Venue,
			Text:       instruction, ButtonLabel: "View your pass", ButtonURL: pass.InviteURL, PassCode: text.FromOptional(pass.PassCode),
		},
	}
}

func (s *Service) queuePassSMS(tx *gorm.DB, event events.Event, order ticketOrder, passes []api.TicketPass) error {
	channel, recipient, isReachable := s.Notify.ChooseRecipient(order.BuyerPhone, nil)
	if !isReachable {
		return nil
	}
	body := fmt.Sprintf("Your ticket for %s: %s", event.Title, passes[0].InviteURL)
	if len(passes) > 1 {
		body = fmt.Sprintf("Your %d tickets for %s: %s", len(passes), event.Title, s.buildOrderURL(order))
	}
	return s.Notify.QueueHostMessage(tx, event.HostID, notify.Message{Channel: channel, Recipient: recipient, Kind: "pass", EventID: &event.ID, Body: body})
}

// notifyRefund bypasses the host's SMS quota, because a buyer must learn what happens to their money.
func (s *Service) notifyRefund(tx *gorm.DB, event events.Event, order ticketOrder, tickets []TicketDetails, refund payments.Refund) error {
	progress := "It can take up to 10 working days."
	if refund.Status == api.RefundStatusAwaitingFunds {
		progress = "It is sent as soon as the host’s wallet covers it."
	}
	notice := fmt.Sprintf("Your refund of %s for %s to %s has started. %s",
		money.FormatNaira(refund.AmountKobo), describeTickets(tickets), event.Title, progress)
	message, isReachable := s.buildRefundMessage(event, order, notice)
	if !isReachable {
		return nil
	}
	return s.Notify.QueueMessages(tx, message)
}

// notifyRevocation tells the buyer of a free ticket. The guests of a cancelled event already know.
func (s *Service) notifyRevocation(tx *gorm.DB, event events.Event, order ticketOrder, tickets []TicketDetails) error {
	message, isReachable := s.buildRefundMessage(event, order, "The host has revoked "+describeTickets(tickets)+" to "+event.Title+".")
	if !isReachable || event.IsCancelled() {
		return nil
	}
	return s.Notify.QueueHostMessage(tx, event.HostID, message)
}

// describeTickets names the holder, because one buyer can have ordered for several people.
func describeTickets(tickets []TicketDetails) string {
	description := tickets[0].HolderName + "’s ticket"
	if len(tickets) > 1 {
		description += fmt.Sprintf(" and %d more", len(tickets)-1)
	}
	return description
}

func (s *Service) buildRefundMessage(event events.Event, order ticketOrder, notice string) (message notify.Message, isReachable bool) {
	channel, recipient, isReachable := s.Notify.ChooseRecipient(order.BuyerPhone, order.BuyerEmail)
	orderURL := s.buildOrderURL(order)
	return notify.Message{
		Channel: channel, Recipient: recipient, Kind: "refund",
		EventID: &event.ID, Subject: "A change to your tickets for " + event.Title, Body: notice + " " + orderURL,
		Layout: notify.EmailLayout{HeaderColor: string(event.ThemeColor), Text: notice, ButtonLabel: "View your order", ButtonURL: orderURL},
	}, isReachable
}

func (s *Service) buildOrderURL(order ticketOrder) string {
	return s.Payments.BuildReceiptURL(order.PaymentID) + "/tickets"
}
