package analytics_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/standins"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func getCommandCenter(f testserver.EventFixture) api.CommandCenter {
	return apiclient.Decode[api.CommandCenter](f.Host.Get(f.BuildPath("/command-center")))
}

func sendDeviceReport(f testserver.EventFixture, report api.DeviceReport) {
	batch := f.Host.BuildScanBatch(f.Event)
	batch.Report = &report
	f.Host.Post("/checkins/sync", batch).RequireSuccess()
}

func attemptPaymentsWithOneFailure(t *testing.T, f testserver.EventFixture, succeededCount int) {
	for range succeededCount {
		f.PaySpray(nil)
	}
	checkout := f.StartSpray(nil)
	require.NoError(t, f.Paystack.DeclineCheckout(checkout.CheckoutURL))
	f.WaitUntil("the payment has failed", func() bool { return f.GetPayment(checkout).Status == api.PaymentStatusFailed })
}

// requireAmberIssue returns the only health issue of an amber event.
func requireAmberIssue(t *testing.T, f testserver.EventFixture, expectedCode api.HealthIssueCode) api.HealthIssue {
	report := getCommandCenter(f)
	require.Equal(t, api.HealthAmber, report.Health)
	require.Len(t, report.HealthIssues, 1)
	require.Equal(t, expectedCode, report.HealthIssues[0].Code)
	return report.HealthIssues[0]
}

func TestQueueOlderThanTenMinutesIsAmberAndNamesTheChecker(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	sendDeviceReport(f, api.DeviceReport{QueuedCount: 3, OldestQueuedAt: new(f.Clock.Now().Add(-11 * time.Minute))})

	issue := requireAmberIssue(t, f, api.HealthIssueCodeUnsyncedScans)
	assert.Equal(t, &f.Host.User.DisplayName, issue.CheckerName)
}

func TestOpenScannerSilentForTenMinutesIsAmberSinceItsLastContact(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	sendDeviceReport(f, api.DeviceReport{IsScannerOpen: true})

	f.Clock.Advance(10 * time.Minute)

	issue := requireAmberIssue(t, f, api.HealthIssueCodeSilentScanner)
	assert.WithinDuration(t, standins.StoppedTime, *issue.Since, time.Minute)
}

func TestFailureRateOfTwentyPercentIsGreen(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	attemptPaymentsWithOneFailure(t, f, 4)

	assert.Equal(t, api.HealthGreen, getCommandCenter(f).Health)
}

func TestFailureRateAboveTwentyPercentIsAmber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	attemptPaymentsWithOneFailure(t, f, 3)

	assert.Equal(t, new(1), requireAmberIssue(t, f, api.HealthIssueCodePaymentFailures).FailedCount)
}

func TestAbandonedCheckoutsDoNotCountAsAttempts(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	attemptPaymentsWithOneFailure(t, f, 1)

	f.StartSpray(nil)

	assert.Equal(t, new(2), requireAmberIssue(t, f, api.HealthIssueCodePaymentFailures).AttemptCount)
}

func TestFailuresOlderThanThirtyMinutesAreGreen(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	attemptPaymentsWithOneFailure(t, f, 0)

	f.Clock.Advance(30 * time.Minute)
	f.RunSweeps()

	assert.Equal(t, api.HealthGreen, getCommandCenter(f).Health)
}

func TestCancelledEventIsRed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	f.Host.Post(f.BuildPath("/cancel"), nil).RequireSuccess()

	assert.Equal(t, api.HealthRed, getCommandCenter(f).Health)
}

func startWithDismissedDevice(t *testing.T) (testserver.EventFixture, api.DeviceReport) {
	f := testserver.StartWithEvent(t)
	report := api.DeviceReport{IsScannerOpen: true, QueuedCount: 3, OldestQueuedAt: new(f.Clock.Now())}
	sendDeviceReport(f, report)
	f.Clock.Advance(time.Hour)
	deviceID := getCommandCenter(f).HealthIssues[0].DeviceID
	f.Host.Put(f.BuildPath("/scanner-devices/"+deviceID.String()+"/dismissal"), nil).RequireSuccess()
	return f, report
}

func TestDismissedDeviceNoLongerMakesHealthAmber(t *testing.T) {
	t.Parallel()
	f, _ := startWithDismissedDevice(t)

	assert.Equal(t, api.HealthGreen, getCommandCenter(f).Health)
}

func TestDismissalEndsWithTheDevicesNextReport(t *testing.T) {
	t.Parallel()
	f, report := startWithDismissedDevice(t)

	sendDeviceReport(f, report)

	assert.Equal(t, api.HealthAmber, getCommandCenter(f).Health)
}
