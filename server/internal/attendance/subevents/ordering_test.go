package subevents_test

import (
	"cmp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	readerEmail   = "ada@example.com"
	birthdayTitle = "Birthday"
)

// startWithBirthday adds a second event between the engagement and the reception. Both are public, and both invite readerEmail.
func startWithBirthday(t *testing.T, groupName string) testserver.SubEventFixture {
	f := testserver.StartWithSubEvents(t)
	f.UpdateEvent(JSON{"visibility": "public"})
	birthday := apiclient.Decode[api.Event](f.Host.Post("/events", JSON{
		"title": birthdayTitle, "type": "birthday", "venue": "Yaba", "visibility": "public",
		"startAt": f.Event.StartAt.Add(-time.Hour), "endAt": f.Event.EndAt,
	}))
	f.Host.Post(apiclient.BuildEventPath(birthday, "/publish"), nil).RequireSuccess()
	for _, event := range []api.Event{f.Event, birthday} {
		f.Host.AddAcceptedGuest(event, JSON{"name": "Ada", "email": readerEmail, "groupName": groupName})
	}
	return f
}

// listEventTitles reads path in pages of one item, so that the order also depends on the cursor.
func listEventTitles(reader apiclient.Account, path string) (titles []string) {
	type page struct {
		// Discover lists events, and an invitation holds one.
		Items []struct {
			Title string
			Event api.Event
		}
		NextCursor string
	}
	for query := "?limit=1"; ; {
		current := apiclient.Decode[page](reader.Get(path + query))
		titles = append(titles, cmp.Or(current.Items[0].Title, current.Items[0].Event.Title))
		if current.NextCursor == "" {
			return titles
		}
		query = "?limit=1&cursor=" + current.NextCursor
	}
}

func TestDiscoverOrderIgnoresAPrivateSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithBirthday(t, "Friends")

	assert.Equal(t, []string{birthdayTitle, f.Event.Title}, listEventTitles(f.CreateAccount(), "/discover"))
}

func TestInvitationOrderIgnoresAnotherGroupsSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithBirthday(t, "Friends")

	assert.Equal(t, []string{birthdayTitle, f.Event.Title}, listEventTitles(f.SignIn(readerEmail), "/invitations"))
}

func TestInvitationOrderFollowsTheGuestsFirstSubEvent(t *testing.T) {
	t.Parallel()
	f := startWithBirthday(t, "Family")

	assert.Equal(t, []string{f.Event.Title, birthdayTitle}, listEventTitles(f.SignIn(readerEmail), "/invitations"))
}
