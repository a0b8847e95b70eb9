package invitelinks

import (
	"context"

	"ariya/internal/platform/idempotency"
)

// DeleteExpiredResults deletes the copies of personal links that no Idempotency-Key can return any more.
func (s *Service) DeleteExpiredResults(ctx context.Context) error {
	return idempotency.DeleteExpiredResults(ctx, s.DB, "invite_link_replies")
}
