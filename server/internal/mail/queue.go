// Package mail sends e-mail from a Redis-backed job queue, so that a request never waits for SMTP.
package mail

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
)

const (
	taskType  = "mail:send"
	queueName = "kol-kehila-mail"
	// With delays that double from one second, the last retry is after about 68 minutes.
	maxRetryCount = 12
	sendTimeout   = time.Minute
)

// Config is empty if mail is off.
type Config struct {
	SMTPURL  string `env:"SMTP_URL"`
	RedisURL string `env:"REDIS_URL"`
	From     string `env:"MAIL_FROM"`
}

// Message is a plain-text e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Queue accepts messages and, while Run is running, delivers them.
type Queue struct {
	client *asynq.Client
	worker *asynq.Server
	sender *sender
}

// NewQueue validates config without connecting to Redis or the SMTP server.
func NewQueue(config Config, logger *slog.Logger) (*Queue, error) {
	sender, err := newSender(config.SMTPURL, config.From)
	if err != nil {
		return nil, err
	}
	redis, err := asynq.ParseRedisURI(config.RedisURL)
	if err != nil {
		// The cause quotes the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://:password@host:port/database or rediss://…")
	}
	worker := asynq.NewServer(redis, asynq.Config{
		Concurrency:              1,
		Queues:                   map[string]int{queueName: 1},
		Logger:                   queueLogger{logger},
		LogLevel:                 asynq.WarnLevel,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           func(retryCount int, _ error, _ *asynq.Task) time.Duration { return time.Second << retryCount },
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, _ *asynq.Task, err error) {
			logger.WarnContext(ctx, "mail delivery failed", "error", err)
		}),
	})
	return &Queue{client: asynq.NewClient(redis), worker: worker, sender: sender}, nil
}

// Enqueue returns once Redis holds the message.
func (q *Queue) Enqueue(ctx context.Context, message Message) error {
	payload, err := json.Marshal(message)
	if err != nil {
		return fmt.Errorf("encode message: %w", err)
	}
	_, err = q.client.EnqueueContext(ctx, asynq.NewTask(taskType, payload),
		asynq.Queue(queueName), asynq.MaxRetry(maxRetryCount), asynq.Timeout(sendTimeout))
	if err != nil {
		return fmt.Errorf("enqueue message: %w", err)
	}
	return nil
}

// Run delivers messages until ctx is canceled, and then closes the connections to Redis.
func (q *Queue) Run(ctx context.Context) error {
	if err := q.worker.Start(asynq.HandlerFunc(q.handleTask)); err != nil {
		return fmt.Errorf("start mail worker: %w", err)
	}
	<-ctx.Done()
	q.worker.Shutdown()
	return q.client.Close()
}

func (q *Queue) handleTask(ctx context.Context, task *asynq.Task) error {
	var message Message
	if err := json.Unmarshal(task.Payload(), &message); err != nil {
		return fmt.Errorf("decode message: %w: %w", err, asynq.SkipRetry)
	}
	return q.sender.send(ctx, message)
}

// queueLogger adapts slog to asynq.Logger.
type queueLogger struct {
	logger *slog.Logger
}

func (l queueLogger) Debug(values ...any) {
	l.logger.Debug("mail queue", "detail", fmt.Sprint(values...))
}
func (l queueLogger) Info(values ...any) {
	l.logger.Info("mail queue", "detail", fmt.Sprint(values...))
}
func (l queueLogger) Warn(values ...any) {
	l.logger.Warn("mail queue", "detail", fmt.Sprint(values...))
}
func (l queueLogger) Error(values ...any) {
	l.logger.Error("mail queue", "detail", fmt.Sprint(values...))
}
func (l queueLogger) Fatal(values ...any) { l.Error(values...) }
