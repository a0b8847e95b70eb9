package testserver

import (
	"github.com/stretchr/testify/require"

	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

// OpenTransferAccount gives the event a bank account for payouts, and then an account to which guests can transfer.
func (f EventFixture) OpenTransferAccount() api.TransferAccount {
	f.tb.Helper()
	f.Host.AddBankAccount(f.Event)
	return f.Host.EnableTransferAccount(f.Event)
}

// SendTransfer sends money to account at the fake Paystack, and returns its reference once the server has answered the webhook.
func (s *Server) SendTransfer(account api.TransferAccount, amountKobo int64, senderName string, overrides ...func(*fakepaystack.Transaction)) string {
	s.tb.Helper()
	reference, err := s.Paystack.SendTransfer(*account.AccountNumber, amountKobo, senderName, overrides...)
	require.NoError(s.tb, err)
	return reference
}
