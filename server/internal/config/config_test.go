package config

import (
	"strings"
	"testing"
)

func loadWith(name, value string) (Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres://127.0.0.1/aaspaas", "REDIS_URL": "redis://127.0.0.1", "PUBLIC_URL": "https://example.in",
		"TOKEN_KEY": strings.Repeat("t", minKeyLength), "DATA_KEY": strings.Repeat("d", minKeyLength),
	}
	environment[name] = value
	return Load(environment)
}

func TestPublicURLLosesItsFinalSlash(t *testing.T) {
	settings, err := loadWith("PUBLIC_URL", "https://example.in/")

	if err != nil || settings.PublicURL != "https://example.in" {
		t.Errorf("PublicURL = %q, error = %v; expected no final slash", settings.PublicURL, err)
	}
}

func TestUnusableSettingIsNamed(t *testing.T) {
	for name, value := range map[string]string{
		"PUBLIC_URL":                   "example.in",
		"TOKEN_KEY":                    "short",
		"SWEEP_INTERVAL":               "1s",
		"DATABASE_MAX_CONNECTIONS":     "0",
		"REQUESTS_PER_USER_PER_MINUTE": "0",
	} {
		if _, err := loadWith(name, value); err == nil || !strings.Contains(err.Error(), name) {
			t.Errorf("%s=%s: error = %v; expected one that names the setting", name, value, err)
		}
	}
}
