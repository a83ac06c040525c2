package devapi

import (
	"net/http"
	"time"

	"aaspaas/internal/apperr"
)

func (d routes) advanceClock(r *http.Request) (any, error) {
	var body struct {
		Hours float64 `json:"hours"`
	}
	if err := decodeBody(r, &body); err != nil {
		return nil, err
	}
	if body.Hours < 0 {
		return nil, apperr.InvalidValue("value_negative", "hours", nil)
	}
	d.fakes.Clock.Advance(time.Duration(body.Hours * float64(time.Hour)))
	return map[string]any{"now": d.fakes.Clock.Now()}, d.app.Worker.RunSweeps(r.Context())
}
