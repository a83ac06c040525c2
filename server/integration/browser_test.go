package integration

import (
	"io"
	"maps"
	"net/http"
	"net/http/cookiejar"
	"net/http/httptest"
	"net/url"
	"strings"
	"testing"
)

// browser requests pages over HTTPS, keeps cookies and follows redirects.
type browser struct {
	t       *testing.T
	baseURL string
	client  *http.Client
	header  http.Header
}

type staffLogin struct {
	Email, Password string
}

func (s *testServer) openBrowser(handler http.Handler) *browser {
	listener := httptest.NewTLSServer(handler)
	s.t.Cleanup(listener.Close)
	jar, err := cookiejar.New(nil)
	requireNoError(s.t, err)
	listener.Client().Jar = jar
	return &browser{t: s.t, baseURL: listener.URL, client: listener.Client(), header: http.Header{}}
}

func (s *testServer) openPublicSite() *browser { return s.openBrowser(s.app.APIHandler) }

func (s *testServer) openBackOffice() *browser { return s.openBrowser(s.app.BackofficeHandler) }

func (s *testServer) getStaffLogin() staffLogin {
	s.t.Helper()
	return decode[staffLogin](s.newAnonymousClient().get("/dev/staff-login"), 200)
}

// signInStaff returns a browser that is signed in to the back office.
func (s *testServer) signInStaff() *browser {
	s.t.Helper()
	staff := s.openBackOffice()
	staff.signIn(s.getStaffLogin()).expectStatus(200)
	return staff
}

func (b *browser) signIn(login staffLogin) response {
	return b.submit("/sign-in", "email", login.Email, "password", login.Password)
}

func (b *browser) open(path string) response { return b.send(http.MethodGet, path, "") }

func (b *browser) submit(path string, namesAndValues ...string) response {
	form := url.Values{}
	for index := 0; index < len(namesAndValues); index += 2 {
		form.Set(namesAndValues[index], namesAndValues[index+1])
	}
	return b.send(http.MethodPost, path, form.Encode())
}

func (b *browser) send(method, path, body string) response {
	request, err := http.NewRequestWithContext(b.t.Context(), method, b.baseURL+path, strings.NewReader(body))
	requireNoError(b.t, err)
	maps.Copy(request.Header, b.header)
	request.Header.Set("Content-Type", "application/x-www-form-urlencoded")
	reply, err := b.client.Do(request)
	requireNoError(b.t, err)
	defer reply.Body.Close()
	content, err := io.ReadAll(reply.Body)
	requireNoError(b.t, err)
	return response{t: b.t, status: reply.StatusCode, header: reply.Header, body: content}
}

// expectPage checks the status and that the body contains each of texts.
func (r response) expectPage(status int, texts ...string) response {
	r.t.Helper()
	expectTexts(r.t, string(r.expectStatus(status).body), texts...)
	return r
}

func (b *browser) parseBaseURL() *url.URL {
	baseURL, err := url.Parse(b.baseURL)
	requireNoError(b.t, err)
	return baseURL
}
