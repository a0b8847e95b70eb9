package seed

import "ariya/dev/apiclient"

func (s *seeder) seedUshers() {
	s.public.ClaimGateCode(s.host.CreateGateCode(s.wedding, nil), "Blessing Udoh")
	s.public.ClaimGateCode(s.host.CreateGateCode(s.wedding, apiclient.JSON{"gateName": "Car park gate"}), "Tèmi Eze")
}
