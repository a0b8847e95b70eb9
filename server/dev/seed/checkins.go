package seed

func (s *seeder) seedCheckIns() {}
