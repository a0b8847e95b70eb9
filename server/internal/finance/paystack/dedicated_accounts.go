package paystack

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"net/url"
)

// ErrCustomerNotFound reports an email address or a code that no customer has.
var ErrCustomerNotFound = errors.New("customer not found")

// Customer is the owner of at most one DedicatedAccount.
type Customer struct {
	Code string `json:"customer_code"`
	// Account has a zero ID when the customer has none.
	Account DedicatedAccount `json:"dedicated_account"`
}

// CustomerInput describes a customer. Paystack derives the name of its account from the two names.
type CustomerInput struct {
	Email     string `json:"email,omitempty"`
	FirstName string `json:"first_name"`
	LastName  string `json:"last_name"`
	Phone     string `json:"phone,omitempty"`
}

// DedicatedAccount is a Dedicated Virtual Account: a bank account whose incoming transfers become transactions.
type DedicatedAccount struct {
	ID     int64  `json:"id"`
	Number string `json:"account_number"`
	Name   string `json:"account_name"`
	Bank   struct {
		Name string `json:"name"`
	} `json:"bank"`
	// IsAssigned is false after a deactivation, which leaves the field "active" true.
	IsAssigned bool `json:"assigned"`
}

// GetCustomer returns a customer with its account, or ErrCustomerNotFound.
func (c *Client) GetCustomer(ctx context.Context, emailOrCode string) (Customer, error) {
	customer, err := c.requestCustomer(ctx, http.MethodGet, "/customer/"+url.PathEscape(emailOrCode), nil)
	if HasStatus(err, http.StatusNotFound) {
		err = ErrCustomerNotFound
	}
	return customer, err
}

// CreateCustomer creates a customer. Paystack does not document what a repeat does, so call GetCustomer first.
func (c *Client) CreateCustomer(ctx context.Context, input CustomerInput) (Customer, error) {
	return c.requestCustomer(ctx, http.MethodPost, "/customer", input)
}

// UpdateCustomer replaces a customer's names and phone number. Its email address cannot change.
func (c *Client) UpdateCustomer(ctx context.Context, code string, input CustomerInput) error {
	input.Email = ""
	_, err := sendRequest[struct{}](ctx, c, http.MethodPut, "/customer/"+url.PathEscape(code), input)
	return err
}

func (c *Client) requestCustomer(ctx context.Context, method, path string, body any) (Customer, error) {
	result, err := sendRequest[Customer](ctx, c, method, path, body)
	if err == nil && result.Data.Code == "" {
		err = errors.New("response has no customer_code")
	}
	return result.Data, err
}

// CreateDedicatedAccount gives a customer an account. It takes no idempotency key, so call GetCustomer first.
func (c *Client) CreateDedicatedAccount(ctx context.Context, customerCode, bankSlug string) (DedicatedAccount, error) {
	body := map[string]string{"customer": customerCode, "preferred_bank": bankSlug}
	result, err := sendRequest[DedicatedAccount](ctx, c, http.MethodPost, "/dedicated_account", body)
	if err == nil && result.Data.Number == "" {
		err = errors.New("response has no account_number")
	}
	return result.Data, err
}

// DeactivateDedicatedAccount takes an account from its customer. It also succeeds for one that is already deactivated.
func (c *Client) DeactivateDedicatedAccount(ctx context.Context, accountID int64) error {
	path := fmt.Sprintf("/dedicated_account/%d", accountID)
	_, deletionError := sendRequest[DedicatedAccount](ctx, c, http.MethodDelete, path, nil)
	if !IsRejected(deletionError) {
		return deletionError
	}
	// The answer to a repeated deactivation is undocumented, so the account's state decides.
	result, err := sendRequest[DedicatedAccount](ctx, c, http.MethodGet, path, nil)
	switch {
	case HasStatus(err, http.StatusNotFound):
		return nil
	case result.Data.IsAssigned:
		return deletionError
	default:
		return err
	}
}
