package closingaccount_test

import (
	"fmt"
	"maps"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

const historyCount = 6

// histories holds every action twice, in any order and with any amounts.
var histories = rapid.Custom(func(t *rapid.T) (steps []step) {
	actions := slices.Concat(slices.Sorted(maps.Keys(walletActions)), slices.Sorted(maps.Keys(bookActions)))
	for _, action := range rapid.Permutation(slices.Repeat(actions, 2)).Draw(t, "actions") {
		steps = append(steps, step{action, rapid.Int64Range(1_000_00, 30_000_00).Draw(t, "amountKobo"), rapid.IntRange(0, 59).Draw(t, "choice")})
	}
	return steps
})

func TestEveryReportAgreesToTheKoboAfterAnyHistory(t *testing.T) {
	t.Parallel()
	for seed := range historyCount {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			t.Parallel()
			h := startHistory(t)
			for _, s := range histories.Example(seed) {
				t.Logf("%+v", s)
				h.applyStep(s)

				h.requireGiftBookAgrees()
				h.requireFundsAgree()
				h.requireAnalyticsAgrees()
				h.requireGiftExportAgrees()
				h.requirePledgeExportAgrees()
				h.requireStatementAgrees()
				h.requireClosingAccountAgrees()
			}
		})
	}
}

func (h *history) applyStep(s step) {
	h.Clock.Advance(5 * time.Second)
	if applyAction, isWalletAction := walletActions[s.action]; isWalletAction {
		applyAction(h, s)
		return
	}
	expected := h.Host.GetWallet(h.Event)
	bookActions[s.action](h, s)
	require.Equal(h.t, expected, h.Host.GetWallet(h.Event), "a record changed the wallet")
}

type sumKey struct{ purpose, method string }

// koboSums holds no zero, so two of them are equal when their amounts are.
type koboSums map[sumKey]int64

func (s koboSums) addAmount(purpose, method string, amountKobo int64) {
	key := sumKey{purpose, method}
	if s[key] += amountKobo; s[key] == 0 {
		delete(s, key)
	}
}

func (h *history) groupEntries(isIncluded func(*modelEntry) bool) koboSums {
	sums := koboSums{}
	for _, entry := range h.entries {
		if isIncluded(entry) && !entry.isDisputed {
			sums.addAmount(entry.purpose, entry.method, entry.remainingKobo)
		}
	}
	return sums
}

func isGift(entry *modelEntry) bool { return entry.purpose != ticketPurpose }

func isPaid(entry *modelEntry) bool { return entry.method == paidMethod }

// sumGiftsByMethod returns the paid gifts, then those of each of recordedMethods.
func (h *history) sumGiftsByMethod() (sums []int64) {
	for _, method := range slices.Concat([]string{paidMethod}, recordedMethods) {
		sums = append(sums, h.sumEntries(func(entry *modelEntry) bool { return isGift(entry) && entry.method == method }))
	}
	return sums
}

// sumFund returns what the fund was paid through Ariya, was given directly and is still pledged.
func (h *history) sumFund(title string) []int64 {
	var pledgedKobo int64
	for _, pledge := range h.pledges {
		if pledge.purpose == title {
			pledgedKobo += h.computeBalance(pledge)
		}
	}
	return []int64{
		h.sumEntries(func(entry *modelEntry) bool { return entry.purpose == title && isPaid(entry) }),
		h.sumEntries(func(entry *modelEntry) bool { return entry.purpose == title && !isPaid(entry) }),
		pledgedKobo,
	}
}

func (h *history) sumBalances() (balanceKobo int64) {
	for _, pledge := range h.pledges {
		balanceKobo += h.computeBalance(pledge)
	}
	return balanceKobo
}

// addExportedAmount translates an export's labels to those of the model.
func (h *history) addExportedAmount(sums koboSums, purpose, method, amount string) {
	purpose = strings.NewReplacer(h.item.Name, "Registry", h.tier.Name, ticketPurpose, "General gift", "General gifts").Replace(purpose)
	if strings.HasPrefix(method, "Ariya") {
		method = paidMethod
	}
	sums.addAmount(purpose, strings.ToLower(method), parseKobo(h.t, amount))
}

func (h *history) requireGiftBookAgrees() {
	totals := h.Host.GetGiftTotals(h.Event)
	require.Equal(h.t, h.sumGiftsByMethod(), []int64{totals.PaidKobo, totals.CashKobo, totals.TransferKobo, totals.ChequeKobo})
	require.Equal(h.t, h.sumBalances(), totals.PledgedKobo)

	var listedKobo int64
	for _, gift := range h.Host.ListGifts(h.Event, "") {
		if gift.Status == api.GiftStatusSucceeded || gift.Status == api.GiftStatusRecorded {
			listedKobo += gift.AmountKobo
		}
	}
	require.Equal(h.t, h.sumEntries(isGift), listedKobo)
}

func (h *history) requireFundsAgree() {
	for _, fund := range h.Host.GetRegistry(h.Event).Funds {
		require.Equal(h.t, h.sumFund(fund.Title), []int64{*fund.RaisedKobo, *fund.DirectKobo, *fund.PledgedKobo}, fund.Title)
	}
}

// requireAnalyticsAgrees expects the revenue before refunds, which is how Analytics labels it.
func (h *history) requireAnalyticsAgrees() {
	report := apiclient.Decode[api.Analytics](h.Host.Get(h.BuildPath("/analytics")))
	require.Equal(h.t, h.collectedKobo, report.CollectedKobo)
	require.Equal(h.t, h.sumGiftsByMethod()[1:], []int64{report.Recorded.CashKobo, report.Recorded.TransferKobo, report.Recorded.ChequeKobo})
	require.Equal(h.t, h.sumBalances(), report.Pledges.BalanceKobo)
	for _, fund := range report.Funds {
		require.Equal(h.t, h.sumFund(fund.Title), []int64{fund.RaisedKobo, *fund.DirectKobo, *fund.PledgedKobo}, fund.Title)
	}
}

func (h *history) requireGiftExportAgrees() {
	const purposeColumn, amountColumn, methodColumn = 2, 3, 7
	actual := koboSums{}
	for _, record := range h.Host.Get(h.BuildPath("/wallet/gift-list")).ReadCSVRecords() {
		h.addExportedAmount(actual, record[purposeColumn], record[methodColumn], record[amountColumn])
	}
	require.Equal(h.t, h.groupEntries(isGift), actual)
}

func (h *history) requirePledgeExportAgrees() {
	const balanceColumn = 6
	var actual int64
	for _, record := range h.Host.Get(h.BuildPath("/pledge-list")).ReadCSVRecords() {
		actual += parseKobo(h.t, record[balanceColumn])
	}
	require.Equal(h.t, h.sumBalances(), actual)
}

func (h *history) requireStatementAgrees() {
	const grossColumn, balanceColumn, purposeColumn, methodColumn = 4, 8, 9, 11
	records, actual := h.Host.Get(h.BuildPath("/wallet/statement")).ReadCSVRecords(), koboSums{}
	for _, record := range records {
		if isPayout := record[purposeColumn] == ""; !isPayout {
			h.addExportedAmount(actual, record[purposeColumn], record[methodColumn], record[grossColumn])
		}
	}
	require.Equal(h.t, h.groupEntries(isPaid), actual)

	balances := h.GetBalances()
	require.Equal(h.t, balances.PendingKobo+balances.AvailableKobo, parseKobo(h.t, records[len(records)-1][balanceColumn]))
}

func (h *history) requireClosingAccountAgrees() {
	account, actual := readAccount(h.t, h.WalletFixture), koboSums{}
	account.requireReconciled(h.t, h.Host.GetWallet(h.Event))
	for _, row := range account[incomeHeading] {
		if row.label == "All gifts" || row.label == "Total received" {
			continue
		}
		for index, method := range slices.Concat([]string{paidMethod}, recordedMethods) {
			actual.addAmount(row.label, method, row.amountsKobo[index])
		}
	}
	require.Equal(h.t, h.groupEntries(func(*modelEntry) bool { return true }), actual)
}
