package auth

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"ariya/internal/platform/apperror"
)

const (
	codeLifetime       = 10 * time.Minute
	maxFailuresPerCode = 5

	// These limits apply to one destination and one requester.
	minCodeInterval   = 30 * time.Second
	maxCodesPerHour   = 5
	maxFailuresPerDay = 20

	// These ceilings apply to one destination over all requesters. They do not refuse a trusted one.
	hourlyCodeCeiling   = 20
	dailyFailureCeiling = 100

	failureWindow = 24 * time.Hour
	// trustPeriod is how long a used code makes its requester trusted.
	trustPeriod = 30 * 24 * time.Hour

	// ownerRequester is the requester of a signed-in user's own contacts. Any other requester is a client address.
	ownerRequester = "owner"
)

var (
	errWrongCode       = apperror.InvalidField("code", "That code isn’t right. Check it and try again.")
	errExpiredCode     = apperror.InvalidField("code", "That code has expired. Ask for a new one.")
	errCodeLocked      = apperror.RateLimited("That’s 5 wrong tries. Ask for a new code.")
	errCodeJustSent    = apperror.RateLimited("We just sent you a code. Wait 30 seconds before asking for another.")
	errTooManyCodes    = apperror.RateLimited("You can ask for 5 codes an hour. Please try again later.")
	errTooManyFailures = apperror.RateLimited("That’s 20 wrong codes today. Try again tomorrow, or on another network.")
	errCodeCeiling     = apperror.RateLimited("You’ve been sent 20 codes this hour. Try later, or on a network where you’ve signed in before.")
	errFailureCeiling  = apperror.RateLimited("That’s 100 wrong codes today. Try tomorrow, or on a network where you’ve signed in before.")
)

type signInCode struct {
	ID           uuid.UUID
	Destination  string
	Requester    string
	CodeHash     []byte
	FailureCount int
	// FailedRequesters has an element for each failure.
	FailedRequesters []string `gorm:"serializer:json"`
	IsUsed           bool
	CreatedAt        time.Time
}

func (c signInCode) countFailuresBy(requester string) (failureCount int) {
	for _, failedRequester := range c.FailedRequesters {
		if failedRequester == requester {
			failureCount++
		}
	}
	return failureCount
}

// codeHistory decides what one requester may do with one destination.
type codeHistory struct {
	// codes are those of all requesters, newest first.
	codes     []signInCode
	requester string
	now       time.Time
}

func (h codeHistory) isOwn(code signInCode) bool {
	return code.Requester == h.requester
}

// isTrusted reports whether the requester has proved before that the destination is theirs.
func (h codeHistory) isTrusted() bool {
	return h.requester == ownerRequester || slices.ContainsFunc(h.codes, func(code signInCode) bool { return code.IsUsed && h.isOwn(code) })
}

func (h codeHistory) listCodesWithin(period time.Duration) []signInCode {
	return slices.DeleteFunc(slices.Clone(h.codes), func(code signInCode) bool { return h.now.Sub(code.CreatedAt) >= period })
}

func (h codeHistory) checkFailureLimits() error {
	var ownCount, totalCount int
	for _, code := range h.listCodesWithin(failureWindow) {
		ownCount += code.countFailuresBy(h.requester)
		totalCount += code.FailureCount
	}
	switch {
	case ownCount >= maxFailuresPerDay:
		return errTooManyFailures
	case totalCount >= dailyFailureCeiling && !h.isTrusted():
		return errFailureCeiling
	}
	return nil
}

func (h codeHistory) checkSendRate() error {
	hourCodes := h.listCodesWithin(time.Hour)
	ownCodes := slices.DeleteFunc(slices.Clone(hourCodes), func(code signInCode) bool { return !h.isOwn(code) })
	switch {
	case slices.ContainsFunc(h.listCodesWithin(minCodeInterval), h.isOwn):
		return errCodeJustSent
	case len(ownCodes) >= maxCodesPerHour:
		return errTooManyCodes
	case len(hourCodes) >= hourlyCodeCeiling && !h.isTrusted():
		return errCodeCeiling
	}
	return nil
}

// listCandidates returns the codes that an attempt is compared with: the requester's newest, which
// a stranger's request therefore does not replace, and the newest of all, for a phone that changed networks.
func (h codeHistory) listCandidates() ([]signInCode, error) {
	var candidates []signInCode
	var attemptError error = errExpiredCode
	ownIndex := slices.IndexFunc(h.codes, h.isOwn)
	for index, code := range h.listCodesWithin(codeLifetime) {
		if index != 0 && index != ownIndex {
			continue
		}
		if attemptError = code.checkAttempt(); attemptError == nil {
			candidates = append(candidates, code)
		}
	}
	if len(candidates) == 0 {
		return nil, attemptError
	}
	return candidates, nil
}

func (c signInCode) checkAttempt() error {
	switch {
	case c.IsUsed:
		return errExpiredCode
	case c.FailureCount >= maxFailuresPerCode:
		return errCodeLocked
	}
	return nil
}
