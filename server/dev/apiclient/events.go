package apiclient

import (
	"maps"
	"time"

	"ariya/internal/api"
)

// BuildEventPath returns the path of event followed by suffix, such as "/guests".
func BuildEventPath(event api.Event, suffix string) string {
	return "/events/" + event.ID.String() + suffix
}

// BuildEventInput returns a private wedding that starts in 24 hours and lasts 8, with overrides applied.
func (c Client) BuildEventInput(overrides JSON) JSON {
	startAt := c.clock.Now().Add(24 * time.Hour).Truncate(time.Second)
	input := JSON{
		"title": "Ọláyínká & Ṣẹ́gun", "type": "wedding", "venue": "Ìtura Gardens, Lekki", "visibility": "private",
		"startAt": startAt, "endAt": startAt.Add(8 * time.Hour),
	}
	maps.Copy(input, overrides)
	return input
}

// CreateDraftEvent creates the event of BuildEventInput.
func (a Account) CreateDraftEvent(overrides JSON) api.Event {
	a.reporter.Helper()
	return Decode[api.Event](a.Post("/events", a.BuildEventInput(overrides)))
}

// CreatePublishedEvent creates and publishes the event of BuildEventInput.
func (a Account) CreatePublishedEvent(overrides JSON) api.Event {
	a.reporter.Helper()
	return Decode[api.Event](a.Post(BuildEventPath(a.CreateDraftEvent(overrides), "/publish"), nil))
}

// AssignStaff gives member, who signed in by phone, a role at event, which member then opens.
func (a Account) AssignStaff(event api.Event, member Account, role api.StaffRole) api.StaffAssignment {
	a.reporter.Helper()
	assignment := Decode[api.StaffAssignment](a.Post(BuildEventPath(event, "/staff"), JSON{"phone": member.User.Phone, "role": role}))
	member.Get(BuildEventPath(event, "")).RequireSuccess()
	return assignment
}
