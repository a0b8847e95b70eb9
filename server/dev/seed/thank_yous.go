package seed

import (
	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// seedThankYous leaves the queue under way, with one giver who has a number on the guest list.
func (s *seeder) seedThankYous() {
	publicSlug := s.host.GetSprayConfig(s.wedding).PublicSlug
	s.payForPurchase(s.guest.Post("/sprays", apiclient.BuildSprayInput(publicSlug, apiclient.JSON{"displayName": guestLogin.Name})))

	upcoming := s.host.GetThankYouQueue(s.wedding).Upcoming
	s.host.PutThankYouStatus(s.wedding, upcoming[0].ID, api.QueueEntryStatusSkipped).RequireSuccess()
	s.host.PutThankYouStatus(s.wedding, upcoming[1].ID, api.QueueEntryStatusSent).RequireSuccess()
}
