// Package idempotency makes a repeated request return the result of its first execution.
package idempotency

import (
	"bytes"
	"crypto/sha256"
	"encoding/json"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/platform/apperror"
)

// Request identifies one execution of an operation.
type Request struct {
	// Scope names the route and the user or event, such as "payouts:<event id>".
	Scope string
	// Key is the value of the Idempotency-Key header.
	Key uuid.UUID
	// Body is compared, as JSON, with the body of the first request.
	Body any
	// CanExpire lets the key be deleted for its age, after which it executes again. It must be false for money.
	CanExpire bool
}

type idempotencyKey struct {
	Scope     string    `gorm:"primaryKey"`
	Key       uuid.UUID `gorm:"primaryKey"`
	BodyHash  []byte
	ResultID  uuid.UUID
	CanExpire bool
}

// ClaimKey records request in the transaction that performs its effect, and returns the id for
// the row that the effect creates. On a replay, the caller returns the existing row with that id.
// A concurrent replay waits until the first transaction ends.
func ClaimKey(tx *gorm.DB, request Request) (resultID uuid.UUID, isReplay bool, err error) {
	body, err := json.Marshal(request.Body)
	if err != nil {
		return uuid.Nil, false, err
	}
	bodyHash := sha256.Sum256(body)
	claim := idempotencyKey{Scope: request.Scope, Key: request.Key, BodyHash: bodyHash[:], ResultID: uuid.New(), CanExpire: request.CanExpire}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&claim)
	if insert.Error != nil {
		return claim.ResultID, false, insert.Error
	}
	if insert.RowsAffected == 1 {
		return claim.ResultID, false, nil
	}

	var first idempotencyKey
	if err := tx.Where("scope = ? AND key = ?", request.Scope, request.Key).Take(&first).Error; err != nil {
		return uuid.Nil, false, err
	}
	if !bytes.Equal(first.BodyHash, claim.BodyHash) {
		return uuid.Nil, false, apperror.Conflict("idempotency_conflict",
			"This request was already sent with different details. Please start again.")
	}
	return first.ResultID, true, nil
}
