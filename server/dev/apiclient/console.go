package apiclient

import (
	"html"
	"net/http"
	"net/url"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"ariya/dev/outbox"
	"ariya/internal/api"
	"ariya/internal/core/audit"
)

var (
	csrfTokenPattern = regexp.MustCompile(`name="csrfToken" value="(\w+)"`)
	markupPattern    = regexp.MustCompile(`(?s)<head>.*</head>|<dialog.*?</dialog>|<[^>]*>`)
)

// Operator is a client with a session of the operator console.
type Operator struct {
	Client
	CSRFToken string
}

// PostConsoleSignIn posts the console's sign-in form. An empty code asks for one.
func (c Client) PostConsoleSignIn(email, code string) Response {
	c.reporter.Helper()
	return c.PostForm("/operator/sign-in", url.Values{"contact": {email}, "code": {code}})
}

// SignInToConsole signs in with the code that messages receives.
func (c Client) SignInToConsole(messages *outbox.Outbox, email string) Operator {
	c.reporter.Helper()
	c.PostConsoleSignIn(email, "").RequireSuccess()
	cookie, err := http.ParseSetCookie(c.PostConsoleSignIn(email, messages.FindCode(email)).Header.Get("Set-Cookie"))
	c.checkError(err)
	client := c.WithHeader("Cookie", cookie.Name+"="+cookie.Value)
	return Operator{Client: client, CSRFToken: string(csrfTokenPattern.FindSubmatch(client.Get("/operator").RequireSuccess().Body)[1])}
}

// BuildConsolePath returns the path of event's page in the console.
func BuildConsolePath(event api.Event) string {
	return "/operator" + BuildEventPath(event, "")
}

// GetPageText returns the visible text of a page on one line.
func (o Operator) GetPageText(path string) string {
	o.reporter.Helper()
	visible := markupPattern.ReplaceAllString(string(o.Get(path).RequireSuccess().Body), " ")
	return strings.Join(strings.Fields(html.UnescapeString(visible)), " ")
}

// PostAction submits an action on event.
func (o Operator) PostAction(event api.Event, action audit.Action, reason string) Response {
	o.reporter.Helper()
	return o.PostRefundAction(event, action, uuid.Nil, reason)
}

// PostRefundAction submits an action on a refund of event.
func (o Operator) PostRefundAction(event api.Event, action audit.Action, refundID uuid.UUID, reason string) Response {
	o.reporter.Helper()
	form := url.Values{"csrfToken": {o.CSRFToken}, "action": {string(action)}, "refundId": {refundID.String()}, "reason": {reason}}
	return o.PostForm(BuildConsolePath(event), form)
}
