package apiclient

import "ariya/internal/api"

// BuildBankAccountInput returns an account at Guaranty Trust Bank.
func BuildBankAccountInput(accountNumber string) JSON {
	return JSON{"bankCode": "058", "accountNumber": accountNumber}
}

// GetWallet returns the balances of event.
func (a Account) GetWallet(event api.Event) api.Wallet {
	a.reporter.Helper()
	return Decode[api.Wallet](a.Get(BuildEventPath(event, "/wallet")))
}

// ListTransactions returns a page of the wallet's transactions. query is empty or like "filter=payout".
func (a Account) ListTransactions(event api.Event, query string) api.WalletTransactionPage {
	a.reporter.Helper()
	return Decode[api.WalletTransactionPage](a.Get(BuildEventPath(event, "/wallet/transactions?"+query)))
}

// AddBankAccount gives event an account that can receive payouts.
func (a Account) AddBankAccount(event api.Event) api.BankAccount {
	a.reporter.Helper()
	return Decode[api.BankAccount](a.Put(BuildEventPath(event, "/bank-account"), BuildBankAccountInput("0123454821")))
}

// PostPayout asks to withdraw amountKobo from the wallet of event.
func (c Client) PostPayout(event api.Event, amountKobo int64) Response {
	c.reporter.Helper()
	return c.Post("/payouts", JSON{"eventId": event.ID, "amountKobo": amountKobo})
}
