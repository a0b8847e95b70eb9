package guestfiles

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"ariya/internal/attendance/guests"
	"ariya/internal/platform/memory"
)

// The estimate of the memory that an import or an export takes.
const (
	baseBytes           = 16 << 20
	bytesPerStoredGuest = 2 << 10
	// bytesPerFileByte allows for a workbook, which is compressed.
	bytesPerFileByte = 200
	// maxEstimateBytes leaves a part of the budget to other events' lists and photos.
	maxEstimateBytes = 144 << 20
)

// reserveMemory waits until the event's list and a file of fileBytes fit in memory.
func (s *Service) reserveMemory(ctx context.Context, eventID uuid.UUID, fileBytes int) (release func(), err error) {
	// Every guest has used a version, so the counter bounds their number.
	version, err := guests.GetListVersion(s.DB.WithContext(ctx), eventID)
	if err != nil {
		return nil, fmt.Errorf("estimate list size of event %s: %w", eventID, err)
	}
	estimatedBytes := baseBytes + bytesPerStoredGuest*min(version, guests.MaxGuestCount) + bytesPerFileByte*int64(fileBytes)
	return memory.Reserve(ctx, min(estimatedBytes, maxEstimateBytes))
}
