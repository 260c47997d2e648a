// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	netmail "net/mail"
	"slices"
	"strings"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"

	"clausemark/server/internal/mail"
)

// Server records the messages that it accepts.
type Server struct {
	Config mail.SMTPConfig
	// RefusalStatus, unless zero, is the reply to every recipient.
	RefusalStatus atomic.Int32
	// RefusalCount is the number of refused recipients.
	RefusalCount atomic.Int32
	// ContentRefusalStatus, unless zero, is the reply to every message's content.
	ContentRefusalStatus atomic.Int32
	// DisconnectsAfterMessage closes the connection once a message is accepted.
	DisconnectsAfterMessage atomic.Bool

	mutex    sync.Mutex
	messages []mail.Message
}

// StartServer starts a server without TLS that stops after the test.
func StartServer(t *testing.T) *Server {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	server := &Server{Config: mail.SMTPConfig{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Security: mail.SecurityNone, From: "audits@example.com",
	}}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		return &session{server: server, connection: connection.Conn()}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	t.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// GetMessages returns the decoded messages. To lists the envelope recipients.
func (s *Server) GetMessages() []mail.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

type session struct {
	server     *Server
	connection net.Conn
	recipients []string
}

// Reset runs after the reply to a message's content.
func (s *session) Reset() {
	if len(s.recipients) > 0 && s.server.DisconnectsAfterMessage.Load() {
		_ = s.connection.Close()
	}
	s.recipients = nil
}

func (s *session) Logout() error                        { return nil }
func (s *session) Mail(string, *smtp.MailOptions) error { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if status := s.server.RefusalStatus.Load(); status != 0 {
		s.server.RefusalCount.Add(1)
		return &smtp.SMTPError{Code: int(status), Message: recipient + " refused"}
	}
	s.recipients = append(s.recipients, recipient)
	return nil
}

func (s *session) Data(reader io.Reader) error {
	if status := s.server.ContentRefusalStatus.Load(); status != 0 {
		return &smtp.SMTPError{Code: int(status), Message: "content refused"}
	}
	parsed, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(parsed.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(parsed.Body))
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, mail.Message{
		To: strings.Join(s.recipients, ","), Subject: subject, Body: strings.ReplaceAll(string(body), "\r\n", "\n"),
	})
	return nil
}
