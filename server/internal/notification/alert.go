package notification

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"aaspaas/internal/queue"
	"aaspaas/internal/store"
)

// TaskSendJobAlerts is the task that Service.SendJobAlerts processes.
const TaskSendJobAlerts queue.TaskType = "send_job_alerts"

// AnnounceJob records that the alerts for a newly published job are due. Its cost does not depend on
// the number of seekers. The alerts of a company that is not verified wait until it is.
func AnnounceJob(ctx context.Context, tx *store.Queries, jobID uuid.UUID, now time.Time) error {
	if err := tx.InsertJobAnnouncement(ctx, store.InsertJobAnnouncementParams{JobID: jobID, Now: now}); err != nil {
		return fmt.Errorf("insert job announcement: %w", err)
	}
	return queue.Enqueue(ctx, tx, TaskSendJobAlerts, jobID)
}
