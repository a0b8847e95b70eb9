package orders

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/sales/stock"
)

// stockReservation exists while its Units count as reserved. It belongs to a buyer's newest
// checkout, and its column replaced_payment_ids lists their earlier ones.
type stockReservation struct {
	PaymentID uuid.UUID
	Units     stock.Units `gorm:"serializer:json"`
	// Holder is the keyed hash of the address or verified contact against whose limit Units count.
	Holder    string
	ExpiresAt time.Time
}

func (s *Service) reserveUnits(tx *gorm.DB, payment payments.Payment, units stock.Units, previousPaymentID *uuid.UUID) error {
	previous, isReplaceable, err := s.lockReplaceableReservation(tx, previousPaymentID, payment)
	if err != nil {
		return err
	}
	reservation := stockReservation{
		PaymentID: payment.ID, Units: units, Holder: s.identifyHolder(tx), ExpiresAt: s.Clock.Now().Add(stock.ReservationDuration),
	}
	change := stock.Change{Reserve: units}
	if isReplaceable {
		change.Release = previous.Units
		err = replaceReservation(tx, previous, reservation)
	} else {
		err = tx.Create(&reservation).Error
	}
	if err != nil {
		return err
	}
	countsByID, err := stock.ApplyChangeWithCounts(tx, change)
	if err != nil {
		return err
	}
	return checkHoldLimits(tx, reservation, countsByID)
}

// replaceReservation updates the row in place, so a concurrent confirmation of a replaced payment still finds it.
func replaceReservation(tx *gorm.DB, previous, current stockReservation) error {
	unitsJSON, err := json.Marshal(current.Units)
	if err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE stock_reservations
		SET payment_id = ?, units = ?::jsonb, holder = ?, expires_at = ?, replaced_payment_ids = replaced_payment_ids || payment_id
		WHERE payment_id = ?`, current.PaymentID, string(unitsJSON), current.Holder, current.ExpiresAt, previous.PaymentID).Error
}

// lockReservation returns the reservation that paymentID holds or once held. The test for an empty array selects a partial index.
func lockReservation(tx *gorm.DB, paymentID uuid.UUID) (reservation stockReservation, isFound bool, err error) {
	result := tx.Clauses(database.ForUpdate).
		Where("payment_id = ? OR (replaced_payment_ids <> '{}' AND replaced_payment_ids @> ?::uuid[])", paymentID, database.FormatUUIDArray([]uuid.UUID{paymentID})).
		Limit(1).Find(&reservation)
	return reservation, result.RowsAffected == 1, result.Error
}

// lockReplaceableReservation is lockReservation for a reservation whose payment has the event and the kind of replacement,
// and is not in progress. paymentID may be nil.
func (s *Service) lockReplaceableReservation(tx *gorm.DB, paymentID *uuid.UUID, replacement payments.Payment) (stockReservation, bool, error) {
	if paymentID == nil {
		return stockReservation{}, false, nil
	}
	reservation, isFound, err := lockReservation(tx, *paymentID)
	if !isFound {
		return stockReservation{}, false, err
	}
	payment, err := s.Payments.GetPayment(tx, reservation.PaymentID)
	return reservation, payment.EventID == replacement.EventID && payment.Kind == replacement.Kind && !payment.IsInProgress(), err
}

// ReleaseReservation ends the reservation of a checkout, if it still has one.
func ReleaseReservation(tx *gorm.DB, paymentID uuid.UUID) error {
	units, err := deleteReservation(tx, paymentID)
	if err != nil {
		return err
	}
	return stock.ApplyChange(tx, stock.Change{Release: units})
}

// deleteReservation returns the units that it deleted, so two racing callers release them once.
func deleteReservation(tx *gorm.DB, paymentID uuid.UUID) (stock.Units, error) {
	var deleted stockReservation
	err := tx.Raw("DELETE FROM stock_reservations WHERE payment_id = ? RETURNING units", paymentID).Scan(&deleted).Error
	return deleted.Units, err
}

// ReleaseExpiredReservations returns the units of abandoned checkouts to sale.
func (s *Service) ReleaseExpiredReservations(ctx context.Context) error {
	var paymentIDs []uuid.UUID
	err := s.DB.WithContext(ctx).Model(&stockReservation{}).Where("expires_at <= ?", s.Clock.Now()).Pluck("payment_id", &paymentIDs).Error
	if err != nil {
		return fmt.Errorf("list expired reservations: %w", err)
	}
	for _, paymentID := range paymentIDs {
		if err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error { return ReleaseReservation(tx, paymentID) }); err != nil {
			return err
		}
	}
	return nil
}
