package questions_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func (f fixture) postLinkReply(meal string) apiclient.Response {
	link := apiclient.Decode[api.InviteLinkPage](f.Host.Get(f.BuildPath("/invite-links"))).Items[0]
	return f.Public.PostForm(link.URL, url.Values{
		"idempotencyKey": {uuid.NewString()}, "name": {"Hauwa Yakubu"}, "contact": {testserver.GuestPhone}, "rsvp": {"accepted"},
		f.getMealField(): {meal},
	})
}

func TestInvitationPageKeepsTypedAnswersAfterARefusal(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	song := f.Host.CreateQuestion(f.Event, JSON{"kind": "text"})

	response := f.Public.PostForm(f.AddGuest().InviteURL, url.Values{
		"rsvp": {"accepted"}, "partySize": {"2"}, "answers." + song.ID.String(): {"Sweet Mother"},
	})

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.Regexp(t, `(?s)value="2" selected.*Please answer.*value="Sweet Mother"`, string(response.Body))
}

func TestInvitationPageStillOffersTheGuestsWithdrawnChoice(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)
	guest := f.addAnsweringGuest("Adé", 1, f.chooseMeal("Amala"))

	f.updateMeal(JSON{"choices": []string{"Eba", "Suya"}}).RequireSuccess()

	assert.Contains(t, f.GetPage(guest.InviteURL), `value="Amala" checked`)
}

func TestInviteLinkPageRecordsAnswers(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	f.postLinkReply("Amala")

	assert.Equal(t, f.chooseMeal("Amala"), f.Host.ListGuests(f.Event, "")[0].Answers)
}

func TestInviteLinkPageAddsNoGuestWithoutARequiredAnswer(t *testing.T) {
	t.Parallel()
	f := startWithQuestion(t)

	assert.Contains(t, string(f.postLinkReply("").Body), "Please answer")
	assert.Empty(t, f.Host.ListGuests(f.Event, ""))
}
