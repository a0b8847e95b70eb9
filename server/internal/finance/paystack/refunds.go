package paystack

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"strings"
)

// The refund statuses that Ariya tells apart. Every other status means that the refund is under way.
const (
	RefundNeedsAttention = "needs-attention"
	RefundProcessed      = "processed"
	RefundFailed         = "failed"
)

// Refund returns all or part of a transaction to its payer.
type Refund struct {
	ID           LenientInt `json:"id"`
	Status       string     `json:"status"`
	AmountKobo   LenientInt `json:"amount"`
	Reference    string     `json:"reference"`
	MerchantNote string     `json:"merchant_note"`
	// DisputeID is set when the refund pays an accepted dispute.
	DisputeID LenientInt `json:"dispute"`
}

// HasReference reports whether CreateRefund created the refund with reference.
func (r Refund) HasReference(reference string) bool {
	return r.Reference == reference || r.MerchantNote == reference
}

// CreateRefund requests a refund. Paystack answers a repeated reference with 409.
func (c *Client) CreateRefund(ctx context.Context, transactionReference, reference string, amountKobo int64) (Refund, error) {
	result, err := sendRequest[Refund](ctx, c, http.MethodPost, "/refund", map[string]any{
		"transaction": transactionReference,
		"amount":      amountKobo,
		"currency":    Currency,
		"reference":   reference,
		// Some of Paystack's responses omit the reference but keep the note.
		"merchant_note": reference,
	})
	result.Data.Reference = reference
	return result.Data, err
}

// IsBalanceInsufficient reports whether CreateRefund failed because Ariya's balance at Paystack is too low.
// Paystack documents no code for this error, so its message decides.
func IsBalanceInsufficient(err error) bool {
	apiError, ok := errors.AsType[*APIError](err)
	return ok && strings.Contains(strings.ToLower(apiError.Message), "insufficient balance")
}

// ListRefunds returns the refunds of one transaction.
func (c *Client) ListRefunds(ctx context.Context, transactionID int64) ([]Refund, error) {
	type row struct {
		Refund
		TransactionID int64 `json:"transaction"`
	}
	result, err := sendRequest[[]row](ctx, c, http.MethodGet, fmt.Sprintf("/refund?perPage=100&transaction=%d", transactionID), nil)
	var refunds []Refund
	for _, row := range result.Data {
		// The filter is absent from Paystack's OpenAPI file, so it is applied here too.
		if row.TransactionID == transactionID {
			refunds = append(refunds, row.Refund)
		}
	}
	return refunds, err
}
