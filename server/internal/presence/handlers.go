package presence

import (
	"github.com/gofiber/fiber/v2"

	"faintwave.app/server/internal/account"
	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/radio"
)

// AddRoutes registers the presence endpoints.
func (s *Service) AddRoutes(router fiber.Router, requireSession fiber.Handler) {
	router.Post("/presence", requireSession, s.handleUpdate)
	router.Delete("/presence", requireSession, s.handleRemove)
	router.Get("/presence/online", requireSession, s.handleList)
}

func (s *Service) handleUpdate(c *fiber.Ctx) error {
	request, err := api.Decode[api.PresenceRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	call, ok := radio.ParseCallsign(request.Call)
	if !ok {
		return api.NewFieldError("call", radio.CallsignRule)
	}
	if err := s.updatePeer(c.UserContext(), account.GetID(c), call, radio.FormatGrid(request.Grid)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Service) handleRemove(c *fiber.Ctx) error {
	if err := s.RemovePeer(c.UserContext(), account.GetID(c)); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Service) handleList(c *fiber.Ctx) error {
	online, err := s.ListOnline(c.UserContext())
	if err != nil {
		return err
	}
	return c.JSON(online)
}
