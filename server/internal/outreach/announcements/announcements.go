package announcements

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

const maxScheduledCount = 20

// Announcement is a message from a host to a part of the guest list.
type Announcement struct {
	guests.Segment
	ID      uuid.UUID
	EventID uuid.UUID
	// Message may hold placeholders.
	Message  string
	Audience api.AnnouncementAudience
	// Channel is empty for an announcement that was sent before it was stored.
	Channel api.AnnouncementChannel
	// ReminderKind is nil for a message that a host wrote.
	ReminderKind *api.ReminderKind
	Status       api.AnnouncementStatus
	// SendAt is the scheduled time, and afterwards the time at which it was sent or stopped.
	SendAt           time.Time
	ReachedCount     int
	UnreachableCount int
	CreatedAt        time.Time
}

func newAnnouncement(eventID uuid.UUID, input api.AnnouncementInput) Announcement {
	return Announcement{
		EventID: eventID, Message: text.CleanParagraphs(input.Message), Audience: input.Audience, Channel: input.Channel,
		Segment: guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel, SubEventID: input.SubEventID},
		Status:  api.AnnouncementStatusScheduled,
	}
}

func getAnnouncement(db *gorm.DB, eventID, announcementID uuid.UUID) (Announcement, error) {
	return database.TakeRow[Announcement](db.Where("event_id = ? AND id = ?", eventID, announcementID), "message")
}

func selectScheduled(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return db.Model(&Announcement{}).Where("event_id = ? AND status = 'scheduled'", eventID)
}

// CreateAnnouncement sends input now, or stores it until its send time.
func (s *Service) CreateAnnouncement(ctx context.Context, eventID, key uuid.UUID, input api.AnnouncementInput) (Announcement, error) {
	input.Message = text.CleanParagraphs(input.Message)
	create := func(tx *gorm.DB, announcementID uuid.UUID) (Announcement, error) {
		event, err := s.lockEventAndList(tx, eventID)
		if err != nil {
			return Announcement{}, err
		}
		now, isImmediate := s.Clock.Now(), input.SendAt == nil
		announcement := newAnnouncement(eventID, input)
		announcement.ID, announcement.CreatedAt, announcement.SendAt = announcementID, now, optional.GetOr(optional.ConvertToUTC(input.SendAt), now)
		if err := s.checkAnnouncement(tx, event, announcement, isImmediate); err != nil {
			return Announcement{}, err
		}
		if err := tx.Create(&announcement).Error; err != nil {
			return Announcement{}, fmt.Errorf("create announcement of event %s: %w", eventID, err)
		}
		if isImmediate {
			return s.sendImmediately(tx, event, announcement)
		}
		return announcement, nil
	}
	load := func(tx *gorm.DB, announcementID uuid.UUID) (Announcement, error) {
		return getAnnouncement(tx, eventID, announcementID)
	}
	return idempotency.RunOnce(ctx, s.DB, idempotency.NewRequest("announcements:"+eventID.String(), &key, input), create, load)
}

// UpdateAnnouncement applies changes to a scheduled announcement.
func (s *Service) UpdateAnnouncement(ctx context.Context, eventID, announcementID uuid.UUID, changes api.AnnouncementChanges) (updated Announcement, err error) {
	err = s.writeMessages(ctx, eventID, func(tx *gorm.DB, event events.Event) error {
		stored, err := getAnnouncement(tx, eventID, announcementID)
		if err != nil {
			return err
		}
		if err := stored.checkScheduled(); err != nil {
			return err
		}
		updated = stored.applyChanges(changes)
		isImmediate := optional.GetOr(changes.SendNow, false)
		if err := s.checkAnnouncement(tx, event, updated, isImmediate); err != nil {
			return err
		}
		if err := tx.Select("*").Updates(&updated).Error; err != nil {
			return fmt.Errorf("update announcement %s: %w", announcementID, err)
		}
		if isImmediate {
			updated, err = s.sendImmediately(tx, event, updated)
		}
		return err
	})
	return updated, err
}

// CancelAnnouncement deletes a scheduled announcement. It succeeds for a missing one, so a retry does too.
func (s *Service) CancelAnnouncement(ctx context.Context, eventID, announcementID uuid.UUID) error {
	return s.writeMessages(ctx, eventID, func(tx *gorm.DB, _ events.Event) error {
		announcement, err := getAnnouncement(tx, eventID, announcementID)
		if apperror.HasKind(err, apperror.KindNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		if err := announcement.checkScheduled(); err != nil {
			return err
		}
		return tx.Delete(&announcement).Error
	})
}

func (a Announcement) applyChanges(changes api.AnnouncementChanges) Announcement {
	a.Message = text.CleanParagraphs(optional.GetOr(changes.Message, a.Message))
	a.Audience = optional.GetOr(changes.Audience, a.Audience)
	a.Channel = optional.GetOr(changes.Channel, a.Channel)
	a.SendAt = optional.GetOr(optional.ConvertToUTC(changes.SendAt), a.SendAt)
	if changes.Segment != nil {
		a.Segment = guests.Segment{GroupName: changes.Segment.GroupName, TableLabel: changes.Segment.TableLabel, SubEventID: changes.Segment.SubEventID}
	}
	return a
}

func (a Announcement) checkScheduled() error {
	switch a.Status {
	case api.AnnouncementStatusSent:
		return apperror.Conflict("not_scheduled", "This message has already gone out.")
	case api.AnnouncementStatusStopped:
		return apperror.Conflict("not_scheduled", "This message was stopped with the event.")
	default:
		return nil
	}
}

func (s *Service) checkAnnouncement(tx *gorm.DB, event events.Event, announcement Announcement, isImmediate bool) error {
	if announcement.Message == "" {
		return apperror.InvalidField("message", "Write your message.")
	}
	if err := event.CheckAction(api.EventActionAnnounce); err != nil {
		return err
	}
	if subEventID := optional.GetOr(announcement.SubEventID, uuid.Nil); subEventID != uuid.Nil {
		if _, isFound := event.FindSubEvent(subEventID); !isFound {
			return apperror.Conflict("no_recipients", "This session has been removed. Choose another.")
		}
	}
	if isImmediate {
		return nil
	}
	return s.checkSchedule(tx, announcement)
}

func (s *Service) checkSchedule(tx *gorm.DB, announcement Announcement) error {
	if announcement.Channel == api.AnnouncementChannelWhatsapp {
		return apperror.InvalidField("sendAt", "You send WhatsApp messages yourself, so they can’t be scheduled.")
	}
	if !announcement.SendAt.After(s.Clock.Now()) {
		return apperror.InvalidField("sendAt", "That time has passed. Choose a later one, or send it now.")
	}
	var otherCount int64
	if err := selectScheduled(tx, announcement.EventID).Where("id <> ?", announcement.ID).Count(&otherCount).Error; err != nil {
		return fmt.Errorf("count scheduled announcements of event %s: %w", announcement.EventID, err)
	}
	if otherCount >= maxScheduledCount {
		return apperror.Conflict("schedule_limit", fmt.Sprintf("An event can have at most %d scheduled messages.", maxScheduledCount))
	}
	return nil
}

// UpdateText follows an edit of the announcement's WhatsApp queue, so that invitations show the new text.
func UpdateText(tx *gorm.DB, announcementID uuid.UUID, message string) error {
	return tx.Model(&Announcement{ID: announcementID}).Update("message", message).Error
}
