package audit

// Action is the kind of an Entry. Its values are stored, so they never change.
type Action string

// The actions of hosts and co-hosts. An operator can also retry a refund.
const (
	ActionChangeStatus   Action = "change_status"
	ActionAddStaff       Action = "add_staff"
	ActionChangeStaff    Action = "change_staff"
	ActionRemoveStaff    Action = "remove_staff"
	ActionSetBankAccount Action = "set_bank_account"
	ActionWithdraw       Action = "withdraw"
	ActionCloseWallet    Action = "close_wallet"
	ActionGiveTickets    Action = "give_tickets"
	ActionRefundTicket   Action = "refund_ticket"
	ActionTransferTicket Action = "transfer_ticket"
	ActionRetryRefund    Action = "retry_refund"

	ActionOpenTransferAccount  Action = "open_transfer_account"
	ActionCloseTransferAccount Action = "close_transfer_account"
)

// What staff do to a shop order, which is their ReferenceID.
const (
	ActionAddOrder           Action = "add_order"
	ActionCancelOrder        Action = "cancel_order"
	ActionRefundOrder        Action = "refund_order"
	ActionRecordOrderPayment Action = "record_order_payment"
	ActionVoidOrderPayment   Action = "void_order_payment"
	ActionRecordHandBack     Action = "record_hand_back"
	ActionMarkCollected      Action = "mark_collected"
	ActionUndoCollection     Action = "undo_collection"
	ActionReplaceOrderCode   Action = "replace_order_code"
	ActionDismissOrderFlag   Action = "dismiss_order_flag"
)

// ActionLeaveGate is the one action of an usher.
const ActionLeaveGate Action = "leave_gate"

// The steps of a handover. Their ReferenceID is the offer.
const (
	ActionOfferHandover   Action = "offer_handover"
	ActionCancelHandover  Action = "cancel_handover"
	ActionDeclineHandover Action = "decline_handover"
	ActionExpireHandover  Action = "expire_handover"
	ActionAcceptHandover  Action = "accept_handover"
)

// The actions of operators.
const (
	ActionFreezeWallet   Action = "freeze_wallet"
	ActionUnfreezeWallet Action = "unfreeze_wallet"
	ActionPayRefund      Action = "pay_refund"
	ActionDismissReports Action = "dismiss_reports"
	ActionTakeDown       Action = "take_down"
	ActionAddNote        Action = "add_note"
)

var descriptionsByAction = map[Action]string{
	ActionChangeStatus:   "Changed the status",
	ActionAddStaff:       "Added staff",
	ActionChangeStaff:    "Changed staff",
	ActionRemoveStaff:    "Removed staff",
	ActionLeaveGate:      "Left the gate",
	ActionSetBankAccount: "Set the bank account",
	ActionWithdraw:       "Withdrew",
	ActionCloseWallet:    "Closed the wallet",
	ActionGiveTickets:    "Gave complimentary tickets",
	ActionRefundTicket:   "Refunded a ticket",
	ActionTransferTicket: "Transferred a ticket",
	ActionRetryRefund:    "Retried a refund",
	ActionFreezeWallet:   "Froze payouts",
	ActionUnfreezeWallet: "Unfroze payouts",
	ActionPayRefund:      "Paid an unfunded refund",
	ActionDismissReports: "Dismissed the reports",
	ActionTakeDown:       "Took the event down",
	ActionAddNote:        "Added a note",

	ActionOpenTransferAccount:  "Asked for a transfer account",
	ActionCloseTransferAccount: "Closed the transfer account",

	ActionAddOrder:           "Added an order",
	ActionCancelOrder:        "Cancelled an order",
	ActionRefundOrder:        "Refunded an order",
	ActionRecordOrderPayment: "Recorded money for an order",
	ActionVoidOrderPayment:   "Voided money for an order",
	ActionRecordHandBack:     "Handed back money for an order",
	ActionMarkCollected:      "Marked an order as collected",
	ActionUndoCollection:     "Marked an order as not collected",
	ActionReplaceOrderCode:   "Replaced an order’s code",
	ActionDismissOrderFlag:   "Dismissed an order’s flag",

	ActionOfferHandover:   "Offered the event",
	ActionCancelHandover:  "Cancelled the handover",
	ActionDeclineHandover: "Declined the handover",
	ActionExpireHandover:  "Ended an expired handover",
	ActionAcceptHandover:  "Became the host",
}

// Describe returns the action as the console shows it.
func (a Action) Describe() string { return descriptionsByAction[a] }
