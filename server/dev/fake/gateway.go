package fake

import (
	"context"
	"sync"

	"github.com/google/uuid"

	"aaspaas/internal/wallet"
)

// GatewayOutcome is how a PayoutGateway answers a transfer.
type GatewayOutcome string

// The outcomes. A transfer without one is paid.
const (
	OutcomePaid   GatewayOutcome = "paid"
	OutcomeFailed GatewayOutcome = "failed"
	// OutcomeTimeout pays the transfer and then reports a timeout.
	OutcomeTimeout GatewayOutcome = "timeout"
)

// PayoutGateway records transfers instead of moving money.
type PayoutGateway struct {
	mutex    sync.Mutex
	outcomes map[uuid.UUID]GatewayOutcome
	results  map[uuid.UUID]wallet.TransferResult
	paid     []wallet.Transfer
}

// NewPayoutGateway returns a gateway that has received no transfer.
func NewPayoutGateway() *PayoutGateway {
	return &PayoutGateway{outcomes: map[uuid.UUID]GatewayOutcome{}, results: map[uuid.UUID]wallet.TransferResult{}}
}

// SetOutcome chooses the answer to a transfer that has not yet arrived.
func (g *PayoutGateway) SetOutcome(transferID uuid.UUID, outcome GatewayOutcome) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	g.outcomes[transferID] = outcome
}

// SubmitTransfer implements wallet.PayoutGateway.
func (g *PayoutGateway) SubmitTransfer(_ context.Context, transfer wallet.Transfer) (wallet.TransferResult, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if result, isRepeat := g.results[transfer.ID]; isRepeat {
		return result, nil
	}
	outcome := g.outcomes[transfer.ID]
	result := wallet.TransferResult{Status: wallet.TransferFailed}
	if outcome != OutcomeFailed {
		result = wallet.TransferResult{Status: wallet.TransferPaid, ProviderRef: new("UTR-" + transfer.ID.String()[:8])}
		g.paid = append(g.paid, transfer)
	}
	g.results[transfer.ID] = result
	if outcome == OutcomeTimeout {
		return wallet.TransferResult{}, context.DeadlineExceeded
	}
	return result, nil
}

// GetTransfer implements wallet.PayoutGateway.
func (g *PayoutGateway) GetTransfer(_ context.Context, transferID uuid.UUID) (wallet.TransferResult, error) {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	if result, isKnown := g.results[transferID]; isKnown {
		return result, nil
	}
	return wallet.TransferResult{Status: wallet.TransferUnknown}, nil
}

// ListPaidTransfers returns the transfers that moved money, oldest first.
func (g *PayoutGateway) ListPaidTransfers() []wallet.Transfer {
	g.mutex.Lock()
	defer g.mutex.Unlock()
	return append([]wallet.Transfer{}, g.paid...)
}
