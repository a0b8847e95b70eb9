package testserver

import (
	"testing"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// EventFixture is a server with a host and a published private event.
type EventFixture struct {
	*Server
	Host  apiclient.Account
	Event api.Event
}

// StartWithEvent starts a server as Start does, and creates the event of apiclient.BuildEventInput.
func StartWithEvent(tb testing.TB, overrides ...map[string]string) EventFixture {
	tb.Helper()
	return Start(tb, overrides...).CreateEventFixture()
}

// CreateEventFixture creates a new host with a published event.
func (s *Server) CreateEventFixture() EventFixture {
	s.tb.Helper()
	host := s.CreateAccount()
	return EventFixture{Server: s, Host: host, Event: host.CreatePublishedEvent(nil)}
}

// BuildPath returns the event's path followed by suffix, such as "/guests".
func (f EventFixture) BuildPath(suffix string) string {
	return apiclient.BuildEventPath(f.Event, suffix)
}

// CreateStaff signs in a new user and gives it a role at the event.
func (f EventFixture) CreateStaff(role api.StaffRole) apiclient.Account {
	f.tb.Helper()
	member := f.CreateAccount()
	f.Host.AssignStaff(f.Event, member, role)
	return member
}
