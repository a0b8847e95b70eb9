package gifts

import (
	"fmt"
	"regexp"
	"strings"
	"unicode"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/database"
	"ariya/internal/platform/text"
)

// nonNamePattern matches separators, and the masked or whole account and phone numbers that some banks put into a sender's name.
var nonNamePattern = regexp.MustCompile(`\+?\d*[X*]{3,}\d*|\+?\d(?:[ -]?\d){4,}|[,/|_]`)

// Transfer describes a gift that was sent to an event's account.
type Transfer struct {
	Event events.Event
	// FundID is nil for a spray.
	FundID       *uuid.UUID
	Sender       Giver
	IsNameHidden bool
}

// ParseSender converts the name on a bank account. The sender cannot be asked for another, so an unusable name is anonymous.
func ParseSender(accountName string) Giver {
	name := text.CleanLine(nonNamePattern.ReplaceAllString(accountName, " "))
	name = FitName(text.CleanLine(toTitleCase(name)))
	sender, err := ParseGiver(GiverInput{DisplayName: &name})
	if err != nil || !strings.ContainsFunc(name, unicode.IsLetter) {
		return Giver{}
	}
	return sender
}

// toTitleCase also capitalizes after a full stop, which Unicode counts as part of the word in "M.K.O.".
func toTitleCase(name string) string {
	parts := strings.Split(name, ".")
	for index, part := range parts {
		parts[index] = cases.Title(language.English).String(part)
	}
	return strings.Join(parts, ".")
}

// FitName shortens name to MaxNameLength, at the end of a word if it has several.
func FitName(name string) string {
	if characters := []rune(name); len(characters) > MaxNameLength {
		if wordEnd := strings.LastIndex(string(characters[:MaxNameLength+1]), " "); wordEnd > 0 {
			name = name[:wordEnd]
		} else {
			name = string(characters[:MaxNameLength])
		}
	}
	return strings.Trim(name, " &-:")
}

// CreateTransferGift creates the pending gift of a transfer. The CreatedAt of payment is the time of the transfer.
func (s *Service) CreateTransferGift(tx *gorm.DB, transfer Transfer, payment payments.Payment) error {
	gift := newPendingGift(Order{Kind: api.GiftKind(payment.Kind), FundID: transfer.FundID}, transfer.Sender, payment)
	gift.Method, gift.SenderName, gift.SenderKey = api.GiftMethodBankTransfer, gift.DisplayName, gift.LeaderboardKey
	if transfer.IsNameHidden {
		gift.Giver = Giver{}
	}
	return s.insertGift(tx, transfer.Event, gift, payment.CreatedAt)
}

// SetSenderNamesHidden makes the transfers to eventID anonymous, or restores their names: the newest maxCount that need it.
// It rewrites the stored names, so no reader of a gift or of the wallet has to know the setting.
func SetSenderNamesHidden(tx *gorm.DB, eventID uuid.UUID, isHidden bool, maxCount int) (renamedCount int, err error) {
	var paymentIDs []uuid.UUID
	err = tx.Model(&Gift{}).Where("event_id = ? AND sender_name IS NOT NULL AND (display_name IS NULL) <> ?", eventID, isHidden).
		Order("created_at DESC").Limit(maxCount).Pluck("payment_id", &paymentIDs).Error
	if err != nil {
		return 0, fmt.Errorf("list transferred gifts of event %s: %w", eventID, err)
	}
	if err := payments.SetSenderNamesHidden(tx, eventID, paymentIDs, isHidden); err != nil {
		return 0, err
	}
	changes := map[string]any{"display_name": gorm.Expr("sender_name"), "leaderboard_key": gorm.Expr("sender_key")}
	if isHidden {
		changes = map[string]any{"display_name": nil, "leaderboard_key": nil}
	}
	if err := tx.Model(&Gift{}).Where("payment_id = "+database.AnyOfBatchSQL, database.FormatUUIDArray(paymentIDs)).Updates(changes).Error; err != nil {
		return 0, fmt.Errorf("rename transferred gifts of event %s: %w", eventID, err)
	}
	return len(paymentIDs), nil
}
