package seed

import "ariya/dev/apiclient"

func (s *seeder) seedRegistry() {
	slug := s.host.GetRegistry(s.wedding).PublicSlug
	home := s.host.CreateFund(s.wedding, apiclient.JSON{"title": "Our first home", "goalKobo": 1_500_000_00, "description": "Help us furnish our flat in Yaba."})
	honeymoon := s.host.CreateFund(s.wedding, apiclient.JSON{"title": "Honeymoon", "goalKobo": 800_000_00, "description": "A week in Zanzibar."})
	dinnerSet := s.host.CreateRegistryItem(s.wedding, apiclient.JSON{"name": "Dinner set", "priceKobo": 45_000_00, "quantity": 4})
	s.host.CreateRegistryItem(s.wedding, apiclient.JSON{"name": "Solar inverter", "priceKobo": 320_000_00})
	yamPounder := s.host.CreateRegistryItem(s.wedding, apiclient.JSON{"name": "Yam pounder", "priceKobo": 85_000_00})

	for _, response := range []apiclient.Response{
		s.public.PostContribution(slug, home, apiclient.JSON{"amountKobo": 500_000_00, "displayName": "Chief Adébáyọ̀", "message": "Ẹ kú oríire o!"}),
		s.public.PostContribution(slug, home, apiclient.JSON{"amountKobo": 250_000_00, "displayName": "Aunty Ngọzị"}),
		s.public.PostContribution(slug, home, apiclient.JSON{"amountKobo": 150_000_00, "anonymous": true}),
		s.public.PostContribution(slug, honeymoon, apiclient.JSON{"amountKobo": 260_000_00, "displayName": "The groomsmen", "message": "Send photos!"}),
		s.public.PostContribution(slug, honeymoon, apiclient.JSON{"amountKobo": 100_000_00, "displayName": "Zainab Bello"}),
		s.guest.PostRegistryPurchase(slug, dinnerSet, apiclient.JSON{"quantity": 2, "displayName": guestLogin.Name, "message": "For Sunday rice."}),
		s.public.PostRegistryPurchase(slug, yamPounder, apiclient.JSON{"displayName": "Mama Àdùkẹ́"}),
	} {
		s.payForPurchase(response)
	}
}
