package transferaccounts_test

import (
	"encoding/json"
	"fmt"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/ownership"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/gifts"
)

func (f fixture) getOnlyGift() (gift gifts.Gift) {
	require.NoError(f.t, f.DB.Take(&gift).Error)
	return gift
}

// readNamedViews returns the text of every response that names a giver.
func (f fixture) readNamedViews() map[string]string {
	board := f.Host.GetBoard(f.Event)
	views := map[string]string{"feed": fmt.Sprint(board.Gifts), "leaderboard": fmt.Sprint(*board.Leaderboard)}
	for _, suffix := range []string{"/wallet/transactions", "/wallet/statement", "/wallet/gift-list", "/gifts"} {
		views[suffix] = string(f.Host.Get(f.BuildPath(suffix)).RequireSuccess().Body)
	}
	return views
}

func TestTransferReachesAnOpenBoardAsASpray(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	stream := f.Host.WatchBoard(f.Event)

	f.sendTransfer()

	gift := stream.WaitForUpdate().Gifts[0]
	assert.Equal(t, []any{api.GiftKindSpray, senderName, grossKobo}, []any{gift.Kind, gift.DisplayName, *gift.AmountKobo})
}

func TestGiftRecordsItsMethod(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.PaySpray(nil)
	f.sendTransfer()

	var actual []api.GiftMethod
	require.NoError(t, f.DB.Table("gifts").Order("created_at").Pluck("method", &actual).Error)

	assert.Equal(t, []api.GiftMethod{api.GiftMethodCheckout, api.GiftMethodBankTransfer}, actual)
}

func TestTransferGoesToTheFeaturedFund(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Host.CreateFund(f.Event, nil)
	featured := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})

	f.sendTransfer()

	assert.Equal(t, &featured.ID, f.getOnlyGift().FundID)
}

func TestTransferAfterTheFeaturedFundIsArchivedIsASpray(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	fund := f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})
	f.Host.Patch(f.BuildPath("/funds/"+fund.ID.String()), apiclient.JSON{"isArchived": true}).RequireSuccess()

	f.sendTransfer()

	assert.Equal(t, api.GiftKindSpray, f.getOnlyGift().Kind)
}

func TestTransferTakesTheRoundAtItsPaidAt(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	firstRound := f.Host.CreateRound(f.Event, "Mother of the bride")
	f.Host.StartRound(f.Event, firstRound)
	f.Clock.Advance(time.Minute)
	_, webhook := f.holdTransfer()
	f.Clock.Advance(time.Minute)
	f.Host.StartRound(f.Event, f.Host.CreateRound(f.Event, "Everybody"))

	f.deliverWebhooks(webhook)

	assert.Equal(t, &firstRound.ID, f.getOnlyGift().RoundID)
}

func TestTransferWithoutAFeeIsBookedAtTheListPriceOfItsChannel(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.SendTransfer(f.account, 100_000_00, "", testserver.HideFee(0))

	assert.EqualValues(t, 100_000_00-300_00-2_000_00, f.GetBalances().PendingKobo)
}

func TestSettlementCorrectsTheEstimatedFee(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.sendTransfer(testserver.HideFee(107_50))

	f.SettlePayments()

	assert.Equal(t, testserver.Balances{AvailableKobo: netKobo - 7_50}, f.GetBalances())
}

func TestTransferOutsideTheAmountLimitsIsCredited(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.SendTransfer(f.account, 1, "")
	f.SendTransfer(f.account, 500_000_000_00, "")

	assert.EqualValues(t, 500_000_000_01, f.Host.GetWallet(f.Event).CollectedKobo)
	assert.Empty(t, f.listFindings())
}

func TestTransferIsCreditedWhileGiftingIsClosed(t *testing.T) {
	t.Parallel()
	for name, closeGifting := range map[string]func(fixture){
		"paused":        fixture.pauseSpraying,
		"switched off":  func(f fixture) { f.updateAccount(switchOff) },
		"ended":         fixture.EndEvent,
		"wallet closed": fixture.closeWallet,
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t)
			closeGifting(f)
			f.RunSweeps()

			f.sendTransfer()

			assert.Equal(t, netKobo, f.GetBalances().PendingKobo)
		})
	}
}

func TestTransferThatNoHostCanReceiveIsRefunded(t *testing.T) {
	t.Parallel()
	for name, removeRecipient := range map[string]func(fixture){"cancelled": fixture.cancelEvent, "host deleted": fixture.deleteHost} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t)
			removeRecipient(f)

			reference := f.sendTransfer()

			assert.Equal(t, grossKobo, f.WaitForRefunds(api.Checkout{CheckoutURL: reference}, 1)[0].AmountKobo)
			assert.Zero(t, f.CountRows("ledger_entries"))
		})
	}
}

func TestUnfinishedRefundOfATransferToACancelledEventIsATask(t *testing.T) {
	t.Parallel()
	for refundStatus, expected := range map[string]string{"needs-attention": "refund_needs_bank_details", "failed": "refund_failed"} {
		t.Run(refundStatus, func(t *testing.T) {
			t.Parallel()
			f := startWithAccount(t)
			f.cancelEvent()
			reference := f.sendTransfer()
			f.WaitForRefunds(api.Checkout{CheckoutURL: reference}, 1)

			require.NoError(t, f.Paystack.FinishRefunds(reference, refundStatus))

			assert.Equal(t, []string{expected}, f.listFindings())
		})
	}
}

func TestTransferToAClosedWalletIsPaidOutByClosingAgain(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.closeWallet()
	f.sendTransfer()
	f.SettlePayments()

	f.Host.Post(f.BuildPath("/wallet/close"), nil).RequireSuccess()

	assert.Zero(t, f.GetBalances().AvailableKobo)
}

func TestTransferToAClosedWalletIsAnOperatorTask(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.closeWallet()

	f.sendTransfer()

	assert.Contains(t, f.ListTaskChecks(), "closed_wallet_not_empty")
}

func TestTransferAfterTheHostIsDeletedStoresNoSender(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.deleteHost()

	f.sendTransfer()

	assert.Empty(t, f.listTablesContaining(senderName))
}

func TestRefundAtPaystackRemovesTheGiftAndItsCredit(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	require.NoError(t, f.Paystack.StartRefund(f.sendTransfer(), grossKobo))

	assert.Zero(t, f.Host.GetBoard(f.Event).GiftCount)
	assert.Zero(t, f.GetBalances())
}

func TestChargeOfTheSameCustomerOnAnotherChannelIsIgnored(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	f.sendTransfer(func(transaction *fakepaystack.Transaction) { transaction.Channel = "bank_transfer" })
	f.SettlePayments()

	assert.Zero(t, f.CountRows("payments")+f.CountRows("unmatched_transfers"))
}

func TestHidingNamesCoversEarlierAndLaterTransfersInEveryView(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})
	f.sendTransfer()

	f.updateAccount(hideNames)
	f.sendTransfer()

	for name, view := range f.readNamedViews() {
		assert.NotContains(t, view, senderName, name)
	}
}

func TestHidingNamesCoversTransfersAndRefundsThatRunAtTheSameTime(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)

	var requests sync.WaitGroup
	for range 10 {
		requests.Go(func() { assert.NoError(t, f.Paystack.StartRefund(f.sendTransfer(), grossKobo/2)) })
	}
	for _, isHidden := range []bool{true, false, true, false, true} {
		f.updateAccount(apiclient.JSON{"hideSenderNames": isHidden})
	}
	requests.Wait()

	for name, view := range f.readNamedViews() {
		assert.NotContains(t, view, senderName, name)
	}
}

func TestHidingNamesCoversTheEntryOfAnUncommittedSettlement(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.sendTransfer()
	settlement := f.DB.Begin()
	defer settlement.Rollback()
	ledger := wallet.Service{Clock: f.Clock}
	require.NoError(t, ledger.SettlePayments(settlement, f.Event.ID, []wallet.SettledPayment{{PaymentID: *f.getOnlyGift().PaymentID}}))

	var hiding sync.WaitGroup
	hiding.Go(func() { f.updateAccount(hideNames) })
	f.WaitUntil("hiding waits for the settlement or has ended", func() (isBlocked bool) {
		const isBlockingSQL = "SELECT EXISTS (SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid)))"
		require.NoError(t, settlement.Raw(isBlockingSQL).Scan(&isBlocked).Error)
		return isBlocked || f.getOnlyGift().DisplayName == nil
	})
	require.NoError(t, settlement.Commit().Error)
	hiding.Wait()

	assert.NotContains(t, f.listTablesContaining(senderName), "ledger_entries")
}

func TestShowingNamesRestoresThemInEveryView(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.Host.CreateFund(f.Event, apiclient.JSON{"isFeatured": true})
	f.updateAccount(hideNames)
	f.sendTransfer()

	f.updateAccount(apiclient.JSON{"hideSenderNames": false})

	for name, view := range f.readNamedViews() {
		assert.Contains(t, view, senderName, name)
	}
}

func TestHidingNamesLeavesCheckoutsNamed(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	f.PaySpray(nil)

	f.updateAccount(hideNames)

	assert.Equal(t, "Tola", f.Host.GetBoard(f.Event).Gifts[0].DisplayName)
}

func (f fixture) listTablesContaining(value string) (tables []string) {
	for _, table := range ownership.ListTables() {
		var rowCount int64
		require.NoError(f.t, f.DB.Table(table+" AS stored").Where("strpos(lower(stored::text), lower(?)) > 0", value).Count(&rowCount).Error)
		if rowCount > 0 {
			tables = append(tables, table)
		}
	}
	return tables
}

func TestNarrationAndSenderAccountAreNeitherDecodedNorStored(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	_, webhook := f.holdTransfer()
	f.deliverWebhooks(webhook)
	f.sendTransfer(useForeignCustomer)
	body, err := json.Marshal(webhook)
	require.NoError(t, err)
	event, err := paystack.ParseEvent(body)
	require.NoError(t, err)

	for _, secret := range []string{fakepaystack.Narration, fakepaystack.SenderAccountNumber} {
		require.Contains(t, string(body), secret)
		assert.NotContains(t, fmt.Sprint(*event.SucceededCharge), secret)
		assert.Empty(t, f.listTablesContaining(secret))
	}
}

func TestDeletingTheHostErasesTheSendersAndTheAccountName(t *testing.T) {
	t.Parallel()
	f := startWithAccount(t)
	require.NoError(t, f.Paystack.StartRefund(f.sendTransfer(), grossKobo))
	require.NotEmpty(t, f.listTablesContaining(senderName))

	f.deleteHost()

	assert.Empty(t, f.listTablesContaining(senderName))
	assert.Empty(t, f.listTablesContaining(*f.account.AccountName))
}
