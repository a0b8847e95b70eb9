package operator

import (
	"maps"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/finance/reconcile"
)

var alertTime = time.Date(2027, 2, 13, 9, 0, 0, 0, time.UTC)

// buildTasks returns taskCount tasks of ₦5,000 at one new event.
func buildTasks(check string, urgency reconcile.Urgency, taskCount int) []reconcile.Task {
	tasks, eventID := make([]reconcile.Task, taskCount), uuid.New()
	for index := range tasks {
		finding := reconcile.Finding{Check: check, EventID: eventID, RecordID: uuid.New(), AmountKobo: 5_000_00}
		tasks[index] = reconcile.Task{Finding: finding, Urgency: urgency}
	}
	return tasks
}

func TestEveryCheckHasATaskKind(t *testing.T) {
	t.Parallel()
	expected := append(reconcile.ListTaskChecks(), checkEventReported, checkLedgerDifference)

	assert.ElementsMatch(t, expected, slices.Collect(maps.Keys(kindsByCheck)))
}

func TestThousandsOfRefundsOfOneEventAreOneEmail(t *testing.T) {
	t.Parallel()
	groups := groupTasks(buildTasks("refund_awaiting_funds", reconcile.UrgencyNormal, 3000))

	emails := new(Service).buildAlertEmails(groups)

	require.Len(t, emails, 1)
	assert.Contains(t, emails[0].Subject, "Refund awaiting funds (3,000) · ₦15,000,000")
}

func TestTasksOfManyEventsAreOneDigestThatLeadsWithTheMostUrgent(t *testing.T) {
	t.Parallel()
	var tasks []reconcile.Task
	for range 3000 {
		tasks = append(tasks, buildTasks("refund_failed", reconcile.UrgencyHigh, 1)...)
	}
	tasks = append(tasks, buildTasks("dispute_open", reconcile.UrgencyCritical, 1)...)

	emails := new(Service).buildAlertEmails(groupTasks(tasks))

	require.Len(t, emails, 1)
	assert.Equal(t, "Open dispute · ₦5,000, and 3,000 more new tasks", emails[0].Subject)
}

func TestNewTaskOfAnAnnouncedGroupWaitsForTheAlertInterval(t *testing.T) {
	t.Parallel()
	tasks := buildTasks("refund_failed", reconcile.UrgencyHigh, 2)
	alerts := []taskAlert{newTaskAlert(tasks[0], alertTime)}

	assert.Empty(t, selectDueTasks(tasks, alerts, alertTime.Add(minAlertInterval-time.Second)))
	assert.Equal(t, tasks[1:], selectDueTasks(tasks, alerts, alertTime.Add(minAlertInterval)))
}

func TestCriticalTaskDoesNotWaitForTheAlertInterval(t *testing.T) {
	t.Parallel()
	tasks := buildTasks("dispute_open", reconcile.UrgencyCritical, 2)

	assert.Equal(t, tasks[1:], selectDueTasks(tasks, []taskAlert{newTaskAlert(tasks[0], alertTime)}, alertTime))
}

func TestDetailShowsKoboAsNaira(t *testing.T) {
	t.Parallel()

	assert.Equal(t, "3 payments with ₦4,725.50 are pending", convertKoboToNaira("3 payments with 472550 kobo are pending"))
}
