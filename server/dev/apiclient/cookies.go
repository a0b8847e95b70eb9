package apiclient

import "strings"

// WithCookies returns a copy of c that sends the cookies that response set, as a browser would.
func (c Client) WithCookies(response Response) Client {
	var pairs []string
	for _, cookie := range response.Header.Values("Set-Cookie") {
		pair, _, _ := strings.Cut(cookie, ";")
		pairs = append(pairs, pair)
	}
	return c.WithHeader("Cookie", strings.Join(pairs, "; "))
}
