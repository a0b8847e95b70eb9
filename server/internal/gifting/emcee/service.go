// Package emcee owns the MC's link, and the marks on the gifts that the MC has read out.
package emcee

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/gifting/board"
)

// Service issues the MC's link and reads what its holder may see.
type Service struct {
	DB        *gorm.DB
	PublicURL string
	Events    *events.Service
	Board     *board.Service
}
