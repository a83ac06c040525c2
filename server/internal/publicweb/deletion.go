package publicweb

import (
	"net/http"

	"aaspaas/internal/textinput"
	"aaspaas/internal/webui"
)

type deletionForm struct {
	Phone      string
	IsCodeSent bool
	Error      string
}

func (s *Server) showDeletionForm(w http.ResponseWriter, r *http.Request) error {
	return s.render(w, r, http.StatusOK, "delete_account.html", deletionForm{})
}

// submitDeletionForm sends a code, or deletes the account when the form holds one.
// Whether the number has an account shows only after its code is accepted.
func (s *Server) submitDeletionForm(w http.ResponseWriter, r *http.Request) error {
	ctx := r.Context()
	form := deletionForm{Phone: textinput.CleanLine(r.PostFormValue("phone")), IsCodeSent: r.PostForm.Has("code")}
	if !form.IsCodeSent {
		return s.sendDeletionCode(w, r, form)
	}
	phone, err := s.Auth.ConsumeOtp(ctx, form.Phone, r.PostFormValue("code"))
	if err != nil {
		return s.renderDeletionError(w, r, form, err)
	}
	if err := s.Accounts.DeleteByPhone(ctx, phone); err != nil {
		form.IsCodeSent = false // The code is used up.
		return s.renderDeletionError(w, r, form, err)
	}
	return s.renderSuccess(w, r, "web.delete.done_title", "web.delete.done_text")
}

func (s *Server) sendDeletionCode(w http.ResponseWriter, r *http.Request, form deletionForm) error {
	if err := s.Limits.CheckOtpRate(r.Context()); err != nil {
		return s.renderDeletionError(w, r, form, err)
	}
	phone, err := s.Auth.RequestOtp(r.Context(), form.Phone)
	if err != nil {
		return s.renderDeletionError(w, r, form, err)
	}
	return s.render(w, r, http.StatusOK, "delete_account.html", deletionForm{Phone: phone, IsCodeSent: true})
}

func (s *Server) renderDeletionError(w http.ResponseWriter, r *http.Request, form deletionForm, err error) error {
	status, message := webui.DescribeError(r, err, getLanguage(r))
	form.Error = message
	return s.render(w, r, status, "delete_account.html", form)
}
