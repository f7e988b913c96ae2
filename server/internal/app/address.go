package app

import (
	"bytes"
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// ipv6ClientBits is the prefix length that one subscriber controls.
const ipv6ClientBits = 64

// getClientNetwork returns the subject of per-address rate limits. It reads X-Forwarded-For from the right and
// stops at the first address outside trustedProxies; Fiber's own IP() takes the leftmost, which the client writes.
func getClientNetwork(c *fiber.Ctx, trustedProxies []netip.Prefix) netip.Prefix {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	forwardedFor := bytes.Join(c.Request().Header.PeekAll(fiber.HeaderXForwardedFor), []byte(","))
	for _, hop := range slices.Backward(strings.Split(string(forwardedFor), ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		address = hopAddress.Unmap()
	}
	return netip.PrefixFrom(address, min(address.BitLen(), ipv6ClientBits)).Masked()
}
