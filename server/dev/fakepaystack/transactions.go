package fakepaystack

import (
	"cmp"
	"encoding/json"
	"net/http"
	"net/mail"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"
)

// The transaction routes, for InjectFault and CountRequests.
const (
	RouteInitialize        = "POST /transaction/initialize"
	RouteVerifyTransaction = "GET /transaction/verify/{reference}"
	RouteListTransactions  = "GET /transaction"
)

var transactionReferencePattern = regexp.MustCompile(`^[A-Za-z0-9.=-]+$`)

// Transaction is a charge as the fake stores it.
type Transaction struct {
	ID              int64
	Reference       string
	Email           string
	Label           string
	AmountKobo      int64
	Currency        string
	Status          string
	GatewayResponse string
	FeeKobo         int64
	// IsFeeHidden makes webhooks and verification report null fees. A settlement still reports FeeKobo.
	IsFeeHidden bool
	CallbackURL string
	CancelURL   string
	Metadata    map[string]string `gorm:"-"`
	CreatedAt   time.Time
	PaidAt      *time.Time
	// Domain replaces "test" when it is set.
	Domain string

	// These are set on a transfer to a DedicatedAccount.
	Channel               string
	CustomerCode          string
	SenderName            string
	ReceiverAccountNumber string

	refunds []*Refund
	dispute dispute
}

func (t *Transaction) toJSON() JSON {
	data := JSON{
		"id": t.ID, "domain": cmp.Or(t.Domain, "test"), "reference": t.Reference, "status": t.Status, "amount": t.AmountKobo,
		"currency": t.Currency, "gateway_response": t.GatewayResponse, "paid_at": t.PaidAt, "fees": nil,
		"channel": t.getChannel(), "metadata": "", "authorization": t.toAuthorizationJSON(),
		"customer": JSON{"email": t.Email, "customer_code": t.CustomerCode},
	}
	if t.Metadata != nil {
		data["metadata"] = t.Metadata
	}
	if t.PaidAt != nil && !t.IsFeeHidden {
		data["fees"] = t.FeeKobo
	}
	return data
}

// toRowJSON omits the sender, because Paystack does not document that a list includes it.
func (t *Transaction) toRowJSON() JSON {
	data := t.toJSON()
	data["authorization"] = JSON{}
	return data
}

func (s *Server) registerTransactionRoutes() {
	s.registerAPIRoute(RouteInitialize, s.initializeTransaction)
	s.registerAPIRoute(RouteVerifyTransaction, s.verifyTransaction)
	s.registerAPIRoute(RouteListTransactions, s.listTransactions)
}

func (s *Server) initializeTransaction(request *http.Request) response {
	var input struct {
		Reference, Email, Label, Currency string
		Amount                            int64
		CallbackURL                       string `json:"callback_url"`
		Metadata                          map[string]string
	}
	decodeError := json.NewDecoder(request.Body).Decode(&input)
	_, emailError := mail.ParseAddress(input.Email)
	switch {
	case decodeError != nil || input.Amount <= 0:
		return buildError(http.StatusBadRequest, "invalid_amount", "Invalid Amount Sent")
	case input.Email == "":
		return buildError(http.StatusBadRequest, "missing_params", "Email Address is required")
	case emailError != nil || strings.HasSuffix(input.Email, ".local"):
		return buildError(http.StatusBadRequest, "invalid_email_address", "Invalid Email Address Passed")
	case input.Currency != "NGN":
		return buildError(http.StatusForbidden, "unsupported_currency", "Currency not supported by merchant")
	case !transactionReferencePattern.MatchString(input.Reference):
		return buildError(http.StatusBadRequest, "invalid_params", "Invalid character in transaction reference")
	case s.transactions[input.Reference] != nil:
		return buildError(http.StatusBadRequest, "duplicate_reference", "Duplicate Transaction Reference")
	}

	s.transactions[input.Reference] = &Transaction{
		ID: s.generateID(), Reference: input.Reference, Email: input.Email, Label: input.Label,
		AmountKobo: input.Amount, Currency: input.Currency, Status: "abandoned", CreatedAt: s.options.Clock.Now(),
		GatewayResponse: "The transaction was not completed",
		CallbackURL:     input.CallbackURL, CancelURL: input.Metadata["cancel_action"], Metadata: input.Metadata,
	}
	return buildSuccess("Authorization URL created", JSON{
		"authorization_url": s.options.BaseURL + "/checkout/" + input.Reference,
		"access_code":       input.Reference,
		"reference":         input.Reference,
	})
}

func (s *Server) verifyTransaction(request *http.Request) response {
	transaction := s.transactions[request.PathValue("reference")]
	if transaction == nil {
		return buildError(http.StatusBadRequest, "transaction_not_found", "Transaction reference not found.")
	}
	return buildSuccess("Verification successful", transaction.toJSON())
}

// listTransactions returns a page of charges, newest first. The cursor is the id of a page's first row.
func (s *Server) listTransactions(request *http.Request) response {
	from, err := time.Parse(time.RFC3339, cmp.Or(request.FormValue("from"), time.Time{}.Format(time.RFC3339)))
	if err != nil {
		return buildError(http.StatusBadRequest, "invalid_params", "From must be a valid date")
	}
	status, cursor := request.FormValue("status"), int64(readQueryInt(request, "next", int(s.lastID.Load())))
	var matches []*Transaction
	for _, transaction := range s.transactions {
		isInChannel := request.FormValue("channel") == "" || transaction.getChannel() == request.FormValue("channel")
		if (status == "" || transaction.Status == status) && isInChannel && !transaction.CreatedAt.Before(from) && transaction.ID <= cursor {
			matches = append(matches, transaction)
		}
	}
	slices.SortFunc(matches, func(first, second *Transaction) int { return cmp.Compare(second.ID, first.ID) })

	pageSize := min(readQueryInt(request, "perPage", defaultPageSize), s.wallet.maxPageSize)
	meta := JSON{"next": nil, "perPage": pageSize}
	if len(matches) > pageSize {
		meta["next"] = strconv.FormatInt(matches[pageSize].ID, 10)
	}
	result := buildPage(request, pageSize, matches, (*Transaction).toRowJSON)
	result.body["meta"] = meta
	return result
}
