// Package payoutgateway moves money through a vendor-neutral HTTP endpoint. docs/money.md gives its protocol.
package payoutgateway

import (
	"bytes"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/wallet"
)

var client = &http.Client{Timeout: 20 * time.Second}

// HTTPGateway implements wallet.PayoutGateway.
type HTTPGateway struct {
	URL   string `env:"PAYOUT_URL,notEmpty"`
	Token string `env:"PAYOUT_TOKEN,notEmpty"`
}

// SubmitTransfer posts the transfer with its id as the Idempotency-Key.
func (g HTTPGateway) SubmitTransfer(ctx context.Context, transfer wallet.Transfer) (wallet.TransferResult, error) {
	body, err := json.Marshal(transfer)
	if err != nil {
		return wallet.TransferResult{}, err
	}
	request, err := http.NewRequestWithContext(ctx, http.MethodPost, g.URL, bytes.NewReader(body))
	if err != nil {
		return wallet.TransferResult{}, err
	}
	request.Header.Set("Content-Type", "application/json")
	request.Header.Set("Idempotency-Key", transfer.ID.String())
	return g.send(request)
}

// GetTransfer reads the status of a transfer. A 404 means that the gateway has not received it.
func (g HTTPGateway) GetTransfer(ctx context.Context, transferID uuid.UUID) (wallet.TransferResult, error) {
	request, err := http.NewRequestWithContext(ctx, http.MethodGet, strings.TrimSuffix(g.URL, "/")+"/"+transferID.String(), nil)
	if err != nil {
		return wallet.TransferResult{}, err
	}
	return g.send(request)
}

func (g HTTPGateway) send(request *http.Request) (result wallet.TransferResult, err error) {
	request.Header.Set("Authorization", "Bearer "+g.Token)
	response, err := client.Do(request)
	if err != nil {
		return result, err
	}
	defer response.Body.Close()
	if request.Method == http.MethodGet && response.StatusCode == http.StatusNotFound {
		return wallet.TransferResult{Status: wallet.TransferUnknown}, nil
	}
	if response.StatusCode/100 != 2 {
		return result, fmt.Errorf("PAYOUT_URL answered with status %d", response.StatusCode)
	}
	if err := json.NewDecoder(response.Body).Decode(&result); err != nil {
		return result, fmt.Errorf("decode the answer of PAYOUT_URL: %w", err)
	}
	switch result.Status {
	case wallet.TransferPending, wallet.TransferPaid, wallet.TransferFailed:
		return result, nil
	default:
		return result, fmt.Errorf("PAYOUT_URL answered with transfer status %q; expected pending, paid or failed", result.Status)
	}
}
