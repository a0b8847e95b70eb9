package operator_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"ariya/internal/core/audit"
)

func TestActionWithoutAReasonIsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)

	response := f.operator.PostAction(f.Event, audit.ActionFreezeWallet, " ")

	assert.Equal(t, http.StatusBadRequest, response.Status)
	assert.False(t, f.Host.GetWallet(f.Event).IsFrozen)
}

func TestOperatorRetriesAFailedRefund(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout, refund := f.createFailedRefund()

	f.operator.PostRefundAction(f.Event, audit.ActionRetryRefund, refund.ID, reason)

	assert.Len(t, f.WaitForRefunds(checkout, 2), 2)
}

func TestRetryOfARefundThatTheHostHasRetriedIsRefusedAndNotRecorded(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	_, refund := f.createFailedRefund()
	f.Host.PostRefundRetry(f.Event, refund).RequireSuccess()

	response := f.operator.PostRefundAction(f.Event, audit.ActionRetryRefund, refund.ID, reason)

	assert.Equal(t, http.StatusConflict, response.Status)
	assert.NotContains(t, f.getEventPageText(), reason)
}

func TestPayingAnUnfundedRefundOverdrawsTheWallet(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	checkout, ticket := f.buyTicket()
	payout := f.WithdrawEverything()
	f.Paystack.SetBalance(1_000_000_00)
	f.Host.PostTicketRefund(f.Event, ticket).RequireSuccess()

	f.operator.PostRefundAction(f.Event, audit.ActionPayRefund, f.Host.ListOwedRefunds(f.Event)[0].ID, reason)

	f.WaitForRefunds(checkout, 1)
	assert.Equal(t, -payout.AmountKobo, f.GetBalances().AvailableKobo)
}
