package testserver

import "time"

// EndEvent makes the published event live and ends it, as its host.
func (f EventFixture) EndEvent() {
	f.Host.Post(f.BuildPath("/start"), nil).RequireSuccess()
	f.Host.Post(f.BuildPath("/end"), nil).RequireSuccess()
}

// AdvanceClockTo moves the clock to timestamp.
func (s *Server) AdvanceClockTo(timestamp time.Time) {
	s.Clock.Advance(timestamp.Sub(s.Clock.Now()))
}
