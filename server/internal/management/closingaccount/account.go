package closingaccount

import (
	"context"
	"database/sql"
	"time"

	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/attendance/guestlists"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/pledges"
	"ariya/internal/sales/shop"
)

// Account is the closing account of an event.
type Account struct {
	Event        events.Event
	HostName     string
	PreparerName string
	PreparedAt   time.Time

	Income Income
	// PledgedKobo is still to be paid, so it is not in Income.
	PledgedKobo int64
	// Orders has what the shop's buyers still owe, which is not in Income either.
	Orders api.ShopTotals
	// HandBackKobo is recorded money of refunded orders, which the host returns in person.
	HandBackKobo int64

	Wallet      wallet.Totals
	Returns     wallet.Returns
	Obligations payments.Obligations
	Payouts     []payouts.Payout

	// Attendance is nil without guests, and for a role that may not see reports.
	Attendance *api.GuestCounts
	// Vendors is nil without vendors, and for a role that may not see their fees.
	Vendors *VendorBalances
}

// sectionReaders each add one part to the account.
var sectionReaders = []func(*gorm.DB, events.Access, *Account) error{addHostName, addIncome, addOrders, addWallet, addAttendance, addVendors}

// GetAccount returns the account of a token from SignURL. It reads one snapshot, so the figures add up while gifts arrive.
func (s *Service) GetAccount(ctx context.Context, token string) (Account, error) {
	var account Account
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		access, err := s.authorizeLink(tx, token)
		if err != nil {
			return err
		}
		account = Account{Event: access.Event, PreparerName: access.User.DisplayName, PreparedAt: s.Clock.Now()}
		for _, addSection := range sectionReaders {
			if err := addSection(tx, access, &account); err != nil {
				return err
			}
		}
		return nil
	}, &sql.TxOptions{Isolation: sql.LevelRepeatableRead, ReadOnly: true})
	return account, err
}

func addHostName(tx *gorm.DB, access events.Access, account *Account) (err error) {
	account.HostName, err = events.FindHostName(tx, access.Event)
	return err
}

func addIncome(tx *gorm.DB, access events.Access, account *Account) (err error) {
	if account.Income, err = ReadIncome(tx, access.Event); err != nil {
		return err
	}
	pledgeTotals, err := pledges.GetTotals(tx, access.Event.ID)
	account.PledgedKobo = pledgeTotals.BalanceKobo
	return err
}

func addOrders(tx *gorm.DB, access events.Access, account *Account) (err error) {
	if account.Orders, err = shop.GetTotals(tx, access.Event.ID); err != nil {
		return err
	}
	recorded, err := shop.GetRecordedTotals(tx, access.Event.ID)
	account.HandBackKobo = recorded.HandBackKobo
	return err
}

func addWallet(tx *gorm.DB, access events.Access, account *Account) (err error) {
	eventID := access.Event.ID
	if account.Wallet, err = wallet.GetTotals(tx, eventID); err != nil {
		return err
	}
	if account.Returns, err = wallet.GetReturns(tx, eventID); err != nil {
		return err
	}
	if account.Obligations, err = payments.GetObligations(tx, eventID); err != nil {
		return err
	}
	account.Payouts, err = payouts.ListPayouts(tx, eventID)
	return err
}

func addAttendance(tx *gorm.DB, access events.Access, account *Account) error {
	if !access.HasPermission(api.PermissionViewReports) {
		return nil
	}
	counts, err := guestlists.CountGuests(tx, access.Event)
	if counts.All > 0 {
		account.Attendance = &counts
	}
	return err
}
