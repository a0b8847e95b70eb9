package checkins_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// signStatement signs with the key of keyHolder, and names f.checker and their device as the author.
func (f gateFixture) signStatement(t *testing.T, keyHolder apiclient.Account, statement string) *string {
	signingKey, err := hex.DecodeString(keyHolder.GetScannerList(f.Event, 0).SigningKey)
	require.NoError(t, err)
	mac := hmac.New(sha256.New, signingKey)
	mac.Write([]byte(f.checker.User.ID.String() + ":" + statement))
	return new(fmt.Sprintf("%s.%s.%x", f.checker.User.ID, f.checker.User.ID, mac.Sum(nil)))
}

func (f gateFixture) signScan(t *testing.T, keyHolder apiclient.Account, scan api.ScanUpload) api.ScanUpload {
	scan.Signature = f.signStatement(t, keyHolder, fmt.Sprintf("scan:%s:%s:%d:0", scan.ID, f.guest.ID, scan.ScannedAt.UnixMilli()))
	return scan
}

func (f gateFixture) signUndo(t *testing.T, keyHolder apiclient.Account, scan api.ScanUpload) api.ScanUpload {
	scan = buildUndo(scan)
	scan.VoidSignature = f.signStatement(t, keyHolder, fmt.Sprintf("void:%s:%d", scan.ID, scan.VoidedAt.UnixMilli()))
	return scan
}

func startLinkedGates(t *testing.T) (f gateFixture, peer apiclient.Account) {
	f = startGate(t)
	return f, f.CreateStaff(api.StaffRoleChecker)
}

func TestRelayedScanBelongsToItsSigner(t *testing.T) {
	t.Parallel()
	f, peer := startLinkedGates(t)

	peer.UploadScans(f.Event, f.signScan(t, f.checker, f.buildScan(0)))

	assert.Equal(t, &f.checker.User.ID, f.reloadGuest().CheckedInBy)
}

func TestRelayedScanCountsOnceForTheDeviceThatMadeIt(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)

	f.Host.UploadScans(f.Event, f.signScan(t, f.checker, scan))
	f.uploadScans(scan)

	scanCountByName := map[string]int{}
	for _, device := range f.listDevices() {
		scanCountByName[device.CheckerName] += device.ScanCount
	}
	assert.Equal(t, map[string]int{"Musa Garba": 1, f.Host.User.DisplayName: 0}, scanCountByName)
}

func TestRelayedUndoVoidsTheSignersScan(t *testing.T) {
	t.Parallel()
	f, peer := startLinkedGates(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)

	peer.UploadScans(f.Event, f.signUndo(t, f.checker, scan))

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}

func TestScanWithAWrongSignatureIsInvalidAndNotStored(t *testing.T) {
	t.Parallel()
	f, peer := startLinkedGates(t)
	altered, malformed := f.signScan(t, f.checker, f.buildScan(0)), f.buildScan(0)
	altered.AdmittedCount, malformed.Signature = new(1), new("\x00")

	results := peer.UploadScans(f.Event, f.signScan(t, peer, f.buildScan(0)), altered, malformed)

	assert.Equal(t, []api.ScanStatus{"invalid", "invalid", "invalid"}, listStatuses(results))
	assert.Zero(t, f.CountRows("scans"))
}

func TestUndoSignedWithAnotherCheckersKeyHasNoEffect(t *testing.T) {
	t.Parallel()
	f, peer := startLinkedGates(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)

	f.Host.UploadScans(f.Event, f.signUndo(t, peer, scan))

	assert.NotNil(t, f.reloadGuest().CheckedInAt)
}

func TestRelayedScanMadeAfterItsSignersRemovalIsInvalid(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.signScan(t, f.checker, f.buildScan(61))
	f.removeChecker()
	f.Clock.Advance(time.Hour)

	assert.Equal(t, api.ScanStatusInvalid, f.Host.UploadScans(f.Event, scan)[0].Status)
}

func TestHostUndoesACheckersScan(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	scan := f.buildScan(0)
	f.uploadScans(scan)

	f.Host.UploadScans(f.Event, buildUndo(scan))

	assert.Nil(t, f.reloadGuest().CheckedInAt)
}
