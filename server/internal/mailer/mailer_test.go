package mailer

import (
	"io"
	"net"
	"net/mail"
	"strings"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"faintwave.app/server/internal/config"
)

var testMessage = Message{To: "ada@example.com", Subject: "Your code", Body: "123456"}

type recordingSession struct {
	texts chan<- string
}

func (recordingSession) Reset()                               {}
func (recordingSession) Logout() error                        { return nil }
func (recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (recordingSession) Rcpt(string, *smtp.RcptOptions) error { return nil }

func (s recordingSession) Data(reader io.Reader) error {
	text, err := io.ReadAll(reader)
	s.texts <- string(text)
	return err
}

// startSMTPServer starts a server that does not offer STARTTLS.
func startSMTPServer(t *testing.T, tlsMode config.TLSMode) (*SMTPSender, <-chan string) {
	texts := make(chan string, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return recordingSession{texts}, nil }))
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })

	port := listener.Addr().(*net.TCPAddr).Port
	return NewSMTPSender(config.SMTP{Host: "127.0.0.1", Port: port, TLS: tlsMode, From: "Faintwave <no-reply@example.com>"}), texts
}

func TestSendDeliversThroughSMTP(t *testing.T) {
	sender, texts := startSMTPServer(t, config.TLSModeNone)

	require.NoError(t, sender.Send(t.Context(), testMessage))

	text := <-texts
	actual, err := mail.ReadMessage(strings.NewReader(text))
	require.NoError(t, err)
	assert.Equal(t, "<ada@example.com>", actual.Header.Get("To"))
	assert.Equal(t, "Your code", actual.Header.Get("Subject"))
	assert.Contains(t, text, "\r\n\r\n123456")
}

func TestSendDoesNotFallBackToPlainText(t *testing.T) {
	sender, texts := startSMTPServer(t, config.TLSModeStartTLS)

	err := sender.Send(t.Context(), testMessage)

	require.ErrorContains(t, err, "STARTTLS")
	assert.Empty(t, texts)
}
