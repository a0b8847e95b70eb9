package pledges_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

func (f fixture) postReminder() apiclient.Response {
	return f.Host.Post(f.buildPledgePath("/reminders"), nil)
}

func (f fixture) countReminders() int {
	f.WaitForDeliveries()
	return len(f.Outbox.ListMessages(giverPhone))
}

func (f fixture) countRemindersAt(timestamp time.Time) int {
	f.AdvanceClockTo(timestamp)
	f.RunSweeps()
	return f.countReminders()
}

func TestReminderHasTheBalanceAndTheLinkInOneSegment(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.UpdateEvent(apiclient.JSON{"title": "St Andrew’s Anglican Church Building Fund Launching and Harvest Thanksgiving Service"})
	f.recordPayment(200_000_00)

	f.postReminder().RequireSuccess()

	body := f.WaitForMessage(giverPhone).Body
	assert.Regexp(t, "^St Andrew.*N300,000 remains, due .*"+f.pledge.PayURL+"$", body)
	assert.Equal(t, 1, notify.CountSegments(body))
}

func TestRepeatedKeySendsOneReminder(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	host := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	host.Post(f.buildPledgePath("/reminders"), nil).RequireSuccess()
	host.Post(f.buildPledgePath("/reminders"), nil).RequireSuccess()

	assert.Equal(t, 1, f.countReminders())
}

func TestPledgeGetsOneReminderADay(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.postReminder().RequireSuccess()
	f.WaitForDeliveries()

	assert.Equal(t, "already_reminded", f.postReminder().RequireError(http.StatusConflict).Code)
	f.Clock.Advance(24 * time.Hour)
	f.postReminder().RequireSuccess()
}

func TestFailedReminderIsShownAndCanBeSentAgain(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Outbox.SetRefusedRecipients(giverPhone)
	f.postReminder().RequireSuccess()
	f.WaitForDeliveries()
	assert.Equal(t, api.MessageStatusFailed, f.getPledge().LastReminder.Status)

	f.Outbox.SetRefusedRecipients()
	f.postReminder().RequireSuccess()
	f.WaitForDeliveries()

	assert.Equal(t, api.MessageStatusSent, f.getPledge().LastReminder.Status)
}

func TestWaitingReminderStopsWhenThePledgeIsPaid(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	f.Outbox.SetUnavailableRecipients(giverPhone)
	f.postReminder().RequireSuccess()
	f.WaitForAttempts()

	f.recordPayment(500_000_00)
	f.Outbox.SetUnavailableRecipients()
	f.RetryMessagesAfter(time.Hour)

	assert.Zero(t, f.countReminders())
	assert.Equal(t, api.MessageStatusStale, f.getPledge().LastReminder.Status)
}

func TestAutomaticReminderGoesOnceThreeDaysBeforeTheDueDate(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	remindAt := clock.TruncateToDay(*f.pledge.DueAt).AddDate(0, 0, -3).Add(10 * time.Hour)

	assert.Zero(t, f.countRemindersAt(remindAt.Add(-time.Second)))
	assert.Equal(t, 1, f.countRemindersAt(remindAt))
	f.updatePledge(api.PledgeChanges{IsReminderOn: new(true), DueAt: new(f.pledge.DueAt.Format(time.RFC3339))})
	assert.Equal(t, 1, f.countRemindersAt(remindAt.AddDate(0, 0, 7)))
}

func TestAutomaticReminderFollowsTheDueDate(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	moved := f.updatePledge(api.PledgeChanges{DueAt: new(f.pledge.DueAt.AddDate(0, 0, 10).Format(time.RFC3339))})

	assert.Zero(t, f.countRemindersAt(*f.pledge.DueAt))
	assert.Equal(t, 1, f.countRemindersAt(*moved.RemindAt))
}

func TestAutomaticReminderIsSkipped(t *testing.T) {
	t.Parallel()
	cases := map[string]func(fixture){
		"switched off": func(f fixture) { f.updatePledge(api.PledgeChanges{IsReminderOn: new(false)}) },
		"paid":         func(f fixture) { f.recordPayment(500_000_00) },
		"written off":  func(f fixture) { f.updatePledge(api.PledgeChanges{IsWrittenOff: new(true)}) },
		"cancelled":    func(f fixture) { f.CancelEvent() },
	}
	for name, applyChange := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithPledge(t)

			applyChange(f)

			assert.Zero(t, f.countRemindersAt(*f.pledge.RemindAt))
		})
	}
}

func TestRemindingEveryoneSkipsThoseAlreadyReminded(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)
	other := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00, Phone: new("+2348055550120")})
	f.postReminder().RequireSuccess()

	f.Host.Post(f.BuildPath("/pledge-reminders"), nil).RequireSuccess()

	assert.Contains(t, f.WaitForMessage(*other.Phone).Body, other.PayURL)
	assert.Equal(t, 1, f.countReminders())
}

func TestWhatsAppLinkOpensTheGiversChatWithThePayLink(t *testing.T) {
	t.Parallel()
	f := startWithPledge(t)

	actual, err := url.Parse(*f.pledge.WhatsAppURL)

	require.NoError(t, err)
	assert.Equal(t, "/2348055550119", actual.Path)
	assert.Contains(t, actual.Query().Get("text"), f.pledge.PayURL)
}
