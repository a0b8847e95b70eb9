package notify_test

import (
	"bytes"
	"net"
	netmail "net/mail"
	"net/textproto"
	"strconv"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"github.com/wneessen/go-mail"

	"ariya/internal/core/notify"
	"ariya/internal/platform/config"
)

const concurrentEmailCount = 20

// smtpServer accepts emailLimit emails on each connection. It then disconnects, or refuses the next MAIL command.
type smtpServer struct {
	emailLimit         int
	disconnectsAtLimit bool
}

// startMailer returns a Mailer that is connected to s, and the headers of the emails that s accepts.
func (s smtpServer) startMailer(t *testing.T) (*notify.Mailer, <-chan netmail.Header) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	headers := make(chan netmail.Header, 2*concurrentEmailCount)
	go func() {
		for socket, err := listener.Accept(); err == nil; socket, err = listener.Accept() {
			go s.serveConnection(textproto.NewConn(socket), headers)
		}
	}()
	cfg := config.Config{SMTPHost: "127.0.0.1", SMTPPort: listener.Addr().(*net.TCPAddr).Port, MailFrom: "hello@example.com"}
	mailer := notify.NewMailer(cfg, mail.NoTLS)
	t.Cleanup(mailer.Close)
	return mailer, headers
}

func (s smtpServer) serveConnection(connection *textproto.Conn, headers chan<- netmail.Header) {
	defer connection.Close()
	_ = connection.PrintfLine("220 ready")
	for emailCount := 0; emailCount < s.emailLimit || !s.disconnectsAtLimit; {
		switch command, err := connection.ReadLine(); {
		case err != nil:
			return
		case strings.HasPrefix(command, "MAIL") && emailCount == s.emailLimit:
			_ = connection.PrintfLine("421 too many messages in this connection")
		case command == "DATA":
			_ = connection.PrintfLine("354 continue")
			data, _ := connection.ReadDotBytes()
			if message, err := netmail.ReadMessage(bytes.NewReader(data)); err == nil {
				headers <- message.Header
			}
			emailCount++
			_ = connection.PrintfLine("250 queued")
		default:
			_ = connection.PrintfLine("250 ok")
		}
	}
}

func TestAcceptedEmailIsSentAlthoughTheServerAnswersNoQUIT(t *testing.T) {
	t.Parallel()
	mailer, _ := smtpServer{emailLimit: 1, disconnectsAtLimit: true}.startMailer(t)

	assert.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: "Your pass"}))
}

func TestConnectionAtTheServersEmailLimitIsReplaced(t *testing.T) {
	t.Parallel()
	mailer, _ := smtpServer{emailLimit: 1}.startMailer(t)
	require.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: "Your pass"}))

	assert.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: "Your code"}))
}

func TestConcurrentEmailsEachArriveOnce(t *testing.T) {
	t.Parallel()
	mailer, headers := smtpServer{emailLimit: concurrentEmailCount}.startMailer(t)

	var expected, actual []string
	var sends sync.WaitGroup
	for index := range concurrentEmailCount {
		subject := strconv.Itoa(index)
		expected = append(expected, subject)
		sends.Go(func() { assert.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: subject})) })
	}
	sends.Wait()

	for len(headers) > 0 {
		actual = append(actual, (<-headers).Get("Subject"))
	}
	assert.ElementsMatch(t, expected, actual)
}

func TestLineBreakInASubjectAddsNoHeader(t *testing.T) {
	t.Parallel()
	mailer, headers := smtpServer{emailLimit: 1}.startMailer(t)

	require.NoError(t, mailer.Send(t.Context(), notify.Email{To: recipient, Subject: "Party\r\nReply-To: other@example.com"}))

	assert.Empty(t, (<-headers).Get("Reply-To"))
}
