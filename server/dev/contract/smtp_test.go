package contract

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ariya/dev/outbox"
	"ariya/internal/core/notify"
	"ariya/internal/platform/config"
	"ariya/internal/platform/contact"
)

func connectMailServer(t *testing.T) (mailer *notify.Mailer, recipient string) {
	if server := readSettings(t); server.SMTPHost != "" {
		t.Log("target: CONTRACT_SMTP_HOST")
		require.NotEmpty(t, server.MailFrom, "CONTRACT_MAIL_FROM is not set")
		require.NotEmpty(t, server.MailRecipient, "CONTRACT_MAIL_RECIPIENT is not set")
		cfg := config.Config{
			SMTPHost: server.SMTPHost, SMTPPort: server.SMTPPort, SMTPUsername: server.SMTPUsername, SMTPPassword: server.SMTPPassword,
			MailFrom: server.MailFrom,
		}
		return notify.NewMailer(cfg, mail.TLSMandatory), server.MailRecipient
	}
	t.Log("target: fake")
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	fake := new(outbox.Outbox).NewSMTPServer()
	go func() { _ = fake.Serve(listener) }() // Serve returns only when Close stops it.
	t.Cleanup(func() { assert.NoError(t, fake.Close()) })
	cfg := config.Config{SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, MailFrom: "Ariya <hello@example.com>"}
	return notify.NewMailer(cfg, mail.NoTLS), "tola@example.com"
}

func TestMailServerAcceptsEachKindOfEmail(t *testing.T) {
	t.Parallel()
	mailer, recipient := connectMailServer(t)
	defer mailer.Close()
	var service notify.Service
	service.Senders.Mailer = mailer

	for name, layout := range map[string]notify.EmailLayout{"unsubscribe link": {UnsubscribeURL: "https://ariya.example/unsubscribe/contract-test"}, "inline QR code": {PassCode: "contract-test"}} {
		err := service.DeliverCode(t.Context(), contact.Contact{Email: recipient}, notify.Content{
			Layout:  layout,
			Subject: "Ariya contract test for Ọláyínká: " + name, Body: "Ṣẹ́gun sprayed ₦5,000.",
		})

		assert.NoError(t, err, name)
	}
}
