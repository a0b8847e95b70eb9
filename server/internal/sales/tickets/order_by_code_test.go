package tickets_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

// requestCode submits the first step of a visitor's free order, and returns the form of the second.
func (f fixture) requestCode() url.Values {
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "buyerName": {"Emeka"}, "contact": {"emeka@example.com"}}
	f.Public.PostForm(f.buildFormPath(), form).RequireSuccess()
	form.Set("code", f.Outbox.FindCode("emeka@example.com"))
	return form
}

func TestVisitorGetsAFreeTicketByVerifyingACode(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})

	f.Public.PostForm(f.buildFormPath(), f.requestCode())

	holders := f.Host.ListGuests(f.Event, "")
	require.Len(t, holders, 1)
	assert.Equal(t, new("emeka@example.com"), holders[0].Email)
}

func TestWrongCodeGivesNoFreeTicket(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0})
	form := f.requestCode()
	form.Set("code", "wrong")

	response := f.Public.PostForm(f.buildFormPath(), form)

	assert.Contains(t, string(response.Body), `role="alert"`)
	assert.Zero(t, f.CountRows("tickets"))
}

func TestCodeSubmittedTwiceLeadsToTheSameOrder(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0, "quantity": 1})
	form := f.requestCode()

	first, second := f.Public.PostForm(f.buildFormPath(), form), f.Public.PostForm(f.buildFormPath(), form)

	assert.Equal(t, http.StatusSeeOther, second.Status)
	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
}

func TestVerifiedContactHasOneAllowanceAcrossCodes(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"priceKobo": 0, "quantity": 20})
	f.Public.PostForm(f.buildFormPath(), f.requestCode())
	f.waitForMessage("emeka@example.com", "This pass admits")
	f.Clock.Advance(time.Minute)

	response := f.Public.PostForm(f.buildFormPath()+"?quantity=10", f.requestCode())

	assert.Contains(t, string(response.Body), "at most 10")
}
