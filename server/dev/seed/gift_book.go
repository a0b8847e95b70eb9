package seed

import "ariya/dev/apiclient"

func (s *seeder) seedRecordedGifts() {
	funds := s.host.GetRegistry(s.wedding).Funds
	home, honeymoon := funds[0], funds[1]

	s.treasurer.VoidGift(s.treasurer.RecordGift(s.wedding, apiclient.JSON{"note": "Envelope 1"}))
	for _, input := range []apiclient.JSON{
		{"note": "Envelope 1"},
		{"amountKobo": 610_000_00, "displayName": nil, "kind": "spray", "note": "Picked up from the dance floor"},
		{"method": "transfer", "amountKobo": 850_000_00, "displayName": "Uncle Délé", "fundId": home.ID},
		{"method": "cheque", "amountKobo": 500_000_00, "displayName": "Akíntọ́lá & Sons Ltd", "fundId": home.ID, "note": "Zenith Bank 004512"},
		{"method": "item", "amountKobo": nil, "displayName": "Mama Àdùkẹ́", "description": "Chest freezer"},
		{"method": "item", "amountKobo": nil, "displayName": "Ìbàdàn Cousins", "description": "Bag of rice", "quantity": 4},
		{"amountKobo": 100_000_00, "displayName": "Chief Olú Akínwándé", "fundId": honeymoon.ID, "note": "Envelope 2"},
	} {
		s.treasurer.RecordGift(s.wedding, input)
	}
}
