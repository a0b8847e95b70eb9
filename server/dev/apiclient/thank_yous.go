package apiclient

import (
	"github.com/google/uuid"

	"ariya/internal/api"
)

// GetThankYouQueue returns the text, the progress and the next givers of event.
func (c Client) GetThankYouQueue(event api.Event) api.ThankYouQueue {
	c.reporter.Helper()
	return Decode[api.ThankYouQueue](c.Get(BuildEventPath(event, "/thank-you-queue")))
}

// ListThankYous returns the 200 largest givers of event.
func (c Client) ListThankYous(event api.Event) []api.ThankYou {
	c.reporter.Helper()
	return Decode[api.ThankYouPage](c.Get(BuildEventPath(event, "/thank-yous?limit=200"))).Items
}

// PutThankYouStatus asks to change the status of the giver of giftID.
func (c Client) PutThankYouStatus(event api.Event, giftID uuid.UUID, status api.QueueEntryStatus) Response {
	c.reporter.Helper()
	return c.Put(BuildEventPath(event, "/thank-yous/"+giftID.String()), JSON{"status": status})
}
