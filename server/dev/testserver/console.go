package testserver

import (
	"github.com/stretchr/testify/require"

	"ariya/dev/apiclient"
)

// OperatorEmail is the operator of ConsoleSettings.
const OperatorEmail = "ada@ariya.example"

// ConsoleSettings are the overrides with which a server serves the operator console and sends its alerts.
var ConsoleSettings = map[string]string{"OPERATOR_EMAILS": OperatorEmail}

// SignInOperator starts a console session of OperatorEmail, however recently the last one started.
func (s *Server) SignInOperator() apiclient.Operator {
	s.tb.Helper()
	require.NoError(s.tb, s.DB.Exec("DELETE FROM sign_in_codes WHERE destination = ?", OperatorEmail).Error)
	return s.Public.SignInToConsole(s.Outbox, OperatorEmail)
}
