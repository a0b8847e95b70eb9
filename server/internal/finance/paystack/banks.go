package paystack

import (
	"context"
	"errors"
	"net/http"
	"net/url"
)

// Bank is one row of Paystack's bank list. Several rows can share a Code.
type Bank struct {
	ID       int64  `json:"id"`
	Name     string `json:"name"`
	Code     string `json:"code"`
	Currency string `json:"currency"`
	// SupportsTransfer is absent from some responses.
	SupportsTransfer *bool `json:"supports_transfer"`
}

// CanReceiveTransfers reports whether a naira payout can be sent to the bank.
func (b Bank) CanReceiveTransfers() bool {
	return b.Currency == Currency && (b.SupportsTransfer == nil || *b.SupportsTransfer)
}

// ListBanks returns every page of Nigerian banks.
func (c *Client) ListBanks(ctx context.Context) ([]Bank, error) {
	query := url.Values{"country": {"nigeria"}, "use_cursor": {"true"}, "perPage": {"100"}}
	var banks []Bank
	for {
		result, err := sendRequest[[]Bank](ctx, c, http.MethodGet, "/bank?"+query.Encode(), nil)
		if err != nil {
			return nil, err
		}
		banks = append(banks, result.Data...)
		if result.Meta.Next == "" {
			return banks, nil
		}
		query.Set("next", result.Meta.Next)
	}
}

// ResolveAccountName returns the name on a bank account.
func (c *Client) ResolveAccountName(ctx context.Context, bankCode, accountNumber string) (string, error) {
	type account struct {
		Name string `json:"account_name"`
	}
	query := url.Values{"bank_code": {bankCode}, "account_number": {accountNumber}}
	result, err := sendRequest[account](ctx, c, http.MethodGet, "/bank/resolve?"+query.Encode(), nil)
	if err != nil {
		return "", err
	}
	if result.Data.Name == "" {
		return "", errors.New("response has no account_name")
	}
	return result.Data.Name, nil
}

// CreateRecipient returns the code that transfers to a bank account use. Repeating it returns the same code.
func (c *Client) CreateRecipient(ctx context.Context, bankCode, accountNumber, accountName string) (string, error) {
	type recipient struct {
		Code string `json:"recipient_code"`
	}
	result, err := sendRequest[recipient](ctx, c, http.MethodPost, "/transferrecipient", map[string]string{
		"type":           "nuban",
		"name":           accountName,
		"account_number": accountNumber,
		"bank_code":      bankCode,
		"currency":       Currency,
	})
	if err != nil {
		return "", err
	}
	if result.Data.Code == "" {
		return "", errors.New("response has no recipient_code")
	}
	return result.Data.Code, nil
}
