// Package accounts deletes an account across features.
package accounts

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/erasure"
	"ariya/internal/platform/money"
)

// Service deletes accounts.
type Service struct {
	DB        *gorm.DB
	Clock     clock.Clock
	HelpLinks api.HelpLinks
	Auth      *auth.Service
	Guests    *guests.Service
}

// DeleteAccountByCode deletes the account of destination, for someone without the app.
// hadAccount is false when there was nothing to delete. Only the holder of the code learns that.
func (s *Service) DeleteAccountByCode(ctx context.Context, destination contact.Contact, code string) (hadAccount bool, err error) {
	if err := s.Auth.ConsumeCode(ctx, destination, code); err != nil {
		return false, err
	}
	user, isFound, err := auth.FindUserByContact(s.DB.WithContext(ctx), destination)
	if err != nil {
		return false, err
	}
	if !isFound {
		return false, nil
	}
	return true, s.DeleteAccount(ctx, user)
}

// DeleteAccount erases the personal data of user and of the events that they hosted.
func (s *Service) DeleteAccount(ctx context.Context, user auth.User) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		// Accepting a handover takes the same lock, so the user's events cannot change from here on.
		if _, err := auth.LockUsers(tx, user.ID); err != nil {
			return err
		}
		if err := transferaccounts.LockByHost(tx, user.ID); err != nil {
			return err
		}
		if err := payments.LockUnconfirmed(tx, user); err != nil {
			return err
		}
		var hostedEvents []events.Event
		if err := tx.Clauses(database.ForUpdate).Where("host_id = ?", user.ID).Order("id").Find(&hostedEvents).Error; err != nil {
			return err
		}
		subject := erasure.Subject{UserID: user.ID, Phone: user.Phone, Email: user.Email, PushToken: user.PushToken, ErasedAt: s.Clock.Now()}
		for _, event := range hostedEvents {
			if err := checkEventIsSettled(tx, event.AdvanceStatus(subject.ErasedAt)); err != nil {
				return err
			}
			subject.HostedEventIDs = append(subject.HostedEventIDs, event.ID)
		}
		if subject.PaymentIDs, err = payments.ListIDsByPayer(tx, user); err != nil {
			return err
		}
		return s.erasePersonalData(tx, subject)
	})
}

// checkEventIsSettled refuses while guests or money still depend on the event's host.
func checkEventIsSettled(tx *gorm.DB, event events.Event) error {
	if event.Allows(api.EventActionScan) {
		return apperror.Conflict("hosting_event", fmt.Sprintf("You’re hosting “%s”. End or cancel it first.", event.Title))
	}
	totals, err := wallet.GetTotals(tx, event.ID)
	if err != nil {
		return err
	}
	if totals.BalanceKobo() != 0 {
		return apperror.Conflict("wallet_not_empty", fmt.Sprintf("The wallet of “%s” has a balance of %s, which must be zero first. "+
			"Open its Wallet to close it or top it up.", event.Title, money.FormatNaira(totals.BalanceKobo())))
	}

	hasOpenPayouts, err := payouts.HasOpenPayouts(tx, event.ID)
	if err != nil {
		return err
	}
	obligations, err := payments.GetObligations(tx, event.ID)
	if err != nil {
		return err
	}
	if hasOpenPayouts || obligations.UnfundedRefundKobo > 0 {
		return apperror.Conflict("money_in_transit", fmt.Sprintf("A payout or refund of “%s” hasn’t finished yet.", event.Title))
	}
	return nil
}
