package tickets_test

import (
	"fmt"
	"net/http"
	"regexp"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

const attendeePhone = "+2348035550123"

var linkPattern = regexp.MustCompile(`http\S+`)

func buildOrderForTwo(secondContact string) apiclient.JSON {
	return apiclient.JSON{"quantity": 2, "attendeeNames": []string{"", "Zainab Bello"}, "attendeeContacts": []string{"", secondContact}}
}

func TestAttendeeIsSentOnlyTheirOwnLink(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	for _, destination := range []string{attendeePhone, "zainab@example.com"} {
		passes := f.Public.ListPasses(f.buyTickets(buildOrderForTwo(destination)))

		assert.Equal(t, []string{passes[1].InviteURL}, linkPattern.FindAllString(f.WaitForMessage(destination).Body, -1))
	}
}

func TestAttendeeFindsOnlyTheirPassInTheApp(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	attendee := f.SignIn(attendeePhone)

	f.buyTickets(buildOrderForTwo(attendeePhone))

	invitations := attendee.ListInvitations("").Items
	require.Len(t, invitations, 1)
	assert.Equal(t, "Zainab Bello", invitations[0].Guest.Name)
}

func TestBuyerWhoHoldsNoTicketStillGetsTheOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	checkout := f.buyTickets(apiclient.JSON{"attendeeNames": []string{"Zainab Bello"}, "attendeeContacts": []string{attendeePhone}})

	assert.Contains(t, f.WaitForMessage(buyerPhone).Body, checkout.PaymentID.String())
}

func TestOrderKeepsNoAttendeeContactAfterDelivery(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	f.buyTickets(buildOrderForTwo(attendeePhone))
	f.WaitForMessage(attendeePhone)

	assert.Zero(t, f.DB.Exec("SELECT FROM ticket_orders WHERE attendee_contacts IS NOT NULL").RowsAffected)
}

func TestBadAttendeeContactIsRefusedAtItsField(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	for expected, input := range map[string]apiclient.JSON{
		"attendeeContacts.1": buildOrderForTwo("0803"),
		"attendeeNames.0":    {"attendeeContacts": []string{attendeePhone}},
		"attendeeContacts":   {"attendeeContacts": []string{"", attendeePhone}},
	} {
		assert.Contains(t, *f.Public.PostTicketOrder(f.tier, input).RequireError(http.StatusBadRequest).Fields, expected)
	}
}

// startAtFreeSMSLimit sends free tickets to 50 phones from one address.
func startAtFreeSMSLimit(t *testing.T) fixture {
	f := startWithLargeFreeTier(t)
	for orderIndex := range 5 {
		phones := make([]string, 10)
		for index := range phones {
			phones[index] = fmt.Sprintf("+23480355502%d%d", orderIndex, index)
		}
		f.CreateAccount().OrderTickets(f.tier, apiclient.JSON{"quantity": 10, "attendeeNames": slices.Repeat([]string{"Ada"}, 10), "attendeeContacts": phones})
	}
	return f
}

func TestAddressAtItsFreeSMSLimitCanOnlyEmailPasses(t *testing.T) {
	t.Parallel()
	f := startAtFreeSMSLimit(t)
	buyer, inviteURL := f.CreateAccount(), f.getCurrentHolder().InviteURL

	actual := []int{
		buyer.PostTicketOrder(f.tier, buildOrderForTwo(attendeePhone)).Status,
		f.Public.PostOwnTicketTransfer(inviteURL, nil).Status,
		buyer.PostTicketOrder(f.tier, buildOrderForTwo("zainab@example.com")).Status,
	}

	assert.Equal(t, []int{http.StatusTooManyRequests, http.StatusTooManyRequests, http.StatusCreated}, actual)
}
