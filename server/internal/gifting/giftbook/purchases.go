package giftbook

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// FindPurchases is the payments.PurchaseFinder of gifts.
func FindPurchases(db *gorm.DB, paymentIDs []uuid.UUID) (purchases []payments.Purchase, err error) {
	entries := db.Table("gifts").Select("gifts.payment_id,"+descriptionColumnsSQL).
		Where("gifts.payment_id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs))
	err = db.Table("(?) AS entries", entries).Select("payment_id, purpose_title AS title, round_title, quantity").Find(&purchases).Error
	return purchases, err
}
