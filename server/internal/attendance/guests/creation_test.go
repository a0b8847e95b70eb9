package guests_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/attendance/guests"
)

type JSON = apiclient.JSON

func TestGuestNeedsOnlyAName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := f.Host.AddGuest(f.Event, JSON{"name": "  Mama   Titi "})

	assert.Equal(t, "Mama Titi", guest.Name)
	assert.Equal(t, api.RsvpInvited, guest.Rsvp)
	assert.Equal(t, api.InviteStatusNotSent, guest.InviteStatus)
	assert.Regexp(t, `/i/[A-Z2-7]{20}$`, guest.InviteURL)
	assert.Nil(t, guest.PassCode)
}

func TestContactsAreStoredNormalized(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "phone": "0803 555 0101", "email": "Bisi@Example.com"})

	assert.Equal(t, new("+2348035550101"), guest.Phone)
	assert.Equal(t, new("bisi@example.com"), guest.Email)
}

func TestInvalidDetailsAreRefusedWithTheirField(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for field, input := range map[string]JSON{
		"name":         {"name": " "},
		"phone":        {"name": "Bisi", "phone": "0803555010"},
		"email":        {"name": "Bisi", "email": "bisi@"},
		"maxPartySize": {"name": "Bisi", "maxPartySize": 0},
	} {
		appError := f.Host.Post(f.BuildPath("/guests"), input).RequireError(http.StatusBadRequest)
		assert.Contains(t, *appError.Fields, field)
	}
}

func TestDuplicateIsTheSameNameWithTheSameContact(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	bisi := JSON{"name": "Bísí Àjàyí", "phone": "08035550101", "email": "bisi@example.com"}

	for name, testCase := range map[string]struct {
		first, second  JSON
		expectedStatus int
	}{
		"same phone, other spelling":   {bisi, JSON{"name": "bisi ajayi", "phone": "+2348035550101"}, http.StatusConflict},
		"same phone, title and order":  {bisi, JSON{"name": "Mrs. Ajayi, Bisi", "phone": "08035550101"}, http.StatusConflict},
		"apostrophe without a contact": {JSON{"name": "Sa’id & Amina"}, JSON{"name": "Said and Amina"}, http.StatusConflict},
		"same email":                   {bisi, JSON{"name": "Bísí Àjàyí", "email": "BISI@example.com"}, http.StatusConflict},
		"both without a contact":       {JSON{"name": "Mama"}, JSON{"name": "Mama"}, http.StatusConflict},
		"relative on the same phone":   {bisi, JSON{"name": "Kúnlé Àjàyí", "phone": "08035550101"}, http.StatusCreated},
		"same name on another phone":   {bisi, JSON{"name": "Bísí Àjàyí", "phone": "08035550102"}, http.StatusCreated},
	} {
		f := server.CreateEventFixture()
		f.Host.AddGuest(f.Event, testCase.first)

		assert.Equal(t, testCase.expectedStatus, f.Host.Post(f.BuildPath("/guests"), testCase.second).Status, name)
	}
}

func TestConcurrentAddsOfOneGuestCreateOne(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	var requests sync.WaitGroup
	for range 8 {
		requests.Go(func() { f.Host.Post(f.BuildPath("/guests"), JSON{"name": "Mama Titi"}) })
	}
	requests.Wait()

	assert.Len(t, f.Host.ListGuests(f.Event, ""), 1)
}

func TestWalkInGetsAPassForTheWholeParty(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	guest := f.Host.AddGuest(f.Event, JSON{"name": "Chief Okafor", "maxPartySize": 3, "rsvp": "accepted"})

	assert.Equal(t, 3, guest.PartySize)
	assert.NotNil(t, guest.PassCode)
}

func TestFullListRefusesMoreGuests(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, JSON{"name": "A"})
	require.NoError(t, f.DB.Exec(`
		INSERT INTO guests (id, event_id, name, search_name, rsvp, party_size, max_party_size, group_name, table_label,
			invite_token, invite_status, is_refunded, version, created_at)
		SELECT gen_random_uuid(), event_id, name, search_name, rsvp, 1, 1, '', '', number, invite_status, false, number, created_at
		FROM guests, generate_series(2, ?) AS number`,
		guests.MaxGuestCount).Error)
	require.NoError(t, f.DB.Exec("UPDATE guest_list_versions SET version = ?", guests.MaxGuestCount).Error)

	for _, response := range []apiclient.Response{
		f.Host.Post(f.BuildPath("/guests"), JSON{"name": "One More"}),
		f.Host.PostFile(f.BuildPath("/guests/import"), "guests.txt", []byte("One More")),
		f.Host.PostFile(f.BuildPath("/guests/import?dryRun=true"), "guests.txt", []byte("One More")),
	} {
		assert.Equal(t, "An event can have at most 50,000 guests.", response.RequireError(http.StatusConflict).Message)
	}
}
