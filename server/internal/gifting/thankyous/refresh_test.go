package thankyous_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestVoidAfterARefreshReordersTheGivers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "Ada", "amountKobo": 1_000_00})
	f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "Musa", "amountKobo": 2_000_00})
	largest := f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "Ada", "amountKobo": 5_000_00})
	f.RunSweeps()
	require.Zero(t, f.CountRows("giver_changes"))

	f.Host.VoidGift(largest)

	firstPage := apiclient.Decode[api.ThankYouPage](f.Host.Get(f.BuildPath("/thank-yous?limit=1")))
	assert.Equal(t, []string{"Musa"}, listNames(firstPage.Items))
}

func TestPledgesThatComeToShareAPhoneBecomeOneGiver(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	first := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Ada", AmountKobo: 5_000_00, Phone: new(testserver.GuestPhone)})
	second := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Mrs Obi", AmountKobo: 5_000_00})
	f.PayPledge(first, 1_000_00)
	f.PayPledge(second, 1_000_00)
	require.Equal(t, 2, f.Host.GetThankYouQueue(f.Event).PendingCount)

	f.Host.UpdatePledge(f.Event, second.ID, api.PledgeChanges{Phone: new(testserver.GuestPhone)})

	assert.Equal(t, 1, f.Host.GetThankYouQueue(f.Event).PendingCount)
}

func TestGiverOfAnotherEventIsNotFound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	gift := f.Host.RecordGift(f.Event, apiclient.JSON{"displayName": "Ada"})
	f.RunSweeps()

	response := f.Host.PutThankYouStatus(f.Host.CreatePublishedEvent(nil), gift.ID, api.QueueEntryStatusSent)

	assert.Equal(t, http.StatusNotFound, response.Status)
}
