package httpapi

import (
	"github.com/google/uuid"

	"aaspaas/internal/paging"
)

// mapSlice converts each item. The result is never nil, so it encodes as a JSON array.
func mapSlice[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// convertStrings converts between slices of two string types, such as an API enum and its stored form.
func convertStrings[To, From ~string](items []From) []To {
	return mapSlice(items, func(item From) To { return To(item) })
}

func valueOr[Value any](pointer *Value, fallback Value) Value {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

func toPageRequest(cursor *string, limit *int) paging.Request {
	return paging.Request{Cursor: valueOr(cursor, ""), Limit: valueOr(limit, paging.DefaultLimit)}
}

func toUploadURL(uploadID *uuid.UUID) *string {
	if uploadID == nil {
		return nil
	}
	return new("/uploads/" + uploadID.String())
}
