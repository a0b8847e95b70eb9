package events

import (
	"cmp"
	"maps"
	"slices"
	"time"

	"ariya/internal/api"
	"ariya/internal/platform/apperror"
)

// giftClosingDelay is how long funds and registry items stay open after an event's end time.
const giftClosingDelay = 30 * 24 * time.Hour

// phase refines an event's status by the time.
type phase int

const (
	draft phase = iota
	published
	live
	// overtime is live, and past the end time.
	overtime
	ended
	// closed is ended, with its wallet closed.
	closed
	// expired is ended, and past giftClosingDelay.
	expired
	cancelled
	cancelledDraft
)

// phasesByAction is the one table of what an event's status and the time permit.
var phasesByAction = map[api.EventAction][]phase{
	api.EventActionPublish:      {draft},
	api.EventActionStart:        {published},
	api.EventActionEnd:          {live, overtime},
	api.EventActionCancel:       {draft, published, live, overtime},
	api.EventActionDelete:       {draft, cancelledDraft},
	api.EventActionEdit:         {draft, published, live, overtime},
	api.EventActionShowToGuests: {published, live, overtime, ended, closed, expired, cancelled},
	api.EventActionInvite:       {published, live, overtime},
	api.EventActionAnnounce:     {published, live, overtime, ended, closed, expired, cancelled},
	api.EventActionReply:        {published, live, overtime},
	// Requests close with ticket sales. Otherwise a late request would need no ticket.
	api.EventActionRequest:      {published, live},
	api.EventActionSellTickets:  {published, live},
	api.EventActionSellProducts: {published, live, overtime},
	api.EventActionSettleOrders: {published, live, overtime, ended, closed, expired},
	api.EventActionSpray:        {published, live, overtime},
	api.EventActionGive:         {published, live, overtime, ended},
	api.EventActionRecordGifts:  {published, live, overtime, ended, closed, expired, cancelled},
	api.EventActionScan:         {published, live, overtime},
	api.EventActionCountNoShows: {live, overtime, ended, closed, expired},
	api.EventActionCloseWallet:  {ended, closed, expired, cancelled},

	// These complete a checkout or a scan that began earlier.
	api.EventActionIssueTickets: {published, live, overtime},
	api.EventActionCreditGifts:  {published, live, overtime, ended, closed, expired},
	api.EventActionRecordScans:  {draft, published, live, overtime, ended, closed, expired},
}

// actionsEndedByTakeDown would let a host go on reaching the guests of an event that is over.
var actionsEndedByTakeDown = []api.EventAction{api.EventActionAnnounce, api.EventActionGive, api.EventActionSettleOrders}

var sortedActions = slices.Sorted(maps.Keys(phasesByAction))

var restrictionsByPhase = map[phase]api.Restriction{
	draft:          {Code: api.RestrictionCodeEventDraft, Reason: "This event isn’t published yet", IsTemporary: true},
	published:      {Code: api.RestrictionCodeEventPublished, Reason: "This event is published and hasn’t started"},
	live:           {Code: api.RestrictionCodeEventLive, Reason: "This event is already live"},
	overtime:       {Code: api.RestrictionCodeEndTimePassed, Reason: "This event is past its end time"},
	ended:          {Code: api.RestrictionCodeEventEnded, Reason: "This event has ended"},
	closed:         {Code: api.RestrictionCodeEventEnded, Reason: "This event has ended"},
	expired:        {Code: api.RestrictionCodeEventEnded, Reason: "This event ended over 30 days ago"},
	cancelled:      {Code: api.RestrictionCodeEventCancelled, Reason: "This event was cancelled"},
	cancelledDraft: {Code: api.RestrictionCodeEventCancelled, Reason: "This event was cancelled"},
}

// Allows reports whether the event permits action at the time of its last AdvanceStatus.
func (e Event) Allows(action api.EventAction) bool {
	if e.IsTakenDown && slices.Contains(actionsEndedByTakeDown, action) {
		return false
	}
	return slices.Contains(phasesByAction[action], e.getPhase())
}

// FindRestriction returns why the event refuses action, or nil when it allows it.
func (e Event) FindRestriction(action api.EventAction) *api.Restriction {
	if e.Allows(action) {
		return nil
	}
	return new(restrictionsByPhase[e.getPhase()])
}

// errorCodesByAction holds the actions whose API error has one code for every restriction.
var errorCodesByAction = map[api.EventAction]string{
	api.EventActionPublish: "invalid_status",
	api.EventActionStart:   "invalid_status",
	api.EventActionEnd:     "invalid_status",
	api.EventActionCancel:  "invalid_status",
	api.EventActionDelete:  "invalid_status",
	api.EventActionEdit:    "event_closed",
	api.EventActionGive:    "gifting_closed",
}

// CheckAction returns a conflict with the reason unless the event allows action.
func (e Event) CheckAction(action api.EventAction) error {
	restriction := e.FindRestriction(action)
	if restriction == nil {
		return nil
	}
	return apperror.Conflict(cmp.Or(errorCodesByAction[action], string(restriction.Code)), restriction.Reason+".")
}

func (e Event) listAllowedActions() []api.EventAction {
	return slices.DeleteFunc(slices.Clone(sortedActions), func(action api.EventAction) bool { return !e.Allows(action) })
}

func (e Event) getPhase() phase {
	switch {
	case e.IsCancelledDraft:
		return cancelledDraft
	case e.Status == api.EventStatusCancelled:
		return cancelled
	case e.Status == api.EventStatusDraft:
		return draft
	case e.Status == api.EventStatusPublished:
		return published
	case e.Status == api.EventStatusLive && e.advancedAt.Before(e.getWhole().EndAt):
		return live
	case e.Status == api.EventStatusLive:
		return overtime
	case e.IsWalletClosed:
		return closed
	case e.advancedAt.Before(e.getWhole().EndAt.Add(giftClosingDelay)):
		return ended
	default:
		return expired
	}
}
