package seed

func (s *seeder) seedWallet() {}
