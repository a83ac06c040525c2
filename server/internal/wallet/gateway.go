package wallet

import (
	"context"

	"github.com/google/uuid"
)

// TransferStatus is what a gateway knows of a transfer.
type TransferStatus string

// The statuses of a transfer. Only TransferPaid and TransferFailed are final.
const (
	TransferUnknown TransferStatus = "unknown"
	TransferPending TransferStatus = "pending"
	TransferPaid    TransferStatus = "paid"
	TransferFailed  TransferStatus = "failed"
)

// Transfer asks a gateway to move money. ID is the payout id and the idempotency key.
type Transfer struct {
	ID          uuid.UUID   `json:"id"`
	AmountINR   int         `json:"amount_inr"`
	Destination Destination `json:"destination"`
}

// TransferResult is the answer of a gateway.
type TransferResult struct {
	Status      TransferStatus `json:"status"`
	ProviderRef *string        `json:"provider_ref"`
}

// PayoutGateway moves money. An error means that the outcome is not known, never that the transfer failed.
type PayoutGateway interface {
	// SubmitTransfer pays at most once for one Transfer.ID, however often it is called.
	SubmitTransfer(ctx context.Context, transfer Transfer) (TransferResult, error)
	// GetTransfer returns TransferUnknown for an id that the gateway has not received.
	GetTransfer(ctx context.Context, transferID uuid.UUID) (TransferResult, error)
}
