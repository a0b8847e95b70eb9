package seating_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func startWithPrintableGuests(t *testing.T) testserver.EventFixture {
	f := testserver.StartWithEvent(t)
	f.Host.ImportGuests(f.Event, "Name,Table,Group\nZainab Bello,2,Choir\nÉmeka Okafor,10,\nBisi Shittu,,\n")
	f.Host.UpdateGuest(f.AddGuest(), JSON{"rsvp": "declined"})
	return f
}

func signListLink(f testserver.EventFixture, input JSON) string {
	return apiclient.Decode[api.PrintedListLink](f.Host.Post(f.BuildPath("/seating/print-link"), input)).URL
}

func TestListByNameIsAlphabetical(t *testing.T) {
	t.Parallel()
	f := startWithPrintableGuests(t)

	assert.Regexp(t, "(?s)Bisi Shittu.*Émeka Okafor.*Zainab Bello", f.GetPage(signListLink(f, JSON{"order": "name"})))
}

func TestListByTableEndsWithTheUnseated(t *testing.T) {
	t.Parallel()
	f := startWithPrintableGuests(t)

	assert.Regexp(t, "(?s)Table 2.*Zainab.*Table 10.*Émeka.*Unseated.*Bisi", f.GetPage(signListLink(f, JSON{"order": "table"})))
}

func TestListLeavesOutADeclinedGuest(t *testing.T) {
	t.Parallel()
	f := startWithPrintableGuests(t)

	assert.NotContains(t, f.GetPage(signListLink(f, JSON{"order": "name"})), "Chiamaka")
}

func TestListFollowsTheGroup(t *testing.T) {
	t.Parallel()
	f := startWithPrintableGuests(t)

	assert.Contains(t, f.GetPage(signListLink(f, JSON{"order": "name", "groupName": "Choir"})), "Choir · 1 guest, 1 person")
}

func TestListLinkExpiresAfter15Minutes(t *testing.T) {
	t.Parallel()
	f := startWithPrintableGuests(t)
	url := signListLink(f, JSON{"order": "name"})

	f.Clock.Advance(15 * time.Minute)

	assert.Equal(t, http.StatusForbidden, f.Public.Get(url).Status)
}
