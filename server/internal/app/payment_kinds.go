package app

import (
	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/sales/orders"
)

const giftConfirmation = "Your gift has arrived. This page is your receipt."

// listPaymentKinds has the one registration of each kind of payment.
func listPaymentKinds(s *services) map[api.PaymentKind]payments.Kind {
	checkGiftOrigin := s.pledges.WrapOriginChecker(s.sprays.CheckOrigin)
	return map[api.PaymentKind]payments.Kind{
		api.PaymentKindSpray: {
			Fulfiller: s.gifts, Action: api.EventActionCreditGifts, CheckOrigin: checkGiftOrigin,
			Label: "Cash gift", Confirmation: giftConfirmation, PurchasePathSuffix: "/notes",
		},
		api.PaymentKindContribution: {
			Fulfiller: s.gifts, Action: api.EventActionCreditGifts, CheckOrigin: checkGiftOrigin,
			Label: "Contribution", Confirmation: giftConfirmation,
		},
		api.PaymentKindRegistry: {
			DescribeOrder: orders.DescribeForReceipt,
			Fulfiller:     s.registry, Action: api.EventActionCreditGifts, CheckOrigin: s.sprays.CheckOrigin,
			Label: "Registry gift", Confirmation: giftConfirmation,
		},
		api.PaymentKindTicket: {
			DescribeOrder: orders.DescribeForReceipt,
			Fulfiller:     s.tickets, Action: api.EventActionIssueTickets, CheckOrigin: s.buyers.CheckOrigin, RefundCancelledOrder: s.tickets.RefundCancelledOrder,
			Label: "Tickets", Confirmation: "Your order is confirmed.", PurchasePathSuffix: "/tickets", PurchaseLinkLabel: "View your tickets",
		},
		api.PaymentKindShop: {
			DescribeOrder: orders.DescribeForReceipt,
			Fulfiller:     s.shop, Action: api.EventActionSettleOrders, CheckOrigin: s.shop.CheckOrigin, RefundCancelledOrder: s.shop.RefundCancelledOrder,
			CanBeOverpaid: true, Label: "Shop order", Confirmation: "Your order is confirmed.", PurchasePathSuffix: "/order", PurchaseLinkLabel: "View your order",
		},
		api.PaymentKindTopUp: {
			Fulfiller: payments.TopUpFulfiller{Service: s.payments}, HasNoPlatformFee: true,
			Label: "Wallet top-up", Confirmation: "Your top-up is in the wallet. This page is your receipt.",
		},
	}
}
