// Package checkins owns checkpoints, scans and the admissions that they add up to, and serves the scanner list.
package checkins

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/clock"
)

// Service edits checkpoints, records scans and serves the scanner list.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	// AuthSecret derives each checker's signing key.
	AuthSecret string
	Events     *events.Service
	Guests     *guests.Service
	// LockOrders and SaveCollections are supplied by the owner of shop orders, which imports this package.
	LockOrders      OrderLocker
	SaveCollections CollectionSaver
}
