package payouts

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/audit"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
)

const (
	// MinAmountKobo is the smallest withdrawal.
	MinAmountKobo = 1_000 * money.KoboPerNaira
	// MaxAmountKobo is Paystack's limit for one transfer.
	MaxAmountKobo = 10_000_000 * money.KoboPerNaira
)

// RequestPayout debits the available balance and queues the transfer.
func (s *Service) RequestPayout(ctx context.Context, event events.Event, amountKobo int64, idempotencyKey uuid.UUID) (Payout, error) {
	if amountKobo < MinAmountKobo {
		return Payout{}, apperror.InvalidField("amountKobo", "The least you can withdraw is "+money.FormatNaira(MinAmountKobo)+".")
	}
	request := idempotency.Request{Scope: "payouts:" + event.HostID.String(), Key: idempotencyKey, Body: []any{event.ID, amountKobo}}
	return s.requestPayoutOnce(ctx, event, request, func(tx *gorm.DB) (int64, error) { return amountKobo, s.lockWalletAsHost(tx, event) })
}

// requestPayoutOnce creates the payout of request, or returns the existing one. lockAmount calls lockWalletAsHost and returns the amount.
func (s *Service) requestPayoutOnce(
	ctx context.Context, event events.Event, request idempotency.Request, lockAmount func(tx *gorm.DB) (amountKobo int64, err error),
) (Payout, error) {
	var payout Payout
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		payoutID, isReplay, err := idempotency.ClaimKey(tx, request)
		if err != nil {
			return err
		}
		if isReplay {
			return tx.Where("id = ?", payoutID).Take(&payout).Error
		}
		amountKobo, err := lockAmount(tx)
		if err != nil {
			return err
		}
		if err := s.checkWithdrawable(tx, event, amountKobo); err != nil {
			return err
		}
		payout, err = s.createPayout(tx, payoutID, event, amountKobo)
		return err
	})
	return payout, err
}

// checkWithdrawable returns an error unless the host can withdraw amountKobo. The caller holds wallet.Lock.
func (s *Service) checkWithdrawable(tx *gorm.DB, event events.Event, amountKobo int64) error {
	if err := s.checkNotFrozen(tx, event.ID); err != nil {
		return err
	}
	if err := checkNoNegativeWallet(tx, event.HostID); err != nil {
		return err
	}
	if err := checkNoUnfundedRefund(tx, event.ID); err != nil {
		return err
	}
	totals, err := wallet.GetTotals(tx, event.ID)
	if err != nil {
		return err
	}
	if amountKobo > totals.AvailableKobo {
		return apperror.Conflict("insufficient_funds",
			"That’s more than your available balance of "+money.FormatNaira(totals.AvailableKobo)+".")
	}
	owedKobo, err := s.sumOwedOrderNet(tx, event)
	if err != nil {
		return err
	}
	if amountKobo > totals.BalanceKobo()-owedKobo {
		return apperror.Conflict("refunds_owed", money.FormatNaira(owedKobo)+" of this wallet is set aside for refunds.")
	}
	return nil
}

func checkNoNegativeWallet(tx *gorm.DB, hostID uuid.UUID) error {
	overdraft, isFound, err := wallet.FindOverdraft(tx, hostID)
	if err != nil {
		return err
	}
	if isFound {
		return apperror.Conflict("negative_wallet", fmt.Sprintf(
			"Withdrawals are paused because the wallet of %s is %s short after a refund or dispute.",
			overdraft.EventTitle, money.FormatNaira(overdraft.DebtKobo)))
	}
	return nil
}

func checkNoUnfundedRefund(tx *gorm.DB, eventID uuid.UUID) error {
	obligations, err := payments.GetObligations(tx, eventID)
	if err != nil {
		return err
	}
	if obligations.UnfundedRefundKobo == 0 {
		return nil
	}
	return apperror.Conflict("refunds_awaiting_funds",
		"Withdrawals are paused until this wallet covers "+money.FormatNaira(obligations.UnfundedRefundKobo)+" in refunds. Top it up first.")
}

func (s *Service) createPayout(tx *gorm.DB, payoutID uuid.UUID, event events.Event, amountKobo int64) (Payout, error) {
	if amountKobo > MaxAmountKobo {
		return Payout{}, apperror.InvalidField("amountKobo",
			"You can withdraw up to "+money.FormatNaira(MaxAmountKobo)+" at a time. Withdraw that now and the rest straight after.")
	}
	recipient, err := FindRecipient(tx, event.ID)
	if err != nil {
		return Payout{}, err
	}
	if recipient == nil {
		return Payout{}, apperror.Conflict("bank_account_required", "Add a bank account before you withdraw.")
	}
	now := s.Clock.Now()
	payout := Payout{
		ID: payoutID, EventID: event.ID, HostID: event.HostID, AmountKobo: amountKobo, Recipient: *recipient,
		Status: api.PayoutStatusRequested, CheckDueAt: &now, CreatedAt: now,
	}
	if err := tx.Create(&payout).Error; err != nil {
		return Payout{}, err
	}
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(CheckTaskName, payoutID) })
	if err := s.Wallet.DebitWithdrawal(tx, payout.toWithdrawal()); err != nil {
		return Payout{}, err
	}
	err = audit.Record(tx, audit.Entry{
		EventID: event.ID, Action: audit.ActionWithdraw, ReferenceID: &payoutID, AmountKobo: amountKobo,
		Detail: "To " + payout.describeAccount(), CreatedAt: now,
	})
	if err != nil {
		return Payout{}, err
	}
	return payout, s.notifyPayoutRequested(tx, payout)
}
