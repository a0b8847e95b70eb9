package app_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// guestReferencesWithoutCascade hold guest ids that no foreign key updates in a reissue.
var guestReferencesWithoutCascade = []string{
	// These have a guests.ReissueHook.
	"seating_runs.table_id_by_guest_id", "ticket_orders.own_guest_ids",
	// An earlier print link must not show the new pass.
	"card_batches.guest_ids",
}

func TestEveryGuestReferenceFollowsAReissueOrIsListed(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)

	var actual []string
	err := server.DB.Raw(`
		SELECT relname || '.' || attname FROM pg_attribute
		JOIN pg_class ON pg_class.oid = attrelid AND relkind = 'r' AND relnamespace = 'public'::regnamespace
		LEFT JOIN pg_constraint ON conrelid = attrelid AND attnum = ANY(conkey) AND confrelid = 'guests'::regclass
		WHERE (attname LIKE '%guest_id%' OR confrelid IS NOT NULL) AND confupdtype IS DISTINCT FROM 'c'`).Scan(&actual).Error

	require.NoError(t, err)
	assert.ElementsMatch(t, guestReferencesWithoutCascade, actual, "a column needs REFERENCES guests ON UPDATE CASCADE, or a guests.ReissueHook")
}

func TestReissueChangesOnlyTheIDLinkAndPass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Host.UpdateGuest(f.AddAcceptedGuest(), apiclient.JSON{"tableLabel": "4", "note": "Aso-ebi"})

	actual := f.Host.ReissueGuest(expected)

	expected.ID, expected.InviteURL, expected.PassCode = actual.ID, actual.InviteURL, actual.PassCode
	assert.Equal(t, []api.Guest{expected}, f.Host.ListGuests(f.Event, ""))
}

func TestReissueRevokesTheLink(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()

	reissued := f.Host.ReissueGuest(guest)

	assert.Equal(t, http.StatusNotFound, f.Public.Get(guest.InviteURL).Status)
	assert.Equal(t, reissued.PassCode, f.GetInvitation(reissued).Guest.PassCode)
}

func TestReissueRevokesThePass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()

	reissued := f.Host.ReissueGuest(guest)

	assert.Equal(t, api.ScanStatusRevoked, scanPass(f, guest))
	assert.Equal(t, api.ScanStatusCheckedIn, scanPass(f, reissued))
}

func TestGateDownloadsBothIDsOfAReissue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	version := f.Host.GetScannerList(f.Event, 0).Version

	reissued := f.Host.ReissueGuest(guest)

	actual := map[any]api.ScannerGuestStatus{}
	for _, entry := range f.Host.GetScannerList(f.Event, version).Guests {
		actual[entry.ID] = entry.Status
	}
	assert.Equal(t, map[any]api.ScannerGuestStatus{guest.ID: api.ScannerGuestStatusRemoved, reissued.ID: api.ScannerGuestStatusAccepted}, actual)
}

func TestReissueKeepsTheCheckIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	scanPass(f, guest)

	assert.Equal(t, api.ScanStatusDuplicate, scanPass(f, f.Host.ReissueGuest(guest)))
}

func TestScanMadeBeforeAReissueAndUploadedAfterItChecksIn(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	scan := apiclient.BuildScan(guest, f.Clock.Now())
	f.Clock.Advance(time.Minute)
	reissued := f.Host.ReissueGuest(guest)

	assert.Equal(t, api.ScanStatusCheckedIn, f.Host.UploadScans(f.Event, scan)[0].Status)
	assert.NotNil(t, f.Host.ReloadGuest(reissued).CheckedInAt)
}

func TestScanOfAReissuedPassWithAWrongClockIsRevoked(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	f.Host.ReissueGuest(guest)

	assert.Equal(t, api.ScanStatusRevoked, f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, time.Unix(0, 0)))[0].Status)
}

func TestScanFromBeforeAReissueCanBeUndone(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	scan := apiclient.BuildScan(guest, f.Clock.Now())
	f.Host.UploadScans(f.Event, scan)
	reissued := f.Host.ReissueGuest(guest)

	scan.VoidedAt = new(f.Clock.Now())
	f.Host.UploadScans(f.Event, scan)

	assert.Nil(t, f.Host.ReloadGuest(reissued).CheckedInAt)
}

func TestAdmissionOfAReissuedPassIsShownUnderTheGuestsName(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	f.Host.ReissueGuest(guest)

	scanPass(f, guest)

	conflicts := apiclient.Decode[api.ScanConflictPage](f.Host.Get(f.BuildPath("/scan-conflicts"))).Items
	require.Len(t, conflicts, 1)
	assert.Equal(t, guest.Name, conflicts[0].GuestName)
}

func TestRepeatedReissueReplacesNothing(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()

	first := f.Host.ReissueGuest(guest)

	assert.Equal(t, first, f.Host.ReissueGuest(guest))
}

func TestRefundAfterAReissueRevokesTheNewPass(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PayCheckout(f.Host.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), nil))
	holder := f.Host.ReissueGuest(f.Host.ListGuests(f.Event, "")[0])

	f.Host.PostTicketRefund(f.Event, api.Ticket{ID: *holder.TicketID}).RequireSuccess()

	assert.Equal(t, api.ScanStatusRevoked, scanPass(f, holder))
}

func TestTicketPaidAfterAReissueGoesToItsBuyer(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	input := apiclient.JSON{"inviteToken": apiclient.GetInviteToken(guest), "buyerName": guest.Name}
	checkout := f.Public.OrderTickets(f.Host.CreateTicketTier(f.Event, nil), input)
	reissued := f.Host.ReissueGuest(guest)

	f.PayCheckout(checkout)

	assert.NotNil(t, f.Host.ReloadGuest(reissued).TicketID)
}

func TestUndoingASeatingUnseatsAReissuedGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddAcceptedGuest()
	f.Host.CreateTables(f.Event, 1, 10)
	run := f.Host.SeatAutomatically(f.Event)
	reissued := f.Host.ReissueGuest(guest)

	f.Host.UndoSeatingRun(f.Event, run)

	assert.Empty(t, f.Host.ReloadGuest(reissued).TableLabel)
}

func TestExportFromBeforeAReissueStillMatchesItsGuest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	guest := f.AddGuest()
	export := string(f.Host.Get(f.BuildPath("/guests/export")).RequireSuccess().Body)
	f.Host.UpdateGuest(f.Host.ReissueGuest(guest), apiclient.JSON{"name": "Amaka Okafor"})

	assert.Equal(t, 1, f.Host.ImportGuests(f.Event, export).UpdatedCount)
}

func scanPass(f testserver.EventFixture, guest api.Guest) api.ScanStatus {
	return f.Host.UploadScans(f.Event, apiclient.BuildScan(guest, f.Clock.Now()))[0].Status
}
