package wallet_test

import (
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// minSplitBalanceKobo is a balance whose half is above the smallest part payment.
const minSplitBalanceKobo = 400_00

// modelOrder is a shop order as the history's requests define it. ShopOrder is its state at placement.
type modelOrder struct {
	api.ShopOrder
	// quantities are the kept units, by variant index.
	quantities []int
	// cashKobo was recorded, and neither voided nor handed back.
	cashKobo int64
	payments []*modelPayment
}

func (h *history) payTowardsOrder(order *modelOrder, response apiclient.Response) {
	h.payAcceptedCheckout(response)
	order.payments = append(order.payments, h.payments[len(h.payments)-1])
}

func (h *history) computeTotalKobo(order *modelOrder) (totalKobo int64) {
	for index, quantity := range order.quantities {
		totalKobo += int64(quantity) * h.product.Variants[index].PriceKobo
	}
	return totalKobo
}

func (h *history) orderProducts(t *rapid.T) {
	order := &modelOrder{quantities: rapid.SliceOfN(rapid.IntRange(1, 3), 2, 2).Draw(t, "quantities")}
	input := apiclient.JSON{}
	if totalKobo := h.computeTotalKobo(order); rapid.IntRange(0, 3).Draw(t, "paymentPlan") < 3 {
		input["partAmountKobo"] = rapid.Int64Range(totalKobo/2, totalKobo-minSplitBalanceKobo).Draw(t, "partAmountKobo")
	}
	response := h.Host.PostShopOrder(h.Event, apiclient.BuildBasket(h.product, order.quantities...), input)
	if !isAccepted(response) {
		return
	}
	h.payTowardsOrder(order, response)
	h.deliverNewWebhooks(t)
	order.ShopOrder = h.Public.GetBuyerOrder(order.payments[0].Checkout).Order
	h.orders = append(h.orders, order)
}

func (h *history) drawOwingOrder(t *rapid.T) (order *modelOrder, owedKobo int64) {
	order = drawElement(t, h.orders)
	if owedKobo = h.Host.GetShopOrder(order.ShopOrder).Order.OwedKobo; owedKobo < minSplitBalanceKobo {
		t.Skip("the order's balance is too small")
	}
	return order, owedKobo
}

func (h *history) payBalance(t *rapid.T) {
	order, owedKobo := h.drawOwingOrder(t)
	input := drawElement(t, []apiclient.JSON{{"partAmountKobo": owedKobo / 2}, nil})
	if response := h.Public.PostBalancePayment(order.ShopOrder, input); isAccepted(response) {
		h.payTowardsOrder(order, response)
	}
}

func (h *history) recordCash(t *rapid.T) {
	order, owedKobo := h.drawOwingOrder(t)
	if cashKobo := drawElement(t, []int64{owedKobo / 3, owedKobo}); isAccepted(h.Host.PostOrderCash(order.ShopOrder, cashKobo)) {
		order.cashKobo += cashKobo
	}
}

// recordCashDuringCheckout makes a part of a balance payment, or all of it, exceed the order's total.
func (h *history) recordCashDuringCheckout(t *rapid.T) {
	order, owedKobo := h.drawOwingOrder(t)
	cashKobo := drawElement(t, []int64{owedKobo / 3, owedKobo})
	response := h.Public.PostBalancePayment(order.ShopOrder, nil)
	checkout := apiclient.Decode[api.Checkout](response)
	h.Host.PostOrderCash(order.ShopOrder, cashKobo).RequireSuccess()
	order.cashKobo += cashKobo
	if cashKobo < owedKobo {
		h.payTowardsOrder(order, response)
		return
	}
	h.PayCheckout(checkout)
	h.refusedPayments = append(h.refusedPayments, &modelPayment{Checkout: checkout, grossKobo: owedKobo})
}

func (h *history) voidCash(t *rapid.T) {
	order := drawElement(t, h.orders)
	payment := drawElement(t, slices.DeleteFunc(h.Host.GetShopOrder(order.ShopOrder).Payments, func(payment api.OrderPayment) bool {
		return payment.Method == api.OrderPaymentMethodOnline || payment.VoidedAt != nil
	}))
	path := apiclient.BuildShopOrderPath(order.ShopOrder, "/recorded-payments/"+payment.ID.String()+"/void")
	if isAccepted(h.Host.Post(path, apiclient.JSON{"reason": "Typo"})) {
		order.cashKobo -= payment.AmountKobo
	}
}

func (h *history) refundLine(t *rapid.T) {
	order := drawElement(t, h.orders)
	index, quantity := rapid.IntRange(0, 1).Draw(t, "variantIndex"), rapid.IntRange(1, 2).Draw(t, "quantity")
	if isAccepted(h.Host.PostShopRefund(order.ShopOrder, api.ShopRefundInput{VariantID: &h.product.Variants[index].ID, Quantity: &quantity})) {
		order.quantities[index] -= quantity
		h.RunSweeps()
	}
}

func (h *history) handBackCash(t *rapid.T) {
	order := drawElement(t, h.orders)
	dueKobo := h.Host.GetShopOrder(order.ShopOrder).Order.HandBackKobo
	if dueKobo == 0 {
		t.Skip("the order has nothing to hand back")
	}
	h.Host.PostHandBack(order.ShopOrder, dueKobo).RequireSuccess()
	order.cashKobo -= dueKobo
}

// checkShopOrders requires that each order counts as paid what the ledger and the host hold for it, and at most its total.
func (h *history) checkShopOrders(t *rapid.T) {
	for _, order := range h.orders {
		actual := h.Host.GetShopOrder(order.ShopOrder).Order
		expectedPaidKobo := order.cashKobo - actual.HandBackKobo
		for _, payment := range order.payments {
			stored := h.readStoredAmounts(t, payment, nil)
			expectedPaidKobo += max(stored.WalletKobo-stored.UnfundedKobo, 0)
		}
		require.Equal(t, h.computeTotalKobo(order), actual.TotalKobo, "total of order %d", *order.Number)
		require.Equal(t, expectedPaidKobo, actual.PaidKobo, "paid amount of order %d", *order.Number)
		require.LessOrEqual(t, actual.PaidKobo, actual.TotalKobo, "order %d keeps more than its total", *order.Number)
	}
}

// checkTicketOrders requires that the discounted prices of an order's tickets add up to its payment.
func (h *history) checkTicketOrders(t *rapid.T) {
	var differingPaymentIDs []uuid.UUID
	require.NoError(t, h.DB.Raw(`
		SELECT payments.id FROM payments JOIN tickets ON payment_id = payments.id WHERE payments.event_id = ?
		GROUP BY payments.id HAVING sum(price_kobo) <> payments.amount_kobo`, h.Event.ID).Scan(&differingPaymentIDs).Error)
	require.Empty(t, differingPaymentIDs)
}

func (h *history) checkStocks(t *rapid.T) {
	require.Empty(t, h.ListStockDifferences())
}
