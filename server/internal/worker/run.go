package worker

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/robfig/cron/v3"

	"aaspaas/internal/clock"
	"aaspaas/internal/database"
	"aaspaas/internal/queue"
	"aaspaas/internal/telemetry"
)

const (
	concurrency  = 4
	pollInterval = 250 * time.Millisecond
	taskTimeout  = 5 * time.Minute
)

// Run processes tasks and runs the sweeps until ctx ends, then waits for the work in progress.
func (w *Worker) Run(ctx context.Context) error {
	scheduler, err := w.newScheduler(ctx)
	if err != nil {
		return err
	}
	server, handler := w.newTaskServer()
	if err := server.Start(handler); err != nil {
		return fmt.Errorf("start task server: %w", err)
	}
	scheduler.Start()

	w.DB.Listen(ctx, database.Listener{
		Channel:   queue.Channel,
		OnConnect: func() { logFailure(ctx, "enqueue due rows", w.enqueueDueRows(ctx)) },
		OnPayload: func(payload []byte) { logFailure(ctx, "enqueue task", w.enqueuePayload(ctx, payload)) },
	})

	<-scheduler.Stop().Done()
	server.Shutdown()
	return nil
}

func (w *Worker) newScheduler(ctx context.Context) (*cron.Cron, error) {
	logger := cron.PrintfLogger(slog.NewLogLogger(slog.Default().Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithLocation(clock.IST), cron.WithChain(cron.SkipIfStillRunning(logger), cron.Recover(logger)))
	recovery := Sweep{Name: "enqueue due rows", Run: w.enqueueDueRows}
	for _, sweep := range append([]Sweep{recovery}, w.Sweeps...) {
		schedule := cmp.Or(sweep.Schedule, "@every "+w.Interval.String())
		if _, err := scheduler.AddFunc(schedule, func() { logFailure(ctx, sweep.Name, sweep.Run(ctx)) }); err != nil {
			return nil, fmt.Errorf("schedule sweep %s: %w", sweep.Name, err)
		}
	}
	return scheduler, nil
}

// newTaskServer gives each task type a queue of equal weight, so that a backlog of one does not starve another.
func (w *Worker) newTaskServer() (*asynq.Server, asynq.Handler) {
	queueWeights := map[string]int{}
	mux := asynq.NewServeMux()
	for _, processor := range w.Processors {
		queueWeights[w.getQueueName(processor.TaskType)] = 1
		mux.HandleFunc(string(processor.TaskType), func(ctx context.Context, task *asynq.Task) error {
			rowID, err := uuid.FromBytes(task.Payload())
			if err != nil {
				return err
			}
			return processor.Process(ctx, rowID)
		})
	}
	return asynq.NewServerFromRedisClient(w.Redis, asynq.Config{
		Concurrency:       concurrency,
		Queues:            queueWeights,
		TaskCheckInterval: pollInterval,
		Logger:            telemetry.LibraryLogger{},
		LogLevel:          asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logFailure(ctx, task.Type(), err)
		}),
	}), mux
}

func (w *Worker) enqueueDueRows(ctx context.Context) error {
	var errs []error
	for _, processor := range w.Processors {
		errs = append(errs, processor.visitDueRows(ctx, func(ctx context.Context, rowID uuid.UUID) error {
			return w.enqueue(ctx, queue.Task{Type: processor.TaskType, RowID: rowID})
		}))
	}
	return errors.Join(errs...)
}

func (w *Worker) enqueuePayload(ctx context.Context, payload []byte) error {
	var task queue.Task
	if err := json.Unmarshal(payload, &task); err != nil {
		return err
	}
	return w.enqueue(ctx, task)
}

// enqueue drops a duplicate, because every worker process receives the same tasks from PostgreSQL.
// It remembers a task for less than Interval, so that a failed one is enqueued again.
func (w *Worker) enqueue(ctx context.Context, task queue.Task) error {
	_, err := asynq.NewClientFromRedisClient(w.Redis).EnqueueContext(ctx, asynq.NewTask(string(task.Type), task.RowID[:]),
		asynq.Queue(w.getQueueName(task.Type)), asynq.Unique(w.Interval/2), asynq.MaxRetry(0), asynq.Timeout(taskTimeout))
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}

func (w *Worker) getQueueName(taskType queue.TaskType) string {
	return w.Namespace + ":" + string(taskType)
}

func logFailure(ctx context.Context, name string, err error) {
	if err != nil && !errors.Is(err, context.Canceled) {
		slog.ErrorContext(ctx, "background work failed", "name", name, "error", err)
	}
}
