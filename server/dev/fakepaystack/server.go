// Package fakepaystack is an HTTP server that follows Paystack's documented contract.
package fakepaystack

import (
	"context"
	"encoding/json"
	"net/http"
	"sync"
	"sync/atomic"
	"time"

	"ariya/internal/platform/clock"
)

// JSON is an object in a response or a webhook.
type JSON = map[string]any

// Options configures a Server.
type Options struct {
	// BaseURL is where the handler is mounted. Checkout URLs start with it.
	BaseURL    string
	SecretKey  string
	WebhookURL string
	Clock      clock.Clock
}

// Server holds the fake's state.
type Server struct {
	*http.ServeMux
	options       Options
	webhookClient *http.Client
	// lifetime ends with Close.
	lifetime context.Context
	cancel   context.CancelFunc
	lastID   atomic.Int64
	// responseDelays maps a route to the action of DelayResponse.
	responseDelays sync.Map

	// mutex guards every field below. It is never held while a webhook is delivered.
	mutex         sync.Mutex
	faults        map[string][]Fault
	requestCounts map[string]int
	webhooks      webhookState
	transactions  map[string]*Transaction
	// paidTransactions is in order of payment.
	paidTransactions []*Transaction
	refunds          []*Refund
	refundDelay      time.Duration
	wallet           walletState
	customers        []customer
	accounts         []*DedicatedAccount
}

// response is the status and JSON body that an API route returns.
type response struct {
	status int
	body   JSON
}

// NewServer creates the fake.
func NewServer(options Options) *Server {
	s := &Server{
		ServeMux:      http.NewServeMux(),
		options:       options,
		webhookClient: &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: 256}},
		faults:        map[string][]Fault{},
		requestCounts: map[string]int{},
		transactions:  map[string]*Transaction{},
	}
	s.lifetime, s.cancel = context.WithCancel(context.Background())
	// The development database outlives this process, so ids must not repeat after a restart.
	s.lastID.Store(time.Now().UnixMilli())
	s.registerTransactionRoutes()
	s.registerCheckoutRoutes()
	s.registerRefundRoutes()
	s.registerWalletRoutes()
	s.registerAccountRoutes()
	return s
}

// Close stops the delivery of webhooks and releases stalled requests.
func (s *Server) Close() {
	s.cancel()
	s.webhookClient.CloseIdleConnections()
}

// registerAPIRoute adds a route that requires the secret key and obeys InjectFault.
// handle runs with the mutex held.
func (s *Server) registerAPIRoute(pattern string, handle func(request *http.Request) response) {
	s.requestCounts[pattern] = 0
	runHandler := func(request *http.Request) response {
		s.mutex.Lock()
		defer s.mutex.Unlock()
		return handle(request)
	}
	s.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Authorization") != "Bearer "+s.options.SecretKey {
			writeResponse(writer, buildError(http.StatusUnauthorized, "invalid_Key", "Invalid key"))
			return
		}
		fault := s.takeFault(pattern)
		if fault == FaultNone {
			result := runHandler(request)
			if action, isSet := s.responseDelays.LoadAndDelete(pattern); isSet {
				action.(func())()
			}
			writeResponse(writer, result)
			return
		}
		if fault == FaultLostResponse || fault == FaultTimeout {
			runHandler(request)
		}
		s.writeFault(writer, request, fault)
	})
}

func (s *Server) generateID() int64 {
	return s.lastID.Add(1)
}

// runLater runs action after delay in real time, unless the server is closed first.
func (s *Server) runLater(delay time.Duration, action func()) {
	go func() {
		select {
		case <-time.After(delay):
			action()
		case <-s.lifetime.Done():
		}
	}()
}

func buildSuccess(message string, data any) response {
	return response{http.StatusOK, JSON{"status": true, "message": message, "data": data}}
}

func buildError(status int, code, message string) response {
	return response{status, JSON{"status": false, "message": message, "type": "validation_error", "code": code}}
}

func writeResponse(writer http.ResponseWriter, result response) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(result.status)
	_ = json.NewEncoder(writer).Encode(result.body)
}
