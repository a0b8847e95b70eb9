package outbox

import (
	_ "embed"
	"encoding/base64"
	"encoding/json"
	"errors"
	"html/template"
	"net/http"
	"strings"

	"ariya/internal/core/notify"
	"ariya/internal/platform/clock"
)

const (
	// SMSGatewayToken is the only token that the fake SMS gateway accepts.
	SMSGatewayToken   = "development"
	maxListedMessages = 100
)

//go:embed outbox.html
var pageSource string

var pageTemplate = template.Must(template.New("outbox").
	Funcs(template.FuncMap{"formatTime": clock.FormatTime, "inlineImages": inlineImages}).Parse(pageSource))

// RegisterRoutes adds the outbox page, its JSON form and the fake SMS gateway to mux.
func (o *Outbox) RegisterRoutes(mux *http.ServeMux) {
	mux.HandleFunc("GET /{$}", func(response http.ResponseWriter, request *http.Request) {
		_ = pageTemplate.Execute(response, o.listRequestedMessages(request))
	})
	mux.HandleFunc("GET /messages", func(response http.ResponseWriter, request *http.Request) {
		response.Header().Set("Content-Type", "application/json")
		_ = json.NewEncoder(response).Encode(o.listRequestedMessages(request))
	})
	mux.HandleFunc("PUT /refused-recipients", func(_ http.ResponseWriter, request *http.Request) {
		o.addRefusedRecipients(request.URL.Query()["recipient"]...)
	})
	mux.HandleFunc("POST /sms", o.receiveSMS)
}

func (o *Outbox) listRequestedMessages(request *http.Request) []Message {
	messages := o.ListMessages(request.URL.Query().Get("recipient"))
	return messages[:min(len(messages), maxListedMessages)]
}

func (o *Outbox) receiveSMS(response http.ResponseWriter, request *http.Request) {
	if request.Header.Get("Authorization") != "Bearer "+SMSGatewayToken {
		http.Error(response, "wrong bearer token", http.StatusUnauthorized)
		return
	}
	var sms notify.SMS
	if err := json.NewDecoder(request.Body).Decode(&sms); err != nil {
		http.Error(response, err.Error(), http.StatusBadRequest)
		return
	}
	if sms.To == "" {
		http.Error(response, `field "to" is empty`, http.StatusBadRequest)
		return
	}
	err := o.recordMessage(Message{Channel: notify.ChannelSMS, ID: sms.ID.String(), Recipient: sms.To, Body: sms.Body})
	if errors.Is(err, errRefusedRecipient) {
		http.Error(response, err.Error(), http.StatusUnprocessableEntity)
	} else if err != nil {
		http.Error(response, err.Error(), http.StatusServiceUnavailable)
	}
}

// inlineImages replaces the cid: reference, which only a mail client resolves.
func inlineImages(message Message) string {
	dataURL := "data:image/png;base64," + base64.StdEncoding.EncodeToString(message.InlinePNG)
	return strings.ReplaceAll(message.HTML, "cid:"+notify.InlineImageName, dataURL)
}
