package wallet

import (
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"ariya/internal/api"
	"ariya/internal/platform/database"
)

// EntryKind is what a ledger entry records.
type EntryKind string

// The kinds of ledger entry.
const (
	KindCredit          EntryKind = "credit"
	KindSettlement      EntryKind = "settlement"
	KindFeeCorrection   EntryKind = "fee_correction"
	KindRefund          EntryKind = "refund"
	KindRefundReversal  EntryKind = "refund_reversal"
	KindDispute         EntryKind = "dispute"
	KindDisputeReversal EntryKind = "dispute_reversal"
	KindPayout          EntryKind = "payout"
	KindPayoutReversal  EntryKind = "payout_reversal"
)

// Source is the api.PaymentKind of a payment.
type Source string

// The sources that have a rule of their own.
const (
	SourceSpray    Source = "spray"
	SourceRegistry Source = "registry"
	SourceTicket   Source = "ticket"
	SourceShop     Source = "shop"
	SourceTopUp    Source = "top_up"
)

// LedgerEntry is one immutable change to an event's balances.
type LedgerEntry struct {
	ID uuid.UUID
	// Sequence orders the entries. PostgreSQL assigns it.
	Sequence int64 `gorm:"->"`
	EventID  uuid.UUID
	Kind     EntryKind
	// ReferenceID is the payment or payout that caused the entry, and has one entry of each Kind.
	// The entries of refunds and disputes each have their own, because a dispute can open and end repeatedly.
	ReferenceID uuid.UUID
	// PaymentID and Source are nil for payouts.
	PaymentID *uuid.UUID
	Source    *Source
	// Label is the payer's name or the payout's bank. It is empty for an anonymous giver.
	Label string
	// GrossKobo is the unsigned amount that the payer or the bank sent or received.
	GrossKobo       int64
	ProviderFeeKobo int64
	PlatformFeeKobo int64
	IsFeeEstimated  bool
	// PendingKobo and AvailableKobo are the signed changes to the two balances.
	PendingKobo   int64
	AvailableKobo int64
	CreatedAt     time.Time
}

// NetKobo returns the entry's change to pending plus available.
func (e LedgerEntry) NetKobo() int64 { return e.PendingKobo + e.AvailableKobo }

// SignedGrossKobo returns GrossKobo, negative when the money left the wallet.
func (e LedgerEntry) SignedGrossKobo() int64 {
	if e.Kind == KindRefund || e.Kind == KindDispute || e.Kind == KindPayout {
		return -e.GrossKobo
	}
	return e.GrossKobo
}

// Credit describes a succeeded payment.
type Credit struct {
	EventID   uuid.UUID
	PaymentID uuid.UUID
	Source    Source
	// Label is the payer's name. It must be empty for an anonymous giver.
	Label           string
	GrossKobo       int64
	ProviderFeeKobo int64
	// IsFeeEstimated marks ProviderFeeKobo as the list price, which settlement corrects.
	IsFeeEstimated  bool
	PlatformFeeKobo int64
}

// CreditPayment adds the payment's net to the pending balance, once for each payment.
// It takes no lock, so the confirmations of one event do not wait for each other.
func (s *Service) CreditPayment(tx *gorm.DB, credit Credit) error {
	return s.appendEntries(tx, LedgerEntry{
		EventID:         credit.EventID,
		Kind:            KindCredit,
		ReferenceID:     credit.PaymentID,
		PaymentID:       &credit.PaymentID,
		Source:          &credit.Source,
		Label:           credit.Label,
		GrossKobo:       credit.GrossKobo,
		ProviderFeeKobo: credit.ProviderFeeKobo,
		PlatformFeeKobo: credit.PlatformFeeKobo,
		IsFeeEstimated:  credit.IsFeeEstimated,
		PendingKobo:     credit.GrossKobo - credit.ProviderFeeKobo - credit.PlatformFeeKobo,
	})
}

// appendEntries inserts entries, skipping each one whose Kind and ReferenceID are already booked.
func (s *Service) appendEntries(tx *gorm.DB, entries ...LedgerEntry) error {
	if len(entries) == 0 {
		return nil
	}
	for index := range entries {
		entries[index].ID = uuid.New()
		entries[index].CreatedAt = s.Clock.Now()
	}
	skipBooked := clause.OnConflict{Columns: []clause.Column{{Name: "reference_id"}, {Name: "kind"}}, DoNothing: true}
	return tx.Clauses(skipBooked).Create(&entries).Error
}

// Lock serializes the debits and settlements of an event until tx ends. Read the totals in a
// later statement: a statement that waits for a lock keeps the snapshot from before the wait.
func Lock(tx *gorm.DB, eventID uuid.UUID) error {
	return database.LockKey(tx, "wallet:"+eventID.String())
}

// FormatLabel returns the name of the source in an export. The default is the source with a capital.
func (s Source) FormatLabel(giftStyle api.GiftStyle) string {
	switch {
	case s == SourceSpray && giftStyle == api.GiftStyleCalm:
		return "Live giving"
	case s == SourceRegistry:
		return "Registry gift"
	case s == SourceTopUp:
		return "Top-up"
	default:
		return strings.ToUpper(string(s[:1])) + string(s[1:])
	}
}
