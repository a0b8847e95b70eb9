package invitations

import (
	"context"

	"ariya/internal/platform/idempotency"
)

// DeleteExpiredResults deletes the counts of sends that no Idempotency-Key can return any more.
func (s *Service) DeleteExpiredResults(ctx context.Context) error {
	return idempotency.DeleteExpiredResults(ctx, s.DB, "invitation_batches")
}
