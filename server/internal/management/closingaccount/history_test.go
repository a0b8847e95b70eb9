package closingaccount_test

import (
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/testserver"
	"ariya/internal/api"
)

const (
	paidMethod    = "paid"
	ticketPurpose = "Tickets"
	unitPriceKobo = 5_000_00
)

var recordedMethods = []string{"cash", "transfer", "cheque"}

// modelEntry is what the test expects of one payment or record.
type modelEntry struct {
	purpose, method string
	// remainingKobo is neither refunded nor voided.
	remainingKobo int64
	isRefunded    bool
	isDisputed    bool
	pledge        *modelPledge
	checkout      api.Checkout
	record        api.Gift
}

type modelPledge struct {
	api.Pledge
	purpose      string
	writeOffKobo int64
}

// step is one action. choice selects its fund, its method or the entry that it changes.
type step struct {
	action     string
	amountKobo int64
	choice     int
}

// history applies steps to a server and to a model of plain sums.
type history struct {
	testserver.WalletFixture
	t       *testing.T
	funds   []api.Fund
	item    api.RegistryItem
	tier    api.TicketTier
	account api.TransferAccount
	entries []*modelEntry
	pledges []*modelPledge
	// collectedKobo is the gross of every payment, refunded or not.
	collectedKobo int64
}

// walletActions may change the wallet.
var walletActions = map[string]func(*history, step){
	"spray": (*history).paySpray, "contribute": (*history).payContribution, "transfer": (*history).sendTransfer,
	"buy item": (*history).buyItem, "buy ticket": (*history).buyTicket, "pay pledge": (*history).payPledge,
	"refund": (*history).refundPayment, "toggle dispute": (*history).toggleDispute, "withdraw": (*history).requestPayout,
}

// bookActions must not change the wallet.
var bookActions = map[string]func(*history, step){
	"record": (*history).recordGift, "record for pledge": (*history).recordPledgePayment, "void": (*history).voidRecord,
	"pledge": (*history).createPledge, "write off": (*history).writeOffPledge,
}

// startHistory begins with a spray, and a pledge with and without a fund, so that every table of the account exists.
func startHistory(t *testing.T) *history {
	t.Helper()
	f := testserver.StartWithWallet(t)
	h := &history{
		WalletFixture: f, t: t,
		item:    f.Host.CreateRegistryItem(f.Event, apiclient.JSON{"priceKobo": unitPriceKobo, "quantity": 50}),
		tier:    f.Host.CreateTicketTier(f.Event, apiclient.JSON{"priceKobo": unitPriceKobo, "quantity": 50}),
		account: f.OpenTransferAccount(),
		funds:   []api.Fund{f.Host.CreateFund(f.Event, apiclient.JSON{"title": "Roof"}), f.Host.CreateFund(f.Event, apiclient.JSON{"title": "Organ"})},
	}
	h.paySpray(step{amountKobo: 5_000_00})
	h.createPledge(step{amountKobo: 20_000_00})
	h.createPledge(step{amountKobo: 20_000_00, choice: 2})
	return h
}

func (h *history) sumEntries(isIncluded func(*modelEntry) bool) (totalKobo int64) {
	for _, entry := range h.entries {
		if isIncluded(entry) && !entry.isDisputed {
			totalKobo += entry.remainingKobo
		}
	}
	return totalKobo
}

func (h *history) computeBalance(pledge *modelPledge) int64 {
	paidKobo := h.sumEntries(func(entry *modelEntry) bool { return entry.pledge == pledge })
	return max(pledge.AmountKobo-pledge.writeOffKobo-paidKobo, 0)
}

func chooseValue[Value any](values []Value, s step) Value { return values[s.choice%len(values)] }

// chooseEntry returns nil when no entry with money left is a candidate.
func (h *history) chooseEntry(s step, isCandidate func(*modelEntry) bool) *modelEntry {
	candidates := slices.DeleteFunc(slices.Clone(h.entries), func(entry *modelEntry) bool { return entry.remainingKobo == 0 || !isCandidate(entry) })
	if len(candidates) == 0 {
		return nil
	}
	return chooseValue(candidates, s)
}

func (h *history) addPayment(purpose string, amountKobo int64, checkout api.Checkout) *modelEntry {
	entry := &modelEntry{purpose: purpose, method: paidMethod, remainingKobo: amountKobo, checkout: checkout}
	h.collectedKobo += amountKobo
	h.entries = append(h.entries, entry)
	return entry
}

func (h *history) payOrder(purpose string, amountKobo int64, response apiclient.Response) {
	h.PayCheckout(h.addPayment(purpose, amountKobo, apiclient.Decode[api.Checkout](response)).checkout)
}

// paySpray hides the fee, so that its settlement adds a correction.
func (h *history) paySpray(s step) {
	entry := h.addPayment("Spray", s.amountKobo, h.StartSpray(apiclient.JSON{"amountKobo": s.amountKobo}))
	h.PayCheckout(entry.checkout, testserver.HideFee(s.amountKobo/30))
}

func (h *history) sendTransfer(s step) {
	h.SendTransfer(h.account, s.amountKobo, "NGOZI EZE")
	h.addPayment("Spray", s.amountKobo, api.Checkout{})
}

func (h *history) payContribution(s step) {
	fund := chooseValue(h.funds, s)
	h.payOrder(fund.Title, s.amountKobo, h.Public.PostContribution(h.GetSpraySlug(), fund, apiclient.JSON{"amountKobo": s.amountKobo}))
}

func (h *history) buyItem(step) {
	h.payOrder("Registry", unitPriceKobo, h.Public.PostRegistryPurchase(h.GetSpraySlug(), h.item, nil))
}

func (h *history) buyTicket(step) {
	h.payOrder(ticketPurpose, unitPriceKobo, h.Host.PostTicketOrder(h.tier, nil))
}

func (h *history) payPledge(s step) {
	if pledge := chooseValue(h.pledges, s); h.computeBalance(pledge) > 0 {
		h.addPayment(pledge.purpose, s.amountKobo, h.PayPledge(pledge.Pledge, s.amountKobo)).pledge = pledge
	}
}

func (h *history) refundPayment(s step) {
	entry := h.chooseEntry(s, func(entry *modelEntry) bool { return entry.checkout.CheckoutURL != "" && !entry.isDisputed })
	if entry == nil {
		return
	}
	refundKobo := min(s.amountKobo, entry.remainingKobo)
	h.RefundAtPaystack(entry.checkout, refundKobo)
	entry.remainingKobo, entry.isRefunded = entry.remainingKobo-refundKobo, true
}

// toggleDispute opens a dispute, or wins the one that is open.
func (h *history) toggleDispute(s step) {
	entry := h.chooseEntry(s, func(entry *modelEntry) bool { return entry.checkout.CheckoutURL != "" && !entry.isRefunded })
	if entry == nil {
		return
	}
	if entry.isDisputed {
		require.NoError(h.t, h.Paystack.ResolveDispute(entry.checkout.CheckoutURL, 0))
	} else {
		require.NoError(h.t, h.Paystack.OpenDispute(entry.checkout.CheckoutURL))
	}
	entry.isDisputed = !entry.isDisputed
}

func (h *history) requestPayout(s step) {
	h.SettlePayments()
	if h.GetBalances().AvailableKobo < s.amountKobo {
		return
	}
	payout := apiclient.Decode[api.Payout](h.Host.PostPayout(h.Event, s.amountKobo))
	h.WaitForFirstCheck(payout)
	h.SetTransferStatus(payout, chooseValue([]string{"success", "failed"}, s))
	h.RunSweeps()
}

func (h *history) addRecord(s step, purpose string, input apiclient.JSON) *modelEntry {
	entry := &modelEntry{purpose: purpose, method: chooseValue(recordedMethods, s), remainingKobo: s.amountKobo}
	input["method"], input["amountKobo"] = entry.method, s.amountKobo
	entry.record = h.Host.RecordGift(h.Event, input)
	h.entries = append(h.entries, entry)
	return entry
}

func (h *history) recordGift(s step) {
	purposes := []string{"General gifts", "Spray", h.funds[0].Title, h.funds[1].Title}
	inputs := []apiclient.JSON{{}, {"kind": "spray"}, {"fundId": h.funds[0].ID}, {"fundId": h.funds[1].ID}}
	h.addRecord(s, chooseValue(purposes, s), chooseValue(inputs, s))
}

func (h *history) recordPledgePayment(s step) {
	pledge := chooseValue(h.pledges, s)
	h.addRecord(s, pledge.purpose, apiclient.JSON{"pledgeId": pledge.ID}).pledge = pledge
}

func (h *history) voidRecord(s step) {
	if entry := h.chooseEntry(s, func(entry *modelEntry) bool { return entry.method != paidMethod }); entry != nil {
		h.Host.VoidGift(entry.record)
		entry.remainingKobo = 0
	}
}

func (h *history) createPledge(s step) {
	purposes := []string{h.funds[0].Title, h.funds[1].Title, "Spray"}
	fundIDs := []*uuid.UUID{&h.funds[0].ID, &h.funds[1].ID, nil}
	input := api.PledgeInput{DisplayName: "Sir Emeka", AmountKobo: 3 * s.amountKobo, FundID: chooseValue(fundIDs, s)}
	h.pledges = append(h.pledges, &modelPledge{Pledge: h.Host.CreatePledge(h.Event, input), purpose: chooseValue(purposes, s)})
}

func (h *history) writeOffPledge(s step) {
	if pledge := chooseValue(h.pledges, s); h.computeBalance(pledge) > 0 {
		h.Host.UpdatePledge(h.Event, pledge.ID, api.PledgeChanges{IsWrittenOff: new(true)})
		pledge.writeOffKobo += h.computeBalance(pledge)
	}
}
