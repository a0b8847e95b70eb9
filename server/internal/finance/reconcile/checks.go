package reconcile

// check is a query that selects event_id, record_id and detail for each finding. @now is the current time.
type check struct {
	name  string
	query string
}

const amountSumsSQL = "sum(gross_kobo), sum(provider_fee_kobo), sum(platform_fee_kobo), sum(pending_kobo), sum(available_kobo)"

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
			SELECT payment_id, amount_kobo FROM refunds WHERE status <> 'awaiting_funds'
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

	{"totals_differ", `
		WITH booked AS (
			SELECT event_id, concat_ws(' ', source, kind) AS name, ARRAY[count(*), ` + amountSumsSQL + `] AS sums
			FROM ledger_entries GROUP BY event_id, kind, source
		), stored AS (
			SELECT event_id, concat_ws(' ', source, kind) AS name, ARRAY[sum(entry_count), ` + amountSumsSQL + `] AS sums
			FROM ledger_totals GROUP BY event_id, kind, source
		)
		SELECT event_id, event_id AS record_id, string_agg(
			format('count, gross, fees, pending and available of %s are %L in ledger_totals, %L in the ledger', name, stored.sums, booked.sums),
			'; ' ORDER BY name) AS detail
		FROM booked FULL JOIN stored USING (event_id, name)
		WHERE stored.sums IS DISTINCT FROM booked.sums GROUP BY event_id`},
}
