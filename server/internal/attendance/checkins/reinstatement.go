package checkins

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
)

// scanReinstatement makes a revoked or ineligible scan count.
type scanReinstatement struct {
	EventID      uuid.UUID
	ScanID       uuid.UUID
	ReinstatedAt time.Time
}

// ReinstateGuestScans implements guests.EligibilityHook. It admits each of guestIDs whom a gate
// let in while their pass was not valid there, and whose pass now is.
func (s *Service) ReinstateGuestScans(tx *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) error {
	return s.reinstateScans(tx, eventID, filterByGuests(selectRefusedScans(tx, eventID), guestIDs))
}

// ReinstateEventScans is ReinstateGuestScans for every guest. It is one of events.Service.SubEventHooks.
func (s *Service) ReinstateEventScans(tx *gorm.DB, _, edited events.Event) error {
	return s.reinstateScans(tx, edited.ID, selectRefusedScans(tx, edited.ID))
}

func selectRefusedScans(db *gorm.DB, eventID uuid.UUID) *gorm.DB {
	return joinCorrections(db).Where("scans.event_id = ? AND guest_id IS NOT NULL", eventID).
		Where("status IN ('revoked', 'not_eligible') AND voided_at IS NULL AND reinstated_at IS NULL")
}

// reinstateScans reconsiders the guests of the scans that refusedScans selects.
func (s *Service) reinstateScans(tx *gorm.DB, eventID uuid.UUID, refusedScans *gorm.DB) error {
	var guestIDs []uuid.UUID
	if err := refusedScans.Pluck("guest_id", &guestIDs).Error; err != nil {
		return fmt.Errorf("read refused scans of event %s: %w", eventID, err)
	}
	if len(guestIDs) == 0 {
		return nil
	}
	if err := s.reinstateGuests(tx, eventID, guestIDs); err != nil {
		return fmt.Errorf("reinstate scans of event %s: %w", eventID, err)
	}
	return nil
}

func (s *Service) reinstateGuests(tx *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) error {
	event, err := s.Events.GetEvent(tx, eventID)
	if err != nil {
		return err
	}
	if !event.Allows(api.EventActionRecordScans) {
		return nil
	}
	log, err := s.lockScanLog(tx, event, guestIDs, nil)
	if err != nil {
		return err
	}
	for guestID, guestScans := range log.scansByGuestID {
		guest := *log.guestsByID[guestID]
		for _, stored := range guestScans {
			checkpoint := log.checkpoints.findByID(stored.CheckpointID)
			isRefused := !stored.hasValidPass() && stored.VoidedAt == nil
			if isRefused && guest.IsAdmissible() && checkpoint != nil && isEligible(guest, *checkpoint) {
				log.reinstateScan(stored, s.Clock.Now())
			}
		}
	}
	return log.saveChanges()
}
