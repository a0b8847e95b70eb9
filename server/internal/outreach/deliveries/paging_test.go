package deliveries_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func (f fixture) addNamedGuest(name string) api.Guest {
	return f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": name})
}

func (f fixture) listOutcomes(batchPath, query string) api.MessageOutcomePage {
	return apiclient.Decode[api.MessageOutcomePage](f.Host.Get(batchPath + "/messages?" + query))
}

func TestRecipientsArePagedByTheirCurrentNames(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	renamed := f.addNamedGuest("Ada")
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Musa", "phone": otherPhone})
	batchPath := f.announce()
	f.Host.UpdateGuest(renamed, apiclient.JSON{"name": "Zainab"})

	first := f.listOutcomes(batchPath, "limit=1")
	second := f.listOutcomes(batchPath, "limit=1&cursor="+*first.NextCursor)

	assert.Equal(t, []string{"Musa", "Zainab"}, []string{first.Items[0].GuestName, second.Items[0].GuestName})
}

func TestRetriedGuestIsListedOnlyUnderTheirLatestOutcome(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.AddAcceptedGuest()
	f.Outbox.SetRefusedRecipients(testserver.GuestPhone)
	batchPath := f.announce()

	f.retryBatch(batchPath)

	assert.Empty(t, f.listOutcomes(batchPath, "status=failed").Items)
	assert.Len(t, f.listOutcomes(batchPath, "").Items, 1)
}
