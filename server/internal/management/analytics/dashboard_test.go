package analytics_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
)

func TestDashboardAgreesWithTheSeatingPlan(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateTables(f.Event, 2, 4)
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé", "maxPartySize": 3, "tableLabel": "1"})
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí", "maxPartySize": 2})

	plan, summary := f.Host.GetSeatingPlan(f.Event), getDashboard(f).Seating

	assertAllEqual(t, 3, map[string]int{"plan": plan.SeatedCount, "dashboard": summary.SeatedCount})
	assertAllEqual(t, 2, map[string]int{"plan": plan.UnseatedCount, "dashboard": summary.UnseatedCount})
}

func TestDashboardNamesAnOverfullTableAndNoFullOne(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateTables(f.Event, 2, 4)
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Adé", "maxPartySize": 4, "tableLabel": "1"})
	f.Host.AddAcceptedGuest(f.Event, apiclient.JSON{"name": "Bísí", "maxPartySize": 6, "tableLabel": "2"})

	summary := getDashboard(f).Seating

	require.Equal(t, 1, summary.OverfullTableCount)
	assert.Equal(t, "2", summary.FirstOverfullTable.Label)
}

func TestDashboardAwaitsRepliesOnlyToSentInvitations(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	invited, replied := f.AddGuest(), f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Bísí", "phone": "+2348035550199"})
	f.Host.AddGuest(f.Event, apiclient.JSON{"name": "Not invited yet"})
	f.Host.Post(f.BuildPath("/invitations"), apiclient.JSON{"guestIds": []any{invited.ID, replied.ID}, "channel": "sms"}).RequireSuccess()
	f.WaitForDeliveries()
	f.Public.RecordRsvp(replied, apiclient.JSON{"rsvp": "declined"}).RequireSuccess()

	assert.Equal(t, 1, getDashboard(f).AwaitedReplyCount)
}

func TestDashboardDatesTheOldestRequest(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.UpdateEvent(apiclient.JSON{"visibility": "public", "requireApproval": true})
	f.CreateAccount().RequestAttendance(f.Event).RequireSuccess()
	expected := f.Clock.Now()
	f.Clock.Advance(time.Hour)
	f.CreateAccount().RequestAttendance(f.Event).RequireSuccess()

	assert.WithinDuration(t, expected, *getDashboard(f).OldestRequestAt, time.Second)
}

func TestDashboardHasNoShopWithoutAProduct(t *testing.T) {
	t.Parallel()

	assert.Nil(t, getDashboard(testserver.StartWithEvent(t)).Shop)
}

func TestDashboardCountsTheProductsOfAShop(t *testing.T) {
	t.Parallel()

	assert.Equal(t, 1, getDashboard(testserver.StartWithShop(t).EventFixture).Shop.ProductCount)
}

func TestDashboardKeepsTheOrdersOfAnArchivedProduct(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithShop(t)
	f.PayPartOfOrder()
	f.Host.Delete(f.BuildPath("/products/" + f.Product.ID.String())).RequireSuccess()

	summary := getDashboard(f.EventFixture).Shop

	require.NotNil(t, summary)
	assert.Zero(t, summary.ProductCount)
	assert.EqualValues(t, 42_000_00, summary.Totals.OwedKobo)
}

func TestDashboardCountsOnlyTheVendorsWhoAreOwed(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 900_00, "paidKobo": 900_00})
	f.Host.CreateVendor(f.Event, apiclient.JSON{"feeKobo": 900_00, "paidKobo": 200_00})

	dashboard := getDashboard(f)

	assert.Equal(t, 1, dashboard.VendorOwedCount)
	assert.EqualValues(t, 700_00, dashboard.VendorOwedKobo)
}

func TestDashboardAgreesWithTheWalletOnThePendingBalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	f.PaySpray(apiclient.JSON{"amountKobo": 1_000_00})

	assertAllEqual(t, 965_00, map[string]int64{"wallet": f.Host.GetWallet(f.Event).PendingKobo, "dashboard": getDashboard(f).PendingKobo})
}

func TestDashboardDatesTheNextScheduledMessage(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	expected := f.Clock.Now().Add(time.Hour)

	for _, sendAt := range []time.Time{expected.Add(time.Hour), expected} {
		input := apiclient.JSON{"message": "Parking is behind the chapel.", "audience": "accepted", "channel": "sms", "sendAt": sendAt}
		f.Host.Post(f.BuildPath("/announcements"), input).RequireSuccess()
	}

	assert.WithinDuration(t, expected, *getDashboard(f).NextMessageAt, time.Minute)
}
