package checkins_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
)

func TestScanByGuestIDChecksIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	results := f.uploadScans(api.ScanUpload{ID: uuid.New(), GuestID: &f.guest.ID, ScannedAt: f.startTime})

	assert.Equal(t, []api.ScanStatus{api.ScanStatusCheckedIn}, listStatuses(results))
}

func TestScanOfNoListedGuestIsInvalid(t *testing.T) {
	t.Parallel()
	f := startGate(t)

	results := f.uploadScans(
		api.ScanUpload{ID: uuid.New(), GuestID: new(uuid.New()), ScannedAt: f.startTime},
		api.ScanUpload{ID: uuid.New(), ScannedAt: f.startTime},
	)

	assert.Equal(t, []api.ScanStatus{api.ScanStatusInvalid, api.ScanStatusInvalid}, listStatuses(results))
}
