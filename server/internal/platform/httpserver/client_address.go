package httpserver

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"net/netip"

	"github.com/gofiber/fiber/v3"
)

const (
	// ipv6SubscriberBits is the prefix that one subscriber holds. The rest of an IPv6 address is theirs to choose.
	ipv6SubscriberBits   = 64
	addressHashByteCount = 16
)

type clientAddressKey struct{}

// GetClientAddress returns the key of every per-address limit: a keyed hash of the request's
// IPv4 address or IPv6 network. No other package sees the address itself.
func GetClientAddress(ctx context.Context) string {
	return ctx.Value(clientAddressKey{}).(string)
}

// newAddressHasher returns the middleware that supplies GetClientAddress.
func newAddressHasher(secret string) fiber.Handler {
	return func(c fiber.Ctx) error {
		mac := hmac.New(sha256.New, []byte(secret))
		mac.Write([]byte("client-address:" + normalizeAddress(c.IP())))
		c.SetContext(context.WithValue(c.Context(), clientAddressKey{}, hex.EncodeToString(mac.Sum(nil)[:addressHashByteCount])))
		return c.Next()
	}
}

func normalizeAddress(clientIP string) string {
	address, err := netip.ParseAddr(clientIP)
	if err != nil {
		return clientIP
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
