package checkins

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ariya/internal/core/auth"
	"ariya/internal/core/events"
)

// Uploader is a user who may upload scans for Event.
type Uploader struct {
	Event  events.Event
	UserID uuid.UUID
	// RemovedAt is set for a checker who was removed or given a role that cannot scan.
	// Their later scans and undos have no effect.
	RemovedAt *time.Time
}

func (u Uploader) wasStaffAt(timestamp time.Time) bool {
	return u.RemovedAt == nil || timestamp.Before(*u.RemovedAt)
}

// AuthorizeUpload returns the caller as the uploader of scans for eventID.
func (s *Service) AuthorizeUpload(ctx context.Context, eventID uuid.UUID) (Uploader, error) {
	event, scanningEndedAt, err := s.Events.AuthorizeScanUpload(ctx, eventID)
	return Uploader{Event: event, UserID: auth.GetCaller(ctx).ID, RemovedAt: scanningEndedAt}, err
}
