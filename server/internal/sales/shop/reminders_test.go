package shop_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/notify"
)

const reminderText = "Pay here:"

func addUnpaidOrder(f testserver.ShopFixture, overrides apiclient.JSON) api.ShopOrder {
	return f.Host.AddShopOrder(f.Event, apiclient.BuildBasket(f.Product, 1), overrides)
}

func postReminder(f testserver.ShopFixture, order api.ShopOrder) apiclient.Response {
	return f.Host.Post(apiclient.BuildShopOrderPath(order, "/reminders"), nil)
}

func TestReminderFitsTheBalanceAndLinkInOneSMS(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.UpdateEvent(apiclient.JSON{"title": "Ìgbéyàwó Olúwadámilọ́lá àti Olúwafúnmiláyọ̀ Ọláòṣebìkan ní Ìbàdàn àti ní Èkó"})
	order, _ := f.PayPartOfOrder()

	postReminder(f, order).RequireSuccess()

	body := listBuyerMessages(f, reminderText)[0]
	assert.Contains(t, body, "Order 1001 has N42,000 left to pay. Pay here: "+order.OrderURL)
	assert.Equal(t, 1, notify.CountSegments(body))
	assert.Equal(t, api.MessageStatusSent, f.Host.GetShopOrder(order).LastReminder.Status)
}

func TestOrderIsRemindedOnceADay(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := addUnpaidOrder(f, nil)
	postReminder(f, order).RequireSuccess()
	f.WaitForDeliveries()

	assert.Equal(t, "already_reminded", postReminder(f, order).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "nobody_to_remind", f.Host.Post(f.BuildPath("/shop-reminders"), nil).RequireError(http.StatusConflict).Code)
	f.Clock.Advance(24 * time.Hour)
	postReminder(f, order).RequireSuccess()
}

func TestSimultaneousRemindersSendOneMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	addUnpaidOrder(f, nil)

	var requests sync.WaitGroup
	for range 4 {
		requests.Go(func() { f.Host.Post(f.BuildPath("/shop-reminders"), nil) })
	}
	requests.Wait()

	assert.Len(t, listBuyerMessages(f, reminderText), 1)
}

func TestReplayedReminderSucceedsAndSendsNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	addUnpaidOrder(f, nil)
	client := f.Host.WithHeader("Idempotency-Key", uuid.NewString())

	client.Post(f.BuildPath("/shop-reminders"), nil).RequireSuccess()
	client.Post(f.BuildPath("/shop-reminders"), nil).RequireSuccess()

	assert.Len(t, listBuyerMessages(f, reminderText), 1)
}

func TestReminderNeedsABalanceAndAContact(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	paid, _ := f.PayOrder(nil)

	assert.Equal(t, "nothing_owed", postReminder(f, paid).RequireError(http.StatusConflict).Code)
	assert.Equal(t, "no_contact", postReminder(f, addUnpaidOrder(f, apiclient.JSON{"buyerPhone": ""})).RequireError(http.StatusConflict).Code)
}

func TestReminderPreviewDividesTheOwingOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.PayOrder(nil)
	addUnpaidOrder(f, nil)
	addUnpaidOrder(f, apiclient.JSON{"buyerPhone": ""})
	addUnpaidOrder(f, apiclient.JSON{"buyerPhone": "", "payerEmail": "bisi@example.com"})
	postReminder(f, addUnpaidOrder(f, nil)).RequireSuccess()

	actual := apiclient.Decode[api.ShopReminderPreview](f.Host.Get(f.BuildPath("/shop-reminders")))

	assert.Positive(t, actual.RemainingSmsCount)
	actual.RemainingSmsCount = 0
	assert.Equal(t, api.ShopReminderPreview{OwingCount: 4, ReachedCount: 2, AlreadyRemindedCount: 1, UnreachableCount: 1, SmsCount: 1, EmailCount: 1}, actual)
}

func TestDelayedReminderIsDroppedOnceTheOrderIsPaid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := addUnpaidOrder(f, nil)
	f.Outbox.SetUnavailableRecipients(*order.BuyerPhone)
	postReminder(f, order).RequireSuccess()
	f.WaitForAttempts()

	f.Host.PostOrderCash(order, order.OwedKobo).RequireSuccess()
	f.Outbox.SetUnavailableRecipients()
	f.RetryMessagesAfter(2 * time.Hour)

	assert.Equal(t, api.MessageStatusStale, f.Host.GetShopOrder(order).LastReminder.Status)
}
