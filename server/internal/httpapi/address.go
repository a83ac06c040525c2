package httpapi

import (
	"net/http"
	"net/netip"
	"slices"
	"strings"
)

// ipv6SubscriberBits is the prefix that a carrier gives one subscriber, who can use any address in it.
const ipv6SubscriberBits = 64

// findClientAddress returns the key under which the sender of r is rate-limited.
// It reads X-Forwarded-For from the right, and only as far as trustedProxies wrote it.
func findClientAddress(r *http.Request, trustedProxies []netip.Prefix) string {
	peer, _ := netip.ParseAddrPort(r.RemoteAddr) // net/http sets RemoteAddr.
	client := peer.Addr().Unmap()
	for _, hop := range slices.Backward(strings.Split(strings.Join(r.Header.Values("X-Forwarded-For"), ","), ",")) {
		isTrusted := slices.ContainsFunc(trustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(client) })
		forwarded, err := netip.ParseAddr(strings.TrimSpace(hop))
		if !isTrusted || err != nil {
			break
		}
		client = forwarded.Unmap()
	}
	if client.Is6() {
		return netip.PrefixFrom(client, ipv6SubscriberBits).Masked().String()
	}
	return client.String()
}
