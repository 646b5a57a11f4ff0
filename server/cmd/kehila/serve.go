package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"sync"

	"kolkehila.app/server/internal/api"
	"kolkehila.app/server/internal/config"
	"kolkehila.app/server/internal/httpserver"
)

func runServe(ctx context.Context, _ []string) (err error) {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))

	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, db.Close()) }()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}

	app := httpserver.NewApp(logger, settings.TrustedProxies)
	publicAPI, err := api.New(db, settings.CacheDirectory, logger)
	if err != nil {
		return err
	}
	publicAPI.Register(app, settings.CORSOrigins)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.ListenAddress)
	if err != nil {
		return fmt.Errorf("bind LISTEN_ADDRESS: %w", err)
	}
	logger.Info("listening", "address", listener.Addr().String())

	var backgroundTasks sync.WaitGroup
	defer backgroundTasks.Wait()
	ctx, stopBackgroundTasks := context.WithCancel(ctx)
	defer stopBackgroundTasks()
	backgroundTasks.Go(func() { publicAPI.RunLiveUpdates(ctx) })
	return httpserver.Serve(ctx, app, listener)
}
