package gifts

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/platform/apperror"
)

// SetHidden hides or shows the name and message of a gift.
func (s *Service) SetHidden(ctx context.Context, eventID, giftID uuid.UUID, isHidden bool) error {
	result := s.DB.WithContext(ctx).Model(&Gift{}).Where("id = ? AND event_id = ?", giftID, eventID).Update("is_hidden", isHidden)
	if result.Error != nil {
		return result.Error
	}
	if result.RowsAffected == 0 {
		return apperror.NotFound("gift")
	}
	return nil
}
