package testserver

import (
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/dev/fakepaystack"
	"ariya/internal/api"
)

// PayCheckout pays at the fake Paystack and returns once the server has answered the webhook.
func (s *Server) PayCheckout(checkout api.Checkout, overrides ...func(*fakepaystack.Transaction)) {
	s.tb.Helper()
	require.NoError(s.tb, s.Paystack.PayCheckout(checkout.CheckoutURL, overrides...))
}

// GetPayment polls a checkout's payment as its payer does.
func (s *Server) GetPayment(checkout api.Checkout) api.Payment {
	s.tb.Helper()
	return apiclient.Decode[api.Payment](s.Public.Get("/payments/" + checkout.PaymentID.String()))
}

// WaitForRefunds waits until the fake Paystack has received refundCount refunds of a checkout, and returns them.
func (s *Server) WaitForRefunds(checkout api.Checkout, refundCount int) []fakepaystack.Refund {
	s.tb.Helper()
	s.WaitUntil("Paystack receives the refunds", func() bool {
		return len(s.Paystack.ListRefunds(checkout.CheckoutURL)) >= refundCount
	})
	return s.Paystack.ListRefunds(checkout.CheckoutURL)
}
