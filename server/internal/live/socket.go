package live

import (
	"errors"
	"fmt"
	"time"

	"github.com/gorilla/websocket"
	"golang.org/x/time/rate"
)

const (
	maxMessageBytes      = 4096
	maxMessagesPerSecond = 20
	maxMessageBurst      = 100

	closeSessionEnded    = 4401
	closeMembershipEnded = 4403
)

var (
	errHubClosed       = errors.New("server is shutting down")
	errSocketLost      = errors.New("socket closed or timed out")
	errConnectionLimit = fmt.Errorf("the user already has %d connections", maxConnectionsPerUser)
)

// socket adds timeouts, input limits and close codes to a WebSocket. It supports one reading and
// one writing goroutine.
type socket struct {
	transport *websocket.Conn
	timing    Timing
	limiter   *rate.Limiter
}

func newSocket(transport *websocket.Conn, timing Timing) *socket {
	transport.SetReadLimit(maxMessageBytes)
	transport.SetPongHandler(func(string) error {
		return transport.SetReadDeadline(time.Now().Add(timing.PongTimeout))
	})
	return &socket{transport: transport, timing: timing, limiter: rate.NewLimiter(maxMessagesPerSecond, maxMessageBurst)}
}

// readMessages passes the authenticate message and then each presence message to handle, until
// the first error.
func (s *socket) readMessages(handle func(clientMessage)) error {
	if err := s.transport.SetReadDeadline(time.Now().Add(s.timing.PongTimeout)); err != nil {
		return wrapSocketError(err)
	}
	for expectedType := typeAuthenticate; ; expectedType = typePresence {
		_, data, err := s.transport.ReadMessage()
		if err != nil {
			return wrapSocketError(err)
		}
		if !s.limiter.Allow() {
			return fmt.Errorf("%w: more than %d messages per second", errInvalidMessage, maxMessagesPerSecond)
		}
		message, err := parseClientMessage(data, expectedType)
		if err != nil {
			return err
		}
		handle(message)
	}
}

// writeMessage fails if the client does not accept the message within the operation timeout.
func (s *socket) writeMessage(message serverMessage) error {
	if err := s.transport.SetWriteDeadline(s.getWriteDeadline()); err != nil {
		return wrapSocketError(err)
	}
	return wrapSocketError(s.transport.WriteJSON(message))
}

func (s *socket) writePing() error {
	return wrapSocketError(s.transport.WriteControl(websocket.PingMessage, nil, s.getWriteDeadline()))
}

// close tells the client the cause, if it can still be reached, and ends readMessages.
func (s *socket) close(cause error) {
	if !errors.Is(cause, errSocketLost) {
		_ = s.transport.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(describeClose(cause)), s.getWriteDeadline())
	}
	_ = s.transport.Close()
}

func (s *socket) getWriteDeadline() time.Time {
	return time.Now().Add(s.timing.OperationTimeout)
}

func wrapSocketError(err error) error {
	if err == nil {
		return nil
	}
	return fmt.Errorf("%w: %w", errSocketLost, err)
}

func describeClose(cause error) (code int, reason string) {
	switch {
	case errors.Is(cause, ErrSessionEnded):
		return closeSessionEnded, ErrSessionEnded.Error()
	case errors.Is(cause, ErrMembershipEnded):
		return closeMembershipEnded, ErrMembershipEnded.Error()
	case errors.Is(cause, errInvalidMessage):
		return websocket.ClosePolicyViolation, cause.Error()
	case errors.Is(cause, errConnectionLimit):
		return websocket.CloseTryAgainLater, errConnectionLimit.Error()
	case errors.Is(cause, errHubClosed):
		return websocket.CloseGoingAway, errHubClosed.Error()
	case errors.Is(cause, errSocketLost):
		return websocket.CloseAbnormalClosure, errSocketLost.Error()
	default:
		return websocket.CloseInternalServerErr, "internal error"
	}
}
