package guests_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// addGuestInState adds a guest with columns that the other features' operations write.
func addGuestInState(t *testing.T, f testserver.EventFixture, input JSON, assignments string) api.Guest {
	guest := f.Host.AddGuest(f.Event, input)
	require.NoError(t, f.DB.Exec("UPDATE guests SET "+assignments+" WHERE id = ?", guest.ID).Error)
	return guest
}

func addTicketHolder(t *testing.T, f testserver.EventFixture) api.Guest {
	return addGuestInState(t, f, JSON{"name": "Ticket Holder"}, "rsvp = 'accepted', ticket_id = gen_random_uuid()")
}

func TestEditChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "phone": "08035550101", "email": "bisi@example.com", "groupName": "Church"})

	f.Host.UpdateGuest(expected, JSON{"tableLabel": "4", "email": ""})

	expected.TableLabel, expected.Email = "4", nil
	assert.Equal(t, expected, f.Host.ReloadGuest(expected))
}

func TestEditCannotCreateADuplicate(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})
	other := f.Host.AddGuest(f.Event, JSON{"name": "Kunle"})

	appError := f.Host.Patch(apiclient.BuildGuestPath(other), JSON{"name": "Bisi"}).RequireError(http.StatusConflict)

	assert.Equal(t, "duplicate_guest", appError.Code)
}

func TestHostAcceptsOnAGuestsBehalf(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "maxPartySize": 4})

	guest = f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted", "partySize": 3})

	assert.Equal(t, 3, guest.PartySize)
	assert.NotNil(t, guest.PassCode)
	assert.NotNil(t, guest.RepliedAt)
}

func TestDecliningWithdrawsThePassCode(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Bisi"})

	assert.Nil(t, f.Host.UpdateGuest(guest, JSON{"rsvp": "declined"}).PassCode)
}

func TestPartyCannotExceedItsMaximum(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "maxPartySize": 2})

	appError := f.Host.Patch(apiclient.BuildGuestPath(guest), JSON{"rsvp": "accepted", "partySize": 3}).RequireError(http.StatusBadRequest)

	assert.Equal(t, "This invitation admits at most 2.", appError.Message)
}

func TestLoweringTheMaximumShrinksTheParty(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Bisi", "maxPartySize": 4})

	assert.Equal(t, 2, f.Host.UpdateGuest(guest, JSON{"maxPartySize": 2}).PartySize)
}

func TestApprovalSendsTheGuestTheirLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := addGuestInState(t, f, JSON{"name": "Hauwa", "phone": "08035550101"}, "rsvp = 'pending_request'")

	f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Contains(t, f.WaitForMessage(*guest.Phone).Body, guest.InviteURL)
}

func TestApprovalSendsAPush(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	requester := f.CreateAccount()
	requester.Patch("/me", JSON{"pushToken": "requester-device"}).RequireSuccess()
	guest := addGuestInState(t, f, JSON{"name": "Hauwa", "phone": requester.User.Phone}, "rsvp = 'pending_request'")

	f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Equal(t, "Your pass is ready.", f.WaitForMessage("requester-device").Body)
}

func TestApprovalForATicketedEventGivesNoPass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := addGuestInState(t, f, JSON{"name": "Hauwa"}, "rsvp = 'pending_request', needs_ticket = true")

	guest = f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Equal(t, api.RsvpInvited, guest.Rsvp)
	assert.Nil(t, guest.PassCode)
}

func TestRepeatedApprovalForATicketedEventGivesNoPass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := addGuestInState(t, f, JSON{"name": "Hauwa"}, "rsvp = 'pending_request', needs_ticket = true")
	f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Nil(t, f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"}).PassCode)
}

func TestTicketHolderCannotBeDeclined(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	appError := f.Host.Patch(apiclient.BuildGuestPath(addTicketHolder(t, f)), JSON{"rsvp": "declined"}).RequireError(http.StatusConflict)

	assert.Equal(t, "ticket_holder", appError.Code)
}

func TestTicketHolderCannotBeRemoved(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	appError := f.Host.Delete(apiclient.BuildGuestPath(addTicketHolder(t, f))).RequireError(http.StatusConflict)

	assert.Equal(t, "ticket_holder", appError.Code)
}

func TestRemovedGuestCanBeAddedAgainWithANewLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	removed := f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})
	f.Host.Delete(apiclient.BuildGuestPath(removed)).RequireSuccess()

	added := f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})

	assert.NotEqual(t, removed.InviteURL, added.InviteURL)
	assert.Equal(t, []api.Guest{added}, f.Host.ListGuests(f.Event, ""))
}

func TestTableIsAssignedToTheSelectionOnly(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	selected, other := f.Host.AddGuest(f.Event, JSON{"name": "Bisi"}), f.Host.AddGuest(f.Event, JSON{"name": "Kunle"})

	f.Host.Post(f.BuildPath("/guests/assign-table"), JSON{"guestIds": []any{selected.ID}, "tableLabel": "High table"}).RequireSuccess()

	assert.Equal(t, "High table", f.Host.ReloadGuest(selected).TableLabel)
	assert.Empty(t, f.Host.ReloadGuest(other).TableLabel)
}

func TestBulkRemovalKeepsTicketHolders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guestIDs := []any{f.Host.AddGuest(f.Event, JSON{"name": "Bisi"}).ID, addTicketHolder(t, f).ID}

	result := apiclient.Decode[api.BulkGuestResult](f.Host.Post(f.BuildPath("/guests/remove"), JSON{"guestIds": guestIDs}))

	assert.Equal(t, 1, result.ChangedCount)
	assert.Equal(t, []string{"Ticket Holder"}, listNames(f, ""))
}

func TestGuestOfAnotherEventCannotBeChanged(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	other := f.CreateEventFixture()
	guest := other.Host.AddGuest(other.Event, JSON{"name": "Bisi"})

	f.Host.Patch(f.BuildPath("/guests/"+guest.ID.String()), JSON{"name": "Changed"}).RequireError(http.StatusNotFound)
	f.Host.Delete(f.BuildPath("/guests/" + guest.ID.String())).RequireError(http.StatusNotFound)
	f.Host.Post(f.BuildPath("/guests/remove"), JSON{"guestIds": []any{guest.ID}}).RequireSuccess()

	assert.Equal(t, guest, other.Host.ReloadGuest(guest))
}
