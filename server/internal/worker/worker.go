// Package worker runs background work: asynq tasks that each process one row, and cron sweeps.
// It holds no business rules.
package worker

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/redis/go-redis/v9"

	"aaspaas/internal/database"
	"aaspaas/internal/queue"
)

// Processor does one type of task.
type Processor struct {
	TaskType queue.TaskType
	// Process must be safe to repeat, also in parallel, and must succeed on a row that is no longer due.
	Process func(ctx context.Context, rowID uuid.UUID) error
	// ListDue returns the rows that still need Process. They are enqueued every Worker.Interval, which is also the retry.
	ListDue func(ctx context.Context) ([]uuid.UUID, error)
}

// Sweep is periodic work. Every worker process runs it and missed runs are lost,
// so Run must handle everything that is due, under row locks.
type Sweep struct {
	Name string
	// Schedule is a cron expression in IST, such as "@hourly". Empty means every Worker.Interval.
	Schedule string
	Run      func(ctx context.Context) error
}

// Worker holds the background work of the server.
type Worker struct {
	DB    *database.DB
	Redis *redis.Client
	// Namespace prefixes the queue names.
	Namespace  string
	Interval   time.Duration
	Processors []Processor
	Sweeps     []Sweep
}

// RunSweeps runs every sweep, then processes every due row in the calling goroutine, without Redis.
func (w *Worker) RunSweeps(ctx context.Context) error {
	var errs []error
	for _, sweep := range w.Sweeps {
		if err := sweep.Run(ctx); err != nil {
			errs = append(errs, fmt.Errorf("sweep %s: %w", sweep.Name, err))
		}
	}
	for _, processor := range w.Processors {
		errs = append(errs, processor.visitDueRows(ctx, processor.Process))
	}
	return errors.Join(errs...)
}

func (p Processor) visitDueRows(ctx context.Context, visit func(context.Context, uuid.UUID) error) error {
	rowIDs, err := p.ListDue(ctx)
	if err != nil {
		return fmt.Errorf("list due rows of %s: %w", p.TaskType, err)
	}
	var errs []error
	for _, rowID := range rowIDs {
		if err := visit(ctx, rowID); err != nil {
			errs = append(errs, fmt.Errorf("task %s for row %s: %w", p.TaskType, rowID, err))
		}
	}
	return errors.Join(errs...)
}
