package announcements

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/platform/database"
)

var announcementOrder = database.KeysetOrder[Announcement, time.Time]{
	KeyColumn:    "send_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(row Announcement) (time.Time, uuid.UUID) { return row.SendAt, row.ID },
}

// ListAnnouncements returns a page of the announcements of event, latest send time first.
func (s *Service) ListAnnouncements(ctx context.Context, event events.Event, request database.PageRequest) (api.AnnouncementPage, error) {
	page, err := database.FindPage(s.DB.WithContext(ctx).Where("event_id = ?", event.ID), announcementOrder, request)
	if err != nil {
		return api.AnnouncementPage{}, err
	}
	items, err := s.DescribeAnnouncements(ctx, event, page.Rows...)
	return api.AnnouncementPage{Items: items, NextCursor: page.NextCursor}, err
}

// GetUpcomingMessages returns what has yet to go out for event.
func (s *Service) GetUpcomingMessages(ctx context.Context, event events.Event) (upcoming api.UpcomingMessages, err error) {
	db := s.DB.WithContext(ctx)
	if upcoming.Queues, err = whatsappqueues.ListUnfinishedQueues(db, event); err != nil {
		return upcoming, err
	}
	for _, kind := range []api.ReminderKind{api.ReminderKindReplyBy, api.ReminderKindDayBefore} {
		described, err := s.describeReminder(db, event, kind)
		if err != nil {
			return upcoming, err
		}
		upcoming.Reminders = append(upcoming.Reminders, described)
	}
	var scheduled []Announcement
	if err := selectScheduled(db, event.ID).Order("send_at, id").Find(&scheduled).Error; err != nil {
		return upcoming, fmt.Errorf("list scheduled announcements of event %s: %w", event.ID, err)
	}
	upcoming.Scheduled = database.MapRows(scheduled, func(row Announcement) api.Announcement { return row.toResponse(api.MessageCounts{}) })
	return upcoming, nil
}

// DescribeAnnouncements returns rows with the outcomes of their messages.
func (s *Service) DescribeAnnouncements(ctx context.Context, event events.Event, rows ...Announcement) ([]api.Announcement, error) {
	db := s.DB.WithContext(ctx)
	countsByID, err := notify.CountOutcomes(db, event.ID, database.MapRows(rows, func(row Announcement) uuid.UUID { return row.ID })...)
	if err != nil {
		return nil, err
	}
	responses := make([]api.Announcement, len(rows))
	for index, row := range rows {
		counts, hasOutcomes := countsByID[row.ID]
		if !hasOutcomes {
			counts.UnreachableCount = row.UnreachableCount
		}
		if row.Channel == api.AnnouncementChannelWhatsapp {
			queue, err := whatsappqueues.SummarizeQueue(db, event, row.toQueue())
			if err != nil {
				return nil, err
			}
			counts.QueuedCount, counts.SentCount = queue.PendingCount, queue.SentCount
		}
		responses[index] = row.toResponse(counts)
	}
	return responses, nil
}

func (a Announcement) toResponse(counts api.MessageCounts) api.Announcement {
	response := api.Announcement{
		ID: a.ID, Message: a.Message, Audience: a.Audience, GroupName: a.GroupName, TableLabel: a.TableLabel, SubEventID: a.SubEventID,
		ReminderKind: a.ReminderKind, Status: a.Status, SendAt: a.SendAt.UTC(), CreatedAt: a.CreatedAt.UTC(),
		ReachedCount: a.ReachedCount, QueuedCount: counts.QueuedCount, SentCount: counts.SentCount,
		FailedCount: counts.FailedCount, UnreachableCount: counts.UnreachableCount, StaleCount: counts.StaleCount,
	}
	if a.Channel != "" {
		response.Channel = &a.Channel
	}
	return response
}
