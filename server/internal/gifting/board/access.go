package board

import (
	"context"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/auth"
	"ariya/internal/platform/apperror"
)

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
	config, _, err := s.Sprays.GetConfigByToken(s.DB.WithContext(ctx), bigScreenToken)
	if err != nil {
		return err
	}
	if config.EventID != eventID {
		return apperror.NotFound("link")
	}
	return nil
}

func (s *Service) authorizeUser(ctx context.Context, eventID, userID uuid.UUID) error {
	if _, err := s.Events.Authorize(ctx, eventID, api.PermissionViewEvent); err != nil {
		return err
	}
	permittedIDs, err := s.Events.FindBoardViewers(s.DB.WithContext(ctx), eventID, []uuid.UUID{userID})
	if err != nil {
		return err
	}
	if !permittedIDs[userID] {
		return apperror.Forbidden("The board is for the hosts and for guests who have accepted their invitation.")
	}
	return nil
}
