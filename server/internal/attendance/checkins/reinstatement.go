package checkins

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// scanReinstatement makes a revoked scan count.
type scanReinstatement struct {
	EventID      uuid.UUID
	ScanID       uuid.UUID
	ReinstatedAt time.Time
}

// ReinstateScans implements guests.ReplyHook. It checks in each of guestIDs whom a gate
// admitted while their pass was revoked, and whose pass is now valid.
func (s *Service) ReinstateScans(tx *gorm.DB, eventID uuid.UUID, guestIDs []uuid.UUID) error {
	var admittedIDs []uuid.UUID
	err := joinCorrections(tx).
		Where("scans.event_id = ? AND guest_id = ANY(?::uuid[])", eventID, database.FormatUUIDArray(guestIDs)).
		Where("status = 'revoked' AND voided_at IS NULL AND reinstated_at IS NULL").Pluck("guest_id", &admittedIDs).Error
	if err != nil {
		return fmt.Errorf("read revoked scans of event %s: %w", eventID, err)
	}
	if len(admittedIDs) == 0 {
		return nil
	}
	if err := s.reinstateGuests(tx, eventID, admittedIDs); err != nil {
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
	log, err := s.lockScanLog(tx, eventID, guestIDs)
	if err != nil {
		return err
	}
	for guestID, guestScans := range log.scansByGuestID {
		for _, stored := range guestScans {
			if log.guestsByID[guestID].IsAdmissible() && !stored.hasValidPass() && stored.VoidedAt == nil {
				log.reinstateScan(stored, s.Clock.Now())
			}
		}
	}
	return log.saveChanges()
}
