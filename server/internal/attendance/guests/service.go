// Package guests owns guest lists, replies and pass codes.
package guests

import (
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

// Service owns guest lists, replies and pass codes.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	PublicURL string
	Events    *events.Service
	Notify    *notify.Service
	// EligibilityHook and LoadCheckIns are supplied by the owner of scans, which imports this package.
	EligibilityHook EligibilityHook //exhaustruct:optional
	LoadCheckIns    CheckInLoader   //exhaustruct:optional
	// FindSeatLimit is supplied by the owner of invite links, for the same reason.
	FindSeatLimit SeatLimitFinder //exhaustruct:optional
	// ResolveTables is supplied by the owner of tables, for the same reason.
	ResolveTables    TableResolver     //exhaustruct:optional
	GroupRenameHooks []GroupRenameHook //exhaustruct:optional
	ParseAnswers     AnswerParser      //exhaustruct:optional
	ReissueHooks     []ReissueHook     //exhaustruct:optional
}
