package accounts

import (
	"gorm.io/gorm"

	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/gatecodes"
	"ariya/internal/attendance/questions"
	"ariya/internal/attendance/seating"
	"ariya/internal/core/audit"
	"ariya/internal/core/auth"
	"ariya/internal/core/events"
	"ariya/internal/core/media"
	"ariya/internal/core/notify"
	"ariya/internal/finance/payments"
	"ariya/internal/finance/payouts"
	"ariya/internal/finance/wallet"
	"ariya/internal/gifting/emcee"
	"ariya/internal/gifting/gifts"
	"ariya/internal/gifting/pledges"
	"ariya/internal/gifting/registry"
	"ariya/internal/gifting/rounds"
	"ariya/internal/gifting/thankyous"
	"ariya/internal/gifting/transferaccounts"
	"ariya/internal/management/handover"
	"ariya/internal/management/vendors"
	"ariya/internal/outreach/announcements"
	"ariya/internal/outreach/invitelinks"
	"ariya/internal/outreach/whatsappqueues"
	"ariya/internal/platform/erasure"
	"ariya/internal/sales/orders"
	"ariya/internal/sales/shop"
	"ariya/internal/sales/tickets"
)

// erasePersonalData calls each package that owns a table with personal data.
func (s *Service) erasePersonalData(tx *gorm.DB, subject erasure.Subject) error {
	erasers := []func(*gorm.DB, erasure.Subject) error{
		events.ErasePersonalData,
		handover.ErasePersonalData,
		s.Guests.ErasePersonalData,
		questions.ErasePersonalData,
		seating.ErasePersonalData,
		wallet.ErasePersonalData,
		pledges.ErasePersonalData,
		gifts.ErasePersonalData,
		thankyous.ErasePersonalData,
		rounds.ErasePersonalData,
		emcee.ErasePersonalData,
		tickets.ErasePersonalData,
		shop.ErasePersonalData,
		orders.ErasePersonalData,
		payments.ErasePersonalData,
		payouts.ErasePersonalData,
		registry.ErasePersonalData,
		transferaccounts.ErasePersonalData,
		announcements.ErasePersonalData,
		whatsappqueues.ErasePersonalData,
		invitelinks.ErasePersonalData,
		vendors.ErasePersonalData,
		checkins.ErasePersonalData,
		gatecodes.ErasePersonalData,
		audit.ErasePersonalData,
		notify.ErasePersonalData,
		media.ErasePersonalData,
		auth.ErasePersonalData,
	}
	for _, erase := range erasers {
		if err := erase(tx, subject); err != nil {
			return err
		}
	}
	return nil
}
