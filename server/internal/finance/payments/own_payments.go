package payments

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

var ownPaymentOrder = database.KeysetOrder[Payment, time.Time]{
	KeyColumn:    "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(payment Payment) (time.Time, uuid.UUID) { return payment.CreatedAt, payment.ID },
}

// ListOwnPayments returns a page of the payments of userID and those of paymentIDs. An unpaid
// checkout is listed for as long as its money could still arrive.
func (s *Service) ListOwnPayments(
	ctx context.Context, userID uuid.UUID, paymentIDs []uuid.UUID, request database.PageRequest,
) (database.Page[Receipt], error) {
	db := s.DB.WithContext(ctx)
	query := db.Where("payer_user_id = ? OR id IN ?", userID, paymentIDs).Where("checkout_url <> ''").
		Where("status = 'succeeded' OR return_reason <> '' OR created_at > ?", s.Clock.Now().Add(-inProgressVerificationWindow))
	page, err := database.FindPage(query, ownPaymentOrder, request)
	if err != nil {
		return database.Page[Receipt]{}, fmt.Errorf("list payments of user %s: %w", userID, err)
	}
	receipts, err := s.buildReceipts(db, page.Rows)
	return database.Page[Receipt]{Rows: receipts, NextCursor: page.NextCursor}, err
}

func (s *Service) buildReceipts(db *gorm.DB, rows []Payment) ([]Receipt, error) {
	var paidEvents []events.Event
	eventIDs := database.MapRows(rows, func(payment Payment) uuid.UUID { return payment.EventID })
	if err := db.Where("id IN ?", eventIDs).Find(&paidEvents).Error; err != nil {
		return nil, err
	}
	var refunds []Refund
	paymentIDs := database.MapRows(rows, func(payment Payment) uuid.UUID { return payment.ID })
	if err := db.Where("payment_id IN ?", paymentIDs).Order("created_at").Find(&refunds).Error; err != nil {
		return nil, err
	}
	refundsByPaymentID := map[uuid.UUID][]Refund{}
	for _, refund := range refunds {
		refundsByPaymentID[refund.PaymentID] = append(refundsByPaymentID[refund.PaymentID], refund)
	}
	return database.MapRows(rows, func(payment Payment) Receipt {
		event := paidEvents[slices.IndexFunc(paidEvents, func(event events.Event) bool { return event.ID == payment.EventID })]
		return Receipt{
			Payment: payment, Event: event.AdvanceStatus(s.Clock.Now()), Refunds: refundsByPaymentID[payment.ID], Registration: s.Kinds[payment.Kind],
		}
	}), nil
}
