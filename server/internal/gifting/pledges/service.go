// Package pledges owns promises of money. A balance is derived from the pledge's gifts, so no payment writes here.
package pledges

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/clock"
)

// Service owns pledges, their personal links and their reminders.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Events    *events.Service
	Gifts     *gifts.Service
	Notify    *notify.Service
	// ListFundTitles returns the titles of an event's funds by id. Their owner imports this package.
	ListFundTitles func(db *gorm.DB, eventID uuid.UUID) (map[uuid.UUID]string, error)
}
