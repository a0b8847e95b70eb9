package auth

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/platform/database"
)

// FindSessionID returns the id of the caller's session, or uuid.Nil without one.
func FindSessionID(ctx context.Context) uuid.UUID {
	current, isSignedIn := ctx.Value(callerKey{}).(caller)
	if !isSignedIn {
		return uuid.Nil
	}
	return uuid.MustParse(current.sessionID)
}

// FindEndedSessions returns those of sessionIDs that are signed out or expired.
func (s *Service) FindEndedSessions(ctx context.Context, sessionIDs []uuid.UUID) ([]uuid.UUID, error) {
	var endedIDs []uuid.UUID
	// With NOT EXISTS, the planner reads a table of a few thousand sessions whole.
	err := s.DB.WithContext(ctx).Table("unnest("+database.OpaqueUUIDArraySQL+") AS candidate", database.FormatUUIDArray(sessionIDs)).
		Where("(SELECT expires_at > ? FROM sessions WHERE id = candidate) IS NOT TRUE", s.Clock.Now()).
		Pluck("candidate", &endedIDs).Error
	if err != nil {
		return nil, fmt.Errorf("check %d sessions: %w", len(sessionIDs), err)
	}
	return endedIDs, nil
}
