package registry

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/sales/stock"
)

// registryPurchase is the units of one item that one gift pays for.
type registryPurchase struct {
	PaymentID     uuid.UUID `gorm:"primaryKey"`
	ItemID        uuid.UUID
	Quantity      int
	RefundedCount int
}

func (p registryPurchase) toStockOrder() stock.Order {
	return stock.Order{PaymentID: p.PaymentID, ProductID: p.ItemID, Quantity: p.Quantity}
}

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
	// A repeated web form names its own first checkout as the previous one, and is still the same request.
	requestBody := input
	requestBody.PreviousPaymentID = nil

	return s.Gifts.StartCheckout(ctx, gifts.Order{
		Event: event, Kind: api.GiftKindRegistry, RegistryItemID: &item.ID, AmountKobo: item.PriceKobo * int64(input.Quantity),
		Giver:       gifts.GiverInput{DisplayName: input.DisplayName, Anonymous: input.Anonymous, Message: input.Message},
		InviteToken: input.InviteToken,
		PayerEmail:  input.PayerEmail, IdempotencyKey: idempotencyKey, RequestBody: requestBody, OriginPath: buildRegistryPath(config),
		ExpectedAmountKobo: input.ExpectedAmountKobo, PreviousPaymentID: input.PreviousPaymentID,
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			if err := s.checkOpen(event, item.ArchivedAt != nil); err != nil {
				return err
			}
			return s.openPurchase(tx, payment.ID, input)
		},
	})
}

func (s *Service) openPurchase(tx *gorm.DB, paymentID uuid.UUID, input api.RegistryPurchaseInput) error {
	purchase := registryPurchase{PaymentID: paymentID, ItemID: input.ItemID, Quantity: input.Quantity}
	err := tx.Create(&purchase).Error
	if errors.Is(err, gorm.ErrForeignKeyViolated) { // The host has just deleted the item.
		return apperror.NotFound("item")
	}
	if err != nil {
		return err
	}
	return s.Inventory.ReserveUnits(tx, purchase.toStockOrder(), input.PreviousPaymentID)
}

// FulfillPayment implements payments.Fulfiller.
func (s *Service) FulfillPayment(tx *gorm.DB, payment payments.Payment) error {
	purchase, err := getPurchase(tx, payment.ID)
	if err != nil {
		return err
	}
	if err := s.Inventory.SellUnits(tx, purchase.toStockOrder()); err != nil {
		return err
	}
	return s.Gifts.FulfillPayment(tx, payment)
}

// ReleasePayment implements payments.Fulfiller.
func (s *Service) ReleasePayment(tx *gorm.DB, payment payments.Payment) error {
	purchase, err := getPurchase(tx, payment.ID)
	if err != nil {
		return err
	}
	return s.Inventory.ReleaseUnits(tx, purchase.toStockOrder())
}

// AdjustPurchase implements payments.Fulfiller. A unit returns to the registry once its whole price is returned.
func (s *Service) AdjustPurchase(tx *gorm.DB, payment payments.Payment, remainder payments.Remainder) (deliveredKobo int64, err error) {
	if _, err := s.Gifts.AdjustPurchase(tx, payment, remainder); err != nil {
		return 0, err
	}
	purchase, err := getPurchase(tx, payment.ID)
	if err != nil {
		return 0, err
	}
	priceKobo := payment.AmountKobo / int64(purchase.Quantity)
	refundedCount, err := s.adjustStock(tx, purchase, int((payment.AmountKobo-remainder.PaidKobo)/priceKobo))
	if err != nil {
		return 0, err
	}
	return int64(purchase.Quantity-refundedCount) * priceKobo, tx.Model(&purchase).Update("refunded_count", refundedCount).Error
}

// adjustStock restocks or reclaims units until targetCount of the purchase are refunded, or none is left to reclaim.
func (s *Service) adjustStock(tx *gorm.DB, purchase registryPurchase, targetCount int) (refundedCount int, err error) {
	if targetCount >= purchase.RefundedCount {
		return targetCount, s.Inventory.RestockUnits(tx, purchase.toStockOrder(), targetCount-purchase.RefundedCount)
	}
	reclaimedCount, err := s.Inventory.ReclaimUnits(tx, purchase.toStockOrder(), purchase.RefundedCount-targetCount)
	return purchase.RefundedCount - reclaimedCount, err
}

func getPurchase(db *gorm.DB, paymentID uuid.UUID) (registryPurchase, error) {
	return database.TakeRow[registryPurchase](db.Where("payment_id = ?", paymentID), "purchase")
}
