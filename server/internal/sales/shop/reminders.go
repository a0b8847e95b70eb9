package shop

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/core/notify"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/idempotency"
	"ariya/internal/platform/text"
	"ariya/internal/sales/orders"
)

// reminderAudience divides owing orders by whether they get a reminder now.
type reminderAudience struct {
	dueOrders            []Order
	alreadyRemindedCount int
	unreachableCount     int
}

// PreviewReminders counts what RemindOwingOrders would send now.
func (s *Service) PreviewReminders(ctx context.Context, event events.Event) (api.ShopReminderPreview, error) {
	db := s.DB.WithContext(ctx)
	audience, err := s.findReminderAudience(db, event.ID, SelectPlacedOrders(db, event.ID))
	if err != nil {
		return api.ShopReminderPreview{}, err
	}
	preview, err := s.Notify.PreviewMessages(db, event.NewDispatch(notify.KindOrderReminder), s.buildReminders(event, audience.dueOrders)...)
	return api.ShopReminderPreview{
		OwingCount:   len(audience.dueOrders) + audience.alreadyRemindedCount + audience.unreachableCount,
		ReachedCount: preview.ReachedCount, AlreadyRemindedCount: audience.alreadyRemindedCount,
		// The preview adds the buyers who have only an unsubscribed email address.
		UnreachableCount: audience.unreachableCount + preview.UnreachableCount,
		SmsCount:         preview.SMSCount, EmailCount: preview.EmailCount, RemainingSmsCount: preview.RemainingSMSCount,
	}, err
}

// RemindOwingOrders is RemindOrder for every order of event that it would not refuse.
func (s *Service) RemindOwingOrders(ctx context.Context, event events.Event, idempotencyKey uuid.UUID) error {
	return s.sendRemindersOnce(ctx, event, idempotencyKey, uuid.Nil, func(tx *gorm.DB) ([]Order, error) {
		audience, err := s.findReminderAudience(tx, event.ID, SelectPlacedOrders(tx, event.ID))
		if err != nil {
			return nil, err
		}
		if len(audience.dueOrders) == 0 {
			return nil, apperror.Conflict("nobody_to_remind", "Everyone who owes has either been reminded today or has no contact that we can reach.")
		}
		return audience.dueOrders, nil
	})
}

// RemindOrder sends the balance and link of one order to its buyer, at most once a day.
func (s *Service) RemindOrder(ctx context.Context, event events.Event, orderID, idempotencyKey uuid.UUID) error {
	return s.sendRemindersOnce(ctx, event, idempotencyKey, orderID, func(tx *gorm.DB) ([]Order, error) {
		if _, err := getOrder(tx, event.ID, orderID); err != nil {
			return nil, err
		}
		switch audience, err := s.findReminderAudience(tx, event.ID, SelectPlacedOrders(tx, event.ID).Where("orders.id = ?", orderID)); {
		case err != nil:
			return nil, err
		case audience.unreachableCount > 0:
			return nil, apperror.Conflict("no_contact", "We can’t reach this buyer by SMS or email. You can still use WhatsApp.")
		case audience.alreadyRemindedCount > 0:
			return nil, apperror.Conflict("already_reminded", "This order already has its reminder for today. You can still use WhatsApp.")
		case len(audience.dueOrders) == 0:
			return nil, orders.ErrNothingOwed
		default:
			return audience.dueOrders, nil
		}
	})
}

// sendRemindersOnce locks no order, so it delays no payment: FindStaleCause stops the reminder of an order that changes meanwhile.
func (s *Service) sendRemindersOnce(
	ctx context.Context, event events.Event, idempotencyKey, orderID uuid.UUID, listDueOrders func(tx *gorm.DB) ([]Order, error),
) error {
	scope := "order-reminders:" + event.ID.String()
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		_, isReplay, err := idempotency.ClaimKey(tx, idempotency.NewRequest(scope, &idempotencyKey, orderID))
		if err != nil {
			return err
		}
		if isReplay {
			return nil
		}
		if err := event.CheckAction(api.EventActionSettleOrders); err != nil {
			return err
		}
		if err := database.LockKey(tx, scope); err != nil {
			return err
		}
		dueOrders, err := listDueOrders(tx)
		if err != nil {
			return err
		}
		_, err = s.Notify.SendMessages(tx, event.NewDispatch(notify.KindOrderReminder), s.buildReminders(event, dueOrders)...)
		return err
	})
}

// findReminderAudience divides the owing orders among those that orderQuery selects.
func (s *Service) findReminderAudience(db *gorm.DB, eventID uuid.UUID, orderQuery *gorm.DB) (reminderAudience, error) {
	var owingOrders []Order
	if err := orderQuery.Where("orders.status = ?", orders.StatusOwing).Order("orders.number").Find(&owingOrders).Error; err != nil {
		return reminderAudience{}, fmt.Errorf("list owing orders of event %s: %w", eventID, err)
	}
	lastByOrderID, err := notify.FindLastReminders(db, eventID, database.MapRows(owingOrders, func(order Order) uuid.UUID { return order.ID })...)
	if err != nil {
		return reminderAudience{}, err
	}
	var audience reminderAudience
	for _, order := range owingOrders {
		switch {
		case !s.Notify.CanReach(order.BuyerPhone, order.BuyerEmail):
			audience.unreachableCount++
		case lastByOrderID[order.ID].IsQueuedOrSentToday(s.Clock.Now()):
			audience.alreadyRemindedCount++
		default:
			audience.dueOrders = append(audience.dueOrders, order)
		}
	}
	return audience, nil
}

func (s *Service) buildReminders(event events.Event, dueOrders []Order) []notify.Recipient {
	return database.MapRows(dueOrders, func(order Order) notify.Recipient {
		recipient := s.buildRecipient(event, order, composeReminder(order))
		recipient.BatchID = order.ID
		return recipient
	})
}

// FindStaleCause is the notify.StaleCauseFinder of reminders. It stops one whose order was paid or changed while it waited.
func (s *Service) FindStaleCause(db *gorm.DB, reminder notify.Message) (string, error) {
	event, err := s.Events.GetEvent(db, *reminder.EventID)
	if err != nil {
		return "", err
	}
	order, err := getOrder(db, event.ID, *reminder.BatchID)
	if err != nil {
		return "", err
	}
	isToBuyer := reminder.Recipient == text.FromOptional(order.BuyerPhone) || reminder.Recipient == text.FromOptional(order.BuyerEmail)
	if isToBuyer && event.Allows(api.EventActionSettleOrders) && reminder.Layout.Text == composeReminder(order).text {
		return "", nil
	}
	return "The order was paid or changed before it could be sent.", nil
}

func findLastReminder(db *gorm.DB, order Order) (outcome *api.ReminderOutcome, err error) {
	lastByOrderID, err := notify.FindLastReminders(db, order.EventID, order.ID)
	if last, isFound := lastByOrderID[order.ID]; isFound {
		outcome = last.ToReminderOutcome()
	}
	return outcome, err
}
