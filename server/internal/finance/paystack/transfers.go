package paystack

import (
	"context"
	"errors"
	"net/http"
	"net/url"
)

// The statuses of a transfer. The first three are not conclusive.
const (
	TransferPending   = "pending"
	TransferOTP       = "otp"
	TransferReceived  = "received"
	TransferSuccess   = "success"
	TransferFailed    = "failed"
	TransferReversed  = "reversed"
	TransferAbandoned = "abandoned"
	TransferBlocked   = "blocked"
	TransferRejected  = "rejected"
)

// The error codes of CreateTransfer that Ariya tells apart.
const (
	CodeDuplicateTransfer = "duplicate_transfer_reference"
	CodeInvalidRecipient  = "invalid_transfer_recipient"
)

// ErrTransferNotFound reports a reference that Paystack does not know.
var ErrTransferNotFound = errors.New("transfer not found")

// TransferInput describes a transfer from the Paystack balance.
type TransferInput struct {
	// Reference creates at most one transfer. A repeat fails with CodeDuplicateTransfer.
	Reference     string
	RecipientCode string
	AmountKobo    int64
	// Reason appears on the recipient's bank statement.
	Reason string
}

type transfer struct {
	Status string `json:"status"`
}

// CreateTransfer starts a transfer and returns its status.
func (c *Client) CreateTransfer(ctx context.Context, input TransferInput) (string, error) {
	result, err := sendRequest[transfer](ctx, c, http.MethodPost, "/transfer", map[string]any{
		"source":    "balance",
		"reference": input.Reference,
		"recipient": input.RecipientCode,
		"amount":    input.AmountKobo,
		"currency":  Currency,
		"reason":    input.Reason,
	})
	return result.Data.Status, err
}

// VerifyTransfer returns the status of a transfer, or ErrTransferNotFound.
func (c *Client) VerifyTransfer(ctx context.Context, reference string) (string, error) {
	result, err := sendRequest[transfer](ctx, c, http.MethodGet, "/transfer/verify/"+url.PathEscape(reference), nil)
	if HasStatus(err, http.StatusNotFound) {
		err = ErrTransferNotFound
	}
	return result.Data.Status, err
}
