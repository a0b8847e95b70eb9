package giftbook_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func TestPagesListPaidAndRecordedGiftsNewestFirst(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(apiclient.JSON{"displayName": "First"})
	f.recordGift(apiclient.JSON{"displayName": "Second"})
	f.PaySpray(apiclient.JSON{"displayName": "Third"})

	var actual []string
	for cursor := new(""); cursor != nil; {
		page := apiclient.Decode[api.GiftPage](f.Host.Get(f.BuildPath("/gifts?limit=1&cursor=" + *cursor)))
		actual, cursor = append(actual, *page.Items[0].DisplayName), page.NextCursor
	}

	assert.Equal(t, []string{"Third", "Second", "First"}, actual)
}

func TestUnpaidGiftIsNotListed(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.StartSpray(nil)

	assert.Empty(t, f.listNames(""))
}

func TestPaidGiftHasItsFeeAndNet(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.PayGift()

	gift := f.getNewestGift()
	assert.Equal(t, testserver.GiftProviderFeeKobo+testserver.GiftPlatformFeeKobo, gift.FeeKobo)
	assert.Equal(t, testserver.GiftNetKobo, gift.NetKobo)
}

func TestFeeFollowsItsCorrectionAtSettlement(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PayGift(testserver.HideFee(295_00))

	f.SettlePayments()

	assert.Equal(t, 295_00+testserver.GiftPlatformFeeKobo, f.getNewestGift().FeeKobo)
}

func TestRefundedGiftIsListedAsRefunded(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)

	gift := f.getNewestGift()
	assert.Equal(t, api.GiftStatusRefunded, gift.Status)
	assert.Equal(t, testserver.GiftGrossKobo, gift.RefundedKobo)
	assert.Zero(t, gift.NetKobo)
}

func TestPartlyRefundedGiftHasBothParts(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	f.RefundAtPaystack(f.PayGift(), 1_000_00)

	gift := f.getNewestGift()
	assert.EqualValues(t, 4_000_00, gift.AmountKobo)
	assert.EqualValues(t, 1_000_00, gift.RefundedKobo)
}

func TestPaymentIDDoesNotReachTheHost(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	checkout := f.PaySpray(nil)

	for _, suffix := range []string{"/gifts", "/wallet/gift-list"} {
		assert.NotContains(t, string(f.Host.Get(f.BuildPath(suffix)).RequireSuccess().Body), checkout.PaymentID.String(), suffix)
	}
}

func TestFilterBySourceAndMethod(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)
	f.recordGift(nil)
	f.recordGift(apiclient.JSON{"method": "cheque", "displayName": "Chief Olú"})

	assert.Equal(t, []string{"Tola"}, f.listNames("source=paid"))
	assert.Equal(t, []string{"Chief Olú", "Mrs Bello"}, f.listNames("source=recorded"))
	assert.Equal(t, []string{"Chief Olú"}, f.listNames("method=cheque"))
}

func TestFilterByPurpose(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	fund := f.Host.CreateFund(f.Event, nil)
	f.payContribution(fund)
	f.recordGift(apiclient.JSON{"fundId": fund.ID})
	f.recordGift(apiclient.JSON{"displayName": "Chief Olú"})

	assert.Equal(t, []string{"Mrs Bello", "Tola"}, f.listNames("fundId="+fund.ID.String()))
	assert.Equal(t, []string{"Chief Olú"}, f.listNames("kind=general"))
}

func TestFilterByRound(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)
	round := f.startRound("Mother of the bride")
	f.PaySpray(apiclient.JSON{"displayName": "Bísí"})

	assert.Equal(t, []string{"Bísí"}, f.listNames("roundId="+round.ID.String()))
}

func TestHiddenFilterCoversGiftsAndNames(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for _, displayName := range []string{"Tola", "Bísí", "Kúnlé"} {
		f.PaySpray(apiclient.JSON{"displayName": displayName})
	}

	f.hideGift(f.getNewestGift())
	f.hideName("Bísí")

	assert.Equal(t, []string{"Kúnlé", "Bísí"}, f.listNames("hidden=true"))
	assert.Equal(t, []string{"Tola"}, f.listNames("hidden=false"))
}

func TestHiddenNameDoesNotCoverARecordedGift(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)
	f.hideName("Tola")

	assert.False(t, f.recordGift(apiclient.JSON{"displayName": "Tola"}).Hidden)
}

func TestThankedFilterOmitsGiftsThatCannotBeThanked(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.PaySpray(nil)
	require.NoError(t, f.DB.Exec("UPDATE gifts SET thanked_at = now()").Error)
	f.recordGift(nil)
	f.PaySpray(apiclient.JSON{"anonymous": true})
	f.Host.VoidGift(f.recordGift(apiclient.JSON{"displayName": "Chief Olú"}))

	assert.Equal(t, []string{"Tola"}, f.listNames("thanked=true"))
	assert.Equal(t, []string{"Mrs Bello"}, f.listNames("thanked=false"))
}

func TestSenderWhoseNameIsHiddenIsNotIdentified(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.SendTransfer(f.OpenTransferAccount(), 5_000_00, "ADAEZE OKORO")
	require.NoError(t, f.DB.Exec("UPDATE gifts SET thanked_at = now()").Error)
	require.NotEmpty(t, f.searchNames("adaeze"))

	f.Host.PutTransferAccount(f.Event, apiclient.JSON{"enabled": true, "hideSenderNames": true}).RequireSuccess()

	assert.NotContains(t, string(f.Host.Get(f.BuildPath("/gifts")).Body), "Adaeze")
	assert.Nil(t, f.getNewestGift().ThankedAt)
	assert.Empty(t, f.searchNames("adaeze"))
	assert.Empty(t, f.listNames("thanked=true"))
}
