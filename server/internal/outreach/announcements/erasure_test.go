package announcements_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func TestDeletingAHostDeletesTheirAnnouncementsRemindersAndQueues(t *testing.T) {
	t.Parallel()
	tables := []string{"announcements", "announcement_guests", "reminders", "whatsapp_queues", "whatsapp_queue_entries"}
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Host.CreateAnnouncement(f.Event, JSON{"channel": "whatsapp"})
	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, true).RequireSuccess()
	f.CancelEvent()
	require.NotContains(t, database.MapRows(tables, f.CountRows), 0)

	f.Host.Delete("/me").RequireSuccess()

	for _, table := range tables {
		assert.Zero(t, f.CountRows(table), table)
	}
}

func TestDeletingACoHostKeepsTheProgressOfAQueue(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddGuest()
	coHost := f.CreateStaff(api.StaffRoleCoHost)
	queue := coHost.StartInvitationQueue(f.Event, JSON{})
	coHost.SetNextEntryStatus(f.Event, queue, api.QueueEntryStatusSent).RequireSuccess()

	coHost.Delete("/me").RequireSuccess()

	assert.Equal(t, 1, f.Host.GetWhatsAppQueue(f.Event, queue.ID).Summary.SentCount)
}
