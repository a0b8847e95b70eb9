package console

import (
	"cmp"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/finance/payments"
	"ariya/internal/management/operator"
	"ariya/internal/platform/money"
)

type actionTexts struct {
	Label string
	Icon  string
	// Consequence is shown before the action, and Confirmation after it.
	Consequence  string
	Confirmation string
	IsDangerous  bool
}

var textsByAction = map[audit.Action]actionTexts{
	audit.ActionFreezeWallet: {
		Label: "Freeze payouts", Icon: "snowflake", IsDangerous: true,
		Consequence:  "The host can’t withdraw or close this wallet, and a payout that isn’t sent yet is held. Payments and refunds go on.",
		Confirmation: "Payouts are frozen.",
	},
	audit.ActionUnfreezeWallet: {
		Label: "Unfreeze payouts", Icon: "snowflake",
		Consequence:  "The host can withdraw again, and a held payout is sent to the account that it was requested for.",
		Confirmation: "Payouts are allowed again.",
	},
	audit.ActionRetryRefund: {
		Label: "Retry refund", Icon: "undo-2",
		Consequence:  "Ariya asks Paystack to send it again. The wallet has already paid for it.",
		Confirmation: "The refund is on its way.",
	},
	audit.ActionPayRefund: {
		Label: "Pay refund", Icon: "undo-2", IsDangerous: true,
		Consequence:  "Ariya pays what the wallet lacks, which overdraws it. The host can’t withdraw from any event until it’s topped up.",
		Confirmation: "The refund is on its way.",
	},
	audit.ActionDismissReports: {
		Label: "Dismiss reports", Icon: "check",
		Consequence:  "The open reports are closed, and the event stays as it is.",
		Confirmation: "The reports are dismissed.",
	},
	audit.ActionTakeDown: {
		Label: "Take down", Icon: "x", IsDangerous: true,
		Consequence: "Its text and photos are deleted, its gifting ends and its payouts are frozen. " +
			"Unless it has ended, it’s cancelled and its tickets are refunded. This can’t be undone.",
		Confirmation: "The event is taken down.",
	},
	audit.ActionAddNote: {
		Label: "Add a note", Icon: "pencil",
		Consequence:  "Only operators see it. It can’t be edited or deleted.",
		Confirmation: "Your note is in the audit trail.",
	},
}

// actionDialog is the data of the "action" partial: a button, and the form that it opens.
type actionDialog struct {
	actionTexts
	ElementID string
	Action    audit.Action
	// Subject names the event, the refund or the transfer.
	Subject   string
	RefundID  uuid.UUID
	FormPath  string
	CSRFToken string
	Reason    string
}

// BuildEventDialog returns the dialog of an action on the whole event.
func (e eventPage) BuildEventDialog(action audit.Action) actionDialog {
	return e.buildDialog(action, uuid.Nil, e.Event.Title)
}

// BuildRefundDialog returns the dialog of the action that sends refund.
func (e eventPage) BuildRefundDialog(refund payments.OwedRefund) actionDialog {
	action := audit.ActionPayRefund
	if refund.Status == api.RefundStatusFailed {
		action = audit.ActionRetryRefund
	}
	return e.buildDialog(action, refund.ID, money.FormatNaira(refund.AmountKobo)+" to "+cmp.Or(refund.PayerName, "an anonymous payer"))
}

func (e eventPage) buildDialog(action audit.Action, refundID uuid.UUID, subject string) actionDialog {
	dialog := actionDialog{
		ElementID:   string(action) + "-" + refundID.String(),
		actionTexts: textsByAction[action], Action: action, Subject: subject, RefundID: refundID,
		FormPath: operator.BuildEventPath(e.Event.ID), CSRFToken: e.Session.CSRFToken,
	}
	if e.Refusal.Action == action && e.Refusal.RefundID == refundID {
		dialog.Reason = e.Refusal.Reason
	}
	return dialog
}
