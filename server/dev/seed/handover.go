package seed

import (
	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var offeredSample = sampleEvent{
	"Chiamaka’s Graduation Party", "Jabi Lake Terrace, Abuja", "Come and celebrate our new doctor.",
	api.EventTypeCommunity, api.CoverPatternAsoOkeStripe, api.ThemeColorTeal, 35, 15, false,
}

// seedHandover puts an open offer on the guest's Home.
func (s *seeder) seedHandover() {
	event := s.organizer.CreatePublishedEvent(offeredSample.buildInput(api.VisibilityPrivate))
	s.organizer.PostHandoverOffer(event, apiclient.JSON{"phone": guestLogin.Phone, "name": guestLogin.Name}).RequireSuccess()
}
