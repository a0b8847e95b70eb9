package pledges

import (
	"cmp"
	"context"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/api"
	"ariya/internal/core/events"
	"ariya/internal/finance/payments"
	"ariya/internal/gifting/gifts"
	"ariya/internal/platform/apperror"
	"ariya/internal/platform/database"
	"ariya/internal/platform/slug"
)

// tokenLength gives 96 random bits, and leaves room for a reminder in one SMS.
const tokenLength = 20

var (
	errPledgeClosed      = apperror.Conflict("pledge_closed", "There is nothing left to pay on this pledge.")
	takenDownRestriction = api.Restriction{Code: api.RestrictionCodeEventCancelled, Reason: "This event was taken down"}
)

// Link is what a personal link opens.
type Link struct {
	Pledge    Pledge
	Event     events.Event
	FundTitle *string
	// Restriction is why the event takes no payment, whatever the balance.
	Restriction *api.Restriction
}

// PaymentInput is one part of a pledge that its giver is about to pay.
type PaymentInput struct {
	AmountKobo int64
	Giver      gifts.GiverInput
}

// GetLink returns the pledge of token. The link of a draft or of a taken-down event is not found.
func (s *Service) GetLink(ctx context.Context, token string) (Link, error) {
	db := s.DB.WithContext(ctx)
	pledge, err := database.TakeRow[Pledge](selectPledges(db).Where("token = ?", strings.ToLower(token)), "pledge")
	if err != nil {
		return Link{}, err
	}
	event, err := s.Events.GetEvent(db, pledge.EventID)
	if err != nil {
		return Link{}, err
	}
	if !event.WasPublished() || event.IsTakenDown {
		return Link{}, apperror.NotFound("pledge")
	}
	titleByFundID, err := s.ListFundTitles(db, event.ID)
	return Link{Pledge: pledge, Event: event, FundTitle: findFundTitle(pledge, titleByFundID), Restriction: findRestriction(event)}, err
}

// StartPayment starts the checkout of a gift towards the pledge of link. It may exceed the balance.
func (s *Service) StartPayment(ctx context.Context, link Link, idempotencyKey uuid.UUID, input PaymentInput) (api.Checkout, error) {
	if err := gifts.ValidateContribution(input.AmountKobo); err != nil {
		return api.Checkout{}, err
	}
	pledge := link.Pledge
	reference := &gifts.PledgeReference{ID: pledge.ID, DisplayName: pledge.DisplayName}
	return s.Gifts.StartCheckout(ctx, gifts.Order{
		Event: link.Event, Kind: pledge.getGiftKind(), FundID: pledge.FundID, AmountKobo: input.AmountKobo, Giver: input.Giver,
		Pledge:         reference,
		IdempotencyKey: idempotencyKey, RequestBody: []any{pledge.ID, input}, OriginPath: payments.PledgePathPrefix + pledge.Token,
		// A replay skips Prepare, so it returns its checkout even after that has paid the pledge.
		Prepare: func(tx *gorm.DB, _ payments.Payment) error {
			current, err := lockPledge(tx, pledge.EventID, pledge.ID)
			if err != nil {
				return err
			}
			reference.GuestID = current.GuestID // A reissue can have changed it since link was read.
			return checkPayable(link.Event, current)
		},
	})
}

// ApplyToRecordedGift is the giftbook.PledgeHook. The gift takes the pledge's purpose, and its giver unless it names one.
func ApplyToRecordedGift(tx *gorm.DB, gift *gifts.Gift) error {
	pledge, err := lockPledge(tx, gift.EventID, *gift.PledgeID)
	if err != nil {
		return err
	}
	if gift.FundID != nil && pledge.FundID != nil && *gift.FundID != *pledge.FundID {
		return apperror.InvalidField("fundId", "This pledge is for another fund.")
	}
	gift.Kind, gift.FundID = pledge.getGiftKind(), cmp.Or(pledge.FundID, gift.FundID)
	if gift.DisplayName == nil && !gifts.IsAnonymousLabel(pledge.DisplayName) {
		gift.DisplayName, gift.GuestID = &pledge.DisplayName, pledge.GuestID
	}
	return nil
}

// IsLinkPayment reports whether payment started on a pledge's page.
func IsLinkPayment(payment payments.Payment) bool {
	return strings.HasPrefix(payment.OriginPath, payments.PledgePathPrefix)
}

// WrapOriginChecker returns a payments.OriginChecker that knows pledges' pages, and leaves other pages to next.
func (s *Service) WrapOriginChecker(next payments.OriginChecker) payments.OriginChecker {
	return func(ctx context.Context, payment payments.Payment) error {
		if !IsLinkPayment(payment) {
			return next(ctx, payment)
		}
		_, err := s.GetLink(ctx, strings.TrimPrefix(payment.OriginPath, payments.PledgePathPrefix))
		return err
	}
}

// findRestriction returns why event takes no pledge payments, or nil. Neither its end nor a closed wallet is a reason.
func findRestriction(event events.Event) *api.Restriction {
	if event.IsTakenDown {
		return new(takenDownRestriction)
	}
	return event.FindRestriction(api.EventActionCreditGifts)
}

func checkEventOpen(event events.Event) error {
	if restriction := findRestriction(event); restriction != nil {
		return apperror.Conflict("gifting_closed", restriction.Reason+".")
	}
	return nil
}

func checkPayable(event events.Event, pledge Pledge) error {
	if pledge.BalanceKobo == 0 {
		return errPledgeClosed
	}
	return checkEventOpen(event)
}

func (s *Service) buildPayURL(pledge Pledge) string {
	return s.PublicURL + payments.PledgePathPrefix + pledge.Token
}

func generateToken() string {
	return slug.Generate(tokenLength)
}
