package orders

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDiscountSplitsOverUnitsToTheKobo(t *testing.T) {
	t.Parallel()
	line := Line{UnitPriceKobo: 1000, Quantity: 3, DiscountKobo: 100}

	actual := []int64{line.ComputeUnitKobo(0), line.ComputeUnitKobo(1), line.ComputeUnitKobo(2)}

	assert.Equal(t, []int64{967, 967, 966}, actual)
}

func TestReturnsOfALineAddUpToItsTotal(t *testing.T) {
	t.Parallel()
	line := Line{UnitPriceKobo: 1000, Quantity: 7, DiscountKobo: 999}

	for _, unitCount := range []int{2, 1, 4} {
		line.RefundedKobo += line.BuildReturn(unitCount).TotalKobo
		line.RefundedCount += unitCount
	}

	assert.Equal(t, line.ComputeTotalKobo(), line.RefundedKobo)
}

func TestExcessRefundReturnsOnlyWhatExceedsTheRemainingTotal(t *testing.T) {
	t.Parallel()
	for keptKobo, expected := range map[int64]int64{500: 0, 700: 0, 800: 100, 1000: 300} {
		order := Order{TotalKobo: 1000, PaidKobo: keptKobo, Payments: []Payment{{Method: MethodOnline, KeptKobo: keptKobo}}}

		assert.Equal(t, expected, order.PlanExcessRefund(Return{TotalKobo: 300}).OnlineKobo, keptKobo)
	}
}

func TestPriceRefundStopsAtWhatThePaymentsHold(t *testing.T) {
	t.Parallel()
	order := Order{TotalKobo: 1000, Payments: []Payment{{Method: MethodOnline, KeptKobo: 400}}}

	assert.EqualValues(t, 400, order.PlanPriceRefund(Return{TotalKobo: 500}).OnlineKobo)
}

func TestRefundTakesOnlineMoneyBeforeRecordedMoney(t *testing.T) {
	t.Parallel()
	order := Order{TotalKobo: 1000, PaidKobo: 1000, Payments: []Payment{
		{Method: MethodOnline, KeptKobo: 200}, {Method: MethodOnline, KeptKobo: 300}, {Method: "cash", KeptKobo: 500},
	}}

	plan := order.PlanExcessRefund(Return{TotalKobo: 600})

	assert.Equal(t, []int64{500, 100}, []int64{plan.OnlineKobo, plan.HandBackKobo})
}
