// Package devconfig holds the local defaults of the dev server and the tests.
package devconfig

import (
	"maps"
	"os"

	"github.com/caarlos0/env/v11"

	"aaspaas/internal/config"
)

// Load returns the settings from the local defaults, then the environment, then overrides.
func Load(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL":    "postgres://127.0.0.1:5432/aaspaas_dev?sslmode=disable",
		"REDIS_URL":       "redis://127.0.0.1:6379",
		"PUBLIC_URL":      "http://127.0.0.1:8080",
		"METRICS_ADDRESS": "127.0.0.1:0",
		"TOKEN_KEY":       "development-only-token-key-000000",
		"DATA_KEY":        "development-only-data-key-0000000",
		// One machine signs in many test users and runs benchmarks.
		"OTPS_PER_ADDRESS_PER_HOUR":       "1000000",
		"REQUESTS_PER_ADDRESS_PER_MINUTE": "10000000",
		"REQUESTS_PER_USER_PER_MINUTE":    "10000000",
	}
	maps.Copy(environment, env.ToMap(os.Environ()))
	maps.Copy(environment, overrides)
	return config.Load(environment)
}
