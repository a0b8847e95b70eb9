package payouts

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
)

var errRefundsOwed = apperror.Conflict("refunds_owed", "You can close this wallet once its refunds are sent and its disputes have ended.")

// CloseWallet ends the gifting of an event that is over and pays out its whole balance, even below MinAmountKobo.
// It can be repeated when a late payment or a failed payout puts money back.
func (s *Service) CloseWallet(ctx context.Context, event events.Event, idempotencyKey uuid.UUID) (Payout, error) {
	request := idempotency.Request{Scope: "wallet-closings:" + event.ID.String(), Key: idempotencyKey}
	return s.requestPayoutOnce(ctx, event, request, func(tx *gorm.DB) (int64, error) {
		if err := events.MarkWalletClosed(tx, event.ID); err != nil {
			return 0, err
		}
		if err := audit.Record(tx, audit.Entry{EventID: event.ID, Action: audit.ActionCloseWallet, CreatedAt: s.Clock.Now()}); err != nil {
			return 0, err
		}
		if err := s.lockWalletAsHost(tx, event); err != nil {
			return 0, err
		}
		totals, err := wallet.GetTotals(tx, event.ID)
		if err != nil {
			return 0, err
		}
		return totals.AvailableKobo, s.CheckClosable(tx, event, totals)
	})
}

// CheckClosable returns a conflict with the reason unless the wallet of event, whose ledger sums to totals, can be closed.
func (s *Service) CheckClosable(db *gorm.DB, event events.Event, totals wallet.Totals) error {
	switch {
	case event.IsWalletFrozen:
		return errWalletFrozen
	case !event.Allows(api.EventActionCloseWallet):
		return apperror.Conflict("event_not_over", "You can close this wallet once the event has ended or is cancelled.")
	case totals.PendingKobo != 0:
		return apperror.Conflict("funds_pending", "You can close this wallet once "+money.FormatNaira(totals.PendingKobo)+" has settled.")
	}
	if err := s.checkNothingOwed(db, event); err != nil {
		return err
	}
	if totals.AvailableKobo > MaxAmountKobo {
		return apperror.Conflict("balance_too_large", "You can close this wallet once it holds "+money.FormatNaira(MaxAmountKobo)+" or less. Withdraw first.")
	}
	if totals.AvailableKobo <= 0 {
		return apperror.Conflict("wallet_empty", "This wallet has nothing to pay out.")
	}
	return nil
}

func (s *Service) checkNothingOwed(db *gorm.DB, event events.Event) error {
	obligations, err := payments.GetObligations(db, event.ID)
	if err != nil {
		return err
	}
	if obligations != (payments.Obligations{}) {
		return errRefundsOwed
	}
	orderKobo, err := s.sumOwedOrderNet(db, event)
	if err != nil {
		return err
	}
	if orderKobo > 0 {
		return errRefundsOwed
	}
	return nil
}

// sumOwedOrderNet returns what a cancelled event still holds for its buyers. A sweep creates their refunds, so it is owed before they exist.
func (s *Service) sumOwedOrderNet(db *gorm.DB, event events.Event) (int64, error) {
	if !event.IsCancelled() {
		return 0, nil
	}
	return s.SumCancellationDebit(db, event.ID)
}
