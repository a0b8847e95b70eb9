package seed

import (
	"fmt"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

var sampleTiers = []struct {
	name, description string
	priceKobo         int64
	quantity          int
	orderQuantities   []int
}{
	{"Dinner seat", "A reserved seat and three courses", 25_000_00, 60, []int{4, 6, 2, 5, 3, 8, 4, 6, 5, 5}},
	{"After-party", "Entry from 8 PM, with DJ Kọ́lá", 5_000_00, 150, []int{10, 6, 8, 4, 10, 5, 7, 10, 6, 9, 10, 5}},
	{"VIP lounge", "A table beside the couple", 150_000_00, 4, []int{2, 2}},
}

var (
	buyerSurnames = []string{
		"Okonkwo", "Lawal", "Fáladé", "Ekpo", "Danjuma", "Anyanwu", "Ògúndélé", "Osagie", "Shehu", "Ọlátúnjí", "Briggs",
		"Coker", "Udoh", "Àkàndé", "Maduka", "Tanko", "Ṣóyẹmí", "Pepple", "Onuoha", "Gambo", "Oyèbọ̀dé", "Akpan",
	}
	attendeeFirstNames = []string{"Tèmítọ́pẹ́", "Ifeanyi", "Amina", "Bọ́lánlé", "Ebere", "Sani", "Yétúndé", "Tamuno", "Kẹ́hìndé", "Nkechi", "Idris", "Eno", "Dúró"}
)

func (s *seeder) seedTickets() {
	orderCount := 0
	for _, sample := range sampleTiers {
		tier := s.host.CreateTicketTier(s.wedding, apiclient.JSON{
			"name": sample.name, "description": sample.description, "priceKobo": sample.priceKobo, "quantity": sample.quantity,
			"salesEnd": s.wedding.EndAt,
		})
		for _, quantity := range sample.orderQuantities {
			// The host's session stands in for the buyers' invitation links.
			s.payForPurchase(s.host.PostTicketOrder(tier, buildSampleOrder(orderCount, quantity)))
			orderCount++
		}
	}

	fair := s.publicEvents[0]
	s.organizer.CreateTicketTier(fair, apiclient.JSON{"name": "Day visitor", "description": "The market and the dye pits", "priceKobo": 0, "quantity": 500})
	workshop := s.organizer.CreateTicketTier(fair, apiclient.JSON{
		"name": "Dyeing workshop", "description": "Dye a wrapper and take it home", "priceKobo": 12_000_00, "quantity": 40,
	})

	// This refund fails, so the organizer's wallet has one to send again.
	s.payForPurchase(s.organizer.PostTicketOrder(workshop, apiclient.JSON{"buyerPhone": "", "payerEmail": fakepaystack.FailingRefundEmail}))
	s.organizer.PostTicketRefund(fair, s.organizer.ListTickets(workshop)[0]).RequireSuccess()

	s.payForPurchase(s.guest.PostTicketOrder(workshop, apiclient.JSON{"buyerName": guestLogin.Name, "buyerPhone": guestLogin.Phone}))
	s.seedDiscounts(fair, workshop)
	s.seedCompanyOrder(fair, workshop)
}

// seedCompanyOrder buys tickets for two colleagues, and transfers the second one.
func (s *seeder) seedCompanyOrder(event api.Event, tier api.TicketTier) {
	response := s.guest.PostTicketOrder(tier, apiclient.JSON{
		"quantity": 2, "buyerName": guestLogin.Name, "buyerPhone": guestLogin.Phone, "companyName": "Indigo House Textiles Ltd",
		"attendeeNames": []string{"Amina Gambo", "Ebere Udoh"}, "attendeeContacts": []string{"amina.gambo@example.com", "+2348055550201"},
	})
	s.payForPurchase(response)
	pass := s.guest.ListPasses(apiclient.Decode[api.Checkout](response))[1]
	s.organizer.PostTicketTransfer(event, api.Ticket{ID: pass.TicketID, GuestID: pass.GuestID}, nil).RequireSuccess()
}

// buildSampleOrder returns the order of a family that shares a surname.
func buildSampleOrder(orderIndex, quantity int) apiclient.JSON {
	names := make([]string, quantity)
	for index := range names {
		names[index] = attendeeFirstNames[(orderIndex*3+index)%len(attendeeFirstNames)] + " " + buyerSurnames[orderIndex%len(buyerSurnames)]
	}
	return apiclient.JSON{"quantity": quantity, "buyerName": names[0], "attendeeNames": names, "buyerPhone": fmt.Sprintf("+23480555501%02d", orderIndex)}
}

// payForPurchase pays the checkout that response holds.
func (s *seeder) payForPurchase(response apiclient.Response) {
	if err := s.Paystack.PayCheckout(apiclient.Decode[api.Checkout](response).CheckoutURL); err != nil {
		fatalReporter{}.Fatalf("%v", err)
	}
}
