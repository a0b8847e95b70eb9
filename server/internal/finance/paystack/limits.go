package paystack

import (
	"cmp"
	"net/http"
	"strconv"
	"strings"
	"time"
)

const (
	// CheckoutLimitFactor times CHECKOUTS_PER_MINUTE is the limit of all events together: by default, Paystack's 1,200.
	CheckoutLimitFactor = 2
	// defaultPause follows a 429 that names no delay.
	defaultPause = 5 * time.Second
	maxPause     = time.Minute
)

// endpoint names the requests that share one rate limit.
type endpoint string

const (
	endpointInitialize endpoint = "POST /transaction/initialize"
	endpointVerify     endpoint = "GET /transaction/verify"
	endpointResolve    endpoint = "GET /bank/resolve"
	endpointTransfer   endpoint = "POST /transfer"
)

// findEndpoint groups the routes that have no limit of their own by method and first path segment.
func findEndpoint(method, path string) endpoint {
	for _, candidate := range []endpoint{endpointInitialize, endpointVerify, endpointResolve} {
		if strings.HasPrefix(method+" "+path, string(candidate)) {
			return candidate
		}
	}
	path, _, _ = strings.Cut(path, "?")
	resource, _, _ := strings.Cut(strings.TrimPrefix(path, "/"), "/")
	return endpoint(method + " /" + resource)
}

// getLimit returns the requests a minute that Paystack allows in live mode.
func (e endpoint) getLimit(checkoutsPerMinute int) int {
	switch e {
	case endpointInitialize:
		return CheckoutLimitFactor * checkoutsPerMinute
	case endpointVerify:
		return 3000
	case endpointResolve:
		return 1500
	case endpointTransfer:
		return 900
	default:
		return 600
	}
}

// computePause returns how long to send nothing after a 429 with header.
func (e endpoint) computePause(header http.Header) time.Duration {
	if seconds, err := strconv.Atoi(cmp.Or(header.Get("X-Ratelimit-Reset"), header.Get("Retry-After"))); err == nil {
		return min(time.Duration(seconds)*time.Second, maxPause)
	}
	if e == endpointInitialize {
		return 0 // Only a payer retries a checkout, and a guessed pause would refuse every event's payers.
	}
	return defaultPause
}
