package outbox

import (
	"errors"
	"io"
	"strings"

	"github.com/emersion/go-message/mail"
	"github.com/emersion/go-smtp"

	"ariya/internal/core/notify"
)

// NewSMTPServer returns an SMTP server that records each email in o.
func (o *Outbox) NewSMTPServer() *smtp.Server {
	return smtp.NewServer(smtp.BackendFunc(func(connection *smtp.Conn) (smtp.Session, error) {
		o.mutex.Lock()
		defer o.mutex.Unlock()
		o.smtpConnections = append(o.smtpConnections, connection.Conn())
		return &smtpSession{outbox: o, heloName: connection.Hostname()}, nil
	}))
}

// CountSMTPConnections returns the number of connections that have been opened.
func (o *Outbox) CountSMTPConnections() int {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	return len(o.smtpConnections)
}

// DropSMTPConnections closes every connection without a reply, as a server's idle timeout does.
func (o *Outbox) DropSMTPConnections() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	for _, connection := range o.smtpConnections {
		_ = connection.Close() // The client may have closed it first.
	}
}

type smtpSession struct {
	outbox    *Outbox
	heloName  string
	recipient string
}

func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }
func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	email, err := mail.CreateReader(data)
	if err != nil {
		return err
	}
	message := Message{Channel: notify.ChannelEmail, Recipient: s.recipient, ID: email.Header.Get("Message-ID"), HELOName: s.heloName}
	if email.Header.Get("List-Unsubscribe-Post") == "List-Unsubscribe=One-Click" {
		message.UnsubscribeURL = strings.Trim(email.Header.Get("List-Unsubscribe"), "<>")
	}
	if message.Subject, err = email.Header.Subject(); err != nil {
		return err
	}
	for {
		part, err := email.NextPart()
		if errors.Is(err, io.EOF) {
			return s.recordEmail(message)
		}
		if err != nil {
			return err
		}
		content, err := io.ReadAll(part.Body)
		if err != nil {
			return err
		}
		switch mediaType, _, _ := strings.Cut(part.Header.Get("Content-Type"), ";"); mediaType {
		case "text/plain":
			message.Body = string(content)
		case "text/html":
			message.HTML = string(content)
		case "image/png":
			message.InlinePNG = content
		}
	}
}

// recordEmail answers 451 while the recipient is unavailable. The library answers any other error with 554.
func (s *smtpSession) recordEmail(message Message) error {
	err := s.outbox.recordMessage(message)
	if errors.Is(err, errUnavailable) {
		return &smtp.SMTPError{Code: 451, Message: err.Error()}
	}
	return err
}
