package checkins_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// scanNow returns a scan that a gate makes now, and then lets a minute pass.
func (f gateFixture) scanNow() api.ScanUpload {
	f.Clock.Advance(time.Minute)
	scan := apiclient.BuildScan(f.guest, f.Clock.Now().Truncate(time.Second))
	f.Clock.Advance(time.Minute)
	return scan
}

func (f gateFixture) setReply(rsvp api.Rsvp) {
	f.Host.UpdateGuest(f.guest, apiclient.JSON{"rsvp": rsvp})
}

func startWithReinstatedScan(t *testing.T) (gateFixture, api.ScanUpload) {
	f := startGate(t)
	f.setReply(api.RsvpDeclined)
	scan := f.scanNow()
	f.uploadScans(scan)
	f.setReply(api.RsvpAccepted)
	return f, scan
}

func TestAcceptingAGuestWhoWasAdmittedAfterDecliningChecksThemIn(t *testing.T) {
	t.Parallel()
	f, scan := startWithReinstatedScan(t)

	assert.Equal(t, &scan.ScannedAt, f.reloadGuest().CheckedInAt)
	assert.Len(t, f.checker.GetScannerList(f.Event, 0).Guests[0].Scans, 1)
	assert.Equal(t, 1, f.listDevices()[0].ScanCount)
	assert.Empty(t, f.listConflicts())
}

func TestReinstatedScanKeepsItsFirstStatusAndMakesTheNextADuplicate(t *testing.T) {
	t.Parallel()
	f, scan := startWithReinstatedScan(t)

	assert.Equal(t, []api.ScanStatus{"revoked", "duplicate"}, listStatuses(f.uploadScans(scan, f.scanNow())))
}

func TestEditingADeclinedGuestReinstatesNothing(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.setReply(api.RsvpDeclined)
	f.uploadScans(f.scanNow())

	f.Host.UpdateGuest(f.guest, apiclient.JSON{"note": "Bride’s aunt"})

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestScanMadeBeforeADeclineChecksIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.scanNow()
	f.setReply(api.RsvpDeclined)

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(scan)[0].Status)
}

func TestScanMadeBeforeThePartyShrankCountsEveryone(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.Host.UpdateGuest(f.guest, apiclient.JSON{"partySize": 1})

	f.uploadScans(f.buildPartialScan(0, 3))

	assert.Equal(t, 3, f.reloadGuest().AdmittedCount)
}

func TestRemovingACheckedInGuestRevokesTheirPass(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.uploadScans(f.buildPartialScan(0, 1))

	f.Host.Delete(apiclient.BuildGuestPath(f.guest)).RequireSuccess()

	assert.Equal(t, api.ScanStatusRevoked, f.uploadScans(f.scanNow())[0].Status)
}

func TestScanMadeBeforeACancellationChecksIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.scanNow()
	f.CancelEvent()

	assert.Equal(t, api.ScanStatusCheckedIn, f.uploadScans(scan)[0].Status)
}

func TestScanDatedBeforeACancelledEventExistedIsRevoked(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.CancelEvent()

	assert.Equal(t, api.ScanStatusRevoked, f.uploadScans(apiclient.BuildScan(f.guest, time.Unix(0, 0)))[0].Status)
}

func TestPassOfAGuestWhoHasNotRepliedAdmitsTheWholeInvitation(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	invited := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Obi", "maxPartySize": 4})

	f.uploadScans(f.buildScanFromSecret(t, invited.ID))

	assert.Equal(t, 4, f.Host.ReloadGuest(invited).AdmittedCount)
	assert.Equal(t, 4, f.checker.GetScannerList(f.Event, 0).Guests[1].PartySize)
}
