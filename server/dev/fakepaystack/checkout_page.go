package fakepaystack

import (
	_ "embed"
	"html/template"
	"log/slog"
	"net/http"
	"net/url"
	"time"

	"ariya/internal/platform/money"
)

// transferDelay is how long the checkout page's bank transfer takes.
const transferDelay = 15 * time.Second

//go:embed checkout.html
var checkoutSource string

var checkoutTemplate = template.Must(
	template.New("checkout").Funcs(template.FuncMap{"formatNaira": money.FormatNaira}).Parse(checkoutSource))

type checkoutView struct {
	Transaction
	// ExitURL is reported to the enclosing frame in place of a redirect.
	ExitURL string
}

func (s *Server) registerCheckoutRoutes() {
	s.HandleFunc("GET /checkout/{reference}", s.showCheckout)
	s.HandleFunc("POST /checkout/{reference}", s.submitCheckout)
}

func (s *Server) showCheckout(writer http.ResponseWriter, request *http.Request) {
	transaction, err := s.GetTransaction(request.PathValue("reference"))
	if err != nil {
		writeHTMLError(writer, http.StatusNotFound)
		return
	}
	_ = checkoutTemplate.Execute(writer, checkoutView{Transaction: transaction})
}

func (s *Server) submitCheckout(writer http.ResponseWriter, request *http.Request) {
	reference := request.PathValue("reference")
	transaction, err := s.GetTransaction(reference)
	if err != nil {
		writeHTMLError(writer, http.StatusNotFound)
		return
	}

	exitURL := transaction.CallbackURL + "?" + url.Values{"trxref": {reference}, "reference": {reference}}.Encode()
	switch request.FormValue("outcome") {
	case "success":
		logCheckoutError(s.PayCheckout(reference))
	case "transfer":
		logCheckoutError(s.StartBankTransfer(reference))
		s.runLater(transferDelay, func() { logCheckoutError(s.PayCheckout(reference)) })
	case "wrong-amount":
		logCheckoutError(s.RejectBankTransfer(reference))
	case "decline":
		// Like Paystack, the page shows the decline and lets the payer try again.
		logCheckoutError(s.DeclineCheckout(reference))
		s.showCheckout(writer, request)
		return
	default:
		exitURL = transaction.CancelURL
	}

	// The browser preview cannot intercept the navigation of its iframe, as a WebView can.
	if request.Header.Get("Sec-Fetch-Dest") == "iframe" {
		_ = checkoutTemplate.Execute(writer, checkoutView{Transaction: transaction, ExitURL: exitURL})
		return
	}
	http.Redirect(writer, request, exitURL, http.StatusSeeOther)
}

// logCheckoutError keeps a refused webhook from the payer, who would not see it at Paystack either.
func logCheckoutError(err error) {
	if err != nil {
		slog.Warn("fake checkout failed", "error", err)
	}
}
