// Package app builds the server from its settings and its outside services.
package app

import (
	"context"
	"errors"
	"fmt"
	"net/http"

	"github.com/redis/go-redis/v9"

	"aaspaas/internal/account"
	"aaspaas/internal/application"
	"aaspaas/internal/auth"
	"aaspaas/internal/backoffice"
	"aaspaas/internal/clock"
	"aaspaas/internal/company"
	"aaspaas/internal/config"
	"aaspaas/internal/database"
	"aaspaas/internal/datakey"
	"aaspaas/internal/dispute"
	"aaspaas/internal/feed"
	"aaspaas/internal/gazetteer"
	"aaspaas/internal/httpapi"
	"aaspaas/internal/invite"
	"aaspaas/internal/job"
	"aaspaas/internal/live"
	"aaspaas/internal/mail"
	"aaspaas/internal/notification"
	"aaspaas/internal/profile"
	"aaspaas/internal/ratelimit"
	"aaspaas/internal/referral"
	"aaspaas/internal/search"
	"aaspaas/internal/staff"
	"aaspaas/internal/talent"
	"aaspaas/internal/tile"
	"aaspaas/internal/wallet"
	"aaspaas/internal/worker"
)

// Adapters are the outside services. The production entry point passes real ones; dev and tests pass fakes.
type Adapters struct {
	Clock         clock.Clock
	SmsSender     auth.SmsSender
	PayoutGateway wallet.PayoutGateway
	MailSender    mail.Sender
}

// App is a server that is ready to listen.
type App struct {
	Config            config.Config
	DB                *database.DB
	Redis             *redis.Client
	Services          *httpapi.Server
	Staff             *staff.Service
	APIHandler        http.Handler
	BackofficeHandler http.Handler
	Worker            *worker.Worker
}

// New connects to a migrated database and to Redis. The caller closes the App.
func New(ctx context.Context, settings config.Config, adapters Adapters) (*App, error) {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		return nil, fmt.Errorf("parse REDIS_URL: %w", err)
	}
	redisOptions.ContextTimeoutEnabled = true
	db, err := database.Open(ctx, settings.DatabaseURL, settings.DatabaseMaxConnections)
	if err != nil {
		return nil, err
	}
	app := &App{Config: settings, DB: db, Redis: redis.NewClient(redisOptions)}
	if err := app.buildServices(ctx, adapters); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the connections.
func (a *App) Close() error {
	a.DB.Pool.Close()
	err := a.Redis.Close()
	if a.Services != nil {
		err = errors.Join(err, a.Services.Tiles.Close())
	}
	return err
}

func (a *App) buildServices(ctx context.Context, adapters Adapters) error {
	db, appClock := a.DB, adapters.Clock
	places, err := gazetteer.Load()
	if err != nil {
		return err
	}
	dataKey, err := datakey.New(a.Config.DataKey)
	if err != nil {
		return fmt.Errorf("derive keys from DATA_KEY: %w", err)
	}
	tiles, err := tile.NewService(ctx, places, a.Config.MbtilesPath)
	if err != nil {
		return err
	}
	index, err := search.Load(ctx, db.Pool, appClock, []byte(a.Config.TokenKey))
	if err != nil {
		return err
	}
	authService, err := auth.NewService(db, appClock, adapters.SmsSender, []byte(a.Config.TokenKey))
	if err != nil {
		return err
	}
	referrals := &referral.Service{DB: db, Clock: appClock, DataKey: dataKey}
	mailer := &mail.Service{DB: db, Clock: appClock, Sender: adapters.MailSender, PublicURL: a.Config.PublicURL}
	a.Services = &httpapi.Server{
		Config:        a.Config,
		DB:            db,
		Limiter:       ratelimit.New(a.Redis, a.Config.RedisNamespace),
		Auth:          authService,
		Gazetteer:     places,
		Tiles:         tiles,
		Profiles:      &profile.Service{DB: db, Clock: appClock, Gazetteer: places, Referrals: referrals, Mail: mailer},
		Feed:          &feed.Service{DB: db, Clock: appClock, Index: index, PublicURL: a.Config.PublicURL},
		Talent:        &talent.Service{DB: db, Index: index},
		Companies:     &company.Service{DB: db, Clock: appClock, Gazetteer: places},
		Jobs:          &job.Service{DB: db, Clock: appClock, Gazetteer: places},
		Applications:  &application.Service{DB: db, Clock: appClock},
		Invites:       &invite.Service{DB: db, Clock: appClock},
		Disputes:      &dispute.Service{DB: db, Clock: appClock},
		Referrals:     referrals,
		Wallets:       &wallet.Service{DB: db, Clock: appClock, DataKey: dataKey, Gateway: adapters.PayoutGateway},
		Accounts:      &account.Service{DB: db, Clock: appClock},
		Notifications: &notification.Service{DB: db, Clock: appClock},
		Live:          live.NewHub(db),
		Mail:          mailer,
	}
	a.Staff = &staff.Service{DB: db, Clock: appClock}
	a.Worker = a.newWorker()
	a.BackofficeHandler = a.Services.AddMiddleware(backoffice.NewHandler(&backoffice.Server{DB: db, Clock: appClock, Staff: a.Staff}))
	a.APIHandler, err = httpapi.NewHandler(a.Services, a.newPublicMux())
	return err
}
