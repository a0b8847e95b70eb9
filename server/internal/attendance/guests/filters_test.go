package guests_test

import (
	"fmt"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

func listNames(f testserver.EventFixture, query string) []string {
	return database.MapRows(f.Host.ListGuests(f.Event, query), func(guest api.Guest) string { return guest.Name })
}

func importNumberedGuests(f testserver.EventFixture, guestCount int) (names []string) {
	for index := range guestCount {
		names = append(names, fmt.Sprintf("Guest %04d", index))
	}
	f.Host.ImportGuests(f.Event, strings.Join(names, "\n"))
	return names
}

func startWithEveryState(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	for name, assignments := range map[string]string{
		"Declined":  "rsvp = 'declined'",
		"Expected":  "rsvp = 'accepted', party_size = 4",
		"Failed":    "invite_status = 'failed'",
		"New":       "invite_status = 'not_sent'",
		"Rejected":  "rsvp = 'rejected'",
		"Requested": "rsvp = 'pending_request'",
	} {
		addGuestInState(t, f, JSON{"name": name, "maxPartySize": 4}, assignments)
	}
	arrived := addGuestInState(t, f, JSON{"name": "Arrived", "maxPartySize": 4}, "rsvp = 'accepted', party_size = 3")
	f.Host.UploadScans(f.Event, api.ScanUpload{ID: uuid.New(), GuestID: &arrived.ID, ScannedAt: f.Clock.Now(), AdmittedCount: new(2)})
	return f
}

func TestEachFilterListsItsGuests(t *testing.T) {
	t.Parallel()
	f := startWithEveryState(t)
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()

	for filter, expected := range map[string][]string{
		"invited": {"Failed", "New"}, "accepted": {"Arrived", "Expected"}, "declined": {"Declined"},
		"pending_request": {"Requested"}, "checked_in": {"Arrived"},
		"no_show": {"Expected"}, "not_sent": {"New"}, "invite_failed": {"Failed"},
	} {
		assert.Equal(t, expected, listNames(f, "filter="+filter), filter)
	}
}

func TestNobodyIsANoShowBeforeTheEventIsLive(t *testing.T) {
	t.Parallel()
	f := startWithEveryState(t)

	assert.Empty(t, listNames(f, "filter=no_show"))
}

func TestCountsSeparatePassesFromPeople(t *testing.T) {
	t.Parallel()
	f := startWithEveryState(t)
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()

	actual := apiclient.Decode[api.GuestCounts](f.Host.Get(f.BuildPath("/guests/counts")))

	assert.Equal(t, api.GuestCounts{
		All: 7, Invited: 2, Accepted: 2, Declined: 1, PendingRequest: 1, CheckedIn: 1, NoShow: 1, NotSent: 1, InviteFailed: 1,
		ExpectedPeople: 7, AdmittedPeople: 2,
	}, actual)
}

func TestSearchFindsNamesAndPhones(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Ọláolúwa Adéṣínà", "phone": "08035550167"})
	f.Host.AddGuest(f.Event, JSON{"name": "Ɗanjuma Bello", "phone": "08050167999"})

	for search, expected := range map[string][]string{
		"adesina ola": {"Ọláolúwa Adéṣínà"}, "OLÚWA": {"Ọláolúwa Adéṣínà"}, "danjuma": {"Ɗanjuma Bello"},
		"0167": {"Ọláolúwa Adéṣínà"}, "0803 555 0167": {"Ọláolúwa Adéṣínà"}, "+234 805 016 7999": {"Ɗanjuma Bello"},
		"ola bello": {}, "%": {}, "_": {},
	} {
		assert.Equal(t, expected, listNames(f, "search="+url.QueryEscape(search)), search)
	}
}

func TestPagesListEveryGuestOnceByName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	expected := importNumberedGuests(f, 450)

	assert.Equal(t, expected, listNames(f, ""))
}

func TestSelectingAllFollowsTheFilterAndTheSearch(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	match := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada Okafor"})
	f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada Bello"})
	f.Host.AddGuest(f.Event, JSON{"name": "Obi Okafor"})

	actual := apiclient.Decode[api.GuestIDList](f.Host.Get(f.BuildPath("/guests/ids?filter=accepted&search=okafor")))

	assert.Equal(t, []uuid.UUID{match.ID}, actual.GuestIds)
}
