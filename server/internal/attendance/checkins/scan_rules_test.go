package checkins

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

var gateOpenedAt = time.Date(2027, time.February, 13, 13, 0, 0, 0, time.UTC)

func buildStoredScan(status api.ScanStatus, delay time.Duration, admittedCount int) *scan {
	return &scan{Status: status, ScannedAt: gateOpenedAt.Add(delay), AdmittedCount: admittedCount}
}

func TestCheckInTimeIsThatOfTheEarliestAdmission(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, time.Minute, 1), buildStoredScan(api.ScanStatusDuplicate, 0, 1)}

	assert.Equal(t, &gateOpenedAt, computeCheckIn(guests.Guest{PartySize: 1}, scans).CheckedInAt)
}

func TestAdmittedCountStopsAtThePartySize(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, 0, 2), buildStoredScan(api.ScanStatusDuplicate, time.Minute, 2)}

	assert.Equal(t, 3, computeCheckIn(guests.Guest{PartySize: 3}, scans).AdmittedCount)
}

func TestVoidedAndRevokedScansAdmitNobody(t *testing.T) {
	t.Parallel()
	voided := buildStoredScan(api.ScanStatusCheckedIn, 0, 1)
	voided.VoidedAt = &gateOpenedAt

	assert.Zero(t, computeCheckIn(guests.Guest{PartySize: 1}, []*scan{voided, buildStoredScan(api.ScanStatusRevoked, 0, 1)}))
}
