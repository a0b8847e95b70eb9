package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
)

const (
	codeLifetime       = 10 * time.Minute
	minCodeInterval    = 30 * time.Second
	maxCodesPerHour    = 5
	maxFailuresPerCode = 5
	maxFailuresPerDay  = 20
	failureWindow      = 24 * time.Hour
)

var (
	errWrongCode       = apperror.InvalidField("code", "That code isn’t right. Check it and try again.")
	errExpiredCode     = apperror.InvalidField("code", "That code has expired. Ask for a new one.")
	errCodeLocked      = apperror.RateLimited("That’s 5 wrong tries. Ask for a new code.")
	errTooManyFailures = apperror.RateLimited("That’s 20 wrong codes today. Try again tomorrow.")
)

type signInCode struct {
	ID           uuid.UUID
	Destination  string
	CodeHash     []byte
	FailureCount int
	IsUsed       bool
	CreatedAt    time.Time
}

// SendCode sends a new 6-digit code to destination, which replaces any earlier one.
func (s *Service) SendCode(ctx context.Context, destination contact.Contact) error {
	if destination.Phone != "" {
		if err := s.Notify.CheckSMSRecipient(destination.Phone); err != nil {
			return err
		}
	}
	code, err := s.createCode(ctx, destination)
	if err != nil {
		return err
	}
	err = s.Notify.DeliverCode(ctx, destination, notify.Content{
		Subject: "Your Ariya code",
		Body:    code + " is your Ariya code. It expires in 10 minutes. Don’t share it with anyone.",
		Layout:  notify.EmailLayout{Kicker: "Your Ariya code", Heading: code},
	})
	if err != nil {
		return apperror.ProviderFailed("We couldn’t send your code. Try again in 30 seconds.", err)
	}
	return nil
}

func (s *Service) createCode(ctx context.Context, destination contact.Contact) (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", err
	}
	code := fmt.Sprintf("%06d", number)
	return code, database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		recentCodes, err := s.lockRecentCodes(tx, destination)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		if err := checkSendRate(recentCodes, now); err != nil {
			return err
		}
		if destination.Phone != "" {
			if err := s.Notify.ReserveSignInSMS(tx); err != nil {
				return err
			}
		}
		return tx.Create(&signInCode{
			ID: uuid.New(), Destination: destination.String(), CodeHash: s.hashCode(destination, code), CreatedAt: now,
		}).Error
	})
}

func checkSendRate(recentCodes []signInCode, now time.Time) error {
	if len(recentCodes) > 0 && now.Sub(recentCodes[0].CreatedAt) < minCodeInterval {
		return apperror.RateLimited("We just sent you a code. Wait 30 seconds before asking for another.")
	}
	if len(recentCodes) >= maxCodesPerHour && now.Sub(recentCodes[maxCodesPerHour-1].CreatedAt) < time.Hour {
		return apperror.RateLimited("You can ask for 5 codes an hour. Please try again later.")
	}
	return nil
}

// ConsumeCode marks the newest code of destination as used, or counts a failure against it.
func (s *Service) ConsumeCode(ctx context.Context, destination contact.Contact, code string) error {
	return s.matchCode(ctx, destination, code, true)
}

// CheckCode is ConsumeCode for a request that can still be refused: a matching code stays valid.
func (s *Service) CheckCode(ctx context.Context, destination contact.Contact, code string) error {
	return s.matchCode(ctx, destination, code, false)
}

func (s *Service) matchCode(ctx context.Context, destination contact.Contact, code string, isUsed bool) error {
	isMatch := false
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		recentCodes, err := s.lockRecentCodes(tx, destination)
		if err != nil {
			return err
		}
		if len(recentCodes) == 0 {
			return errExpiredCode
		}
		newest := recentCodes[0]
		if newest.IsUsed || s.Clock.Now().Sub(newest.CreatedAt) > codeLifetime {
			return errExpiredCode
		}
		if newest.FailureCount >= maxFailuresPerCode {
			return errCodeLocked
		}
		// A mismatch returns nil here, so that the failure count commits.
		isMatch = hmac.Equal(newest.CodeHash, s.hashCode(destination, code))
		if !isMatch {
			return tx.Model(&newest).Update("failure_count", newest.FailureCount+1).Error
		}
		return tx.Model(&newest).Update("is_used", isUsed).Error
	})
	if err != nil {
		return err
	}
	if !isMatch {
		return errWrongCode
	}
	return nil
}

// lockRecentCodes returns the last day's codes of destination, newest first. It refuses a
// destination that has reached its daily failure limit.
func (s *Service) lockRecentCodes(tx *gorm.DB, destination contact.Contact) ([]signInCode, error) {
	if err := database.LockKey(tx, "sign-in:"+destination.String()); err != nil {
		return nil, err
	}
	var codes []signInCode
	err := tx.Where("destination = ? AND created_at > ?", destination.String(), s.Clock.Now().Add(-failureWindow)).
		Order("created_at DESC").Find(&codes).Error
	if err != nil {
		return nil, err
	}
	failureCount := 0
	for _, code := range codes {
		failureCount += code.FailureCount
	}
	if failureCount >= maxFailuresPerDay {
		return nil, errTooManyFailures
	}
	return codes, nil
}

func (s *Service) hashCode(destination contact.Contact, code string) []byte {
	mac := hmac.New(sha256.New, []byte(s.AuthSecret))
	mac.Write([]byte("sign-in-code:" + destination.String() + ":" + code))
	return mac.Sum(nil)
}
