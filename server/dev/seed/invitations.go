package seed

func (s *seeder) seedInvitations() {}
