package idempotency

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/database"
)

// CreateOnce runs operation in a transaction and stores the row that it returns under rowID.
// A repeated request returns that row and does not run operation.
func CreateOnce[Row any](
	ctx context.Context, db *gorm.DB, request Request, operation func(tx *gorm.DB, rowID uuid.UUID) (Row, error),
) (Row, error) {
	var row Row
	err := database.RunTransaction(ctx, db, func(tx *gorm.DB) error {
		rowID, isReplay, err := ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			return tx.Where("id = ?", rowID).Take(&row).Error
		}
		if row, err = operation(tx, rowID); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	return row, err
}
