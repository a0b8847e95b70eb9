// Package auth owns users, sign-in codes, sessions and signed links.
package auth

import (
	"context"
	"log/slog"
	"sync"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/database"
	"ariya/internal/platform/quota"
)

// Service signs users in and identifies them.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	Logger     *slog.Logger
	AuthSecret string
	// SMSDailyBudget is for codes alone, so bulk sending cannot block sign-in.
	SMSDailyBudget int
	Notify         *notify.Service
	FindHostIDs    HostFinder

	// ContactChangeHooks run when a user replaces a verified contact.
	ContactChangeHooks []ContactChangeHook //exhaustruct:optional
	// UsherSignOutHook removes an usher who signs out from their event.
	UsherSignOutHook UsherSignOutHook //exhaustruct:optional

	reserveDeliveries sync.WaitGroup //exhaustruct:optional
}

// DeleteExpiredRows deletes the codes and sessions that no rule reads any more, and the names of expired ushers.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	for _, isExpired := range []clause.Expr{
		gorm.Expr("NOT is_used AND created_at < ?", now.Add(-failureWindow)),
		gorm.Expr("is_used AND created_at < ?", now.Add(-trustPeriod)),
	} {
		if err := database.DeleteOldRows(ctx, db, "sign_in_codes", "created_at", isExpired); err != nil {
			return err
		}
	}
	if err := quota.DeleteCounters(db, counterKeyPrefix, clock.TruncateToDay(now)); err != nil {
		return err
	}
	if err := eraseUsherNames(db.Where("created_at < ?", now.Add(-sessionLifetime))); err != nil {
		return err
	}
	return database.DeleteOldRows(ctx, db, "sessions", "expires_at", gorm.Expr("expires_at < ?", now))
}
