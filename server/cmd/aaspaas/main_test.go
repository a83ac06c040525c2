package main

import (
	"os"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"

	"aaspaas/internal/config"
)

func TestOperationsPageListsEverySetting(t *testing.T) {
	page, err := os.ReadFile("../../../docs/operations.md")
	if err != nil {
		t.Fatal(err)
	}
	settings, err := env.GetFieldParams(&struct {
		Config  config.Config
		Vendors vendors
	}{})
	if err != nil || len(settings) == 0 {
		t.Fatalf("found %d settings, error = %v", len(settings), err)
	}

	for _, setting := range settings {
		if !strings.Contains(string(page), "`"+setting.Key+"`") {
			t.Errorf("docs/operations.md does not list %s", setting.Key)
		}
	}
}
