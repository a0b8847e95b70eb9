package statements_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestTreasurerReadsTheBalance(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)

	assert.Equal(t, testserver.GiftNetKobo, f.CreateStaff(api.StaffRoleTreasurer).GetWallet(f.Event).AvailableKobo)
}

func TestOnlyHostsReadAWholeAccountNumber(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithFundedWallet(t)
	f.WithdrawBalance()

	for role, expected := range map[api.StaffRole]string{api.StaffRoleCoHost: "0123454821", api.StaffRoleTreasurer: "••••••4821"} {
		member := f.CreateStaff(role)

		assert.Equal(t, expected, member.GetWallet(f.Event).BankAccount.AccountNumber, role)
		assert.Equal(t, expected, member.ListTransactions(f.Event, "filter=payout").Items[0].Payout.AccountNumber, role)
	}
}

func TestTreasurerLearnsOfMoneyAndOfNoGuestOrVendor(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	stream := f.CreateStaff(api.StaffRoleTreasurer).OpenStream(f.BuildPath("/changes"))

	assert.Equal(t, []api.Topic{api.TopicEvent, api.TopicGifts, api.TopicRegistry, api.TopicShop, api.TopicSpray, api.TopicWallet}, stream.WaitForChange())
}
