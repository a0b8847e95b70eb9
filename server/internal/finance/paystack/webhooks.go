package paystack

import (
	"encoding/json"
	"fmt"
	"strings"
)

// Event is a webhook. At most one field is set, and none for an event that Ariya does not use.
type Event struct {
	SucceededCharge  *Transaction
	FailedCharge     *Transaction
	RejectedTransfer *RejectedTransferEvent
	Refund           *RefundEvent
	Dispute          *Dispute
	Transfer         *TransferEvent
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
	case "bank.transfer.rejected":
		target = &event.RejectedTransfer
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
