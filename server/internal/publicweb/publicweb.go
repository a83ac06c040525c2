// Package publicweb serves the pages that open outside the app: shared links, account deletion and
// e-mail confirmation. It holds no business rules.
package publicweb

import (
	"context"
	"embed"
	"html/template"
	"net/http"

	"aaspaas/internal/account"
	"aaspaas/internal/auth"
	"aaspaas/internal/config"
	"aaspaas/internal/database"
	"aaspaas/internal/i18n"
	"aaspaas/internal/job"
	"aaspaas/internal/mail"
	"aaspaas/internal/skill"
	"aaspaas/internal/webui"
)

//go:embed templates
var templateFiles embed.FS

var pages = webui.MustParsePages(templateFiles, template.FuncMap{
	"getSkillLabels": skill.Labels,
	"getPerkLabel":   job.GetPerkLabel,
	"listLanguages":  func() []i18n.Language { return i18n.Languages },
	"translate": func(language i18n.Language, id string, namesAndValues ...any) string {
		return i18n.Translate(language, id, webui.BuildParams(namesAndValues...))
	},
})

// AddressLimits refuses a client address that has sent too many requests. The API shares the same counts.
type AddressLimits interface {
	CheckAddressRate(ctx context.Context) error
	CheckOtpRate(ctx context.Context) error
}

// Server holds the dependencies of the pages.
type Server struct {
	Config   config.Config
	DB       *database.DB
	Limits   AddressLimits
	Auth     *auth.Service
	Accounts *account.Service
	Mail     *mail.Service
}

// view is the data of a page.
type view struct {
	Language  i18n.Language
	PublicURL string
	Content   any
	request   *http.Request
}

// result is the content of result.html.
type result struct {
	Icon, TitleID, Text string
}

// Register adds the pages to the mux of the API.
func (s *Server) Register(mux *http.ServeMux) {
	webui.HandleAssets(mux)
	for pattern, handle := range map[string]webui.Handler{
		"GET /j/{id}":                                 s.showJob,
		"GET /r/{code}":                               s.showReferral,
		"GET /delete-account":                         s.showDeletionForm,
		"POST /delete-account":                        s.submitDeletionForm,
		"GET /confirm-email":                          s.showEmailConfirmation,
		"POST /confirm-email":                         s.confirmEmail,
		"GET /.well-known/assetlinks.json":            s.sendAndroidAssociation,
		"GET /.well-known/apple-app-site-association": s.sendAppleAssociation,
	} {
		mux.Handle(pattern, webui.Protect(func(w http.ResponseWriter, r *http.Request) error {
			if err := s.Limits.CheckAddressRate(r.Context()); err != nil {
				return err
			}
			return handle(w, r.WithContext(i18n.WithLanguage(r.Context(), getLanguage(r))))
		}, s.writeError))
	}
}

// getLanguage prefers the lang parameter to the language of the browser.
func getLanguage(r *http.Request) i18n.Language {
	if chosen := r.URL.Query().Get("lang"); chosen != "" {
		return i18n.MatchLanguage(chosen)
	}
	return i18n.FromContext(r.Context())
}

// GetURLInLanguage returns the URL of the same page in language.
func (v view) GetURLInLanguage(language i18n.Language) string {
	query := v.request.URL.Query()
	query.Set("lang", string(language))
	return "?" + query.Encode()
}

// GetAbsoluteURL returns the URL of the page, for link previews.
func (v view) GetAbsoluteURL() string { return v.PublicURL + v.request.URL.RequestURI() }

func (s *Server) render(w http.ResponseWriter, r *http.Request, status int, fileName string, content any) error {
	return pages.Render(w, status, fileName, view{Language: getLanguage(r), PublicURL: s.Config.PublicURL, Content: content, request: r})
}

func (s *Server) renderSuccess(w http.ResponseWriter, r *http.Request, titleID, textID string) error {
	return s.render(w, r, http.StatusOK, "result.html", result{Icon: "check", TitleID: titleID, Text: i18n.Translate(getLanguage(r), textID, nil)})
}

func (s *Server) writeError(w http.ResponseWriter, r *http.Request, err error) {
	status, message := webui.DescribeError(r, err, getLanguage(r))
	if err := s.render(w, r, status, "result.html", result{Icon: "alert", TitleID: "web.failed", Text: message}); err != nil {
		http.Error(w, message, status)
	}
}
