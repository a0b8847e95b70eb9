package gifts_test

import (
	"errors"
	"flag"
	"log"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/registry"
)

const leaderCount = 2

var (
	giverNames = rapid.SampledFrom([]string{"Ada", "ADA", "Bola", "Chidi", "Dayo", "Anonymous"})
	giftKobo   = rapid.SampledFrom([]int64{1_000_00, 2_000_00})
)

// TestMain sets rapid's defaults. The flags -rapid.seed and -rapid.checks override them.
func TestMain(m *testing.M) {
	if err := errors.Join(flag.Set("rapid.seed", "7"), flag.Set("rapid.checks", "5")); err != nil {
		log.Fatal(err)
	}
	m.Run()
}

type giftHistory struct {
	testserver.EventFixture
	account api.TransferAccount
	fund    api.Fund
	// unclaimedURLs holds the paid checkouts that have neither a refund nor a dispute.
	unclaimedURLs []string
}

func TestRunningTotalsEqualTheSumsOfTheGiftsAfterRandomOperations(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	rapid.Check(t, func(t *rapid.T) {
		h := &giftHistory{EventFixture: server.CreateEventFixture()}
		h.account, h.fund = h.OpenTransferAccount(), h.Host.CreateFund(h.Event, nil)
		actions := map[string]func(*rapid.T){"": h.checkTotals}
		for name, action := range map[string]func(*rapid.T){
			"spray": h.paySpray, "contribution": h.payContribution, "transfer": h.sendTransfer, "record": h.recordGift,
			"refund": h.refundGift, "dispute": h.disputeGift, "settlement": func(*rapid.T) { h.SettlePayments() }, "round": h.startRound,
			"hidden gift": h.toggleGift, "hidden name": h.toggleName, "hidden senders": h.toggleSenders,
		} {
			actions[name] = func(t *rapid.T) {
				h.Clock.Advance(time.Second)
				if rapid.Bool().Draw(t, "hasConcurrentWriter") {
					writer := h.DB.Begin()
					defer writer.Rollback()
					require.NoError(t, writer.Exec("SELECT refresh_name_totals(?)", h.Event.ID).Error)
				}
				action(t)
			}
		}
		t.Repeat(actions)
	})
}

func drawGift(t *rapid.T) apiclient.JSON {
	return apiclient.JSON{"displayName": giverNames.Draw(t, "name"), "amountKobo": giftKobo.Draw(t, "amountKobo")}
}

func (h *giftHistory) payCheckout(checkout api.Checkout) {
	h.PayCheckout(checkout)
	h.unclaimedURLs = append(h.unclaimedURLs, checkout.CheckoutURL)
}

func (h *giftHistory) paySpray(t *rapid.T) {
	h.payCheckout(h.StartSpray(drawGift(t)))
}

func (h *giftHistory) payContribution(t *rapid.T) {
	h.payCheckout(apiclient.Decode[api.Checkout](h.Public.PostContribution(h.GetSpraySlug(), h.fund, drawGift(t))))
}

func (h *giftHistory) sendTransfer(t *rapid.T) {
	h.SendTransfer(h.account, giftKobo.Draw(t, "amountKobo"), giverNames.Draw(t, "name"))
}

func (h *giftHistory) recordGift(t *rapid.T) {
	gift := h.Host.RecordGift(h.Event, apiclient.JSON{"fundId": h.fund.ID})
	if rapid.Bool().Draw(t, "isVoided") {
		h.Host.VoidGift(gift)
	}
}

func (h *giftHistory) takeUnclaimedURL(t *rapid.T) (checkoutURL string) {
	if len(h.unclaimedURLs) == 0 {
		t.Skip("every checkout has a claim")
	}
	checkoutURL, h.unclaimedURLs = h.unclaimedURLs[0], h.unclaimedURLs[1:]
	return checkoutURL
}

func (h *giftHistory) refundGift(t *rapid.T) {
	require.NoError(t, h.Paystack.StartRefund(h.takeUnclaimedURL(t), giftKobo.Draw(t, "amountKobo")/2))
}

func (h *giftHistory) disputeGift(t *rapid.T) {
	checkoutURL := h.takeUnclaimedURL(t)
	require.NoError(t, h.Paystack.OpenDispute(checkoutURL))
	if rapid.Bool().Draw(t, "isWon") {
		require.NoError(t, h.Paystack.ResolveDispute(checkoutURL, 0))
	}
}

func (h *giftHistory) startRound(*rapid.T) {
	h.Host.StartRound(h.Event, h.Host.CreateRound(h.Event, "Friends"))
}

func (h *giftHistory) drawNamedGift(t *rapid.T) gifts.Gift {
	var named []gifts.Gift
	require.NoError(t, gifts.SelectCounted(h.DB, h.Event.ID).Where("display_name IS NOT NULL").Order("succeeded_at").Find(&named).Error)
	if len(named) == 0 {
		t.Skip("no gift has a name")
	}
	return named[rapid.IntRange(0, len(named)-1).Draw(t, "giftIndex")]
}

func (h *giftHistory) toggleGift(t *rapid.T) {
	require.NoError(t, h.DB.Exec("UPDATE gifts SET is_hidden = NOT is_hidden WHERE id = ?", h.drawNamedGift(t).ID).Error)
}

func (h *giftHistory) toggleName(t *rapid.T) {
	body := apiclient.JSON{"displayName": h.drawNamedGift(t).DisplayName, "hidden": rapid.Bool().Draw(t, "isHidden")}
	h.Host.Put(h.BuildPath("/hidden-names"), body).RequireSuccess()
}

func (h *giftHistory) toggleSenders(t *rapid.T) {
	h.Host.PutTransferAccount(h.Event, apiclient.JSON{"hideSenderNames": rapid.Bool().Draw(t, "isHidden")}).RequireSuccess()
}

func (h *giftHistory) checkTotals(t *rapid.T) {
	h.checkBreakdown(t)
	h.checkLeaderboard(t)
	h.checkRounds(t)
}

func (h *giftHistory) checkBreakdown(t *rapid.T) {
	var expected gifts.Breakdown
	require.NoError(t, gifts.SelectReceived(h.DB, h.Event.ID).
		Select("kind, fund_id, method, payment_id IS NULL AS is_recorded, count(*) AS count, sum(amount_kobo) AS kobo").
		Group("kind, fund_id, method, is_recorded").Scan(&expected).Error)

	actual, err := gifts.GetBreakdown(h.DB, h.Event.ID)
	require.NoError(t, err)
	require.ElementsMatch(t, expected, actual)
	totals, err := gifts.GetTotals(h.DB, h.Event.ID)
	require.NoError(t, err)
	require.Equal(t, expected.FilterPaid().Sum(), totals.SumAll())
	funds, err := registry.ListFunds(h.DB, h.Event.ID)
	require.NoError(t, err)
	require.Equal(t, expected.FilterByFund(h.fund.ID).FilterPaid().Sum().Kobo, funds[0].RaisedKobo)
	require.Equal(t, expected.FilterByFund(h.fund.ID).FilterRecorded().Sum().Kobo, funds[0].DirectKobo)
}

func (h *giftHistory) checkLeaderboard(t *rapid.T) {
	var expected []gifts.Leader
	require.NoError(t, gifts.SelectCounted(h.DB, h.Event.ID).Where("leaderboard_key IS NOT NULL AND NOT "+gifts.IsHiddenSQL).
		Select("(array_agg(display_name ORDER BY succeeded_at))[1] AS display_name, sum(amount_kobo) AS total_kobo").
		Group("leaderboard_key").Order("total_kobo DESC, min(succeeded_at)").Limit(leaderCount).Scan(&expected).Error)

	actual, err := gifts.ListLeaders(h.DB, h.Event.ID, leaderCount)
	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func (h *giftHistory) checkRounds(t *rapid.T) {
	page := h.Host.ListRounds(h.Event)
	require.Equal(t, h.sumRound(t, nil), page.OutsideRounds)
	for _, round := range page.Items {
		require.Equal(t, h.sumRound(t, &round.ID), api.RoundTotal{GiftCount: round.GiftCount, TotalKobo: round.TotalKobo, NetKobo: round.NetKobo})
	}
}

func (h *giftHistory) sumRound(t *rapid.T, roundID *uuid.UUID) (total api.RoundTotal) {
	require.NoError(t, gifts.SelectCounted(h.DB, h.Event.ID).Where("round_id IS NOT DISTINCT FROM ?", roundID).Select(`
		count(*) AS gift_count, coalesce(sum(amount_kobo), 0) AS total_kobo,
		coalesce(sum((SELECT sum(pending_kobo + available_kobo) FROM ledger_entries WHERE payment_id = gifts.payment_id)), 0) AS net_kobo`).
		Scan(&total).Error)
	return total
}
