package payouts

import (
	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// ToResponse converts payout.
func ToResponse(payout Payout) api.Payout {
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
		CompletedAt:   optional.ConvertToUTC(payout.CompletedAt),
	}
}

// ToBankAccountResponse converts recipient.
func ToBankAccountResponse(recipient Recipient) api.BankAccount {
	return api.BankAccount{
		BankCode: recipient.BankCode, BankName: recipient.BankName,
		AccountNumber: recipient.AccountNumber, AccountName: recipient.AccountName,
	}
}

func toBankResponse(bank paystack.Bank) api.Bank {
	return api.Bank{ID: bank.ID, Code: bank.Code, Name: bank.Name}
}
