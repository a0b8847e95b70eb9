package testserver

import (
	"ariya/dev/apiclient"
	"ariya/internal/api"
)

// GetSpraySlug returns the current slug of the event's spray link.
func (f EventFixture) GetSpraySlug() string {
	f.tb.Helper()
	return f.Host.GetSprayConfig(f.Event).PublicSlug
}

// StartSpray starts the checkout of apiclient.BuildSprayInput and leaves it unpaid.
func (f EventFixture) StartSpray(overrides apiclient.JSON) api.Checkout {
	f.tb.Helper()
	return f.Public.StartSpray(f.GetSpraySlug(), overrides)
}

// PaySpray is StartSpray followed by a successful payment.
func (f EventFixture) PaySpray(overrides apiclient.JSON) api.Checkout {
	f.tb.Helper()
	checkout := f.StartSpray(overrides)
	f.PayCheckout(checkout)
	return checkout
}
