package pledges_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestGiftDuringAReissueBelongsToTheReissuedGuest(t *testing.T) {
	t.Parallel()
	payByLink := func(f fixture) { f.Public.PostPledgePayment(f.pledge, 10_000_00) }
	recordForPledge := func(f fixture) {
		f.Host.PostRecordedGift(f.Event, apiclient.JSON{"pledgeId": f.pledge.ID, "displayName": nil})
	}
	recordForGuest := func(f fixture) { f.Host.PostRecordedGift(f.Event, apiclient.JSON{"guestId": f.pledge.GuestID}) }

	for name, testCase := range map[string]struct {
		postGift       func(fixture)
		isReissueFirst bool
	}{
		"link payment, then reissue":     {payByLink, false},
		"reissue, then link payment":     {payByLink, true},
		"recorded payment, then reissue": {recordForPledge, false},
		"reissue, then recorded payment": {recordForPledge, true},
		"reissue, then recorded gift":    {recordForGuest, true},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := fixture{EventFixture: testserver.StartWithEvent(t)}
			guest := f.AddGuest()
			f.pledge = f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: guest.Name, AmountKobo: 500_000_00, GuestID: &guest.ID})
			var reissue apiclient.Response
			first, second := func() { testCase.postGift(f) }, func() { reissue = f.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil) }
			if testCase.isReissueFirst {
				first, second = second, first
			}

			f.RunBehindLock(t, "SELECT FROM pledges FOR UPDATE", first, second)

			var actual []uuid.UUID
			require.NoError(t, f.DB.Table("gifts").Pluck("guest_id", &actual).Error)
			assert.Equal(t, []uuid.UUID{apiclient.Decode[api.Guest](reissue).ID}, actual)
		})
	}
}
