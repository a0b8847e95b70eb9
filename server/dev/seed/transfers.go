package seed

var sampleTransfers = []struct {
	senderName string
	amountKobo int64
}{
	{"ADEKUNLE BABATUNDE OGUNLEYE", 25_000_00},
	{"", 2_000_00},
	{"NKIRU FABRICS & BEADS LTD", 40_000_00},
}

func (s *seeder) seedTransfers() {
	account := s.host.EnableTransferAccount(s.wedding)
	for _, transfer := range sampleTransfers {
		if _, err := s.Paystack.SendTransfer(*account.AccountNumber, transfer.amountKobo, transfer.senderName); err != nil {
			fatalReporter{}.Fatalf("send a transfer: %v", err)
		}
	}
}
