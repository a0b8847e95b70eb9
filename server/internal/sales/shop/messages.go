package shop

import (
	"fmt"
	"slices"
	"strings"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

// orderMessage is what a buyer is told about a placed order. It names no date or venue of the event, because a buyer need not be a guest.
type orderMessage struct{ heading, text string }

// buildRecipient addresses message to the order's buyer, with the event's title and the order's link.
func (s *Service) buildRecipient(event events.Event, order Order, message orderMessage) notify.Recipient {
	orderURL := s.BuildOrderURL(order)
	body := message.text + " " + orderURL
	recipient := notify.Recipient{Phone: order.BuyerPhone, Email: order.BuyerEmail, Content: notify.Content{
		Subject: message.heading + ": " + event.Title, Body: body, SMSBody: notify.BuildTitledSMS(event.Title, body),
		Layout: notify.EmailLayout{
			HeaderColor: string(event.ThemeColor), Kicker: message.heading, Heading: event.Title,
			Text: message.text, ButtonLabel: "View your order", ButtonURL: orderURL,
		},
	}}
	if index := slices.IndexFunc(order.Payments, func(payment orders.Payment) bool { return payment.PaymentID != nil }); index >= 0 {
		recipient.PaymentID = *order.Payments[index].PaymentID
	}
	return recipient
}

// buildWhatsAppURL opens a chat with the buyer that holds the order's link.
func (s *Service) buildWhatsAppURL(event events.Event, order Order) string {
	balance := ""
	if order.Status == orders.StatusOwing {
		balance = describeBalance(order)
	}
	return contact.BuildWhatsAppURL(text.FromOptional(order.BuyerPhone), text.JoinNonEmpty(" ",
		fmt.Sprintf("%s, here is your order %d for %s.", text.JoinNonEmpty(" ", "Hello", order.BuyerName), *order.Number, event.Title),
		balance, s.BuildOrderURL(order)))
}

func composeConfirmation(order Order) orderMessage {
	return orderMessage{"Order confirmed", fmt.Sprintf("Order %d is confirmed. %s Your collection code:", *order.Number, describeBalance(order))}
}

func composeBalanceUpdate(order Order) orderMessage {
	paid := fmt.Sprintf("You’ve paid %s for order %d.", money.FormatNaira(order.PaidKobo), *order.Number)
	if order.PaidKobo == 0 {
		paid = fmt.Sprintf("Order %d now has no payment.", *order.Number)
	}
	return orderMessage{"Your balance", paid + " " + describeBalance(order)}
}

func composeReminder(order Order) orderMessage {
	return orderMessage{"Your balance", fmt.Sprintf("Order %d has %s left to pay. Pay here:", *order.Number, money.FormatNaira(order.ComputeOwedKobo()))}
}

func composeCollectionUpdate(order Order, details string) orderMessage {
	return orderMessage{"New collection details", fmt.Sprintf("New collection details for order %d: %s.", *order.Number, strings.TrimSuffix(details, "."))}
}

// composeEventCancellation is for a collected order. composeRefund tells the other buyers.
func composeEventCancellation(order Order) orderMessage {
	return orderMessage{"Event cancelled", fmt.Sprintf("This event was cancelled. Order %d was already collected, so it isn’t refunded.", *order.Number)}
}

// composeRefund describes a plan that was carried out, and created refunds.
func composeRefund(event events.Event, plan orders.RefundPlan, refunds []payments.Refund) orderMessage {
	order, remainingKobo := plan.Order, plan.ComputeRemainingTotalKobo()
	message := orderMessage{"Order cancelled", fmt.Sprintf("Order %d is cancelled.", *order.Number)}
	if remainingKobo > 0 {
		message = orderMessage{"Order changed", fmt.Sprintf("The host took %s off order %d.", describeReturns(plan), *order.Number)}
	} else if event.IsCancelled() {
		message = orderMessage{"Event cancelled", fmt.Sprintf("This event was cancelled, and so is order %d.", *order.Number)}
	}

	if slices.ContainsFunc(refunds, func(refund payments.Refund) bool { return refund.Status == api.RefundStatusAwaitingFunds }) {
		message.text += " " + money.FormatNaira(plan.OnlineKobo) + " is refunded as soon as the host’s wallet covers it."
	} else if plan.OnlineKobo > 0 {
		message.text += " Your " + money.FormatNaira(plan.OnlineKobo) + " refund can take up to 10 working days."
	}
	if plan.HandBackKobo > 0 {
		message.text += " The host returns the " + money.FormatNaira(plan.HandBackKobo) + " that you paid them."
	}
	if owedKobo := remainingKobo - order.PaidKobo; owedKobo > 0 {
		message.text += " " + money.FormatNaira(owedKobo) + " is left to pay."
	}
	return message
}

func describeBalance(order Order) string {
	if order.Status != orders.StatusOwing {
		return "It’s paid in full."
	}
	return money.FormatNaira(order.ComputeOwedKobo()) + " is left to pay."
}

// describeCollection returns where and when the order is collected, or "" when the host has said neither.
func describeCollection(order Order, products Products, settings Settings) string {
	points := ListCollectionPoints(order, products, settings)
	return strings.Join(database.MapRows(points, func(point api.CollectionPoint) string {
		details := text.JoinNonEmpty(", ", point.Address, point.Times)
		if len(points) == 1 {
			return details
		}
		return details + " (" + strings.Join(point.ProductNames, ", ") + ")"
	}), "; ")
}

// describeKeptLines is orders.DescribeLines without the refunded units.
func (o Order) describeKeptLines() string {
	return describeUnits(o.Lines, orders.Line.CountKept)
}

func describeReturns(plan orders.RefundPlan) string {
	return describeUnits(plan.Order.Lines, func(line orders.Line) (unitCount int) {
		for _, returned := range plan.Returns {
			if returned.StockID == line.StockID {
				unitCount += returned.UnitCount
			}
		}
		return unitCount
	})
}

func describeUnits(lines []orders.Line, countUnits func(orders.Line) int) string {
	var counted []orders.Line
	for _, line := range lines {
		if line.Quantity = countUnits(line); line.Quantity > 0 {
			counted = append(counted, line)
		}
	}
	return orders.DescribeLines(counted)
}
