// Package accounts deletes an account across features.
package accounts

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/wallet"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/infra"
	"ariya/internal/platform/money"
)

// Service deletes accounts.
type Service struct {
	*infra.Resources
	auth   *auth.Service
	guests *guests.Service
}

// NewService creates the service.
func NewService(resources *infra.Resources, authService *auth.Service, guestsService *guests.Service) *Service {
	return &Service{Resources: resources, auth: authService, guests: guestsService}
}

// DeleteAccountByCode deletes the account of destination, for someone without the app.
// It also succeeds when destination has no account.
func (s *Service) DeleteAccountByCode(ctx context.Context, destination contact.Contact, code string) error {
	if err := s.auth.ConsumeCode(ctx, destination, code); err != nil {
		return err
	}
	user, isFound, err := auth.FindUserByContact(s.DB.WithContext(ctx), destination)
	if err != nil || !isFound {
		return err
	}
	return s.DeleteAccount(ctx, user)
}

// DeleteAccount erases the personal data of user and of the events that they hosted.
func (s *Service) DeleteAccount(ctx context.Context, user auth.User) error {
	return s.RunTransaction(ctx, func(tx *gorm.DB) error {
		if err := lockUnconfirmedPayments(tx, user); err != nil {
			return err
		}
		var hostedEvents []events.Event
		if err := tx.Clauses(database.ForUpdate).Where("host_id = ?", user.ID).Order("id").Find(&hostedEvents).Error; err != nil {
			return err
		}
		for _, event := range hostedEvents {
			if err := checkEventIsSettled(tx, event.AdvanceStatus(s.Clock.Now())); err != nil {
				return err
			}
			if err := events.RemoveContent(tx, event.ID); err != nil {
				return err
			}
		}
		if err := s.guests.AnonymizeOwnEntries(tx, user); err != nil {
			return err
		}
		return erasePersonalData(tx, user, s.Clock.Now())
	})
}

// lockUnconfirmedPayments comes before every other lock, as in a payment's confirmation. A concurrent
// confirmation therefore either commits before the balances are read, or sees the deleted account.
func lockUnconfirmedPayments(tx *gorm.DB, user auth.User) error {
	return tx.Exec(`
		SELECT FROM payments
		WHERE status <> 'succeeded'
		  AND (event_id IN (SELECT id FROM events WHERE host_id = ?) OR payer_phone = ? OR payer_email = ?)
		ORDER BY id FOR NO KEY UPDATE`, user.ID, user.Phone, user.Email).Error
}

// checkEventIsSettled refuses while guests or money still depend on the event's host.
func checkEventIsSettled(tx *gorm.DB, event events.Event) error {
	if event.IsOpen() {
		return apperror.Conflict("hosting_event", fmt.Sprintf("You’re hosting “%s”. End or cancel it first.", event.Title))
	}
	totals, err := wallet.GetTotals(tx, event.ID)
	if err != nil {
		return err
	}
	if totals.BalanceKobo() != 0 {
		return apperror.Conflict("wallet_not_empty", fmt.Sprintf("The wallet of “%s” has a balance of %s, which must be zero first. "+
			"Withdraw it, or contact support if you can’t.", event.Title, money.FormatNaira(totals.BalanceKobo())))
	}

	var hasMoneyInTransit bool
	err = tx.Raw(`SELECT EXISTS (SELECT FROM payouts WHERE event_id = ? AND status IN ('requested', 'processing'))
		OR EXISTS (SELECT FROM refunds WHERE event_id = ? AND status = 'awaiting_funds')`, event.ID, event.ID).Scan(&hasMoneyInTransit).Error
	if hasMoneyInTransit {
		return apperror.Conflict("money_in_transit", fmt.Sprintf("A payout or refund of “%s” hasn’t finished yet.", event.Title))
	}
	return err
}
