package devapi

import (
	"context"
	"net/http"
	"sync"

	"aaspaas/internal/app"
)

const testStaffEmail = "staff@aaspaas.test"

// newStaffLoginRoute returns a route that lists the staff test login. Its first call creates the account,
// with a password that lasts until the server restarts.
func newStaffLoginRoute(server *app.App) func(*http.Request) (any, error) {
	getPassword := sync.OnceValues(func() (string, error) {
		return server.Staff.CreateAccount(context.Background(), testStaffEmail)
	})
	return func(*http.Request) (any, error) {
		password, err := getPassword()
		return map[string]string{"url": "http://" + server.Config.BackofficeAddress, "email": testStaffEmail, "password": password}, err
	}
}
