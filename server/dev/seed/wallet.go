package seed

import "time"

const (
	settlementTimeout      = time.Minute
	settlementPollInterval = 50 * time.Millisecond
	// payoutRoundingKobo makes the sample payout a multiple of ₦10,000.
	payoutRoundingKobo = 10_000_00
)

// seedWallet settles what was paid so far and withdraws about 40% of it.
func (s *seeder) seedWallet() {
	s.Paystack.CreateSettlement("success")
	s.host.AddBankAccount(s.wedding)
	s.waitForSettlement()

	amountKobo := s.host.GetWallet(s.wedding).AvailableKobo * 2 / 5 / payoutRoundingKobo * payoutRoundingKobo
	if amountKobo > 0 {
		s.host.PostPayout(s.wedding, amountKobo).RequireSuccess()
	}
}

func (s *seeder) waitForSettlement() {
	for deadline := time.Now().Add(settlementTimeout); s.host.GetWallet(s.wedding).PendingKobo > 0; time.Sleep(settlementPollInterval) {
		if time.Now().After(deadline) {
			fatalReporter{}.Fatalf("the settlement sweep did not run within %s", settlementTimeout)
		}
	}
}
