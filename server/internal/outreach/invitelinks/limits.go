package invitelinks

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/quota"
)

// A hall or a mobile carrier shares one address, so no limit here stops a real guest from getting a pass.
const (
	// maxHourlyAttemptsPerAddress counts one event's unverified replies, refused ones too. Further replies need a code.
	maxHourlyAttemptsPerAddress = 120
	// maxDailySMSPerAddress counts one event's SMS. Further replies are recorded without one.
	maxDailySMSPerAddress = 50
	// maxDailySMSPerHost keeps most of a host's daily SMS for them, however many addresses reply.
	maxDailySMSPerHost = 1000

	counterKeyPrefix = "invite-links:"
	counterRetention = 24 * time.Hour
)

// ErrAddressLimit refuses an unverified reply past maxHourlyAttemptsPerAddress.
var ErrAddressLimit = &apperror.Error{
	Kind: apperror.KindRateLimited, Code: "address_limit",
	Message: fmt.Sprintf("Your network has sent %d replies this hour. Confirm your contact with a code.", maxHourlyAttemptsPerAddress),
}

var errSMSLimit = errors.New("invite link SMS limit reached")

func (s *Service) countAttempt(db *gorm.DB, eventID uuid.UUID, clientAddress string) error {
	return quota.Quota{
		Key:         counterKeyPrefix + "attempts:" + eventID.String() + ":" + clientAddress,
		WindowStart: s.Clock.Now().Truncate(time.Hour), Limit: maxHourlyAttemptsPerAddress, ExceededError: ErrAddressLimit,
	}.Consume(db, 1)
}

// reserveSMS counts one SMS that a reply causes, or returns errSMSLimit.
func (s *Service) reserveSMS(tx *gorm.DB, event events.Event, clientAddress string) error {
	consumeQuota := func(key string, limit int) error {
		return quota.Quota{
			Key: counterKeyPrefix + key, WindowStart: clock.TruncateToDay(s.Clock.Now()), Limit: limit, ExceededError: errSMSLimit,
		}.Consume(tx, 1)
	}
	if err := consumeQuota("sms:"+event.ID.String()+":"+clientAddress, maxDailySMSPerAddress); err != nil {
		return err
	}
	return consumeQuota("host-sms:"+event.HostID.String(), maxDailySMSPerHost)
}

// DeleteExpiredCounters deletes the counters of past windows, whose keys hold client addresses.
func (s *Service) DeleteExpiredCounters(ctx context.Context) error {
	return quota.DeleteCounters(s.DB.WithContext(ctx), counterKeyPrefix, s.Clock.Now().Add(-counterRetention))
}
