package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// reissueDuring holds the list's lock until the reissue of guest and then operation wait for it, so the reissue runs first.
func reissueDuring(t *testing.T, f testserver.EventFixture, guest api.Guest, operation func()) api.Guest {
	var response apiclient.Response
	postReissue := func() { response = f.Host.Post(apiclient.BuildGuestPath(guest)+"/reissue", nil) }
	f.RunBehindLock(t, "SELECT FROM guest_list_versions FOR UPDATE", postReissue, operation)
	return apiclient.Decode[api.Guest](response)
}

func buildOwnOrder(guest api.Guest) apiclient.JSON {
	return apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest), "buyerName": guest.Name}
}

func TestTicketPaidDuringAReissueGoesToItsBuyer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	checkout := f.Public.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), buildOwnOrder(guest))

	reissued := reissueDuring(t, f, guest, func() { f.PayCheckout(checkout) })

	assert.NotNil(t, f.Host.ReloadGuest(reissued).TicketID)
}

func TestFreeOrderWithALinkThatIsBeingReplacedIsRefused(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	tier := f.Host.CreateTicketTier(f.Event, apiclient.JSON{"priceKobo": 0})

	var response apiclient.Response
	reissueDuring(t, f, guest, func() { response = f.Public.PostTicketOrder(tier, buildOwnOrder(guest)) })

	assert.Equal(t, http.StatusForbidden, response.Status)
}

func TestRefundDuringAReissueRevokesTheNewPass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
	holder := f.Host.ListGuests(f.Event, "")[0]

	reissued := reissueDuring(t, f, holder, func() { f.Host.PostTicketRefund(f.Event, api.Ticket{ID: *holder.TicketID}) })

	assert.Nil(t, f.Host.ReloadGuest(reissued).PassCode)
}
