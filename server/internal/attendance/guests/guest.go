package guests

import (
	"crypto/rand"
	"time"

	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/platform/optional"
	"ariya/internal/platform/text"
)

// inviteTokenLength base32 characters hold 100 random bits and leave room in a one-segment SMS.
const inviteTokenLength = 20

// Guest is one entry of a guest list, with one pass. It belongs to the user who has verified its
// Phone or Email. A removed guest is kept as a tombstone for the scanners.
type Guest struct {
	// CheckInState is stored by the owner of scans, and is zero until a CheckInLoader sets it.
	CheckInState `gorm:"-"`

	ID      uuid.UUID
	EventID uuid.UUID
	Name    string
	// SearchName is Name folded for search, sorting and duplicate detection.
	SearchName   string
	Phone        *string
	Email        *string
	Rsvp         api.Rsvp
	RepliedAt    *time.Time
	PartySize    int
	MaxPartySize int
	GroupName    string
	TableLabel   string
	// Note is private to the host and the co-hosts.
	Note string
	// SubEventInvitations holds the host's choices for this guest, which override the audiences. Read it through IsInvitedTo.
	SubEventInvitations map[uuid.UUID]bool `gorm:"serializer:json"`
	// SubEventReplies is nil while one reply covers all of the guest's sub-events. Read it through GetReplyTo.
	SubEventReplies api.SubEventReplies `gorm:"serializer:json"`
	// Answers is nil for a guest who has answered none of the host's questions.
	Answers       api.Answers `gorm:"serializer:json"`
	InviteToken   string
	InviteStatus  api.InviteStatus
	InviteChannel *api.InviteChannel
	InviteError   *string
	InviteSentAt  *time.Time
	CardNumber    *int
	// IsLinkOnWhatsApp marks a guest whose Phone a host has written to on WhatsApp since InviteToken was made. Undo keeps it.
	IsLinkOnWhatsApp bool `gorm:"column:is_link_on_whatsapp"`
	// IsSelfRegistered marks an entry that a request to attend, an invite link or a purchase created, and not a host.
	IsSelfRegistered bool
	// InviteLinkID is the invite link whose reply created the entry, and whose seats it takes. The link may have been removed.
	InviteLinkID *uuid.UUID
	// IsContactUnverified marks an entry whose contact was typed on an invite link, by anyone, and never proved.
	IsContactUnverified bool
	// NeedsApproval marks a guest who declined before the host had approved them. Accepting makes them a request.
	NeedsApproval bool
	// NeedsTicket marks a request to attend a ticketed event: approval allows a purchase and gives no pass.
	NeedsTicket    bool
	TicketID       *uuid.UUID
	TicketTierName *string
	// TicketTierID is nil unless the ticket is valid.
	TicketTierID *uuid.UUID
	// KeepsPassAfterRefund marks a ticket holder who has also accepted without that ticket.
	KeepsPassAfterRefund bool
	// IsRefunded implies that Rsvp is declined.
	IsRefunded bool
	// LastAdmissibleAt is the time of the last write that found the guest admissible, such as their decline.
	LastAdmissibleAt *time.Time
	// EligibilityHistory is written by the trigger record_eligibility, newest first. Read it through ListStatesSince.
	EligibilityHistory []PastEligibility `gorm:"->;serializer:json"`
	// Version is unique within the event, so it is also the cursor of a list download.
	Version   int64
	CreatedAt time.Time
	RemovedAt *time.Time
	// ReplacedByID is set on the tombstone that holds the previous id of a reissued guest.
	ReplacedByID *uuid.UUID
	// TransferredToID is set on the removed entry of a holder who transferred their ticket.
	TransferredToID *uuid.UUID
}

// HasPass reports whether the guest's pass admits them.
func (g Guest) HasPass() bool {
	return g.Rsvp == api.RsvpAccepted && g.RemovedAt == nil
}

// HasInvitation reports whether the host invited or approved the guest.
func (g Guest) HasInvitation() bool {
	return g.Rsvp != api.RsvpPendingRequest && g.Rsvp != api.RsvpRejected && !g.NeedsApproval
}

// HasInvitationSQL is Guest.HasInvitation in SQL.
const HasInvitationSQL = "(guests.rsvp IN ('invited', 'accepted', 'declined') AND NOT guests.needs_approval)"

// IsApproved reports whether the guest may buy tickets that are not on sale to everyone.
func (g Guest) IsApproved() bool {
	return g.HasInvitation() && !g.IsVoided() && g.RemovedAt == nil
}

// HasValidTicket reports whether the guest holds a ticket that was not refunded.
func (g Guest) HasValidTicket() bool {
	return g.TicketID != nil && !g.IsRefunded
}

// GetPhoneSuffix returns the digits with which a gate tells namesakes apart.
func (g Guest) GetPhoneSuffix() string {
	return ExtractPhoneSuffix(g.Phone)
}

// ExtractPhoneSuffix returns the only digits of phone that a scanner receives.
func ExtractPhoneSuffix(phone *string) string {
	digits := text.FromOptional(phone)
	return digits[max(0, len(digits)-phoneSuffixLength):]
}

// BuildInviteURL returns the guest's personal link.
func (s *Service) BuildInviteURL(guest Guest) string {
	return s.PublicURL + "/i/" + guest.InviteToken
}

// ToHostResponse is ToResponse with the private note and the seats, for a caller who manages the event's guests.
func (s *Service) ToHostResponse(event events.Event, guest Guest) api.Guest {
	response := s.ToResponse(event, guest)
	response.Note, response.SeatCount = text.ToOptional(guest.Note), new(guest.countPlannedSeats(event))
	response.SubEventReplies = guest.listReplies(event)
	return response
}

// ToResponse converts a guest of event to what the guest may see.
func (s *Service) ToResponse(event events.Event, guest Guest) api.Guest {
	response := api.Guest{
		ID:             guest.ID,
		EventID:        guest.EventID,
		Name:           guest.Name,
		Phone:          guest.Phone,
		Email:          guest.Email,
		Rsvp:           guest.Rsvp,
		RepliedAt:      optional.ConvertToUTC(guest.RepliedAt),
		PartySize:      guest.PartySize,
		MaxPartySize:   guest.MaxPartySize,
		GroupName:      guest.GroupName,
		TableLabel:     guest.TableLabel,
		InviteURL:      s.BuildInviteURL(guest),
		InviteStatus:   guest.InviteStatus,
		InviteChannel:  guest.InviteChannel,
		InviteError:    guest.InviteError,
		InviteSentAt:   optional.ConvertToUTC(guest.InviteSentAt),
		CardNumber:     guest.CardNumber,
		NeedsTicket:    guest.NeedsTicket,
		TicketID:       guest.TicketID,
		TicketTierName: guest.DescribeTicket(),
		IsRefunded:     guest.IsRefunded,
		CheckedInAt:    optional.ConvertToUTC(guest.CheckedInAt),
		CheckedInBy:    guest.CheckedInBy,
		AdmittedCount:  guest.AdmittedCount,
		Answers:        guest.Answers,
	}
	response.SubEventReplies = guest.listReplies(NarrowEvent(event, guest))
	if guest.HasPass() {
		response.PassCode = new(BuildPassCode(event.Secret, guest.ID))
	}
	return response
}

// NewSampleGuest returns a guest who is not stored, to measure a message with a name and a link.
func NewSampleGuest(name string) Guest {
	return Guest{Name: name, InviteToken: generateInviteToken()}
}

func generateInviteToken() string {
	return rand.Text()[:inviteTokenLength]
}
