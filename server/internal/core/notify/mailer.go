package notify

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/wneessen/go-mail"
	"github.com/wneessen/go-mail/smtp"

	"ariya/internal/platform/config"
)

const (
	// InlineImageName is the content id of Email.InlinePNG: reference it as "cid:pass.png".
	InlineImageName = "pass.png"

	// idleCommandTimeout bounds a command on an idle connection, which a firewall may have dropped silently.
	idleCommandTimeout = time.Second
	// minRejectionStatus excludes the lower 5xx statuses, which concern our commands or our login.
	minRejectionStatus = 550
)

// Email is one message with a text part, an HTML part and an optional inline image.
type Email struct {
	// ID is the same on every attempt, and becomes the Message-ID.
	ID             uuid.UUID
	To             string
	Subject        string
	Text           string
	HTML           string
	InlinePNG      []byte
	UnsubscribeURL string
}

// Mailer sends email through an SMTP server, and reuses its connections. It is safe for concurrent use.
type Mailer struct {
	config          config.Config
	tlsPolicy       mail.TLSPolicy
	idleConnections chan *smtp.Client
}

// NewMailer returns a Mailer for the SMTP server of cfg. It connects on the first Send.
func NewMailer(cfg config.Config, tlsPolicy mail.TLSPolicy) *Mailer {
	return &Mailer{config: cfg, tlsPolicy: tlsPolicy, idleConnections: make(chan *smtp.Client, deliveryBatchSize)}
}

// Send returns nil once the server has accepted email, whatever happens to the connection afterwards.
func (m *Mailer) Send(ctx context.Context, email Email) error {
	message, err := m.buildMessage(email)
	if err != nil {
		return err
	}
	client, err := m.newClient(getSenderDomain(message))
	if err != nil {
		return err
	}
	if connection := m.takeLiveConnection(); connection != nil {
		// A server that limits the emails of one connection refuses the next MAIL command.
		if err := m.transmitEmail(client, connection, message); !isMailCommandError(err) {
			return convertSendError(err)
		}
	}
	connection, err := client.DialToSMTPClientWithContext(ctx)
	if err != nil {
		return fmt.Errorf("connect to SMTP_HOST: %w", err)
	}
	return convertSendError(m.transmitEmail(client, connection, message))
}

// transmitEmail sends message, and then keeps connection for reuse or closes it.
func (m *Mailer) transmitEmail(client *mail.Client, connection *smtp.Client, message *mail.Msg) error {
	err := client.SendWithSMTPClient(connection, message)
	if message.IsDelivered() {
		m.releaseConnection(connection)
		return nil
	}
	_ = connection.Close() // The send error is the one to report.
	return err
}

// Close ends the idle connections.
func (m *Mailer) Close() {
	var quits sync.WaitGroup
	for connection := m.takeIdleConnection(); connection != nil; connection = m.takeIdleConnection() {
		quits.Go(func() { quitConnection(connection) })
	}
	quits.Wait()
}

// takeLiveConnection returns an idle connection that still answers, or nil.
func (m *Mailer) takeLiveConnection() *smtp.Client {
	connection := m.takeIdleConnection()
	// go-mail's own check would run under the expired deadline of the previous send.
	if connection != nil && (connection.UpdateDeadline(idleCommandTimeout) != nil || connection.Reset() != nil) {
		_ = connection.Close() // The server has already dropped it.
		return nil
	}
	return connection
}

func (m *Mailer) takeIdleConnection() *smtp.Client {
	select {
	case connection := <-m.idleConnections:
		return connection
	default:
		return nil
	}
}

func (m *Mailer) releaseConnection(connection *smtp.Client) {
	select {
	case m.idleConnections <- connection:
	default:
		quitConnection(connection)
	}
}

// quitConnection ignores a failed QUIT, after which go-mail leaves the socket open.
func quitConnection(connection *smtp.Client) {
	if connection.UpdateDeadline(idleCommandTimeout) != nil || connection.Quit() != nil {
		_ = connection.Close()
	}
}

func (m *Mailer) newClient(senderDomain string) (*mail.Client, error) {
	options := []mail.Option{
		mail.WithTLSPolicy(m.tlsPolicy), mail.WithPort(m.config.SMTPPort), mail.WithTimeout(sendTimeout), mail.WithHELO(senderDomain),
		mail.WithoutNoop(), mail.WithoutRset(), // takeLiveConnection does the work of both with one command.
	}
	if m.config.SMTPPort == mail.DefaultPortSSL {
		options = append(options, mail.WithSSL())
	}
	if m.config.SMTPUsername != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.config.SMTPUsername), mail.WithPassword(m.config.SMTPPassword))
	}
	return mail.NewClient(m.config.SMTPHost, options...)
}

func (m *Mailer) buildMessage(email Email) (*mail.Msg, error) {
	message := mail.NewMsg()
	if err := message.From(m.config.MailFrom); err != nil {
		return nil, err
	}
	if err := message.To(email.To); err != nil {
		return nil, fmt.Errorf("%w: the recipient is not a valid email address", ErrRejected)
	}
	message.SetMessageIDWithValue(email.ID.String() + "@" + getSenderDomain(message))
	if email.UnsubscribeURL != "" {
		// RFC 8058. SetGenHeader would fold the line, which some receivers do not parse.
		message.SetGenHeaderPreformatted(mail.HeaderListUnsubscribe, "<"+email.UnsubscribeURL+">")
		message.SetGenHeaderPreformatted(mail.HeaderListUnsubscribePost, "List-Unsubscribe=One-Click")
	}
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Text)
	message.AddAlternativeString(mail.TypeTextHTML, email.HTML)
	if len(email.InlinePNG) == 0 {
		return message, nil
	}
	err := message.EmbedReader(InlineImageName, bytes.NewReader(email.InlinePNG))
	return message, err
}

func getSenderDomain(message *mail.Msg) string {
	address := message.GetFrom()[0].Address
	return address[strings.LastIndex(address, "@")+1:]
}

func isMailCommandError(err error) bool {
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	return isSendError && sendError.Reason == mail.ErrSMTPMailFrom
}

// convertSendError replaces the library's message, which lists the recipient and must not reach the log.
func convertSendError(err error) error {
	sendError, isSendError := errors.AsType[*mail.SendError](err)
	if !isSendError {
		return err
	}
	failure := fmt.Errorf("SMTP delivery failed: %s (status %d)", sendError.Reason, sendError.ErrorCode())
	concernsMessage := sendError.Reason == mail.ErrSMTPRcptTo || sendError.Reason == mail.ErrSMTPDataClose
	if concernsMessage && sendError.ErrorCode() >= minRejectionStatus {
		return fmt.Errorf("%w: %w", ErrRejected, failure)
	}
	return failure
}
