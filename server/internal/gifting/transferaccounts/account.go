package transferaccounts

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/sprays"
)

// transferAccount is an event's setting, its one Dedicated Virtual Account, and the outstanding work on it.
type transferAccount struct {
	ID      uuid.UUID
	EventID uuid.UUID
	// Status is the state at Paystack. It is never TransferAccountStatusUnavailable.
	Status api.TransferAccountStatus
	// IsEnabled shows the number to guests. A transfer is credited either way.
	IsEnabled       bool
	HideSenderNames bool
	// IsRenamingSenders holds while some stored names do not follow HideSenderNames yet.
	IsRenamingSenders bool

	// CustomerCode is stored before the account is requested, so every transfer can be matched.
	CustomerCode  *string
	ProviderID    int64
	BankName      string
	AccountNumber string
	AccountName   string
	// FailureReason is written for the host.
	FailureReason string

	AttemptCount int
	// DueAt is when the sweep next creates or deactivates the account.
	DueAt *time.Time
	// ClosedAt is when the deactivation was requested. It is never cleared.
	ClosedAt *time.Time
}

// isOpenSQL is transferAccount.isOpen as a condition on a row of transfer_accounts.
const isOpenSQL = "transfer_accounts.status IN ('creating', 'active')"

// isOpen reports whether the account exists at Paystack, or may.
func (a transferAccount) isOpen() bool {
	return a.Status == api.TransferAccountStatusCreating || a.Status == api.TransferAccountStatusActive
}

// getAccount returns an unsaved account with the status none for an event that has no row.
func getAccount(db *gorm.DB, eventID uuid.UUID) (transferAccount, error) {
	var account transferAccount
	result := db.Where("event_id = ?", eventID).Find(&account)
	if result.Error != nil {
		return transferAccount{}, fmt.Errorf("read transfer account of event %s: %w", eventID, result.Error)
	}
	if result.RowsAffected == 0 {
		return newAccount(eventID), nil
	}
	return account, nil
}

func newAccount(eventID uuid.UUID) transferAccount {
	return transferAccount{ID: uuid.New(), EventID: eventID, Status: api.TransferAccountStatusNone}
}

// FindDetails returns the account that the guests of event may see, or nil: it must be on, and the gifting that it feeds open.
func FindDetails(db *gorm.DB, event events.Event, config sprays.SprayConfig) (*api.TransferDetails, error) {
	account, err := getAccount(db, event.ID)
	if err != nil {
		return nil, err
	}
	if !account.IsEnabled || account.Status != api.TransferAccountStatusActive || !event.Allows(api.EventActionGive) {
		return nil, nil
	}
	fund, err := findMainFund(db, event.ID, config.GetGiftStyle(event))
	if err != nil {
		return nil, err
	}
	if fund == nil && !config.IsGiftingOpen(event) {
		return nil, nil
	}
	return &api.TransferDetails{
		BankName: account.BankName, AccountNumber: account.AccountNumber, AccountName: account.AccountName,
		ShowsSenderName: !account.HideSenderNames, Fund: fund,
	}, nil
}

// findMainFund is registry.FindMainFund without the sums of the fund's gifts.
func findMainFund(db *gorm.DB, eventID uuid.UUID, style api.GiftStyle) (*api.TransferFund, error) {
	var fund api.TransferFund
	result := registry.SelectMainFund(db, eventID, style).Select("id, title").Find(&fund)
	if result.Error != nil {
		return nil, fmt.Errorf("read main fund of event %s: %w", eventID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, nil
	}
	return &fund, nil
}
