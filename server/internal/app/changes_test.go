package app_test

import (
	"errors"
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"ariya/dev/apiclient"
	"ariya/dev/ownership"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// tablesWithoutTopic hold nothing that an event's staff screens show, or are only written with a table that has a topic.
var tablesWithoutTopic = []string{
	"idempotency_keys", "quota_counters", "unsubscriptions", "images", "image_variants",
	"users", "sign_in_codes", "checkout_addresses", "host_blocks", "event_reports",
	"ledger_totals", "gift_totals", "name_totals", "stale_names", "order_totals", "recorded_totals",
	"imported_settlements", "settlement_imports", "settlement_rows", "settled_transactions", "unmatched_transfers",
	"gate_codes", "guest_imports", "guest_list_versions", "order_versions", "card_batches", "invite_link_replies", "invitation_batches", "announcement_guests",
	"guest_totals", "table_totals",
	"admissions", "stock_reservations", "ticket_orders", "shop_orders", "order_lines", "order_payments", "read_marks",
	"operator_sessions", "audit_entries", "task_alerts", "ledger_differences",
	"archived_outcomes", "order_notices", "givers", "giver_gifts", "giver_changes",
}

func selectChangeTriggers(db *gorm.DB) *gorm.DB {
	return db.Table("information_schema.triggers").Where("action_statement LIKE '%announce_change%'")
}

func TestEveryTableAnnouncesItsChangesOrIsListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	var tables []string
	require.NoError(t, selectChangeTriggers(server.DB).Select("DISTINCT event_object_table::text").Scan(&tables).Error)

	assert.ElementsMatch(t, ownership.ListTables(), slices.Concat(tables, tablesWithoutTopic),
		"a table needs an announce_change trigger or an entry in tablesWithoutTopic")
}

func TestEveryTriggerCanFindItsEvent(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	var tablesWithoutEventID []string
	err := selectChangeTriggers(server.DB).Select("DISTINCT event_object_table::text").
		Where("event_object_table NOT IN (SELECT table_name FROM information_schema.columns WHERE column_name = 'event_id')").
		Scan(&tablesWithoutEventID).Error

	require.NoError(t, err)
	assert.ElementsMatch(t, []string{"events", "sessions", "disputes"}, tablesWithoutEventID, "announce_change needs an event_id column")
}

func TestFirstChangeNamesTheTopicOfEveryTriggerToTheHost(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	var expected []api.Topic
	query := selectChangeTriggers(f.DB).Where("event_object_table <> 'sessions' AND trigger_name <> 'announce_access'")
	require.NoError(t, query.Select("DISTINCT split_part(action_statement, '''', 2)").Scan(&expected).Error)

	assert.ElementsMatch(t, expected, f.Host.OpenStream(f.BuildPath("/changes")).WaitForChange())
}

func TestEveryKindOfWriteAnnouncesItsTopic(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		topic api.Topic
		write func(f testserver.EventFixture, guest api.Guest)
	}{
		"API transaction": {api.TopicVendors, func(f testserver.EventFixture, _ api.Guest) { f.Host.CreateVendor(f.Event, nil) }},
		"webhook":         {api.TopicGifts, func(f testserver.EventFixture, _ api.Guest) { f.PaySpray(nil) }},
		"guest page": {api.TopicGuests, func(f testserver.EventFixture, guest api.Guest) {
			f.Public.PostForm("/i/"+apiclient.GetInviteToken(guest), url.Values{"rsvp": {"accepted"}})
		}},
		"sweep without a transaction": {api.TopicEvent, func(f testserver.EventFixture, _ api.Guest) {
			f.AdvanceClockTo(f.Event.StartAt)
			f.RunSweeps()
		}},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			guest := f.AddGuest()
			stream := f.Host.WatchChanges(f.Event)

			testCase.write(f, guest)

			assert.Contains(t, stream.WaitForChange(), testCase.topic)
		})
	}
}

func TestTransactionAnnouncesOnceAndOnlyAfterItsCommit(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	var changes []database.Change
	recordChange := database.WithChangeHandler(func(change database.Change) { changes = append(changes, change) })
	db, err := database.Open(t.Context(), f.Environment["DATABASE_URL"], 1, recordChange)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })

	for _, outcome := range []error{errors.New("rolled back"), nil} {
		err := db.Transaction(func(tx *gorm.DB) error {
			require.NoError(t, tx.Exec("UPDATE events SET venue = 'Ikeja'").Error)
			require.NoError(t, tx.Exec("UPDATE events SET venue = 'Lekki'").Error)
			assert.Empty(t, changes)
			return outcome
		})
		require.ErrorIs(t, err, outcome)
	}

	assert.Equal(t, []database.Change{{Topic: "event", SubjectID: f.Event.ID}}, changes)
}

func TestResponseToAWriteNamesItsTopics(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	vendor := f.Host.CreateVendor(f.Event, nil)

	response := f.Host.Delete(apiclient.BuildVendorPath(vendor, ""))

	assert.Equal(t, "vendors", response.Header.Get("Changed-Topics"))
}

func TestCheckerLearnsOfNoGiftAndNoVendor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.CreateStaff(api.StaffRoleChecker).WatchChanges(f.Event)

	f.PaySpray(nil)
	f.Host.CreateVendor(f.Event, nil)
	f.AddGuest()

	assert.Equal(t, []api.Topic{api.TopicGuests}, stream.WaitForChange())
}

func TestCheckerLearnsOfANewResponsibilityAsAChangeOfTheEvent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	checker := f.CreateAccount()
	assignment := f.Host.AssignStaff(f.Event, checker, api.StaffRoleChecker)
	stream := checker.WatchChanges(f.Event)

	f.Host.Patch(f.BuildPath("/staff/"+assignment.ID.String()), apiclient.JSON{"responsibility": "Main gate"}).RequireSuccess()

	assert.Equal(t, []api.Topic{api.TopicEvent}, stream.WaitForChange())
}

func TestChangeOfAnotherEventIsNotSent(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchChanges(f.Event)

	f.Host.CreateVendor(f.Host.CreatePublishedEvent(nil), nil)
	f.AddGuest()

	assert.Equal(t, []api.Topic{api.TopicGuests}, stream.WaitForChange())
}

func TestBurstOfWritesIsSentAsFewChanges(t *testing.T) {
	t.Parallel()
	const writeCount = 20
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchChanges(f.Event)

	for range writeCount {
		f.Host.CreateVendor(f.Event, nil)
	}
	f.AddGuest()

	changeCount := 1
	for !slices.Contains(stream.WaitForChange(), api.TopicGuests) {
		changeCount++
	}
	assert.Less(t, changeCount, writeCount/2)
}

func TestSigningOutEndsOnlyThatSessionsStreams(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateStaff(api.StaffRoleCoHost)
	changeStream, boardStream, hostStream := coHost.WatchChanges(f.Event), coHost.WatchBoard(f.Event), f.Host.WatchChanges(f.Event)

	coHost.Post("/auth/sign-out", nil).RequireSuccess()

	changeStream.RequireEnd()
	boardStream.RequireEnd()
	f.AddGuest()
	hostStream.WaitForTopic(api.TopicGuests)
}

func TestRemovingAMemberEndsTheirStreams(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	coHost := f.CreateAccount()
	assignment := f.Host.AssignStaff(f.Event, coHost, api.StaffRoleCoHost)
	changeStream, boardStream := coHost.WatchChanges(f.Event), coHost.WatchBoard(f.Event)

	f.Host.Delete(f.BuildPath("/staff/" + assignment.ID.String())).RequireSuccess()

	changeStream.WaitForTopic(api.TopicEvent)
	changeStream.RequireEnd()
	boardStream.RequireEnd()
	coHost.Get(f.BuildPath("/changes")).RequireError(http.StatusNotFound)
}

func TestStreamEndsWithinAMinuteWhenTheNotificationIsLost(t *testing.T) {
	t.Parallel()
	for _, table := range []string{"sessions", "staff_assignments"} {
		t.Run(table, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			stream := f.CreateStaff(api.StaffRoleChecker).WatchChanges(f.Event)

			require.NoError(t, f.DB.Exec("DELETE FROM "+table).Error)
			f.Clock.Advance(time.Minute)

			stream.RequireEnd()
		})
	}
}

func TestIdleStreamGetsAHeartbeatAndSurvivesTheAccessCheck(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	stream := f.Host.WatchChanges(f.Event)

	f.Clock.Advance(time.Minute)

	stream.WaitForEvent("heartbeat")
	f.AddGuest()
	stream.WaitForTopic(api.TopicGuests)
}

func TestChangeOnOneInstanceReachesAStreamOnTheOther(t *testing.T) {
	t.Parallel()
	f, secondInstance := startTwoInstances(t)
	stream := secondInstance.WatchChanges(f.Event)

	f.Host.CreateVendor(f.Event, nil)

	stream.WaitForTopic(api.TopicVendors)
}
