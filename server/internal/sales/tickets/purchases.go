package tickets

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
)

// FindPurchases is the payments.PurchaseFinder of ticket orders.
func FindPurchases(db *gorm.DB, paymentIDs []uuid.UUID) (purchases []payments.Purchase, err error) {
	err = db.Table("ticket_orders").Select("payment_id, tier_name AS title, quantity").
		Where("payment_id = ANY(?::uuid[])", database.FormatUUIDArray(paymentIDs)).Find(&purchases).Error
	return purchases, err
}
