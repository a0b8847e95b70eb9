package tickets

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

// CreateOrder reserves the tickets of input and starts their checkout. A free order is fulfilled at once.
func (s *Service) CreateOrder(ctx context.Context, idempotencyKey uuid.UUID, input api.TicketOrderInput) (api.Checkout, error) {
	tier, err := database.TakeRow[Tier](s.DB.WithContext(ctx).Where("id = ?", input.TierID), "ticket")
	if err != nil {
		return api.Checkout{}, err
	}
	inviteToken := text.FromOptional(input.InviteToken)
	access, err := s.authorizeBuyer(ctx, tier.EventID, inviteToken)
	if err != nil {
		return api.Checkout{}, err
	}
	order, err := parseOrder(tier, input)
	if err != nil {
		return api.Checkout{}, err
	}
	if access.dependsOnGuest() {
		order.BuyerGuestID = &access.approvedGuest.ID
	}

	return s.Payments.StartCheckout(ctx, payments.Order{
		Event: access.event, Kind: api.PaymentKindTicket, AmountKobo: order.computeTotalKobo(),
		IdempotencyKey: idempotencyKey, RequestBody: input,
		PayerName: order.BuyerName, PayerPhone: order.BuyerPhone, PayerEmail: order.BuyerEmail,
		OriginPath: BuildSalesPath(tier.EventID, inviteToken),
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := s.checkOrderable(tier, access); err != nil {
				return err
			}
			if err := claimFreeTickets(tx, &order, access); err != nil {
				return err
			}
			order.PaymentID, order.CreatedAt = payment.ID, payment.CreatedAt
			return s.openOrder(tx, order)
		},
	})
}

// BuildSalesPath returns the web page that sells an event's tickets. inviteToken may be empty.
func BuildSalesPath(eventID uuid.UUID, inviteToken string) string {
	if inviteToken != "" {
		return "/i/" + inviteToken + "/tickets"
	}
	return "/e/" + eventID.String() + "/tickets"
}

func (s *Service) checkOrderable(tier Tier, access buyerAccess) error {
	status := tier.computeStatus(access.event, s.Clock.Now())
	restriction := access.event.FindRestriction(api.EventActionSellTickets)
	switch {
	case restriction != nil && restriction.IsTemporary:
		return apperror.Conflict("sales_not_started", restriction.Reason+".")
	case restriction != nil:
		return apperror.Conflict("sales_ended", restriction.Reason+".")
	case access.needsApproval():
		return apperror.Forbidden("The host approves guests first. Ask to attend, and get your ticket once you’re approved.")
	case tier.PriceKobo == 0 && access.buyerID == uuid.Nil:
		return &apperror.Error{
			Kind: apperror.KindUnauthenticated, Code: "unauthenticated",
			Message: "To get a free ticket, open your invitation link or sign in to the Ariya app.",
		}
	case status == api.TicketTierStatusSoldOut:
		return stock.NewSoldOutError(0)
	case status == api.TicketTierStatusEnded, status == api.TicketTierStatusArchived:
		return apperror.Conflict("sales_ended", "Sales ended")
	case status == api.TicketTierStatusScheduled:
		return apperror.Conflict("sales_not_started", "Sales start "+clock.FormatDateTime(*tier.SalesStart)+".")
	}
	return nil
}

func (s *Service) openOrder(tx *gorm.DB, order ticketOrder) error {
	if err := guests.CheckCapacity(tx, order.EventID, order.Quantity); err != nil {
		return err
	}
	err := tx.Create(&order).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) { // The host has just deleted the tier.
		return apperror.NotFound("ticket")
	}
	// A free order needs no reservation, because this transaction also sells its tickets.
	if err != nil {
		return err
	}
	if order.PriceKobo == 0 {
		return nil
	}
	replacedPaymentIDs, err := lockOpenOrders(tx, order)
	if err != nil {
		return err
	}
	return s.Inventory.ReserveUnits(tx, order.toStockOrder(), replacedPaymentIDs...)
}

// lockOpenOrders returns the payments that hold a reservation on the tier for a contact of order.
// The caller replaces them. Refusing would lock out a buyer who abandoned a checkout, and returning
// the earlier checkout would give its payment id to anyone who knows the contact.
func lockOpenOrders(tx *gorm.DB, order ticketOrder) ([]uuid.UUID, error) {
	for _, buyerContact := range []*string{order.BuyerPhone, order.BuyerEmail} {
		if buyerContact == nil {
			continue
		}
		if err := database.LockKey(tx, "ticket-orders:"+order.TierID.String()+":"+*buyerContact); err != nil {
			return nil, err
		}
	}
	var paymentIDs []uuid.UUID
	err := tx.Model(&ticketOrder{}).Joins("JOIN stock_reservations USING (payment_id)").
		Where("tier_id = ?", order.TierID).Where("buyer_phone = ? OR buyer_email = ?", order.BuyerPhone, order.BuyerEmail).
		Pluck("payment_id", &paymentIDs).Error
	return paymentIDs, err
}
