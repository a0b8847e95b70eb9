// Package apiclient calls a running server for tests, benchmarks and seed data.
// It reports a failure to its Reporter in place of returning an error.
package apiclient

import (
	"bytes"
	"encoding/json"
	"io"
	"maps"
	"mime/multipart"
	"net/http"
	"net/url"
	"strings"

	"github.com/google/uuid"

	"ariya/internal/platform/clock"
)

// JSON is a request body.
type JSON = map[string]any

// Reporter is the part of testing.TB that the client uses.
type Reporter interface {
	Helper()
	Fatalf(format string, arguments ...any)
}

// Client sends requests with a fixed set of headers. It follows no redirect.
type Client struct {
	reporter   Reporter
	baseURL    string
	httpClient *http.Client
	header     http.Header
	clock      clock.Clock
}

// New creates a client without a session.
func New(reporter Reporter, baseURL string, transport http.RoundTripper) Client {
	httpClient := &http.Client{
		Transport:     transport,
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}
	return Client{reporter: reporter, baseURL: baseURL, httpClient: httpClient, header: http.Header{}, clock: clock.System{}}
}

// WithClock returns a copy of c that schedules its events by serverClock.
func (c Client) WithClock(serverClock clock.Clock) Client {
	c.clock = serverClock
	return c
}

// WithHeader returns a copy of c that also sends the given header.
func (c Client) WithHeader(name, value string) Client {
	c.header = c.header.Clone()
	c.header.Set(name, value)
	return c
}

// WithoutHeader returns a copy of c that omits the given header, also a default one.
func (c Client) WithoutHeader(name string) Client {
	c.header = c.header.Clone()
	c.header[http.CanonicalHeaderKey(name)] = nil
	return c
}

func (c Client) Get(path string) Response {
	c.reporter.Helper()
	return c.Send(http.MethodGet, path, "", nil)
}

func (c Client) Delete(path string) Response {
	c.reporter.Helper()
	return c.Send(http.MethodDelete, path, "", nil)
}

func (c Client) Post(path string, body any) Response {
	c.reporter.Helper()
	return c.SendJSON(http.MethodPost, path, body)
}

func (c Client) Put(path string, body any) Response {
	c.reporter.Helper()
	return c.SendJSON(http.MethodPut, path, body)
}

func (c Client) Patch(path string, body any) Response {
	c.reporter.Helper()
	return c.SendJSON(http.MethodPatch, path, body)
}

// PostForm submits a guest page's form.
func (c Client) PostForm(path string, form url.Values) Response {
	c.reporter.Helper()
	return c.Send(http.MethodPost, path, "application/x-www-form-urlencoded", []byte(form.Encode()))
}

// PostFile uploads content as the multipart field `file`.
func (c Client) PostFile(path, fileName string, content []byte) Response {
	c.reporter.Helper()
	var body bytes.Buffer
	form := multipart.NewWriter(&body)
	part, err := form.CreateFormFile("file", fileName)
	c.checkError(err)
	_, err = part.Write(content)
	c.checkError(err)
	c.checkError(form.Close())
	return c.Send(http.MethodPost, path, form.FormDataContentType(), body.Bytes())
}

// SendJSON sends body as JSON. A nil body sends none.
func (c Client) SendJSON(method, path string, body any) Response {
	c.reporter.Helper()
	if body == nil {
		return c.Send(method, path, "", nil)
	}
	encoded, err := json.Marshal(body)
	c.checkError(err)
	return c.Send(method, path, "application/json", encoded)
}

// Send sends one request to a path or an absolute URL. Each request has a new
// Idempotency-Key unless WithHeader fixed one.
func (c Client) Send(method, path, contentType string, body []byte) Response {
	c.reporter.Helper()
	target := path
	if strings.HasPrefix(path, "/") {
		target = c.baseURL + path
	}
	request, err := http.NewRequest(method, target, bytes.NewReader(body))
	c.checkError(err)
	request.Header.Set("Idempotency-Key", uuid.NewString())
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	maps.Copy(request.Header, c.header)

	response, err := c.httpClient.Do(request)
	c.checkError(err)
	defer response.Body.Close()
	var content []byte
	// A stream has no end; OpenStream reads one.
	if response.Header.Get("Content-Type") != "text/event-stream" {
		content, err = io.ReadAll(response.Body)
		c.checkError(err)
	}
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, reporter: c.reporter, requestLine: method + " " + path}
}

func (c Client) checkError(err error) {
	c.reporter.Helper()
	if err != nil {
		c.reporter.Fatalf("request failed: %v", err)
	}
}
