package seed

import (
	"fmt"
	"time"

	"ariya/dev/apiclient"
)

var sampleVendors = []struct {
	name, category, assignment string
	feeKobo, paidKobo          int64
	// earlyMinutes is how long before the start the vendor arrived. Zero means not yet.
	earlyMinutes int
}{
	{"Ṣọlá’s Small Chops", "Catering", "Puff-puff and suya stand", 450_000_00, 225_000_00, 0},
	{"Ìyá Bùnmi Kitchen", "Catering", "Jollof, amala and asun", 1_800_000_00, 1_200_000_00, 160},
	{"Àyàn Drummers", "Music", "Couple’s entrance", 350_000_00, 350_000_00, 75},
	{"DJ Kọ́lá", "Music", "Reception and after-party", 400_000_00, 400_000_00, 35},
	{"Adùn Décor", "Décor", "Stage and tables", 900_000_00, 900_000_00, 295},
	{"Uche Studios", "Photos", "Photos and video", 600_000_00, 300_000_00, 120},
}

func (s *seeder) seedVendors() {
	for index, sample := range sampleVendors {
		vendor := s.host.CreateVendor(s.wedding, apiclient.JSON{
			"name": sample.name, "category": sample.category, "assignment": sample.assignment,
			"contact": fmt.Sprintf("0803 555 02%02d", index), "feeKobo": sample.feeKobo, "paidKobo": sample.paidKobo,
		})
		if sample.earlyMinutes > 0 {
			arrivedAt := s.wedding.StartAt.Add(-time.Duration(sample.earlyMinutes) * time.Minute)
			s.executeSQL("UPDATE vendors SET arrived_at = ? WHERE id = ?", arrivedAt, vendor.ID)
		}
	}
}
