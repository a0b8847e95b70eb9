package tickets_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
)

func buildDiscountedForm(discountToken string) url.Values {
	return url.Values{"idempotencyKey": {uuid.NewString()}, "discountCode": {discountToken}, "buyerName": {"Emeka"}, "buyerPhone": {buyerPhone}}
}

func TestLinkOpensTheTicketsWithItsCodeApplied(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})

	page := f.GetPage(f.Public.Get(code.URL).Header.Get("Location"))

	assert.Contains(t, page, "₦4,000")
}

func TestLinkOfAPrivateEventShowsNothingOfIt(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.updateEvent(apiclient.JSON{"visibility": "private", "title": "Surprise party"})

	page := f.GetPage(code.URL)

	assert.Contains(t, page, "Your code is saved")
	assert.NotContains(t, page, "Surprise party")
}

func TestCodeOfALinkAppliesThroughTheInvitation(t *testing.T) {
	t.Parallel()
	f, code := startWithHiddenTier(t)
	f.updateEvent(apiclient.JSON{"visibility": "private"})
	invitationPath := "/i/" + f.inviteGuest()

	browser := f.Public.WithCookies(f.Public.Get(code.URL))

	assert.Contains(t, string(browser.Get(invitationPath).Body), invitationPath+"/tickets")
	assert.Contains(t, string(browser.Get(invitationPath+"/tickets").Body), "Sponsor")
}

func TestRemovedCodeIsForgotten(t *testing.T) {
	t.Parallel()
	f, _ := startWithCode(t, apiclient.JSON{"percentOff": 20})
	browser := f.Public.WithCookies(f.Public.Get(f.buildSalesPath() + "?discountCode=early"))
	assert.Contains(t, string(browser.Get(f.buildSalesPath()).Body), "EARLY applied")

	removal := browser.Get(f.buildSalesPath() + "?discountCode=")

	assert.Contains(t, removal.Header.Get("Set-Cookie"), "discount="+f.Event.ID.String()+".;")
}

func TestOrderFormShowsTheDiscountedTotal(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})

	assert.Contains(t, f.GetPage(f.buildFormPath()+"?quantity=2&discountCode="+code.Token), "Pay ₦8,000")
}

func TestOrderFormWhoseCodeHasEndedShowsTheReasonAndTheFullPrice(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 20})
	f.updateCode(code, apiclient.JSON{"isArchived": true})

	page := string(f.Public.PostForm(f.buildFormPath(), buildDiscountedForm(code.Token)).Body)

	assert.Contains(t, page, "This code isn’t valid.")
	assert.Contains(t, page, "Pay ₦5,000")
}

func TestFullDiscountSurvivesTheVerificationStep(t *testing.T) {
	t.Parallel()
	f, code := startWithCode(t, apiclient.JSON{"percentOff": 100})
	form := buildDiscountedForm(code.Token)
	form.Set("contact", "emeka@example.com")
	assert.Contains(t, string(f.Public.PostForm(f.buildFormPath(), form).Body), `name="discountCode" value="`+code.Token)
	form.Set("code", f.Outbox.FindCode("emeka@example.com"))

	f.Public.PostForm(f.buildFormPath(), form)

	assert.Equal(t, 1, f.reloadCode().UseCount)
}

func TestFormThatUsedUpTheCodeOfAHiddenTierCanBeSubmittedTwice(t *testing.T) {
	t.Parallel()
	f, code := startWithHiddenTier(t)
	path, form := "/i/"+f.inviteGuest()+"/tickets/"+f.tier.ID.String(), buildDiscountedForm(code.Token)

	first, second := f.Public.PostForm(path, form), f.Public.PostForm(path, form)

	assert.Equal(t, http.StatusSeeOther, second.Status)
	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
}
