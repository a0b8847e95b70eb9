package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"math/big"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/httpserver"
)

// SendCode sends a new 6-digit code to destination, which replaces the requester's earlier one.
// Its result does not depend on whether destination has an account.
func (s *Service) SendCode(ctx context.Context, destination contact.Contact) error {
	if destination.Phone != "" {
		if err := s.Notify.CheckSMSRecipient(destination.Phone); err != nil {
			return err
		}
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return err
	}
	code, requester := fmt.Sprintf("%06d", number), identifyRequester(ctx, destination)

	needsReserve := false
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) (err error) {
		if err := s.storeCode(tx, destination, requester, code); err != nil {
			return err
		}
		if destination.Phone != "" {
			needsReserve, err = s.consumeOpenBudget(tx)
		}
		return err
	})
	if err != nil {
		return err
	}
	if needsReserve {
		s.startReserveDelivery(ctx, destination, requester, code)
		return nil
	}
	if err := s.deliverCode(ctx, destination, code); err != nil {
		return apperror.ProviderFailed("We couldn’t send your code. Try again in 30 seconds.", err)
	}
	return nil
}

func identifyRequester(ctx context.Context, destination contact.Contact) string {
	if user, isSignedIn := FindCaller(ctx); isSignedIn && user.HasContact(destination) {
		return ownerRequester
	}
	return httpserver.GetClientAddress(ctx)
}

func (s *Service) storeCode(tx *gorm.DB, destination contact.Contact, requester, code string) error {
	history, err := s.lockHistory(tx, destination, requester)
	if err != nil {
		return err
	}
	if err := history.checkSendRate(); err != nil {
		return err
	}
	stored := signInCode{
		ID: uuid.New(), Destination: destination.String(), Requester: requester, CodeHash: s.hashCode(destination, code),
		FailedRequesters: []string{}, CreatedAt: history.now,
	}
	for _, limit := range listUnusedCodeQuotas(destination, stored) {
		if err := limit.Consume(tx, 1); err != nil {
			return err
		}
	}
	return tx.Create(&stored).Error
}

func (s *Service) deliverCode(ctx context.Context, destination contact.Contact, code string) error {
	return s.Notify.DeliverCode(ctx, destination, notify.Content{
		Subject: "Your Ariya code",
		Body:    code + " is your Ariya code. It expires in 10 minutes. Don’t share it with anyone.",
		Layout:  notify.EmailLayout{Kicker: "Your Ariya code", Heading: code},
	})
}

// ConsumeCode marks the code of destination that equals code as used, or counts a failure.
func (s *Service) ConsumeCode(ctx context.Context, destination contact.Contact, code string) error {
	return s.matchCode(ctx, destination, code, func(tx *gorm.DB, matched signInCode) error {
		if err := tx.Model(&matched).Update("is_used", true).Error; err != nil {
			return err
		}
		for _, limit := range listUnusedCodeQuotas(destination, matched) {
			if err := limit.Release(tx, 1); err != nil {
				return err
			}
		}
		return nil
	})
}

// CheckCode is ConsumeCode for a request that can still be refused: a matching code stays valid.
func (s *Service) CheckCode(ctx context.Context, destination contact.Contact, code string) error {
	return s.matchCode(ctx, destination, code, func(*gorm.DB, signInCode) error { return nil })
}

func (s *Service) matchCode(ctx context.Context, destination contact.Contact, code string, onMatch func(tx *gorm.DB, matched signInCode) error) error {
	requester, codeHash := identifyRequester(ctx, destination), s.hashCode(destination, code)
	isMatch := false
	err := database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		history, err := s.lockHistory(tx, destination, requester)
		if err != nil {
			return err
		}
		candidates, err := history.listCandidates()
		if err != nil {
			return err
		}
		matchIndex := slices.IndexFunc(candidates, func(candidate signInCode) bool { return hmac.Equal(candidate.CodeHash, codeHash) })
		if isMatch = matchIndex >= 0; isMatch {
			return onMatch(tx, candidates[matchIndex])
		}
		// A mismatch is no error here, so that the failure commits.
		return recordFailure(tx, candidates, requester)
	})
	if err != nil {
		return err
	}
	if !isMatch {
		return errWrongCode
	}
	return nil
}

func recordFailure(tx *gorm.DB, candidates []signInCode, requester string) error {
	for _, code := range candidates {
		changes := signInCode{FailureCount: code.FailureCount + 1, FailedRequesters: append(code.FailedRequesters, requester)}
		if err := tx.Model(&code).Updates(changes).Error; err != nil {
			return err
		}
	}
	return nil
}

// lockHistory reads the codes of destination. It refuses a requester who has reached a daily failure limit.
func (s *Service) lockHistory(tx *gorm.DB, destination contact.Contact, requester string) (codeHistory, error) {
	if err := database.LockKey(tx, "sign-in:"+destination.String()); err != nil {
		return codeHistory{}, err
	}
	history := codeHistory{requester: requester, now: s.Clock.Now()}
	err := tx.Where("destination = ? AND created_at > ?", destination.String(), history.now.Add(-trustPeriod)).
		Order("created_at DESC").Find(&history.codes).Error
	if err != nil {
		return codeHistory{}, err
	}
	return history, history.checkFailureLimits()
}

func (s *Service) hashCode(destination contact.Contact, code string) []byte {
	return s.computeMAC("sign-in-code:" + destination.String() + ":" + code)
}

func (s *Service) computeMAC(message string) []byte {
	mac := hmac.New(sha256.New, []byte(s.AuthSecret))
	mac.Write([]byte(message))
	return mac.Sum(nil)
}
