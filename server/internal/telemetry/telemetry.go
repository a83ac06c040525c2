// Package telemetry logs and measures HTTP requests.
package telemetry

import (
	"context"
	"crypto/rand"
	"io"
	"log/slog"
	"net/http"
	"strconv"

	"github.com/felixge/httpsnoop"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

var requestDurations = promauto.NewHistogramVec(prometheus.HistogramOpts{
	Name:    "aaspaas_http_request_duration_seconds",
	Help:    "Duration of HTTP requests by route pattern and status.",
	Buckets: prometheus.ExponentialBuckets(0.0005, 2, 15),
}, []string{"route", "status"})

type requestIDKey struct{}

// Observe gives each request an id, then logs and measures it. It records the route pattern only,
// because a path or query string can reveal a home. next must pass the request to its ServeMux uncopied.
func Observe(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		requestID := rand.Text()
		w.Header().Set("X-Request-Id", requestID)
		r = r.WithContext(context.WithValue(r.Context(), requestIDKey{}, requestID))

		result := httpsnoop.CaptureMetrics(next, w, r)

		requestDurations.WithLabelValues(r.Pattern, strconv.Itoa(result.Code)).Observe(result.Duration.Seconds())
		slog.InfoContext(r.Context(), "request", "route", r.Pattern, "status", result.Code, "duration_ms", result.Duration.Seconds()*1000)
	})
}

// NewLogger returns a JSON logger that adds request_id to each record logged with the context of a request.
func NewLogger(output io.Writer) *slog.Logger {
	return slog.New(requestIDHandler{slog.NewJSONHandler(output, nil)})
}

type requestIDHandler struct {
	slog.Handler
}

func (h requestIDHandler) Handle(ctx context.Context, record slog.Record) error {
	if requestID, isRequest := ctx.Value(requestIDKey{}).(string); isRequest {
		record.AddAttrs(slog.String("request_id", requestID))
	}
	return h.Handler.Handle(ctx, record)
}
