package announcements

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/invitations"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
)

// Announcement is a message that a host sent to a part of the guest list.
type Announcement struct {
	guests.Segment
	ID               uuid.UUID
	EventID          uuid.UUID
	Message          string
	Audience         api.AnnouncementAudience
	ReachedCount     int
	UnreachableCount int
	CreatedAt        time.Time
}

var announcementOrder = database.KeysetOrder[Announcement, time.Time]{
	KeyColumn:    "created_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(row Announcement) (time.Time, uuid.UUID) { return row.CreatedAt, row.ID },
}

// ListAnnouncements returns a page of an event's announcements, newest first.
func (s *Service) ListAnnouncements(ctx context.Context, eventID uuid.UUID, page database.PageRequest) (database.Page[Announcement], error) {
	return database.FindPage(s.DB.WithContext(ctx).Where("event_id = ?", eventID), announcementOrder, page)
}

// SendAnnouncement queues a message for an audience. Past the SMS limit it queues nothing.
func (s *Service) SendAnnouncement(ctx context.Context, event events.Event, key uuid.UUID, input api.AnnouncementInput) (Announcement, error) {
	if input.Message = text.CleanParagraphs(input.Message); input.Message == "" {
		return Announcement{}, apperror.InvalidField("message", "Write your message.")
	}
	if err := event.CheckAction(api.EventActionAnnounce); err != nil {
		return Announcement{}, err
	}
	request := idempotency.Request{Scope: "announcements:" + event.ID.String(), Key: key, Body: input}
	return idempotency.CreateOnce(ctx, s.DB, request, func(tx *gorm.DB, announcementID uuid.UUID) (Announcement, error) {
		segment := guests.Segment{GroupName: input.GroupName, TableLabel: input.TableLabel}
		var audience []guests.Guest
		err := invitations.SelectInvitees(tx, event.ID).
			Scopes(guests.FilterBy(event, api.GuestFilter(input.Audience)), guests.FilterBySegment(segment)).Find(&audience).Error
		if err != nil {
			return Announcement{}, err
		}
		reachedCount, err := s.queueAnnouncement(tx, event, announcementID, audience, input)
		return Announcement{
			ID: announcementID, EventID: event.ID, Message: input.Message, Audience: input.Audience, Segment: segment,
			ReachedCount: reachedCount, UnreachableCount: len(audience) - reachedCount, CreatedAt: s.Clock.Now(),
		}, err
	})
}

func (s *Service) queueAnnouncement(
	tx *gorm.DB, event events.Event, announcementID uuid.UUID, audience []guests.Guest, input api.AnnouncementInput,
) (reachedCount int, err error) {
	dispatch := event.NewDispatch(notify.KindAnnouncement)
	dispatch.BatchID = announcementID
	if input.Channel == api.MessageChannelEmail {
		dispatch.Route = notify.RouteEmail
	}
	summary, err := s.Notify.SendMessages(tx, dispatch, database.MapRows(audience, func(guest guests.Guest) notify.Recipient {
		return guest.ToRecipient(s.Invitations.BuildUpdateContent(event, guest, "Update", input.Message))
	})...)
	if err == nil && summary.ReachedCount == 0 {
		err = apperror.Conflict("no_recipients", "Nobody in this group has a phone number or email that we can reach.")
	}
	return summary.ReachedCount, err
}
