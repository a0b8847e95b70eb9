package contact

import (
	"net/url"
	"strings"
)

// BuildWhatsAppURL returns a click-to-chat link with message prefilled. With an empty phone, WhatsApp asks for the chat.
func BuildWhatsAppURL(phone, message string) string {
	// WhatsApp's documented encoding of a space is %20.
	encodedMessage := strings.ReplaceAll(url.QueryEscape(message), "+", "%20")
	return "https://wa.me/" + strings.TrimPrefix(phone, "+") + "?text=" + encodedMessage
}
