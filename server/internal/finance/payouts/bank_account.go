package payouts

import (
	"context"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/quota"
)

const (
	// accountLookupsPerHour keeps a host from using Ariya to collect the names behind account numbers.
	accountLookupsPerHour = 30
	visibleDigitCount     = 4
)

var accountNumberPattern = regexp.MustCompile(`^\d{10}$`)

// Recipient is a bank account that Paystack has resolved.
type Recipient struct {
	BankCode      string
	BankName      string
	AccountNumber string
	AccountName   string
	// RecipientCode is Paystack's id for the account. It is empty until the account is saved.
	RecipientCode string
}

func (r Recipient) describeAccount() string {
	return r.BankName + " ending " + r.getLastDigits()
}

// MaskAccountNumber returns the recipient with only the last digits of AccountNumber.
func (r Recipient) MaskAccountNumber() Recipient {
	r.AccountNumber = "••••••" + r.getLastDigits()
	return r
}

func (r Recipient) getLastDigits() string {
	return r.AccountNumber[max(len(r.AccountNumber)-visibleDigitCount, 0):]
}

type bankAccount struct {
	EventID uuid.UUID `gorm:"primaryKey"`
	Recipient
}

// ResolveBankAccount asks Paystack for the name on an account, and saves nothing.
func (s *Service) ResolveBankAccount(ctx context.Context, hostID uuid.UUID, input api.BankAccountInput) (Recipient, error) {
	if !accountNumberPattern.MatchString(input.AccountNumber) {
		return Recipient{}, apperror.InvalidField("accountNumber", "An account number has 10 digits.")
	}
	bankName, err := s.findBankName(ctx, input.BankCode)
	if err != nil {
		return Recipient{}, err
	}
	if err := s.consumeLookupQuota(ctx, hostID); err != nil {
		return Recipient{}, err
	}
	accountName, err := s.Paystack.ResolveAccountName(ctx, input.BankCode, input.AccountNumber)
	if err != nil {
		return Recipient{}, toAccountError(err, bankName)
	}
	return Recipient{BankCode: input.BankCode, BankName: bankName, AccountNumber: input.AccountNumber, AccountName: accountName}, nil
}

// SetBankAccount resolves an account, makes it the destination of later payouts and tells the host and co-hosts.
func (s *Service) SetBankAccount(ctx context.Context, event events.Event, input api.BankAccountInput) (Recipient, error) {
	recipient, err := s.ResolveBankAccount(ctx, event.HostID, input)
	if err != nil {
		return Recipient{}, err
	}
	recipient.RecipientCode, err = s.Paystack.CreateRecipient(ctx, recipient.BankCode, recipient.AccountNumber, recipient.AccountName)
	if err != nil {
		return Recipient{}, toAccountError(err, recipient.BankName)
	}
	return recipient, database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.lockWalletAsHost(tx, event); err != nil {
			return err
		}
		current, err := FindRecipient(tx, event.ID)
		if err != nil {
			return err
		}
		if current != nil && *current == recipient {
			return nil
		}
		account := bankAccount{EventID: event.ID, Recipient: recipient}
		if err := tx.Clauses(clause.OnConflict{UpdateAll: true}).Create(&account).Error; err != nil {
			return err
		}
		err = audit.Record(tx, audit.Entry{
			EventID: event.ID, Action: audit.ActionSetBankAccount, Detail: describeAccountChange(current, recipient), CreatedAt: s.Clock.Now(),
		})
		if err != nil {
			return err
		}
		return s.notifyBankAccountChanged(tx, account)
	})
}

func describeAccountChange(previous *Recipient, next Recipient) string {
	description := next.describeAccount() + " (" + next.AccountName + ")"
	if previous == nil {
		return description
	}
	return "From " + previous.describeAccount() + " to " + description
}

// FindRecipient returns nil when the event has no bank account.
func FindRecipient(db *gorm.DB, eventID uuid.UUID) (*Recipient, error) {
	var account bankAccount
	result := db.Where("event_id = ?", eventID).Find(&account)
	if result.Error != nil {
		return nil, result.Error
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &account.Recipient, nil
}

func (s *Service) consumeLookupQuota(ctx context.Context, hostID uuid.UUID) error {
	return quota.Quota{
		Key:         "account-lookups:" + hostID.String(),
		WindowStart: s.Clock.Now().Truncate(time.Hour),
		Limit:       accountLookupsPerHour,
		ExceededError: apperror.RateLimited(
			fmt.Sprintf("You can check %d bank accounts an hour. Please try again later.", accountLookupsPerHour)),
	}.Consume(s.DB.WithContext(ctx), 1)
}

func toAccountError(err error, bankName string) error {
	if paystack.IsRejected(err) {
		return apperror.InvalidField("accountNumber", "We couldn’t find this account at "+bankName+". Check the number and the bank.")
	}
	return apperror.ProviderFailed("We couldn’t reach the bank to check this account. Please try again.", err)
}
