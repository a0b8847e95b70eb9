package payments

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/finance/paystack"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

// IsUnresolvedTransferSQL is UnmatchedTransfer.IsUnresolved as a condition on a row of unmatched_transfers.
const IsUnresolvedTransferSQL = "resolved_at IS NULL AND NOT is_refunded"

// UnmatchedTransfer is money that reached a Dedicated Virtual Account which no event has. It is in no wallet.
type UnmatchedTransfer struct {
	ID           uuid.UUID
	ProviderID   int64
	ProviderRef  string
	AmountKobo   int64
	Currency     string
	CustomerCode string
	PaidAt       time.Time
	// IsRefunded marks a transfer that Paystack has sent back in full.
	IsRefunded bool
	// ResolvedAt, OperatorEmail and Resolution record that an operator has dealt with it in another way.
	ResolvedAt    *time.Time
	OperatorEmail string
	Resolution    string
}

// IsUnresolved reports whether the transfer is an operator task.
func (t UnmatchedTransfer) IsUnresolved() bool { return t.ResolvedAt == nil && !t.IsRefunded }

var newestTransferFirst = database.KeysetOrder[UnmatchedTransfer, time.Time]{
	KeyColumn:    "paid_at",
	IDColumn:     "id",
	IsDescending: true,
	GetPosition:  func(transfer UnmatchedTransfer) (time.Time, uuid.UUID) { return transfer.PaidAt, transfer.ID },
}

// ListUnmatchedTransfers returns a page of the transfers that matched no event, resolved or not.
func ListUnmatchedTransfers(db *gorm.DB, request database.PageRequest) (database.Page[UnmatchedTransfer], error) {
	return database.FindPage(db.Model(&UnmatchedTransfer{}), newestTransferFirst, request)
}

// ResolveUnmatchedTransfer ends the operator task of transferID, and keeps who ended it and how.
func (s *Service) ResolveUnmatchedTransfer(db *gorm.DB, transferID uuid.UUID, operatorEmail, resolution string) error {
	update := db.Model(&UnmatchedTransfer{}).Where("id = ?", transferID).Where(IsUnresolvedTransferSQL).
		Updates(UnmatchedTransfer{ResolvedAt: new(s.Clock.Now()), OperatorEmail: operatorEmail, Resolution: resolution})
	if update.Error != nil {
		return fmt.Errorf("resolve unmatched transfer %s: %w", transferID, update.Error)
	}
	if update.RowsAffected == 0 {
		return apperror.Conflict("transfer_resolved", "This transfer has already been refunded or resolved.")
	}
	return nil
}

func (s *Service) recordUnmatchedTransfer(tx *gorm.DB, charge paystack.Transaction) error {
	return tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&UnmatchedTransfer{
		ID: uuid.New(), ProviderID: charge.ID, ProviderRef: charge.Reference, AmountKobo: charge.AmountKobo, Currency: charge.Currency,
		CustomerCode: charge.Customer.Code, PaidAt: s.getPaidTime(charge),
	}).Error
}

// markUnmatchedTransferRefunded leaves the task open while the refund is pending, because it can still fail.
func markUnmatchedTransferRefunded(db *gorm.DB, charge paystack.Transaction) error {
	return db.Model(&UnmatchedTransfer{}).Where("provider_ref = ?", charge.Reference).
		Update("is_refunded", charge.Status == paystack.TransactionReversed).Error
}
