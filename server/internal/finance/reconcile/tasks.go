package reconcile

import (
	"slices"
	"time"

	"gorm.io/gorm"

	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
)

// Urgency is how soon a Task needs an operator.
type Urgency string

// The urgencies, highest first.
const (
	// UrgencyCritical marks a task that cannot be done after its DeadlineAt.
	UrgencyCritical Urgency = "critical"
	// UrgencyHigh marks a payer or host who is without their money until the operator acts.
	UrgencyHigh Urgency = "high"
	// UrgencyNormal marks a task that a host or a bank can also end.
	UrgencyNormal Urgency = "normal"
)

// Task is a consistent state that only a person can move on. It is listed for as long as that state lasts.
type Task struct {
	Finding
	Urgency Urgency
}

// ID is the same in every report that lists the task.
func (t Task) ID() string { return t.Check + ":" + t.RecordID.String() }

// ListTasks returns every operator task, most urgent first. db may be a transaction.
func ListTasks(db *gorm.DB, now time.Time) ([]Task, error) {
	var tasks []Task
	for _, group := range taskGroups {
		findings, err := runChecks(db, now, group.checks...)
		if err != nil {
			return nil, err
		}
		if group.urgency == UrgencyCritical {
			slices.SortStableFunc(findings, func(a, b Finding) int { return a.DeadlineAt.Compare(*b.DeadlineAt) })
		}
		for _, finding := range findings {
			tasks = append(tasks, Task{Finding: finding, Urgency: group.urgency})
		}
	}
	return tasks, nil
}

// ListTaskChecks returns the name of every check that yields a Task.
func ListTaskChecks() (names []string) {
	for _, group := range taskGroups {
		for _, check := range group.checks {
			names = append(names, check.name)
		}
	}
	return names
}

var taskGroups = []struct {
	urgency Urgency
	checks  []check
}{{UrgencyCritical, criticalChecks}, {UrgencyHigh, highChecks}, {UrgencyNormal, normalChecks}}

// criticalChecks also select a deadline_at that is not null.
var criticalChecks = []check{
	{"payout_awaiting_otp", `
		SELECT event_id, id AS record_id, amount_kobo, format('transfer of %s kobo has status %s', amount_kobo, provider_status) AS detail,
		       created_at + interval '30 minutes' AS deadline_at
		FROM payouts WHERE provider_status IN ('otp', 'received')`},

	{"dispute_open", `
		SELECT event_id, disputes.id AS record_id, disputes.amount_kobo,
		       format('%s kobo of transaction %s', disputes.amount_kobo, provider_ref) AS detail,
		       coalesce(deadline_at, disputes.created_at + interval '16 hours') AS deadline_at
		FROM disputes JOIN payments ON payments.id = payment_id
		WHERE disputes.status = 'open' AND disputes.provider_status <> 'awaiting-bank-feedback'`},
}

var highChecks = []check{
	{"refund_awaiting_paystack_balance", buildRefundQuery("refunds.status = 'requested' AND failure_reason <> ''")},
	{"refund_failed", buildRefundQuery("refunds.status = 'failed'")},
	{"refund_needs_bank_details", buildRefundQuery("refunds.status = 'needs_attention'")},
	// With the default SWEEP_INTERVAL, ten attempts take three hours.
	{"refund_overdue", buildRefundQuery("refunds.status = 'requested' AND failure_reason = '' AND attempt_count >= 10")},

	{"payment_mismatch", `
		SELECT event_id, id AS record_id, amount_kobo, format('transaction %s: %s', provider_ref, mismatch) AS detail
		FROM payments WHERE mismatch <> '' AND status <> 'succeeded' ORDER BY created_at`},

	// It selects no event_id.
	{"transfer_unmatched", `
		SELECT id AS record_id, amount_kobo, format('transaction %s of %s kobo to customer %s', provider_ref, amount_kobo, customer_code) AS detail
		FROM unmatched_transfers WHERE ` + payments.IsUnresolvedTransferSQL + ` ORDER BY paid_at`},

	{"payment_settled_without_credit", `
		SELECT event_id, id AS record_id, amount_kobo, format('transaction %s of %s kobo is %s', provider_ref, amount_kobo, status) AS detail
		FROM settled_transactions JOIN payments USING (provider_ref)
		WHERE mismatch = '' AND status <> 'succeeded' ORDER BY created_at`},

	{"payout_overdue", `
		SELECT event_id, id AS record_id, amount_kobo, format('transfer of %s kobo is unresolved after %s checks', amount_kobo, attempt_count) AS detail
		FROM payouts WHERE status IN ('requested', 'processing') AND created_at + interval '1 day' < @now
		  AND NOT ` + payouts.IsHeldSQL + ` ORDER BY created_at`},

	// One task for each event, because a lost settlement can hold thousands of payments.
	{"settlement_overdue", `
		SELECT event_id, event_id AS record_id, sum(pending_kobo) AS amount_kobo,
		       format('%s payments with %s kobo are pending for over 5 days; the oldest is transaction %s',
		              count(*), sum(pending_kobo), (array_agg(provider_ref ORDER BY credited_at))[1]) AS detail
		FROM (
			SELECT payment_id, created_at AS credited_at,
			       (SELECT sum(pending_kobo) FROM ledger_entries WHERE payment_id = credit.payment_id) AS pending_kobo
			FROM ledger_entries AS credit
			WHERE kind = 'credit' AND created_at + interval '5 days' < @now
			  AND NOT EXISTS (SELECT 1 FROM ledger_entries WHERE reference_id = credit.reference_id AND kind = 'settlement')
		) AS unsettled JOIN payments ON payments.id = payment_id
		WHERE pending_kobo > 0 GROUP BY event_id ORDER BY min(credited_at)`},

	{"wallet_of_deleted_host", buildWalletQuery(events.IsHostDeletedSQL, "<> 0")},
}

// hasUnexpectedMoneySQL is an expression on a row of events: whether its wallet has gained money
// since it was last closed, apart from the payments of pledges, which its host expects.
const hasUnexpectedMoneySQL = `EXISTS (
	SELECT FROM ledger_entries AS late
	WHERE late.event_id = events.id AND late.pending_kobo + late.available_kobo > 0
	  AND late.created_at >= (
	    SELECT coalesce(max(created_at), '-infinity') FROM audit_entries
	    WHERE audit_entries.event_id = events.id AND action = '` + string(audit.ActionCloseWallet) + `')
	  AND NOT EXISTS (SELECT FROM payments WHERE payments.id = late.payment_id AND starts_with(origin_path, '` + payments.PledgePathPrefix + `')))`

var normalChecks = []check{
	{"refund_awaiting_funds", buildRefundQuery("refunds.status = 'awaiting_funds'")},
	{"wallet_negative", buildWalletQuery("true", "< 0")},
	{"closed_wallet_not_empty", buildWalletQuery("is_wallet_closed AND "+hasUnexpectedMoneySQL, "> 0")},
	{"frozen_wallet_not_empty", buildWalletQuery("is_wallet_frozen", "> 0")},

	{"payout_held", `
		SELECT event_id, id AS record_id, amount_kobo, format('transfer of %s kobo is unsent while the wallet is frozen', amount_kobo) AS detail
		FROM payouts WHERE ` + payouts.IsHeldSQL + ` ORDER BY created_at`},

	{"dispute_awaiting_bank", `
		SELECT event_id, disputes.id AS record_id, disputes.amount_kobo,
		       format('%s kobo of transaction %s', disputes.amount_kobo, provider_ref) AS detail
		FROM disputes JOIN payments ON payments.id = payment_id
		WHERE disputes.status = 'open' AND disputes.provider_status = 'awaiting-bank-feedback' ORDER BY disputes.created_at`},
}

func buildRefundQuery(condition string) string {
	return `
		SELECT refunds.event_id, refunds.id AS record_id, refunds.amount_kobo,
		       concat_ws(': ', format('%s kobo of transaction %s', refunds.amount_kobo, provider_ref), nullif(failure_reason, '')) AS detail
		FROM refunds JOIN payments ON payments.id = payment_id WHERE ` + condition + ` ORDER BY refunds.created_at, refunds.id`
}

func buildWalletQuery(eventCondition, balanceComparison string) string {
	return `
		SELECT event_id, event_id AS record_id, abs(sum(pending_kobo + available_kobo)) AS amount_kobo,
		       format('balance is %s kobo', sum(pending_kobo + available_kobo)) AS detail
		FROM ledger_totals JOIN events ON events.id = event_id WHERE ` + eventCondition + `
		GROUP BY event_id HAVING sum(pending_kobo + available_kobo) ` + balanceComparison + ` ORDER BY event_id`
}
