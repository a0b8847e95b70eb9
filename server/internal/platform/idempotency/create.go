package idempotency

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/optional"
)

// ErrAlreadyRemoved answers a repeated request whose result no longer exists.
var ErrAlreadyRemoved = apperror.Conflict("already_removed", "This was already added, and has since been removed.")

// NewRequest returns the Request of an operation that moves no money, so its key can expire. A nil key repeats no request.
func NewRequest(scope string, key *uuid.UUID, body any) Request {
	return Request{Scope: scope, Key: optional.GetOr(key, uuid.New()), Body: body, CanExpire: true}
}

// RunOnce runs create in a transaction. A repeated request runs load instead, with the same resultID.
func RunOnce[Result any](
	ctx context.Context, db *gorm.DB, request Request, create, load func(tx *gorm.DB, resultID uuid.UUID) (Result, error),
) (Result, error) {
	var result Result
	err := database.RunTransaction(ctx, db, func(tx *gorm.DB) error {
		resultID, isReplay, err := ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			result, err = load(tx, resultID)
		} else {
			result, err = create(tx, resultID)
		}
		return err
	})
	return result, err
}

// CreateOnce is RunOnce for one row: it inserts the row that build returns, which must have rowID.
func CreateOnce[Row any](
	ctx context.Context, db *gorm.DB, request Request, build func(tx *gorm.DB, rowID uuid.UUID) (Row, error),
) (Row, error) {
	insertRow := func(tx *gorm.DB, rowID uuid.UUID) (Row, error) {
		row, err := build(tx, rowID)
		if err != nil {
			return row, err
		}
		err = tx.Create(&row).Error
		return row, err
	}
	return RunOnce(ctx, db, request, insertRow, loadRow[Row])
}

func loadRow[Row any](tx *gorm.DB, rowID uuid.UUID) (Row, error) {
	var row Row
	err := tx.Where("id = ?", rowID).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return row, ErrAlreadyRemoved
	}
	return row, err
}
