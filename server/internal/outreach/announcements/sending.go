package announcements

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/placeholders"
)

// sendImmediately sends announcement while its host waits, and so refuses one that would reach nobody or pass the SMS limit.
func (s *Service) sendImmediately(tx *gorm.DB, event events.Event, announcement Announcement) (Announcement, error) {
	sent, err := s.sendAnnouncement(tx, event, announcement, announcement.newDispatch(event))
	switch {
	case err != nil || sent.ReachedCount > 0:
		return sent, err
	case sent.UnreachableCount > 0:
		return sent, apperror.Conflict("no_recipients", "Nobody in this group has a phone number or email that we can reach.")
	default:
		return sent, apperror.Conflict("no_recipients", "Nobody is in this group yet. Guests get messages once they’ve been invited.")
	}
}

// sendAnnouncement resolves the audience of a stored announcement, queues their messages and marks it as sent.
func (s *Service) sendAnnouncement(tx *gorm.DB, event events.Event, announcement Announcement, dispatch notify.Dispatch) (Announcement, error) {
	announcement.Status, announcement.SendAt = api.AnnouncementStatusSent, s.Clock.Now()
	summary, err := s.queueMessages(tx, event, announcement, dispatch)
	if err != nil {
		return Announcement{}, err
	}
	announcement.ReachedCount, announcement.UnreachableCount = summary.ReachedCount, summary.UnreachableCount
	if err := tx.Select("status", "send_at", "reached_count", "unreachable_count").Updates(&announcement).Error; err != nil {
		return Announcement{}, fmt.Errorf("mark announcement %s as sent: %w", announcement.ID, err)
	}
	return announcement, addToInvitations(tx, event, announcement)
}

func (s *Service) queueMessages(tx *gorm.DB, event events.Event, announcement Announcement, dispatch notify.Dispatch) (notify.Summary, error) {
	if announcement.Channel == api.AnnouncementChannelWhatsapp {
		guestCount, err := whatsappqueues.CreateQueue(tx, announcement.toQueue(), selectAudience(tx, event, announcement))
		return notify.Summary{ReachedCount: guestCount}, err
	}
	audience, err := findAudience(tx, event, announcement)
	if err != nil {
		return notify.Summary{}, err
	}
	return s.Notify.SendMessages(tx, dispatch, s.buildRecipients(event, announcement, audience)...)
}

func (a Announcement) toQueue() whatsappqueues.Queue {
	return whatsappqueues.Queue{ID: a.ID, EventID: a.EventID, Audience: &a.Audience, Segment: a.Segment, Message: &a.Message, CreatedAt: a.SendAt}
}

func (a Announcement) newDispatch(event events.Event) notify.Dispatch {
	dispatch := event.NewDispatch(notify.KindAnnouncement)
	if a.Channel == api.AnnouncementChannelEmail {
		dispatch.Route = notify.RouteEmail
	}
	dispatch.BatchID = a.ID
	return dispatch
}

func (s *Service) buildRecipients(event events.Event, announcement Announcement, audience []guests.Guest) []notify.Recipient {
	return database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(s.Invitations.BuildUpdateContent(event, guest, "Update", s.personalizeMessage(announcement.Message, guest)))
	})
}

func (s *Service) personalizeMessage(template string, guest guests.Guest) string {
	return placeholders.Fill(template, guest.Name, s.Guests.BuildInviteURL(guest))
}
