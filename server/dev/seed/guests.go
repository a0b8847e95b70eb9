package seed

func (s *seeder) seedGuests() {}
