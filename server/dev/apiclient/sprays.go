package apiclient

import (
	"maps"

	"ariya/internal/api"
)

// BuildSprayInput returns a spray of ₦1,000 from Tola, with overrides applied.
func BuildSprayInput(publicSlug string, overrides JSON) JSON {
	input := JSON{"publicSlug": publicSlug, "amountKobo": 100_000, "displayName": "Tola"}
	maps.Copy(input, overrides)
	return input
}

// StartSpray starts the checkout of BuildSprayInput.
func (c Client) StartSpray(publicSlug string, overrides JSON) api.Checkout {
	c.reporter.Helper()
	return Decode[api.Checkout](c.Post("/sprays", BuildSprayInput(publicSlug, overrides)))
}

// GetSprayConfig returns the spray settings and links of event.
func (a Account) GetSprayConfig(event api.Event) api.SprayConfig {
	a.reporter.Helper()
	return Decode[api.SprayConfig](a.Get(BuildEventPath(event, "/spray-config")))
}

// UpdateSprayConfig changes the spray settings of event.
func (a Account) UpdateSprayConfig(event api.Event, changes JSON) api.SprayConfig {
	a.reporter.Helper()
	return Decode[api.SprayConfig](a.Patch(BuildEventPath(event, "/spray-config"), changes))
}

// ReplaceSprayLink revokes one link of event and returns the settings with its replacement.
func (a Account) ReplaceSprayLink(event api.Event, link api.SprayLink) api.SprayConfig {
	a.reporter.Helper()
	return Decode[api.SprayConfig](a.Post(BuildEventPath(event, "/spray-config/replace-link"), JSON{"link": link}))
}
