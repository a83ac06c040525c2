// Package config reads the settings of the server from environment variables.
package config

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
)

const (
	minKeyLength     = 32
	minSweepInterval = 2 * time.Second
)

// Config holds the settings that every entry point needs. docs/operations.md describes each.
type Config struct {
	DatabaseURL            string `env:"DATABASE_URL,notEmpty"`
	DatabaseMaxConnections int32  `env:"DATABASE_MAX_CONNECTIONS" envDefault:"20"`
	RedisURL               string `env:"REDIS_URL,notEmpty"`
	RedisNamespace         string `env:"REDIS_NAMESPACE" envDefault:"aaspaas"`

	RunAPI    bool `env:"RUN_API" envDefault:"true"`
	RunWorker bool `env:"RUN_WORKER" envDefault:"true"`
	// SweepInterval is how soon due work starts, and how soon a lost or failed task runs again.
	SweepInterval time.Duration `env:"SWEEP_INTERVAL" envDefault:"1m"`

	APIAddress        string `env:"API_ADDRESS" envDefault:"127.0.0.1:8080"`
	BackofficeAddress string `env:"BACKOFFICE_ADDRESS" envDefault:"127.0.0.1:8090"`
	MetricsAddress    string `env:"METRICS_ADDRESS" envDefault:"127.0.0.1:9464"`
	PublicURL         string `env:"PUBLIC_URL,notEmpty"`

	// TokenKey signs sessions and codes. Replacing it signs everyone out.
	TokenKey string `env:"TOKEN_KEY,notEmpty"`
	// DataKey protects stored data. Replacing it makes that data unreadable.
	DataKey string `env:"DATA_KEY,notEmpty"`

	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`

	OtpsPerAddressPerHour       int `env:"OTPS_PER_ADDRESS_PER_HOUR" envDefault:"600"`
	RequestsPerAddressPerMinute int `env:"REQUESTS_PER_ADDRESS_PER_MINUTE" envDefault:"30000"`
	RequestsPerUserPerMinute    int `env:"REQUESTS_PER_USER_PER_MINUTE" envDefault:"600"`

	// The public pages link to the stores, and let phones open shared links in the app, when these are set.
	PlayStoreURL            string   `env:"PLAY_STORE_URL"`
	AppStoreURL             string   `env:"APP_STORE_URL"`
	AndroidCertFingerprints []string `env:"ANDROID_CERT_FINGERPRINTS"`
	AppleAppID              string   `env:"APPLE_APP_ID"`

	MbtilesPath string `env:"MBTILES_PATH"`
}

// Load parses environment, and names every missing or unusable setting in its error.
func Load(environment map[string]string) (Config, error) {
	settings, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	settings.PublicURL = strings.TrimSuffix(settings.PublicURL, "/")
	return settings, settings.validate()
}

func (c Config) validate() error {
	var errs []error
	if address, err := url.Parse(c.PublicURL); err != nil || address.Scheme == "" || address.Host == "" {
		errs = append(errs, fmt.Errorf("PUBLIC_URL is %q; expected an absolute URL such as https://example.in", c.PublicURL))
	}
	if len(c.TokenKey) < minKeyLength || len(c.DataKey) < minKeyLength {
		errs = append(errs, fmt.Errorf("TOKEN_KEY and DATA_KEY must each have at least %d bytes", minKeyLength))
	}
	if !c.RunAPI && !c.RunWorker {
		errs = append(errs, errors.New("RUN_API and RUN_WORKER must not both be false"))
	}
	if c.SweepInterval < minSweepInterval {
		errs = append(errs, fmt.Errorf("SWEEP_INTERVAL must be at least %s", minSweepInterval))
	}
	for name, limit := range map[string]int{
		"DATABASE_MAX_CONNECTIONS":        int(c.DatabaseMaxConnections),
		"OTPS_PER_ADDRESS_PER_HOUR":       c.OtpsPerAddressPerHour,
		"REQUESTS_PER_ADDRESS_PER_MINUTE": c.RequestsPerAddressPerMinute,
		"REQUESTS_PER_USER_PER_MINUTE":    c.RequestsPerUserPerMinute,
	} {
		if limit < 1 {
			errs = append(errs, fmt.Errorf("%s is %d; expected at least 1", name, limit))
		}
	}
	return errors.Join(errs...)
}
