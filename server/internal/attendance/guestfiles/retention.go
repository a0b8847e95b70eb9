package guestfiles

import (
	"context"

	"ariya/internal/platform/idempotency"
)

// DeleteExpiredResults deletes the import counts that no Idempotency-Key can return any more.
func (s *Service) DeleteExpiredResults(ctx context.Context) error {
	return idempotency.DeleteExpiredResults(ctx, s.DB, "guest_imports")
}
