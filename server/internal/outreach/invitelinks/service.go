// Package invitelinks owns the links that a host shares in a chat, and takes the replies that come through them.
package invitelinks

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

// Service manages invite links and records their replies.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	Guests    *guests.Service
	Notify    *notify.Service
}
