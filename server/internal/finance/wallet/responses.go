package wallet

import (
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/text"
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
		MinPayoutKobo:        minPayoutKobo,
		ExpectedSettlementAt: summary.ExpectedSettlementAt,
	}
	if summary.Recipient != nil {
		response.BankAccount = new(toBankAccountResponse(*summary.Recipient))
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
		SettledAt:       toOptionalUTC(transaction.SettledAt),
	}
	if transaction.Payout != nil {
		response.Payout = new(toPayoutResponse(*transaction.Payout))
	}
	return response
}

func toPayoutResponse(payout Payout) api.Payout {
	return api.Payout{
		ID:            payout.ID,
		EventID:       payout.EventID,
		AmountKobo:    payout.AmountKobo,
		BankCode:      payout.BankCode,
		BankName:      payout.BankName,
		AccountNumber: payout.AccountNumber,
		AccountName:   payout.AccountName,
		Status:        payout.Status,
		Cause:         text.ToOptional(payout.describeCause()),
		CreatedAt:     payout.CreatedAt.UTC(),
		CompletedAt:   toOptionalUTC(payout.CompletedAt),
	}
}

func toBankAccountResponse(recipient Recipient) api.BankAccount {
	return api.BankAccount{
		BankCode: recipient.BankCode, BankName: recipient.BankName,
		AccountNumber: recipient.AccountNumber, AccountName: recipient.AccountName,
	}
}

func toBankResponse(bank paystack.Bank) api.Bank {
	return api.Bank{ID: bank.ID, Code: bank.Code, Name: bank.Name}
}

func toOptionalUTC(moment *time.Time) *time.Time {
	if moment == nil {
		return nil
	}
	return new(moment.UTC())
}
