package checkins

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/core/events"
)

// Uploader is a user who may upload scans for Event.
type Uploader struct {
	events.Checker
	Event events.Event
}

// AuthorizeUpload returns the caller as the uploader of scans for eventID.
func (s *Service) AuthorizeUpload(ctx context.Context, eventID uuid.UUID) (Uploader, error) {
	event, checker, err := s.Events.AuthorizeScanUpload(ctx, eventID)
	return Uploader{Checker: checker, Event: event}, err
}
