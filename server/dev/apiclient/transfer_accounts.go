package apiclient

import (
	"time"

	"ariya/internal/api"
)

const (
	accountCreationTimeout      = 30 * time.Second
	accountCreationPollInterval = 20 * time.Millisecond
)

// GetTransferAccount returns the account to which the guests of event can transfer.
func (a Account) GetTransferAccount(event api.Event) api.TransferAccount {
	a.reporter.Helper()
	return Decode[api.TransferAccount](a.Get(BuildEventPath(event, "/transfer-account")))
}

// PutTransferAccount sends changes to the transfer account of event.
func (a Account) PutTransferAccount(event api.Event, changes JSON) Response {
	a.reporter.Helper()
	return a.Put(BuildEventPath(event, "/transfer-account"), changes)
}

// EnableTransferAccount switches on transfers for an event with a bank account, and waits until Paystack has answered.
func (a Account) EnableTransferAccount(event api.Event) api.TransferAccount {
	a.reporter.Helper()
	account := Decode[api.TransferAccount](a.PutTransferAccount(event, JSON{"enabled": true}))
	for deadline := time.Now().Add(accountCreationTimeout); account.Status == api.TransferAccountStatusCreating; {
		if time.Now().After(deadline) {
			a.reporter.Fatalf("the transfer account was not created within %s", accountCreationTimeout)
		}
		time.Sleep(accountCreationPollInterval)
		account = a.GetTransferAccount(event)
	}
	return account
}
