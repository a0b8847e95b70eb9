package registry

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/sales/buyers"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/stock"
)

// CreatePurchase reserves units of an item and starts their checkout.
func (s *Service) CreatePurchase(ctx context.Context, idempotencyKey uuid.UUID, input api.RegistryPurchaseInput) (api.Checkout, error) {
	db := s.DB.WithContext(ctx)
	config, event, err := s.Sprays.GetConfigBySlug(db, input.PublicSlug)
	if err != nil {
		return api.Checkout{}, err
	}
	item, err := getItem(db, event.ID, input.ItemID)
	if err != nil {
		return api.Checkout{}, err
	}
	if err := stock.CheckOrderQuantity(input.Quantity); err != nil {
		return api.Checkout{}, err
	}
	companyName, err := buyers.ParseCompanyName(input.CompanyName)
	if err != nil {
		return api.Checkout{}, err
	}
	line := orders.Line{StockID: item.ID, Name: item.Name, UnitPriceKobo: item.PriceKobo, Quantity: input.Quantity}
	order := orders.NewOrder(event.ID, api.PaymentKindRegistry, buyers.Buyer{CompanyName: companyName}, line)
	// A repeated web form names its own first checkout as the previous one, and is still the same request.
	requestBody := input
	requestBody.PreviousPaymentID = nil

	return s.Gifts.StartCheckout(ctx, gifts.Order{
		Event: event, Kind: api.GiftKindRegistry, RegistryItemID: &item.ID, AmountKobo: order.TotalKobo,
		Giver:       gifts.GiverInput{DisplayName: input.DisplayName, Anonymous: input.Anonymous, Message: input.Message},
		InviteToken: input.InviteToken,
		PayerEmail:  input.PayerEmail, IdempotencyKey: idempotencyKey, RequestBody: requestBody, OriginPath: buildRegistryPath(config),
		ExpectedAmountKobo: input.ExpectedAmountKobo, PreviousPaymentID: input.PreviousPaymentID,
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := s.checkOpen(event, item.ArchivedAt != nil); err != nil {
				return err
			}
			if companyName != "" && payment.PayerName == "" {
				return apperror.InvalidField("companyName", "An anonymous gift keeps no name. Clear the company name, or give under a name.")
			}
			return s.Orders.OpenOrder(tx, order, payment, input.PreviousPaymentID)
		},
	})
}

// FulfillPayment implements payments.Fulfiller.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	return s.Orders.PlaceOrder(tx, payment, func(tx *gorm.DB) error { return s.Gifts.FulfillPayment(tx, payment) })
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	return orders.ReleaseReservation(tx, payment.ID)
}

// AdjustPurchase implements payments.Fulfiller. A unit returns to the registry once its whole price is returned.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	if _, err := s.Gifts.AdjustPurchase(tx, payment, remainder); err != nil {
		return 0, err
	}
	order, err := orders.ApplyRemainder(tx, payment, remainder)
	if err != nil {
		return 0, err
	}
	return orders.KeepPaidUnits(tx, order, order.Lines[0].ListUnits())
}
