package apiclient

import (
	"strings"

	"ariya/dev/outbox"
	"ariya/internal/api"
)

// Account is a client with a session.
type Account struct {
	Client
	User  api.User
	Token string
}

// SignIn runs the real sign-in flow for an E.164 phone number or an email address,
// reading the code from messages, and sets the account's name.
func (c Client) SignIn(messages *outbox.Outbox, destination, displayName string) Account {
	c.reporter.Helper()
	field := "phone"
	if strings.Contains(destination, "@") {
		field = "email"
	}
	c.Post("/auth/code", JSON{field: destination}).RequireSuccess()
	session := Decode[api.Session](c.Post("/auth/verify", JSON{field: destination, "code": messages.FindCode(destination)}))

	client := c.WithHeader("Authorization", "Bearer "+session.Token)
	user := Decode[api.User](client.Patch("/me", JSON{"displayName": displayName}))
	return Account{Client: client, User: user, Token: session.Token}
}
