package i18n

import (
	"encoding/json"
	"fmt"
	"io/fs"
	"os"
	"regexp"
	"slices"
	"strings"
	"testing"

	"github.com/google/go-cmp/cmp"
)

var placeholderPattern = regexp.MustCompile(`\{\{\.\w+\}\}`)

// loadPlaceholders maps each message id of a language to its sorted placeholder names.
func loadPlaceholders(t *testing.T, target Language) map[string][]string {
	t.Helper()
	placeholders := map[string][]string{}
	paths, _ := fs.Glob(localeFiles, "locales/*."+string(target)+".json")
	for _, path := range paths {
		content, _ := localeFiles.ReadFile(path)
		var messages map[string]any
		if err := json.Unmarshal(content, &messages); err != nil {
			t.Fatal(err)
		}
		for id, message := range messages {
			if _, isDuplicate := placeholders[id]; isDuplicate {
				t.Errorf("%s repeats message id %q", path, id)
			}
			names := placeholderPattern.FindAllString(fmt.Sprint(message), -1)
			slices.Sort(names)
			placeholders[id] = slices.Compact(names)
		}
	}
	return placeholders
}

func TestEveryLanguageHasTheEnglishMessagesAndPlaceholders(t *testing.T) {
	expected := loadPlaceholders(t, English)
	for _, target := range Languages[1:] {
		if diff := cmp.Diff(expected, loadPlaceholders(t, target)); diff != "" {
			t.Errorf("language %s (-en +%[1]s):\n%s", target, diff)
		}
	}
}

func TestEveryRefusalCodeHasAMessage(t *testing.T) {
	messages := loadPlaceholders(t, English)
	constructorPattern := regexp.MustCompile(`apperr\.(?:Malformed|Invalid|InvalidValue|Unauthenticated|Forbidden|NotFound|Conflict|TooLarge|RateLimited|Unavailable)\("(\w+)"`)
	sources := os.DirFS("..")

	err := fs.WalkDir(sources, ".", func(path string, _ fs.DirEntry, err error) error {
		if err != nil || !strings.HasSuffix(path, ".go") {
			return err
		}
		content, err := fs.ReadFile(sources, path)
		for _, match := range constructorPattern.FindAllStringSubmatch(string(content), -1) {
			if _, exists := messages["error."+match[1]]; !exists {
				t.Errorf("%s uses code %q, which has no message", path, match[1])
			}
		}
		return err
	})
	if err != nil {
		t.Fatal(err)
	}
}

func TestMatchLanguage(t *testing.T) {
	for header, expected := range map[string]Language{"": English, "hi-IN,en;q=0.8": Hindi, "kn": Kannada, "fr": English} {
		if actual := MatchLanguage(header); actual != expected {
			t.Errorf("MatchLanguage(%q) = %s; expected %s", header, actual, expected)
		}
	}
}
