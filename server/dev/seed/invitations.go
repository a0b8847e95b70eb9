package seed

import "ariya/dev/apiclient"

// seedInvitations gives the host and guest logins an invitation to answer, a pass and a pending request.
func (s *seeder) seedInvitations() {
	birthday, wineCarrying, praiseNight := s.privateEvents[0], s.privateEvents[1], s.publicEvents[1]
	for _, account := range []apiclient.Account{s.host, s.guest} {
		details := apiclient.JSON{"name": account.User.DisplayName, "phone": account.User.Phone, "maxPartySize": 2}
		s.organizer.AddGuest(birthday, details)
		s.organizer.AddAcceptedGuest(wineCarrying, details)
		account.RequestAttendance(praiseNight).RequireSuccess()
	}
	s.organizer.Post(apiclient.BuildEventPath(birthday, "/invitations"), apiclient.JSON{"channel": "sms"}).RequireSuccess()
}
