package database

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ForUpdate locks the selected rows without blocking inserts that reference them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// ForKeyShare keeps the selected rows from being deleted or given another id, and blocks no other update.
var ForKeyShare = clause.Locking{Strength: "KEY SHARE"}

var errUnattributed = errors.New("transaction restarts within the share of its event")

type transactionStateKey struct{}

type transactionState struct {
	commitCallbacks []func()
	isRestart       bool
}

// RunTransaction runs operation in a transaction, then the callbacks given to RunAfterCommit.
// The operation must use tx alone and make no network call.
func RunTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	var state transactionState
	db = db.WithContext(context.WithValue(ctx, transactionStateKey{}, &state))
	err := db.Transaction(operation)
	if errors.Is(err, errUnattributed) {
		state = transactionState{isRestart: true}
		err = db.Transaction(operation)
	}
	if err != nil {
		return err
	}
	for _, callback := range state.commitCallbacks {
		callback()
	}
	return nil
}

// RunAfterCommit defers callback until tx commits. It panics unless RunTransaction started tx.
func RunAfterCommit(tx *gorm.DB, callback func()) {
	state := getTransactionState(tx)
	state.commitCallbacks = append(state.commitCallbacks, callback)
}

// RequireAttribution is AttributeToEvent for an operation that learns eventID from its first statement.
// The operation returns its error, and RunTransaction runs it again within the event's share of the pool.
func RequireAttribution(tx *gorm.DB, eventID uuid.UUID) error {
	previousID := getClient(tx.Statement.Context).eventID.Swap(&eventID)
	if wasAttributed := previousID != nil && *previousID == eventID; wasAttributed || getTransactionState(tx).isRestart {
		return nil
	}
	return errUnattributed
}

func getTransactionState(tx *gorm.DB) *transactionState {
	return tx.Statement.Context.Value(transactionStateKey{}).(*transactionState)
}

// LockKey serializes the transactions that lock the same key, until tx ends.
func LockKey(tx *gorm.DB, key string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}
