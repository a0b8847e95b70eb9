package database

import (
	"context"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ForUpdate locks the selected rows without blocking inserts that reference them.
var ForUpdate = clause.Locking{Strength: "NO KEY UPDATE"}

// ForKeyShare keeps the selected rows from being deleted or given another id, and blocks no other update.
var ForKeyShare = clause.Locking{Strength: "KEY SHARE"}

type commitCallbacksKey struct{}

// RunTransaction runs operation in a transaction, then the callbacks given to RunAfterCommit.
// The operation must use tx alone and make no network call.
func RunTransaction(ctx context.Context, db *gorm.DB, operation func(tx *gorm.DB) error) error {
	var callbacks []func()
	if err := db.WithContext(context.WithValue(ctx, commitCallbacksKey{}, &callbacks)).Transaction(operation); err != nil {
		return err
	}
	for _, callback := range callbacks {
		callback()
	}
	return nil
}

// RunAfterCommit defers callback until tx commits. It panics unless RunTransaction started tx.
func RunAfterCommit(tx *gorm.DB, callback func()) {
	callbacks := tx.Statement.Context.Value(commitCallbacksKey{}).(*[]func())
	*callbacks = append(*callbacks, callback)
}

// LockKey serializes the transactions that lock the same key, until tx ends.
func LockKey(tx *gorm.DB, key string) error {
	return tx.Exec("SELECT pg_advisory_xact_lock(hashtextextended(?, 0))", key).Error
}
