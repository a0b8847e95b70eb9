// Package fakepaystack is an HTTP server that follows Paystack's documented contract.
package fakepaystack

import (
	"net/http"

	"ariya/internal/clock"
)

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
	options Options
}

// NewServer creates the fake.
func NewServer(options Options) *Server {
	return &Server{ServeMux: http.NewServeMux(), options: options}
}

// Close stops the delivery of delayed webhooks.
func (s *Server) Close() {}
