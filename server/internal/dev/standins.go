package dev

import (
	"context"
	"encoding/json"
	"log/slog"
	"net/netip"
	"net/url"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/app"
	"faintwave.app/server/internal/config"
)

// StandIns replaces every outside service.
type StandIns struct {
	Outbox    *Outbox
	Collector *Collector
	Authority *Authority
}

// StartStandIns starts the collector; the caller must close it.
func StartStandIns(ctx context.Context, authority *Authority) (*StandIns, error) {
	collector, err := StartCollector(ctx)
	return &StandIns{Outbox: &Outbox{}, Collector: collector, Authority: authority}, err
}

// Configure returns cfg with the collector's address and the authority's identifiers.
func (s *StandIns) Configure(cfg config.Config) config.Config {
	cfg.PSKReporter.Address = s.Collector.Address()
	cfg.Legacy = s.Authority.Settings
	return cfg
}

// NewDependencies returns dependencies that use the stand-ins and allow every loopback origin.
func (s *StandIns) NewDependencies(now func() time.Time, logger *slog.Logger) app.Dependencies {
	return app.Dependencies{
		Mailer:               s.Outbox,
		AppleRoot:            s.Authority.Root.Certificate,
		IsExtraOriginAllowed: isLoopbackOrigin,
		Now:                  now,
		Logger:               logger,
	}
}

// AddRoutes registers the /dev endpoints that inspect and control the stand-ins.
func (s *StandIns) AddRoutes(router fiber.Router) {
	router.Get("/dev/mail", func(c *fiber.Ctx) error {
		return c.JSON(fiber.Map{"messages": s.Outbox.ListMails(c.Query("to"))})
	})
	router.Get("/dev/psk", func(c *fiber.Ctx) error {
		return c.JSON(s.Collector.GetCollected(c.Query("receiverCall")))
	})
	router.Put("/dev/psk/mode", s.handleSetMode)
	router.Post("/dev/receipts", s.handleIssueReceipt)
}

func (s *StandIns) handleSetMode(c *fiber.Ctx) error {
	var request struct {
		Mode CollectorMode `json:"mode"`
	}
	err := json.Unmarshal(c.BodyRaw(), &request)
	if err != nil || !slices.Contains([]CollectorMode{CollectorAccept, CollectorFail, CollectorStall}, request.Mode) {
		return api.NewFieldError("mode", "must be accept, fail or stall")
	}
	s.Collector.SetMode(request.Mode)
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *StandIns) handleIssueReceipt(c *fiber.Ctx) error {
	var request struct {
		Store         api.LegacyReceiptRequestStore `json:"store"`
		IsLegacyOwner bool                          `json:"isLegacyOwner"`
	}
	if err := json.Unmarshal(c.BodyRaw(), &request); err != nil || !request.Store.Valid() {
		return api.NewFieldError("store", "must be apple or google")
	}
	receipt, err := s.Authority.IssueReceipt(request.Store, request.IsLegacyOwner)
	if err != nil {
		return err
	}
	return c.JSON(receipt)
}

func isLoopbackOrigin(origin string) bool {
	parsed, err := url.Parse(origin)
	if err != nil {
		return false
	}
	address, _ := netip.ParseAddr(parsed.Hostname())
	return parsed.Hostname() == "localhost" || address.IsLoopback()
}
