package wallet_test

import (
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// payFirstOfTwoCheckouts starts two checkouts for the last ticket.
func (h *history) payFirstOfTwoCheckouts(t *rapid.T) {
	h.orderLastTicketTwice(t, func(api.Checkout) {})
}

func (h *history) orderDuringTransfer(t *rapid.T) {
	h.orderLastTicketTwice(t, func(first api.Checkout) { require.NoError(t, h.Paystack.StartBankTransfer(first.CheckoutURL)) })
}

// orderLastTicketTwice requires that a buyer who pays the first order keeps its ticket. They may then also pay the second.
func (h *history) orderLastTicketTwice(t *rapid.T, beginPayment func(first api.Checkout)) {
	tier := h.Host.CreateTicketTier(h.Event, apiclient.JSON{"priceKobo": ticketPriceKobo, "quantity": 1})
	firstResponse := h.Host.PostTicketOrder(tier, nil)
	if !isAccepted(firstResponse) {
		return
	}
	first := apiclient.Decode[api.Checkout](firstResponse)
	beginPayment(first)
	secondResponse := h.Host.PostTicketOrder(tier, drawElement(t, []apiclient.JSON{{"previousPaymentId": first.PaymentID}, nil}))

	h.payAcceptedCheckout(firstResponse)
	h.deliverNewWebhooks(t)
	require.Len(t, h.Public.ListPasses(first), 1)

	if isAccepted(secondResponse) && rapid.Bool().Draw(t, "paysBoth") {
		second := apiclient.Decode[api.Checkout](secondResponse)
		h.PayCheckout(second)
		h.refusedPayments = append(h.refusedPayments, &modelPayment{Checkout: second, grossKobo: ticketPriceKobo})
	}
}

// returnToAbandonedRegistryCheckout requires that a giver's own reservation of the last unit does not stop her from paying.
func (h *history) returnToAbandonedRegistryCheckout(t *rapid.T) {
	itemResponse := h.Host.Post(h.BuildPath("/registry-items"), apiclient.JSON{"name": "Dinner set", "priceKobo": 45_000_00, "quantity": 1})
	if !isAccepted(itemResponse) {
		return
	}
	item := apiclient.Decode[api.RegistryItem](itemResponse)
	abandonedResponse := h.Public.PostRegistryPurchase(h.GetSpraySlug(), item, nil)
	if !isAccepted(abandonedResponse) {
		return
	}
	abandoned := apiclient.Decode[api.Checkout](abandonedResponse)

	response := h.Public.PostRegistryPurchase(h.GetSpraySlug(), item, apiclient.JSON{"previousPaymentId": abandoned.PaymentID})

	require.True(t, isAccepted(response))
	h.payAcceptedCheckout(response)
}
