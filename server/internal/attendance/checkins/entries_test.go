package checkins_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

func TestEveryViewOfAGuestHasTheirCheckIn(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	account := f.Public.SignIn(f.Outbox, *f.guest.Phone, f.guest.Name)

	f.uploadScans(f.buildScan(0))

	assert.Equal(t, &f.startTime, f.GetInvitation(f.guest).Guest.CheckedInAt)
	assert.Equal(t, &f.startTime, account.ListInvitations("").Items[0].Guest.CheckedInAt)
	assert.Equal(t, &f.startTime, f.Host.UpdateGuest(f.guest, apiclient.JSON{"note": "Aunt"}).CheckedInAt)
	assert.Equal(t, &f.startTime, f.Host.ReissueGuest(f.guest).CheckedInAt)
	assert.Contains(t, string(f.Host.Get(f.BuildPath("/guests/export")).Body), f.startTime.In(clock.WAT).Format("2006-01-02 15:04")+",3,")
}

func TestTicketHasItsHoldersCheckIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))

	f.Host.UploadScans(f.Event, apiclient.BuildScan(f.Host.ListGuests(f.Event, "")[0], f.Clock.Now()))

	assert.NotNil(t, f.Host.ListTickets(tier)[0].CheckedInAt)
}

func TestGuestWhoEnteredEverySubEventCannotDeclineTheEvent(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	f.scanAt(f.Host.CreateSubEvent(f.Event, nil).ID, 0)
	f.scanAt(f.Event.ID, 1)

	f.Public.RecordRsvp(f.guest, apiclient.JSON{"rsvp": "declined"}).RequireError(http.StatusConflict)
}

func TestPrintedListTicksOnlyTheEntriesOfItsSubEvent(t *testing.T) {
	t.Parallel()
	f := startGate(t)
	engagement := f.Host.CreateSubEvent(f.Event, nil)
	printList := func(subEventID uuid.UUID) string {
		response := f.Host.Post(f.BuildPath("/seating/print-link"), apiclient.JSON{"order": "name", "subEventId": subEventID})
		return string(f.Public.Get(apiclient.Decode[api.PrintedListLink](response).URL).RequireSuccess().Body)
	}

	f.scanAt(engagement.ID, 0)

	assert.Contains(t, printList(engagement.ID), ">Checked in</span>")
	assert.NotContains(t, printList(f.Event.ID), ">Checked in</span>")
}
