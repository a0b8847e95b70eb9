package checkins

import (
	"bytes"
	"cmp"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/platform/database"
)

// admission is what the scans of one pass add up to at one checkpoint. Its zero value admits nobody, and is not stored.
type admission struct {
	GuestID       uuid.UUID
	CheckpointID  uuid.UUID
	EventID       uuid.UUID
	AdmittedAt    time.Time
	AdmittedBy    uuid.UUID
	AdmittedCount int
	// IsFirstEntry marks the guest's check-in to the whole event.
	IsFirstEntry bool
	// MaxEntryCount is set with IsFirstEntry: the largest AdmittedCount among the guest's entries.
	MaxEntryCount int
}

// guestAdmissions holds the admissions of one guest by checkpoint id. Their times are in UTC, so == compares them.
type guestAdmissions map[uuid.UUID]admission

// computeAdmission adds up the scans of guest at one checkpoint, which had admitted previousCount. The earliest scan wins.
// Duplicates admit no more than the party, and a party that shrinks keeps the people who are inside.
func computeAdmission(guest guests.Guest, kind api.CheckpointKind, checkpointScans []*scan, previousCount int) admission {
	admitting := slices.DeleteFunc(slices.Clone(checkpointScans), func(stored *scan) bool { return !stored.isAdmission() })
	if len(admitting) == 0 {
		return admission{}
	}
	var totalCount, largestCount int
	for _, stored := range admitting {
		totalCount, largestCount = totalCount+stored.AdmittedCount, max(largestCount, stored.AdmittedCount)
	}
	partySize := max(guest.GetPassSize(), previousCount, min(largestCount, guest.MaxPartySize))

	first := slices.MinFunc(admitting, compareScans)
	result := admission{
		GuestID: guest.ID, CheckpointID: first.CheckpointID, EventID: first.EventID, AdmittedAt: first.ScannedAt.UTC(), AdmittedBy: first.UserID,
	}
	switch kind {
	case api.CheckpointKindEntry, api.CheckpointKindPerPerson:
		result.AdmittedCount = min(totalCount, partySize)
	case api.CheckpointKindPerParty:
		result.AdmittedCount = 1
	case api.CheckpointKindReEntry:
		result.AdmittedCount = min(largestCount, partySize)
	}
	return result
}

// markFirstEntry sets IsFirstEntry and MaxEntryCount on the earliest of entries.
func (a guestAdmissions) markFirstEntry(entries []admission) {
	if len(entries) == 0 {
		return
	}
	first := slices.MinFunc(entries, func(left, right admission) int {
		return cmp.Or(left.AdmittedAt.Compare(right.AdmittedAt), bytes.Compare(left.CheckpointID[:], right.CheckpointID[:]))
	})
	first.IsFirstEntry = true
	for _, entry := range entries {
		first.MaxEntryCount = max(first.MaxEntryCount, entry.AdmittedCount)
	}
	a[first.CheckpointID] = first
}

func findAdmissionsByGuest(db *gorm.DB, guestIDs []uuid.UUID) (map[uuid.UUID]guestAdmissions, error) {
	admissionsByGuestID := map[uuid.UUID]guestAdmissions{}
	if len(guestIDs) == 0 {
		return admissionsByGuestID, nil
	}
	var rows []admission
	if err := filterByGuests(db, guestIDs).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read admissions of %d guests: %w", len(guestIDs), err)
	}
	for _, guestID := range guestIDs {
		admissionsByGuestID[guestID] = guestAdmissions{}
	}
	for _, row := range rows {
		row.AdmittedAt = row.AdmittedAt.UTC()
		admissionsByGuestID[row.GuestID][row.CheckpointID] = row
	}
	return admissionsByGuestID, nil
}

func filterByGuests(query *gorm.DB, guestIDs []uuid.UUID) *gorm.DB {
	return query.Where("guest_id = ANY(?::uuid[])", database.FormatUUIDArray(guestIDs))
}
