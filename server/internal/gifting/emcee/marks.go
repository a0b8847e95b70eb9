package emcee

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/database"
)

// MarkRead marks giftIDs, which must not be empty, as one batch. It skips a gift that is
// already marked or does not count for eventID, so a request can be repeated.
func (s *Service) MarkRead(ctx context.Context, eventID uuid.UUID, giftIDs []uuid.UUID) error {
	db := s.DB.WithContext(ctx)
	marks := gifts.SelectCounted(db, eventID).Select("id, event_id, ?::uuid", giftIDs[0]).
		Where("id = ANY(?::uuid[])", database.FormatUUIDArray(giftIDs)).Order(oldestFirstSQL)
	return db.Exec("INSERT INTO read_marks (gift_id, event_id, batch_id) (?) ON CONFLICT DO NOTHING", marks).Error
}

// MarkUnread removes the marks of giftIDs.
func (s *Service) MarkUnread(ctx context.Context, eventID uuid.UUID, giftIDs []uuid.UUID) error {
	return s.DB.WithContext(ctx).
		Exec("DELETE FROM read_marks WHERE event_id = ? AND gift_id = ANY(?::uuid[])", eventID, database.FormatUUIDArray(giftIDs)).Error
}
