package notify

// Kind is the purpose of a message. It selects the priority and the quota, and is passed to the SMS gateway.
type Kind string

// The kinds.
const (
	KindInvitation     Kind = "invitation"
	KindAnnouncement   Kind = "announcement"
	KindReminder       Kind = "reminder"
	KindPledgeReminder Kind = "pledge_reminder"
	KindOrderReminder  Kind = "order_reminder"

	KindPass            Kind = "pass"
	KindOrder           Kind = "order"
	KindApproval        Kind = "approval"
	KindCancellation    Kind = "cancellation"
	KindRevocation      Kind = "revocation"
	KindStaffAssignment Kind = "staff_assignment"
	KindStaffNotice     Kind = "staff_notice"
	KindHandoverOffer   Kind = "handover_offer"

	KindRefund        Kind = "refund"
	KindPayout        Kind = "payout"
	KindBankAccount   Kind = "bank_account"
	KindHandover      Kind = "handover"
	KindContactChange Kind = "contact_change"
	KindOperatorAlert Kind = "operator_alert"
	KindSignInCode    Kind = "sign_in_code"
)

// policy is how a kind differs from a notice that counts against its host's SMS limit.
type policy struct {
	// isBulk goes after every notice, has an unsubscribe link, and is refused past the SMS limit.
	isBulk bool
	// isBroadcast means the same for every guest, so guests who share an address get one email although their links differ.
	isBroadcast bool
	// isQuotaExempt concerns the recipient's money or account, and must not wait for a limit.
	isQuotaExempt bool
}

var policyByKind = map[Kind]policy{
	KindInvitation:     {isBulk: true},
	KindAnnouncement:   {isBulk: true, isBroadcast: true},
	KindReminder:       {isBulk: true, isBroadcast: true},
	KindPledgeReminder: {isBulk: true},
	KindOrderReminder:  {isBulk: true},
	KindCancellation:   {isBroadcast: true},
	KindRefund:         {isQuotaExempt: true},
	KindPayout:         {isQuotaExempt: true},
	KindBankAccount:    {isQuotaExempt: true},
	KindHandover:       {isQuotaExempt: true},
	KindContactChange:  {isQuotaExempt: true},
}
