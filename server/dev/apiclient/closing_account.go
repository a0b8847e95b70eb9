package apiclient

import "ariya/internal/api"

// SignClosingAccountURL returns a link to the closing account of event.
func (c Client) SignClosingAccountURL(event api.Event) string {
	c.reporter.Helper()
	return Decode[api.ClosingAccountLink](c.Post(BuildEventPath(event, "/closing-account/print-link"), nil)).URL
}
