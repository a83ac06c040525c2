// Package paging encodes the position of a keyset page as an opaque cursor.
package paging

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/apperr"
)

// DefaultLimit is the page size of a request that names none.
const DefaultLimit = 20

// ErrInvalidCursor refuses a cursor that this list did not issue.
var ErrInvalidCursor = &apperr.Error{Kind: apperr.KindMalformed, Code: "invalid_cursor", Field: "cursor"}

// Request selects a page. An empty Cursor selects the first.
type Request struct {
	Cursor string
	Limit  int
}

// Page is one page of a list. NextCursor is nil on the last.
type Page[Item any] struct {
	Items      []Item
	NextCursor *string
}

// TimeKey is the sort key of a list ordered by time, then id, both descending.
type TimeKey struct {
	Time time.Time `json:"time"`
	ID   uuid.UUID `json:"id"`
}

// FirstTimeKey sorts before every row of such a list.
var FirstTimeKey = TimeKey{Time: time.Date(9999, 1, 1, 0, 0, 0, 0, time.UTC)}

// DecodeCursor returns the sort key in cursor, or firstKey when cursor is empty.
func DecodeCursor[Key any](cursor string, firstKey Key) (Key, error) {
	if cursor == "" {
		return firstKey, nil
	}
	var key Key
	content, err := base64.RawURLEncoding.DecodeString(cursor)
	// Encoding the key again exposes missing and unknown fields, as in the cursor of another list.
	if err != nil || json.Unmarshal(content, &key) != nil || !bytes.Equal(marshalKey(key), content) {
		return firstKey, ErrInvalidCursor
	}
	return key, nil
}

// EncodeCursor returns the cursor for a sort key.
func EncodeCursor(key any) string { return base64.RawURLEncoding.EncodeToString(marshalKey(key)) }

// NewPage builds a page from up to limit+1 items. The extra item only shows that another page exists.
func NewPage[Item, Key any](items []Item, limit int, getKey func(Item) Key) Page[Item] {
	if len(items) <= limit {
		return Page[Item]{Items: items}
	}
	return Page[Item]{Items: items[:limit], NextCursor: new(EncodeCursor(getKey(items[limit-1])))}
}

func marshalKey(key any) []byte {
	content, _ := json.Marshal(key) // A key that cannot be encoded gives an empty cursor, which matches none.
	return content
}
