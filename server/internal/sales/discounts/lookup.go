package discounts

import (
	"cmp"
	"context"
	"fmt"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/sales/stock"
)

// errInvalidCode answers an unknown code and one that no longer works alike, so a guesser cannot tell them apart.
var errInvalidCode = newRefusal(apperror.KindInvalid, "invalid_discount_code", "This code isn’t valid. It may be mistyped, expired or used up.")

// ErrWrongTier refuses an order of a tier on which its code has no effect.
var ErrWrongTier = newRefusal(apperror.KindInvalid, "invalid_discount_code", "This code takes nothing off this ticket.")

func newRefusal(kind apperror.Kind, errorCode, message string) *apperror.Error {
	return &apperror.Error{Kind: kind, Code: errorCode, Message: message, Fields: map[string]string{"discountCode": message}}
}

// GetActiveCode returns the code whose text or token a buyer entered. Only a text is subject to the limit on wrong guesses.
// It must run outside a transaction, whose rollback would undo the count of a wrong guess.
func (s *Service) GetActiveCode(ctx context.Context, eventID uuid.UUID, input string) (Code, error) {
	enteredText, isValid := normalizeText(input)
	if !isValid {
		return Code{}, errInvalidCode
	}
	db, token := s.DB.WithContext(ctx), strings.ToLower(enteredText)
	var code Code
	result := selectCodes(db).Where("event_id = ? AND (text = ? OR token = ?)", eventID, enteredText, token).Limit(1).Find(&code)
	if result.Error != nil {
		return Code{}, fmt.Errorf("find a discount code of event %s: %w", eventID, result.Error)
	}
	isActive := result.RowsAffected == 1 && code.computeStatus(s.Clock.Now()) == api.DiscountCodeStatusActive

	if code.Token != token {
		allowance, err := s.getGuessAllowance(db, eventID)
		if err != nil {
			return Code{}, err
		}
		if !isActive {
			return Code{}, cmp.Or[error](recordWrongGuess(db, allowance, enteredText), errInvalidCode)
		}
	}
	if !isActive {
		return Code{}, errInvalidCode
	}
	return code, nil
}

// DescribeShortage replaces a "sold_out" refusal by the code's own stock, and returns any other err unchanged.
func (c Code) DescribeShortage(err error) error {
	if stockID, isSoldOut := stock.FindSoldOutID(err); !isSoldOut || stockID != c.ID {
		return err
	}
	return newRefusal(apperror.KindConflict, "discount_used_up", fmt.Sprintf(
		"This code doesn’t have enough uses left for this order. Any in unpaid checkouts come back within %.0f minutes.",
		stock.ReservationDuration.Minutes()))
}

// Link is where the link of a code leads.
type Link struct {
	// Event is not narrowed, and its details are not for a caller who NeedsInvitation.
	Event           events.Event
	NeedsInvitation bool
	Token           string
	// Text is nil when the code no longer works.
	Text *string
}

// GetLink returns the link of token. A draft's link is not found.
func (s *Service) GetLink(ctx context.Context, token string) (Link, error) {
	db := s.DB.WithContext(ctx)
	code, err := database.TakeRow[Code](selectCodes(db).Where("token = ?", strings.ToLower(token)), "code")
	if err != nil {
		return Link{}, err
	}
	event, err := s.Events.GetEvent(db, code.EventID)
	if err != nil {
		return Link{}, err
	}
	if !event.WasPublished() {
		return Link{}, apperror.NotFound("code")
	}
	link := Link{Event: event, Token: code.Token}
	if code.computeStatus(s.Clock.Now()) == api.DiscountCodeStatusActive {
		link.Text = &code.Text
	}
	_, err = s.Events.Authorize(ctx, event.ID, api.PermissionViewEvent)
	if apperror.HasKind(err, apperror.KindNotFound) {
		link.NeedsInvitation = true
		return link, nil
	}
	return link, err
}
