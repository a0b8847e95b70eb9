package operator

import (
	"context"
	"fmt"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/core/events"
	"ariya/internal/finance/reconcile"
	"ariya/internal/management/safety"
	"ariya/internal/platform/database"
	"ariya/internal/platform/money"
	"ariya/internal/platform/text"
)

var (
	urgencyOrder = []reconcile.Urgency{reconcile.UrgencyCritical, reconcile.UrgencyHigh, reconcile.UrgencyNormal}
	koboPattern  = regexp.MustCompile(`-?\b\d{1,18} kobo`)
)

// GroupKey identifies a TaskGroup.
type GroupKey struct {
	EventID uuid.UUID
	Check   string
}

// TaskGroup holds the tasks of one check at one event, so that a cancellation's 3,000 refunds are one item of the queue.
type TaskGroup struct {
	GroupKey
	TaskKind
	EventTitle string
	Urgency    reconcile.Urgency
	// DeadlineAt is the earliest deadline of Tasks, if they have any.
	DeadlineAt *time.Time
	AmountKobo int64
	Tasks      []reconcile.Task
}

// BuildPath returns the console's page for the group's tasks.
func (g TaskGroup) BuildPath() string {
	if g.EventID == uuid.Nil {
		return TransfersPath
	}
	return BuildEventPath(g.EventID)
}

// FormatHeadline returns a line such as "Failed refund (3) · ₦15,000".
func (g TaskGroup) FormatHeadline() string {
	headline := g.Title
	if len(g.Tasks) > 1 {
		headline += " (" + text.FormatCount(len(g.Tasks)) + ")"
	}
	if g.AmountKobo != 0 {
		headline += " · " + money.FormatNaira(g.AmountKobo)
	}
	return headline
}

// ListDetails returns the details of the first maxCount tasks with amounts in naira, then a line that counts the rest.
func (g TaskGroup) ListDetails(maxCount int) []string {
	details := database.MapRows(g.Tasks[:min(len(g.Tasks), maxCount)], func(task reconcile.Task) string { return convertKoboToNaira(task.Detail) })
	if len(g.Tasks) > maxCount {
		details = append(details, "and "+text.FormatCount(len(g.Tasks)-maxCount)+" more")
	}
	return details
}

func convertKoboToNaira(detail string) string {
	return koboPattern.ReplaceAllStringFunc(detail, func(match string) string {
		kobo, _ := strconv.ParseInt(strings.TrimSuffix(match, " kobo"), 10, 64) // koboPattern matches only an int64.
		return money.FormatNaira(kobo)
	})
}

// ListQueue returns what the commands `reconcile` and `reports` list, most urgent first.
func (s *Service) ListQueue(ctx context.Context) ([]TaskGroup, error) {
	db := s.DB.WithContext(ctx)
	tasks, err := s.listTasks(db)
	if err != nil {
		return nil, err
	}
	return addEventTitles(db, groupTasks(tasks))
}

func (s *Service) listTasks(db *gorm.DB) ([]reconcile.Task, error) {
	differences, err := listDifferenceTasks(db)
	if err != nil {
		return nil, err
	}
	moneyTasks, err := reconcile.ListTasks(db, s.Clock.Now())
	if err != nil {
		return nil, err
	}
	reports, err := safety.ListOpenReports(db)
	if err != nil {
		return nil, fmt.Errorf("list open reports: %w", err)
	}
	return slices.Concat(differences, moneyTasks, database.MapRows(reports, toReportTask)), nil
}

func toReportTask(report safety.EventReport) reconcile.Task {
	detail := fmt.Sprintf("“%s” reported as %s", report.EventTitle, report.Reason)
	if report.Details != "" {
		detail += ": " + report.Details
	}
	finding := reconcile.Finding{Check: checkEventReported, EventID: report.EventID, RecordID: report.ReporterID, Detail: detail}
	return reconcile.Task{Finding: finding, Urgency: reconcile.UrgencyHigh}
}

// groupTasks sorts the groups by urgency, and otherwise keeps the order of tasks.
func groupTasks(tasks []reconcile.Task) []TaskGroup {
	var groups []TaskGroup
	indexByKey := map[GroupKey]int{}
	for _, task := range tasks {
		key := GroupKey{EventID: task.EventID, Check: task.Check}
		if _, hasGroup := indexByKey[key]; !hasGroup {
			indexByKey[key] = len(groups)
			groups = append(groups, TaskGroup{GroupKey: key, TaskKind: kindsByCheck[task.Check], Urgency: task.Urgency, DeadlineAt: task.DeadlineAt})
		}
		group := &groups[indexByKey[key]]
		group.Tasks = append(group.Tasks, task)
		group.AmountKobo += task.AmountKobo
	}
	slices.SortStableFunc(groups, func(left, right TaskGroup) int {
		return slices.Index(urgencyOrder, left.Urgency) - slices.Index(urgencyOrder, right.Urgency)
	})
	return groups
}

func addEventTitles(db *gorm.DB, groups []TaskGroup) ([]TaskGroup, error) {
	eventIDs := database.MapRows(groups, func(group TaskGroup) uuid.UUID { return group.EventID })
	var rows []events.Event
	if err := db.Select("id", "title").Where("id = ANY(?::uuid[])", database.FormatUUIDArray(eventIDs)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("read event titles of %d task groups: %w", len(groups), err)
	}
	titlesByID := map[uuid.UUID]string{uuid.Nil: "No event"}
	for _, event := range rows {
		titlesByID[event.ID] = event.Title
	}
	for index, group := range groups {
		groups[index].EventTitle = titlesByID[group.EventID]
	}
	return groups, nil
}
