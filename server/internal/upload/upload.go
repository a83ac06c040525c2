// Package upload converts photos and logos to small JPEGs and keeps them in PostgreSQL.
package upload

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
	"aaspaas/internal/database"
	"aaspaas/internal/store"
)

// Replace stores jpeg, deletes the upload previousID if there is one, and returns the new id.
func Replace(ctx context.Context, tx *store.Queries, ownerID uuid.UUID, previousID *uuid.UUID, jpeg []byte, now time.Time) (uuid.UUID, error) {
	if err := Delete(ctx, tx, previousID); err != nil {
		return uuid.Nil, fmt.Errorf("delete previous upload: %w", err)
	}
	return tx.InsertUpload(ctx, store.InsertUploadParams{OwnerID: ownerID, JPEG: jpeg, Now: now})
}

// Delete removes the upload uploadID, if it is not nil. References to it become NULL.
func Delete(ctx context.Context, tx *store.Queries, uploadID *uuid.UUID) error {
	if uploadID == nil {
		return nil
	}
	return tx.DeleteUpload(ctx, *uploadID)
}

// Get returns a stored photo or logo.
func Get(ctx context.Context, queries *store.Queries, uploadID uuid.UUID) (store.GetUploadRow, error) {
	image, err := queries.GetUpload(ctx, uploadID)
	if database.IsNotFound(err) {
		return store.GetUploadRow{}, apperr.NotFound("image_not_found")
	}
	return image, err
}
