package emcee

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
)

// MarkRead marks giftIDs, which must not be empty, as one batch. It skips a gift that is
// already marked or does not count for eventID, so a request can be repeated.
// A mark locks its gift's row. Each commits by itself, so it cannot deadlock with an update of many gifts.
func (s *Service) MarkRead(ctx context.Context, eventID uuid.UUID, giftIDs []uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	var countedIDs []uuid.UUID
	err := gifts.SelectCounted(db, eventID).Where("id = ANY(?::uuid[])", database.FormatUUIDArray(giftIDs)).
		Order(oldestFirstSQL).Pluck("id", &countedIDs).Error
	if err != nil {
		return fmt.Errorf("find gifts of event %s to mark: %w", eventID, err)
	}
	for _, giftID := range countedIDs {
		err := db.Exec("INSERT INTO read_marks (gift_id, event_id, batch_id) VALUES (?, ?, ?) ON CONFLICT DO NOTHING", giftID, eventID, giftIDs[0]).Error
		if err != nil {
			return fmt.Errorf("mark gift %s read: %w", giftID, err)
		}
	}
	return nil
}

// MarkUnread removes the marks of giftIDs, one at a time like MarkRead.
func (s *Service) MarkUnread(ctx context.Context, eventID uuid.UUID, giftIDs []uuid.UUID) error {
	for _, giftID := range giftIDs {
		if err := s.DB.WithContext(ctx).Exec("DELETE FROM read_marks WHERE event_id = ? AND gift_id = ?", eventID, giftID).Error; err != nil {
			return fmt.Errorf("mark gift %s unread: %w", giftID, err)
		}
	}
	return nil
}
