package discounts

import (
	"math"
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/money"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
	"ariya/internal/sales/stock"
)

const (
	// unlimitedUseCount is the quantity of a code without a limit.
	unlimitedUseCount = math.MaxInt32 / 2
	// minChargeKobo is the smallest amount that Paystack charges.
	minChargeKobo = 50 * money.KoboPerNaira
)

// Code is a discount code. Its Counts are its uses, one for each ticket.
type Code struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// Text is what buyers type, as normalizeText returns it.
	Text string
	// Token ends the code's link, and cannot be guessed.
	Token string
	// At most one of PercentOff and AmountOffKobo is set. Without either, the code only unlocks hidden tiers.
	PercentOff    *int
	AmountOffKobo *int64
	// TierIDs is empty for every tier that is not hidden.
	TierIDs []uuid.UUID `gorm:"column:tier_ids;serializer:json"`
	stock.Counts
	ExpiresAt  *time.Time
	ArchivedAt *time.Time
	CreatedAt  time.Time
	// Sequence is the order of creation.
	Sequence int64 `gorm:"->"`
	// RevenueKobo is set only by selectCodesWithRevenue.
	RevenueKobo int64 `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Code) TableName() string { return "discount_codes" }

// Tier is what a code needs to know of a ticket tier.
type Tier struct {
	ID        uuid.UUID
	PriceKobo int64
	IsHidden  bool
}

// AppliesTo reports whether the code unlocks tier or lowers its price.
func (c Code) AppliesTo(tier Tier) bool {
	isNamed := slices.Contains(c.TierIDs, tier.ID)
	if tier.IsHidden {
		return isNamed
	}
	return (isNamed || len(c.TierIDs) == 0) && c.ComputePriceKobo(tier.PriceKobo) < tier.PriceKobo
}

// ComputePriceKobo returns the price of one ticket after the discount: zero, or at least minChargeKobo.
// The floor is on the ticket, so that each ticket of an order can be refunded alone.
func (c Code) ComputePriceKobo(priceKobo int64) int64 {
	discountKobo := optional.GetOr(c.AmountOffKobo, priceKobo*int64(optional.GetOr(c.PercentOff, 0))/100)
	if discountKobo >= priceKobo {
		return 0
	}
	return max(priceKobo-discountKobo, minChargeKobo)
}

// DescribeForBuyer returns the terms of the code, without its sales.
func (c Code) DescribeForBuyer() api.AppliedDiscount {
	applied := api.AppliedDiscount{Code: c.Text, Token: c.Token, PercentOff: c.PercentOff, AmountOffKobo: c.AmountOffKobo}
	if useCount := c.ComputeMaxOrderQuantity(); useCount < stock.MaxOrderQuantity {
		applied.RemainingUseCount = &useCount
	}
	return applied
}

func (c Code) computeStatus(now time.Time) api.DiscountCodeStatus {
	switch {
	case c.ArchivedAt != nil:
		return api.DiscountCodeStatusArchived
	case c.Sold == c.Quantity:
		return api.DiscountCodeStatusUsedUp
	case c.ExpiresAt != nil && !now.Before(*c.ExpiresAt):
		return api.DiscountCodeStatusExpired
	default:
		return api.DiscountCodeStatusActive
	}
}

var textPattern = regexp.MustCompile(`^[A-Z0-9_-]{3,32}$`)

// normalizeText returns input in upper case, without marks and spaces, and whether a code can have that text.
func normalizeText(input string) (normalized string, isValid bool) {
	normalized = strings.ToUpper(strings.Join(strings.Fields(text.FoldForSearch(input)), ""))
	return normalized, textPattern.MatchString(normalized)
}

func selectCodes(db *gorm.DB) *gorm.DB {
	return stock.SelectWithCounts(db, "discount_codes")
}
