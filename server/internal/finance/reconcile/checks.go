package reconcile

import "ariya/internal/core/events"

// check is a query that selects event_id, record_id and detail for each finding.
type check struct {
	name  string
	query string
}

var ledgerChecks = []check{
	{"credit_differs", `
		WITH expected AS (SELECT * FROM payments WHERE status = 'succeeded' AND refusal_reason = '' AND amount_kobo > 0),
		     booked AS (SELECT * FROM ledger_entries WHERE kind = 'credit')
		SELECT coalesce(expected.event_id, booked.event_id) AS event_id, coalesce(expected.id, booked.reference_id) AS record_id,
		       format('gross and net are %L and %L kobo on the payment, %L and %L in the ledger', expected.amount_kobo,
		              expected.amount_kobo - expected.provider_fee_kobo - expected.platform_fee_kobo,
		              booked.gross_kobo, booked.pending_kobo) AS detail
		FROM expected FULL JOIN booked ON booked.reference_id = expected.id AND booked.event_id = expected.event_id
		WHERE (expected.amount_kobo, expected.amount_kobo - expected.provider_fee_kobo - expected.platform_fee_kobo, 0)
		      IS DISTINCT FROM (booked.gross_kobo, booked.pending_kobo, booked.available_kobo)`},

	// Refunds and disputes can claim more than a payment's amount together. The ledger stops at that amount.
	{"refund_differs", `
		WITH claims AS (
			SELECT payment_id, amount_kobo FROM refunds WHERE status NOT IN ('awaiting_funds', 'failed')
			UNION ALL SELECT payment_id, amount_kobo FROM disputes WHERE status <> 'won'
		), claimed AS (
			SELECT payment_id, sum(amount_kobo) AS claimed_kobo FROM claims GROUP BY payment_id
		), booked AS (
			SELECT event_id, payment_id, sum(gross_kobo) FILTER (WHERE kind = 'credit') AS credited_kobo,
			       sum(CASE WHEN kind IN ('refund', 'dispute') THEN gross_kobo
			                WHEN kind IN ('refund_reversal', 'dispute_reversal') THEN -gross_kobo ELSE 0 END) AS debited_kobo
			FROM ledger_entries WHERE payment_id IS NOT NULL GROUP BY event_id, payment_id
		)
		SELECT event_id, payment_id AS record_id,
		       format('refunds and disputes return %s kobo, the ledger %s', coalesce(claimed_kobo, 0), debited_kobo) AS detail
		FROM booked LEFT JOIN claimed USING (payment_id)
		WHERE debited_kobo <> least(coalesce(claimed_kobo, 0), credited_kobo)`},

	{"payment_balance_invalid", `
		SELECT event_id, payment_id AS record_id,
		       format('%s kobo pending and %s available', sum(pending_kobo), sum(available_kobo)) AS detail
		FROM ledger_entries WHERE payment_id IS NOT NULL GROUP BY event_id, payment_id
		HAVING sum(pending_kobo + available_kobo) < 0
		    OR sum(pending_kobo + available_kobo) FILTER (WHERE kind = 'settlement') <> 0
		    OR CASE WHEN bool_or(kind = 'settlement') THEN sum(pending_kobo) ELSE sum(available_kobo) END <> 0`},

	{"payout_differs", `
		WITH expected AS (SELECT * FROM payouts WHERE status <> 'failed'), booked AS (
			SELECT event_id, reference_id AS id, -sum(pending_kobo + available_kobo) AS debited_kobo
			FROM ledger_entries WHERE payment_id IS NULL GROUP BY event_id, reference_id
		)
		SELECT event_id, id AS record_id,
		       format('the payout takes %s kobo, the ledger %s', coalesce(amount_kobo, 0), coalesce(debited_kobo, 0)) AS detail
		FROM expected FULL JOIN booked USING (event_id, id)
		WHERE coalesce(amount_kobo, 0) <> coalesce(debited_kobo, 0)`},
}

var operatorChecks = []check{
	{"payment_mismatch", `
		SELECT event_id, id AS record_id, format('transaction %s: %s', provider_ref, mismatch) AS detail
		FROM payments WHERE mismatch <> '' AND status <> 'succeeded' ORDER BY created_at`},

	{"payment_settled_without_credit", `
		SELECT event_id, id AS record_id, format('transaction %s of %s kobo is %s', provider_ref, amount_kobo, status) AS detail
		FROM settled_transactions JOIN payments USING (provider_ref)
		WHERE mismatch = '' AND status <> 'succeeded' ORDER BY created_at`},

	{"payout_awaiting_otp", `
		SELECT event_id, id AS record_id, format('transfer of %s kobo has status %s', amount_kobo, provider_status) AS detail
		FROM payouts WHERE provider_status IN ('otp', 'received') ORDER BY created_at`},

	{"payout_overdue", `
		SELECT event_id, id AS record_id, format('transfer of %s kobo is unresolved after %s checks', amount_kobo, attempt_count) AS detail
		FROM payouts WHERE status IN ('requested', 'processing') AND created_at < now() - interval '1 day' ORDER BY created_at`},

	{"refund_failed", selectRefundsSQL + `'failed'`},
	{"refund_awaiting_funds", selectRefundsSQL + `'awaiting_funds'`},
	{"refund_needs_bank_details", selectRefundsSQL + `'needs_attention'`},

	{"dispute_open", `
		SELECT event_id, disputes.id AS record_id, format('%s kobo of transaction %s', disputes.amount_kobo, provider_ref) AS detail
		FROM disputes JOIN payments ON payments.id = payment_id WHERE disputes.status = 'open' ORDER BY disputes.created_at`},

	{"wallet_negative", `
		SELECT event_id, event_id AS record_id, format('balance is %s kobo', sum(pending_kobo + available_kobo)) AS detail
		FROM ledger_entries GROUP BY event_id HAVING sum(pending_kobo + available_kobo) < 0`},

	{"wallet_of_deleted_host", `
		SELECT event_id, event_id AS record_id, format('balance is %s kobo', sum(pending_kobo + available_kobo)) AS detail
		FROM ledger_entries JOIN events ON events.id = event_id WHERE ` + events.IsHostDeletedSQL + `
		GROUP BY event_id HAVING sum(pending_kobo + available_kobo) <> 0`},
}

// selectRefundsSQL is completed by a quoted refund status.
const selectRefundsSQL = `
	SELECT refunds.event_id, refunds.id AS record_id,
	       concat_ws(': ', format('%s kobo of transaction %s', refunds.amount_kobo, provider_ref), nullif(failure_reason, '')) AS detail
	FROM refunds JOIN payments ON payments.id = payment_id WHERE refunds.status = `
