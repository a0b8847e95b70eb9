package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/database"
	"ariya/internal/platform/quota"
)

// The last part of a day's SMS budget is a reserve for the numbers of users, staff and guests.
const (
	reservePercent = 25
	// Anyone can add numbers to a guest list, so staff and guests get limited percentages of the reserve.
	allHostsReservePercent = 50
	oneHostReservePercent  = 5

	maxReserveSMSPerRequester = 5
	maxReserveSMSPerNumber    = 15

	reserveDeliveryTimeout = 8 * time.Second
)

var (
	errBudgetExhausted = apperror.RateLimited("We can’t send more codes by SMS today. Use email instead.")
	errNoReserveShare  = errors.New("only the reserve of SIGN_IN_SMS_DAILY_BUDGET is left, and the number has no share of it")
)

// HostFinder returns the hosts who have added phone to their staff or guests.
type HostFinder func(db *gorm.DB, phone string) (hostIDs []uuid.UUID, err error)

// consumeOpenBudget counts one SMS against the part of the budget that serves any number.
// It counts nothing when only the reserve is left.
func (s *Service) consumeOpenBudget(tx *gorm.DB) (needsReserve bool, err error) {
	reserve := s.buildReserveQuota("all", s.computeReserveSize())
	openBudget := quota.Quota{
		Key: "sms:sign-in", WindowStart: reserve.WindowStart, Limit: s.SMSDailyBudget - reserve.Limit, ExceededError: errBudgetExhausted,
	}
	if err := openBudget.Consume(tx, 1); !errors.Is(err, errBudgetExhausted) {
		return false, err
	}
	remainingCount, err := reserve.CountRemaining(tx)
	if err != nil {
		return false, err
	}
	if remainingCount == 0 {
		return false, errBudgetExhausted
	}
	return true, nil
}

// startReserveDelivery sends code if destination has a share of the reserve. It runs outside the
// request, so that neither the response nor its latency tells whether the number is known.
func (s *Service) startReserveDelivery(ctx context.Context, destination contact.Contact, requester, code string) {
	s.reserveDeliveries.Go(func() {
		ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), reserveDeliveryTimeout)
		defer cancel()
		err := s.consumeReserve(ctx, destination, requester)
		if err == nil {
			err = s.deliverCode(ctx, destination, code)
		}
		if err != nil {
			s.Logger.Warn("sign-in code was not sent", "error", err)
		}
	})
}

// WaitForDeliveries returns when every code of the reserve has been sent or dropped.
func (s *Service) WaitForDeliveries() {
	s.reserveDeliveries.Wait()
}

// consumeReserve counts one SMS to destination against the reserve, or returns errNoReserveShare.
func (s *Service) consumeReserve(ctx context.Context, destination contact.Contact, requester string) error {
	db, numberKey, reserveSize := s.DB.WithContext(ctx), "number:"+s.hashContact(destination), s.computeReserveSize()
	limits := []quota.Quota{
		s.buildReserveQuota("all", reserveSize),
		s.buildReserveQuota(numberKey+":"+requester, maxReserveSMSPerRequester),
	}
	if requester != ownerRequester {
		limits = append(limits, s.buildReserveQuota(numberKey, maxReserveSMSPerNumber))
	}

	_, isUser, err := FindUserByContact(db, destination)
	if err != nil {
		return fmt.Errorf("find the user of a phone number: %w", err)
	}
	if isUser {
		return s.consumeAll(ctx, limits)
	}

	hostIDs, err := s.FindHostIDs(db, destination.Phone)
	if err != nil {
		return fmt.Errorf("find the hosts of a phone number: %w", err)
	}
	for _, hostID := range hostIDs {
		err := s.consumeAll(ctx, append(limits,
			s.buildReserveQuota("hosts", reserveSize*allHostsReservePercent/100),
			s.buildReserveQuota("host:"+hostID.String(), reserveSize*oneHostReservePercent/100),
		))
		if !errors.Is(err, errNoReserveShare) {
			return err
		}
	}
	return errNoReserveShare
}

// consumeAll counts one SMS against all of limits, or against none.
func (s *Service) consumeAll(ctx context.Context, limits []quota.Quota) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		for _, limit := range limits {
			if err := limit.Consume(tx, 1); err != nil {
				return err
			}
		}
		return nil
	})
}

func (s *Service) computeReserveSize() int {
	return s.SMSDailyBudget * reservePercent / 100
}

func (s *Service) buildReserveQuota(name string, limit int) quota.Quota {
	return quota.Quota{
		Key: counterKeyPrefix + "reserve:" + name, WindowStart: clock.TruncateToDay(s.Clock.Now()), Limit: limit, ExceededError: errNoReserveShare,
	}
}
