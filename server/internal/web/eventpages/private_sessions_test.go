package eventpages_test

import (
	"fmt"
	"maps"
	"net/url"
	"regexp"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

type JSON = apiclient.JSON

// privateDetails matches the title, the venue, the schedule item and each format of the day of the private sub-event.
var privateDetails = regexp.MustCompile(`Ìdána|Kúforíjì|Dowry|Tue(sday,?)? 19|2027-?01-?19`)

// privacyFixture is a public event with a private sub-event, to which none of its guests is invited.
type privacyFixture struct {
	testserver.EventFixture
	account apiclient.Account
	// guests holds an invited guest, an accepted one who is account, and an approved request.
	guests []api.Guest
	link   api.InviteLink
	tier   api.TicketTier
	order  api.Checkout
	// shopOrder owes its whole total.
	shopOrder api.ShopOrder
}

func startPrivacyFixture(t *testing.T) privacyFixture {
	f := privacyFixture{EventFixture: testserver.StartWithEvent(t)}
	startAt := time.Date(2027, time.January, 19, 11, 0, 0, 0, clock.WAT)
	f.UpdateEvent(JSON{"visibility": "public", "startAt": startAt.AddDate(0, 0, 4), "endAt": startAt.AddDate(0, 0, 5)})
	private := f.Host.CreateSubEvent(f.Event, JSON{
		"title": "Ìdána", "venue": "Kúforíjì Compound", "startAt": startAt, "endAt": startAt.Add(time.Hour), "groupNames": []string{"Family"},
	})
	f.UpdateEvent(JSON{"schedule": []JSON{{"time": startAt, "label": "Dowry", "subEventId": private.ID}}})

	f.account, f.link, f.tier = f.SignIn("ada@example.com"), f.Host.ListInviteLinks(f.Event)[0], f.Host.CreateTicketTier(f.Event, nil)
	f.Public.PostLinkReply(f.link, JSON{"email": "hauwa@example.com"}).RequireSuccess()
	f.order = f.Public.OrderTickets(f.tier, JSON{"payerEmail": "emeka@example.com"})
	f.PayCheckout(f.order)
	f.shopOrder = f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Host.CreateProduct(f.Event, nil), 1), JSON{"payerEmail": "emeka@example.com"})
	f.UpdateEvent(JSON{"requireApproval": true})
	request := apiclient.Decode[api.Guest](f.SignIn("musa@example.com").RequestAttendance(f.Event))
	f.guests = []api.Guest{
		f.Host.AddGuest(f.Event, JSON{"name": "Bola", "phone": testserver.GuestPhone, "email": "bola@example.com"}),
		f.Host.AddAcceptedGuest(f.Event, JSON{"name": "Ada", "email": "ada@example.com"}),
		f.Host.UpdateGuest(request, JSON{"rsvp": "accepted"}),
	}
	return f
}

// readOutputs returns, by path, the responses, pages and files that the guests and a visitor can open.
func (f privacyFixture) readOutputs() map[string]string {
	eventID, orderID := f.Event.ID.String(), f.order.PaymentID.String()
	paths := []string{
		"/e/" + eventID, "/e/" + eventID + "/calendar.ics", "/e/" + eventID + "/request", "/e/" + eventID + "/tickets",
		"/e/" + eventID + "/shop", f.guests[0].InviteURL + "/shop?basket=" + f.shopOrder.Lines[0].VariantID.String() + "_1",
		f.shopOrder.OrderURL, *f.shopOrder.CollectionURL,
		f.link.URL, f.link.URL + "/calendar.ics", "/invite-links/" + f.link.Token,
		"/p/" + orderID, "/p/" + orderID + "/tickets", "/payments/" + orderID, "/ticket-orders/" + orderID,
		apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), JSON{})).URL,
	}
	discount := f.Host.CreateDiscountCode(f.Event, JSON{"percentOff": 20})
	paths = append(paths, "/discount-links/"+discount.Token, "/e/"+eventID+"/tickets?discountCode="+discount.Token)
	for _, guest := range f.guests {
		paths = append(paths, apiclient.BuildInvitationPath(guest), guest.InviteURL, guest.InviteURL+"/calendar.ics",
			guest.InviteURL+"/tickets", guest.InviteURL+"/tickets/"+f.tier.ID.String()+"?quantity=1")
	}

	outputs := map[string]string{}
	for _, path := range paths {
		outputs[path] = f.GetPage(path)
	}
	for _, path := range []string{"/invitations", "/discover", "/discover/" + eventID, f.BuildPath(""), f.BuildPath("/ticket-catalog")} {
		outputs[path] = string(f.account.Get(path).RequireSuccess().Body)
	}
	transferURL := f.Public.ListPasses(f.order)[0].InviteURL + "/transfer"
	outputs[transferURL] = f.GetPage(transferURL)
	outputs["reply"] = string(f.Public.RecordRsvp(f.guests[1], JSON{"rsvp": "accepted"}).RequireSuccess().Body)
	return outputs
}

// sendMessages sends the remaining kinds of message, the cancellation last, and returns the text of all by a description.
func (f privacyFixture) sendMessages() map[string]string {
	invited := f.guests[0]
	queue := f.Host.StartInvitationQueue(f.Event, JSON{})
	outputs := map[string]string{
		"share text": f.link.ShareText, "queue template": queue.Message, "queue entry": queue.Next.Text,
	}
	for _, channel := range []string{"sms", "email"} {
		f.Host.Post(f.BuildPath("/invitations"), JSON{"channel": channel, "guestIds": []uuid.UUID{invited.ID}}).RequireSuccess()
		f.Host.CreateAnnouncement(f.Event, JSON{"channel": channel})
		f.WaitForDeliveries()
	}
	f.Host.Post(f.BuildPath("/shop-reminders"), nil).RequireSuccess()
	f.Host.SetReminder(f.Event, api.ReminderKindDayBefore, true).RequireSuccess()
	for _, day := range []int{18, 22} {
		f.AdvanceClockTo(time.Date(2027, time.January, day, 10, 0, 0, 0, clock.WAT))
		f.RunSweeps()
		f.WaitForDeliveries()
	}
	f.Public.PostOwnTicketTransfer(f.Public.ListPasses(f.order)[0].InviteURL, JSON{"contact": "zainab@example.com"}).RequireSuccess()
	f.WaitForDeliveries()
	f.CancelEvent()
	f.RunSweeps()
	f.WaitForDeliveries()

	for _, recipient := range []string{testserver.GuestPhone, "bola@example.com", "ada@example.com", "musa@example.com", "hauwa@example.com", "emeka@example.com", "zainab@example.com"} {
		f.WaitForMessage(recipient)
		for index, message := range f.Outbox.ListMessages(recipient) {
			outputs[fmt.Sprintf("message %d to %s", index, recipient)] = message.Subject + message.Body + message.HTML
		}
	}
	return outputs
}

func TestPrivateSubEventReachesNobodyWhoIsNotInvitedToIt(t *testing.T) {
	t.Parallel()
	f := startPrivacyFixture(t)

	outputs := f.readOutputs()
	maps.Copy(outputs, f.sendMessages())

	leakBySource := map[string]string{}
	for source, output := range outputs {
		if leak := privateDetails.FindString(output); leak != "" {
			leakBySource[source] = leak
		}
	}
	assert.Empty(t, leakBySource)
}

func TestBuyerVerificationNamesNoPrivateSubEvent(t *testing.T) {
	t.Parallel()
	f := startPrivacyFixture(t)
	f.UpdateEvent(JSON{"requireApproval": false})
	tier := f.Host.CreateTicketTier(f.Event, JSON{"name": "Late entry", "quantity": 60})
	for range 2 {
		f.Public.OrderTickets(tier, JSON{"quantity": 10})
	}
	form := url.Values{"idempotencyKey": {uuid.NewString()}, "buyerName": {"Ngozi Eze"}, "buyerPhone": {"0803 555 0101"}}

	page := string(f.Public.PostForm("/e/"+f.Event.ID.String()+"/tickets/"+tier.ID.String(), form).Body)

	assert.Contains(t, page, "Confirm it’s you")
	assert.NotRegexp(t, privateDetails, page)
}

func TestPrivateSubEventReachesItsGuestWhole(t *testing.T) {
	t.Parallel()
	f := startPrivacyFixture(t)

	page := f.GetPage(f.Host.AddGuest(f.Event, JSON{"name": "Tolu", "groupName": "Family"}).InviteURL)

	assert.Subset(t, privateDetails.FindAllString(page, -1), []string{"Ìdána", "Kúforíjì", "Dowry", "Tue 19"})
}
