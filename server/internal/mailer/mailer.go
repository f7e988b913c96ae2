// Package mailer sends plain-text mail through SMTP.
package mailer

import (
	"context"
	"errors"
	"fmt"
	"strings"

	"github.com/wneessen/go-mail"

	"faintwave.app/server/internal/config"
)

// Message is one plain-text mail.
type Message struct {
	To      string
	Subject string
	Body    string
}

// Sender delivers messages. Implementations are safe for concurrent use.
type Sender interface {
	Send(ctx context.Context, message Message) error
}

// SMTPSender delivers each message over a new SMTP connection.
type SMTPSender struct {
	settings config.SMTP
}

// NewSMTPSender returns an SMTPSender.
func NewSMTPSender(settings config.SMTP) *SMTPSender {
	return &SMTPSender{settings: settings}
}

// Send implements Sender.
func (s *SMTPSender) Send(ctx context.Context, message Message) error {
	msg := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := msg.From(s.settings.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := msg.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	msg.Subject(message.Subject)
	msg.SetBodyString(mail.TypeTextPlain, message.Body)

	client, err := mail.NewClient(s.settings.Host, s.buildOptions()...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, msg); err != nil {
		// The error is logged, and SMTP errors quote the recipient.
		return errors.New(strings.ReplaceAll(err.Error(), message.To, "[recipient]"))
	}
	return nil
}

func (s *SMTPSender) buildOptions() []mail.Option {
	options := []mail.Option{mail.WithPort(s.settings.Port)}
	switch s.settings.TLS {
	case config.TLSModeStartTLS:
		options = append(options, mail.WithTLSPolicy(mail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, mail.WithSSL())
	case config.TLSModeNone:
		options = append(options, mail.WithTLSPolicy(mail.NoTLS))
	}
	if s.settings.Username == "" {
		return options
	}
	return append(options,
		mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
		mail.WithUsername(s.settings.Username),
		mail.WithPassword(s.settings.Password),
	)
}
