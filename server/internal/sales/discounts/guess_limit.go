package discounts

import (
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/httpserver"
	"ariya/internal/platform/quota"
)

// These limits count the different wrong texts entered for one event.
const (
	guessWindow          = 15 * time.Minute
	maxAddressGuessCount = 50
	// maxContactGuessCount is what a verified buyer has once their address has none left.
	maxContactGuessCount = 10
)

var errGuessLimit = newRefusal(apperror.KindRateLimited, "rate_limited", fmt.Sprintf(
	"Your network has reached its limit of %d wrong codes. Open the code’s link, or try again in %.0f minutes.",
	maxAddressGuessCount, guessWindow.Minutes()))

var errRepeatedGuess = errors.New("the text was already counted in this window")

// getGuessAllowance returns the caller's first quota that has room. Without one it refuses
// a right text too, because the answer would otherwise still confirm a guess.
func (s *Service) getGuessAllowance(db *gorm.DB, eventID uuid.UUID) (quota.Quota, error) {
	newAllowance := func(holder string, limit int) quota.Quota {
		return quota.Quota{
			Key: "discount-guesses:" + eventID.String() + ":" + holder, WindowStart: s.Clock.Now().Truncate(guessWindow),
			Limit: limit, ExceededError: errGuessLimit,
		}
	}
	allowances := []quota.Quota{newAllowance(httpserver.GetClientAddress(db.Statement.Context), maxAddressGuessCount)}
	if contactHash, isVerified := s.Auth.FindContactHash(db.Statement.Context); isVerified {
		allowances = append(allowances, newAllowance(contactHash, maxContactGuessCount))
	}
	for _, allowance := range allowances {
		remainingCount, err := allowance.CountRemaining(db)
		if err != nil {
			return quota.Quota{}, fmt.Errorf("count wrong discount codes of event %s: %w", eventID, err)
		}
		if remainingCount > 0 {
			return allowance, nil
		}
	}
	return quota.Quota{}, errGuessLimit
}

// recordWrongGuess counts a text once a window, so a hall that enters the same expired code makes one guess.
func recordWrongGuess(db *gorm.DB, allowance quota.Quota, enteredText string) error {
	firstEntry := quota.Quota{Key: allowance.Key + ":" + enteredText, WindowStart: allowance.WindowStart, Limit: 1, ExceededError: errRepeatedGuess}
	if err := firstEntry.Consume(db, 1); errors.Is(err, errRepeatedGuess) {
		return nil
	} else if err != nil {
		return fmt.Errorf("record a wrong discount code: %w", err)
	}
	return allowance.Consume(db, 1)
}
