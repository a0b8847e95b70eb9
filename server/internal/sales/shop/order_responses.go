package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

// GetOrderDetails returns an order as its event's staff see it.
func (s *Service) GetOrderDetails(ctx context.Context, eventID, orderID uuid.UUID) (api.ShopOrderDetails, error) {
	db := s.DB.WithContext(ctx)
	order, err := getOrder(db, eventID, orderID)
	if err != nil {
		return api.ShopOrderDetails{}, err
	}
	products, err := ListAllProducts(db, eventID)
	if err != nil {
		return api.ShopOrderDetails{}, err
	}
	nameByUserID, err := findStaffNames(db, order)
	if err != nil {
		return api.ShopOrderDetails{}, err
	}
	event, err := s.Events.GetEvent(db, eventID)
	if err != nil {
		return api.ShopOrderDetails{}, err
	}
	lastReminder, err := findLastReminder(db, order)
	if err != nil {
		return api.ShopOrderDetails{}, err
	}
	refunds, err := listRefunds(db, orderID)
	return api.ShopOrderDetails{
		LastReminder: lastReminder, WhatsAppURL: new(s.buildWhatsAppURL(event, order)),
		Order: s.toOrderResponse(order, products), Refunds: refunds, CollectedByName: nameByUserID[optional.GetOr(order.CollectedBy, uuid.Nil)],
		Payments: database.MapRows(order.Payments, func(payment orders.Payment) api.OrderPayment {
			response := toPaymentResponse(payment)
			response.RecordedByName = nameByUserID[optional.GetOr(payment.RecordedBy, uuid.Nil)]
			return response
		}),
	}, err
}

// findStaffNames returns the names of those who recorded the order's payments or handed it over.
func findStaffNames(db *gorm.DB, order Order) (map[uuid.UUID]*string, error) {
	userIDs := []uuid.UUID{optional.GetOr(order.CollectedBy, uuid.Nil)}
	for _, payment := range order.Payments {
		userIDs = append(userIDs, optional.GetOr(payment.RecordedBy, uuid.Nil))
	}
	var users []auth.User
	if err := db.Where("id IN ?", userIDs).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("read staff of order %s: %w", order.ID, err)
	}
	nameByUserID := map[uuid.UUID]*string{}
	for _, user := range users {
		nameByUserID[user.ID] = text.ToOptional(user.DisplayName)
	}
	return nameByUserID, nil
}

func listRefunds(db *gorm.DB, orderID uuid.UUID) ([]api.PaymentRefund, error) {
	refunds := []api.PaymentRefund{}
	err := db.Table("refunds").Select("amount_kobo, status").
		Where("payment_id IN (SELECT payment_id FROM order_payments WHERE order_id = ?)", orderID).Order("created_at, id").Find(&refunds).Error
	if err != nil {
		return nil, fmt.Errorf("list refunds of order %s: %w", orderID, err)
	}
	return refunds, nil
}

func (s *Service) toOrderResponses(rows []Order, products Products) []api.ShopOrder {
	return database.MapRows(rows, func(order Order) api.ShopOrder { return s.toOrderResponse(order, products) })
}

func (s *Service) toOrderResponse(order Order, products Products) api.ShopOrder {
	return api.ShopOrder{
		ID: order.ID, EventID: order.EventID, Number: order.Number, Status: api.ShopOrderStatus(order.Status),
		BuyerName: order.BuyerName, BuyerPhone: order.BuyerPhone, BuyerEmail: order.BuyerEmail, GuestID: order.GuestID,
		TotalKobo: order.TotalKobo, PaidKobo: order.PaidKobo, OwedKobo: order.ComputeOwedKobo(),
		DisputedKobo: order.SumDisputedKobo(), HandBackKobo: order.SumHandBackKobo(),
		Token: order.Token, OrderURL: s.BuildOrderURL(order), CollectionCode: text.ToOptional(order.BuildCollectionCode()),
		CollectedAt: optional.ConvertToUTC(order.CollectedAt), CreatedAt: order.CreatedAt.UTC(),
		CollectionURL: s.buildCollectionURL(order),
		Lines: database.MapRows(order.Lines, func(line orders.Line) api.ShopOrderLine {
			product, _, _ := products.findVariant(line.StockID)
			return api.ShopOrderLine{
				VariantID: line.StockID, ProductName: line.Name, VariantName: line.VariantName, ImageURL: s.Media.BuildURL(product.ImageID),
				UnitPriceKobo: line.UnitPriceKobo, Quantity: line.CountKept(), RefundedCount: line.RefundedCount,
				TotalKobo: line.ComputeTotalKobo() - line.RefundedKobo,
			}
		}),
	}
}

// toPaymentResponse omits PaymentID, which opens the payer's receipt.
func toPaymentResponse(payment orders.Payment) api.OrderPayment {
	return api.OrderPayment{
		ID: payment.ID, Method: api.OrderPaymentMethod(payment.Method), AmountKobo: payment.AmountKobo, ReceivedAt: payment.ReceivedAt.UTC(),
		VoidedAt: optional.ConvertToUTC(payment.VoidedAt), VoidReason: text.ToOptional(payment.VoidReason), HandedBackKobo: payment.HandedBackKobo,
	}
}
