package httpserver

import (
	"context"
	"net/netip"
)

// ipv6SubscriberBits is the prefix that one subscriber holds. The rest of an IPv6 address is theirs to choose.
const ipv6SubscriberBits = 64

type clientIPKey struct{}

// GetClientAddress returns the key of a per-address limit: the request's IPv4 address, or its IPv6 network.
func GetClientAddress(ctx context.Context) string {
	clientIP := ctx.Value(clientIPKey{}).(string)
	address, err := netip.ParseAddr(clientIP)
	if err != nil || address.Unmap().Is4() {
		return clientIP
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}
