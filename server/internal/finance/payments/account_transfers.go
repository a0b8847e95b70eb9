package payments

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/finance/paystack"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/database"
)

// maxVerificationDelay is how long a listed transfer waits for a verification that keeps failing.
const maxVerificationDelay = 24 * time.Hour

// TransferOrder describes what a transfer to an event's account pays for.
type TransferOrder struct {
	EventID uuid.UUID
	Kind    api.PaymentKind
	// SenderName is empty for an anonymous sender.
	SenderName   string
	IsNameHidden bool
	// Prepare writes the caller's rows. It runs once, in the transaction that creates the payment.
	Prepare func(tx *gorm.DB, payment Payment) error
}

// TransferMatcher returns the order of a transfer, unless no event has its account.
type TransferMatcher func(tx *gorm.DB, charge paystack.Transaction) (order TransferOrder, isFound bool, err error)

// admitTransfer stores a transfer that has no checkout: as a pending payment, or as an UnmatchedTransfer.
// The unique indexes on the reference and on Paystack's id let one of several concurrent calls store it.
func (s *Service) admitTransfer(tx *gorm.DB, charge paystack.Transaction) error {
	order, isFound, err := s.MatchTransfer(tx, charge)
	if err != nil {
		return fmt.Errorf("match transfer %s: %w", charge.Reference, err)
	}
	if !isFound || charge.AmountKobo <= 0 {
		return s.recordUnmatchedTransfer(tx, charge)
	}
	payment := Payment{
		ID: uuid.New(), EventID: order.EventID, Kind: order.Kind, AmountKobo: charge.AmountKobo, Status: api.PaymentStatusPending,
		IsAccountTransfer: true, SenderName: order.SenderName, ProviderRef: charge.Reference, ProviderID: charge.ID, CreatedAt: s.getPaidTime(charge),
	}
	if !order.IsNameHidden {
		payment.PayerName = order.SenderName
	}
	insert := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&payment)
	if insert.Error != nil {
		return fmt.Errorf("create payment of transfer %s: %w", charge.Reference, insert.Error)
	}
	if insert.RowsAffected == 0 {
		return nil
	}
	return order.Prepare(tx, payment)
}

// getPaidTime returns the paid_at of charge, or the current time when that is missing or in the future.
func (s *Service) getPaidTime(charge paystack.Transaction) time.Time {
	now := s.Clock.Now()
	if charge.PaidAt == nil || charge.PaidAt.After(now) {
		return now
	}
	return *charge.PaidAt
}

// ConfirmLostTransfers confirms the transfers of the last window whose webhooks have not arrived.
func (s *Service) ConfirmLostTransfers(ctx context.Context, window time.Duration) error {
	ctx = paystack.WithLowPriority(ctx)
	for charges, err := range s.Paystack.ListAccountTransfers(ctx, s.Clock.Now().Add(-window)) {
		if err != nil {
			return fmt.Errorf("list transfers of the last %s: %w", window, err)
		}
		if _, err := s.ConfirmListedTransfers(ctx, charges); err != nil {
			return err
		}
	}
	return nil
}

// ConfirmListedTransfers confirms those rows of one of Paystack's lists that are transfers and are not stored yet.
// A transfer that fails is logged and returned in failedReferences, and stops no other.
func (s *Service) ConfirmListedTransfers(ctx context.Context, charges []paystack.Transaction) (failedReferences []string, err error) {
	transfers := slices.DeleteFunc(slices.Clone(charges), func(charge paystack.Transaction) bool { return !charge.IsAccountTransfer() })
	if len(transfers) == 0 {
		return nil, nil
	}
	references := database.MapRows(transfers, func(charge paystack.Transaction) string { return charge.Reference })
	var storedReferences []string
	err = s.DB.WithContext(ctx).Raw(`
		SELECT provider_ref FROM payments WHERE provider_ref IN ?
		UNION ALL SELECT provider_ref FROM unmatched_transfers WHERE provider_ref IN ?`, references, references).Scan(&storedReferences).Error
	if err != nil {
		return nil, fmt.Errorf("find stored transfers among %d references: %w", len(references), err)
	}
	for _, transfer := range transfers {
		if slices.Contains(storedReferences, transfer.Reference) {
			continue
		}
		if err := s.confirmListedTransfer(ctx, transfer); err != nil {
			s.Logger.Warn("listed transfer was not confirmed", "reference", transfer.Reference, "error", err)
			failedReferences = append(failedReferences, transfer.Reference)
		}
	}
	return failedReferences, nil
}

// confirmListedTransfer verifies the row first, because Paystack does not document that a list names the sender.
// The row itself is confirmed when it cannot be verified, so the name can be lost but not the money.
func (s *Service) confirmListedTransfer(ctx context.Context, row paystack.Transaction) error {
	charge, err := s.Paystack.VerifyTransaction(ctx, row.Reference)
	if err != nil {
		if s.canRetryVerification(row, err) {
			return fmt.Errorf("verify transfer %s: %w", row.Reference, err)
		}
		charge = row
	}
	if charge.IsReversed() {
		return s.confirmReversedTransfer(ctx, charge)
	}
	return s.ConfirmPayment(ctx, charge)
}

func (s *Service) canRetryVerification(row paystack.Transaction, failure error) bool {
	if errors.Is(failure, paystack.ErrTransactionNotFound) {
		return false
	}
	return paystack.IsRateLimited(failure) || s.Clock.Now().Sub(s.getPaidTime(row)) < maxVerificationDelay
}

// confirmReversedTransfer books a transfer whose success and refund webhooks were both lost.
func (s *Service) confirmReversedTransfer(ctx context.Context, charge paystack.Transaction) error {
	reports, err := s.Paystack.ListRefunds(ctx, charge.ID)
	if err != nil {
		return fmt.Errorf("list refunds of transfer %s: %w", charge.Reference, err)
	}
	var refundedKobo int64
	for _, report := range reports {
		if report.Status != paystack.RefundFailed {
			refundedKobo += int64(report.AmountKobo)
		}
	}
	// A reversal that lists no refund has returned everything.
	payment, isPaid, err := s.confirmClaimedCharge(ctx, charge, cmp.Or(refundedKobo, charge.AmountKobo))
	if err != nil {
		return err
	}
	if !isPaid {
		return nil
	}
	return s.applyRefundReports(ctx, payment, reports...)
}

// SetSenderNamesHidden hides or restores the names on paymentIDs, which are transfers to eventID, and on their ledger entries.
func SetSenderNamesHidden(tx *gorm.DB, eventID uuid.UUID, paymentIDs []uuid.UUID, isHidden bool) error {
	var renamed []Payment
	err := tx.Raw(`
		UPDATE payments SET payer_name = CASE WHEN ? THEN '' ELSE sender_name END
		WHERE id = `+database.AnyOfBatchSQL+` RETURNING id, payer_name`, isHidden, database.FormatUUIDArray(paymentIDs)).Scan(&renamed).Error
	if err != nil {
		return fmt.Errorf("rename senders of event %s: %w", eventID, err)
	}
	labelsByPaymentID := make(map[uuid.UUID]string, len(renamed))
	for _, payment := range renamed {
		labelsByPaymentID[payment.ID] = payment.PayerName
	}
	return wallet.SetLabels(tx, eventID, labelsByPaymentID)
}
