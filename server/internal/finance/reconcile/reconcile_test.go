package reconcile_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/dev/testserver"
	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

// runChecks returns the names of the checks behind the report's two lists.
func runChecks(t *testing.T, f testserver.EventFixture) (differences, operatorTasks []string) {
	report, err := reconcile.BuildReport(t.Context(), f.DB, f.Clock.Now())
	require.NoError(t, err)
	getCheck := func(finding reconcile.Finding) string { return finding.Check }
	getTaskCheck := func(task reconcile.Task) string { return task.Check }
	return database.MapRows(report.Differences, getCheck), database.MapRows(report.OperatorTasks, getTaskCheck)
}

func TestRecordsThatDisagreeWithTheLedgerAreDifferences(t *testing.T) {
	t.Parallel()
	for expected, statement := range map[string]string{
		"credit_differs": "UPDATE payments SET platform_fee_kobo = platform_fee_kobo + 1 WHERE id IN (SELECT payment_id FROM refunds)",
		"refund_differs": "UPDATE refunds SET amount_kobo = amount_kobo + 1",
		"payment_balance_invalid": `
			INSERT INTO ledger_entries (id, event_id, kind, reference_id, payment_id, source, label, gross_kobo,
				provider_fee_kobo, platform_fee_kobo, is_fee_estimated, pending_kobo, available_kobo, created_at)
			SELECT gen_random_uuid(), event_id, 'fee_correction', id, payment_id, 'spray', '', 0, 0, 0, false, 1, 0, now() FROM refunds`,
		"totals_differ":  "UPDATE ledger_totals SET available_kobo = available_kobo + 1",
		"payout_differs": "UPDATE payouts SET amount_kobo = amount_kobo + 1",
	} {
		t.Run(expected, func(t *testing.T) {
			f := testserver.StartWithEvent(t)
			f.PaySpray(nil)
			require.NoError(t, f.Paystack.StartRefund(f.PaySpray(nil).CheckoutURL, 500_00))
			f.WithdrawEverything()
			require.NoError(t, f.DB.Exec(statement).Error)

			differences, _ := runChecks(t, f)

			assert.Equal(t, []string{expected}, differences)
		})
	}
}

func finishRefund(t *testing.T, f testserver.EventFixture, providerStatus string) {
	checkout := f.PaySpray(nil)
	require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 500_00))
	require.NoError(t, f.Paystack.FinishRefunds(checkout.CheckoutURL, providerStatus))
}

// refundSettledTicket runs the sweeps until the refund is an operator task.
func refundSettledTicket(t *testing.T, f testserver.EventFixture) {
	tier := f.Host.CreateTicketTier(f.Event, nil)
	f.PayCheckout(f.Host.OrderTickets(tier, nil))
	f.SettlePayments()
	f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()
	f.WaitUntil("the refund is a task", func() bool {
		f.Clock.Advance(time.Hour)
		f.RunSweeps()
		return len(listTasks(t, f)) > 0
	})
}

func listTasks(t *testing.T, f testserver.EventFixture) []reconcile.Task {
	tasks, err := reconcile.ListTasks(f.DB, f.Clock.Now())
	require.NoError(t, err)
	return tasks
}

var operatorScenarios = map[string]func(t *testing.T, f testserver.EventFixture){
	"payment_mismatch": func(_ *testing.T, f testserver.EventFixture) {
		f.PayCheckout(f.StartSpray(nil), func(transaction *fakepaystack.Transaction) { transaction.AmountKobo-- })
	},
	"payment_settled_without_credit": func(_ *testing.T, f testserver.EventFixture) {
		f.Paystack.HoldWebhooks()
		f.PaySpray(nil)
		f.SettlePayments()
	},
	"payout_awaiting_otp": func(_ *testing.T, f testserver.EventFixture) {
		f.Paystack.HoldTransfers("otp")
		f.PaySpray(nil)
		f.PaySpray(nil)
		f.WithdrawEverything()
		f.WaitUntil("the payout shows its cause", func() bool {
			return f.Host.ListTransactions(f.Event, "filter=payout").Items[0].Payout.Cause != nil
		})
	},
	"payout_overdue": func(_ *testing.T, f testserver.EventFixture) {
		f.Paystack.HoldTransfers("pending")
		f.PaySpray(apiclient.JSON{"amountKobo": 2_000_00})
		f.WithdrawEverything()
		f.Clock.Advance(25 * time.Hour)
	},
	"settlement_overdue": func(_ *testing.T, f testserver.EventFixture) {
		f.PaySpray(nil)
		f.PaySpray(nil)
		f.Clock.Advance(5 * 24 * time.Hour)
	},
	"refund_needs_bank_details": func(t *testing.T, f testserver.EventFixture) { finishRefund(t, f, "needs-attention") },
	"refund_failed":             func(t *testing.T, f testserver.EventFixture) { finishRefund(t, f, "failed") },
	"refund_awaiting_funds": func(_ *testing.T, f testserver.EventFixture) {
		tier := f.Host.CreateTicketTier(f.Event, nil)
		f.PayCheckout(f.Host.OrderTickets(tier, nil))
		f.WithdrawEverything()
		f.Host.PostTicketRefund(f.Event, f.Host.ListTickets(tier)[0]).RequireSuccess()
	},
	"dispute_open": func(t *testing.T, f testserver.EventFixture) {
		require.NoError(t, f.Paystack.OpenDispute(f.PaySpray(nil).CheckoutURL))
	},
	"dispute_awaiting_bank": func(t *testing.T, f testserver.EventFixture) {
		checkout := f.PaySpray(nil)
		require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
		require.NoError(t, f.Paystack.AnswerDispute(checkout.CheckoutURL))
		f.Clock.Advance(time.Hour)
		f.RunSweeps()
	},
	"refund_awaiting_paystack_balance": func(t *testing.T, f testserver.EventFixture) {
		f.Paystack.SetBalance(0)
		refundSettledTicket(t, f)
	},
	"refund_overdue": func(t *testing.T, f testserver.EventFixture) {
		f.Paystack.InjectFault(fakepaystack.RouteCreateRefund, slices.Repeat([]fakepaystack.Fault{fakepaystack.FaultServerError}, 20)...)
		refundSettledTicket(t, f)
	},
	"closed_wallet_not_empty": func(t *testing.T, f testserver.EventFixture) {
		f.PaySpray(nil)
		require.NoError(t, f.DB.Exec("UPDATE events SET is_wallet_closed = true").Error)
	},
	"wallet_negative": func(t *testing.T, f testserver.EventFixture) {
		f.PaySpray(nil)
		checkout := f.PaySpray(nil)
		f.WithdrawEverything()
		require.NoError(t, f.Paystack.StartRefund(checkout.CheckoutURL, 500_00))
	},
}

func TestOperatorTasksAreListedWithoutADifference(t *testing.T) {
	t.Parallel()
	for expected, runScenario := range operatorScenarios {
		t.Run(expected, func(t *testing.T) {
			f := testserver.StartWithEvent(t)
			runScenario(t, f)

			differences, operatorTasks := runChecks(t, f)

			assert.Empty(t, differences)
			assert.Equal(t, []string{expected}, operatorTasks)
		})
	}
}

func TestDisputeIsListedFirstWithItsDeadline(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	finishRefund(t, f, "failed")
	checkout := f.PaySpray(nil)
	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))
	f.Clock.Advance(time.Hour)

	require.NoError(t, f.Paystack.OpenDispute(checkout.CheckoutURL))

	assert.WithinDuration(t, f.Clock.Now().Add(fakepaystack.DisputeResponsePeriod), *listTasks(t, f)[0].DeadlineAt, time.Second)
}

func TestTaskKeepsItsIDWhenOthersAreAdded(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithEvent(t)
	finishRefund(t, f, "failed")
	expectedID := listTasks(t, f)[0].ID()

	require.NoError(t, f.Paystack.OpenDispute(f.PaySpray(nil).CheckoutURL))

	assert.Equal(t, expectedID, listTasks(t, f)[1].ID())
}

func TestCommandExitsNonZeroOnlyOnADifference(t *testing.T) {
	t.Parallel()
	deployment := testserver.StartDeployment(t)
	checkout := deployment.CreateEventFixture().PaySpray(nil)
	runCommand := func() ([]byte, error) {
		command := deployment.BuildCommand("reconcile")
		command.Env = []string{"DATABASE_URL=" + deployment.Environment["DATABASE_URL"]}
		return command.CombinedOutput()
	}
	output, err := runCommand()
	require.NoError(t, err, string(output))

	require.NoError(t, deployment.DB.Exec("UPDATE payments SET amount_kobo = 1").Error)
	output, err = runCommand()

	assert.EqualError(t, err, "exit status 1")
	assert.Contains(t, string(output), "credit_differs "+checkout.PaymentID.String())
}

func TestSettledRefundedAndRecentPaymentsAreNotOverdue(t *testing.T) {
	t.Parallel()
	f := testserver.StartWithWallet(t)
	f.PayGift()
	f.SettlePayments()
	f.RefundAtPaystack(f.PayGift(), testserver.GiftGrossKobo)
	f.Clock.Advance(24 * time.Hour)
	f.PayGift()

	f.Clock.Advance(5*24*time.Hour - time.Minute)

	assert.Empty(t, listTasks(t, f.EventFixture))
}
