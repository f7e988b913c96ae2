package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"runtime/debug"
	"slices"
	"strconv"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/gofiber/fiber/v2/middleware/cors"
	"github.com/gofiber/fiber/v2/middleware/recover"
	"gorm.io/gorm"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/ratelimit"
	"faintwave.app/server/internal/storage"
)

const (
	// maxBodyBytes holds 500 spots, indented or not.
	maxBodyBytes   = 256 * 1024
	maxHeaderBytes = 16 * 1024
	readTimeout    = 30 * time.Second
	writeTimeout   = 30 * time.Second
	idleTimeout    = 75 * time.Second
	corsMaxAgeSec  = 3600
)

func (a *App) createRouter() *fiber.App {
	router := fiber.New(fiber.Config{
		BodyLimit:                    maxBodyBytes,
		ReadBufferSize:               maxHeaderBytes,
		ReadTimeout:                  readTimeout,
		WriteTimeout:                 writeTimeout,
		IdleTimeout:                  idleTimeout,
		ErrorHandler:                 writeError,
		DisableStartupMessage:        true,
		DisablePreParseMultipartForm: true,
	})
	router.Use(
		a.logRequest,
		recover.New(recover.Config{EnableStackTrace: true, StackTraceHandler: a.logPanic}),
		cors.New(cors.Config{
			AllowOriginsFunc: a.isOriginAllowed,
			AllowHeaders:     "Authorization, Content-Type",
			ExposeHeaders:    fiber.HeaderRetryAfter,
			MaxAge:           corsMaxAgeSec,
		}),
		a.prepareRequest,
	)
	router.Get("/healthz", func(c *fiber.Ctx) error { return c.SendStatus(fiber.StatusNoContent) })
	router.Get("/readyz", a.handleReadiness)

	router.Use(a.newAddressLimit("request", a.cfg.RequestsPerMinute))
	a.accounts.AddRoutes(router, a.newAddressLimit("auth", a.cfg.AuthRequestsPerMinute))
	a.presence.AddRoutes(router, a.accounts.RequireSession)
	a.heard.AddRoutes(router, a.accounts.RequireSession)
	a.spots.AddRoutes(router, a.accounts.RequireSession)
	a.hub.AddRoutes(router)
	a.receipts.AddRoutes(router)
	return router
}

func (a *App) isOriginAllowed(origin string) bool {
	if slices.Contains(a.cfg.CORSOrigins, origin) {
		return true
	}
	return a.deps.IsExtraOriginAllowed != nil && a.deps.IsExtraOriginAllowed(origin)
}

func (a *App) handleReadiness(c *fiber.Ctx) error {
	ctx := c.UserContext()
	if err := errors.Join(a.db.WithContext(ctx).Exec("SELECT 1").Error, a.redis.Ping(ctx).Err()); err != nil {
		return fmt.Errorf("%w: %w", api.ErrUnavailable, err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// prepareRequest sets the deadline of the request's database and Redis calls, and the headers that all replies share.
func (a *App) prepareRequest(c *fiber.Ctx) error {
	ctx, cancel := context.WithTimeout(c.UserContext(), a.cfg.RequestTimeout)
	defer cancel()
	c.SetUserContext(ctx)
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	return c.Next()
}

func (a *App) newAddressLimit(name string, requestsPerMinute int) fiber.Handler {
	rule := ratelimit.Rule{Name: name, Limit: requestsPerMinute, Window: time.Minute}
	return func(c *fiber.Ctx) error {
		if err := a.limiter.CountEvent(c.UserContext(), rule, getClientNetwork(c, a.cfg.TrustedProxies).String()); err != nil {
			return err
		}
		return c.Next()
	}
}

// logRequest logs the matched route, never the URL, headers, body or client address.
func (a *App) logRequest(c *fiber.Ctx) error {
	start := time.Now()
	handlerErr := c.Next()
	if handlerErr != nil {
		if err := writeError(c, handlerErr); err != nil {
			return err
		}
	}

	status := c.Response().StatusCode()
	level := slog.LevelInfo
	attributes := []any{"method", c.Method(), "route", c.Route().Path, "status", status, "durationMs", time.Since(start).Milliseconds()}
	if status >= fiber.StatusInternalServerError {
		level = slog.LevelError
		attributes = append(attributes, "error", handlerErr)
	}
	a.deps.Logger.Log(c.UserContext(), level, "request", attributes...)
	return nil
}

func (a *App) logPanic(c *fiber.Ctx, value any) {
	a.deps.Logger.ErrorContext(c.UserContext(), "handler panicked", "value", value, "stack", string(debug.Stack()))
}

func writeError(c *fiber.Ctx, err error) error {
	statusErr := convertError(err)
	if retryAfterSec := statusErr.Body.RetryAfterSec; retryAfterSec != nil {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(*retryAfterSec))
	}
	return c.Status(statusErr.Status).JSON(statusErr.Body)
}

// convertError maps any error to the contract's format. The text of an unexpected error is never sent.
func convertError(err error) *api.StatusError {
	if statusErr, ok := errors.AsType[*api.StatusError](err); ok {
		return statusErr
	}
	if fiberErr, ok := errors.AsType[*fiber.Error](err); ok && fiberErr.Code < fiber.StatusInternalServerError {
		return convertProtocolError(fiberErr.Code)
	}
	// Every foreign key refers to accounts, so the account was deleted during the request.
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return api.ErrUnauthorized
	}
	if storage.IsTransient(err) {
		return api.ErrUnavailable
	}
	return api.NewError(fiber.StatusInternalServerError, api.ErrorCodeInternalError, "internal error")
}

func convertProtocolError(status int) *api.StatusError {
	switch status {
	case fiber.StatusNotFound, fiber.StatusMethodNotAllowed:
		return api.NewError(status, api.ErrorCodeNotFound, "no endpoint has this method and path")
	case fiber.StatusRequestEntityTooLarge:
		return api.NewError(status, api.ErrorCodePayloadTooLarge, fmt.Sprintf("body exceeds %d bytes", maxBodyBytes))
	default:
		return api.NewError(status, api.ErrorCodeInvalidRequest, "malformed or incomplete HTTP request")
	}
}
