package tickets

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
)

// MoveSalesWindows makes the sales windows of an event follow its new times. It is an events.MoveHook.
func (s *Service) MoveSalesWindows(tx *gorm.DB, previous, moved events.Event) error {
	var tiers []Tier
	if err := tx.Clauses(database.ForUpdate).Where("event_id = ?", moved.ID).Order("id").Find(&tiers).Error; err != nil {
		return fmt.Errorf("lock tiers of event %s: %w", moved.ID, err)
	}
	for _, tier := range tiers {
		tier.SalesStart, tier.SalesEnd = tier.moveSalesWindow(previous, moved, s.Clock.Now())
		if err := tx.Select("sales_start", "sales_end").Updates(&tier).Error; err != nil {
			return fmt.Errorf("move sales window of tier %s: %w", tier.ID, err)
		}
	}
	return nil
}

// FollowEventEnd keeps the sales that end with the event doing so when a sub-event changes its end. Other windows stay.
func FollowEventEnd(tx *gorm.DB, previous, edited events.Event) error {
	err := tx.Model(&Tier{}).Where("event_id = ? AND sales_end = ?", edited.ID, previous.EndAt).
		Where("sales_start IS NULL OR sales_start < ?", edited.EndAt).Update("sales_end", edited.EndAt).Error
	if err != nil {
		return fmt.Errorf("move sales_end of the tiers of event %s: %w", edited.ID, err)
	}
	return nil
}

func (t Tier) moveSalesWindow(previous, moved events.Event, now time.Time) (salesStart, salesEnd *time.Time) {
	salesStart, salesEnd = buyers.MoveSalesTime(t.SalesStart, previous, moved, now), buyers.MoveSalesTime(t.SalesEnd, previous, moved, now)
	// A window that the move would invert keeps its duration.
	if salesStart != nil && salesEnd != nil && !salesEnd.After(*salesStart) {
		salesStart = new(salesEnd.Add(-t.SalesEnd.Sub(*t.SalesStart)))
	}
	return salesStart, salesEnd
}
