// Package auth owns users, sign-in codes, sessions and signed links.
package auth

import (
	"context"

	"ariya/internal/core/notify"
	"ariya/internal/platform/infra"
)

// Service signs users in and identifies them.
type Service struct {
	*infra.Resources
	notify *notify.Service
}

// NewService creates the service and registers its expiry sweep.
func NewService(resources *infra.Resources, notifyService *notify.Service) *Service {
	service := &Service{Resources: resources, notify: notifyService}
	resources.Jobs.RegisterSweep("auth:delete-expired", service.deleteExpiredRows)
	return service
}

func (s *Service) deleteExpiredRows(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Where("created_at < ?", now.Add(-failureWindow)).Delete(&signInCode{}).Error; err != nil {
		return err
	}
	return db.Where("expires_at < ?", now).Delete(&session{}).Error
}
