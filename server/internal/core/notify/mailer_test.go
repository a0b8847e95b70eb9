package notify_test

import (
	"net"
	"net/textproto"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ariya/internal/core/notify"
	"ariya/internal/platform/config"
)

// acceptEmailAndDisconnect serves one connection, and closes it right after accepting its first email.
func acceptEmailAndDisconnect(listener net.Listener) {
	socket, err := listener.Accept()
	if err != nil {
		return
	}
	connection := textproto.NewConn(socket)
	defer connection.Close()
	for reply, command := "220 ready", ""; command != "DATA" && err == nil; reply = "250 ok" {
		_ = connection.PrintfLine("%s", reply)
		command, err = connection.ReadLine()
	}
	_ = connection.PrintfLine("354 continue")
	_, _ = connection.ReadDotBytes()
	_ = connection.PrintfLine("250 queued")
}

func TestAcceptedEmailIsSentAlthoughTheServerAnswersNoQUIT(t *testing.T) {
	t.Parallel()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	defer listener.Close()
	go acceptEmailAndDisconnect(listener)
	cfg := config.Config{SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, MailFrom: "hello@example.com"}
	mailer := notify.NewMailer(cfg, mail.NoTLS)
	defer mailer.Close()

	assert.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: "Your pass"}))
}
