// Package stock counts the units of everything that has a limited quantity. A stock has the id of what it counts.
package stock

import (
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// Create adds the stock of a new row, before that row is inserted. A change of its counts announces topic.
func Create(tx *gorm.DB, stockID, eventID uuid.UUID, topic api.Topic, quantity int) error {
	err := tx.Exec("INSERT INTO stocks (id, event_id, topic, quantity) VALUES (?, ?, ?, ?)", stockID, eventID, topic, quantity).Error
	if err != nil {
		return fmt.Errorf("create stock %s: %w", stockID, err)
	}
	return nil
}

// SelectWithCounts selects the rows of table, each with the Counts of its stock.
func SelectWithCounts(db *gorm.DB, table string) *gorm.DB {
	return db.Table(table).Joins("JOIN stocks USING (id, event_id)").Select(table + ".*, quantity, sold, reserved")
}

// SetQuantity changes the quantity of a stock, unless more units are sold or reserved.
func SetQuantity(tx *gorm.DB, stockID uuid.UUID, quantity int) (Counts, error) {
	counts, err := getCounts(tx.Clauses(database.ForUpdate), stockID)
	if err != nil {
		return Counts{}, err
	}
	counts.Quantity = quantity
	if err := counts.checkQuantity(); err != nil {
		return Counts{}, err
	}
	return counts, tx.Exec("UPDATE stocks SET quantity = ? WHERE id = ?", quantity, stockID).Error
}

// DeleteUnlessOrdered deletes stockIDs after deleteRows has deleted what they count.
// It changes nothing when an order refers to one of them. db may be a transaction.
func DeleteUnlessOrdered(db *gorm.DB, stockIDs []uuid.UUID, deleteRows func(tx *gorm.DB) error) (isDeleted bool, err error) {
	err = db.Transaction(func(tx *gorm.DB) error {
		if err := deleteRows(tx); err != nil {
			return err
		}
		return tx.Exec("DELETE FROM stocks WHERE id IN ?", stockIDs).Error
	})
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return false, nil
	}
	if err != nil {
		return false, fmt.Errorf("delete stocks %v: %w", stockIDs, err)
	}
	return true, nil
}

func getCounts(db *gorm.DB, stockID uuid.UUID) (Counts, error) {
	return database.TakeRow[Counts](db.Table("stocks").Where("id = ?", stockID), "item")
}
