package main

import (
	"bufio"
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"io"
	"math/rand/v2"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
)

// requestTimeout is the app's.
const requestTimeout = 15 * time.Second

// network carries the requests of one kind of phone over shared connections, as a proxy does.
// It counts the HTTP bytes of both directions.
type network struct {
	transport *http.Transport
	byteCount atomic.Int64
}

func newNetwork() *network {
	created := &network{}
	created.transport = &http.Transport{DialContext: created.dialServer, MaxIdleConnsPerHost: 200, ResponseHeaderTimeout: requestTimeout}
	return created
}

// dialServer spreads the connections over loopback addresses, because one has only about 28,000 ports.
func (n *network) dialServer(ctx context.Context, protocol, address string) (net.Conn, error) {
	dialer := net.Dialer{LocalAddr: &net.TCPAddr{IP: net.IPv4(127, 0, 1, 1+rand.N[byte](250))}, KeepAlive: -1}
	connection, err := dialer.DialContext(ctx, protocol, address)
	if err != nil {
		return nil, err
	}
	return countingConnection{connection, &n.byteCount}, nil
}

type countingConnection struct {
	net.Conn
	byteCount *atomic.Int64
}

func (c countingConnection) Read(buffer []byte) (int, error) {
	length, err := c.Conn.Read(buffer)
	c.byteCount.Add(int64(length))
	return length, err
}

func (c countingConnection) Write(buffer []byte) (int, error) {
	length, err := c.Conn.Write(buffer)
	c.byteCount.Add(int64(length))
	return length, err
}

// phone sends one user's requests with the headers of the Android app.
type phone struct {
	userID  uuid.UUID
	network *network
	header  http.Header
}

// newPhone signs a token for the user's seeded session. The phones of one event share an address.
func (g *generator) newPhone(carrier *network, eventID, userID uuid.UUID) phone {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer: "ariya", Audience: jwt.ClaimStrings{"session"}, Subject: userID.String(), ExpiresAt: jwt.NewNumericDate(time.Now().Add(24 * time.Hour)),
	}).SignedString([]byte(g.AuthSecret))
	g.recordError(err)
	return phone{userID: userID, network: carrier, header: http.Header{
		"Accept":          {"application/json, text/plain, */*"},
		"Authorization":   {"Bearer " + token},
		"Content-Type":    {"application/json"},
		"User-Agent":      {"okhttp/4.12.0"},
		"X-Forwarded-For": {net.IPv4(198, 18, eventID[0], eventID[1]).String()}, // RFC 2544 reserves this range for benchmarks.
	}}
}

// sendRequest decodes the response into result. Either body or result can be nil.
func (p phone) sendRequest(method, url string, body, result any) error {
	var content bytes.Buffer
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return err
		}
	}
	if result == nil {
		p = p.withHeader("Accept-Encoding", "gzip") // The transport then leaves the response compressed.
	}
	responseBody, err := p.openResponse(method, url, &content)
	if err != nil {
		return err
	}
	defer responseBody.Close()
	received, err := io.ReadAll(responseBody)
	if err != nil {
		return fmt.Errorf("%s %s: %w", method, url, err)
	}
	if result == nil {
		return nil
	}
	return json.Unmarshal(received, result)
}

func (p phone) withHeader(name, value string) phone {
	p.header = p.header.Clone()
	p.header.Set(name, value)
	return p
}

func (p phone) openResponse(method, url string, body io.Reader) (io.ReadCloser, error) {
	request, err := http.NewRequest(method, url, body)
	if err != nil {
		return nil, err
	}
	request.Header = p.header
	response, err := p.network.transport.RoundTrip(request)
	if err != nil {
		return nil, fmt.Errorf("%s %s: %w", method, url, err)
	}
	if response.StatusCode/100 == 2 {
		return response.Body, nil
	}
	defer response.Body.Close()
	return nil, fmt.Errorf("%s %s: status %d", method, url, response.StatusCode)
}

// openStream returns after the first event, which it skips, and then passes each later one to handleEvent.
// The end of a stream is an error, because no phone leaves during a level.
func (g *generator) openStream(viewer phone, url string, handleEvent func(name string, data []byte) error) error {
	body, err := viewer.openResponse(http.MethodGet, url, nil)
	if err != nil {
		return err
	}
	lines := bufio.NewScanner(body)
	if _, _, err := readEvent(lines); err != nil {
		return fmt.Errorf("open stream %s: %w", url, err)
	}
	go func() {
		defer body.Close()
		name, data, err := readEvent(lines)
		for ; err == nil; name, data, err = readEvent(lines) {
			g.recordError(handleEvent(name, data))
		}
		g.recordError(fmt.Errorf("read stream %s: %w", url, err))
	}()
	return nil
}

// readEvent returns data that is valid until its next call.
func readEvent(lines *bufio.Scanner) (name string, data []byte, err error) {
	for lines.Scan() {
		if text, isName := bytes.CutPrefix(lines.Bytes(), []byte("event: ")); isName {
			name = string(text)
		} else if data, isData := bytes.CutPrefix(lines.Bytes(), []byte("data: ")); isData {
			return name, data, nil
		}
	}
	return "", nil, cmp.Or(lines.Err(), io.EOF)
}
