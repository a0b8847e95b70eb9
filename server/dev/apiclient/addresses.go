package apiclient

import "fmt"

// BuildAddress returns the address of caller number index, in the IPv6 range for documentation.
func BuildAddress(index int) string {
	return fmt.Sprintf("2001:db8:%x:%x::1", index>>16, index&0xffff)
}

// WithAddress returns a copy of c whose requests name clientAddress as their caller, as a proxy on loopback does.
func (c Client) WithAddress(clientAddress string) Client {
	return c.WithHeader("X-Forwarded-For", clientAddress)
}
