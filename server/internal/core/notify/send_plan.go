package notify

import (
	"cmp"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/platform/text"
)

// sendPlan holds the messages of one Dispatch before they are stored.
type sendPlan struct {
	Summary
	service   *Service
	dispatch  Dispatch
	policy    policy
	createdAt time.Time
	// smsAllowance is the number of SMS after which the rest are deferred.
	smsAllowance       int
	unsubscribedEmails map[string]bool

	messages   []Message
	deliveries map[deliveryKey]delivery
	channels   map[Channel]bool
}

// deliveryKey is equal for the messages that one SMS, email or push serves.
type deliveryKey struct {
	channel Channel
	address string
	text    string
}

type delivery struct {
	id         uuid.UUID
	isDeferred bool
}

func (s *Service) buildPlan(db *gorm.DB, dispatch Dispatch, recipients []Recipient, smsAllowance int) (plan *sendPlan, err error) {
	dispatch.Route = cmp.Or(dispatch.Route, RouteSMSOrEmail)
	plan = &sendPlan{
		Summary: Summary{CauseByGuestID: map[uuid.UUID]string{}},
		service: s, dispatch: dispatch, policy: policyByKind[dispatch.Kind], createdAt: s.Clock.Now(), smsAllowance: smsAllowance,
		messages: make([]Message, 0, len(recipients)), deliveries: make(map[deliveryKey]delivery, len(recipients)), channels: map[Channel]bool{},
	}
	if plan.policy.isBulk {
		hostIDs := append([]uuid.UUID{dispatch.HostID}, dispatch.PreviousHostIDs...)
		if plan.unsubscribedEmails, err = findUnsubscribed(db, hostIDs, recipients); err != nil {
			return nil, err
		}
	}
	for _, recipient := range recipients {
		plan.addRecipient(recipient)
	}
	return plan, nil
}

func (p *sendPlan) addRecipient(recipient Recipient) {
	route := p.dispatch.Route
	smsRefusal, emailRefusal := p.service.describeSMSRefusal(recipient.Phone), p.describeEmailRefusal(recipient.Email)

	usesSMS, getsSMSToday := route != RouteEmail && smsRefusal == "", false
	if usesSMS {
		getsSMSToday = !p.addMessage(recipient, deliveryKey{ChannelSMS, *recipient.Phone, recipient.buildSMSText()}).isDeferred
	}
	usesEmail := route != RouteSMS && emailRefusal == "" && (route == RouteSMSAndEmail || !getsSMSToday)
	if usesEmail {
		p.addEmail(recipient)
	}

	switch {
	case usesSMS || usesEmail:
		p.ReachedCount++
	case route == RouteSMS:
		p.addUnreachable(recipient, smsRefusal)
	case route == RouteEmail || recipient.Email != nil:
		p.addUnreachable(recipient, emailRefusal)
	case recipient.Phone != nil:
		p.addUnreachable(recipient, smsRefusal)
	default:
		p.addUnreachable(recipient, "This guest has no phone number or email address.")
	}
}

// describeEmailRefusal returns why email cannot receive the message, or the empty string.
func (p *sendPlan) describeEmailRefusal(email *string) string {
	switch {
	case email == nil:
		return "This guest has no email address."
	case p.unsubscribedEmails[*email]:
		return "This guest unsubscribed from your emails."
	default:
		return ""
	}
}

func (p *sendPlan) addEmail(recipient Recipient) {
	key := deliveryKey{ChannelEmail, *recipient.Email, recipient.Body}
	if p.policy.isBroadcast {
		key.text = cmp.Or(recipient.Layout.Text, recipient.Body)
	}
	if p.policy.isBulk {
		recipient.Layout.UnsubscribeURL = p.service.buildUnsubscribeURL(getSubscriptionID(p.dispatch.HostID, key.address))
	}
	p.addMessage(recipient, key)
}

// addMessage queues the recipient's message, as part of an earlier delivery if one has the same key.
func (p *sendPlan) addMessage(recipient Recipient, key deliveryKey) delivery {
	message := p.newMessage(recipient)
	current, isShared := p.deliveries[key]
	if !isShared {
		current, message.DueAt = p.addDelivery(key), &p.createdAt
		if current.isDeferred {
			message.DueAt = new(p.service.computeQuotaResetTime())
		}
	}
	if current.isDeferred {
		message.QuotaHostID = &p.dispatch.HostID
	}
	// A push reaches only some guests, so the host sees no outcome of it.
	if key.channel == ChannelPush {
		message.BatchID = nil
	}
	message.DeliveryID, message.Channel, message.Recipient = current.id, key.channel, key.address
	p.messages = append(p.messages, message)
	return current
}

func (p *sendPlan) addDelivery(key deliveryKey) delivery {
	added := delivery{id: uuid.New()}
	switch key.channel {
	case ChannelSMS:
		p.SMSCount++
		if added.isDeferred = p.SMSCount > p.smsAllowance; added.isDeferred {
			p.DeferredCount++
		}
	case ChannelEmail:
		p.EmailCount++
	case ChannelPush:
	}
	p.deliveries[key], p.channels[key.channel] = added, true
	return added
}

func (p *sendPlan) addUnreachable(recipient Recipient, cause string) {
	message := p.newMessage(recipient)
	message.Outcome = Outcome{Status: api.MessageStatusUnreachable, Cause: cause}
	// An erasure finds the message by its contact.
	message.Recipient = text.FromOptional(cmp.Or(recipient.Phone, recipient.Email))
	if message.BatchID == nil {
		message.Content = Content{}
	}
	p.messages = append(p.messages, message)
	p.UnreachableCount++
	if message.GuestID != nil {
		p.CauseByGuestID[recipient.GuestID] = cause
	}
}

// addPushes queues one push for each user among the recipients that have a PushBody.
func (p *sendPlan) addPushes(db *gorm.DB, recipients []Recipient) error {
	var contacts []string
	recipientByContact := map[string]*Recipient{}
	for index, recipient := range recipients {
		for _, contact := range []*string{recipient.Phone, recipient.Email} {
			if contact != nil && recipient.PushBody != "" {
				contacts, recipientByContact[*contact] = append(contacts, *contact), &recipients[index]
			}
		}
	}
	if len(contacts) == 0 {
		return nil
	}
	tokenByContact, err := p.service.FindPushTokens(db, contacts)
	if err != nil {
		return fmt.Errorf("find push tokens of %d contacts: %w", len(contacts), err)
	}
	for contact, token := range tokenByContact {
		key, recipient := deliveryKey{channel: ChannelPush, address: token}, recipientByContact[contact]
		if _, isQueued := p.deliveries[key]; !isQueued {
			p.addMessage(Recipient{GuestID: recipient.GuestID, Content: Content{Subject: recipient.Subject, Body: recipient.PushBody}}, key)
		}
	}
	return nil
}

func (p *sendPlan) newMessage(recipient Recipient) Message {
	batchID := cmp.Or(recipient.BatchID, p.dispatch.BatchID)
	if batchID == uuid.Nil && recipient.GuestID != uuid.Nil {
		batchID = GetNoticeBatchID(p.dispatch.EventID, p.dispatch.Kind)
	}
	return Message{
		ID: uuid.New(), Content: recipient.Content, Outcome: Outcome{Status: api.MessageStatusQueued},
		Kind: p.dispatch.Kind, Route: p.dispatch.Route, IsBulk: p.policy.isBulk, StaleAt: p.dispatch.StaleAt, CreatedAt: p.createdAt,
		EventID: toOptionalID(p.dispatch.EventID), BatchID: toOptionalID(batchID),
		GuestID: toOptionalID(recipient.GuestID), ReferenceID: toOptionalID(cmp.Or(recipient.PaymentID, p.dispatch.PaymentID)),
	}
}

func toOptionalID(id uuid.UUID) *uuid.UUID {
	if id == uuid.Nil {
		return nil
	}
	return &id
}
