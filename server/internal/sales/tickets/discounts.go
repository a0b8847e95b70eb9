package tickets

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/sales/discounts"
	"ariya/internal/sales/stock"
)

// ListTiersForDiscounts is the ListTiers of discounts.Service.
func ListTiersForDiscounts(db *gorm.DB, eventID uuid.UUID) ([]discounts.Tier, error) {
	var tiers []Tier
	if err := db.Where("event_id = ?", eventID).Find(&tiers).Error; err != nil {
		return nil, fmt.Errorf("list tiers of event %s: %w", eventID, err)
	}
	return database.MapRows(tiers, Tier.toDiscountTier), nil
}

func (t Tier) toDiscountTier() discounts.Tier {
	return discounts.Tier{ID: t.ID, PriceKobo: t.PriceKobo, IsHidden: t.IsHidden}
}

// acceptsDiscount reports whether discount, which may be nil, unlocks the tier or lowers its price.
func (t Tier) acceptsDiscount(discount *discounts.Code) bool {
	return discount != nil && discount.AppliesTo(t.toDiscountTier())
}

// findDiscount returns nil for a blank input, without a statement.
func (s *Service) findDiscount(ctx context.Context, eventID uuid.UUID, input string) (*discounts.Code, error) {
	if strings.TrimSpace(input) == "" {
		return nil, nil
	}
	discount, err := s.Discounts.GetActiveCode(ctx, eventID, input)
	if err != nil {
		return nil, err
	}
	return &discount, nil
}

// findTierDiscount is findDiscount for an order of tier. Without its code, a hidden tier is not found.
func (s *Service) findTierDiscount(ctx context.Context, tier Tier, input string) (*discounts.Code, error) {
	discount, err := s.findDiscount(ctx, tier.EventID, input)
	switch {
	case err != nil:
		return nil, err
	case tier.acceptsDiscount(discount):
		return discount, nil
	case tier.IsHidden:
		return nil, apperror.NotFound("ticket")
	case discount != nil:
		return nil, discounts.ErrWrongTier
	default:
		return nil, nil
	}
}

// markDiscountShortage adds payments.ErrDiscountUsedUp to a placementError that the order's code caused, and returns any other unchanged.
func markDiscountShortage(tx *gorm.DB, paymentID uuid.UUID, placementError error) error {
	stockID, isSoldOut := stock.FindSoldOutID(placementError)
	if !isSoldOut {
		return placementError
	}
	order, err := getOrder(tx, paymentID)
	if err != nil {
		return err
	}
	if stockID == order.TierID {
		return placementError
	}
	return errors.Join(payments.ErrDiscountUsedUp, placementError)
}

// applyDiscount lowers the price of an unsaved order, and makes each of its tickets take one use of discount.
func applyDiscount(order *ticketOrder, discount discounts.Code) {
	setTicketPrice(order, discount.ComputePriceKobo(order.getLine().UnitPriceKobo))
	order.DiscountID, order.DiscountUseCount = &discount.ID, order.getLine().Quantity
}

// setTicketPrice makes each ticket of an unsaved order cost priceKobo. Its line keeps the tier's price, and the difference as its discount.
func setTicketPrice(order *ticketOrder, priceKobo int64) {
	line := &order.Lines[0]
	line.DiscountKobo = (line.UnitPriceKobo - priceKobo) * int64(line.Quantity)
	order.TotalKobo = line.ComputeTotalKobo()
}
