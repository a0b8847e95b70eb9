package safety

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// EventReport is one user's complaint about an event.
type EventReport struct {
	EventID    uuid.UUID `gorm:"primaryKey"`
	ReporterID uuid.UUID `gorm:"primaryKey"`
	EventTitle string
	Reason     api.ReportReason
	Details    string
	CreatedAt  time.Time
	ResolvedAt *time.Time
}

// ReportEvent stores the caller's report, in place of any earlier one.
func (s *Service) ReportEvent(ctx context.Context, eventID uuid.UUID, input api.EventReportInput) error {
	reporter := auth.GetCaller(ctx)
	event, err := s.getVisibleEvent(ctx, eventID, input.InviteToken)
	if err != nil {
		return err
	}
	if event.HostID == reporter.ID {
		return apperror.Conflict("own_event", "You can’t report your own event.")
	}
	report := EventReport{
		EventID: eventID, ReporterID: reporter.ID, EventTitle: event.Title, Reason: input.Reason,
		Details: text.CleanLine(text.FromOptional(input.Details)), CreatedAt: s.Clock.Now(),
	}
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if optional.GetOr(input.BlockHost, false) {
			if err := events.BlockHost(tx, reporter.ID, event.HostID); err != nil {
				return err
			}
		}
		return tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&report).Error
	})
}

func (s *Service) getVisibleEvent(ctx context.Context, eventID uuid.UUID, inviteToken *string) (events.Event, error) {
	if inviteToken == nil {
		access, err := s.Events.Authorize(ctx, eventID, api.PermissionViewEvent)
		return access.Event, err
	}
	db := s.DB.WithContext(ctx)
	if _, err := guests.GetGuestByToken(db.Where("event_id = ?", eventID), *inviteToken); err != nil {
		return events.Event{}, err
	}
	return s.Events.GetEvent(db, eventID)
}

// ListOpenReports returns the reports that no operator has resolved, oldest first.
func ListOpenReports(db *gorm.DB) ([]EventReport, error) {
	var reports []EventReport
	err := db.Where("resolved_at IS NULL").Order("created_at").Find(&reports).Error
	return reports, err
}

// ResolveReports closes the open reports of an event.
func (s *Service) ResolveReports(tx *gorm.DB, eventID uuid.UUID) error {
	return tx.Model(&EventReport{}).Where("event_id = ? AND resolved_at IS NULL", eventID).Update("resolved_at", s.Clock.Now()).Error
}
