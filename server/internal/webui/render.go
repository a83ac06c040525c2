package webui

import (
	"bytes"
	_ "embed" // For partialsSource.
	"fmt"
	"html/template"
	"io/fs"
	"net/http"
	"path"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
)

//go:embed partials.html
var partialsSource string

var sharedFuncs = template.FuncMap{
	"formatNumber": i18n.FormatNumber,
	"formatRupees": i18n.FormatRupees,
	"formatSalary": formatSalary,
	"formatPhone":  formatPhone,
	"getInitials":  getInitials,
	"getAvatarHue": getAvatarHue,
	"buildParams":  BuildParams,
}

// Pages maps a file name to its template.
type Pages map[string]*template.Template

// MustParsePages parses each templates/*.html of files, together with the shared templates in templates/layout/.
func MustParsePages(files fs.FS, funcs template.FuncMap) Pages {
	layout := template.Must(template.New("").Funcs(sharedFuncs).Funcs(funcs).Parse(partialsSource))
	template.Must(layout.ParseFS(files, "templates/layout/*.html"))
	pages := Pages{}
	pagePaths, _ := fs.Glob(files, "templates/*.html") // Glob fails only on a malformed pattern.
	for _, pagePath := range pagePaths {
		pages[path.Base(pagePath)] = template.Must(template.Must(layout.Clone()).ParseFS(files, pagePath))
	}
	return pages
}

// Render sends the page in fileName, or nothing if its template fails.
func (p Pages) Render(w http.ResponseWriter, status int, fileName string, data any) error {
	var page bytes.Buffer
	if err := p[fileName].ExecuteTemplate(&page, fileName, data); err != nil {
		return fmt.Errorf("render %s: %w", fileName, err)
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.WriteHeader(status)
	_, _ = page.WriteTo(w) // A write fails only when the client has gone.
	return nil
}

// DescribeError returns the status and the message of apperr.Describe.
func DescribeError(r *http.Request, err error, language i18n.Language) (status int, message string) {
	refusal := apperr.Describe(r, err)
	return refusal.HTTPStatus(), refusal.Localize(language)
}

// BuildParams pairs names with values, for a template or message that takes several arguments.
func BuildParams(namesAndValues ...any) i18n.Params {
	params := i18n.Params{}
	for index := 0; index+1 < len(namesAndValues); index += 2 {
		params[fmt.Sprint(namesAndValues[index])] = namesAndValues[index+1]
	}
	return params
}
