package payouts

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/money"
)

// CheckHandover returns a conflict, written for the host, unless the wallet of event can pass to another host.
func (s *Service) CheckHandover(db *gorm.DB, event events.Event) error {
	if event.IsWalletFrozen {
		return errWalletFrozen
	}
	hasOpenPayouts, err := HasOpenPayouts(db, event.ID)
	if err != nil {
		return err
	}
	if hasOpenPayouts {
		return apperror.Conflict("payout_in_progress", "A withdrawal is still on its way to your bank. Wait until it has finished.")
	}
	// Any of the host's wallets counts. Otherwise a friend could withdraw what an overdraft blocks.
	overdraft, isOverdrawn, err := wallet.FindOverdraft(db, event.HostID)
	if err != nil {
		return err
	}
	if isOverdrawn {
		return apperror.Conflict("negative_wallet", fmt.Sprintf(
			"The wallet of %s is %s short after a refund or dispute. Top it up first.", overdraft.EventTitle, money.FormatNaira(overdraft.DebtKobo)))
	}
	return s.checkNoRefundOwed(db, event)
}

// checkNoRefundOwed ignores an open dispute, which is already debited and needs nothing from the host.
func (s *Service) checkNoRefundOwed(db *gorm.DB, event events.Event) error {
	obligations, err := payments.GetObligations(db, event.ID)
	if err != nil {
		return err
	}
	orderKobo, err := s.sumOwedOrderNet(db, event)
	if err != nil {
		return err
	}
	if obligations.UnfundedRefundKobo > 0 || obligations.FailedRefundKobo > 0 || orderKobo > 0 {
		return apperror.Conflict("refunds_owed", "This wallet still owes refunds. Open Wallet to send them first.")
	}
	return nil
}

// RemoveBankAccount leaves eventID without a destination for payouts. The caller holds wallet.Lock.
func RemoveBankAccount(tx *gorm.DB, eventID uuid.UUID) error {
	if err := tx.Delete(&bankAccount{EventID: eventID}).Error; err != nil {
		return fmt.Errorf("remove bank account of event %s: %w", eventID, err)
	}
	return nil
}

// lockWalletAsHost takes wallet.Lock, which a handover holds until it commits, and checks that event still has the same host.
func (s *Service) lockWalletAsHost(tx *gorm.DB, event events.Event) error {
	if err := wallet.Lock(tx, event.ID); err != nil {
		return err
	}
	current, err := s.Events.GetEvent(tx, event.ID)
	if err != nil {
		return err
	}
	return current.CheckHost(event.HostID)
}
