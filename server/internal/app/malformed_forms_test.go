package app_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// listValidForms returns, by path, the fields of a submission that each guest form accepts.
func listValidForms(f testserver.EventFixture) map[string]map[string]string {
	f.UpdateEvent(apiclient.JSON{"visibility": "public", "endAt": f.Clock.Now().AddDate(0, 1, 0)})
	sprayPath, eventPath := "/s/"+f.GetSpraySlug(), "/e/"+f.Event.ID.String()
	invitationPath := "/i/" + apiclient.GetInviteToken(f.AddGuest())
	inviteLinkPath := "/j/" + f.Host.ListInviteLinks(f.Event)[0].Token
	fundPath := sprayPath + "/funds/" + f.Host.CreateFund(f.Event, nil).ID.String()
	itemPath := sprayPath + "/items/" + f.Host.CreateRegistryItem(f.Event, apiclient.JSON{"quantity": 100}).ID.String()
	ticketPath := eventPath + "/tickets/" + f.Host.CreateTicketTier(f.Event, apiclient.JSON{"quantity": 1000}).ID.String() + "?quantity=2"
	pledgeURL := f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00}).PayURL
	product := f.Host.CreateProduct(f.Event, apiclient.JSON{"variants": []apiclient.JSON{{"name": "", "priceKobo": 5_000_00, "quantity": 5000}}})
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"allowsPartPayment": true})
	variantID := product.Variants[0].ID.String()
	selectionPath, basketPath := eventPath+"/shop/selection", eventPath+"/shop?basket="+variantID+"_1"
	orderURL := f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(product, 1), nil).OrderURL
	notesPath := "/p/" + f.PaySpray(nil).PaymentID.String() + "/notes"
	answerField := "answers." + f.Host.CreateQuestion(f.Event, apiclient.JSON{"kind": "text"}).ID.String()

	return map[string]map[string]string{
		sprayPath:                   {"amount": "1000", "preset": "", "displayName": "Tola", "anonymous": "", "message": "Congratulations"},
		fundPath:                    {"amount": "", "preset": "5000", "displayName": "Tola", "message": "Congratulations"},
		pledgeURL:                   {"amount": "", "preset": "5000", "displayName": "Tola", "message": "Congratulations"},
		itemPath:                    {"quantity": "1", "displayName": "Tola", "message": "Congratulations", "payerEmail": "tola@example.com"},
		ticketPath:                  {"buyerName": "Tola", "buyerPhone": "08035550199", "payerEmail": "tola@example.com", "attendeeNames.1": "Bísí"},
		selectionPath:               {variantID: "1"},
		basketPath:                  {"buyerName": "Tola", "buyerPhone": "08035550199", "prices": "500000", "change": ""},
		orderURL:                    {"payment": "part", "partAmountKobo": "1000"},
		notesPath:                   {"thrownCount": "1"},
		invitationPath:              {"rsvp": "accepted", "partySize": "2", answerField: "Sweet Mother"},
		inviteLinkPath:              {"name": "Tola", "contact": "08035550198", "rsvp": "accepted", "partySize": "1", "code": ""},
		eventPath + "/request":      {"name": "Tola", "contact": "visitor@example.com", "code": ""},
		invitationPath + "/answers": {answerField: "Ojuelegba"},
		"/account/delete":           {"contact": "user@example.com", "code": ""},
	}
}

// buildForm adds a new idempotency key, without which a checkout form is refused before its fields are read.
func buildForm(fields map[string]string) url.Values {
	form := url.Values{"idempotencyKey": {uuid.NewString()}}
	for name, value := range fields {
		form.Set(name, value)
	}
	return form
}

func TestMalformedFormFieldIsNeverAServerError(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for path, fields := range listValidForms(f) {
		for name := range buildForm(fields) {
			f.Clock.Advance(time.Hour) // No rate limit may answer in place of the parser.
			response := f.Public.PostForm(path, buildForm(fields))
			require.Less(t, response.Status, http.StatusBadRequest, "the valid form of %s is refused", path)

			for _, text := range malformedTexts {
				form := buildForm(fields)
				form.Set(name, text)
				assertNoServerError(t, f.Public.PostForm(path, form), path, name, text)
			}
		}
	}
}
