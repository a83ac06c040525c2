package textinput_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"pgregory.net/rapid"

	"aaspaas/internal/testcases"
	"aaspaas/internal/textinput"
)

func TestParseRequiredLineMatchesTheSharedNameCases(t *testing.T) {
	parseName := func(text string) (string, error) { return textinput.ParseRequiredLine(text, "name") }
	testcases.CheckParser(t, "name", parseName, map[string]string{"empty": "Name cannot be empty"})
}

func TestCleanCodeConvertsKannadaDigits(t *testing.T) {
	if code := textinput.CleanCode("ab-೧೨ ೯"); code != "AB129" {
		t.Errorf("code = %q; expected AB129", code)
	}
}

func TestCleanParagraphsKeepsLineBreaks(t *testing.T) {
	if text := textinput.CleanParagraphs(" One \r\n\r\nTwo\x00 "); text != "One\n\nTwo" {
		t.Errorf("text = %q; expected %q", text, "One\n\nTwo")
	}
}

func TestCleanLineAlwaysReturnsStorableText(t *testing.T) {
	testcases.CheckProperty(t, func(t *rapid.T) {
		line := textinput.CleanLine(string(rapid.SliceOf(rapid.Byte()).Draw(t, "bytes")))

		if !utf8.ValidString(line) || strings.ContainsAny(line, "\x00\n") {
			t.Fatalf("line = %q; expected valid UTF-8 without NUL or line feed", line)
		}
	})
}

func TestRequiredLineOfOnlyJoinersIsRefused(t *testing.T) {
	if line, err := textinput.ParseRequiredLine("\u200D \u200C", "name"); err == nil {
		t.Errorf("line = %q; expected a refusal", line)
	}
}
