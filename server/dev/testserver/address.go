package testserver

import (
	"fmt"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// ReserveAddress returns a loopback address on which nothing listens. Until the test ends, a bound
// socket keeps the kernel from assigning its port to another test, and SO_REUSEADDR lets a server
// that names the port listen on it, also after a restart.
func ReserveAddress(tb testing.TB) string {
	tb.Helper()
	socket, err := syscall.Socket(syscall.AF_INET, syscall.SOCK_STREAM, 0)
	require.NoError(tb, err)
	syscall.CloseOnExec(socket)
	tb.Cleanup(func() { assert.NoError(tb, syscall.Close(socket)) })

	require.NoError(tb, syscall.SetsockoptInt(socket, syscall.SOL_SOCKET, syscall.SO_REUSEADDR, 1))
	// macOS shares a port only between different addresses, so this socket takes the wildcard.
	require.NoError(tb, syscall.Bind(socket, &syscall.SockaddrInet4{}))
	address, err := syscall.Getsockname(socket)
	require.NoError(tb, err)
	return fmt.Sprintf("127.0.0.1:%d", address.(*syscall.SockaddrInet4).Port)
}
