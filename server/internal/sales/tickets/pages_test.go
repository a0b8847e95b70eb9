package tickets_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
)

func (f fixture) buildSalesPath() string {
	return "/e/" + f.Event.ID.String() + "/tickets"
}

func (f fixture) buildFormPath() string {
	return f.buildSalesPath() + "/" + f.tier.ID.String()
}

func (f fixture) submitOrderForm(idempotencyKey, phone string) apiclient.Response {
	form := url.Values{"idempotencyKey": {idempotencyKey}, "buyerName": {"Emeka <Okafor>"}, "buyerPhone": {phone}}
	return f.Public.PostForm(f.buildFormPath()+"?quantity=2", form)
}

func TestSalesPageShowsWhyATierIsNotOnSale(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, apiclient.JSON{"quantity": 1})
	f.buyTickets(nil)
	f.Host.CreateTicketTier(f.Event, apiclient.JSON{"salesStart": f.Clock.Now().Add(time.Hour)})
	f.Host.CreateTicketTier(f.Event, apiclient.JSON{"salesEnd": f.Clock.Now().Add(-time.Hour)})

	html := string(f.Public.Get(f.buildSalesPath()).RequireSuccess().Body)

	for _, expected := range []string{"Sold out", "Sales start", "Sales ended"} {
		assert.Contains(t, html, expected)
	}
	assert.NotContains(t, html, ">Continue<")
}

func TestSalesPageOfAPrivateEventNeedsAnInvitationLink(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	f.updateEvent(apiclient.JSON{"visibility": "private"})

	assert.Equal(t, http.StatusNotFound, f.Public.Get(f.buildSalesPath()).Status)
	assert.Equal(t, http.StatusOK, f.Public.Get("/i/"+f.inviteGuest()+"/tickets").Status)
}

func TestOrderFormRefusesAQuantityOutOfRange(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	for _, quantity := range []string{"-1", "0", "999999999"} {
		assert.Equal(t, http.StatusBadRequest, f.Public.Get(f.buildFormPath()+"?quantity="+quantity).Status)
	}
}

func TestRefusedOrderFormKeepsItsInput(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)

	html := string(f.submitOrderForm(uuid.NewString(), "0803").Body)

	assert.Contains(t, html, "Enter a full phone number")
	assert.Contains(t, html, `value="Emeka &lt;Okafor&gt;"`)
}

func TestCancelledCheckoutKeepsTheContactsOfTenAttendees(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	formPath, form := f.buildFormPath()+"?quantity=10", buildOrderForm()
	for index, name := range []string{
		"Oluwaseun Adeyemi", "Chukwuemeka Nwosu", "Hauwa Abdullahi", "Temitope Balogun", "Ifeoma Okonkwo",
		"Babatunde Fashola", "Zainab Danjuma", "Eseoghene Akpomudje", "Yetunde Ogunleye", "Aniekan Udofia",
	} {
		form.Set(fmt.Sprint("attendeeNames.", index), name)
		form.Set(fmt.Sprint("attendeeContacts.", index), strings.ToLower(strings.ReplaceAll(name, " ", "."))+"@example.com")
	}

	browser := f.Public.WithCookies(f.Public.PostForm(formPath, form))

	assert.Equal(t, 10, strings.Count(string(browser.Get(formPath).Body), `@example.com"`))
}

func TestOrderFormSubmittedTwiceStartsOneCheckout(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	idempotencyKey := uuid.NewString()

	first, second := f.submitOrderForm(idempotencyKey, buyerPhone), f.submitOrderForm(idempotencyKey, buyerPhone)

	assert.Equal(t, http.StatusSeeOther, second.Status)
	assert.Equal(t, first.Header.Get("Location"), second.Header.Get("Location"))
}

func TestOrderPageShowsARefundedPassWithoutItsCode(t *testing.T) {
	t.Parallel()
	f := startWithTier(t, nil)
	checkout := f.buyTickets(nil)
	f.refundFirstTicket()

	html := string(f.Public.Get("/p/" + checkout.PaymentID.String() + "/tickets").Body)

	assert.Contains(t, html, "Refunded")
	assert.NotContains(t, html, `class="qr-code"`)
}
