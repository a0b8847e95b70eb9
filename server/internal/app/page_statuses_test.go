package app_test

import (
	"net/http"
	"net/url"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/app"
)

// guestPage classifies a route by the action that decides whether it works.
type guestPage struct {
	route  string
	action api.EventAction
	// isHiddenUntilPublished expects 404, and no reason, while guests may not know of the event.
	isHiddenUntilPublished bool
}

var guestPages = []guestPage{
	{"GET /i/:token", api.EventActionReply, true},
	{"POST /i/:token", api.EventActionReply, true},
	{"POST /i/:token/answers", api.EventActionReply, true},
	{"GET /i/:token/calendar.ics", api.EventActionShowToGuests, true},
	{"GET /i/:token/pass.png", api.EventActionScan, true},
	{"GET /i/:token/spray", api.EventActionSpray, true},
	{"GET /i/:token/gifts", api.EventActionGive, true},
	{"GET /i/:token/tickets", api.EventActionSellTickets, true},
	{"GET /i/:token/tickets/:tierId", api.EventActionSellTickets, true},
	{"POST /i/:token/tickets/:tierId", api.EventActionSellTickets, true},
	{"GET /i/:token/shop", api.EventActionSellProducts, true},
	{"POST /i/:token/shop", api.EventActionSellProducts, true},
	{"POST /i/:token/shop/selection", api.EventActionShowToGuests, true},
	{"GET /d/:token", api.EventActionSellTickets, true},
	{"GET /j/:token", api.EventActionRequest, true},
	{"POST /j/:token", api.EventActionRequest, true},
	{"GET /j/:token/calendar.ics", api.EventActionShowToGuests, true},
	{"GET /e/:id", api.EventActionRequest, true},
	{"GET /e/:id/calendar.ics", api.EventActionShowToGuests, true},
	{"GET /e/:id/request", api.EventActionRequest, true},
	{"POST /e/:id/request", api.EventActionRequest, true},
	{"GET /e/:id/spray", api.EventActionSpray, true},
	{"GET /e/:id/gifts", api.EventActionGive, true},
	{"GET /e/:id/shop", api.EventActionSellProducts, true},
	{"POST /e/:id/shop", api.EventActionSellProducts, true},
	{"POST /e/:id/shop/selection", api.EventActionShowToGuests, true},
	{"GET /e/:id/tickets", api.EventActionSellTickets, true},
	{"GET /e/:id/tickets/:tierId", api.EventActionSellTickets, true},
	{"POST /e/:id/tickets/:tierId", api.EventActionSellTickets, true},
	{"GET /cards/:token", api.EventActionInvite, false},
	{"GET /g/:token", api.EventActionScan, false},
	{"GET /s/:slug", api.EventActionSpray, false},
	{"POST /s/:slug", api.EventActionSpray, false},
	{"GET /s/:slug/gifts", api.EventActionGive, false},
	{"GET /s/:slug/funds/:fundId", api.EventActionGive, true},
	{"POST /s/:slug/funds/:fundId", api.EventActionGive, true},
	{"GET /s/:slug/items/:itemId", api.EventActionGive, true},
	{"POST /s/:slug/items/:itemId", api.EventActionGive, true},
	{"GET /pledge/:token", api.EventActionCreditGifts, true},
	{"POST /pledge/:token", api.EventActionCreditGifts, true},
	{"GET /o/:token", api.EventActionSettleOrders, false},
	{"POST /o/:token", api.EventActionSettleOrders, false},
	{"GET /p/:id/order", api.EventActionSettleOrders, false},
	{"GET /c/:key", api.EventActionSettleOrders, false},
	{"GET /c/:key/code.png", api.EventActionSettleOrders, false},
	{"GET /b/:token", api.EventActionSpray, false},
	{"GET /m/:token", api.EventActionSpray, false},
	{"GET /m/:token/content", api.EventActionSpray, false},
	{"POST /m/:token/rounds/:roundId/start", api.EventActionSpray, false},
	{"GET /p/:paymentId", api.EventActionIssueTickets, false},
	{"GET /p/:paymentId/cancel", api.EventActionIssueTickets, false},
	{"GET /p/:paymentId/return", api.EventActionIssueTickets, false},
	{"GET /p/:id/tickets", api.EventActionScan, false},
	{"GET /i/:token/transfer", api.EventActionScan, false},
	{"POST /i/:token/transfer", api.EventActionScan, false},

	// These work in every status.
	{route: "GET /p/:id/notes"},
	{route: "POST /p/:id/notes"},
	{route: "GET /b/:token/qr-code"},
	{route: "POST /m/:token/marks"},
	{route: "POST /m/:token/rounds/:roundId/end"},
	{route: "GET /table-cards/:token"},
	{route: "GET /guest-lists/:token"},
	{route: "GET /t/:id"},
	{route: "GET /closing-accounts/:token"},
}

// eventlessPaths belong to no event.
var eventlessPaths = []string{"/static/*", "/account/delete", "/unsubscribe/:token"}

// eventPhase is a stored status, and the start of an 8-hour event relative to now.
type eventPhase struct {
	status           api.EventStatus
	isCancelledDraft bool
	startOffset      time.Duration
}

var eventPhases = map[string]eventPhase{
	"draft":           {api.EventStatusDraft, false, time.Hour},
	"published":       {api.EventStatusPublished, false, time.Hour},
	"live":            {api.EventStatusLive, false, -time.Hour},
	"overtime":        {api.EventStatusLive, false, -13 * time.Hour},
	"ended":           {api.EventStatusEnded, false, -time.Hour},
	"expired":         {api.EventStatusEnded, false, -31 * 24 * time.Hour},
	"cancelled":       {api.EventStatusCancelled, false, time.Hour},
	"cancelled draft": {api.EventStatusCancelled, true, time.Hour},
}

func TestEveryGuestPageIsClassified(t *testing.T) {
	t.Parallel()
	for _, route := range app.ListPageRoutes() {
		if route.Method == http.MethodHead || slices.Contains(eventlessPaths, route.Path) {
			continue
		}
		name := route.Method + " " + route.Path
		isClassified := slices.ContainsFunc(guestPages, func(page guestPage) bool { return page.route == name })
		assert.True(t, isClassified, "%s is in neither guestPages nor eventlessPaths", name)
	}
}

func TestEveryGuestPageWorksOrGivesTheReason(t *testing.T) {
	t.Parallel()
	for name, phase := range eventPhases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			parameters := createPageResources(f)
			event := storePhase(t, f, phase)

			for _, page := range guestPages {
				response := requestPage(f, parameters.Replace(page.route))

				hasReason := strings.Contains(string(response.Body), event.Restriction.Reason)
				switch {
				case page.action == "" || slices.Contains(event.AllowedActions, page.action):
					assert.Less(t, response.Status, http.StatusBadRequest, page.route)
					assert.False(t, hasReason, "%s shows a restriction", page.route)
				case page.isHiddenUntilPublished && !slices.Contains(event.AllowedActions, api.EventActionShowToGuests):
					assert.Equal(t, http.StatusNotFound, response.Status, page.route)
				default:
					assert.True(t, hasReason, "%s (status %d) does not say %q", page.route, response.Status, event.Restriction.Reason)
				}
			}
		})
	}
}

// createPageResources creates what each page shows, and returns the values of the routes' parameters.
func createPageResources(f testserver.EventFixture) *strings.Replacer {
	f.UpdateEvent(apiclient.JSON{"visibility": "public"})
	guest, tier, config := f.AddAcceptedGuest(), f.Host.CreateTicketTier(f.Event, nil), f.Host.GetSprayConfig(f.Event)
	paidOrder := f.Public.OrderTickets(tier, nil)
	f.PayCheckout(paidOrder)
	cards := apiclient.Decode[api.AccessCardLink](f.Host.Post(f.BuildPath("/access-cards"), apiclient.JSON{}))
	tableCards := apiclient.Decode[api.SignTableCardsLink200JSONResponse](f.Host.Post(f.BuildPath("/spray-config/table-cards"), nil))
	guestList := apiclient.Decode[api.PrintedListLink](f.Host.Post(f.BuildPath("/seating/print-link"), apiclient.JSON{"order": "name"}))
	shop := f.OpenShop()
	owingOrder, orderCheckout := shop.PayPartOfOrder()
	return strings.NewReplacer(
		"/i/:token/transfer", f.Public.ListPasses(paidOrder)[0].InviteURL+"/transfer",
		"/shop/selection", "/shop/selection",
		"/shop", "/shop?basket="+shop.Product.Variants[0].ID.String()+"_1",
		"/o/:token", owingOrder.OrderURL,
		"/c/:key", *owingOrder.CollectionURL,
		":id/order", orderCheckout.PaymentID.String()+"/order",
		"/i/:token", guest.InviteURL,
		"/j/:token", f.Host.ListInviteLinks(f.Event)[0].URL,
		"/d/:token", f.Host.CreateDiscountCode(f.Event, apiclient.JSON{"percentOff": 20}).URL,
		"/e/:id", "/e/"+f.Event.ID.String(),
		"/t/:id", "/t/"+f.Event.ID.String(),
		"/g/:token", f.Host.CreateGateCode(f.Event, nil).URL,
		"/pledge/:token", f.Host.CreatePledge(f.Event, api.PledgeInput{DisplayName: "Tola", AmountKobo: 5_000_00}).PayURL,
		"/b/:token", config.BigScreenURL,
		"/m/:token", f.Host.IssueMcLink(f.Event),
		":roundId", f.Host.CreateRound(f.Event, "Everybody").ID.String(),
		"/cards/:token", cards.URL,
		"/table-cards/:token", tableCards.URL,
		"/guest-lists/:token", guestList.URL,
		"/closing-accounts/:token", f.Host.SignClosingAccountURL(f.Event),
		":id/tickets", paidOrder.PaymentID.String()+"/tickets",
		":id/notes", f.PaySpray(nil).PaymentID.String()+"/notes",
		":paymentId", f.Public.OrderTickets(tier, nil).PaymentID.String(),
		":slug", config.PublicSlug,
		":tierId", tier.ID.String(),
		":fundId", f.Host.CreateFund(f.Event, nil).ID.String(),
		":itemId", f.Host.CreateRegistryItem(f.Event, nil).ID.String(),
	)
}

// storePhase writes the row, because no event returns to a draft and advancing the clock would expire the print links.
func storePhase(t *testing.T, f testserver.EventFixture, phase eventPhase) api.Event {
	t.Helper()
	startAt := f.Clock.Now().Add(phase.startOffset)
	require.NoError(t, f.DB.Exec("UPDATE events SET status = ?, is_cancelled_draft = ?, start_at = ?, end_at = ?",
		phase.status, phase.isCancelledDraft, startAt, startAt.Add(8*time.Hour)).Error)
	return apiclient.Decode[api.Event](f.Host.Get(f.BuildPath("")))
}

// requestPage follows the redirect of a GET, and sends a POST with a valid value for the fields of every form.
func requestPage(f testserver.EventFixture, route string) apiclient.Response {
	method, target, _ := strings.Cut(route, " ")
	if method == http.MethodGet {
		response := f.Public.Get(target)
		if response.Status == http.StatusSeeOther {
			return f.Public.Get(response.Header.Get("Location"))
		}
		return response
	}
	return f.Public.PostForm(target, url.Values{
		"idempotencyKey": {uuid.NewString()}, "rsvp": {"accepted"}, "amount": {"1000"}, "thrownCount": {"1"}, "giftIds": {uuid.NewString()},
		"name": {"Bísí"}, "contact": {"08035550000"}, "buyerName": {"Bísí"}, "buyerPhone": {"08035550000"},
		uuid.NewString(): {"1"}, // The shop names each quantity by its variant's id.
	})
}
