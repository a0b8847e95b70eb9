// Package paystack is the client of Paystack's HTTP API and the verifier of its webhooks.
package paystack

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"strings"
	"time"

	"ariya/internal/platform/config"
)

const (
	// Currency is the only currency that Ariya charges and pays out.
	Currency = "NGN"

	// requestTimeout leaves a handler time to record the failure before its own deadline.
	requestTimeout     = 10 * time.Second
	maxResponseBytes   = 8 << 20
	maxIdleConnections = 64
)

// Client calls Paystack with a secret key.
type Client struct {
	// ObserveCall receives the endpoint and the HTTP status of each call. The status is 0 without a response.
	ObserveCall func(endpoint string, status int)

	baseURL    string
	secretKey  string
	pacer      *Pacer
	httpClient *http.Client
}

// NewClient creates a client for the API at baseURL. pacer may be nil.
func NewClient(baseURL, secretKey string, pacer *Pacer) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnections
	return &Client{
		ObserveCall: func(string, int) {},
		baseURL:     strings.TrimSuffix(baseURL, "/"),
		secretKey:   secretKey,
		pacer:       pacer,
		httpClient:  &http.Client{Transport: transport, Timeout: requestTimeout},
	}
}

// GetDomain returns the mode of the secret key as Paystack names it: "test" or "live".
func (c *Client) GetDomain() string {
	if config.IsPaystackTestKey(c.secretKey) {
		return "test"
	}
	return "live"
}

// envelope is the body of a successful response.
type envelope[Data any] struct {
	Data Data `json:"data"`
	Meta struct {
		PageCount LenientInt `json:"pageCount"`
		// Next is the cursor of the next page, and empty on the last one.
		Next string `json:"next"`
	} `json:"meta"`
}

// sendRequest calls path, which may have a query. A nil body sends none.
// The error is an *APIError only when Paystack answered with its JSON error envelope.
func sendRequest[Data any](ctx context.Context, c *Client, method, path string, body any) (envelope[Data], error) {
	request, err := c.buildRequest(ctx, method, path, body)
	if err != nil {
		return envelope[Data]{}, err
	}
	target := findEndpoint(method, path)
	if err := c.pacer.admitRequest(ctx, target); err != nil {
		return envelope[Data]{}, fmt.Errorf("call %s: %w", target, err)
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		c.ObserveCall(string(target), 0)
		// The URL can hold an account number, which must not reach the log.
		if urlError, ok := errors.AsType[*url.Error](err); ok {
			err = urlError.Err
		}
		return envelope[Data]{}, fmt.Errorf("call Paystack: %w", err)
	}
	defer response.Body.Close()
	c.ObserveCall(string(target), response.StatusCode)
	c.pacer.recordResponse(ctx, target, response)
	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return envelope[Data]{}, fmt.Errorf("read Paystack response: %w", err)
	}
	return decodeResponse[Data](response.StatusCode, content)
}

func (c *Client) buildRequest(ctx context.Context, method, path string, body any) (*http.Request, error) {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return nil, err
		}
	}
	request, err := http.NewRequestWithContext(ctx, method, c.baseURL+path, &content)
	if err != nil {
		return nil, err
	}
	request.Header.Set("Authorization", "Bearer "+c.secretKey)
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("User-Agent", "Ariya")
	return request, nil
}

func decodeResponse[Data any](statusCode int, content []byte) (envelope[Data], error) {
	var result envelope[Data]
	var outcome struct {
		Status  *bool  `json:"status"`
		Code    string `json:"code"`
		Message string `json:"message"`
	}
	if err := json.Unmarshal(content, &outcome); err != nil {
		return result, fmt.Errorf("decode Paystack response with status %d: %w", statusCode, err)
	}
	if outcome.Status == nil {
		return result, fmt.Errorf("response with status %d is not a Paystack envelope", statusCode)
	}
	if !*outcome.Status || statusCode >= http.StatusMultipleChoices {
		return result, &APIError{StatusCode: statusCode, Code: outcome.Code, Message: outcome.Message}
	}
	if err := json.Unmarshal(content, &result); err != nil {
		return result, fmt.Errorf("decode Paystack response: %w", err)
	}
	return result, nil
}
