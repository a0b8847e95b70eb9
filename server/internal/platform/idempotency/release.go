package idempotency

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ReleaseKey deletes the claim that returned resultID, so that a retry executes again.
func ReleaseKey(tx *gorm.DB, request Request, resultID uuid.UUID) error {
	return tx.Where("scope = ? AND key = ? AND result_id = ?", request.Scope, request.Key, resultID).
		Delete(&idempotencyKey{}).Error
}
