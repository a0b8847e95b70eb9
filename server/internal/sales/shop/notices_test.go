package shop_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const collectionUpdateText = "New collection details"

// listBuyerMessages delivers what is due, and returns the SMS to the default buyer that contain substring.
func listBuyerMessages(f testserver.ShopFixture, substring string) (bodies []string) {
	f.RunSweeps()
	f.WaitForDeliveries()
	for _, message := range f.Outbox.ListMessages("+2348035550164") {
		if strings.Contains(message.Body, substring) {
			bodies = append(bodies, message.Body)
		}
	}
	return bodies
}

func TestPlacedOrderSendsItsBalanceAndLinkOnce(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	order, _ := f.PayPartOfOrder()

	assert.Len(t, listBuyerMessages(f, "Order 1001 is confirmed. N42,000 is left to pay. Your collection code: "+order.OrderURL), 1)
}

func TestUnpaidCheckoutSendsNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	f.StartOrder(nil)

	assert.Empty(t, listBuyerMessages(f, ""))
}

func TestPaidBalanceIsConfirmed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.WaitForMessage(*order.BuyerPhone)

	f.PayCheckout(f.Public.StartBalancePayment(order, nil))

	assert.Len(t, listBuyerMessages(f, "You've paid N102,000 for order 1001. It's paid in full."), 1)
}

func TestOrderAddedWithCashSendsOneMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)

	addUnpaidOrder(f, apiclient.JSON{"payment": apiclient.JSON{"method": "cash", "amountKobo": 5_000_00}})

	bodies := listBuyerMessages(f, "")
	assert.Len(t, bodies, 1)
	assert.Contains(t, bodies[0], "Order 1001 is confirmed. N40,000 is left to pay.")
}

func TestRecordedAndVoidedCashIsReportedToTheBuyer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order := addUnpaidOrder(f, nil)
	f.WaitForMessage(*order.BuyerPhone)

	cash := apiclient.Decode[api.ShopOrderDetails](f.Host.PostOrderCash(order, 5_000_00)).Payments[0]
	assert.Len(t, listBuyerMessages(f, "You've paid N5,000 for order 1001. N40,000 is left to pay."), 1)

	f.Host.Post(apiclient.BuildShopOrderPath(order, "/recorded-payments/"+cash.ID.String()+"/void"), apiclient.JSON{"reason": "Typo"}).RequireSuccess()
	assert.Len(t, listBuyerMessages(f, "Order 1001 now has no payment. N45,000 is left to pay."), 1)
}

func TestRefundedLineIsReportedWithTheNewBalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()

	f.Host.PostShopRefund(order, api.ShopRefundInput{VariantID: &f.Product.Variants[1].ID}).RequireSuccess()

	assert.Len(t, listBuyerMessages(f, "The host took 1 x Cord lace (Wine) off order 1001. N30,000 is left to pay."), 1)
}

func TestRefundedOrderSeparatesOnlineMoneyFromCash(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	order, _ := f.PayPartOfOrder()
	f.Host.PostOrderCash(order, 10_000_00).RequireSuccess()

	f.Host.PostShopRefund(order, api.ShopRefundInput{}).RequireSuccess()

	expected := "Order 1001 is cancelled. Your N60,000 refund can take up to 10 working days. The host returns the N10,000 that you paid them."
	assert.Len(t, listBuyerMessages(f, expected), 1)
}

func TestEveryBuyerLearnsOfACancelledEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.PayOrder(nil)
	addUnpaidOrder(f, nil)
	f.Host.MarkOrderCollected(addUnpaidOrder(f, nil))

	f.CancelEvent()

	assert.Len(t, listBuyerMessages(f, "This event was cancelled"), 3)
}

func TestEditsOfTheCollectionDetailsSendOneMessageToUncollectedOrders(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	addUnpaidOrder(f, nil)
	f.Host.MarkOrderCollected(addUnpaidOrder(f, nil))

	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionAddress": "14 Bode Thomas"})
	f.RunSweeps()
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionTimes": "Saturdays"})
	f.Clock.Advance(10 * time.Minute)

	bodies := listBuyerMessages(f, collectionUpdateText)
	assert.Len(t, bodies, 1)
	assert.Contains(t, bodies[0], "order 1001: 14 Bode Thomas, Saturdays.")
}

func TestRevertedCollectionDetailsSendNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionTimes": "Saturdays"})
	addUnpaidOrder(f, nil)

	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionTimes": "Sundays"})
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionTimes": "Saturdays"})
	f.Clock.Advance(10 * time.Minute)

	assert.Empty(t, listBuyerMessages(f, collectionUpdateText))
}

func TestCollectionDetailsOfAProductReachOnlyItsBuyers(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	gele := f.Host.CreateProduct(f.Event, apiclient.JSON{"name": "Gele"})
	addUnpaidOrder(f, nil)
	addUnpaidOrder(f, apiclient.JSON{"lines": apiclient.BuildBasket(gele, 1)})

	f.Host.Patch(apiclient.BuildProductPath(gele), apiclient.JSON{"collectionAddress": "Balogun Market"}).RequireSuccess()
	f.Clock.Advance(10 * time.Minute)

	bodies := listBuyerMessages(f, collectionUpdateText)
	assert.Len(t, bodies, 1)
	assert.Contains(t, bodies[0], "order 1002: Balogun Market.")
}

func TestRefusedEditOfTheCollectionDetailsSendsNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.Host.UpdateShopSettings(f.Event, apiclient.JSON{"collectionTimes": "Saturdays"})
	addUnpaidOrder(f, nil)

	f.Host.Patch(apiclient.BuildProductPath(f.Product), apiclient.JSON{"collectionTimes": "Sundays", "name": " "}).RequireError(http.StatusBadRequest)
	f.Clock.Advance(10 * time.Minute)

	assert.Empty(t, listBuyerMessages(f, collectionUpdateText))
}

func TestQueueingCollectionNoticesHoldsNoLockThatBuyersNeed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.WaitForMessage(*addUnpaidOrder(f, nil).BuyerPhone)

	for _, path := range []string{f.BuildPath("/shop"), apiclient.BuildProductPath(f.Product)} {
		blocker := f.DB.Begin()
		require.NoError(t, blocker.Exec("LOCK TABLE order_notices IN SHARE MODE").Error)
		var editing sync.WaitGroup
		editing.Go(func() { f.Host.Patch(path, apiclient.JSON{"collectionTimes": "Sundays"}) })
		f.WaitUntil("the edit waits for order_notices", func() bool {
			return f.DB.Exec("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'").RowsAffected > 0
		})

		assert.NoError(t, blocker.Exec("SELECT FROM events, products FOR SHARE NOWAIT").Error, path)
		blocker.Rollback()
		editing.Wait()
	}
}
