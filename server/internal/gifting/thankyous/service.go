// Package thankyous groups an event's named gifts by giver, and keeps track of whom the hosts have thanked on WhatsApp.
package thankyous

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service reads and advances the thank-you queue. Each operation first refreshes the stored givers from the changed gifts.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
}
