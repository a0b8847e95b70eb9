package seed

import (
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// seedAnnouncements gives the wedding a sent message, a scheduled one and a paused WhatsApp queue,
// and puts an update on an invitation of the host and guest logins.
func (s *seeder) seedAnnouncements() {
	s.host.CreateAnnouncement(s.wedding, apiclient.JSON{"message": "Table 12 is beside the band, to the left of the stage.", "tableLabel": "12"})
	s.host.CreateAnnouncement(s.wedding, apiclient.JSON{
		"message": "Thank you for celebrating with us, {name}.", "audience": "checked_in", "sendAt": s.wedding.EndAt.Add(12 * time.Hour),
	})
	announcement := s.host.CreateAnnouncement(s.wedding, apiclient.JSON{
		"message": "Hello {name}, family photographs are on the lawn after the toast.", "audience": "accepted",
		"groupName": guestGroups[0], "channel": "whatsapp",
	})
	s.host.SetNextEntryStatus(s.wedding, s.host.GetWhatsAppQueue(s.wedding, announcement.ID), api.QueueEntryStatusSent).RequireSuccess()

	s.organizer.CreateAnnouncement(s.privateEvents[1], apiclient.JSON{"message": "Aso-ebi is ready to collect, every day until 6 PM."})
}
