package events_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// publishedOnlyTables have no rows for a draft, so their foreign key to events does not cascade.
var publishedOnlyTables = []string{
	"announcements", "gifts", "ledger_entries", "payments", "payouts", "refunds", "orders", "tickets",
}

func TestDraftIsDeletedWithEverythingInIt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	draft := f.Host.CreateDraftEvent(nil)
	f.Host.AssignStaff(draft, f.CreateAccount(), api.StaffRoleChecker)
	f.Host.Post(apiclient.BuildEventPath(draft, "/guests"), apiclient.JSON{"name": "Bísí"}).RequireSuccess()
	f.Host.CreateTicketTier(draft, nil)
	f.Host.CreateProduct(draft, nil)
	f.Host.CreateFund(draft, nil)
	f.Host.CreateRegistryItem(draft, nil)
	f.Host.CreateVendor(draft, nil)

	f.Host.Delete(apiclient.BuildEventPath(draft, "")).RequireSuccess()

	f.Host.Get(apiclient.BuildEventPath(draft, "")).RequireError(http.StatusNotFound)
}

func TestPublishedEventCannotBeDeleted(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	appError := f.Host.Delete(f.BuildPath("")).RequireError(http.StatusConflict)

	assert.Equal(t, "invalid_status", appError.Code)
}

func TestEveryTableThatADraftCanFillCascades(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	var restrictingTables []string
	require.NoError(t, f.DB.Raw(`
		SELECT conrelid::regclass::text FROM pg_constraint
		WHERE confrelid = 'events'::regclass AND confdeltype IN ('a', 'r')`).Scan(&restrictingTables).Error)

	assert.ElementsMatch(t, publishedOnlyTables, restrictingTables)
}
