package operator

// The checks that this package adds to those of reconcile.
const (
	checkEventReported    = "event_reported"
	checkLedgerDifference = "ledger_difference"
)

// TaskKind presents the tasks of one check.
type TaskKind struct {
	Title string
	// Icon names a file in web/site/icons.
	Icon string
	// Advice says what ends the task.
	Advice string
}

var kindsByCheck = map[string]TaskKind{
	checkEventReported:    {"Reported event", "flag", "Read the reports, then dismiss them or take the event down."},
	checkLedgerDifference: {"Ledger difference", "receipt-text", "This is a defect in Ariya. Freeze payouts and tell the developers."},

	"dispute_open":          {"Open dispute", "scale", "Answer it in Paystack’s dashboard. After the deadline it is lost."},
	"dispute_awaiting_bank": {"Dispute with the bank", "scale", "It is answered. Ask Paystack if the bank doesn’t decide."},

	"refund_failed":                    {"Failed refund", "undo-2", "Retry it, or refund the transaction in Paystack’s dashboard."},
	"refund_awaiting_funds":            {"Refund awaiting funds", "undo-2", "Ask the host to top up, or pay it now and overdraw the wallet."},
	"refund_awaiting_paystack_balance": {"Paystack balance too low", "undo-2", "Fund Ariya’s Paystack balance. Refunds are retried at least hourly."},
	"refund_needs_bank_details":        {"Refund needs bank details", "undo-2", "Enter the payer’s bank details in Paystack’s dashboard. The host may know the payer."},
	"refund_overdue":                   {"Refund not sent", "undo-2", "Check the API key, and whether the payment is disputed."},

	"payment_mismatch":               {"Charge not credited", "receipt-text", "Its amount, currency or mode is wrong. Refund it in Paystack’s dashboard."},
	"payment_settled_without_credit": {"Settled but not credited", "receipt-text", "Resend its charge.success webhook from Paystack’s dashboard."},
	"transfer_unmatched":             {"Transfer without an event", "landmark", "Refund it in Paystack’s dashboard, or mark it as resolved."},
	"settlement_overdue":             {"Settlement overdue", "clock", "Search the log for the settlement, then ask Paystack."},

	"payout_awaiting_otp": {"Payout needs approval", "lock", "Approve the transfer in Paystack’s dashboard."},
	"payout_overdue":      {"Payout overdue", "clock", "Check the API key, then ask Paystack about the transfer."},
	"payout_held":         {"Payout on hold", "snowflake", "It is sent once you unfreeze payouts."},

	"wallet_of_deleted_host":  {"Wallet of a deleted host", "wallet", "Trace the transfer in Paystack’s dashboard."},
	"wallet_negative":         {"Overdrawn wallet", "wallet", "Ask the host to top up."},
	"closed_wallet_not_empty": {"Closed wallet holds money", "wallet", "Ask the host to close it again."},
	"frozen_wallet_not_empty": {"Frozen wallet holds money", "snowflake", "Unfreeze payouts, or refund its payers in Paystack’s dashboard."},
}
