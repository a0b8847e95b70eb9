package testserver

import (
	"net/http"

	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// ReadFormCheckout returns the checkout to which the response of a guest form redirects.
func (s *Server) ReadFormCheckout(response apiclient.Response) api.Checkout {
	s.tb.Helper()
	require.Equal(s.tb, http.StatusSeeOther, response.Status)
	checkout := api.Checkout{CheckoutURL: response.Header.Get("Location")}
	require.NoError(s.tb, s.DB.Raw("SELECT id FROM payments WHERE checkout_url = ?", checkout.CheckoutURL).Row().Scan(&checkout.PaymentID))
	return checkout
}

// PayPledge pays amountKobo through the personal link of pledge.
func (s *Server) PayPledge(pledge api.Pledge, amountKobo int64) api.Checkout {
	s.tb.Helper()
	checkout := s.ReadFormCheckout(s.Public.PostPledgePayment(pledge, amountKobo))
	s.PayCheckout(checkout)
	return checkout
}
