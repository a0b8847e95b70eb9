package apiclient

import (
	"maps"

	"github.com/google/uuid"

	"ariya/internal/api"
)

// PostAnnouncement sends an SMS to everyone, unless overrides says otherwise.
func (c Client) PostAnnouncement(event api.Event, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"message": "We’ve moved to Hall B.", "audience": "all", "channel": "sms"}
	maps.Copy(input, overrides)
	return c.Post(BuildEventPath(event, "/announcements"), input)
}

// CreateAnnouncement is PostAnnouncement for a request that succeeds.
func (c Client) CreateAnnouncement(event api.Event, overrides JSON) api.Announcement {
	c.reporter.Helper()
	return Decode[api.Announcement](c.PostAnnouncement(event, overrides))
}

// GetUpcomingMessages returns the queues, the reminders and the scheduled announcements of event.
func (c Client) GetUpcomingMessages(event api.Event) api.UpcomingMessages {
	c.reporter.Helper()
	return Decode[api.UpcomingMessages](c.Get(BuildEventPath(event, "/upcoming-messages")))
}

// SetReminder switches a reminder of event.
func (c Client) SetReminder(event api.Event, kind api.ReminderKind, isOn bool) Response {
	c.reporter.Helper()
	return c.Put(BuildEventPath(event, "/reminders"), JSON{"kind": kind, "isOn": isOn})
}

// BuildQueuePath returns the API path of a WhatsApp queue.
func BuildQueuePath(event api.Event, queueID uuid.UUID) string {
	return BuildEventPath(event, "/whatsapp-queues/"+queueID.String())
}

// StartInvitationQueue starts or resumes a WhatsApp queue of invitations.
func (c Client) StartInvitationQueue(event api.Event, input JSON) api.WhatsAppQueue {
	c.reporter.Helper()
	return Decode[api.WhatsAppQueue](c.Post(BuildEventPath(event, "/whatsapp-queues"), input))
}

// GetWhatsAppQueue returns a queue with its next guest.
func (c Client) GetWhatsAppQueue(event api.Event, queueID uuid.UUID) api.WhatsAppQueue {
	c.reporter.Helper()
	return Decode[api.WhatsAppQueue](c.Get(BuildQueuePath(event, queueID)))
}

// SetNextEntryStatus changes the entry that was next when queue was read.
func (c Client) SetNextEntryStatus(event api.Event, queue api.WhatsAppQueue, status api.QueueEntryStatus) Response {
	c.reporter.Helper()
	return c.Put(BuildQueuePath(event, queue.ID)+"/entries/"+queue.Next.ID.String(), JSON{"status": status})
}
