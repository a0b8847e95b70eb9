package seating_test

import (
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

func TestAutomaticSeatingCountsPeopleAndKeepsPartiesWhole(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.Host.AddGuest(f.Event, JSON{"name": "Bisi", "maxPartySize": 5})
	f.Host.AddGuest(f.Event, JSON{"name": "Chidi", "maxPartySize": 4})

	run := f.Host.SeatAutomatically(f.Event)

	assert.Equal(t, api.SeatingRun{ID: run.ID, SeatedCount: 5, UnseatedCount: 4}, run)
}

func TestAutomaticSeatingMovesNobodyFromAnOverfullTable(t *testing.T) {
	t.Parallel()
	f, guest, table := startWithSeatedGuest(t)
	f.Host.UpdateTable(f.Event, table, JSON{"capacity": 1})
	f.Host.CreateTables(f.Event, 1, 10)

	f.Host.SeatAutomatically(f.Event)

	assert.Equal(t, guest, f.Host.ReloadGuest(guest))
}

func TestAutomaticSeatingSkipsADeclinedGuest(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	declined := f.Host.UpdateGuest(f.AddGuest(), JSON{"rsvp": "declined"})

	f.Host.SeatAutomatically(f.Event)

	assert.Empty(t, f.Host.ReloadGuest(declined).TableLabel)
}

func TestAutomaticSeatingReachesTheScanner(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.AddGuest()
	version := f.Host.GetScannerList(f.Event, 0).Version

	f.Host.SeatAutomatically(f.Event)

	assert.Equal(t, new("4"), f.Host.GetScannerList(f.Event, version).Guests[0].TableLabel)
}

func TestConcurrentRunsSeatEachGuestOnce(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.AddGuest()

	var runs [2]api.SeatingRun
	var group sync.WaitGroup
	for index := range runs {
		group.Go(func() { runs[index] = f.Host.SeatAutomatically(f.Event) })
	}
	group.Wait()

	assert.Equal(t, 3, runs[0].SeatedCount+runs[1].SeatedCount)
}

func TestRetryAfterALostResponseReturnsTheFirstRun(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.AddGuest()
	host := apiclient.Account{Client: f.Host.WithHeader("Idempotency-Key", uuid.NewString())}
	first := host.SeatAutomatically(f.Event)

	assert.Equal(t, first, host.SeatAutomatically(f.Event))
}

func TestRunStaysUndoableAfterOneThatSeatedNobody(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.AddGuest()
	first := f.Host.SeatAutomatically(f.Event)

	f.Host.SeatAutomatically(f.Event)

	assert.Equal(t, &first, f.Host.GetSeatingPlan(f.Event).UndoableRun)
}

func TestUndoRestoresThePlan(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	f.AddGuest()
	expected := f.Host.GetSeatingPlan(f.Event)

	f.Host.UndoSeatingRun(f.Event, f.Host.SeatAutomatically(f.Event))

	assert.Nil(t, expected.UndoableRun)
	assert.Equal(t, expected, f.Host.GetSeatingPlan(f.Event))
}

func TestUndoKeepsACoHostsLaterMove(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	moved, unmoved := f.AddGuest(), f.Host.AddGuest(f.Event, JSON{"name": "Bisi"})
	run := f.Host.SeatAutomatically(f.Event)
	f.CreateStaff(api.StaffRoleCoHost).UpdateGuest(moved, JSON{"tableLabel": "9"})

	f.Host.UndoSeatingRun(f.Event, run)

	assert.Equal(t, "9", f.Host.ReloadGuest(moved).TableLabel)
	assert.Empty(t, f.Host.ReloadGuest(unmoved).TableLabel)
}

func TestUndoFollowsARenamedTable(t *testing.T) {
	t.Parallel()
	f, _, table := startWithSeatedGuest(t)
	guest := f.AddGuest()
	run := f.Host.SeatAutomatically(f.Event)
	f.Host.UpdateTable(f.Event, table, JSON{"label": "High table"})

	f.Host.UndoSeatingRun(f.Event, run)

	assert.Empty(t, f.Host.ReloadGuest(guest).TableLabel)
}

func TestRepeatedUndoChangesNothing(t *testing.T) {
	t.Parallel()
	f, _, _ := startWithSeatedGuest(t)
	guest := f.AddGuest()
	run := f.Host.SeatAutomatically(f.Event)
	f.Host.UndoSeatingRun(f.Event, run)
	f.Host.UpdateGuest(guest, JSON{"tableLabel": "4"})

	f.Host.UndoSeatingRun(f.Event, run)

	assert.Equal(t, "4", f.Host.ReloadGuest(guest).TableLabel)
}
