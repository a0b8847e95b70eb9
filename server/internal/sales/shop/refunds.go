package shop

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/sales/orders"
)

var errOrderCancelled = apperror.Conflict("order_cancelled", "This order has already been cancelled or refunded.")

func (o Order) planWholeRefund() orders.RefundPlan {
	return o.PlanExcessRefund(database.MapRows(o.Lines, func(line orders.Line) orders.Return { return line.BuildReturn(line.CountKept()) })...)
}

// planRefund validates a refund that staff ask for.
func (o Order) planRefund(input api.ShopRefundInput) (orders.RefundPlan, error) {
	switch {
	case o.Status == orders.StatusCancelled:
		return orders.RefundPlan{}, errOrderCancelled
	case o.SumDisputedKobo() > 0:
		return orders.RefundPlan{}, apperror.Conflict("dispute_open", "The buyer’s bank is disputing this order. You can refund it once the dispute ends.")
	case input.VariantID == nil && input.Quantity != nil:
		return orders.RefundPlan{}, apperror.InvalidField("variantId", "Choose the item to refund.")
	case input.VariantID == nil:
		return o.planWholeRefund(), nil
	}
	index := slices.IndexFunc(o.Lines, func(line orders.Line) bool { return line.StockID == *input.VariantID })
	if index < 0 {
		return orders.RefundPlan{}, apperror.NotFound("item")
	}
	line := o.Lines[index]
	switch unitCount := optional.GetOr(input.Quantity, line.CountKept()); {
	case line.CountKept() == 0:
		return orders.RefundPlan{}, apperror.Conflict("already_refunded", "This item has already been refunded.")
	case unitCount > line.CountKept():
		return orders.RefundPlan{}, apperror.Conflict("already_refunded", fmt.Sprintf("The order has only %d of this item left.", line.CountKept()))
	default:
		return o.PlanExcessRefund(line.BuildReturn(unitCount)), nil
	}
}

// PreviewRefund computes what RefundOrder would return now.
func (s *Service) PreviewRefund(ctx context.Context, eventID, orderID uuid.UUID, input api.ShopRefundInput) (api.ShopRefundPreview, error) {
	db := s.DB.WithContext(ctx)
	order, err := getOrder(db, eventID, orderID)
	if err != nil {
		return api.ShopRefundPreview{}, err
	}
	plan, err := order.planRefund(input)
	if err != nil {
		return api.ShopRefundPreview{}, err
	}
	preview, err := orders.PreviewRefund(db, plan)
	remainingKobo := plan.ComputeRemainingTotalKobo()
	return api.ShopRefundPreview{
		OnlineKobo: plan.OnlineKobo, HandBackKobo: plan.HandBackKobo, WalletDebitKobo: preview.DebitKobo, ShortfallKobo: preview.ShortfallKobo,
		RemainingTotalKobo: remainingKobo, RemainingOwedKobo: max(remainingKobo-order.PaidKobo, 0),
	}, err
}

// RefundOrder returns units of an order to stock, and to its buyer what they have paid beyond the remaining total.
func (s *Service) RefundOrder(ctx context.Context, eventID, orderID, idempotencyKey uuid.UUID, input api.ShopRefundInput) error {
	request := idempotency.Request{Scope: "order-refunds:" + eventID.String(), Key: idempotencyKey, Body: []any{orderID, input}}
	return s.changeOrderOnce(ctx, eventID, orderID, request, func(tx *gorm.DB, order Order) error {
		plan, err := order.planRefund(input)
		if err != nil {
			return err
		}
		if err := s.recordAction(tx, order, audit.ActionRefundOrder, plan.OnlineKobo+plan.HandBackKobo); err != nil {
			return err
		}
		return s.refundUnits(tx, order, plan)
	})
}

// RecordHandBack stores that staff have returned the recorded money of an order's refunds in person.
func (s *Service) RecordHandBack(ctx context.Context, eventID, orderID, idempotencyKey uuid.UUID, amountKobo int64) error {
	request := idempotency.Request{Scope: "order-hand-backs:" + eventID.String(), Key: idempotencyKey, Body: []any{orderID, amountKobo}}
	return s.changeOrderOnce(ctx, eventID, orderID, request, func(tx *gorm.DB, order Order) error {
		if err := orders.RecordHandBack(tx, order.Order, amountKobo); err != nil {
			return err
		}
		return s.recordAction(tx, order, audit.ActionRecordHandBack, amountKobo)
	})
}

// CancelOrder returns the units of an uncollected order that holds no money to stock.
func (s *Service) CancelOrder(ctx context.Context, eventID, orderID uuid.UUID) error {
	return s.changeOrder(ctx, eventID, orderID, func(tx *gorm.DB, order Order) error {
		switch {
		case order.Status == orders.StatusCancelled:
			return nil
		case order.PaidKobo+order.SumDisputedKobo() > 0:
			return apperror.Conflict("order_has_payments", "Money has been paid for this order. Refund it instead.")
		case order.CollectedAt != nil:
			return apperror.Conflict("order_collected", "This order has been collected. Undo that first.")
		}
		if err := s.recordAction(tx, order, audit.ActionCancelOrder, order.TotalKobo); err != nil {
			return err
		}
		return s.refundUnits(tx, order, order.planWholeRefund())
	})
}

// RefundCancelledOrder refunds an order of a cancelled event. The refund of disputed money waits until its dispute ends.
func (s *Service) RefundCancelledOrder(tx *gorm.DB, orderID uuid.UUID) error {
	order, err := getOrderByID(tx, orderID)
	if err != nil {
		return err
	}
	return s.refundUnits(tx, order, order.planWholeRefund())
}

// refundUnits carries out plan and tells the buyer. It has nothing to revoke, because an order's status decides whether it can be collected.
func (s *Service) refundUnits(tx *gorm.DB, order Order, plan orders.RefundPlan) error {
	event, err := s.Events.GetEvent(tx, order.EventID)
	if err != nil {
		return err
	}
	refunds, err := s.Orders.RefundUnits(tx, plan, nil)
	if err != nil {
		return err
	}
	kind := notify.KindOrder
	if len(refunds) > 0 {
		kind = notify.KindRefund
	} else if event.IsCancelled() {
		kind = notify.KindCancellation
	}
	return s.sendToBuyer(tx, event, order, kind, composeRefund(event, plan, refunds))
}
