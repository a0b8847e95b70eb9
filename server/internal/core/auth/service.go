// Package auth owns users, sign-in codes, sessions and signed links.
package auth

import (
	"context"
	"log/slog"
	"sync"

	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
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
	err := db.Where("(NOT is_used AND created_at < ?) OR (is_used AND created_at < ?)", now.Add(-failureWindow), now.Add(-trustPeriod)).
		Delete(&signInCode{}).Error
	if err != nil {
		return err
	}
	if err := quota.DeleteCounters(db, counterKeyPrefix, clock.TruncateToDay(now)); err != nil {
		return err
	}
	if err := eraseUsherNames(db.Where("created_at < ?", now.Add(-sessionLifetime))); err != nil {
		return err
	}
	return db.Where("expires_at < ?", now).Delete(&session{}).Error
}
