package statements

import (
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/payouts"
	"ariya/internal/platform/optional"
)

func toWalletResponse(eventID uuid.UUID, summary Summary) api.Wallet {
	response := api.Wallet{
		EventID:              eventID,
		AvailableKobo:        summary.AvailableKobo,
		PendingKobo:          summary.PendingKobo,
		CollectedKobo:        summary.CollectedKobo,
		FeeKobo:              summary.ProviderFeeKobo + summary.PlatformFeeKobo,
		ProviderFeeKobo:      summary.ProviderFeeKobo,
		PlatformFeeKobo:      summary.PlatformFeeKobo,
		RefundedKobo:         summary.RefundedKobo,
		PaidOutKobo:          summary.PaidOutKobo,
		UnfundedRefundKobo:   summary.UnfundedRefundKobo,
		MinPayoutKobo:        payouts.MinAmountKobo,
		ExpectedSettlementAt: summary.ExpectedSettlementAt,
	}
	if summary.Recipient != nil {
		response.BankAccount = new(payouts.ToBankAccountResponse(*summary.Recipient))
	}
	return response
}

// toTransactionResponse omits ReferenceID and PaymentID: a payment id opens the payer's receipt.
func toTransactionResponse(transaction Transaction) api.WalletTransaction {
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
		response.Payout = new(payouts.ToResponse(*transaction.Payout))
	}
	return response
}
