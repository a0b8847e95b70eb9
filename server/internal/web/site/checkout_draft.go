package site

import (
	"bytes"
	"compress/flate"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"hash/crc32"
	"io"
	"maps"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"ariya/internal/api"
	"ariya/internal/finance/payments"
	"ariya/internal/platform/apperror"
)

const (
	// draftLifetime outlasts a bank transfer and a reservation.
	draftLifetime = time.Hour
	// maxDraftByteCount keeps the cookies of a request within the server's 4 KB for headers.
	maxDraftByteCount = 950
	// maxDraftJSONByteCount bounds what a cookie inflates to.
	maxDraftJSONByteCount = 16 << 10
)

// draftEvictionPrefixes name the fields that an oversized draft loses, in order. The attendees' names
// go with their contacts, or the form would look complete and send no pass to them.
var draftEvictionPrefixes = []string{"selection", "attendeeAnswers.", "attendee", ""}

type draftKey struct{}

// checkoutDraft is this browser's last submission of one checkout form. A cookie holds it until the form has shown it paid.
type checkoutDraft struct {
	Fields    map[string]string
	PaymentID *uuid.UUID
	// sentPayment is the draft's payment, when its money is on its way or has arrived.
	sentPayment *payments.Receipt
}

// NewDraftLoader returns the handler that precedes the GET and the POST of a checkout form.
func NewDraftLoader(paymentService *payments.Service) fiber.Handler {
	return func(c fiber.Ctx) error {
		draft := readDraftCookie(c)
		if draft.PaymentID != nil {
			switch receipt, err := paymentService.GetReceipt(c.Context(), *draft.PaymentID); {
			case apperror.HasKind(err, apperror.KindNotFound):
				draft = checkoutDraft{}
			case err != nil:
				return err
			case receipt.Status == api.PaymentStatusSucceeded:
				draft = checkoutDraft{sentPayment: &receipt}
				deleteDraftCookie(c)
			case receipt.IsInProgress():
				draft = checkoutDraft{PaymentID: draft.PaymentID, sentPayment: &receipt}
			}
		}
		c.Locals(draftKey{}, draft)
		return c.Next()
	}
}

// HasInput reports whether the form is being submitted, or has a draft.
func HasInput(c fiber.Ctx) bool {
	return c.Method() == fiber.MethodPost || len(getDraft(c).Fields) > 0
}

// ReadField returns the submitted value of a checkout form's field, or else that of its draft.
func ReadField(c fiber.Ctx, name string) string {
	if c.Method() == fiber.MethodPost {
		return c.FormValue(name)
	}
	return getDraft(c).Fields[name]
}

// FindPreviousPaymentID returns the unpaid checkout that this browser started from the form, or nil.
func FindPreviousPaymentID(c fiber.Ctx) *uuid.UUID {
	return getDraft(c).PaymentID
}

func getDraft(c fiber.Ctx) checkoutDraft {
	return fiber.Locals[checkoutDraft](c, draftKey{})
}

// buildDraftCookieName differs for each form, because a cookie is also sent to the paths below its own.
func buildDraftCookieName(c fiber.Ctx) string {
	return fmt.Sprintf("draft-%x", crc32.ChecksumIEEE([]byte(c.Path())))
}

// readDraftCookie returns an empty draft for a missing or malformed cookie.
func readDraftCookie(c fiber.Ctx) (draft checkoutDraft) {
	encoded, _ := base64.RawURLEncoding.DecodeString(c.Cookies(buildDraftCookieName(c)))
	if len(encoded) == 0 {
		return checkoutDraft{}
	}
	if json.NewDecoder(io.LimitReader(flate.NewReader(bytes.NewReader(encoded)), maxDraftJSONByteCount)).Decode(&draft) != nil {
		return checkoutDraft{}
	}
	return draft
}

// encodeDraft returns draft as deflated JSON, and whether a cookie can hold it.
func encodeDraft(draft checkoutDraft) (encoded []byte, isWithinLimits bool) {
	// Strings always encode, the level is valid, and a buffer accepts every write.
	draftJSON, _ := json.Marshal(draft)
	if len(draftJSON) > maxDraftJSONByteCount {
		return nil, false
	}
	var buffer bytes.Buffer
	writer, _ := flate.NewWriter(&buffer, flate.DefaultCompression)
	_, _ = writer.Write(draftJSON)
	_ = writer.Close()
	return buffer.Bytes(), buffer.Len() <= maxDraftByteCount
}

func deleteDraftCookie(c fiber.Ctx) {
	c.Cookie(&fiber.Cookie{Name: buildDraftCookieName(c), Path: c.Path(), MaxAge: -1})
}

// SaveDraft stores the submitted fields, without the name of an anonymous giver.
func (s Site) SaveDraft(c fiber.Ctx, paymentID *uuid.UUID) {
	fields := map[string]string{}
	for name, value := range c.Request().PostArgs().All() {
		fields[string(name)] = string(value)
	}
	maps.DeleteFunc(fields, func(name, _ string) bool { return name == "idempotencyKey" || name == "prices" })
	if fields["anonymous"] != "" {
		delete(fields, "displayName")
	}
	encoded, isWithinLimits := encodeDraft(checkoutDraft{Fields: fields, PaymentID: paymentID})
	for _, prefix := range draftEvictionPrefixes {
		if isWithinLimits {
			break
		}
		maps.DeleteFunc(fields, func(name, _ string) bool { return strings.HasPrefix(name, prefix) })
		encoded, isWithinLimits = encodeDraft(checkoutDraft{Fields: fields, PaymentID: paymentID})
	}
	s.SetCookie(c, Cookie{
		Name: buildDraftCookieName(c), Value: base64.RawURLEncoding.EncodeToString(encoded), Path: c.Path(), Lifetime: draftLifetime,
	})
}
