package transferaccounts

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/paystack"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// How far back the two sweeps search Paystack's list. An older transfer is found in its settlement.
const (
	RecentWindow  = 30 * time.Minute
	DelayedWindow = 72 * time.Hour
)

// MatchTransfer is the payments.TransferMatcher. Money cannot be refused once it is sent, so it checks no limit, pause or status.
func (s *Service) MatchTransfer(tx *gorm.DB, charge paystack.Transaction) (order payments.TransferOrder, isFound bool, err error) {
	// The shared locks block no other transfer. They order it with a change of HideSenderNames and the deletion of the fund.
	var account transferAccount
	result := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthShare}).Where("customer_code = ?", charge.Customer.Code).Find(&account)
	if result.Error != nil {
		return order, false, result.Error
	}
	if result.RowsAffected == 0 {
		return order, false, nil
	}
	event, err := s.Events.GetEvent(tx, account.EventID)
	if err != nil {
		return order, false, err
	}
	style, err := sprays.ReadGiftStyle(tx, event)
	if err != nil {
		return order, false, err
	}
	fund, err := findMainFund(tx.Clauses(database.ForKeyShare), event.ID, style)
	if err != nil {
		return order, false, err
	}
	sender, err := readSender(tx, account, charge)
	if err != nil {
		return order, false, err
	}

	kind := api.PaymentKindSpray
	transfer := gifts.Transfer{Event: event, Sender: sender, IsNameHidden: account.HideSenderNames}
	if fund != nil {
		kind, transfer.FundID = api.PaymentKindContribution, &fund.ID
	}
	return payments.TransferOrder{
		EventID: event.ID, Kind: kind, SenderName: text.FromOptional(transfer.Sender.DisplayName), IsNameHidden: transfer.IsNameHidden,
		Prepare: func(tx *gorm.DB, payment payments.Payment) error {
			return s.Gifts.CreateTransferGift(tx, transfer, payment)
		},
	}, true, nil
}

// readSender returns an anonymous sender once the host is deleted, because no later erasure would remove the name.
func readSender(tx *gorm.DB, account transferAccount, charge paystack.Transaction) (gifts.Giver, error) {
	var isHostDeleted bool
	if account.ClosedAt != nil {
		if err := tx.Table("events").Select(events.IsHostDeletedSQL).Where("id = ?", account.EventID).Scan(&isHostDeleted).Error; err != nil {
			return gifts.Giver{}, fmt.Errorf("read host of event %s: %w", account.EventID, err)
		}
	}
	if isHostDeleted {
		return gifts.Giver{}, nil
	}
	return gifts.ParseSender(charge.Authorization.SenderName), nil
}

// CreateLostTransferSweep returns a sweep that confirms the transfers of the last window whose webhooks were lost.
func (s *Service) CreateLostTransferSweep(window time.Duration) func(context.Context) error {
	return func(ctx context.Context) error {
		var hasAccounts bool
		err := s.DB.WithContext(ctx).Raw("SELECT EXISTS (SELECT FROM transfer_accounts WHERE customer_code IS NOT NULL)").Scan(&hasAccounts).Error
		if err != nil {
			return fmt.Errorf("check for transfer accounts: %w", err)
		}
		if !hasAccounts {
			return nil
		}
		if err := s.Payments.ConfirmLostTransfers(ctx, window); err != nil {
			s.Logger.Warn("search for lost transfers failed; the next sweep retries", "error", err)
		}
		return nil
	}
}
