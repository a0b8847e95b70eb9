package app_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// Format 1 has two checked-in guests. The host scanned both, and the checker then scanned one of them again.
const (
	format1OnceScannedGuestID  = "deee0b74-2a56-4537-9075-0002df434097"
	format1TwiceScannedGuestID = "0cf2159d-8a92-4039-a836-ef4d732083db"
	format1FirstOfTwoScanID    = "5e92d98b-5449-4372-8c43-0e9970a80837"
	format1CheckerID           = "e929bc14-64ab-4665-8b8a-c736ef9a3565"
)

func TestFormat1UndoneScanAdmitsNobody(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t,
		"INSERT INTO public.scan_voids SELECT event_id, id, received_at FROM public.scans WHERE guest_id = '"+format1OnceScannedGuestID+"'",
		"UPDATE public.guests SET checked_in_at = NULL, checked_in_by = NULL, admitted_count = 0 WHERE id = '"+format1OnceScannedGuestID+"'")
	scan := api.ScanUpload{ID: uuid.New(), GuestID: new(uuid.MustParse(format1OnceScannedGuestID)), ScannedAt: f.Clock.Now()}

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=checked_in"), 1)
	assert.Equal(t, api.ScanStatusCheckedIn, f.Host.UploadScans(f.Event, scan)[0].Status)
}

func TestFormat1AdmissionOfARemovedGuestIsNotCounted(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t, "UPDATE public.guests SET removed_at = checked_in_at WHERE id = '"+format1OnceScannedGuestID+"'")

	report := apiclient.Decode[api.CommandCenter](f.Host.Get(f.BuildPath("/command-center")))

	assert.Equal(t, 1, report.AttendanceCount)
}

func TestFormat1AdmissionFallsToAnErasedCheckersScanAfterAnUndo(t *testing.T) {
	t.Parallel()
	f := startFromFormat1(t, "UPDATE public.users SET phone = NULL, email = NULL, display_name = '' WHERE id = '"+format1CheckerID+"'")
	guestID, now := uuid.MustParse(format1TwiceScannedGuestID), f.Clock.Now()

	f.Host.UploadScans(f.Event, api.ScanUpload{ID: uuid.MustParse(format1FirstOfTwoScanID), GuestID: &guestID, ScannedAt: now, VoidedAt: &now})

	checkerIDByGuestID := map[uuid.UUID]string{}
	for _, guest := range f.Host.ListGuests(f.Event, "filter=checked_in") {
		checkerIDByGuestID[guest.ID] = guest.CheckedInBy.String()
	}
	assert.Equal(t, format1CheckerID, checkerIDByGuestID[guestID])
}
