package app

import (
	"aaspaas/internal/mail"
	"aaspaas/internal/notification"
	"aaspaas/internal/wallet"
	"aaspaas/internal/worker"
)

// newWorker lists the background work. Worker.RunSweeps follows this order.
func (a *App) newWorker() *worker.Worker {
	services := a.Services
	return &worker.Worker{
		DB: a.DB, Redis: a.Redis, Namespace: a.Config.RedisNamespace, Interval: a.Config.SweepInterval,
		Sweeps: []worker.Sweep{
			{Name: "delete expired sessions", Schedule: "@hourly", Run: services.Auth.DeleteExpired},
			{Name: "delete expired staff sessions", Schedule: "@hourly", Run: a.Staff.DeleteExpired},
			{Name: "remind of interviews", Run: services.Notifications.RemindOfInterviews},
			{Name: "delete expired notifications", Schedule: "@hourly", Run: services.Notifications.DeleteExpired},
			{Name: "delete expired confirmation links", Schedule: "@hourly", Run: services.Mail.DeleteExpired},
		},
		Processors: []worker.Processor{
			{TaskType: wallet.RewardTask, Process: services.Wallets.CreditReward, ListDue: services.Wallets.ListDueRewards},
			{TaskType: wallet.PayoutTask, Process: services.Wallets.ProcessPayout, ListDue: services.Wallets.ListProcessingPayouts},
			{TaskType: notification.TaskSendJobAlerts, Process: services.Notifications.SendJobAlerts, ListDue: services.Notifications.ListDueJobAlerts},
			{TaskType: mail.TaskSend, Process: services.Mail.SendQueued, ListDue: services.Mail.ListDue},
		},
	}
}
