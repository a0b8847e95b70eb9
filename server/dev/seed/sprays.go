package seed

import (
	"time"

	"golang.org/x/sync/errgroup"

	"ariya/dev/apiclient"
)

const (
	smallSprayCount  = 170
	sprayPeriod      = 2 * time.Hour
	sprayConcurrency = 8
	hiddenSprayName  = "The Bride’s Ex"
)

// sampleSpray has no name when it is anonymous.
type sampleSpray struct {
	name    string
	naira   int
	message string
}

var (
	smallSprayNames = []string{
		"Bísí Shittu", "Chinedu Obi", "Amina Yusuf", "", "Kúnlé Fagbemi", "Titilayo", "Uche & Ada", "Dickson Tamuno",
		"Hauwa Sani", "Dr Fọláké", "", "Assumpta Eze", "Ìyá Ìbejì", "Osaze Igbinedion", hiddenSprayName, "Ekaette Udo",
		"Uncle Délé", "Terver Akaa", "", "Ìbàdàn Cousins", "Nkechi Umeh", "Pastor Fẹ́mi", "Ejiro Oghene", "Sadiq Abubakar",
		"The Bridesmaids", "Yétúndé Coker", "", "Obinna Nwankwo", "Simi Lawal",
	}
	smallSprayAmounts  = []int{5000, 500, 1000, 5000, 2000, 1000, 500, 5000, 1500, 5000}
	smallSprayMessages = []string{
		"Happy married life!", "", "God bless your union", "", "Ẹ kú oríire 🎉", "", "This jollof alone is worth it",
		"", "See fine couple!", "", "Twins by next year 😄",
	}

	largeSprays = []sampleSpray{
		{"Mummy Fúnkẹ́", 50_000, "My children, go and prosper"},
		{"Chief Adébáyọ̀", 150_000, "Ẹ̀yìn ìyàwó kò ní mọ ẹní"},
		{"Ìfẹ́ & Kúnlé", 20_000, "Welcome to the club!"},
		{"Alhaji Ɗanjuma", 120_000, "Allah ya ba da zaman lafiya"},
		{"Tola", 20_000, ""},
		{"Emeka Okafor", 60_000, "Odogwu! Congratulations, my brother"},
		{"Aunty Ngọzị", 100_000, ""},
		{"Unilag Crew", 50_000, "We were there when it started"},
		{"Zainab Bello", 30_000, ""},
		{"Ebiere Douglas", 30_000, "Love you both"},
		{"Mummy Fúnkẹ́", 35_000, ""},
	}
	newestSprays = []sampleSpray{
		{"Chief Adébáyọ̀", 100_000, "Ẹ kú oríire o!"},
		{"Aunty Ngọzị", 50_000, "Ekele! Ọ ga-adị mma."},
		{"", 1_000, ""},
		{"Zainab Bello", 10_000, "Allah ya sanya alheri!"},
		{"Tola", 5_000, "Dance well, my people!"},
	}
)

func (s *seeder) seedSprays() {
	publicSlug := s.host.GetSprayConfig(s.wedding).PublicSlug
	sprays := listSampleSprays()
	firstPaidAt, interval := time.Now().Add(-sprayPeriod), sprayPeriod/time.Duration(len(sprays))

	var group errgroup.Group
	group.SetLimit(sprayConcurrency)
	for index, spray := range sprays {
		group.Go(func() error { return s.paySpray(publicSlug, spray, firstPaidAt.Add(time.Duration(index)*interval)) })
	}
	if err := group.Wait(); err != nil {
		fatalReporter{}.Fatalf("pay a spray: %v", err)
	}
	s.host.Put(apiclient.BuildEventPath(s.wedding, "/hidden-names"), apiclient.JSON{"displayName": hiddenSprayName, "hidden": true}).RequireSuccess()

	birthdaySlug := s.organizer.GetSprayConfig(s.privateEvents[0]).PublicSlug
	s.payForPurchase(s.guest.Post("/sprays", apiclient.BuildSprayInput(birthdaySlug, apiclient.JSON{"displayName": guestLogin.Name})))
}

func (s *seeder) paySpray(publicSlug string, spray sampleSpray, paidAt time.Time) error {
	checkout := s.public.StartSpray(publicSlug, apiclient.JSON{
		"amountKobo": spray.naira * 100, "displayName": spray.name, "message": spray.message,
	})
	if err := s.Paystack.PayCheckout(checkout.CheckoutURL); err != nil {
		return err
	}
	s.executeSQL("UPDATE payments SET created_at = ?, completed_at = ? WHERE id = ?", paidAt, paidAt, checkout.PaymentID)
	s.executeSQL("UPDATE gifts SET created_at = ?, succeeded_at = ? WHERE payment_id = ?", paidAt, paidAt, checkout.PaymentID)
	return nil
}

// listSampleSprays returns the sprays from oldest to newest, with the large ones spread among the small.
func listSampleSprays() []sampleSpray {
	var sprays []sampleSpray
	largeSprayInterval := smallSprayCount/len(largeSprays) + 1
	for index := range smallSprayCount {
		sprays = append(sprays, sampleSpray{
			name:    smallSprayNames[index%len(smallSprayNames)],
			naira:   smallSprayAmounts[index%len(smallSprayAmounts)],
			message: smallSprayMessages[index%len(smallSprayMessages)],
		})
		if index%largeSprayInterval == 0 {
			sprays = append(sprays, largeSprays[index/largeSprayInterval])
		}
	}
	return append(sprays, newestSprays...)
}
