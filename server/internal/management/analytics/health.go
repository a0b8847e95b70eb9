package analytics

import (
	"time"

	"ariya/internal/api"
	"ariya/internal/attendance/checkins"
)

const (
	maxSyncDelay             = 10 * time.Minute
	paymentWindow            = 30 * time.Minute
	maxPaymentFailurePercent = 20
)

// findHealthIssues returns every current issue, with a cancellation first.
func (o *overview) findHealthIssues(scope reportScope) []api.HealthIssue {
	issues := []api.HealthIssue{}
	if scope.Event.IsCancelled() {
		issues = append(issues, api.HealthIssue{Code: api.HealthIssueCodeEventCancelled})
	}
	for _, device := range o.devices {
		if issue, hasIssue := checkDevice(device, scope.now); hasIssue {
			issues = append(issues, issue)
		}
	}
	if rate := o.failureRate; rate.ExceedsPercent(maxPaymentFailurePercent) {
		issues = append(issues, api.HealthIssue{Code: api.HealthIssueCodePaymentFailures, FailedCount: &rate.FailedCount, AttemptCount: &rate.AttemptCount})
	}
	return issues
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
