package announcements

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/platform/optional"
)

// SendDueMessages is the sweep that sends scheduled announcements and reminders. Each event has one transaction,
// which queues the messages and marks them as sent, so neither a second instance nor a crash sends one twice.
func (s *Service) SendDueMessages(ctx context.Context) error {
	var eventIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Raw(`
		SELECT event_id FROM announcements WHERE status = 'scheduled' AND send_at <= @now
		UNION SELECT event_id FROM reminders WHERE is_on AND due_at <= @now`, sql.Named("now", s.Clock.Now())).Scan(&eventIDs).Error
	if err != nil {
		return fmt.Errorf("find events with due messages: %w", err)
	}
	var failures []error
	for _, eventID := range eventIDs {
		if err := s.writeMessages(ctx, eventID, s.sendEventMessages); err != nil {
			failures = append(failures, fmt.Errorf("send due messages of event %s: %w", eventID, err))
		}
	}
	return errors.Join(failures...)
}

func (s *Service) sendEventMessages(tx *gorm.DB, event events.Event) error {
	if !event.Allows(api.EventActionAnnounce) {
		return s.stopUpcomingMessages(tx, event.ID)
	}
	var due []Announcement
	if err := selectScheduled(tx, event.ID).Where("send_at <= ?", s.Clock.Now()).Order("send_at").Find(&due).Error; err != nil {
		return err
	}
	for _, announcement := range due {
		dispatch := announcement.newDispatch(event)
		dispatch.IsScheduled, dispatch.StaleAt = true, announcement.findStaleTime(event)
		if _, err := s.sendAnnouncement(tx, event, announcement, dispatch); err != nil {
			return err
		}
	}
	return s.sendDueReminders(tx, event)
}

// findStaleTime returns the end of the sub-event, or else of the event, that the announcement precedes. It is of no use after that.
func (a Announcement) findStaleTime(event events.Event) *time.Time {
	switch subEvent, isFound := event.FindSubEvent(optional.GetOr(a.SubEventID, uuid.Nil)); {
	case isFound && a.SendAt.Before(subEvent.EndAt):
		return &subEvent.EndAt
	case a.SendAt.Before(event.EndAt):
		return &event.EndAt
	default:
		return nil
	}
}

// stopUpcomingMessages stops the scheduled announcements, the reminders and the WhatsApp queues of eventID.
func (s *Service) stopUpcomingMessages(tx *gorm.DB, eventID uuid.UUID) error {
	if err := whatsappqueues.StopQueues(tx, eventID); err != nil {
		return err
	}
	err := selectScheduled(tx, eventID).Updates(map[string]any{"status": api.AnnouncementStatusStopped, "send_at": s.Clock.Now()}).Error
	if err != nil {
		return fmt.Errorf("stop announcements of event %s: %w", eventID, err)
	}
	return tx.Model(&reminder{}).Where("event_id = ?", eventID).Update("is_on", false).Error
}
