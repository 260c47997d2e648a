package mail

import (
	"context"
	"errors"
	"fmt"
	"time"

	gomail "github.com/wneessen/go-mail"
)

const (
	smtpTimeout               = 30 * time.Second
	minPermanentFailureStatus = 500
)

// The values of SMTPConfig.Security.
const (
	SecurityStartTLS = "starttls"
	SecurityTLS      = "tls"
	SecurityNone     = "none"
)

// ErrRefused reports a permanent refusal of one message, for its recipient or its content.
var ErrRefused = errors.New("the message was refused")

// SMTPConfig describes the mail server. Its tags name the environment variables.
type SMTPConfig struct {
	Host     string `env:"SMTP_HOST,notEmpty"`
	Port     int    `env:"SMTP_PORT" envDefault:"587"`
	Security string `env:"SMTP_SECURITY" envDefault:"starttls"`
	Username string `env:"SMTP_USERNAME"`
	Password string `env:"SMTP_PASSWORD"`
	From     string `env:"MAIL_FROM,notEmpty"`
}

// SMTPSender sends each message over a new SMTP connection.
type SMTPSender struct{ Config SMTPConfig }

// Send delivers message to the mail server.
func (s SMTPSender) Send(ctx context.Context, message Message) error {
	outgoing := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := outgoing.From(s.Config.From); err != nil {
		return fmt.Errorf("parse MAIL_FROM: %w", err)
	}
	if err := outgoing.To(message.To); err != nil {
		return ErrRefused
	}
	outgoing.Subject(message.Subject)
	outgoing.SetGenHeader("Auto-Submitted", "auto-generated")
	outgoing.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(s.Config.Host, s.Config.getClientOptions()...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, outgoing)
	// A retry after a failed RSET or QUIT would deliver the message twice.
	if outgoing.IsDelivered() {
		return nil
	}
	// The text of a refusal quotes the address, which does not belong in a log.
	if sendError, ok := errors.AsType[*gomail.SendError](err); ok {
		concernsMessage := sendError.Reason == gomail.ErrSMTPRcptTo || sendError.Reason == gomail.ErrSMTPDataClose
		if concernsMessage && sendError.ErrorCode() >= minPermanentFailureStatus {
			return fmt.Errorf("%w with SMTP status %d", ErrRefused, sendError.ErrorCode())
		}
		return fmt.Errorf("%s failed with SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

func (c SMTPConfig) getClientOptions() []gomail.Option {
	// go-mail requires STARTTLS unless an option says otherwise.
	options := []gomail.Option{gomail.WithPort(c.Port), gomail.WithTimeout(smtpTimeout)}
	switch c.Security {
	case SecurityTLS:
		options = append(options, gomail.WithSSL())
	case SecurityNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if c.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(c.Username), gomail.WithPassword(c.Password))
	}
	return options
}
