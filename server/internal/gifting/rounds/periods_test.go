package rounds_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

func listActiveTitles(f testserver.EventFixture) (titles []string) {
	for _, round := range f.Host.ListRounds(f.Event).Items {
		if round.IsActive {
			titles = append(titles, round.Title)
		}
	}
	return titles
}

func getGrossByTitle(f testserver.EventFixture) map[string]int64 {
	page := f.Host.ListRounds(f.Event)
	grossByTitle := map[string]int64{"Outside": page.OutsideRounds.TotalKobo}
	for _, round := range page.Items {
		grossByTitle[round.Title] = round.TotalKobo
	}
	return grossByTitle
}

func setPaidAt(paidAt time.Time) func(*fakepaystack.Transaction) {
	return func(transaction *fakepaystack.Transaction) { transaction.PaidAt = &paidAt }
}

func TestStartingARoundEndsTheActiveOne(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	startNewRound(f, "Couple")

	startNewRound(f, "Parents")

	assert.Equal(t, []string{"Parents"}, listActiveTitles(f))
}

func TestRepeatedStartAddsNoPeriod(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	round := startNewRound(f, "Couple")
	f.Clock.Advance(time.Minute)

	assert.Equal(t, round, f.Host.StartRound(f.Event, round))
}

func TestStaleEndLeavesTheNextRoundActive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	first := startNewRound(f, "Couple")
	startNewRound(f, "Parents")

	f.Host.EndRound(f.Event, first)

	assert.Equal(t, []string{"Parents"}, listActiveTitles(f))
}

func TestConcurrentStartsByHostAndMcLeaveOneRoundActive(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	pageURL := f.Host.IssueMcLink(f.Event)
	var rounds []api.Round
	for range 8 {
		rounds = append(rounds, f.Host.CreateRound(f.Event, "Friends"))
	}

	statusCounts := apiclient.CountConcurrentStatuses(len(rounds), func(index int) apiclient.Response {
		if index%2 == 0 {
			return f.Host.Post(apiclient.BuildRoundPath(f.Event, rounds[index], "/start"), nil)
		}
		return f.Public.PostForm(pageURL+"/rounds/"+rounds[index].ID.String()+"/start", nil)
	})

	assert.Equal(t, map[int]int{http.StatusOK: 4, http.StatusSeeOther: 4}, statusCounts)
	assert.Len(t, listActiveTitles(f), 1)
}

func TestCheckoutKeepsTheRoundInWhichItBegan(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	outsideCheckout := f.StartSpray(apiclient.JSON{"amountKobo": 500_00})
	startNewRound(f, "Couple")
	roundCheckout := f.StartSpray(apiclient.JSON{"amountKobo": 2_000_00})
	f.Clock.Advance(time.Minute)
	startNewRound(f, "Parents")

	f.PayCheckout(outsideCheckout)
	f.PayCheckout(roundCheckout)

	assert.Equal(t, map[string]int64{"Outside": 500_00, "Couple": 2_000_00, "Parents": 0}, getGrossByTitle(f))
}

func TestLateTransferTakesTheRoundAtItsPaidAt(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	account := f.OpenTransferAccount()
	startedAt, couple := f.Clock.Now(), startNewRound(f, "Couple")
	f.Clock.Advance(10 * time.Minute)
	parents := startNewRound(f, "Parents")
	f.Clock.Advance(10 * time.Minute)
	f.Host.EndRound(f.Event, parents)
	f.Clock.Advance(10 * time.Minute)
	f.Host.StartRound(f.Event, couple)
	f.Clock.Advance(10 * time.Minute)

	for minute, amountKobo := range map[int]int64{5: 1_000_00, 15: 2_000_00, 25: 4_000_00, 35: 8_000_00} {
		f.SendTransfer(account, amountKobo, "ADA EZE", setPaidAt(startedAt.Add(time.Duration(minute)*time.Minute)))
	}

	assert.Equal(t, map[string]int64{"Couple": 9_000_00, "Parents": 2_000_00, "Outside": 4_000_00}, getGrossByTitle(f))
}

func TestContributionTakesTheRoundAndARegistryPurchaseDoesNot(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	slug, fund, item := f.GetSpraySlug(), f.Host.CreateFund(f.Event, nil), f.Host.CreateRegistryItem(f.Event, nil)
	startNewRound(f, "Couple")

	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(slug, fund, apiclient.JSON{"amountKobo": 700_00})))
	f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostRegistryPurchase(slug, item, apiclient.JSON{"quantity": 1})))

	assert.Equal(t, map[string]int64{"Couple": 700_00, "Outside": item.PriceKobo}, getGrossByTitle(f))
}

func TestRoundEndsWithItsEvent(t *testing.T) {
	t.Parallel()
	for name, endEvent := range map[string]func(testserver.EventFixture){
		"by the host":  testserver.EventFixture.EndEvent,
		"by the clock": func(f testserver.EventFixture) { f.AdvanceClockTo(f.Event.EndAt.Add(6 * time.Hour)) },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := testserver.StartWithEvent(t)
			fund := f.Host.CreateFund(f.Event, nil)
			startNewRound(f, "Everybody")

			endEvent(f)
			f.PayCheckout(apiclient.Decode[api.Checkout](f.Public.PostContribution(f.GetSpraySlug(), fund, nil)))

			assert.Empty(t, listActiveTitles(f))
			assert.Equal(t, 1, f.Host.ListRounds(f.Event).OutsideRounds.GiftCount)
		})
	}
}

func TestCancelledEventStartsNoRound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	round := startNewRound(f, "Couple")
	f.CancelEvent()

	appError := f.Host.Post(apiclient.BuildRoundPath(f.Event, round, "/start"), nil).RequireError(http.StatusConflict)

	assert.Equal(t, "event_cancelled", appError.Code)
}

func TestSprayPageNamesTheActiveRound(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)

	startNewRound(f, "Mother of the bride")

	assert.Regexp(t, "Now dancing: <b[^>]*>Mother of the bride", f.GetPage("/s/"+f.GetSpraySlug()))
}
