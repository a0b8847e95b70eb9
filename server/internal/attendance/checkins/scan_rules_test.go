package checkins

import (
	"encoding/hex"
	"encoding/json"
	"os"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/platform/database"
)

var gateOpenedAt = time.Date(2027, time.February, 13, 13, 0, 0, 0, time.UTC)

func buildStoredScan(status api.ScanStatus, delay time.Duration, admittedCount int) *scan {
	return &scan{Status: status, ScannedAt: gateOpenedAt.Add(delay), AdmittedCount: admittedCount}
}

func TestCheckInTimeIsThatOfTheEarliestAdmission(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, time.Minute, 1), buildStoredScan(api.ScanStatusDuplicate, 0, 1)}

	assert.Equal(t, gateOpenedAt, computeAdmission(guests.Guest{PartySize: 1}, api.CheckpointKindEntry, scans, 0).AdmittedAt)
}

func TestAdmittedCountStopsAtThePartySize(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, 0, 2), buildStoredScan(api.ScanStatusDuplicate, time.Minute, 2)}

	assert.Equal(t, 3, computeAdmission(guests.Guest{PartySize: 3}, api.CheckpointKindEntry, scans, 0).AdmittedCount)
}

func TestVoidedAndRefusedScansAdmitNobody(t *testing.T) {
	t.Parallel()
	voided := buildStoredScan(api.ScanStatusCheckedIn, 0, 1)
	voided.VoidedAt = &gateOpenedAt
	scans := []*scan{voided, buildStoredScan(api.ScanStatusRevoked, 0, 1), buildStoredScan(api.ScanStatusNotEligible, 0, 1)}

	assert.Zero(t, computeAdmission(guests.Guest{PartySize: 1}, api.CheckpointKindEntry, scans, 0))
}

func TestPartyThatShrinksKeepsThePeopleWhoAreInside(t *testing.T) {
	t.Parallel()
	scans := []*scan{buildStoredScan(api.ScanStatusCheckedIn, 0, 4), buildStoredScan(api.ScanStatusDuplicate, time.Minute, 1)}

	assert.Equal(t, 4, computeAdmission(guests.Guest{PartySize: 1, MaxPartySize: 1}, api.CheckpointKindEntry, scans, 4).AdmittedCount)
}

var vectorSubEventID = uuid.New()

type decisionVector struct {
	Name                                    string
	IsMacValid, IsEventCancelled            bool
	GuestStatus                             api.ScannerGuestStatus
	PartySize, AdmittedCount, EnteringCount int
	CheckpointKind                          api.CheckpointKind
	SubEventAudience, CheckpointAudience    events.Audience
	GroupName                               string
	TierID                                  *uuid.UUID
	SubEventInvitation                      *bool
	HasDeclinedSubEvent                     bool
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
	guest.GroupName, guest.TicketTierID = v.GroupName, v.TierID
	if v.SubEventInvitation != nil {
		guest.SubEventInvitations = map[uuid.UUID]bool{vectorSubEventID: *v.SubEventInvitation}
	}
	if v.HasDeclinedSubEvent {
		guest.SubEventReplies = api.SubEventReplies{vectorSubEventID.String(): api.RsvpDeclined}
	}
	return &guest
}

func (v decisionVector) buildCheckpoint() Checkpoint {
	return Checkpoint{
		Kind: v.CheckpointKind, Audience: v.CheckpointAudience,
		SubEventID: vectorSubEventID, subEvent: events.SubEvent{ID: vectorSubEventID, Audience: v.SubEventAudience},
	}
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
			guest: vector.buildGuest(), checkpoint: vector.buildCheckpoint(), isEventOpen: !vector.IsEventCancelled, scannedAt: gateOpenedAt,
			admittedCount: vector.AdmittedCount, enteringCount: vector.EnteringCount,
		})

		assert.Equal(t, vector.Expected, actual, vector.Name)
	}
}

func TestServerAddsScansUpAsTheScannerDoes(t *testing.T) {
	t.Parallel()
	var file struct {
		Totals []struct {
			Name                     string
			CheckpointKind           api.CheckpointKind
			AdmittedCounts           []int
			PartySize, ExpectedCount int
		}
	}
	readVectorFile(t, "scan-decisions.json", &file)
	require.NotEmpty(t, file.Totals)

	for _, vector := range file.Totals {
		scans := database.MapRows(vector.AdmittedCounts, func(count int) *scan { return buildStoredScan(api.ScanStatusCheckedIn, 0, count) })

		actual := computeAdmission(guests.Guest{PartySize: vector.PartySize, MaxPartySize: vector.PartySize}, vector.CheckpointKind, scans, 0)

		assert.Equal(t, vector.ExpectedCount, actual.AdmittedCount, vector.Name)
	}
}

func TestServerVerifiesWhatTheScannerSigns(t *testing.T) {
	t.Parallel()
	var vector struct {
		SigningKey           string
		EventID              uuid.UUID
		Scan, CheckpointScan api.ScanUpload
	}
	readVectorFile(t, "scan-signatures.json", &vector)
	signingKey, err := hex.DecodeString(vector.SigningKey)
	require.NoError(t, err)
	originalEntryScan := vector.Scan
	originalEntryScan.CheckpointID = &vector.EventID

	for _, upload := range []api.ScanUpload{vector.Scan, originalEntryScan, vector.CheckpointScan} {
		statement := formatScanStatement(upload, vector.EventID, *upload.GuestID)
		assert.True(t, parseSignature(*upload.Signature).isValid(signingKey, statement), statement)
	}
	assert.True(t, parseSignature(*vector.Scan.VoidSignature).isValid(signingKey, formatVoidStatement(vector.Scan)))
}
