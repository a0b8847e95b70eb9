// Package erasure describes a deleted account to the packages that hold its personal data.
package erasure

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Subject identifies the personal data of one account.
type Subject struct {
	UserID    uuid.UUID
	Phone     *string
	Email     *string
	PushToken *string
	// HostedEventIDs are the events whose data is erased with their host.
	HostedEventIDs []uuid.UUID
	// PaymentIDs are the payments that the user made, to any event.
	PaymentIDs []uuid.UUID
	ErasedAt   time.Time
}

// ExecuteStatements runs each statement in tx with the named parameters @user, @phone, @email,
// @pushToken, @hostedEvents, @payments and @now. The two lists follow IN.
func (s Subject) ExecuteStatements(tx *gorm.DB, statements ...string) error {
	parameters := map[string]any{
		"user": s.UserID, "phone": s.Phone, "email": s.Email, "pushToken": s.PushToken,
		"hostedEvents": s.HostedEventIDs, "payments": s.PaymentIDs, "now": s.ErasedAt,
	}
	for _, statement := range statements {
		if err := tx.Exec(statement, parameters).Error; err != nil {
			return fmt.Errorf("erase data of user %s with %q: %w", s.UserID, statement, err)
		}
	}
	return nil
}
