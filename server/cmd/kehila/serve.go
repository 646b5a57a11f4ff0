package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"sync"

	"kolkehila.app/server/internal/api"
	"kolkehila.app/server/internal/config"
	"kolkehila.app/server/internal/httpserver"
)

func runServe(ctx context.Context, _ []string) error {
	settings, err := config.LoadServer()
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stderr, &slog.HandlerOptions{Level: settings.LogLevel}))
	slog.SetDefault(logger)

	db, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer db.Close()
	if err := db.CheckSchema(ctx); err != nil {
		return err
	}

	app := httpserver.NewApp(logger, settings.TrustedProxies)
	// The console is registered first, so that the API's CORS middleware does not apply to it.
	deliverMail, err := registerConsole(app, db, logger)
	if err != nil {
		return err
	}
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

	stopTasks := startBackgroundTasks(ctx, publicAPI.RunLiveUpdates, deliverMail)
	defer stopTasks()
	return httpserver.Serve(ctx, app, listener)
}

// startBackgroundTasks returns a function that cancels the tasks and waits for them.
func startBackgroundTasks(ctx context.Context, tasks ...func(context.Context)) func() {
	ctx, cancel := context.WithCancel(ctx)
	var runningTasks sync.WaitGroup
	for _, runTask := range tasks {
		runningTasks.Go(func() { runTask(ctx) })
	}
	return func() {
		cancel()
		runningTasks.Wait()
	}
}
