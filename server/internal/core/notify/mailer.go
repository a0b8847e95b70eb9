package notify

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/wneessen/go-mail"

	"ariya/internal/platform/config"
)

// InlineImageName is the content id of Email.InlinePNG: reference it as "cid:pass.png".
const InlineImageName = "pass.png"

// Email is one message with a text part, an HTML part and an optional inline image.
type Email struct {
	To        string
	Subject   string
	Text      string
	HTML      string
	InlinePNG []byte
}

// Mailer sends email through the SMTP server of Config.
type Mailer struct {
	Config    config.Config
	TLSPolicy mail.TLSPolicy
}

// Send delivers email on a connection of its own.
func (m Mailer) Send(ctx context.Context, email Email) error {
	message, err := m.buildMessage(email)
	if err != nil {
		return err
	}
	client, err := m.newClient()
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if sendError, ok := errors.AsType[*mail.SendError](err); ok {
		// The library's message lists the recipient, which must not reach the log.
		return fmt.Errorf("SMTP delivery failed: %s (status %d)", sendError.Reason, sendError.ErrorCode())
	}
	return err
}

func (m Mailer) newClient() (*mail.Client, error) {
	options := []mail.Option{mail.WithTLSPolicy(m.TLSPolicy), mail.WithPort(m.Config.SMTPPort), mail.WithTimeout(sendTimeout)}
	if m.Config.SMTPPort == mail.DefaultPortSSL {
		options = append(options, mail.WithSSL())
	}
	if m.Config.SMTPUsername != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover),
			mail.WithUsername(m.Config.SMTPUsername), mail.WithPassword(m.Config.SMTPPassword))
	}
	return mail.NewClient(m.Config.SMTPHost, options...)
}

func (m Mailer) buildMessage(email Email) (*mail.Msg, error) {
	message := mail.NewMsg()
	if err := message.From(m.Config.MailFrom); err != nil {
		return nil, err
	}
	if err := message.To(email.To); err != nil {
		return nil, errors.New("the recipient is not a valid email address")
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
