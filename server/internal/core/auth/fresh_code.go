package auth

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
)

const freshCodePeriod = 15 * time.Minute

var errVerificationRequired = &apperror.Error{
	Kind: apperror.KindForbidden, Code: "verification_required", Message: "Confirm it’s you with a new code first.",
}

// RequireFreshCode refuses a caller whose session has verified no code within freshCodePeriod. Signing in counts.
func (s *Service) RequireFreshCode(ctx context.Context) error {
	var freshCount int64
	err := s.selectCallerSession(ctx).Where("verified_at > ?", s.Clock.Now().Add(-freshCodePeriod)).Count(&freshCount).Error
	if err != nil {
		return fmt.Errorf("read session of user %s: %w", GetCaller(ctx).ID, err)
	}
	if freshCount == 0 {
		return errVerificationRequired
	}
	return nil
}

// VerifyFreshCode satisfies RequireFreshCode with a code that was sent to one of the caller's own contacts.
func (s *Service) VerifyFreshCode(ctx context.Context, destination contact.Contact, code string) error {
	if !GetCaller(ctx).HasContact(destination) {
		return apperror.Invalid("Use the phone number or email address on your account.")
	}
	if err := s.ConsumeCode(ctx, destination, code); err != nil {
		return err
	}
	return s.selectCallerSession(ctx).Update("verified_at", s.Clock.Now()).Error
}

func (s *Service) selectCallerSession(ctx context.Context) *gorm.DB {
	return s.DB.WithContext(ctx).Model(&session{}).Where("id = ?", ctx.Value(callerKey{}).(caller).sessionID)
}
