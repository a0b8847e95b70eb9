package accounts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestDeletionErasesTheAnswersOfRepliesAndOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	user := f.CreateAccount()
	answers := apiclient.BuildAnswers(f.Host.CreateQuestion(f.Event, apiclient.JSON{"kind": "text"}), "Groundnut allergy")
	guest := f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": user.User.Phone})
	user.RecordRsvp(guest, apiclient.JSON{"rsvp": "accepted", "answers": answers}).RequireSuccess()
	f.PayCheckout(user.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), apiclient.JSON{
		"buyerPhone": user.User.Phone, "attendeeAnswers": []api.Answers{answers},
	}))
	require.Contains(t, dumpDatabase(t, f), "Groundnut")

	user.Delete("/me").RequireSuccess()

	assert.NotContains(t, dumpDatabase(t, f), "Groundnut")
}

func TestHostsDeletionErasesQuestionsAndAnswers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	question := f.Host.CreateQuestion(f.Event, nil)
	f.Host.UpdateGuest(f.AddGuest(), apiclient.JSON{"answers": apiclient.BuildAnswers(question, "Amala")})
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.NotContains(t, dumpDatabase(t, f), "Amala")
}
