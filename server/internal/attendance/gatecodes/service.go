// Package gatecodes owns the single-use codes with which an usher starts scanning without an account.
package gatecodes

import (
	"context"
	"time"

	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
)

// retentionPeriod is how long after its expiry a code explains itself, and its claim can be repeated.
const retentionPeriod = 24 * time.Hour

// Service creates and redeems gate codes.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
}

// DeleteExpiredCodes deletes the codes that are past retentionPeriod.
func (s *Service) DeleteExpiredCodes(ctx context.Context) error {
	return database.DeleteOldRows(ctx, s.DB, "gate_codes", "expires_at", gorm.Expr("expires_at < ?", s.Clock.Now().Add(-retentionPeriod)))
}
