package reconcile

import (
	"fmt"
	"time"

	"gorm.io/gorm"
)

// storedTotals describes a table of sums that triggers maintain.
type storedTotals struct {
	table string
	// keySQL lists the columns that identify a group within an event.
	keySQL  string
	sumsSQL string
	// sourceSQL selects the rows that table counts, under the names of its columns.
	sourceSQL string
	// staleSQL selects the event_id and key of each group that readers do not take from table. It is empty for most.
	staleSQL string
}

// buildCheck names no key in its detail, because a key can hold a person's name. A missing group equals one whose sums are all 0.
func (t storedTotals) buildCheck() check {
	buildGroupsSQL := func(relation string) string {
		return fmt.Sprintf("SELECT event_id, ROW(%s)::text AS key, ARRAY[%s]::numeric[] AS sums FROM %s GROUP BY 1, 2", t.keySQL, t.sumsSQL, relation)
	}
	condition := "expected.sums IS DISTINCT FROM stored.sums AND 0 <> ANY(expected.sums || stored.sums)"
	if t.staleSQL != "" {
		condition += " AND (event_id, key) NOT IN (" + t.staleSQL + ")"
	}
	return check{t.table + "_differ", `
		WITH expected AS (` + buildGroupsSQL("("+t.sourceSQL+") AS source") + `), stored AS (` + buildGroupsSQL(t.table) + `)
		SELECT event_id, event_id AS record_id,
		       string_agg(format('sums are %L in ` + t.table + `, %L in its source', stored.sums, expected.sums), '; ' ORDER BY key) AS detail
		FROM expected FULL JOIN stored USING (event_id, key) WHERE ` + condition + ` GROUP BY event_id`}
}

var guestTotalsChecks = []check{
	storedTotals{
		table: "guest_totals",
		keySQL: `rsvp, invite_status, needs_ticket, group_name, ticket_tier_id, sub_event_invitations, sub_event_replies, is_seated,
			checkpoint_id, is_first_entry, admitted_count > party_size, max_entry_count > party_size`,
		sumsSQL: "sum(guest_count), sum(party_size), sum(max_party_size), sum(admitted_count), sum(max_entry_count)",
		sourceSQL: `
			SELECT *, 1 AS guest_count, table_label <> '' AS is_seated
			FROM guests JOIN (
				SELECT guest_id AS id, checkpoint_id, is_first_entry, admitted_count, max_entry_count FROM admissions
				UNION ALL SELECT id, NULL, NULL, NULL, NULL FROM guests
			) AS entries USING (id) WHERE removed_at IS NULL`,
	}.buildCheck(),
	storedTotals{
		table: "table_totals", keySQL: "table_label", sumsSQL: "sum(max_seat_count)",
		sourceSQL: `
			SELECT *, CASE rsvp WHEN 'accepted' THEN party_size ELSE max_party_size END AS max_seat_count
			FROM guests WHERE removed_at IS NULL AND table_label <> '' AND rsvp IN ('invited', 'accepted')`,
	}.buildCheck(),
}

var moneyTotalsChecks = []check{
	storedTotals{
		table: "gift_totals", keySQL: "status, kind, method, fund_id, round_id, is_read_out",
		sumsSQL: "sum(gift_count), sum(item_count), sum(amount_kobo), sum(credited_kobo)",
		sourceSQL: `
			SELECT gifts.*, 1 AS gift_count, item_quantity AS item_count, coalesce(credit.pending_kobo, 0) AS credited_kobo
			FROM gifts LEFT JOIN ledger_entries AS credit ON credit.reference_id = gifts.payment_id AND credit.kind = 'credit'
			WHERE status IN ('succeeded', 'recorded')`,
	}.buildCheck(),
	storedTotals{
		table: "name_totals", keySQL: "leaderboard_key", sumsSQL: "sum(total_kobo)",
		sourceSQL: "SELECT *, amount_kobo AS total_kobo FROM gifts WHERE status = 'succeeded' AND NOT is_hidden AND leaderboard_key IS NOT NULL",
		staleSQL:  "SELECT event_id, ROW(leaderboard_key)::text FROM stale_names",
	}.buildCheck(),
	storedTotals{
		table: "order_totals", keySQL: "status, is_collected", sumsSQL: "sum(order_count), sum(total_kobo), sum(paid_kobo)",
		sourceSQL: "SELECT *, 1 AS order_count, collected_at IS NOT NULL AS is_collected FROM orders WHERE number IS NOT NULL",
	}.buildCheck(),
	storedTotals{
		table: "recorded_totals", keySQL: "method", sumsSQL: "sum(kept_kobo), sum(hand_back_kobo)",
		sourceSQL: `
			SELECT event_id, method, kept_kobo, compute_hand_back_kobo(order_payments) AS hand_back_kobo
			FROM order_payments JOIN orders ON orders.id = order_id WHERE method <> 'online'`,
	}.buildCheck(),
}

// ListGuestTotalDifferences returns the events whose stored counts disagree with their guests and admissions. It reads every guest.
func ListGuestTotalDifferences(db *gorm.DB) ([]Finding, error) {
	return runChecks(db, time.Time{}, guestTotalsChecks...)
}
