package console

import (
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"

	"ariya/internal/finance/reconcile"
	"ariya/internal/management/operator"
	"ariya/internal/platform/database"
)

const maxSidebarItems = 100

var tonesByUrgency = map[reconcile.Urgency]string{
	reconcile.UrgencyCritical: "error", reconcile.UrgencyHigh: "warning", reconcile.UrgencyNormal: "info",
}

// frame is the data of the header and the sidebar of every page after sign-in.
type frame struct {
	Session operator.Session
	Query   string
	Queue   []queueItem
}

type queueItem struct {
	operator.TaskGroup
	// Tone is the CSS class of the urgency.
	Tone string
	// TimeLeft is empty without a deadline.
	TimeLeft string
	// IsSelected marks the tasks that the page shows.
	IsSelected bool
}

// ListSidebarItems returns the most urgent items of the queue.
func (f frame) ListSidebarItems() []queueItem {
	return f.Queue[:min(len(f.Queue), maxSidebarItems)]
}

func (p Pages) loadFrame(c fiber.Ctx, pagePath string) (frame, error) {
	groups, err := p.Operator.ListQueue(c.Context())
	queue := database.MapRows(groups, func(group operator.TaskGroup) queueItem {
		item := queueItem{TaskGroup: group, Tone: tonesByUrgency[group.Urgency], IsSelected: group.BuildPath() == pagePath}
		if group.DeadlineAt != nil {
			item.TimeLeft = formatTimeLeft(group.DeadlineAt.Sub(p.Clock.Now()))
		}
		return item
	})
	return frame{Session: getSession(c), Query: c.Query("query"), Queue: queue}, err
}

func formatTimeLeft(remaining time.Duration) string {
	switch {
	case remaining <= 0:
		return "overdue"
	case remaining < time.Hour:
		return fmt.Sprintf("%d min left", int(remaining.Minutes()))
	default:
		return fmt.Sprintf("%d h left", int(remaining.Hours()))
	}
}
