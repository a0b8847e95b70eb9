package seed

func (s *seeder) seedTickets() {}
