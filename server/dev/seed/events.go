package seed

import (
	"time"

	"ariya/dev/apiclient"
	"ariya/internal/api"
	"ariya/internal/platform/clock"
)

type sampleEvent struct {
	title, venue, description string
	eventType                 api.EventType
	pattern                   api.CoverPattern
	color                     api.ThemeColor
	dayOffset, startHour      int
	requireApproval           bool
}

var (
	draftSample = sampleEvent{
		"Mama Àdùkẹ́ at 70", "Ayọ̀ Hall, Bodija, Ibadan", "Join us in purple and gold.",
		api.EventTypeBirthday, api.CoverPatternGeleFan, api.ThemeColorPlum, 42, 13, false,
	}
	privateSamples = []sampleEvent{
		{
			"Ade’s 40th", "The Terrace, Ikeja, Lagos", "Forty and thankful. Dress code: all white.",
			api.EventTypeBirthday, api.CoverPatternAsoOkeStripe, api.ThemeColorEmerald, 7, 17, false,
		},
		{
			"Amara’s Ịgba Nkwụ", "Okafor Compound, Awka, Anambra", "Come and witness the wine carrying.",
			api.EventTypeTraditional, api.CoverPatternAkweteWeave, api.ThemeColorWine, 21, 12, false,
		},
	}
	publicSamples = []sampleEvent{
		{
			"Àdìrẹ Makers’ Fair", "Itoku, Abẹ́òkúta", "Meet the dyers, try the vats and take a wrapper home.",
			api.EventTypeCommunity, api.CoverPatternAdireGrid, api.ThemeColorTeal, 14, 10, false,
		},
		{
			"Praise Night Lagos", "Surulere, Lagos", "An evening of worship with twelve choirs.",
			api.EventTypeReligious, api.CoverPatternLace, api.ThemeColorRose, 15, 17, true,
		},
		{
			"Kofar Mata Book Drive", "Kofar Mata, Kano", "Help us stock three school libraries.",
			api.EventTypeFundraiser, api.CoverPatternArewaKnot, api.ThemeColorBronze, 28, 11, false,
		},
	}
)

func (s *seeder) seedEvents() {
	s.seedWedding()
	s.host.CreateDraftEvent(draftSample.buildInput(api.VisibilityPrivate))
	for _, sample := range privateSamples {
		s.privateEvents = append(s.privateEvents, s.organizer.CreatePublishedEvent(sample.buildInput(api.VisibilityPrivate)))
	}
	s.seedFlyer(s.privateEvents[1])
	for _, sample := range publicSamples {
		s.publicEvents = append(s.publicEvents, s.organizer.CreatePublishedEvent(sample.buildInput(api.VisibilityPublic)))
	}
}

func (s *seeder) seedWedding() {
	startAt := time.Now().Truncate(time.Hour).Add(-2 * time.Hour)
	s.wedding = s.host.CreatePublishedEvent(apiclient.JSON{
		"title":             "Ọláyínká & Ṣẹ́gun",
		"venue":             "Ìtura Gardens, Lekki",
		"description":       "Join our families for our traditional wedding. Come in indigo and gold.",
		"invitationMessage": "We can’t wait to celebrate with you.",
		"startAt":           startAt,
		"endAt":             startAt.Add(9 * time.Hour),
		"visibility":        api.VisibilityPublic,
		"requireApproval":   true,
		"requireTicket":     false,
		"schedule": []api.ScheduleItem{
			{Time: startAt, Label: "Ceremony"},
			{Time: startAt.Add(2 * time.Hour), Label: "Reception"},
			{Time: startAt.Add(6 * time.Hour), Label: "After-party"},
		},
	})
	s.host.AssignStaff(s.wedding, s.coHost, api.StaffRoleCoHost)
	s.host.AssignStaff(s.wedding, s.checker, api.StaffRoleChecker)
	s.host.AssignStaff(s.wedding, s.vendorManager, api.StaffRoleVendorManager)
	s.host.AssignStaff(s.wedding, s.treasurer, api.StaffRoleTreasurer)
}

func (e sampleEvent) buildInput(visibility api.Visibility) apiclient.JSON {
	startAt := clock.TruncateToDay(time.Now()).AddDate(0, 0, e.dayOffset).Add(time.Duration(e.startHour) * time.Hour)
	return apiclient.JSON{
		"title": e.title, "venue": e.venue, "description": e.description, "type": e.eventType,
		"coverPattern": e.pattern, "themeColor": e.color, "startAt": startAt, "endAt": startAt.Add(6 * time.Hour),
		"visibility": visibility, "requireApproval": e.requireApproval,
	}
}
