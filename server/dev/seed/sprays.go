package seed

func (s *seeder) seedSprays() {}
