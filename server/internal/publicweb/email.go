package publicweb

import "net/http"

// showEmailConfirmation changes nothing, because mail scanners open every link.
func (s *Server) showEmailConfirmation(w http.ResponseWriter, r *http.Request) error {
	return s.render(w, r, http.StatusOK, "confirm_email.html", nil)
}

func (s *Server) confirmEmail(w http.ResponseWriter, r *http.Request) error {
	if err := s.Mail.ConfirmAddress(r.Context(), r.FormValue("token")); err != nil {
		return err
	}
	return s.renderSuccess(w, r, "web.email.done_title", "web.email.text")
}
