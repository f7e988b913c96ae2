package storage

import (
	"context"
	"database/sql"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
)

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention.
var transientErrorClasses = []string{"08", "40", "53", "57"}

// sql.ErrTxDone results when a transaction's context expires between two statements.
var connectionErrors = []error{
	context.DeadlineExceeded, driver.ErrBadConn, sql.ErrConnDone, sql.ErrTxDone, pgconn.ErrConnClosed, io.EOF, io.ErrUnexpectedEOF,
}

// IsTransient reports whether err means that PostgreSQL is unreachable or overloaded, so that a retry can succeed.
func IsTransient(err error) bool {
	if _, ok := errors.AsType[*pgconn.ConnectError](err); ok {
		return true
	}
	if pgErr, ok := errors.AsType[*pgconn.PgError](err); ok {
		return slices.Contains(transientErrorClasses, pgErr.Code[:2])
	}
	if _, ok := errors.AsType[net.Error](err); ok {
		return true
	}
	return slices.ContainsFunc(connectionErrors, func(target error) bool { return errors.Is(err, target) })
}
