package operator

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/finance/reconcile"
	"ariya/internal/platform/database"
)

// minAlertInterval is the least time between two emails about one TaskGroup that is not critical.
const minAlertInterval = 15 * time.Minute

// taskAlert records that an email has announced an open task.
type taskAlert struct {
	ID        uuid.UUID
	EventID   uuid.UUID
	CheckName string
	CreatedAt time.Time
}

// deriveAlertID returns the same id for as long as task is listed.
func deriveAlertID(task reconcile.Task) uuid.UUID {
	return uuid.NewSHA1(task.EventID, []byte(task.ID()))
}

// SendAlerts emails the operators about the tasks that no email has announced. The alerts are stored
// with their emails and under one lock, so each task is announced once across instances and restarts.
func (s *Service) SendAlerts(ctx context.Context) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := database.LockKey(tx, "task-alerts"); err != nil {
			return err
		}
		tasks, err := s.listTasks(tx)
		if err != nil {
			return err
		}
		alerts, err := pruneAlerts(tx, tasks)
		if err != nil {
			return err
		}
		now := s.Clock.Now()
		dueTasks := selectDueTasks(tasks, alerts, now)
		newAlerts := database.MapRows(dueTasks, func(task reconcile.Task) taskAlert { return newTaskAlert(task, now) })
		if err := tx.Create(&newAlerts).Error; err != nil {
			return err
		}
		return s.queueAlertEmails(tx, dueTasks)
	})
}

func newTaskAlert(task reconcile.Task, now time.Time) taskAlert {
	return taskAlert{ID: deriveAlertID(task), EventID: task.EventID, CheckName: task.Check, CreatedAt: now}
}

// pruneAlerts deletes the alerts of ended tasks, so a task that returns is new again, and returns the others.
func pruneAlerts(tx *gorm.DB, openTasks []reconcile.Task) ([]taskAlert, error) {
	openIDs := database.FormatUUIDArray(database.MapRows(openTasks, deriveAlertID))
	if err := tx.Where("id NOT IN (SELECT unnest(?::uuid[]))", openIDs).Delete(&taskAlert{}).Error; err != nil {
		return nil, err
	}
	var alerts []taskAlert
	err := tx.Find(&alerts).Error
	return alerts, err
}

// selectDueTasks returns the tasks that have no alert and need not wait for minAlertInterval.
func selectDueTasks(tasks []reconcile.Task, alerts []taskAlert, now time.Time) (dueTasks []reconcile.Task) {
	hasAlert, hasRecentAlert := map[uuid.UUID]bool{}, map[GroupKey]bool{}
	for _, alert := range alerts {
		hasAlert[alert.ID] = true
		if now.Sub(alert.CreatedAt) < minAlertInterval {
			hasRecentAlert[GroupKey{EventID: alert.EventID, Check: alert.CheckName}] = true
		}
	}
	for _, task := range tasks {
		mustWait := task.Urgency != reconcile.UrgencyCritical && hasRecentAlert[GroupKey{EventID: task.EventID, Check: task.Check}]
		if !hasAlert[deriveAlertID(task)] && !mustWait {
			dueTasks = append(dueTasks, task)
		}
	}
	return dueTasks
}
