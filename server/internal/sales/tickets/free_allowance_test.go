package tickets_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
)

func startWithLargeFreeTier(t *testing.T) fixture {
	return startWithTier(t, apiclient.JSON{"priceKobo": 0, "quantity": 100})
}

func TestConcurrentFreeOrdersOfOneAccountStopAtTenTickets(t *testing.T) {
	t.Parallel()
	f := startWithLargeFreeTier(t)
	buyer := f.CreateAccount()

	statusCounts := apiclient.CountConcurrentStatuses(4, func(int) apiclient.Response {
		return buyer.PostTicketOrder(f.tier, apiclient.JSON{"quantity": 5})
	})

	assert.Equal(t, map[int]int{http.StatusCreated: 2, http.StatusConflict: 2}, statusCounts)
}

func TestLinkOfAFreeTicketSharesTheAllowanceOfItsOrder(t *testing.T) {
	t.Parallel()
	f := startWithLargeFreeTier(t)
	f.Public.OrderTickets(f.tier, apiclient.JSON{"quantity": 10, "inviteToken": f.inviteGuest()})
	holder := f.Host.ListGuests(f.Event, "filter=accepted")[0]

	response := f.Public.PostTicketOrder(f.tier, apiclient.JSON{"inviteToken": apiclient.GetInviteToken(holder)})

	assert.Equal(t, "free_ticket_limit", response.RequireError(http.StatusConflict).Code)
}

func TestHostHasNoLimitOnFreeTickets(t *testing.T) {
	t.Parallel()
	f := startWithLargeFreeTier(t)
	f.Host.OrderTickets(f.tier, apiclient.JSON{"quantity": 10})

	f.Host.PostTicketOrder(f.tier, nil).RequireSuccess()
}

func TestRevokedFreeTicketReturnsItsAllowance(t *testing.T) {
	t.Parallel()
	f := startWithLargeFreeTier(t)
	buyer := f.CreateAccount()
	buyer.OrderTickets(f.tier, apiclient.JSON{"quantity": 10})

	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(f.tier)[0]).RequireSuccess()

	actual := []int{buyer.PostTicketOrder(f.tier, nil).Status, buyer.PostTicketOrder(f.tier, nil).Status}
	assert.Equal(t, []int{http.StatusCreated, http.StatusConflict}, actual)
}
