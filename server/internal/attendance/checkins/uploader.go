package checkins

import (
	"context"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
)

// uploadGracePeriod is how long a removed checker can still upload.
const uploadGracePeriod = 24 * time.Hour

// Uploader is a user who may upload scans for Event.
type Uploader struct {
	Event  events.Event
	UserID uuid.UUID
	// RemovedAt is set for a checker who was removed or given a role that cannot scan.
	// Their later scans and undos have no effect.
	RemovedAt *time.Time
}

func (u Uploader) wasStaffAt(moment time.Time) bool {
	return u.RemovedAt == nil || moment.Before(*u.RemovedAt)
}

// AuthorizeUpload accepts a caller who may scan, or who could until at most uploadGracePeriod ago.
func (s *Service) AuthorizeUpload(ctx context.Context, eventID uuid.UUID) (Uploader, error) {
	user := auth.GetCaller(ctx)
	access, accessError := s.events.Authorize(ctx, eventID, api.PermissionScanPasses)
	if !apperror.HasKind(accessError, apperror.KindForbidden) && !apperror.HasKind(accessError, apperror.KindNotFound) {
		return Uploader{Event: access.Event, UserID: user.ID}, accessError
	}

	db := s.DB.WithContext(ctx)
	var removalTimes []time.Time
	err := db.Table("staff_assignments").
		Where("event_id = ?", eventID).
		Where("phone = ? OR email = ?", user.Phone, user.Email).
		Where("scanning_ended_at > ?", s.Clock.Now().Add(-uploadGracePeriod)).
		Order("scanning_ended_at DESC").Limit(1).Pluck("scanning_ended_at", &removalTimes).Error
	if err != nil {
		return Uploader{}, err
	}
	if len(removalTimes) == 0 {
		return Uploader{}, accessError
	}
	event, err := s.events.GetEvent(db, eventID)
	return Uploader{Event: event, UserID: user.ID, RemovedAt: &removalTimes[0]}, err
}
