// Package registry owns cash funds and registry items.
package registry

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/clock"
	"ariya/internal/sales/orders"
)

// Service owns cash funds and registry items.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Events    *events.Service
	Gifts     *gifts.Service
	Media     *media.Service
	Sprays    *sprays.Service
	Orders    *orders.Service
}
