// Package integration tests the server through HTTP, on real PostgreSQL and Redis.
// Each test has its own database, clock and Redis namespace.
package integration
