package tickets_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func (f fixture) buyFromInvitation(guest api.Guest, attendeeNames ...string) api.Checkout {
	return f.buyTickets(apiclient.JSON{
		"inviteToken": apiclient.GetInviteToken(guest), "buyerName": "ada buyer", "quantity": len(attendeeNames), "attendeeNames": attendeeNames,
	})
}

func TestInvitedBuyerHasOneEntryThatKeepsItsTable(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada Buyer", "tableLabel": "4"})

	f.buyFromInvitation(guest, "")

	entries := f.Host.ListGuests(f.Event, "")
	require.Len(t, entries, 1)
	assert.NotNil(t, entries[0].TicketID)
	assert.Equal(t, guest.TableLabel, entries[0].TableLabel)
}

func TestInvitedBuyerHoldsOnlyTheFirstTicketInHerName(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Ada Buyer"})

	passes := f.Public.ListPasses(f.buyFromInvitation(guest, "Zainab Bello", "", ""))

	assert.Equal(t, []bool{false, true, false}, database.MapRows(passes, func(pass api.TicketPass) bool { return pass.GuestID == guest.ID }))
}

func TestGuestRemovedFromAPublicEventDuringCheckoutStillGetsATicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Emeka Okafor"})
	checkout := f.Public.OrderTickets(f.tier, apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest)})
	f.Host.Delete(f.BuildPath("/guests/" + guest.ID.String())).RequireSuccess()

	f.PayCheckout(checkout)

	assert.Len(t, f.Host.ListGuests(f.Event, "filter=accepted"), 1)
}

func TestShowPassOpensTheBuyersOwnPass(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	buyer := f.CreateAccount()
	buyer.Patch("/me", apiclient.JSON{"displayName": "Ada Buyer"}).RequireSuccess()
	checkout := buyer.OrderTickets(f.tier, apiclient.JSON{
		"quantity": 2, "buyerPhone": buyer.User.Phone, "attendeeNames": []string{"Zainab Bello", "ada buyer"},
	})
	f.PayCheckout(checkout)

	attendance := apiclient.Decode[api.DiscoveredEventPage](buyer.Get("/discover")).Items[0].Attendance

	assert.Contains(t, f.Public.ListPasses(checkout)[1].InviteURL, attendance.Token)
}
