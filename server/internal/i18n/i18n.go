// Package i18n translates the text that the server shows to users.
// Messages live in locales/<area>.<language>.json, in the go-i18n format.
package i18n

import (
	"context"
	"embed"
	"io/fs"
	"log/slog"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"
)

// Language is the ISO 639-1 code of a supported language.
type Language string

// The supported languages.
const (
	English Language = "en"
	Hindi   Language = "hi"
	Marathi Language = "mr"
	Kannada Language = "kn"
)

// Languages lists the supported languages, the default first.
var Languages = []Language{English, Hindi, Marathi, Kannada}

// Params holds the placeholder values of a message. "Count" also selects the plural form.
type Params map[string]any

// MessageID marks a Params value that is itself translated.
type MessageID string

//go:embed locales/*.json
var localeFiles embed.FS

var (
	bundle  = mustLoadBundle()
	matcher = language.NewMatcher([]language.Tag{language.English, language.Hindi, language.Marathi, language.Kannada})
)

func mustLoadBundle() *goi18n.Bundle {
	loaded := goi18n.NewBundle(language.English)
	paths, _ := fs.Glob(localeFiles, "locales/*.json") // Glob fails only on a malformed pattern.
	for _, path := range paths {
		if _, err := loaded.LoadMessageFileFS(localeFiles, path); err != nil {
			panic("load " + path + ": " + err.Error())
		}
	}
	return loaded
}

// Translate returns the message with the given id. An unknown id is logged and returned as is.
func Translate(target Language, id string, params Params) string {
	values := make(Params, len(params))
	for name, value := range params {
		if nestedID, isMessage := value.(MessageID); isMessage {
			value = Translate(target, string(nestedID), nil)
		}
		values[name] = value
	}
	message, err := goi18n.NewLocalizer(bundle, string(target)).Localize(&goi18n.LocalizeConfig{
		MessageID: id, TemplateData: values, PluralCount: params["Count"],
	})
	if message == "" {
		slog.Error("translate message", "id", id, "error", err)
		return id
	}
	return message
}

// MatchLanguage returns the supported language that best fits an Accept-Language header.
func MatchLanguage(acceptLanguage string) Language {
	_, index := language.MatchStrings(matcher, acceptLanguage)
	return Languages[index]
}

type contextKey struct{}

// WithLanguage returns a context that carries the language of the request.
func WithLanguage(ctx context.Context, target Language) context.Context {
	return context.WithValue(ctx, contextKey{}, target)
}

// FromContext returns the language of the request, or English outside one.
func FromContext(ctx context.Context) Language {
	if target, isSet := ctx.Value(contextKey{}).(Language); isSet {
		return target
	}
	return English
}

// HasMessage reports whether a message with the given id exists.
func HasMessage(id string) bool {
	_, err := goi18n.NewLocalizer(bundle).Localize(&goi18n.LocalizeConfig{MessageID: id})
	return err == nil
}
