package testserver

import (
	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// SettlePayments settles everything paid so far and returns once it is available.
func (s *Server) SettlePayments() {
	s.tb.Helper()
	s.Paystack.CreateSettlement("success")
	s.RunSweeps()
}

// WithdrawEverything settles the event's payments and requests a payout of the whole balance.
func (f EventFixture) WithdrawEverything() api.Payout {
	f.tb.Helper()
	f.SettlePayments()
	f.Host.AddBankAccount(f.Event)
	return apiclient.Decode[api.Payout](f.Host.PostPayout(f.Event, f.Host.GetWallet(f.Event).AvailableKobo))
}
