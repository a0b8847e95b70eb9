package app_test

import (
	"cmp"
	"context"
	"io"
	"net"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"ariya/dev/localservices"
)

// startRedisProxy returns a REDIS_URL, and a function that makes it behave as a stopped Redis.
// The Redis behind it keeps serving other tests.
func startRedisProxy(t *testing.T) (redisURL string, stopRedis func()) {
	addresses, err := localservices.FindAddresses(t.Context())
	require.NoError(t, err)
	upstreamURL, err := url.Parse(addresses.RedisURL)
	require.NoError(t, err)
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, stopRedis := context.WithCancel(t.Context())
	context.AfterFunc(ctx, func() { listener.Close() })
	go func() {
		for {
			connection, err := listener.Accept()
			if err != nil {
				return
			}
			go forwardConnection(ctx, connection, net.JoinHostPort(upstreamURL.Hostname(), cmp.Or(upstreamURL.Port(), "6379")))
		}
	}()

	proxyURL := *upstreamURL
	proxyURL.Host = listener.Addr().String()
	return proxyURL.String(), stopRedis
}

func forwardConnection(ctx context.Context, connection net.Conn, upstreamAddress string) {
	context.AfterFunc(ctx, func() { connection.Close() })
	upstream, err := net.Dial("tcp", upstreamAddress)
	if err != nil {
		return
	}
	defer upstream.Close()
	go func() { _, _ = io.Copy(connection, upstream) }()
	_, _ = io.Copy(upstream, connection)
}
