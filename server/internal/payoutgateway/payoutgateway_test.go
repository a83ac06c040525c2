package payoutgateway_test

import (
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/payoutgateway"
	"aaspaas/internal/wallet"
)

var transfer = wallet.Transfer{ID: uuid.New(), AmountINR: 300, Destination: wallet.Destination{Method: "upi", UPIID: "ab@okaxis"}}

func startGateway(t *testing.T, handler http.HandlerFunc) payoutgateway.HTTPGateway {
	vendor := httptest.NewServer(handler)
	t.Cleanup(vendor.Close)
	return payoutgateway.HTTPGateway{URL: vendor.URL + "/transfers", Token: "secret"}
}

func TestSubmitTransferPostsTheDocumentedRequest(t *testing.T) {
	requests := make(chan string, 1)
	gateway := startGateway(t, func(w http.ResponseWriter, r *http.Request) {
		body, _ := io.ReadAll(r.Body)
		requests <- fmt.Sprintf("%s %s %s", r.Header.Get("Authorization"), r.Header.Get("Idempotency-Key"), body)
		_, _ = io.WriteString(w, `{"status": "paid", "provider_ref": "UTR1"}`)
	})

	result, err := gateway.SubmitTransfer(t.Context(), transfer)

	if err != nil || result.Status != wallet.TransferPaid || *result.ProviderRef != "UTR1" {
		t.Fatalf("result = %+v, %v; expected paid with UTR1", result, err)
	}
	expected := fmt.Sprintf(`Bearer secret %s {"id":"%[1]s","amount_inr":300,"destination":{"method":"upi","upi_id":"ab@okaxis"}}`, transfer.ID)
	if actual := <-requests; actual != expected {
		t.Errorf("request = %s; expected %s", actual, expected)
	}
}

func TestGetTransferReadsNotFoundAsUnknown(t *testing.T) {
	result, err := startGateway(t, http.NotFound).GetTransfer(t.Context(), transfer.ID)

	if err != nil || result.Status != wallet.TransferUnknown {
		t.Errorf("result = %+v, %v; expected unknown", result, err)
	}
}

func TestErrorStatusIsNotAFailedTransfer(t *testing.T) {
	gateway := startGateway(t, func(w http.ResponseWriter, _ *http.Request) {
		http.Error(w, `{"status": "failed"}`, http.StatusBadGateway)
	})

	if result, err := gateway.SubmitTransfer(t.Context(), transfer); err == nil {
		t.Errorf("result = %+v; expected an error", result)
	}
}
