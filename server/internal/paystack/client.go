// Package paystack is the client of Paystack's HTTP API and the verifier of its webhooks.
package paystack

// Client calls Paystack with a secret key.
type Client struct {
	baseURL   string
	secretKey string
}

// NewClient creates a client for the API at baseURL.
func NewClient(baseURL, secretKey string) *Client {
	return &Client{baseURL: baseURL, secretKey: secretKey}
}
