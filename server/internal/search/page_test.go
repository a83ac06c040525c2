package search

import (
	"errors"
	"testing"

	"github.com/google/uuid"

	"aaspaas/internal/paging"
)

func FuzzStartPageAcceptsOnlyIssuedCursors(f *testing.F) {
	cursors := pager{secret: []byte("cursor key"), orderName: "best"}
	issuedKey := sortKey{Score: 71.25, Distance: 34, ID: uuid.Max}
	issued := cursors.sign(issuedKey)
	f.Add(paging.EncodeCursor(issued))
	f.Add(paging.EncodeCursor(cursor{sortKey: sortKey{Score: 99}, MAC: issued.MAC}))
	f.Add(paging.EncodeCursor(pager{secret: cursors.secret, orderName: "nearest"}.sign(sortKey{})))
	f.Add(paging.EncodeCursor(paging.FirstTimeKey))
	f.Add("\x00")

	f.Fuzz(func(t *testing.T, text string) {
		top, err := cursors.startPage(paging.Request{Cursor: text, Limit: 1})
		if err != nil && !errors.Is(err, paging.ErrInvalidCursor) {
			t.Fatalf("error = %v; expected ErrInvalidCursor", err)
		}
		if err == nil && text != "" && top.after != issuedKey {
			t.Fatalf("accepted the key %v, which was never issued", top.after)
		}
	})
}
