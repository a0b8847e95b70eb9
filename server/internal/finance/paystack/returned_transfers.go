package paystack

import (
	"context"
	"fmt"
	"net/http"
)

// RejectedTransferEvent reports that Paystack has sent back a payer's late or wrong-amount bank transfer.
type RejectedTransferEvent struct {
	BankTransfer BankTransfer `json:"bank_transfer"`
}

// BankTransfer is a payer's transfer to the temporary account of a checkout.
type BankTransfer struct {
	TransactionID LenientInt `json:"transaction_id"`
}

// IsReversed reports whether all or part of the charge is going back to its payer.
func (t Transaction) IsReversed() bool {
	return t.WasPaid() && t.Status != TransactionSuccess
}

// GetTransaction returns a charge by Paystack's id, or ErrTransactionNotFound. A RejectedTransferEvent has no reference.
func (c *Client) GetTransaction(ctx context.Context, transactionID int64) (Transaction, error) {
	result, err := sendRequest[Transaction](ctx, c, http.MethodGet, fmt.Sprintf("/transaction/%d", transactionID), nil)
	if IsRejected(err) {
		err = ErrTransactionNotFound
	}
	return result.Data, err
}
