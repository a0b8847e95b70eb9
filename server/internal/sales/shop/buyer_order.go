package shop

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/optional"
	"ariya/internal/sales/orders"
)

// BuyerOrder is what an order's token or one of its payment ids opens. Knowing either is the only right that it requires.
type BuyerOrder struct {
	Order Order
	// Event is not narrowed, and its buyer need not be a guest, so only its title and branding may be shown.
	Event    events.Event
	Settings Settings
}

// GetOrderByToken returns the order of a buyer's link.
func (s *Service) GetOrderByToken(ctx context.Context, token string) (BuyerOrder, error) {
	return s.getBuyerOrder(ctx, "token = ?", strings.ToLower(token))
}

// GetOrderByPayment returns the order that a checkout pays for, also while it is pending.
func (s *Service) GetOrderByPayment(ctx context.Context, paymentID uuid.UUID) (BuyerOrder, error) {
	return s.getBuyerOrder(ctx, orders.HasPaymentSQL, paymentID)
}

func (s *Service) getBuyerOrder(ctx context.Context, conditionSQL string, value any) (BuyerOrder, error) {
	db := s.DB.WithContext(ctx)
	order, err := database.TakeRow[Order](selectOrders(db).Where(conditionSQL, value), "order")
	if err != nil {
		return BuyerOrder{}, err
	}
	event, err := s.Events.GetEvent(db, order.EventID)
	if err != nil {
		return BuyerOrder{}, err
	}
	settings, err := GetSettings(db, order.EventID)
	return BuyerOrder{Order: order, Event: event, Settings: settings}, err
}

// PayBalance starts the checkout of what an order owes, or of a part of it.
func (s *Service) PayBalance(ctx context.Context, opened BuyerOrder, idempotencyKey uuid.UUID, input api.BalancePaymentInput) (api.Checkout, error) {
	order := opened.Order
	amountKobo, err := chooseAmount(input.PartAmountKobo, order.ComputeOwedKobo())
	if err != nil {
		return api.Checkout{}, err
	}
	// The payer is the order's buyer whoever is signed in, so deleting a friend's account does not erase the order.
	return s.Payments.StartCheckout(ctx, payments.Order{
		Event: opened.Event, Kind: api.PaymentKindShop, AmountKobo: amountKobo,
		IdempotencyKey: idempotencyKey, RequestBody: []any{order.ID, input}, OriginPath: OrderPathPrefix + order.Token,
		PayerName: order.BuyerName, PayerPhone: order.BuyerPhone, PayerEmail: order.BuyerEmail, PayerUserID: order.UserID,
		// A replay skips Prepare, so it returns its checkout even after that has paid the order.
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := opened.checkPayable(amountKobo, input.ExpectedAmountKobo); err != nil {
				return err
			}
			return orders.AddCheckout(tx, order.ID, payment)
		},
	})
}

func (b BuyerOrder) checkPayable(amountKobo int64, expectedOwedKobo *int64) error {
	if err := b.Event.CheckAction(api.EventActionSettleOrders); err != nil {
		return err
	}
	if b.Order.Status != orders.StatusOwing {
		return orders.ErrNothingOwed
	}
	owedKobo := b.Order.ComputeOwedKobo()
	if optional.GetOr(expectedOwedKobo, owedKobo) != owedKobo {
		return apperror.Conflict("balance_changed", "Your balance has changed. It is now "+money.FormatNaira(owedKobo)+".")
	}
	return b.Settings.checkAmount(amountKobo, min(minPartKobo, owedKobo), owedKobo)
}

// CheckOrigin is the payments.OriginChecker of the shop's pages and of an order's page, which always opens.
func (s *Service) CheckOrigin(ctx context.Context, payment payments.Payment) error {
	if strings.HasPrefix(payment.OriginPath, OrderPathPrefix) {
		return nil
	}
	return s.Buyers.CheckOrigin(ctx, payment)
}

// DescribeForBuyer returns what the holder of an order's token may see.
func (s *Service) DescribeForBuyer(ctx context.Context, opened BuyerOrder) (api.BuyerOrder, error) {
	db, order, event := s.DB.WithContext(ctx), opened.Order, opened.Event
	products, err := ListAllProducts(db, event.ID)
	if err != nil {
		return api.BuyerOrder{}, err
	}
	refunds, err := listRefunds(db, order.ID)
	countedPayments := slices.DeleteFunc(slices.Clone(order.Payments), func(payment orders.Payment) bool { return payment.VoidedAt != nil })
	return api.BuyerOrder{
		Order: s.toOrderResponse(order, products), Payments: database.MapRows(countedPayments, toPaymentResponse), Refunds: refunds,
		CollectionPoints: ListCollectionPoints(order, products, opened.Settings), AllowsPartPayment: opened.Settings.AllowsPartPayment,
		Restriction: event.FindRestriction(api.EventActionSettleOrders),
		EventTitle:  event.Title, ThemeColor: event.ThemeColor, CoverPattern: event.CoverPattern,
	}, err
}

// ListCollectionPoints groups the products that an order still has by where and when they are collected.
func ListCollectionPoints(order Order, products Products, settings Settings) []api.CollectionPoint {
	points := []api.CollectionPoint{}
	for _, line := range order.Lines {
		product, _, _ := products.findVariant(line.StockID)
		terms := product.withDefaults(settings.Terms)
		if line.CountKept() == 0 || terms.CollectionAddress+terms.CollectionTimes == "" {
			continue
		}
		index := slices.IndexFunc(points, func(point api.CollectionPoint) bool {
			return point.Address == terms.CollectionAddress && point.Times == terms.CollectionTimes
		})
		if index < 0 {
			index, points = len(points), append(points, api.CollectionPoint{Address: terms.CollectionAddress, Times: terms.CollectionTimes})
		}
		if !slices.Contains(points[index].ProductNames, line.Name) {
			points[index].ProductNames = append(points[index].ProductNames, line.Name)
		}
	}
	return points
}
