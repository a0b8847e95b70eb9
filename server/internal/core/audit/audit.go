// Package audit owns the append-only trail of what operators and hosts did to an event.
package audit

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/auth"
	"ariya/internal/platform/erasure"
)

// Entry is one action. A trigger refuses every change but the erasure of Detail and the deletion of its draft event.
type Entry struct {
	ID uuid.UUID
	// Sequence orders the entries.
	Sequence int64 `gorm:"->"`
	EventID  uuid.UUID
	Action   Action
	// UserID is the user who acted. Record defaults it to the caller.
	UserID *uuid.UUID
	// Operator and Reason are set on an operator's action.
	Operator string
	Reason   string
	// ReferenceID is the staff assignment, payout, refund, ticket, order or handover offer.
	ReferenceID *uuid.UUID
	AmountKobo  int64
	// Detail is erased with the event's host, so it must describe no other person.
	Detail    string
	CreatedAt time.Time
}

// TableName implements GORM's Tabler.
func (Entry) TableName() string { return "audit_entries" }

// Record appends entry in tx, which is the transaction of the action. The default actor is the caller in the context of tx, if there is one.
func Record(tx *gorm.DB, entry Entry) error {
	entry.ID = uuid.New()
	if caller, isSignedIn := auth.FindCaller(tx.Statement.Context); isSignedIn && entry.UserID == nil {
		entry.UserID = &caller.ID
	}
	if err := tx.Create(&entry).Error; err != nil {
		return fmt.Errorf("record action %s of event %s: %w", entry.Action, entry.EventID, err)
	}
	return nil
}

// ErasePersonalData removes the details, such as bank accounts, from the trails of the subject's events,
// and the subject's bank accounts from those that they handed over.
func ErasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	return subject.ExecuteStatements(tx,
		"UPDATE audit_entries SET detail = '' WHERE event_id IN @hostedEvents OR user_id = @user AND action IN ('set_bank_account', 'withdraw')",
	)
}
