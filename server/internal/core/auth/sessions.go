package auth

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
)

const (
	sessionAudience = "session"
	sessionLifetime = 180 * 24 * time.Hour
)

type session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
	// VerifiedAt is when the user last entered a code in this session.
	VerifiedAt *time.Time
}

type caller struct {
	user      User
	sessionID string
}

type callerKey struct{}

// FindCaller returns the signed-in user of a request to a public operation, if there is one.
func FindCaller(ctx context.Context) (User, bool) {
	current, isSignedIn := ctx.Value(callerKey{}).(caller)
	return current.user, isSignedIn
}

// GetCaller returns the signed-in user. It panics in an operation that requires no session.
func GetCaller(ctx context.Context) User {
	return ctx.Value(callerKey{}).(caller).user
}

// SignIn verifies code, creates the account on a first sign-in and returns a session token.
func (s *Service) SignIn(ctx context.Context, destination contact.Contact, code string) (User, string, error) {
	if err := s.ConsumeCode(ctx, destination, code); err != nil {
		return User{}, "", err
	}
	db := s.DB.WithContext(ctx)
	user, err := s.findOrCreateUser(db, destination)
	if err != nil {
		return User{}, "", err
	}
	now := s.Clock.Now()
	newSession := session{ID: uuid.New(), UserID: user.ID, ExpiresAt: now.Add(sessionLifetime), VerifiedAt: &now}
	if err := db.Create(&newSession).Error; err != nil {
		return User{}, "", err
	}
	token, err := s.signSession(newSession)
	return user, token, err
}

func (s *Service) signSession(stored session) (string, error) {
	return s.signToken(sessionAudience, stored.ID.String(), stored.ExpiresAt)
}

// Authenticate returns ctx with the user of the session that token names, if that user may call operationID.
func (s *Service) Authenticate(ctx context.Context, token, operationID string) (context.Context, error) {
	sessionID, err := s.parseToken(sessionAudience, token)
	if err != nil {
		return nil, apperror.Unauthenticated()
	}
	var user User
	err = s.DB.WithContext(ctx).Where("id = (SELECT user_id FROM sessions WHERE id = ?)", sessionID).Take(&user).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.Unauthenticated()
	}
	if err != nil {
		return nil, err
	}
	if err := user.checkOperation(operationID); err != nil {
		return nil, err
	}
	return context.WithValue(ctx, callerKey{}, caller{user: user, sessionID: sessionID}), nil
}

// SignOut revokes the caller's session.
func (s *Service) SignOut(ctx context.Context) error {
	current := ctx.Value(callerKey{}).(caller)
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if current.user.IsUsher {
			if err := s.UsherSignOutHook(tx, current.user.ID); err != nil {
				return err
			}
		}
		return tx.Where("id = ?", current.sessionID).Delete(&session{}).Error
	})
}
