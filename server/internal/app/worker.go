package app

import "aaspaas/internal/worker"

// newWorker lists the background work. Worker.RunSweeps follows this order.
func (a *App) newWorker() *worker.Worker {
	services := a.Services
	return &worker.Worker{
		DB: a.DB, Redis: a.Redis, Namespace: a.Config.RedisNamespace,
		Sweeps: []worker.Sweep{
			{Name: "delete expired sessions", Schedule: "@hourly", Run: services.Auth.DeleteExpired},
		},
		Processors: []worker.Processor{},
	}
}
