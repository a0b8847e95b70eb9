package payouts_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

// addStaffPhone returns the phone number of a new staff member, with the outbox emptied.
func addStaffPhone(f testserver.WalletFixture, role api.StaffRole) string {
	member := f.CreateStaff(role)
	clearOutbox(f)
	return *member.User.Phone
}

func clearOutbox(f testserver.WalletFixture) {
	f.WaitForDeliveries()
	f.Outbox.Clear()
}

func TestCoHostIsToldOfABankChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	phone := addStaffPhone(f, api.StaffRoleCoHost)

	f.Host.AddBankAccount(f.Event)

	assert.Contains(t, f.WaitForMessage(phone).Body, "Guaranty Trust Bank ending 4821")
}

func TestCoHostWithoutAnAccountIsToldOfABankChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.Host.Post(f.BuildPath("/staff"), apiclient.JSON{"email": otherEmail, "role": "co_host"}).RequireSuccess()
	clearOutbox(f)

	f.Host.AddBankAccount(f.Event)

	assert.Contains(t, f.WaitForMessage(otherEmail).Body, "Guaranty Trust Bank ending 4821")
}

func TestCheckerIsNotToldOfABankChange(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	phone := addStaffPhone(f, api.StaffRoleChecker)

	f.Host.AddBankAccount(f.Event)
	f.WaitForDeliveries()

	assert.Empty(t, f.Outbox.ListMessages(phone))
}

func TestCoHostIsToldOfAWithdrawalBeforeItIsPaid(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	phone := addStaffPhone(f, api.StaffRoleCoHost)

	f.WithdrawBalance()

	assert.Contains(t, f.WaitForMessage(phone).Body, "N4,725 to Guaranty Trust Bank ending 4821")
}
