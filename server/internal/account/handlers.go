package account

import (
	"context"
	"net/mail"
	"strings"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"faintwave.app/server/internal/api"
)

type accountIDKey struct{}

// AddRoutes registers the account endpoints. limitAuth guards those that send mail or check a secret that a person types.
func (s *Service) AddRoutes(router fiber.Router, limitAuth fiber.Handler) {
	router.Post("/auth/register", limitAuth, s.newCodeRequestHandler(purposeRegister))
	router.Post("/auth/verify", limitAuth, newCodeHandler(s.createAccount))
	router.Post("/auth/forgot-password", limitAuth, s.newCodeRequestHandler(purposeReset))
	router.Post("/auth/reset-password", limitAuth, newCodeHandler(s.resetPassword))
	router.Post("/auth/sign-in", limitAuth, s.handleSignIn)
	router.Post("/auth/refresh", s.handleRefresh)
	router.Post("/auth/sign-out", s.handleSignOut)
	router.Get("/account", s.RequireSession, s.handleGetAccount)
	router.Post("/account/delete", limitAuth, s.RequireSession, s.handleDeleteAccount)
}

// RequireSession is middleware that rejects requests without a valid access token.
func (s *Service) RequireSession(c *fiber.Ctx) error {
	scheme, accessToken, _ := strings.Cut(c.Get(fiber.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return api.ErrUnauthorized
	}
	identity, err := s.Authenticate(c.UserContext(), accessToken)
	if err != nil {
		return err
	}
	c.Locals(accountIDKey{}, identity.AccountID)
	return c.Next()
}

// GetID returns the account of a request that passed RequireSession.
func GetID(c *fiber.Ctx) uuid.UUID {
	return c.Locals(accountIDKey{}).(uuid.UUID)
}

func (s *Service) newCodeRequestHandler(purpose codePurpose) fiber.Handler {
	return func(c *fiber.Ctx) error {
		request, err := api.Decode[api.EmailRequest](c.BodyRaw())
		if err != nil {
			return err
		}
		email, err := parseEmail(request.Email)
		if err != nil {
			return err
		}
		if err := s.requestCode(c.UserContext(), purpose, email); err != nil {
			return err
		}
		return c.Status(fiber.StatusAccepted).Send(nil)
	}
}

func newCodeHandler(redeem func(ctx context.Context, email, code, password string) (api.Session, error)) fiber.Handler {
	return func(c *fiber.Ctx) error {
		request, err := api.Decode[api.CodeRequest](c.BodyRaw())
		if err != nil {
			return err
		}
		email, err := parseEmail(request.Email)
		if err != nil {
			return err
		}
		reply, err := redeem(c.UserContext(), email, request.Code, request.Password)
		if err != nil {
			return err
		}
		return c.JSON(reply)
	}
}

func (s *Service) handleSignIn(c *fiber.Ctx) error {
	request, err := api.Decode[api.SignInRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	email, err := parseEmail(request.Email)
	if err != nil {
		return err
	}
	reply, err := s.signIn(c.UserContext(), email, request.Password)
	if err != nil {
		return err
	}
	return c.JSON(reply)
}

func (s *Service) handleRefresh(c *fiber.Ctx) error {
	request, err := api.Decode[api.RefreshTokenRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	reply, err := s.refreshSession(c.UserContext(), request.RefreshToken)
	if err != nil {
		return err
	}
	return c.JSON(reply)
}

func (s *Service) handleSignOut(c *fiber.Ctx) error {
	request, err := api.Decode[api.RefreshTokenRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	if err := s.endSession(c.UserContext(), request.RefreshToken); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func (s *Service) handleGetAccount(c *fiber.Ctx) error {
	account, err := s.getAccount(c.UserContext(), GetID(c))
	if err != nil {
		return err
	}
	return c.JSON(api.Account{ID: account.ID, Email: account.Email})
}

func (s *Service) handleDeleteAccount(c *fiber.Ctx) error {
	request, err := api.Decode[api.DeleteAccountRequest](c.BodyRaw())
	if err != nil {
		return err
	}
	if err := s.deleteAccount(c.UserContext(), GetID(c), request.Password); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}

// parseEmail accepts a bare address only, without a display name, comment or list, and returns it in lower case.
func parseEmail(text string) (string, error) {
	address, err := mail.ParseAddress(text)
	if err != nil || address.Address != text {
		return "", api.NewFieldError("email", "must be an e-mail address")
	}
	return strings.ToLower(text), nil
}
