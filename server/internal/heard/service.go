// Package heard stores who received which callsign in the last 15 minutes.
package heard

import (
	"context"
	"slices"
	"time"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"faintwave.app/server/internal/api"
	"faintwave.app/server/internal/events"
	"faintwave.app/server/internal/radio"
	"faintwave.app/server/internal/storage"
)

const (
	lifetime = 15 * time.Minute
	// MaxReports bounds the reports in one reply or live message.
	MaxReports = 500
)

// Report is a row of heard_reports. AccountID is the uploader, or nil for a report from the MQTT feed.
type Report struct {
	AccountID    *uuid.UUID
	SenderCall   string
	ReceiverCall string
	ReceiverGrid string
	SnrDB        int
	HeardAt      time.Time
}

// TableName implements GORM's schema.Tabler.
func (Report) TableName() string {
	return "heard_reports"
}

func (r Report) toAPI() api.HeardReport {
	return api.HeardReport{ReceiverCall: r.ReceiverCall, ReceiverGrid: r.ReceiverGrid, SnrDB: r.SnrDB, Time: r.HeardAt.UTC()}
}

// Service stores and lists reports.
type Service struct {
	db  *gorm.DB
	bus *events.Bus
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *gorm.DB, bus *events.Bus, now func() time.Time) *Service {
	return &Service{db: db, bus: bus, now: now}
}

// AddRoutes registers GET /heard.
func (s *Service) AddRoutes(router fiber.Router, requireSession fiber.Handler) {
	router.Get("/heard", requireSession, s.handleList)
}

func (s *Service) handleList(c *fiber.Ctx) error {
	call, ok := radio.ParseCallsign(c.Query("call"))
	if !ok {
		return api.NewFieldError("call", radio.CallsignRule)
	}
	reports, err := s.ListReports(c.UserContext(), call)
	if err != nil {
		return err
	}
	return c.JSON(api.HeardReports{Reports: reports})
}

// ListReports returns each receiver's latest report of senderCall, newest first.
func (s *Service) ListReports(ctx context.Context, senderCall string) ([]api.HeardReport, error) {
	latestPerReceiver := s.db.Model(&Report{}).
		Select("DISTINCT ON (receiver_call) receiver_call, receiver_grid, snr_db, heard_at").
		Where("sender_call = ? AND heard_at > ?", senderCall, s.now().Add(-lifetime)).
		Order("receiver_call, heard_at DESC")
	var rows []Report
	err := s.db.WithContext(ctx).Table("(?) AS latest", latestPerReceiver).
		Order("heard_at DESC, receiver_call").Limit(MaxReports).Find(&rows).Error

	reports := make([]api.HeardReport, len(rows))
	for i, row := range rows {
		reports[i] = row.toAPI()
	}
	return reports, err
}

// SelectCurrent returns the latest report of each sender and receiver, without those that have expired.
func (s *Service) SelectCurrent(reports []Report) []Report {
	cutoff := s.now().Add(-lifetime)
	newestFirst := slices.SortedStableFunc(slices.Values(reports), func(a, b Report) int { return b.HeardAt.Compare(a.HeardAt) })
	isSelected := make(map[[2]string]bool, len(reports))
	current := make([]Report, 0, len(reports))
	for _, report := range newestFirst {
		pair := [2]string{report.SenderCall, report.ReceiverCall}
		if report.HeardAt.After(cutoff) && !isSelected[pair] {
			isSelected[pair] = true
			current = append(current, report)
		}
	}
	return current
}

// InsertReports stores reports through db, which may be a transaction.
func InsertReports(db *gorm.DB, reports []Report) error {
	if len(reports) == 0 {
		return nil
	}
	return db.CreateInBatches(reports, MaxReports).Error
}

// PublishReports sends committed reports to the live connections of every instance.
func (s *Service) PublishReports(ctx context.Context, reports []Report) {
	if len(reports) == 0 {
		return
	}
	reportsByCall := make(map[string][]api.HeardReport, len(reports))
	for _, report := range reports {
		reportsByCall[report.SenderCall] = append(reportsByCall[report.SenderCall], report.toAPI())
	}
	s.bus.Publish(ctx, events.Event{ReportsByCall: reportsByCall})
}

// AddReports stores and publishes the current ones among reports.
func (s *Service) AddReports(ctx context.Context, reports []Report) error {
	current := s.SelectCurrent(reports)
	if err := InsertReports(s.db.WithContext(ctx), current); err != nil {
		return err
	}
	s.PublishReports(ctx, current)
	return nil
}

// DeleteExpired deletes the reports that are no longer listed.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return storage.DeleteBefore(ctx, s.db, &Report{}, "heard_at", s.now().Add(-lifetime))
}
