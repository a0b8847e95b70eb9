package seed

import (
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

var twoDaySample = sampleEvent{
	"Ìfẹ́olúwa & Chidi", "Ìtura Gardens, Lekki", "Two days, two families. Come in wine and gold.",
	api.EventTypeWedding, api.CoverPatternAsoOkeStripe, api.ThemeColorWine, 35, 14, false,
}

// seedSubEvents adds a wedding with an engagement for the two families and a reception for everyone.
func (s *seeder) seedSubEvents() {
	event := s.host.CreatePublishedEvent(twoDaySample.buildInput(api.VisibilityPrivate))
	startAt := event.StartAt.Add(-27 * time.Hour)
	engagement := s.host.CreateSubEvent(event, apiclient.JSON{
		"startAt": startAt, "endAt": startAt.Add(5 * time.Hour), "groupNames": guestGroups[:2], "originalTitle": "Reception",
	})
	s.host.Patch(apiclient.BuildEventPath(event, ""), apiclient.JSON{"schedule": []api.ScheduleItem{
		{Time: startAt, Label: "The groom’s family arrives"},
		{Time: event.StartAt, Label: "Guests are seated"},
		{Time: event.StartAt.Add(2 * time.Hour), Label: "First dance"},
	}}).RequireSuccess()

	s.host.ImportGuests(event, buildSampleGuestList())
	engagementReplies := []api.Rsvp{api.RsvpAccepted, api.RsvpAccepted, api.RsvpDeclined}
	for index, guest := range s.host.ListGuests(event, "")[:30] {
		s.host.UpdateGuest(guest, apiclient.JSON{
			"rsvp": api.RsvpAccepted, "partySize": guest.MaxPartySize,
			"subEventReplies": api.SubEventReplies{engagement.ID.String(): engagementReplies[index%len(engagementReplies)]},
		})
	}
	s.host.AddGuest(event, apiclient.JSON{"name": guestLogin.Name, "phone": guestLogin.Phone, "maxPartySize": 2, "groupName": guestGroups[0]})
}
