// Package httpserver configures Fiber: middleware, request validation and error mapping.
package httpserver

import (
	"context"
	"log/slog"
	"slices"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/compress"
	"github.com/gofiber/fiber/v3/middleware/limiter"
	"github.com/gofiber/fiber/v3/middleware/recover"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
)

const (
	// maxUploadBytes is the largest file with its multipart framing.
	maxUploadBytes = maxFileBytes + 64<<10
	// requestTimeout is below the app's 15 s, so the app receives the server's message.
	requestTimeout = 14 * time.Second
	// uploadTimeout lets a busy server import the largest guest list.
	uploadTimeout = 55 * time.Second
	// maxRequestsPerMinute is flood protection only: a whole hall shares one IP address.
	maxRequestsPerMinute = 300_000
)

// New returns a Fiber app with the middleware that the API and the guest pages share. addressSecret keys the hash of GetClientAddress.
func New(logger *slog.Logger, trustedProxies []string, addressSecret string) *fiber.App {
	server := fiber.New(fiber.Config{
		Immutable:          true,
		CaseSensitive:      true,
		StrictRouting:      true,
		BodyLimit:          maxUploadBytes,
		ReadTimeout:        2 * time.Minute,
		IdleTimeout:        2 * time.Minute,
		ErrorHandler:       sendError,
		TrustProxy:         true,
		TrustProxyConfig:   fiber.TrustProxyConfig{Proxies: trustedProxies},
		ProxyHeader:        fiber.HeaderXForwardedFor,
		EnableIPValidation: true,
		// bodyReader then decides when a body enters memory, and enforces its limit.
		StreamRequestBody: true,
		// An idle connection then holds no buffers.
		ReduceMemoryUsage: true,
		// Handlers read multipart bodies themselves.
		DisablePreParseMultipartForm: true,
	})
	bodies := newBodyReader()
	server.Use(newRequestLogger(logger), recover.New(), newAddressHasher(addressSecret), bodies.receiveBody, prepareRequest, assignWorkload, reportChangedTopics, newFloodLimiter())
	server.Use(bodies.loadBody, compress.New(compress.Config{Level: compress.LevelBestSpeed}))
	return server
}

// newRequestLogger logs the route pattern and never the path, which can hold a token.
func newRequestLogger(logger *slog.Logger) fiber.Handler {
	return func(c fiber.Ctx) error {
		startedAt := time.Now()
		requestID := uuid.NewString()
		c.Set(fiber.HeaderXRequestID, requestID)

		err := c.Next()
		status := c.Response().StatusCode()
		if err != nil {
			status, _ = DescribeError(err)
		}
		getObserver(c).ObserveRequest(c.Method(), c.Route().Path, status, time.Since(startedAt))
		attributes := []any{
			"requestId", requestID, "method", c.Method(), "route", c.Route().Path,
			"status", status, "durationMs", time.Since(startedAt).Milliseconds(),
		}
		if status >= fiber.StatusInternalServerError {
			logger.Error("request failed", append(attributes, "error", err)...)
		} else {
			logger.Info("request", attributes...)
		}
		return err
	}
}

func prepareRequest(c fiber.Ctx) error {
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderXContentTypeOptions, "nosniff")
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")

	timeout := requestTimeout
	if isMultipart(c) {
		timeout = uploadTimeout
	}
	ctx, cancel := context.WithTimeout(c.Context(), timeout)
	defer cancel()
	c.SetContext(ctx)
	return c.Next()
}

// reportChangedTopics tells the sender of a write which topics it changed.
func reportChangedTopics(c fiber.Ctx) error {
	if c.Method() == fiber.MethodGet {
		return c.Next()
	}
	ctx, recorder := database.WithTopicRecorder(c.Context())
	c.SetContext(ctx)
	err := c.Next()
	topics := slices.DeleteFunc(recorder.ListTopics(), func(topic string) bool { return !api.Topic(topic).Valid() })
	if len(topics) > 0 {
		c.Set("Changed-Topics", strings.Join(topics, ","))
	}
	return err
}

func newFloodLimiter() fiber.Handler {
	return limiter.New(limiter.Config{
		Max:            maxRequestsPerMinute,
		Expiration:     time.Minute,
		DisableHeaders: true,
		KeyGenerator:   func(c fiber.Ctx) string { return GetClientAddress(c.Context()) },
		Next:           func(c fiber.Ctx) bool { return strings.HasPrefix(c.Path(), "/webhooks/") },
		LimitReached: func(fiber.Ctx) error {
			return apperror.RateLimited("Too many requests from this network. Try again in a minute.")
		},
	})
}
