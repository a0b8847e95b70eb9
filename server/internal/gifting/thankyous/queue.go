package thankyous

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// upcomingCount covers the giver on the card and three below it.
const upcomingCount = 4

// GetQueue returns the queue of access.Event. Its Previous is the giver whom access.User last thanked or skipped.
func (s *Service) GetQueue(ctx context.Context, access events.Access) (api.ThankYouQueue, error) {
	if err := s.refreshGivers(ctx, access.Event.ID); err != nil {
		return api.ThankYouQueue{}, err
	}
	db, eventID := s.DB.WithContext(ctx), access.Event.ID
	message, err := getMessage(db, access.Event)
	if err != nil {
		return api.ThankYouQueue{}, err
	}
	counts, err := CountGivers(db, eventID)
	if err != nil {
		return api.ThankYouQueue{}, err
	}
	upcoming, err := listGivers(db, eventID, new(api.QueueEntryStatusPending), database.PageRequest{Limit: new(upcomingCount)})
	if err != nil {
		return api.ThankYouQueue{}, err
	}
	queue := api.ThankYouQueue{
		Message: message, Upcoming: toResponses(upcoming.Rows, message),
		PendingCount: counts.PendingCount, SentCount: counts.SentCount, SkippedCount: counts.SkippedCount,
	}
	previous, err := getLastMarkedGiver(db, eventID, access.User.ID)
	if err != nil && !apperror.HasKind(err, apperror.KindNotFound) {
		return api.ThankYouQueue{}, err
	}
	if err == nil && previous.Status != api.QueueEntryStatusPending {
		queue.Previous = new(previous.toResponse(message))
	}
	return queue, nil
}

// ListThankYous returns a page of the givers of event, the largest total first.
func (s *Service) ListThankYous(ctx context.Context, event events.Event, params api.ListThankYousParams) (api.ThankYouPage, error) {
	if err := s.refreshGivers(ctx, event.ID); err != nil {
		return api.ThankYouPage{}, err
	}
	db := s.DB.WithContext(ctx)
	message, err := getMessage(db, event)
	if err != nil {
		return api.ThankYouPage{}, err
	}
	page, err := listGivers(db, event.ID, params.Status, database.PageRequest{Limit: params.Limit, Cursor: params.Cursor})
	return api.ThankYouPage{Items: toResponses(page.Rows, message), NextCursor: page.NextCursor}, err
}

// GetThankYou returns the thank-you to the giver of giftID.
func (s *Service) GetThankYou(ctx context.Context, event events.Event, giftID uuid.UUID) (api.ThankYou, error) {
	if err := s.refreshGivers(ctx, event.ID); err != nil {
		return api.ThankYou{}, err
	}
	db := s.DB.WithContext(ctx)
	row, err := getGiverOfGift(db, event.ID, giftID)
	if err != nil {
		return api.ThankYou{}, err
	}
	message, err := getMessage(db, event)
	return row.toResponse(message), err
}

func getLastMarkedGiver(db *gorm.DB, eventID, userID uuid.UUID) (giver, error) {
	mark, err := database.TakeRow[thankYouMark](db.Where("event_id = ? AND marked_by = ?", eventID, userID).Order("change_number DESC"), "giver")
	if err != nil {
		return giver{}, err
	}
	return getGiverOfGift(db, eventID, mark.GiftID)
}
