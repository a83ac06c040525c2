package paging_test

import (
	"errors"
	"testing"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/paging"
)

func TestCursorRoundTrips(t *testing.T) {
	expected := paging.TimeKey{Time: time.Date(2027, 1, 10, 9, 0, 0, 1000, time.UTC), ID: uuid.New()}

	key, err := paging.DecodeCursor(paging.EncodeCursor(expected), paging.FirstTimeKey)

	if err != nil || key != expected {
		t.Errorf("key = %v, %v; expected %v", key, err, expected)
	}
}

func TestDecodeCursorRefusesTheKeyOfAnotherList(t *testing.T) {
	_, err := paging.DecodeCursor(paging.EncodeCursor(map[string]int{"score": 5}), paging.FirstTimeKey)

	if !errors.Is(err, paging.ErrInvalidCursor) {
		t.Errorf("error = %v; expected ErrInvalidCursor", err)
	}
}

func FuzzDecodeCursor(f *testing.F) {
	f.Add(paging.EncodeCursor(paging.FirstTimeKey))
	f.Add("e30")
	f.Fuzz(func(t *testing.T, cursor string) {
		key, err := paging.DecodeCursor(cursor, paging.FirstTimeKey)
		if err != nil {
			return
		}
		if again, err := paging.DecodeCursor(paging.EncodeCursor(key), paging.FirstTimeKey); err != nil || !again.Time.Equal(key.Time) {
			t.Errorf("accepted key %v does not round-trip: %v", key, err)
		}
	})
}
