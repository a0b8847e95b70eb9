package paystack

import (
	"encoding/json"
	"fmt"
	"strings"
)

// Event is a webhook. At most one field is set, and none for an event that Ariya does not use.
type Event struct {
	SucceededCharge *Transaction
	FailedCharge    *Transaction
	Refund          *RefundEvent
	Dispute         *Dispute
	Transfer        *TransferEvent
}

// RefundEvent reports a change to one of a transaction's refunds. Its ID is often absent.
type RefundEvent struct {
	Refund
	TransactionReference string `json:"transaction_reference"`
}

// TransferEvent reports the outcome of a payout.
type TransferEvent struct {
	Reference string `json:"reference"`
	// Status comes from the name of the event.
	Status string `json:"-"`
}

// Dispute is a payer's claim, through their bank, against a transaction.
type Dispute struct {
	ID         LenientInt `json:"id"`
	Status     string     `json:"status"`
	Resolution string     `json:"resolution"`
	// AmountKobo is zero when Paystack does not report it.
	AmountKobo  LenientInt  `json:"refund_amount"`
	Transaction Transaction `json:"transaction"`
}

// IsResolved reports whether the dispute has ended.
func (d Dispute) IsResolved() bool { return d.Status == "resolved" }

// IsWon reports whether the dispute ended with the merchant keeping the money.
func (d Dispute) IsWon() bool { return d.IsResolved() && d.Resolution == "declined" }

// ParseEvent decodes the body of a webhook.
func ParseEvent(body []byte) (Event, error) {
	var message struct {
		Name string          `json:"event"`
		Data json.RawMessage `json:"data"`
	}
	if err := json.Unmarshal(body, &message); err != nil {
		return Event{}, fmt.Errorf("decode webhook: %w", err)
	}

	var event Event
	var target any
	switch message.Name {
	case "charge.success":
		target = &event.SucceededCharge
	case "charge.failed":
		target = &event.FailedCharge
	case "refund.pending", "refund.processing", "refund.processed", "refund.failed", "refund.needs-attention":
		target = &event.Refund
	case "charge.dispute.create", "charge.dispute.remind", "charge.dispute.resolve":
		target = &event.Dispute
	case "transfer.success", "transfer.failed", "transfer.reversed":
		event.Transfer = &TransferEvent{Status: strings.TrimPrefix(message.Name, "transfer.")}
		target = event.Transfer
	default:
		return Event{}, nil
	}
	if err := json.Unmarshal(message.Data, target); err != nil {
		return Event{}, fmt.Errorf("decode data of webhook %s: %w", message.Name, err)
	}
	return event, nil
}
