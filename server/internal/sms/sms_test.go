package sms_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"aaspaas/internal/sms"
)

func TestSendSmsPostsTheDocumentedRequest(t *testing.T) {
	requests := make(chan string, 1)
	vendor := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		requests <- r.Header.Get("Authorization") + " " + string(body)
	}))
	defer vendor.Close()

	if err := (sms.HTTPSender{URL: vendor.URL, Token: "secret"}).SendSms(t.Context(), "+919100000001", "Hello"); err != nil {
		t.Fatal(err)
	}

	if actual, expected := <-requests, `Bearer secret {"body":"Hello","phone":"+919100000001"}`; actual != expected {
		t.Errorf("request = %s; expected %s", actual, expected)
	}
}

func TestSendSmsFailsOnAnErrorStatus(t *testing.T) {
	vendor := httptest.NewServer(http.NotFoundHandler())
	defer vendor.Close()

	if err := (sms.HTTPSender{URL: vendor.URL}).SendSms(t.Context(), "+919100000001", "Hello"); err == nil {
		t.Error("error = nil; expected a failure for status 404")
	}
}
