package guests_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

const privateNote = "Owes for the aso-ebi"

func TestNoteSurvivesAnotherEdit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.UpdateGuest(f.AddGuest(), JSON{"note": privateNote})

	f.Host.UpdateGuest(guest, JSON{"rsvp": "accepted"})

	assert.Equal(t, new(privateNote), f.Host.ReloadGuest(guest).Note)
}

func TestNoteReachesNeitherTheGuestNorAScanner(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Bisi", "note": privateNote})

	for _, response := range []apiclient.Response{
		f.Public.Get(apiclient.BuildInvitationPath(guest)), f.Public.Get(guest.InviteURL), f.Host.Get(f.BuildPath("/scanner")),
	} {
		assert.Contains(t, string(response.Body), "Bisi")
		assert.NotContains(t, string(response.Body), privateNote)
	}
}

func TestNoteIsErasedWithTheHostsAccount(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "note": privateNote})
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	var notes []string
	require.NoError(t, f.DB.Table("guests").Pluck("note", &notes).Error)
	assert.Equal(t, []string{""}, notes)
}
