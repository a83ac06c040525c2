package publicweb

import (
	"encoding/json"
	"net/http"

	"aaspaas/internal/apperr"
)

const androidPackageName = "com.aaspaas"

type object = map[string]any

var errNotConfigured = apperr.NotFound("route_not_found")

// sendAndroidAssociation lets Android open shared links in the app.
func (s *Server) sendAndroidAssociation(w http.ResponseWriter, _ *http.Request) error {
	if len(s.Config.AndroidCertFingerprints) == 0 {
		return errNotConfigured
	}
	return writeJSON(w, []object{{
		"relation": []string{"delegate_permission/common.handle_all_urls"},
		"target":   object{"namespace": "android_app", "package_name": androidPackageName, "sha256_cert_fingerprints": s.Config.AndroidCertFingerprints},
	}})
}

// sendAppleAssociation lets iOS open shared links in the app.
func (s *Server) sendAppleAssociation(w http.ResponseWriter, _ *http.Request) error {
	if s.Config.AppleAppID == "" {
		return errNotConfigured
	}
	details := object{"appIDs": []string{s.Config.AppleAppID}, "components": []object{{"/": "/j/*"}, {"/": "/r/*"}}}
	return writeJSON(w, object{"applinks": object{"details": []object{details}}})
}

func writeJSON(w http.ResponseWriter, body any) error {
	w.Header().Set("Content-Type", "application/json")
	return json.NewEncoder(w).Encode(body)
}
