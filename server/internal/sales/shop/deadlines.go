package shop

import (
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/database"
	"ariya/internal/sales/buyers"
)

// MoveDeadlines makes the order deadlines of a shop and its products follow the event's new times. It is an events.MoveHook.
func (s *Service) MoveDeadlines(tx *gorm.DB, previous, moved events.Event) error {
	moveDeadline := func(row any, terms Terms) error {
		return tx.Model(row).Update("order_deadline", buyers.MoveSalesTime(terms.OrderDeadline, previous, moved, s.Clock.Now())).Error
	}
	settings, err := GetSettings(tx, moved.ID)
	if err != nil {
		return err
	}
	if err := moveDeadline(&settings, settings.Terms); err != nil {
		return fmt.Errorf("move order deadline of event %s: %w", moved.ID, err)
	}
	var products []Product
	err = tx.Clauses(database.ForUpdate).Where("event_id = ? AND order_deadline IS NOT NULL", moved.ID).Order("id").Find(&products).Error
	if err != nil {
		return fmt.Errorf("lock products of event %s: %w", moved.ID, err)
	}
	for _, product := range products {
		if err := moveDeadline(&product, product.Terms); err != nil {
			return fmt.Errorf("move order deadline of product %s: %w", product.ID, err)
		}
	}
	return nil
}
