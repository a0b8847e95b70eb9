package analytics

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
	"ariya/internal/finance/payments"
)

const (
	maxSyncDelay             = 10 * time.Minute
	paymentWindow            = 30 * time.Minute
	maxPaymentFailurePercent = 20
)

// findHealthIssues returns every current issue, with a cancellation first.
func findHealthIssues(s snapshot) ([]api.HealthIssue, error) {
	issues := []api.HealthIssue{}
	if s.Event.IsCancelled() {
		issues = append(issues, api.HealthIssue{Code: api.HealthIssueCodeEventCancelled})
	}

	devices, err := checkins.ListDevices(s.tx, s.Event.ID)
	if err != nil {
		return nil, err
	}
	for _, device := range devices {
		if issue, hasIssue := checkDevice(device, s.now); hasIssue {
			issues = append(issues, issue)
		}
	}

	issue, hasIssue, err := checkPayments(s)
	if hasIssue {
		issues = append(issues, issue)
	}
	return issues, err
}

func classifyHealth(issues []api.HealthIssue) api.Health {
	switch {
	case len(issues) == 0:
		return api.HealthGreen
	case issues[0].Code == api.HealthIssueCodeEventCancelled:
		return api.HealthRed
	default:
		return api.HealthAmber
	}
}

// checkDevice also reports a silent open scanner, because the server cannot see an offline queue.
func checkDevice(device checkins.ScannerDevice, now time.Time) (issue api.HealthIssue, hasIssue bool) {
	issue.DeviceID, issue.CheckerName = &device.ID, &device.CheckerName
	if device.OldestQueuedAt != nil && now.Sub(*device.OldestQueuedAt) > maxSyncDelay {
		issue.Code, issue.Since, issue.QueuedCount = api.HealthIssueCodeUnsyncedScans, device.OldestQueuedAt, &device.QueuedCount
		return issue, true
	}
	issue.Code, issue.Since = api.HealthIssueCodeSilentScanner, &device.LastContactAt
	return issue, device.IsScannerOpen && now.Sub(device.LastContactAt) > maxSyncDelay
}

func checkPayments(s snapshot) (issue api.HealthIssue, hasIssue bool, err error) {
	rate, isExceeded, err := payments.FindFailureRate(s.tx, s.Event.ID, s.now.Add(-paymentWindow), maxPaymentFailurePercent)
	return api.HealthIssue{Code: api.HealthIssueCodePaymentFailures, FailedCount: &rate.FailedCount, AttemptCount: &rate.AttemptCount}, isExceeded, err
}
