// Package auth owns users, sign-in codes, sessions and signed links.
package auth

import (
	"context"

	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

// Service signs users in and identifies them.
type Service struct {
	DB         *gorm.DB
	Clock      clock.Clock
	AuthSecret string
	Notify     *notify.Service

	// ContactChangeHooks run when a user replaces a verified contact.
	ContactChangeHooks []ContactChangeHook //exhaustruct:optional
	// UsherSignOutHook removes an usher who signs out from their event.
	UsherSignOutHook UsherSignOutHook //exhaustruct:optional
}

// DeleteExpiredRows deletes the codes and sessions that no rule reads any more, and the names of expired ushers.
func (s *Service) DeleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Where("created_at < ?", now.Add(-failureWindow)).Delete(&signInCode{}).Error; err != nil {
		return err
	}
	if err := eraseUsherNames(db.Where("created_at < ?", now.Add(-sessionLifetime))); err != nil {
		return err
	}
	return db.Where("expires_at < ?", now).Delete(&session{}).Error
}
