package seed

import (
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var launchingSample = sampleEvent{
	"St Andrew’s Building Fund Launching", "St Andrew’s Church, Surulere, Lagos", "Help us put a new roof on the house of God.",
	api.EventTypeReligious, api.CoverPatternLace, api.ThemeColorTeal, 9, 10, false,
}

// seedPledges creates a launching whose pledges are overdue, part paid, paid and past the checkout limit.
func (s *seeder) seedPledges() {
	launching := s.host.CreatePublishedEvent(launchingSample.buildInput(api.VisibilityPrivate))
	s.host.AssignStaff(launching, s.treasurer, api.StaffRoleTreasurer)
	fund := s.host.CreateFund(launching, apiclient.JSON{
		"title": "The new roof", "goalKobo": 50_000_000_00, "isFeatured": true, "showsDirectAndPledged": true,
	})
	createPledge := func(name, phone string, amountKobo int64, dueDayOffset int) api.Pledge {
		return s.treasurer.CreatePledge(launching, api.PledgeInput{
			DisplayName: name, Phone: &phone, AmountKobo: amountKobo, FundID: &fund.ID, DueAt: new(time.Now().AddDate(0, 0, dueDayOffset)),
		})
	}
	createPledge("Youth Fellowship", "", 750_000_00, -2)
	createPledge("Sir Emeka Nwosu", "08055550118", 12_000_000_00, 90)
	paid := createPledge("Women’s Guild", "", 3_500_000_00, 30)
	partPaid := createPledge("Elder & Mrs Coker", "08055550119", 8_000_000_00, 60)

	s.treasurer.RecordGift(launching, apiclient.JSON{"pledgeId": paid.ID, "method": "cheque", "amountKobo": paid.AmountKobo, "displayName": nil})
	s.treasurer.RecordGift(launching, apiclient.JSON{"pledgeId": partPaid.ID, "amountKobo": 500_000_00, "displayName": nil})
	if err := s.Paystack.PayCheckout(s.public.PostPledgePayment(partPaid, 5_000_000_00).Header.Get("Location")); err != nil {
		fatalReporter{}.Fatalf("%v", err)
	}
}
