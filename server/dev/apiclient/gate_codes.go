package apiclient

import (
	"maps"
	"path"

	"ariya/internal/api"
)

// PostGateCode asks for a code for the main gate of event, with overrides applied.
func (c Client) PostGateCode(event api.Event, overrides JSON) Response {
	c.reporter.Helper()
	input := JSON{"gateName": "Main gate"}
	maps.Copy(input, overrides)
	return c.Post(BuildEventPath(event, "/gate-codes"), input)
}

// CreateGateCode creates the code of PostGateCode.
func (c Client) CreateGateCode(event api.Event, overrides JSON) api.GateCode {
	c.reporter.Helper()
	return Decode[api.GateCode](c.PostGateCode(event, overrides))
}

// BuildGateCodePath returns the API path of code.
func BuildGateCodePath(code api.GateCode) string {
	return "/gate-codes/" + path.Base(code.URL)
}

// PostGateCodeClaim asks to become an usher with code.
func (c Client) PostGateCodeClaim(code api.GateCode, name string) Response {
	c.reporter.Helper()
	return c.Post(BuildGateCodePath(code)+"/claim", JSON{"name": name})
}

// ClaimGateCode returns a client with the session of a new usher.
func (c Client) ClaimGateCode(code api.GateCode, name string) Account {
	c.reporter.Helper()
	session := Decode[api.UsherSession](c.PostGateCodeClaim(code, name))
	return Account{Client: c.WithHeader("Authorization", "Bearer "+session.Token), User: session.User, Token: session.Token}
}
