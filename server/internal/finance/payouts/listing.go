package payouts

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// ListPayouts returns every payout of eventID, including the failed ones, oldest first.
func ListPayouts(db *gorm.DB, eventID uuid.UUID) ([]Payout, error) {
	var payouts []Payout
	if err := db.Where("event_id = ?", eventID).Order("created_at, id").Find(&payouts).Error; err != nil {
		return nil, fmt.Errorf("list payouts of event %s: %w", eventID, err)
	}
	return payouts, nil
}
