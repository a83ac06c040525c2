package app

import (
	"aaspaas/internal/wallet"
	"aaspaas/internal/worker"
)

// newWorker lists the background work. Worker.RunSweeps follows this order.
func (a *App) newWorker() *worker.Worker {
	services := a.Services
	return &worker.Worker{
		DB: a.DB, Redis: a.Redis, Namespace: a.Config.RedisNamespace,
		Sweeps: []worker.Sweep{
			{Name: "delete expired sessions", Schedule: "@hourly", Run: services.Auth.DeleteExpired},
			{Name: "credit referral rewards", Schedule: "@every 1m", Run: services.Wallets.CreditDueRewards},
		},
		Processors: []worker.Processor{
			{TaskType: wallet.PayoutTask, Process: services.Wallets.ProcessPayout, ListDue: services.Wallets.ListProcessingPayouts},
		},
	}
}
