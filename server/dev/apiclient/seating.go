package apiclient

import "ariya/internal/api"

// CreateTables adds tableCount numbered tables.
func (a Account) CreateTables(event api.Event, tableCount, capacity int) []api.Table {
	a.reporter.Helper()
	return Decode[api.TablePage](a.Post(BuildEventPath(event, "/tables"), JSON{"count": tableCount, "capacity": capacity})).Items
}

// UpdateTable applies changes, such as JSON{"label": "High table"}.
func (a Account) UpdateTable(event api.Event, table api.Table, changes JSON) api.Table {
	a.reporter.Helper()
	return Decode[api.Table](a.Patch(BuildTablePath(event, table), changes))
}

// GetSeatingPlan returns every table and the totals.
func (a Account) GetSeatingPlan(event api.Event) api.SeatingPlan {
	a.reporter.Helper()
	return Decode[api.SeatingPlan](a.Get(BuildEventPath(event, "/seating")))
}

// SeatAutomatically seats the guests who have no table.
func (a Account) SeatAutomatically(event api.Event) api.SeatingRun {
	a.reporter.Helper()
	return Decode[api.SeatingRun](a.Post(BuildEventPath(event, "/tables/auto-assign"), nil))
}

// UndoSeatingRun unseats the guests of run.
func (a Account) UndoSeatingRun(event api.Event, run api.SeatingRun) {
	a.reporter.Helper()
	a.Delete(BuildEventPath(event, "/seating/runs/"+run.ID.String())).RequireSuccess()
}

// BuildTablePath returns the path at which a host changes or deletes table.
func BuildTablePath(event api.Event, table api.Table) string {
	return BuildEventPath(event, "/tables/"+table.ID.String())
}
