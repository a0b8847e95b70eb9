// Package seating owns an event's tables, automatic seating and the printed guest lists.
package seating

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

// Service owns tables. The lock of an event's guest list also guards its tables and runs.
type Service struct {
	DB        *gorm.DB
	PublicURL string
	Auth      *auth.Service
	Events    *events.Service
	Guests    *guests.Service

	RenameHooks []RenameHook //exhaustruct:optional
}

// RenameHook updates the copies of a table's label that a package above this one stores. The guest list is locked.
type RenameHook func(tx *gorm.DB, eventID uuid.UUID, tableLabel, newLabel string) error

// writePlan runs write in a transaction of its own, with the event's guest list locked.
func (s *Service) writePlan(ctx context.Context, eventID uuid.UUID, write func(tx *gorm.DB, list guests.LockedList) error) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		list, err := s.Guests.LockList(tx, eventID)
		if err != nil {
			return err
		}
		return write(tx, list)
	})
}
