package apiclient

import "ariya/internal/api"

// CreateRound adds a round to event.
func (a Account) CreateRound(event api.Event, title string) api.Round {
	a.reporter.Helper()
	return Decode[api.Round](a.Post(BuildEventPath(event, "/rounds"), JSON{"title": title}))
}

// StartRound starts or resumes round.
func (a Account) StartRound(event api.Event, round api.Round) api.Round {
	a.reporter.Helper()
	return Decode[api.Round](a.Post(BuildRoundPath(event, round, "/start"), nil))
}

// EndRound ends round.
func (a Account) EndRound(event api.Event, round api.Round) api.Round {
	a.reporter.Helper()
	return Decode[api.Round](a.Post(BuildRoundPath(event, round, "/end"), nil))
}

// ListRounds returns every round of event, with the totals.
func (a Account) ListRounds(event api.Event) api.RoundPage {
	a.reporter.Helper()
	return Decode[api.RoundPage](a.Get(BuildEventPath(event, "/rounds?limit=200")))
}

// BuildRoundPath returns the path of round followed by suffix.
func BuildRoundPath(event api.Event, round api.Round, suffix string) string {
	return BuildEventPath(event, "/rounds/"+round.ID.String()+suffix)
}

// IssueMcLink returns the address of the MC's page of event.
func (a Account) IssueMcLink(event api.Event) string {
	a.reporter.Helper()
	return Decode[api.McLink](a.Put(BuildEventPath(event, "/mc-link"), nil)).URL
}
