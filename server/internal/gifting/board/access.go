package board

import (
	"context"
	"database/sql"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

const permittedUsersQuery = `
SELECT id FROM users
WHERE id = ANY(CAST(@userIDs AS uuid[])) AND (
	id = (SELECT host_id FROM events WHERE id = @eventID)
	OR EXISTS (
		SELECT FROM staff_assignments
		WHERE event_id = @eventID AND role = 'co_host' AND removed_at IS NULL
			AND (phone = users.phone OR email = users.email))
	OR EXISTS (
		SELECT FROM guests
		WHERE event_id = @eventID AND rsvp = 'accepted' AND removed_at IS NULL AND NOT is_refunded
			AND (phone = users.phone OR email = users.email)))`

// viewer holds the credential that opened a stream: a big-screen token, or else a user.
type viewer struct {
	bigScreenToken string
	userID         uuid.UUID
}

func (v viewer) isUser() bool {
	return v.userID != uuid.Nil
}

func (s *Service) authorizeViewer(ctx context.Context, eventID uuid.UUID, bigScreenToken string) (viewer, error) {
	if bigScreenToken != "" {
		return viewer{bigScreenToken: bigScreenToken}, s.authorizeToken(ctx, eventID, bigScreenToken)
	}
	user, isSignedIn := auth.FindCaller(ctx)
	if !isSignedIn {
		return viewer{}, apperror.Unauthenticated()
	}
	return viewer{userID: user.ID}, s.authorizeUser(ctx, eventID, user.ID)
}

func (s *Service) authorizeToken(ctx context.Context, eventID uuid.UUID, bigScreenToken string) error {
	config, _, err := s.sprays.GetConfigByToken(s.DB.WithContext(ctx), bigScreenToken)
	if err == nil && config.EventID != eventID {
		return apperror.NotFound("link")
	}
	return err
}

func (s *Service) authorizeUser(ctx context.Context, eventID, userID uuid.UUID) error {
	if _, err := s.events.Authorize(ctx, eventID, api.PermissionViewEvent); err != nil {
		return err
	}
	permittedIDs, err := s.findPermittedUsers(ctx, eventID, []uuid.UUID{userID})
	if err != nil {
		return err
	}
	if !permittedIDs[userID] {
		return apperror.Forbidden("The board is for the hosts and for guests who have accepted their invitation.")
	}
	// The first read creates the settings row. In the reader's transaction that insert could conflict.
	_, err = s.sprays.GetConfig(s.DB.WithContext(ctx), eventID)
	return err
}

// findPermittedUsers returns those of userIDs who may watch the event's board.
func (s *Service) findPermittedUsers(ctx context.Context, eventID uuid.UUID, userIDs []uuid.UUID) (idSet, error) {
	var permittedIDs []uuid.UUID
	err := s.DB.WithContext(ctx).
		Raw(permittedUsersQuery, sql.Named("eventID", eventID), sql.Named("userIDs", formatIDArray(userIDs))).
		Scan(&permittedIDs).Error
	return newIDSet(permittedIDs), err
}
