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
	return smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{outbox: o}, nil
	}))
}

type smtpSession struct {
	outbox    *Outbox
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
	message := Message{Channel: notify.ChannelEmail, Recipient: s.recipient}
	if message.Subject, err = email.Header.Subject(); err != nil {
		return err
	}
	for {
		part, err := email.NextPart()
		if errors.Is(err, io.EOF) {
			return s.outbox.recordMessage(message)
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
