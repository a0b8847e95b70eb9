package statements

import (
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/optional"
)

func toWalletResponse(access events.Access, summary Summary) api.Wallet {
	event := access.Event
	response := api.Wallet{
		EventID:              event.ID,
		AvailableKobo:        summary.AvailableKobo,
		PendingKobo:          summary.PendingKobo,
		CollectedKobo:        summary.CollectedKobo,
		Revenue:              &summary.Revenue,
		ToppedUpKobo:         summary.ToppedUpKobo,
		FeeKobo:              summary.ProviderFeeKobo + summary.PlatformFeeKobo,
		ProviderFeeKobo:      summary.ProviderFeeKobo,
		PlatformFeeKobo:      summary.PlatformFeeKobo,
		RefundedKobo:         summary.RefundedKobo,
		PaidOutKobo:          summary.PaidOutKobo,
		UnfundedRefundKobo:   summary.UnfundedRefundKobo,
		FailedRefundKobo:     summary.FailedRefundKobo,
		OpenDisputeKobo:      summary.OpenDisputeKobo,
		ShortfallKobo:        summary.ShortfallKobo,
		GiftStyle:            summary.GiftStyle,
		CanClose:             summary.CanClose,
		IsClosed:             event.IsWalletClosed,
		IsFrozen:             event.IsWalletFrozen,
		MinPayoutKobo:        payouts.MinAmountKobo,
		MaxPayoutKobo:        payouts.MaxAmountKobo,
		ExpectedSettlementAt: summary.ExpectedSettlementAt,
	}
	if summary.ShortfallKobo > 0 {
		response.TopUpPriceKobo = new(payments.ComputeTopUpPrice(summary.ShortfallKobo))
	}
	if summary.Recipient != nil {
		response.BankAccount = new(payouts.ToBankAccountResponse(toVisibleRecipient(access, event.HostID, *summary.Recipient)))
	}
	return response
}

// toTransactionResponse omits ReferenceID and PaymentID: a payment id opens the payer's receipt.
func toTransactionResponse(access events.Access, transaction Transaction) api.WalletTransaction {
	response := api.WalletTransaction{
		ID:              transaction.ID,
		Kind:            api.TransactionKind(transaction.Kind),
		Source:          (*api.TransactionSource)(transaction.Source),
		Label:           transaction.Label,
		GrossKobo:       transaction.GrossKobo,
		FeeKobo:         transaction.ProviderFeeKobo + transaction.PlatformFeeKobo,
		ProviderFeeKobo: transaction.ProviderFeeKobo,
		PlatformFeeKobo: transaction.PlatformFeeKobo,
		IsFeeEstimated:  transaction.IsFeeEstimated,
		IsRefunded:      transaction.IsRefunded,
		NetKobo:         transaction.NetKobo(),
		CreatedAt:       transaction.CreatedAt.UTC(),
		SettledAt:       optional.ConvertToUTC(transaction.SettledAt),
	}
	if transaction.Payout != nil {
		payout := *transaction.Payout
		payout.Recipient = toVisibleRecipient(access, payout.HostID, payout.Recipient)
		response.Payout = new(payouts.ToResponse(payout))
	}
	return response
}

// toVisibleRecipient keeps the whole account number for the host and co-hosts, unless ownerID is a previous host.
func toVisibleRecipient(access events.Access, ownerID uuid.UUID, recipient payouts.Recipient) payouts.Recipient {
	if access.HasPermission(api.PermissionManageEvent) && ownerID == access.Event.HostID {
		return recipient
	}
	return recipient.MaskAccountNumber()
}
