package tickets

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
)

// ApplyReissue implements guests.ReissueHook. It keeps the guest's unpaid orders and used free allowance theirs.
func ApplyReissue(tx *gorm.DB, reissue guests.Reissue) error {
	selectOrders := func() *gorm.DB {
		return tx.Model(&Delivery{}).Where("tier_id IN (SELECT id FROM ticket_tiers WHERE event_id = ?)", reissue.EventID)
	}
	if err := selectOrders().Where("claimant_id = ?", reissue.PreviousID).Update("claimant_id", reissue.CurrentID).Error; err != nil {
		return err
	}
	previousID, currentID := reissue.PreviousID.String(), reissue.CurrentID.String()
	return selectOrders().Where("jsonb_exists(own_guest_ids, ?)", previousID).
		Update("own_guest_ids", gorm.Expr("replace(own_guest_ids::text, ?, ?)::jsonb", previousID, currentID)).Error
}
