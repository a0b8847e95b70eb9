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
	var failures []error
	for charges, err := range s.Paystack.ListAccountTransfers(ctx, s.Clock.Now().Add(-window)) {
		failures = append(failures, err, s.ConfirmListedTransfers(ctx, charges))
	}
	return errors.Join(failures...)
}

// ConfirmListedTransfers confirms those rows of one of Paystack's lists that are transfers and are not stored yet.
func (s *Service) ConfirmListedTransfers(ctx context.Context, charges []paystack.Transaction) error {
	transfers := slices.DeleteFunc(slices.Clone(charges), func(charge paystack.Transaction) bool { return !charge.IsAccountTransfer() })
	if len(transfers) == 0 {
		return nil
	}
	references := database.MapRows(transfers, func(charge paystack.Transaction) string { return charge.Reference })
	var storedReferences []string
	err := s.DB.WithContext(ctx).Raw(`
		SELECT provider_ref FROM payments WHERE provider_ref IN ?
		UNION ALL SELECT provider_ref FROM unmatched_transfers WHERE provider_ref IN ?`, references, references).Scan(&storedReferences).Error
	if err != nil {
		return fmt.Errorf("find stored transfers among %d references: %w", len(references), err)
	}
	for _, transfer := range transfers {
		if !slices.Contains(storedReferences, transfer.Reference) {
			err = errors.Join(err, s.confirmListedTransfer(ctx, transfer))
		}
	}
	return err
}

// confirmListedTransfer verifies the row first, because Paystack does not document that a list names the sender.
func (s *Service) confirmListedTransfer(ctx context.Context, row paystack.Transaction) error {
	charge, err := s.Paystack.VerifyTransaction(ctx, row.Reference)
	if errors.Is(err, paystack.ErrTransactionNotFound) {
		charge = row
	} else if err != nil {
		return fmt.Errorf("verify transfer %s: %w", row.Reference, err)
	}
	if charge.IsReversed() {
		return s.confirmReversedTransfer(ctx, charge)
	}
	return s.ConfirmPayment(ctx, charge)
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

// SetSenderNamesHidden hides or restores the names on the payments and ledger entries of the transfers to eventID.
func SetSenderNamesHidden(tx *gorm.DB, eventID uuid.UUID, isHidden bool) error {
	var renamed []Payment
	err := tx.Raw(`
		UPDATE payments SET payer_name = CASE WHEN ? THEN '' ELSE sender_name END
		WHERE event_id = ? AND sender_name <> '' RETURNING id, payer_name`, isHidden, eventID).Scan(&renamed).Error
	if err != nil {
		return fmt.Errorf("rename senders of event %s: %w", eventID, err)
	}
	labelsByPaymentID := make(map[uuid.UUID]string, len(renamed))
	for _, payment := range renamed {
		labelsByPaymentID[payment.ID] = payment.PayerName
	}
	return wallet.SetLabels(tx, labelsByPaymentID)
}
