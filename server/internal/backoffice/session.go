package backoffice

import (
	"net/http"

	"aaspaas/internal/apperr"
	"aaspaas/internal/i18n"
	"aaspaas/internal/staff"
	"aaspaas/internal/textinput"
	"aaspaas/internal/webui"
)

const sessionCookieName = "__Host-staff_session"

type memberHandler func(w http.ResponseWriter, r *http.Request, member staff.Member) error

type signInForm struct {
	Email, Error string
}

func (s *Server) requireMember(handle memberHandler) webui.Handler {
	return func(w http.ResponseWriter, r *http.Request) error {
		member, err := s.Staff.Authenticate(r.Context(), readToken(r))
		if apperr.HasCode(err, "session_invalid") {
			http.Redirect(w, r, "/sign-in", http.StatusSeeOther)
			return nil
		}
		if err != nil {
			return err
		}
		return handle(w, r, member)
	}
}

func showSignIn(w http.ResponseWriter, _ *http.Request) error {
	return pages.Render(w, http.StatusOK, "sign_in.html", signInForm{})
}

func (s *Server) signIn(w http.ResponseWriter, r *http.Request) error {
	email := textinput.CleanLine(r.PostFormValue("email"))
	token, err := s.Staff.SignIn(r.Context(), email, r.PostFormValue("password"))
	if err != nil {
		status, message := webui.DescribeError(r, err, i18n.English)
		return pages.Render(w, status, "sign_in.html", signInForm{Email: email, Error: message})
	}
	setSessionCookie(w, token, int(staff.SessionLifetime.Seconds()))
	http.Redirect(w, r, "/companies", http.StatusSeeOther)
	return nil
}

func (s *Server) signOut(w http.ResponseWriter, r *http.Request) error {
	if err := s.Staff.SignOut(r.Context(), readToken(r)); err != nil {
		return err
	}
	setSessionCookie(w, "", -1)
	http.Redirect(w, r, "/sign-in", http.StatusSeeOther)
	return nil
}

func readToken(r *http.Request) string {
	cookie, err := r.Cookie(sessionCookieName)
	if err != nil {
		return ""
	}
	return cookie.Value
}

func setSessionCookie(w http.ResponseWriter, token string, maxAgeSeconds int) {
	http.SetCookie(w, &http.Cookie{
		Name: sessionCookieName, Value: token, Path: "/", MaxAge: maxAgeSeconds,
		Secure: true, HttpOnly: true, SameSite: http.SameSiteLaxMode,
	})
}
