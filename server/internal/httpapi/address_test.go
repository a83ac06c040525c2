package httpapi

import (
	"net/http"
	"net/netip"
	"testing"
)

func TestFindClientAddress(t *testing.T) {
	trustedProxies := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	cases := []struct{ name, peer, forwardedFor, expected string }{
		{"an untrusted peer cannot choose its address", "203.0.113.5:1", "198.51.100.1", "203.0.113.5"},
		{"a trusted proxy names the client", "192.0.2.1:1", "198.51.100.1", "198.51.100.1"},
		{"entries that the client wrote are ignored", "192.0.2.1:1", "203.0.113.9, 198.51.100.1, 192.0.2.2", "198.51.100.1"},
		{"an IPv6 subscriber is one key", "[2001:db8::7]:1", "", "2001:db8::/64"},
	}
	for _, row := range cases {
		t.Run(row.name, func(t *testing.T) {
			request := &http.Request{RemoteAddr: row.peer, Header: http.Header{"X-Forwarded-For": {row.forwardedFor}}}

			if address := findClientAddress(request, trustedProxies); address != row.expected {
				t.Errorf("address = %s; expected %s", address, row.expected)
			}
		})
	}
}
