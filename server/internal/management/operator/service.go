// Package operator holds the operations behind the operator console and commands: sessions, the task queue and its alerts,
// search and the audited actions.
package operator

import (
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/management/safety"
	"ariya/internal/platform/clock"
)

// Service serves Ariya's operators.
type Service struct {
	DB             *gorm.DB
	Clock          clock.Clock
	PublicURL      string
	AuthSecret     string
	OperatorEmails []string
	Auth           *auth.Service
	Events         *events.Service
	Notify         *notify.Service
	Payments       *payments.Service
	Safety         *safety.Service
}
