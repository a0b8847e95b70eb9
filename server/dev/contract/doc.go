// Package contract tests the production clients of Paystack, the SMS gateway and the mail server.
// Each runs against its fake, unless CONTRACT_ variables name the real service.
// docs/contract-tests.md lists them.
package contract
