package paystack

import (
	"context"
	"errors"
	"iter"
	"maps"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
)

// The outcomes of an attempt to pay.
const (
	TransactionFailed  = "failed"
	TransactionSuccess = "success"
	// TransactionReversed follows a success once a refund or a dispute has returned money.
	TransactionReversed = "reversed"
)

// accountTransferChannel differs from "bank_transfer", which pays a checkout.
const accountTransferChannel = "dedicated_nuban"

// The error codes of InitializeTransaction that Ariya tells apart.
const (
	CodeInvalidEmail  = "invalid_email_address"
	CodeInvalidAmount = "invalid_amount"
)

// ErrTransactionNotFound reports a reference that Paystack does not know.
var ErrTransactionNotFound = errors.New("transaction not found")

// Transaction is a charge. It holds only the fields that Ariya uses, because the others vary in type.
type Transaction struct {
	ID        int64  `json:"id"`
	Reference string `json:"reference"`
	Status    string `json:"status"`
	// Domain is "live", or "test" for a charge that moved no money.
	Domain string `json:"domain"`
	// AmountKobo is what the payer was charged.
	AmountKobo int64  `json:"amount"`
	Currency   string `json:"currency"`
	// FeeKobo is nil until Paystack has computed it, sometimes even after success.
	FeeKobo *int64 `json:"fees"`
	// GatewayResponse is the bank's reason for a decline.
	GatewayResponse string     `json:"gateway_response"`
	Channel         string     `json:"channel"`
	PaidAt          *time.Time `json:"paid_at"`
	Metadata        Metadata   `json:"metadata"`
	// Customer is the owner of the DedicatedAccount that received a transfer.
	Customer struct {
		Code string `json:"customer_code"`
	} `json:"customer"`
	// Authorization leaves out the narration and the sender's account, so neither can reach the database or a log.
	Authorization struct {
		SenderName string `json:"sender_name"`
	} `json:"authorization"`
}

// IsAccountTransfer reports whether the charge is money that was sent to a DedicatedAccount.
func (t Transaction) IsAccountTransfer() bool {
	return t.Channel == accountTransferChannel && t.WasPaid()
}

// WasPaid reports whether the payer was charged, whether or not a refund followed.
func (t Transaction) WasPaid() bool {
	return t.Status == TransactionSuccess || t.Status == "reversal-pending" || t.Status == TransactionReversed
}

// IsInProgress reports whether a transaction with this status awaits an OTP, a transfer or the bank.
func IsInProgress(transactionStatus string) bool {
	return transactionStatus == "ongoing" || transactionStatus == "pending" || transactionStatus == "processing"
}

// TransactionInput describes a checkout.
type TransactionInput struct {
	// Reference can be used once, even when the first request timed out.
	Reference  string
	Email      string
	AmountKobo int64
	// Label is shown on the checkout page in place of Email.
	Label       string
	CallbackURL string
	CancelURL   string
	// EventID returns in the Metadata of the charge.
	EventID uuid.UUID
}

// InitializeTransaction creates a checkout and returns its URL.
func (c *Client) InitializeTransaction(ctx context.Context, input TransactionInput) (string, error) {
	type checkout struct {
		AuthorizationURL string `json:"authorization_url"`
	}
	result, err := sendRequest[checkout](ctx, c, http.MethodPost, "/transaction/initialize", map[string]any{
		"reference":    input.Reference,
		"email":        input.Email,
		"amount":       input.AmountKobo,
		"currency":     Currency,
		"label":        input.Label,
		"callback_url": input.CallbackURL,
		"metadata":     map[string]string{"cancel_action": input.CancelURL, "event_id": input.EventID.String()},
	})
	if err != nil {
		return "", err
	}
	if result.Data.AuthorizationURL == "" {
		return "", errors.New("response has no authorization_url")
	}
	return result.Data.AuthorizationURL, nil
}

// VerifyTransaction returns the current state of a charge, or ErrTransactionNotFound.
func (c *Client) VerifyTransaction(ctx context.Context, reference string) (Transaction, error) {
	result, err := sendRequest[Transaction](ctx, c, http.MethodGet, "/transaction/verify/"+url.PathEscape(reference), nil)
	if HasCode(err, "transaction_not_found") || HasStatus(err, http.StatusNotFound) {
		err = ErrTransactionNotFound
	}
	return result.Data, err
}

// ListSuccessfulTransactions yields the pages of successful charges from createdAfter on. An error ends the sequence.
func (c *Client) ListSuccessfulTransactions(ctx context.Context, createdAfter time.Time) iter.Seq2[[]Transaction, error] {
	return c.listTransactions(ctx, createdAfter, nil)
}

// ListAccountTransfers is ListSuccessfulTransactions for the transfers to every DedicatedAccount. The caller checks each row.
func (c *Client) ListAccountTransfers(ctx context.Context, createdAfter time.Time) iter.Seq2[[]Transaction, error] {
	return c.listTransactions(ctx, createdAfter, url.Values{"channel": {accountTransferChannel}})
}

func (c *Client) listTransactions(ctx context.Context, createdAfter time.Time, filter url.Values) iter.Seq2[[]Transaction, error] {
	return func(yield func([]Transaction, error) bool) {
		query := url.Values{
			"status": {TransactionSuccess}, "from": {createdAfter.UTC().Format(time.RFC3339)}, "use_cursor": {"true"},
			// Paystack's OpenAPI file spells it per_page for this route, and perPage for the other lists.
			"per_page": {"100"}, "perPage": {"100"},
		}
		maps.Copy(query, filter)
		for {
			result, err := sendRequest[[]Transaction](ctx, c, http.MethodGet, "/transaction?"+query.Encode(), nil)
			if err != nil {
				yield(nil, err)
				return
			}
			if !yield(result.Data, nil) || result.Meta.Next == "" {
				return
			}
			query.Set("next", result.Meta.Next)
		}
	}
}
