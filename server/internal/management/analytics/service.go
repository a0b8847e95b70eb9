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

// reportScope is what a report is about, and for whom.
type reportScope struct {
	events.Access
	now time.Time
	// subEvent is the one whose guests the report counts.
	subEvent events.SubEvent
}

// snapshot is one consistent view of an event, so the figures of a report agree with each other.
type snapshot struct {
	reportScope
	tx *gorm.DB
}

// authorizeReport defaults subEventID to the current sub-event.
func (s *Service) authorizeReport(ctx context.Context, eventID uuid.UUID, subEventID *uuid.UUID) (reportScope, error) {
	access, err := s.Events.Authorize(ctx, eventID, api.PermissionViewReports)
	if err != nil {
		return reportScope{}, err
	}
	subEvent, err := access.Event.GetSubEvent(optional.GetOr(subEventID, access.Event.GetCurrentSubEvent().ID))
	return reportScope{Access: access, now: s.Clock.Now(), subEvent: subEvent}, err
}

// readReport authorizes the caller and runs build on a snapshot of the event.
func readReport[Report any](
	ctx context.Context, s *Service, eventID uuid.UUID, subEventID *uuid.UUID, build func(snapshot) (Report, error),
) (Report, error) {
	var report Report
	scope, err := s.authorizeReport(ctx, eventID, subEventID)
	if err != nil {
		return report, err
	}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		report, err = build(snapshot{reportScope: scope, tx: tx})
		return err
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return report, err
}
