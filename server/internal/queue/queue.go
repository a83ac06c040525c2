// Package queue asks the workers to process a row.
package queue

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"aaspaas/internal/store"
)

// Channel is the PostgreSQL notification channel that carries each Task, as JSON, to the workers.
const Channel = "tasks"

// TaskType selects the function that processes a row.
type TaskType string

// Task names a row to process.
type Task struct {
	Type  TaskType  `json:"type"`
	RowID uuid.UUID `json:"row_id"`
}

// Enqueue hands a task to the workers when tx commits, and never waits for Redis.
// It only shortens the delay: the row must record that it is due, so that a sweep recovers a lost task.
func Enqueue(ctx context.Context, tx *store.Queries, taskType TaskType, rowID uuid.UUID) error {
	payload, err := json.Marshal(Task{Type: taskType, RowID: rowID})
	if err != nil {
		return err
	}
	if err := tx.SendSignal(ctx, store.SendSignalParams{Channel: Channel, Payload: string(payload)}); err != nil {
		return fmt.Errorf("enqueue %s: %w", taskType, err)
	}
	return nil
}
