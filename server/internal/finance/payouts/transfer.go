package payouts

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/platform/money"
)

const (
	// CheckTaskName is the job of CheckPayout.
	CheckTaskName = "wallet:check-payout"
	// payoutLeaseDuration outlasts the Paystack calls of one check, so two workers never send the same payout at once.
	payoutLeaseDuration = 45 * time.Second
	// reversalPollingPeriod is how long a paid payout is still verified, in case the webhook of a reversal is lost.
	reversalPollingPeriod = 48 * time.Hour
	payoutsPerSweep       = 200
	// minTransferKobo is the higher of the two minimums that Paystack documents.
	minTransferKobo = 100 * money.KoboPerNaira
)

// CheckDuePayouts runs CheckPayout for the payouts that are due.
func (s *Service) CheckDuePayouts(ctx context.Context) error {
	var payoutIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&Payout{}).Where("check_due_at <= ? AND NOT "+IsHeldSQL, s.Clock.Now()).
		Order("check_due_at").Limit(payoutsPerSweep).Pluck("id", &payoutIDs).Error
	for _, payoutID := range payoutIDs {
		err = errors.Join(err, s.CheckPayout(ctx, payoutID))
	}
	return err
}

// CheckPayout sends or verifies a due payout. When the outcome is unknown, the funds stay
// debited and the next check uses the same reference.
func (s *Service) CheckPayout(ctx context.Context, payoutID uuid.UUID) error {
	payout, isClaimed, err := s.claimPayout(ctx, payoutID)
	if err != nil {
		return err
	}
	if !isClaimed {
		return nil
	}
	if err := s.syncTransfer(ctx, payout); err != nil {
		s.Logger.Warn("transfer outcome is unknown; the sweep retries", "payout_id", payout.ID, "error", err)
	}
	return s.scheduleNextCheck(ctx, payout)
}

func (s *Service) claimPayout(ctx context.Context, payoutID uuid.UUID) (payout Payout, isClaimed bool, err error) {
	now := s.Clock.Now()
	result := s.DB.WithContext(ctx).Raw(`
		UPDATE payouts
		SET attempt_count = attempt_count + 1, check_due_at = ?,
		    status = CASE status WHEN 'requested' THEN 'processing' ELSE status END
		WHERE id = ? AND check_due_at <= ? AND NOT `+IsHeldSQL+` RETURNING *`, now.Add(payoutLeaseDuration), payoutID, now).Scan(&payout)
	return payout, result.RowsAffected == 1, result.Error
}

func (s *Service) syncTransfer(ctx context.Context, payout Payout) error {
	if payout.AttemptCount == 1 {
		return s.sendTransfer(ctx, payout)
	}
	err := s.verifyTransfer(ctx, payout)
	if errors.Is(err, paystack.ErrTransferNotFound) && payout.Status == api.PayoutStatusProcessing {
		if err := s.checkNotFrozen(s.DB.WithContext(ctx), payout.EventID); err != nil {
			return err
		}
		return s.sendTransfer(ctx, payout)
	}
	return err
}

func (s *Service) verifyTransfer(ctx context.Context, payout Payout) error {
	status, err := s.Paystack.VerifyTransfer(ctx, payout.ID.String())
	if err != nil {
		return err
	}
	return s.applyTransferStatus(ctx, payout.ID, status)
}

// createTransfer rounds up, at Ariya's cost, the remainder of a closed wallet that is too small for Paystack.
// Both requests have one reference, so at most one creates a transfer.
func (s *Service) createTransfer(ctx context.Context, payout Payout) (status string, err error) {
	input := paystack.TransferInput{
		Reference: payout.ID.String(), RecipientCode: payout.RecipientCode, AmountKobo: payout.AmountKobo, Reason: "Ariya payout",
	}
	status, err = s.Paystack.CreateTransfer(ctx, input)
	if paystack.IsRejected(err) && input.AmountKobo < minTransferKobo {
		input.AmountKobo = minTransferKobo
		return s.Paystack.CreateTransfer(ctx, input)
	}
	return status, err
}

func (s *Service) sendTransfer(ctx context.Context, payout Payout) error {
	status, err := s.createTransfer(ctx, payout)
	if err == nil {
		return s.applyTransferStatus(ctx, payout.ID, status)
	}
	rejection, isAPIError := errors.AsType[*paystack.APIError](err)
	if !isAPIError || !paystack.IsRejected(rejection) {
		return err
	}

	// An earlier attempt may have created the transfer, so a rejection alone does not release the funds.
	err = s.verifyTransfer(ctx, payout)
	if !errors.Is(err, paystack.ErrTransferNotFound) || rejection.Code == paystack.CodeDuplicateTransfer {
		return err
	}
	s.Logger.Error("Paystack rejected a transfer", "payout_id", payout.ID, "code", rejection.Code)
	return s.updatePayout(ctx, payout.ID, func(tx *gorm.DB, current Payout) error {
		return s.failPayout(tx, current, rejection.Code)
	})
}

func (s *Service) scheduleNextCheck(ctx context.Context, payout Payout) error {
	now := s.Clock.Now()
	dueAt := new(now.Add(s.Jobs.ComputeBackoff(payout.AttemptCount)))
	if payout.CompletedAt != nil && now.Sub(*payout.CompletedAt) > reversalPollingPeriod {
		dueAt = nil
	}
	return s.DB.WithContext(ctx).Model(&Payout{}).Where("id = ? AND status <> 'failed'", payout.ID).Update("check_due_at", dueAt).Error
}
