package operator

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"slices"
	"time"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
)

// SessionLifetime is not extended by activity.
const SessionLifetime = time.Hour

// Session is an operator's sign-in to the console.
type Session struct {
	TokenHash []byte `gorm:"primaryKey"`
	Email     string
	// CSRFToken must accompany every form that the session posts.
	CSRFToken string `gorm:"column:csrf_token"`
	ExpiresAt time.Time
}

// TableName implements GORM's Tabler.
func (Session) TableName() string { return "operator_sessions" }

// SignIn verifies code and returns the token of a new session. Every address gets a code in the same way,
// so only the holder of a mailbox learns whether it is an operator's.
func (s *Service) SignIn(ctx context.Context, destination contact.Contact, code string) (token string, err error) {
	if err := s.Auth.ConsumeCode(ctx, destination, code); err != nil {
		return "", err
	}
	if !slices.Contains(s.OperatorEmails, destination.Email) {
		return "", apperror.Forbidden("This address doesn’t have access to the console.")
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Where("expires_at <= ?", now).Delete(&Session{}).Error; err != nil {
		return "", fmt.Errorf("delete expired operator sessions: %w", err)
	}
	token = rand.Text()
	session := Session{TokenHash: s.hashToken(token), Email: destination.Email, CSRFToken: rand.Text(), ExpiresAt: now.Add(SessionLifetime)}
	return token, db.Create(&session).Error
}

// FindSession returns the session of token, unless it has ended or its address has left OperatorEmails.
func (s *Service) FindSession(ctx context.Context, token string) (session Session, isFound bool, err error) {
	result := s.DB.WithContext(ctx).
		Where("token_hash = ? AND expires_at > ? AND email IN ?", s.hashToken(token), s.Clock.Now(), s.OperatorEmails).Find(&session)
	return session, result.RowsAffected == 1, result.Error
}

// SignOut revokes every session of email, so it also invalidates a stolen cookie.
func (s *Service) SignOut(ctx context.Context, email string) error {
	return s.DB.WithContext(ctx).Where("email = ?", email).Delete(&Session{}).Error
}

func (s *Service) hashToken(token string) []byte {
	mac := hmac.New(sha256.New, []byte(s.AuthSecret))
	mac.Write([]byte("operator-session:" + token))
	return mac.Sum(nil)
}
