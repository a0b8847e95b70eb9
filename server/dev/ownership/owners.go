// Package ownership checks the SQL that a test server runs: only its owner writes a table, and
// no package reads the tables of a package above it.
package ownership

import (
	"maps"
	"slices"
)

// groups lists the directories of internal/, each above the ones before it. .golangci.yml enforces the same order on imports.
var groups = []string{"platform", "core", "finance", "attendance", "sales", "gifting", "outreach", "management", "web", "app"}

// ownerByTable names the one package that writes each table.
var ownerByTable = map[string]string{
	"idempotency_keys": "platform/idempotency",
	"quota_counters":   "platform/quota",

	"users":             "core/auth",
	"sessions":          "core/auth",
	"sign_in_codes":     "core/auth",
	"events":            "core/events",
	"staff_assignments": "core/events",
	"host_blocks":       "core/events",
	"audit_entries":     "core/audit",
	"image_variants":    "core/media",
	"images":            "core/media",
	"archived_outcomes": "core/notify",
	"messages":          "core/notify",
	"unsubscriptions":   "core/notify",

	"payments":             "finance/payments",
	"checkout_addresses":   "finance/payments",
	"refunds":              "finance/payments",
	"disputes":             "finance/payments",
	"unmatched_transfers":  "finance/payments",
	"bank_accounts":        "finance/payouts",
	"payouts":              "finance/payouts",
	"imported_settlements": "finance/settlements",
	"settlement_imports":   "finance/settlements",
	"settlement_rows":      "finance/settlements",
	"settled_transactions": "finance/settlements",
	"ledger_entries":       "finance/wallet",
	"ledger_totals":        "finance/wallet",

	"admissions":          "attendance/checkins",
	"checkpoints":         "attendance/checkins",
	"scans":               "attendance/checkins",
	"scan_reinstatements": "attendance/checkins",
	"scan_voids":          "attendance/checkins",
	"scanner_devices":     "attendance/checkins",
	"gate_codes":          "attendance/gatecodes",
	"guests":              "attendance/guests",
	"guest_imports":       "attendance/guestfiles",
	"guest_list_versions": "attendance/guests",
	"renewed_versions":    "attendance/guests",
	"guest_totals":        "attendance/guests",
	"table_totals":        "attendance/guests",
	"questions":           "attendance/questions",
	"seating_tables":      "attendance/seating",
	"seating_runs":        "attendance/seating",

	"stocks":             "sales/stock",
	"orders":             "sales/orders",
	"order_totals":       "sales/orders",
	"recorded_totals":    "sales/orders",
	"order_lines":        "sales/orders",
	"order_payments":     "sales/orders",
	"stock_reservations": "sales/orders",
	"shop_settings":      "sales/shop",
	"shop_orders":        "sales/shop",
	"order_notices":      "sales/shop",
	"products":           "sales/shop",
	"product_variants":   "sales/shop",
	"order_versions":     "sales/shop",
	"discount_codes":     "sales/discounts",
	"ticket_tiers":       "sales/tickets",
	"ticket_orders":      "sales/tickets",
	"tickets":            "sales/tickets",

	"gifts":              "gifting/gifts",
	"gift_totals":        "gifting/gifts",
	"name_totals":        "gifting/gifts",
	"stale_names":        "gifting/gifts",
	"hidden_names":       "gifting/gifts",
	"funds":              "gifting/registry",
	"registry_items":     "gifting/registry",
	"pledges":            "gifting/pledges",
	"rounds":             "gifting/rounds",
	"round_periods":      "gifting/rounds",
	"mc_links":           "gifting/emcee",
	"read_marks":         "gifting/emcee",
	"spray_configs":      "gifting/sprays",
	"givers":             "gifting/thankyous",
	"giver_gifts":        "gifting/thankyous",
	"giver_changes":      "gifting/thankyous",
	"thank_you_marks":    "gifting/thankyous",
	"thank_you_messages": "gifting/thankyous",
	"transfer_accounts":  "gifting/transferaccounts",

	"card_batches":           "outreach/accesscards",
	"invite_links":           "outreach/invitelinks",
	"invite_link_replies":    "outreach/invitelinks",
	"announcements":          "outreach/announcements",
	"announcement_guests":    "outreach/announcements",
	"reminders":              "outreach/announcements",
	"whatsapp_queues":        "outreach/whatsappqueues",
	"whatsapp_queue_entries": "outreach/whatsappqueues",
	"invitation_batches":     "outreach/invitations",

	"handover_offers":    "management/handover",
	"operator_sessions":  "management/operator",
	"task_alerts":        "management/operator",
	"ledger_differences": "management/operator",
	"event_reports":      "management/safety",
	"vendors":            "management/vendors",
}

// helperPackages run statements on a table that their caller names. Such a statement belongs to that caller.
var helperPackages = []string{"platform/csvexport", "platform/database", "platform/erasure", "platform/idempotency"}

// ListTables returns the tables that have an owner.
func ListTables() []string {
	return slices.Sorted(maps.Keys(ownerByTable))
}
