package notify_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/core/notify"
)

const recipient = "musa@example.com"

// queueEmail queues a message by adding a staff member.
func queueEmail(f testserver.EventFixture) {
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"email": recipient, "role": "checker"}).RequireSuccess()
}

// waitForEmptyQueue advances past each backoff until no message is left.
func waitForEmptyQueue(f testserver.EventFixture) {
	f.WaitUntil("the queue is empty", func() bool {
		f.Clock.Advance(time.Hour)
		f.RunSweeps()
		return f.CountRows("messages") == 0
	})
}

func TestTransliterateToGSMKeepsTheTextReadable(t *testing.T) {
	t.Parallel()
	actual := notify.TransliterateToGSM("Ọláyínká’s “₦5,000” – Ɗanjuma [VIP]🎉")

	assert.Equal(t, `Olayinka's "N5,000" - Danjuma (VIP)`, actual)
}

func TestEmailShowsUserTextAsText(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.Patch(f.BuildPath(""), apiclient.JSON{"title": "<b>Party</b>"}).RequireSuccess()

	queueEmail(f)

	html := f.WaitForMessage(recipient).HTML
	assert.Contains(t, html, "&lt;b&gt;Party")
	assert.NotContains(t, html, "<b>Party")
}

func TestFailedMessageIsRetried(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Outbox.SetRefusedRecipients(recipient)
	queueEmail(f)
	f.WaitUntil("a retry is scheduled", func() bool {
		return f.DB.Exec("SELECT 1 FROM messages WHERE due_at > ?", f.Clock.Now().Add(5*time.Minute)).RowsAffected == 1
	})

	f.Outbox.SetRefusedRecipients()
	waitForEmptyQueue(f)

	assert.Len(t, f.Outbox.ListMessages(recipient), 1)
}

func TestUndeliverableMessageLeavesTheQueue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Outbox.SetRefusedRecipients(recipient)

	queueEmail(f)
	waitForEmptyQueue(f)

	assert.Empty(t, f.Outbox.ListMessages(recipient))
}
