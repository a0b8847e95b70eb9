package seed

import (
	"github.com/google/uuid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// seedDiscounts gives the wedding a code, and the fair a hidden tier, two codes and complimentary tickets.
func (s *seeder) seedDiscounts(fair api.Event, workshop api.TicketTier) {
	s.host.CreateDiscountCode(s.wedding, apiclient.JSON{"code": "FAMILY", "amountOffKobo": 1_000_00})

	sponsor := s.organizer.CreateTicketTier(fair, apiclient.JSON{
		"name": "Sponsor", "description": "The fair, the workshop and lunch", "priceKobo": 0, "quantity": 20, "isHidden": true,
	})
	s.organizer.CreateDiscountCode(fair, apiclient.JSON{"code": "SPONSOR-7K2Q", "tierIds": []uuid.UUID{sponsor.ID}, "maxUses": 6})
	s.organizer.PostComplimentaryTickets(sponsor, apiclient.JSON{"name": "Chief Nikẹ Ògúnlèsì", "quantity": 2}).RequireSuccess()

	s.organizer.CreateDiscountCode(fair, apiclient.JSON{"code": "STUDENT25", "percentOff": 25, "maxUses": 20, "expiresAt": fair.EndAt})
	order := buildSampleOrder(len(buyerSurnames), 3)
	order["discountCode"] = "STUDENT25"
	s.payForPurchase(s.organizer.PostTicketOrder(workshop, order))
}
