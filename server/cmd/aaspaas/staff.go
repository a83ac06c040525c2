package main

import (
	"context"
	"fmt"
	"os"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/staff"
)

// manageStaff runs create-staff or disable-staff. arguments holds the command and an e-mail address.
func manageStaff(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errUsage
	}
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return errDatabaseURLMissing
	}
	db, err := database.Open(ctx, databaseURL, 1)
	if err != nil {
		return err
	}
	defer db.Pool.Close()
	service := staff.Service{DB: db, Clock: clock.System{}}
	command, email := arguments[0], arguments[1]
	if command == "disable-staff" {
		return service.DisableAccount(ctx, email)
	}
	password, err := service.CreateAccount(ctx, email)
	if err != nil {
		return err
	}
	fmt.Fprintf(os.Stderr, "The password of %s, shown only once:\n", email)
	fmt.Println(password)
	return nil
}
