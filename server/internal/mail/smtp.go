package mail

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net"
	"net/url"
	"strconv"

	"github.com/hibiken/asynq"
	gomail "github.com/wneessen/go-mail"
)

const minPermanentReplyCode = 500

var defaultPortByScheme = map[string]string{"smtp": "587", "smtps": "465"}

// sender delivers messages to one SMTP server.
type sender struct {
	client *gomail.Client
	from   string
}

// newSender's errors omit smtpURL, which may hold a password.
func newSender(smtpURL, from string) (*sender, error) {
	if err := gomail.NewMsg().From(from); err != nil {
		return nil, fmt.Errorf("MAIL_FROM must be an e-mail address: %w", err)
	}
	server, err := url.Parse(smtpURL)
	if err != nil || defaultPortByScheme[server.Scheme] == "" {
		return nil, errors.New("SMTP_URL must have the form smtp://user:password@host:port or smtps://…")
	}
	port, err := strconv.Atoi(cmp.Or(server.Port(), defaultPortByScheme[server.Scheme]))
	if err != nil {
		return nil, fmt.Errorf("parse the port of SMTP_URL: %w", err)
	}

	options, authType := []gomail.Option{gomail.WithPort(port)}, gomail.SMTPAuthAutoDiscover
	if server.Scheme == "smtps" {
		options = append(options, gomail.WithSSL())
	} else if server.Hostname() == "localhost" || net.ParseIP(server.Hostname()).IsLoopback() {
		// Every other server must offer STARTTLS, which is go-mail's default.
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		// Without TLS, discovery refuses PLAIN, which is all that most servers offer.
		authType = gomail.SMTPAuthPlainNoEnc
	}
	if password, hasPassword := server.User.Password(); hasPassword {
		options = append(options, gomail.WithSMTPAuth(authType),
			gomail.WithUsername(server.User.Username()), gomail.WithPassword(password))
	}
	client, err := gomail.NewClient(server.Hostname(), options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP_URL: %w", err)
	}
	return &sender{client: client, from: from}, nil
}

// send wraps asynq.SkipRetry around a permanent failure. Its errors are logged, so they omit the
// recipient and the server's reply, which usually repeats the recipient.
func (s *sender) send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg()
	if outgoing.From(s.from) != nil || outgoing.To(message.To) != nil {
		return fmt.Errorf("invalid address: %w", asynq.SkipRetry)
	}
	outgoing.Subject(message.Subject)
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	err := s.client.DialAndSendWithContext(ctx, outgoing)
	refusal, isRefusal := errors.AsType[*gomail.SendError](err)
	switch {
	case isRefusal && refusal.ErrorCode() >= minPermanentReplyCode:
		return fmt.Errorf("%s: SMTP reply %d: %w", refusal.Reason, refusal.ErrorCode(), asynq.SkipRetry)
	case isRefusal:
		return fmt.Errorf("%s: SMTP reply %d", refusal.Reason, refusal.ErrorCode())
	default:
		return err
	}
}
