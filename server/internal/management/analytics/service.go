// Package analytics reports on an event: its dashboard, Command Center and charts.
// It owns no table, and takes each total from the feature that shows the same total elsewhere.
package analytics

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/optional"
)

// Service builds reports.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Events *events.Service
}

// snapshot is one consistent view of an event, so the figures of a report agree with each other.
type snapshot struct {
	events.Access
	tx  *gorm.DB
	now time.Time
	// subEvent is the one whose guests the report counts.
	subEvent events.SubEvent
}

// readReport authorizes the caller and runs build on a snapshot of the event. subEventID defaults to the current sub-event.
func readReport[Report any](
	ctx context.Context, s *Service, eventID uuid.UUID, subEventID *uuid.UUID, build func(snapshot) (Report, error),
) (Report, error) {
	var report Report
	access, err := s.Events.Authorize(ctx, eventID, api.PermissionViewReports)
	if err != nil {
		return report, err
	}
	subEvent, err := access.Event.GetSubEvent(optional.GetOr(subEventID, access.Event.GetCurrentSubEvent().ID))
	if err != nil {
		return report, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		report, err = build(snapshot{Access: access, tx: tx, now: s.Clock.Now(), subEvent: subEvent})
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}
