package gatecodes_test

import (
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// automaticEndDelay is how long an event stays live after its end time.
const automaticEndDelay = 6 * time.Hour

type usherFixture struct {
	testserver.EventFixture
	usher     apiclient.Account
	staffPath string
	guest     api.Guest
}

func startWithUsher(t *testing.T, overrides ...map[string]string) usherFixture {
	t.Helper()
	f := testserver.StartWithEvent(t, overrides...)
	usher := f.Public.ClaimGateCode(f.Host.CreateGateCode(f.Event, nil), usherName)
	return usherFixture{EventFixture: f, usher: usher, staffPath: f.BuildPath("/staff/" + listStaff(f)[0].ID.String()), guest: f.AddAcceptedGuest()}
}

func (f usherFixture) buildScan() api.ScanUpload {
	return apiclient.BuildScan(f.guest, f.Clock.Now())
}

// buildSignedScan returns a scan of the usher that a linked phone can upload.
func (f usherFixture) buildSignedScan(t *testing.T) api.ScanUpload {
	t.Helper()
	signingKey, err := hex.DecodeString(f.usher.GetScannerList(f.Event, 0).SigningKey)
	require.NoError(t, err)
	scan, mac, usherID := f.buildScan(), hmac.New(sha256.New, signingKey), f.usher.User.ID
	mac.Write(fmt.Appendf(nil, "%s:scan:%s:%s:%d:0", usherID, scan.ID, f.guest.ID, scan.ScannedAt.UnixMilli()))
	scan.Signature = new(fmt.Sprintf("%s.%s.%x", usherID, usherID, mac.Sum(nil)))
	return scan
}

func (f usherFixture) postScan(scan api.ScanUpload) apiclient.Response {
	return f.usher.Post("/checkins/sync", f.usher.BuildScanBatch(f.Event, scan))
}

func (f usherFixture) removeUsher() {
	f.Host.Delete(f.staffPath).RequireSuccess()
}

func (f usherFixture) readUsherName(t *testing.T) (name string) {
	t.Helper()
	require.NoError(t, f.DB.Raw("SELECT display_name FROM users WHERE id = ?", f.usher.User.ID).Scan(&name).Error)
	return name
}

// accessEnding is a way in which an usher loses access.
type accessEnding struct {
	endAccess      func(usherFixture)
	expectedStatus int
	expectedCode   string
}

var accessEndings = map[string]accessEnding{
	"removed":           {usherFixture.removeUsher, http.StatusNotFound, "not_found"},
	"cancelled":         {usherFixture.CancelEvent, http.StatusForbidden, "event_cancelled"},
	"ended by the host": {usherFixture.EndEvent, http.StatusForbidden, "event_ended"},
	"ended by the clock": {
		func(f usherFixture) { f.AdvanceClockTo(f.Event.EndAt.Add(automaticEndDelay)) }, http.StatusForbidden, "event_ended",
	},
}

func runForEachEnding(t *testing.T, test func(t *testing.T, f usherFixture, ending accessEnding)) {
	t.Helper()
	for name, ending := range accessEndings {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			test(t, startWithUsher(t), ending)
		})
	}
}

func TestScanHasTheUshersName(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)

	f.postScan(f.buildScan()).RequireSuccess()

	assert.Equal(t, usherName, f.Host.GetScannerList(f.Event, 0).Guests[0].Scans[0].CheckerName)
}

func TestListIsRefusedWithTheReasonOnceAccessEnds(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		ending.endAccess(f)

		assert.Equal(t, ending.expectedCode, f.usher.Get(f.BuildPath("/scanner")).RequireError(ending.expectedStatus).Code)
	})
}

func TestQueuedScanCountsFor24HoursAndReturnsNoData(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		scan := f.buildScan()
		ending.endAccess(f)
		f.Clock.Advance(23 * time.Hour)

		actual := apiclient.Decode[api.ScanBatchResult](f.postScan(scan))

		expected := api.ScanBatchResult{Results: []api.ScanUploadResult{{ID: scan.ID, Status: api.ScanStatusCheckedIn}}, IsCheckerRemoved: new(true)}
		assert.Equal(t, expected, actual)
	})
}

func TestUploadIsRefused24HoursAfterAccessEnds(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		scan := f.buildScan()
		ending.endAccess(f)
		f.Clock.Advance(24 * time.Hour)

		assert.Equal(t, ending.expectedStatus, f.postScan(scan).Status)
	})
}

func TestScanMadeAfterAccessEndsIsInvalid(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		ending.endAccess(f)

		assert.Equal(t, api.ScanStatusInvalid, f.usher.UploadScans(f.Event, f.buildScan())[0].Status)
	})
}

func TestLinkedGateUploadsAScanInTheUshersName(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)

	f.Host.UploadScans(f.Event, f.buildSignedScan(t))

	assert.Equal(t, &f.usher.User.ID, f.Host.ReloadGuest(f.guest).CheckedInBy)
}

func TestLinkedGateUploadsAnEarlierScanOnceAccessEnds(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		scan := f.buildSignedScan(t)
		ending.endAccess(f)

		assert.Equal(t, api.ScanStatusCheckedIn, f.Host.UploadScans(f.Event, scan)[0].Status)
	})
}

func TestSignatureIsInvalid24HoursAfterAccessEnds(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(t *testing.T, f usherFixture, ending accessEnding) {
		scan := f.buildSignedScan(t)
		ending.endAccess(f)
		f.Clock.Advance(24 * time.Hour)

		assert.Equal(t, api.ScanStatusInvalid, f.Host.UploadScans(f.Event, scan)[0].Status)
	})
}

func TestChangeStreamEndsWithAccess(t *testing.T) {
	t.Parallel()
	runForEachEnding(t, func(_ *testing.T, f usherFixture, ending accessEnding) {
		stream := f.usher.WatchChanges(f.Event)

		ending.endAccess(f)
		f.RunSweeps()

		stream.RequireEnd()
	})
}

func TestRemovalAfterTheEndDoesNotExtendTheGracePeriod(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	f.EndEvent()
	f.Clock.Advance(24 * time.Hour)

	f.removeUsher()

	f.postScan(f.buildScan()).RequireError(http.StatusNotFound)
}

func TestAccessFollowsAMovedEvent(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	movedEndAt := f.Event.EndAt.AddDate(0, 0, 7)
	f.UpdateEvent(apiclient.JSON{"startAt": f.Event.StartAt.AddDate(0, 0, 7), "endAt": movedEndAt})

	f.AdvanceClockTo(movedEndAt)
	f.usher.Get(f.BuildPath("/scanner")).RequireSuccess()

	f.Clock.Advance(automaticEndDelay)
	f.usher.Get(f.BuildPath("/scanner")).RequireError(http.StatusForbidden)
}

func TestUsherCannotBeGivenAnotherRole(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)

	response := f.Host.Patch(f.staffPath, apiclient.JSON{"role": "co_host"})

	assert.Equal(t, "usher_role", response.RequireError(http.StatusConflict).Code)
}

func TestUsherWhoSignsOutLeavesTheStaff(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)

	f.usher.Post("/auth/sign-out", nil).RequireSuccess()

	assert.Empty(t, listStaff(f.EventFixture))
}

func TestRemovedUsherCanRevokeTheirToken(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	f.removeUsher()

	f.usher.Post("/auth/sign-out", nil).RequireSuccess()

	f.postScan(f.buildScan()).RequireError(http.StatusUnauthorized)
}

func TestUsherCallsTheNewHostAfterAHandover(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	recipient := f.CreateAccount()
	f.Host.PostHandoverOffer(f.Event, apiclient.JSON{"phone": recipient.User.Phone}).RequireSuccess()

	recipient.PostHandoverAcceptance(f.Event).RequireSuccess()

	assert.Equal(t, recipient.User.Phone, apiclient.Decode[api.HostContact](f.usher.Get(f.BuildPath("/host-contact"))).Phone)
}

func TestTrailNamesTheCodesCreatorAndNotASignedInClaimant(t *testing.T) {
	t.Parallel()
	f := startWithCode(t)

	f.CreateAccount().ClaimGateCode(f.code, usherName)

	var actual string
	require.NoError(t, f.DB.Raw("SELECT user_id FROM audit_entries WHERE action = 'add_staff'").Scan(&actual).Error)
	assert.Equal(t, f.Host.User.ID.String(), actual)
}

func TestConsoleShowsAnUsherWhoLeft(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t, testserver.ConsoleSettings)
	f.usher.Post("/auth/sign-out", nil).RequireSuccess()

	page := f.SignInOperator().GetPageText(apiclient.BuildConsolePath(f.Event))

	assert.Contains(t, page, "Left the gate")
	assert.Contains(t, page, "Role: usher · "+usherName)
}

func TestDeletingTheHostErasesTheUsher(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	f.EndEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Empty(t, f.readUsherName(t))
	assert.Zero(t, f.CountRows("sessions")+f.CountRows("gate_codes"))
}

func TestUshersNameIsErasedAfter180Days(t *testing.T) {
	t.Parallel()
	f := startWithUsher(t)
	f.Clock.Advance(179 * 24 * time.Hour)
	f.RunSweeps()
	require.Equal(t, usherName, f.readUsherName(t))

	f.Clock.Advance(24 * time.Hour)
	f.RunSweeps()

	assert.Empty(t, f.readUsherName(t))
}
