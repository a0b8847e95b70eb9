package auth

import (
	"time"

	"ariya/internal/platform/apperror"
	"ariya/internal/platform/clock"
	"ariya/internal/platform/contact"
	"ariya/internal/platform/quota"
	"ariya/internal/platform/text"
)

// A hall or a mobile carrier shares one address, so these limits count only the codes that nobody has entered.
const (
	maxHourlyUnusedCodes = 500
	maxDailyUnusedCodes  = 1000

	counterKeyPrefix = "codes:"
)

// listUnusedCodeQuotas returns the limits of the address that requested code. SMS and email are
// counted apart, so that an outage of one leaves the other.
func listUnusedCodeQuotas(destination contact.Contact, code signInCode) []quota.Quota {
	if code.Requester == ownerRequester {
		return nil
	}
	channel, alternative := "email", "your phone number"
	if destination.Phone != "" {
		channel, alternative = "sms", "email"
	}
	buildQuota := func(period string, windowStart time.Time, limit int) quota.Quota {
		return quota.Quota{
			Key: counterKeyPrefix + "unused:" + channel + ":" + period + ":" + code.Requester, WindowStart: windowStart, Limit: limit,
			ExceededError: apperror.RateLimited(
				"Your network has reached its " + period + " limit of " + text.FormatCount(limit) + " unused codes. Use " + alternative + ", or another network."),
		}
	}
	return []quota.Quota{
		buildQuota("hourly", code.CreatedAt.Truncate(time.Hour), maxHourlyUnusedCodes),
		buildQuota("daily", clock.TruncateToDay(code.CreatedAt), maxDailyUnusedCodes),
	}
}
