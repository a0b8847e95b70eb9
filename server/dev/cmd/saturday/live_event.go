package main

import (
	"encoding/json"
	"fmt"
	"math/rand/v2"
	"net/http"
	"net/url"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"

	"ariya/internal/api"
)

const (
	// paymentDuration lets the payer poll once before the webhook, which makes the server ask Paystack.
	paymentDuration     = 3 * time.Second
	paymentPollInterval = 2 * time.Second
)

// liveEvent runs the phones of one event.
type liveEvent struct {
	*generator
	seededEvent
	url               string
	host              phone
	commandCenterLoop refreshLoop
	scanners          []*scanner
	viewers           []phone
}

func (g *generator) newLiveEvent(seeded seededEvent) *liveEvent {
	event := &liveEvent{
		generator: g, seededEvent: seeded, url: g.ServerURL + "/events/" + seeded.ID.String(),
		host: g.newPhone(g.commandCenterNetwork, seeded.ID, seeded.HostID), commandCenterLoop: newRefreshLoop(),
	}
	for _, checkerID := range seeded.CheckerIDs {
		event.scanners = append(event.scanners, newScanner(event, g.newPhone(g.scannerNetwork, seeded.ID, checkerID)))
	}
	for _, viewerID := range seeded.ViewerIDs {
		event.viewers = append(event.viewers, g.newPhone(g.guestNetwork, seeded.ID, viewerID))
	}
	return event
}

func (e *liveEvent) openStreams() error {
	var streams errgroup.Group
	for _, viewer := range e.viewers {
		streams.Go(func() error { return e.openBoard(viewer) })
	}
	if e.Behaviour.HasChangeStream {
		streams.Go(func() error { return e.openStream(e.host, e.url+"/changes", e.handleHostEvent) })
		for _, gate := range e.scanners {
			streams.Go(func() error { return e.openStream(gate.phone, e.url+"/changes", gate.handleStreamEvent) })
		}
	}
	return streams.Wait()
}

func (e *liveEvent) readCommandCenter() {
	read := delivery{uuid.NewString(), e.host.userID}
	if now := time.Now(); e.measured.containsTime(now) {
		e.reads.expectDelivery(read, now)
	}
	e.recordError(e.host.sendRequest(http.MethodGet, e.url+"/command-center", nil, nil))
	e.reads.recordDelivery(read)
}

func (e *liveEvent) startLoad() {
	go e.commandCenterLoop.repeatTask(e.Behaviour.CommandCenterInterval, e.readCommandCenter)
	for _, gate := range e.scanners {
		gate.startLoops()
	}
	if e.IsIdle {
		return
	}
	go repeatAtRandom(scanInterval, func(index int, scheduledAt time.Time) {
		e.scanners[rand.N(scannerCount)].scanPass(e.GuestIDs[index%len(e.GuestIDs)], scheduledAt)
	})
	go repeatAtRandom(giftInterval, func(index int, _ time.Time) {
		e.recordError(e.sendGift(e.viewers[rand.N(boardViewerCount)], fmt.Sprintf("Gift #%d", index)))
	})
}

// handleHostEvent reloads for any change, because each topic of a scan or a gift concerns the Command Center.
func (e *liveEvent) handleHostEvent(name string, _ []byte) error {
	if name == "change" {
		e.commandCenterLoop.requestRun()
	}
	return nil
}

func (e *liveEvent) openBoard(viewer phone) error {
	return e.openStream(viewer, e.url+"/board", func(name string, data []byte) error {
		if name != "update" {
			return nil
		}
		var update struct{ Gifts []struct{ Message string } }
		err := json.Unmarshal(data, &update)
		for _, gift := range update.Gifts {
			e.gifts.recordDelivery(delivery{gift.Message, viewer.userID})
		}
		return err
	})
}

// sendGift opens the spray form, starts a checkout, polls its payment until it has succeeded, and loads its notes.
func (e *liveEvent) sendGift(payer phone, message string) error {
	if err := payer.sendRequest(http.MethodGet, e.ServerURL+"/spray-pages/"+e.PublicSlug, nil, nil); err != nil {
		return err
	}
	spray := map[string]any{
		"publicSlug": e.PublicSlug, "amountKobo": 1_000_00, "displayName": fmt.Sprintf("Guest %d", rand.N(100)), "message": message,
	}
	var checkout api.Checkout
	err := payer.withHeader("Idempotency-Key", uuid.NewString()).sendRequest(http.MethodPost, e.ServerURL+"/sprays", spray, &checkout)
	if err != nil {
		return err
	}
	paidAt := time.Now().Add(paymentDuration)
	if e.measured.containsTime(paidAt) {
		for _, viewer := range e.viewers {
			e.gifts.expectDelivery(delivery{message, viewer.userID}, paidAt)
		}
	}
	time.AfterFunc(paymentDuration, func() {
		e.recordError(payer.sendRequest(http.MethodPost, e.PayURL+"?checkoutUrl="+url.QueryEscape(checkout.CheckoutURL), nil, nil))
	})

	paymentURL := e.ServerURL + "/payments/" + checkout.PaymentID.String()
	var payment struct{ Status api.PaymentStatus }
	for payment.Status != api.PaymentStatusSucceeded {
		time.Sleep(paymentPollInterval)
		if err := payer.sendRequest(http.MethodGet, paymentURL, nil, &payment); err != nil {
			return err
		}
	}
	return payer.sendRequest(http.MethodGet, paymentURL+"/notes", nil, nil)
}
