package operator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

func TestTrailShowsAnOperatorsActionWithItsReason(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.performAction(audit.ActionFreezeWallet)

	assert.Contains(t, f.getEventPageText(), testserver.OperatorEmail+" Operator Froze payouts "+reason)
}

func TestTrailShowsWhoChangedTheStatus(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.CreateStaff(api.StaffRoleCoHost).Post(f.BuildPath("/cancel"), nil).RequireSuccess()

	assert.Regexp(t, "Co-host Changed the status From published to cancelled .* Host Changed the status From draft to published", f.getEventPageText())
}

func TestTrailShowsChangesToStaff(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	path := f.BuildPath("/staff/" + f.Host.AssignStaff(f.Event, f.CreateAccount(), api.StaffRoleChecker).ID.String())

	f.Host.Patch(path, apiclient.JSON{"role": "co_host"}).RequireSuccess()
	f.Host.Delete(path).RequireSuccess()

	assert.Regexp(t, `Removed staff .* Changed staff Role: co-host .* Added staff Role: checker · \+234`, f.getEventPageText())
}

func TestTrailShowsAHostsRefundAndItsRetry(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	_, refund := f.createFailedRefund()

	f.Host.PostRefundRetry(f.Event, refund).RequireSuccess()

	assert.Regexp(t, "Host Retried a refund ₦5,000 .* Host Refunded a ticket ₦5,000", f.getEventPageText())
}

func TestTrailShowsTheBankAccountAndAWithdrawal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.fundWallet()

	f.WithdrawBalance()

	assert.Regexp(t, "Host Withdrew ₦4,725 To .* ending 4821 .* Host Set the bank account .* ending 4821", f.getEventPageText())
}

func TestActionIsRolledBackWhenItsEntryCannotBeStored(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	// The next sequence number is out of range, so the insert fails.
	require.NoError(t, f.DB.Exec("SELECT setval('audit_entries_sequence_seq', 9223372036854775807)").Error)
	t.Cleanup(func() { assert.NoError(t, f.DB.Exec("SELECT setval('audit_entries_sequence_seq', 1)").Error) })

	response := f.operator.PostAction(f.Event, audit.ActionFreezeWallet, reason)

	assert.NotEqual(t, http.StatusSeeOther, response.Status)
	assert.False(t, f.Host.GetWallet(f.Event).IsFrozen)
}

func TestTrailIsAppendOnly(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	for _, statement := range []string{
		"UPDATE audit_entries SET detail = 'Other'", "UPDATE audit_entries SET detail = '', user_id = NULL",
		"DELETE FROM audit_entries", "TRUNCATE audit_entries",
	} {
		assert.ErrorContains(t, f.DB.Exec(statement).Error, "append-only", statement)
	}
}

func TestDeletingTheHostsAccountKeepsTheTrailWithoutPersonalData(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.Host.AddBankAccount(f.Event)
	f.CreateStaff(api.StaffRoleChecker)
	f.CancelEvent()

	f.Host.Delete("/me").RequireSuccess()

	assert.Contains(t, f.getEventPageText(), "Set the bank account")
	assert.NotRegexp(t, `4821|Tola|\+234`, f.getEventPageText())
}

func TestDeletingADraftDeletesItsTrail(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	host := server.CreateAccount()
	draft := host.CreateDraftEvent(nil)
	host.AddBankAccount(draft)
	require.Equal(t, 1, server.CountRows("audit_entries"))

	host.Delete(apiclient.BuildEventPath(draft, "")).RequireSuccess()

	assert.Zero(t, server.CountRows("audit_entries"))
}
