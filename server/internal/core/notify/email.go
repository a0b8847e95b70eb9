package notify

import (
	"cmp"
	_ "embed"
	"html/template"
	"strings"

	"github.com/skip2/go-qrcode"
)

const (
	defaultHeaderColor = "#151543"
	passImageSize      = 480
)

//go:embed email.html
var emailSource string

var emailTemplate = template.Must(template.New("email").Parse(emailSource))

// EmailLayout is the optional content of an email's HTML part. Its zero value shows the
// message's subject and body.
type EmailLayout struct {
	// HeaderColor is a dark hex colour, usually the event's theme.
	HeaderColor string `json:",omitempty"`
	Kicker      string `json:",omitempty"`
	Heading     string `json:",omitempty"`
	Subheading  string `json:",omitempty"`
	// Text replaces Message.Body, which usually ends with the URL of the button.
	Text        string `json:",omitempty"`
	ButtonLabel string `json:",omitempty"`
	ButtonURL   string `json:",omitempty"`
	// PassCode is shown as an inline QR code.
	PassCode string `json:",omitempty"`
	// UnsubscribeURL is set by SendMessages.
	UnsubscribeURL string `json:",omitempty"`
}

func renderEmail(message Message) (Email, error) {
	layout := message.Layout
	layout.HeaderColor = cmp.Or(layout.HeaderColor, defaultHeaderColor)
	layout.Heading = cmp.Or(layout.Heading, message.Subject)
	lines := strings.Split(cmp.Or(layout.Text, message.Body), "\n")

	var html strings.Builder
	err := emailTemplate.Execute(&html, map[string]any{"Layout": layout, "Lines": lines})
	if err != nil {
		return Email{}, err
	}
	email := Email{
		ID: message.DeliveryID, To: message.Recipient, Subject: message.Subject, Text: message.Body, HTML: html.String(),
		UnsubscribeURL: layout.UnsubscribeURL,
	}
	if layout.UnsubscribeURL != "" {
		email.Text += "\n\nUnsubscribe from this host’s emails: " + layout.UnsubscribeURL
	}
	if layout.PassCode != "" {
		email.InlinePNG, err = qrcode.Encode(layout.PassCode, qrcode.Medium, passImageSize)
	}
	return email, err
}
