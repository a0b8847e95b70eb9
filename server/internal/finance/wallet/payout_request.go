package wallet

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/money"
)

const minPayoutKobo = 1_000 * money.KoboPerNaira

// RequestPayout debits the available balance and queues the transfer.
func (s *Service) RequestPayout(ctx context.Context, event events.Event, amountKobo int64, idempotencyKey uuid.UUID) (Payout, error) {
	if amountKobo < minPayoutKobo {
		return Payout{}, apperror.InvalidField("amountKobo", "The least you can withdraw is "+money.FormatNaira(minPayoutKobo)+".")
	}
	var payout Payout
	err := s.RunTransaction(ctx, func(tx *gorm.DB) error {
		payoutID, isReplay, err := idempotency.ClaimKey(tx,
			idempotency.Request{Scope: "payouts:" + event.HostID.String(), Key: idempotencyKey, Body: []any{event.ID, amountKobo}})
		if err != nil {
			return err
		}
		if isReplay {
			return tx.Where("id = ?", payoutID).Take(&payout).Error
		}
		if err := reserveFunds(tx, event, amountKobo); err != nil {
			return err
		}
		payout, err = s.createPayout(tx, payoutID, event.ID, amountKobo)
		return err
	})
	return payout, err
}

// reserveFunds locks the wallet until tx ends, and refuses an amount that the host cannot withdraw.
func reserveFunds(tx *gorm.DB, event events.Event, amountKobo int64) error {
	if err := lockWallet(tx, event.ID); err != nil {
		return err
	}
	if err := checkNoNegativeWallet(tx, event.HostID); err != nil {
		return err
	}
	if err := checkNoUnfundedRefund(tx, event.ID); err != nil {
		return err
	}
	totals, err := GetTotals(tx, event.ID)
	if err != nil {
		return err
	}
	if amountKobo > totals.AvailableKobo {
		return apperror.Conflict("insufficient_funds",
			"That’s more than your available balance of "+money.FormatNaira(totals.AvailableKobo)+".")
	}
	return nil
}

func checkNoNegativeWallet(tx *gorm.DB, hostID uuid.UUID) error {
	var overdrawn struct {
		Title    string
		DebtKobo int64
	}
	result := tx.Raw(`
		SELECT events.title, -sum(pending_kobo + available_kobo) AS debt_kobo
		FROM events JOIN ledger_entries ON ledger_entries.event_id = events.id
		WHERE events.host_id = ?
		GROUP BY events.id HAVING sum(pending_kobo + available_kobo) < 0 LIMIT 1`, hostID).Scan(&overdrawn)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return apperror.Conflict("negative_wallet", fmt.Sprintf(
		"Withdrawals are paused because the wallet of %s is %s short after a refund or dispute.",
		overdrawn.Title, money.FormatNaira(overdrawn.DebtKobo)))
}

func checkNoUnfundedRefund(tx *gorm.DB, eventID uuid.UUID) error {
	var owedKobo int64
	err := tx.Table("refunds").Select("coalesce(sum(amount_kobo), 0)").
		Where("status = 'awaiting_funds' AND event_id = ?", eventID).Scan(&owedKobo).Error
	if err != nil || owedKobo == 0 {
		return err
	}
	return apperror.Conflict("refunds_awaiting_funds",
		"Withdrawals are paused until this wallet covers "+money.FormatNaira(owedKobo)+" in refunds that you owe to ticket buyers.")
}

func (s *Service) createPayout(tx *gorm.DB, payoutID, eventID uuid.UUID, amountKobo int64) (Payout, error) {
	recipient, err := findRecipient(tx, eventID)
	if err != nil {
		return Payout{}, err
	}
	if recipient == nil {
		return Payout{}, apperror.Conflict("bank_account_required", "Add a bank account before you withdraw.")
	}
	now := s.Clock.Now()
	payout := Payout{
		ID: payoutID, EventID: eventID, AmountKobo: amountKobo, Recipient: *recipient,
		Status: api.PayoutStatusRequested, CheckDueAt: &now, CreatedAt: now,
	}
	if err := tx.Create(&payout).Error; err != nil {
		return Payout{}, err
	}
	database.RunAfterCommit(tx, func() { s.Jobs.EnqueueTask(payoutTaskName, payoutID) })
	return payout, s.appendEntries(tx, payout.newEntry(KindPayout, -amountKobo))
}
