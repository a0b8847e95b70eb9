package seed

func (s *seeder) seedRegistry() {}
