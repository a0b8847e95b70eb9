package deliveries

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

var noticeKinds = []notify.Kind{notify.KindCancellation, notify.KindPass, notify.KindApproval}

// guestMessage is a message with the key by which its guest is sorted.
type guestMessage struct {
	notify.Message
	SortName string
}

var nameOrder = database.KeysetOrder[guestMessage, string]{
	KeyColumn:   "sort_name",
	IDColumn:    "guest_id",
	GetPosition: func(row guestMessage) (string, uuid.UUID) { return row.SortName, *row.GuestID },
}

// ListNoticeBatches counts the outcomes of each kind of notice that the event's guests were sent.
func (s *Service) ListNoticeBatches(ctx context.Context, eventID uuid.UUID) ([]api.NoticeBatch, error) {
	batchIDs := database.MapRows(noticeKinds, func(kind notify.Kind) uuid.UUID { return notify.GetNoticeBatchID(eventID, kind) })
	countsByBatchID, err := notify.CountOutcomes(s.DB.WithContext(ctx), eventID, batchIDs...)
	batches := []api.NoticeBatch{}
	for index, batchID := range batchIDs {
		if counts, hasMessages := countsByBatchID[batchID]; hasMessages {
			batches = append(batches, api.NoticeBatch{ID: batchID, Kind: api.NoticeBatchKind(noticeKinds[index]), Counts: counts})
		}
	}
	return batches, err
}

// ListOutcomes returns a page of a batch's guests, by name. A nil status keeps them all.
func (s *Service) ListOutcomes(
	ctx context.Context, event events.Event, batchID uuid.UUID, status *api.MessageStatus, request database.PageRequest,
) (api.MessageOutcomePage, error) {
	db := s.DB.WithContext(ctx)
	query := notify.SelectGuestOutcomes(db, event.ID, batchID)
	if status != nil {
		query = query.Where("status = ?", *status)
	}
	page, err := database.FindPage(query, nameOrder, request)
	if err != nil {
		return api.MessageOutcomePage{}, err
	}
	guestByID, err := findGuests(db, page.Rows)
	items := database.MapRows(page.Rows, func(row guestMessage) api.MessageOutcome {
		return s.toResponse(event, row.Message, guestByID[*row.GuestID])
	})
	return api.MessageOutcomePage{Items: items, NextCursor: page.NextCursor}, err
}

func (s *Service) toResponse(event events.Event, message notify.Message, guest guests.Guest) api.MessageOutcome {
	response := api.MessageOutcome{
		ID: message.ID, Status: message.Status, Cause: text.ToOptional(message.DescribeOutcome()), GuestName: guest.Name,
	}
	if message.Channel != "" {
		response.Recipient = text.ToOptional(message.Recipient)
	}
	if guest.RemovedAt == nil {
		response.Guest = new(s.Guests.ToHostResponse(event, guest))
	}
	return response
}

func countOutcomes(db *gorm.DB, eventID, batchID uuid.UUID) (api.MessageCounts, error) {
	countsByBatchID, err := notify.CountOutcomes(db, eventID, batchID)
	if err == nil && len(countsByBatchID) == 0 {
		err = apperror.NotFound("message")
	}
	return countsByBatchID[batchID], err
}

// findGuests returns the guests of messages by id, including the removed ones.
func findGuests(db *gorm.DB, messages []guestMessage) (map[uuid.UUID]guests.Guest, error) {
	var rows []guests.Guest
	guestIDs := database.MapRows(messages, func(message guestMessage) uuid.UUID { return *message.GuestID })
	if err := db.Scopes(guests.FilterByIDs(guestIDs)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read guests of %d messages: %w", len(messages), err)
	}
	if err := checkins.LoadPageCheckIns(db, rows); err != nil {
		return nil, err
	}
	guestByID := make(map[uuid.UUID]guests.Guest, len(rows))
	for _, guest := range rows {
		guestByID[guest.ID] = guest
	}
	return guestByID, nil
}
