// Package dev holds the stand-ins that the dev server, the load test and the tests use. cmd/server does not import it.
package dev

import (
	"context"
	"log/slog"
	"regexp"
	"strings"
	"sync"

	"faintwave.app/server/internal/mailer"
)

var codePattern = regexp.MustCompile(`\b[0-9]{6}\b`)

// Mail is a sent message with the code that it contains, if any.
type Mail struct {
	To      string `json:"to"`
	Subject string `json:"subject"`
	Body    string `json:"body"`
	Code    string `json:"code,omitempty"`
}

// Outbox is a mailer.Sender that keeps messages in memory.
type Outbox struct {
	// Logger, if set, receives each message's code.
	Logger *slog.Logger

	mu    sync.Mutex
	mails []Mail
}

// Send implements mailer.Sender.
func (o *Outbox) Send(ctx context.Context, message mailer.Message) error {
	mail := Mail{To: message.To, Subject: message.Subject, Body: message.Body, Code: codePattern.FindString(message.Body)}
	if o.Logger != nil {
		o.Logger.InfoContext(ctx, mail.Subject, "to", mail.To, "code", mail.Code)
	}
	o.mu.Lock()
	defer o.mu.Unlock()
	o.mails = append(o.mails, mail)
	return nil
}

// ListMails returns the mails for recipient, or all if it is empty, oldest first.
func (o *Outbox) ListMails(recipient string) []Mail {
	o.mu.Lock()
	defer o.mu.Unlock()
	mails := []Mail{}
	for _, mail := range o.mails {
		if recipient == "" || strings.EqualFold(mail.To, recipient) {
			mails = append(mails, mail)
		}
	}
	return mails
}
