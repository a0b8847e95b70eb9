package fakepaystack

import (
	"fmt"
	"io"
	"net/http"
)

// Fault is a way in which one API request fails.
type Fault string

// The faults. Only FaultLostResponse and FaultTimeout let the request take effect.
const (
	FaultNone Fault = ""
	// FaultLostResponse closes the connection at once, so a test need not wait for the client's timeout.
	FaultLostResponse Fault = "lost response"
	// FaultTimeout sends nothing until the client disconnects.
	FaultTimeout       Fault = "timeout"
	FaultHTMLForbidden Fault = "HTML 403"
	FaultHTMLNotFound  Fault = "HTML 404"
	FaultRateLimited   Fault = "429"
	// FaultRateLimitedFor30Seconds has the reset header that FaultRateLimited lacks.
	FaultRateLimitedFor30Seconds Fault = "429 with reset"
	FaultInvalidAmount           Fault = "invalid amount"
	// FaultFeatureDisabled is the answer for a feature that Paystack has not enabled for the business.
	FaultFeatureDisabled Fault = "feature disabled"
	FaultServerError     Fault = "500"
)

// InjectFault makes the next requests to route fail, one for each fault.
// route is a registered pattern, such as "POST /transaction/initialize".
func (s *Server) InjectFault(route string, faults ...Fault) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireRoute(route)
	s.faults[route] = append(s.faults[route], faults...)
}

// DelayResponse runs action between building the next response of route and sending it, so that response is stale.
func (s *Server) DelayResponse(route string, action func()) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireRoute(route)
	s.responseDelays.Store(route, action)
}

// CountRequests returns the number of authenticated requests to route.
func (s *Server) CountRequests(route string) int {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requireRoute(route)
	return s.requestCounts[route]
}

// requireRoute keeps a test with a mistyped route from passing.
func (s *Server) requireRoute(route string) {
	if _, isRegistered := s.requestCounts[route]; !isRegistered {
		panic(fmt.Sprintf("route %q is not registered", route))
	}
}

func (s *Server) takeFault(route string) Fault {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.requestCounts[route]++
	faults := s.faults[route]
	if len(faults) == 0 {
		return FaultNone
	}
	s.faults[route] = faults[1:]
	return faults[0]
}

func (s *Server) writeFault(writer http.ResponseWriter, request *http.Request, fault Fault) {
	switch fault {
	case FaultLostResponse:
		// A truncated body, because Go's HTTP client would repeat a GET that received no byte.
		writer.Header().Set("Content-Length", "100")
		_, _ = io.WriteString(writer, "{")
	case FaultTimeout:
		select {
		case <-request.Context().Done():
		case <-s.lifetime.Done():
		}
	case FaultHTMLForbidden:
		writeHTMLError(writer, http.StatusForbidden)
	case FaultHTMLNotFound:
		writeHTMLError(writer, http.StatusNotFound)
	case FaultFeatureDisabled:
		writeResponse(writer, buildError(http.StatusForbidden, "", "This feature is not available for your business"))
	case FaultInvalidAmount:
		writeResponse(writer, buildError(http.StatusBadRequest, "invalid_amount", "Invalid Amount Sent"))
	case FaultRateLimitedFor30Seconds:
		writer.Header().Set("X-Ratelimit-Reset", "30")
		fallthrough
	case FaultRateLimited:
		writeResponse(writer, buildError(http.StatusTooManyRequests, "rate_limited", "Rate limit exceeded"))
	default:
		writeResponse(writer, buildError(http.StatusInternalServerError, "unknown", "An error occurred"))
	}
}

func writeHTMLError(writer http.ResponseWriter, status int) {
	writer.Header().Set("Content-Type", "text/html")
	writer.WriteHeader(status)
	_, _ = fmt.Fprintf(writer, "<!doctype html><title>%s</title>", http.StatusText(status))
}
