// Package sprays owns an event's spray settings and starts sprays.
package sprays

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/clock"
)

// Service owns an event's spray settings and starts sprays.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	Gifts     *gifts.Service
	// HasRegistry reports whether an event has funds or items. Their owner imports this package.
	HasRegistry func(db *gorm.DB, eventID uuid.UUID) (bool, error)
	// FindLeadFundID returns the fund that the spray link opens first, or nil.
	FindLeadFundID func(db *gorm.DB, event events.Event, config SprayConfig) (*uuid.UUID, error)
	// FindTransferDetails returns the account that guests may see, or nil. Its owner imports this package.
	FindTransferDetails func(db *gorm.DB, event events.Event, config SprayConfig) (*api.TransferDetails, error)
}
