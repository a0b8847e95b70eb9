package shop

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/orders"
)

// orderChange changes an order that LockOrder returned.
type orderChange func(tx *gorm.DB, order Order) error

func (s *Service) changeOrder(ctx context.Context, eventID, orderID uuid.UUID, change orderChange) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return change.runLocked(tx, eventID, orderID) })
}

// changeOrderOnce is changeOrder for a change that a repeated request must not apply again.
func (s *Service) changeOrderOnce(ctx context.Context, eventID, orderID uuid.UUID, request idempotency.Request, change orderChange) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		return change.runLocked(tx, eventID, orderID)
	})
}

func (change orderChange) runLocked(tx *gorm.DB, eventID, orderID uuid.UUID) error {
	order, err := LockOrder(tx, eventID, orderID)
	if err != nil {
		return err
	}
	return change(tx, order)
}

func (s *Service) recordAction(tx *gorm.DB, order Order, action audit.Action, amountKobo int64) error {
	return audit.Record(tx, audit.Entry{EventID: order.EventID, Action: action, ReferenceID: &order.ID, AmountKobo: amountKobo, CreatedAt: s.Clock.Now()})
}

// AddOrder places an order for a buyer who did not use the shop, and returns its id. Neither the deadline nor the minimum payment applies.
func (s *Service) AddOrder(ctx context.Context, access events.Access, idempotencyKey uuid.UUID, input api.ManualShopOrderInput) (uuid.UUID, error) {
	if text.CleanLine(input.BuyerName) == "" {
		return uuid.Nil, apperror.InvalidField("buyerName", "Enter the buyer’s name.")
	}
	buyer, err := buyers.ParseBuyer(input.BuyerName, input.BuyerPhone, input.PayerEmail)
	if err != nil {
		return uuid.Nil, err
	}
	lines, err := parseBasket(s.DB.WithContext(ctx), access.Event.ID, input.Lines, maxStaffQuantity)
	if err != nil {
		return uuid.Nil, err
	}
	create := func(tx *gorm.DB, orderID uuid.UUID) (uuid.UUID, error) {
		order := newOrder(access.Event.ID, buyer, lines)
		order.ID, order.GuestID = orderID, input.GuestID
		if err := s.placeStaffOrder(tx, access, order, lines); err != nil {
			return uuid.Nil, err
		}
		if input.Payment == nil {
			return orderID, nil
		}
		return orderID, s.recordPayment(tx, order, *input.Payment, access.User.ID)
	}
	request := idempotency.Request{Scope: "shop-orders:" + access.Event.ID.String(), Key: idempotencyKey, Body: input}
	return idempotency.RunOnce(ctx, s.DB, request, create, func(_ *gorm.DB, orderID uuid.UUID) (uuid.UUID, error) { return orderID, nil })
}

// copyGuestContact gives a guest's order without a contact that of the guest list.
// It does not for a treasurer, who could otherwise read any guest's contact by adding an order.
func (o *Order) copyGuestContact(tx *gorm.DB, access events.Access) error {
	if o.GuestID == nil || o.HasContact() || !access.HasPermission(api.PermissionManageGuests) {
		return nil
	}
	guest, err := guests.LockCurrentVersion(tx, o.EventID, *o.GuestID)
	o.BuyerPhone, o.BuyerEmail = guest.Phone, guest.Email
	return err
}

func (s *Service) placeStaffOrder(tx *gorm.DB, access events.Access, order Order, lines basket) error {
	if err := access.Event.CheckAction(api.EventActionSettleOrders); err != nil {
		return err
	}
	if err := lines.checkNotArchived(); err != nil {
		return err
	}
	if err := payments.LockRefunds(tx, order.EventID); err != nil {
		return err
	}
	if err := order.copyGuestContact(tx, access); err != nil {
		return err
	}
	if err := s.recordAction(tx, order, audit.ActionAddOrder, order.TotalKobo); err != nil {
		return err
	}
	if err := storeOrder(tx, order, lines, func() error { return s.Orders.PlaceUnpaidOrder(tx, order.Order) }); err != nil {
		return err
	}
	if err := numberOrder(tx, order.Order); err != nil {
		return err
	}
	return s.queueNotice(tx, order.ID, noticePlaced)
}

// RecordPayment counts cash or a transfer that the caller received for an order. It never enters the wallet.
func (s *Service) RecordPayment(ctx context.Context, access events.Access, orderID, idempotencyKey uuid.UUID, input api.RecordedPaymentInput) error {
	request := idempotency.Request{Scope: "order-payments:" + access.Event.ID.String(), Key: idempotencyKey, Body: []any{orderID, input}}
	return s.changeOrderOnce(ctx, access.Event.ID, orderID, request, func(tx *gorm.DB, order Order) error {
		if err := access.Event.CheckAction(api.EventActionSettleOrders); err != nil {
			return err
		}
		return s.recordPayment(tx, order, input, access.User.ID)
	})
}

func (s *Service) recordPayment(tx *gorm.DB, order Order, input api.RecordedPaymentInput, userID uuid.UUID) error {
	if err := s.Orders.RecordPayment(tx, order.Order, orders.Method(input.Method), input.AmountKobo, userID); err != nil {
		return err
	}
	if err := s.queueNotice(tx, order.ID, noticeBalance); err != nil {
		return err
	}
	return s.recordAction(tx, order, audit.ActionRecordOrderPayment, input.AmountKobo)
}

// VoidPayment makes an order owe a recorded payment again. A payment that is already void keeps its first reason.
func (s *Service) VoidPayment(ctx context.Context, eventID, orderID, recordedPaymentID uuid.UUID, reason string) error {
	reason = text.CleanLine(reason)
	if reason == "" {
		return apperror.InvalidField("reason", "The reason is required.")
	}
	return s.changeOrder(ctx, eventID, orderID, func(tx *gorm.DB, order Order) error {
		payment, err := order.GetRecordedPayment(recordedPaymentID)
		if err != nil {
			return err
		}
		if payment.VoidedAt != nil {
			return nil
		}
		if err := s.Orders.VoidPayment(tx, payment, reason); err != nil {
			return err
		}
		if err := s.queueNotice(tx, order.ID, noticeBalance); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionVoidOrderPayment, payment.AmountKobo)
	})
}
