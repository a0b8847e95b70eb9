package database

import (
	"database/sql/driver"
	"errors"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes, from the PostgreSQL manual's appendix A.
const (
	classConnectionException  = "08"
	classDataException        = "22"
	classOperatorIntervention = "57"
)

// IsInvalidData reports whether PostgreSQL refused a value, such as text with a NUL byte.
func IsInvalidData(err error) bool {
	return hasClass(err, classDataException)
}

// IsUnavailable reports whether err is a lost or refused connection.
func IsUnavailable(err error) bool {
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	return isConnectError || errors.Is(err, driver.ErrBadConn) ||
		hasClass(err, classConnectionException) || hasClass(err, classOperatorIntervention)
}

func hasClass(err error, class string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && strings.HasPrefix(pgError.Code, class)
}
