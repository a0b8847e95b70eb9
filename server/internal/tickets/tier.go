package tickets

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/stock"
)

const tierTable = "ticket_tiers"

// Tier is a kind of ticket with a price, a stock and an optional sales window.
type Tier struct {
	ID          uuid.UUID
	EventID     uuid.UUID
	Name        string
	Description string
	PriceKobo   int64
	stock.Counts
	SalesStart *time.Time
	SalesEnd   *time.Time
	ArchivedAt *time.Time
	CreatedAt  time.Time
	// Sequence is the order of creation.
	Sequence int64 `gorm:"->"`
	// RevenueKobo is read only for callers who manage tickets.
	RevenueKobo *int64 `gorm:"->"`
}

// TableName implements gorm's schema.Tabler.
func (Tier) TableName() string { return tierTable }
