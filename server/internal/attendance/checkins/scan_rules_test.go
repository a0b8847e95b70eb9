package checkins

import (
	"encoding/hex"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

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

func TestPartyThatShrinksKeepsThePeopleWhoAreInside(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, 0, 4), buildStoredScan(api.ScanStatusDuplicate, time.Minute, 1)}

	assert.Equal(t, 4, computeCheckIn(guests.Guest{PartySize: 1, MaxPartySize: 1, AdmittedCount: 4}, scans).AdmittedCount)
}

type decisionVector struct {
	Name                                    string
	IsMacValid, IsEventCancelled            bool
	GuestStatus                             api.ScannerGuestStatus
	PartySize, AdmittedCount, EnteringCount int
	Expected                                api.ScanStatus
}

func (v decisionVector) buildGuest() *guests.Guest {
	if !v.IsMacValid {
		return nil
	}
	guest, isDerivedStatus := map[api.ScannerGuestStatus]guests.Guest{
		api.ScannerGuestStatusRemoved:     {Rsvp: api.RsvpAccepted, RemovedAt: &gateOpenedAt},
		api.ScannerGuestStatusRefunded:    {Rsvp: api.RsvpDeclined, IsRefunded: true},
		api.ScannerGuestStatusNeedsTicket: {Rsvp: api.RsvpInvited, NeedsTicket: true},
	}[v.GuestStatus]
	if !isDerivedStatus {
		guest.Rsvp = api.Rsvp(v.GuestStatus)
	}
	guest.PartySize, guest.MaxPartySize = v.PartySize, v.PartySize
	return &guest
}

func readVectorFile(t *testing.T, name string, target any) {
	content, err := os.ReadFile("../../../testdata/" + name)
	require.NoError(t, err)
	require.NoError(t, json.Unmarshal(content, target))
}

func TestServerDecidesAsTheScannerDoes(t *testing.T) {
	t.Parallel()
	var file struct {
		Defaults decisionVector
		Vectors  []json.RawMessage
	}
	readVectorFile(t, "scan-decisions.json", &file)
	require.NotEmpty(t, file.Vectors)

	for _, overrides := range file.Vectors {
		vector := file.Defaults
		require.NoError(t, json.Unmarshal(overrides, &vector))

		actual := decideScan(admissionRequest{
			guest: vector.buildGuest(), isEventOpen: !vector.IsEventCancelled, scannedAt: gateOpenedAt,
			admittedCount: vector.AdmittedCount, enteringCount: vector.EnteringCount,
		})

		assert.Equal(t, vector.Expected, actual, vector.Name)
	}
}

func TestServerVerifiesWhatTheScannerSigns(t *testing.T) {
	t.Parallel()
	var vector struct {
		SigningKey string
		Scan       api.ScanUpload
	}
	readVectorFile(t, "scan-signatures.json", &vector)
	signingKey, err := hex.DecodeString(vector.SigningKey)
	require.NoError(t, err)

	assert.True(t, parseSignature(*vector.Scan.Signature).isValid(signingKey, formatScanStatement(vector.Scan, *vector.Scan.GuestID)))
	assert.True(t, parseSignature(*vector.Scan.VoidSignature).isValid(signingKey, formatVoidStatement(vector.Scan)))
}
