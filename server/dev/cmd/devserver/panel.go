package main

import (
	"database/sql"
	"encoding/json"
	"net/http"
	"time"

	"gorm.io/gorm"

	"ariya/dev/outbox"
	"ariya/dev/seed"
	"ariya/internal/attendance/checkins"
	"ariya/internal/attendance/guests"
	"ariya/internal/core/events"
	"ariya/internal/gifting/sprays"
	"ariya/internal/platform/database"
)

// passSamples selects the seeded guests whose passes show each scan result.
var passSamples = []struct {
	labelPrefix, condition string
	count                  int
}{
	{"", "rsvp = 'accepted' AND (checked_in_at IS NULL OR checked_in_at > @started)", 4},
	{"Already in: ", "checked_in_at < @started", 1},
	{"Declined: ", "rsvp = 'declined' AND created_at < @started", 1},
}

// panelHandler serves the data of the panel beside the browser preview.
type panelHandler struct {
	db        *gorm.DB
	publicURL string
	outbox    *outbox.Outbox
	startedAt time.Time
}

type panelData struct {
	Logins   []panelLogin  `json:"logins"`
	Operator panelOperator `json:"operator"`
	Passes   []panelPass   `json:"passes"`
	Links    []panelLink   `json:"links"`

	TransferAccounts []panelAccount `json:"transferAccounts"`
}

type panelLogin struct {
	seed.Login
	Code string `json:"code"`
}

type panelOperator struct {
	Email string `json:"email"`
	Code  string `json:"code"`
}

type panelPass struct {
	Label string `json:"label"`
	Code  string `json:"code"`
}

type panelAccount struct {
	Title         string `json:"title"`
	AccountNumber string `json:"accountNumber"`
}

type panelLink struct {
	Label string `json:"label"`
	URL   string `json:"url"`
}

func (h panelHandler) ServeHTTP(response http.ResponseWriter, request *http.Request) {
	data, err := h.loadData(h.db.WithContext(request.Context()))
	if err != nil {
		http.Error(response, err.Error(), http.StatusInternalServerError)
		return
	}
	response.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(response).Encode(data)
}

func (h panelHandler) loadData(db *gorm.DB) (panelData, error) {
	var wedding events.Event
	if err := db.Order("created_at").Take(&wedding).Error; err != nil {
		return panelData{}, err
	}
	var sprayConfig sprays.SprayConfig
	if err := db.Where("event_id = ?", wedding.ID).Find(&sprayConfig).Error; err != nil {
		return panelData{}, err
	}
	var invitedGuest guests.Guest
	if err := guests.SelectGuests(db, wedding.ID).Order("rsvp <> 'invited', id").Limit(1).Find(&invitedGuest).Error; err != nil {
		return panelData{}, err
	}
	accounts := []panelAccount{}
	err := db.Table("transfer_accounts").Select("title, account_number").Joins("JOIN events ON events.id = event_id").
		Where("account_number <> ''").Order("events.created_at DESC").Find(&accounts).Error
	if err != nil {
		return panelData{}, err
	}
	passes, err := h.listPasses(db, wedding)

	return panelData{
		Logins: database.MapRows(seed.Logins, func(login seed.Login) panelLogin {
			return panelLogin{Login: login, Code: h.outbox.FindCode(login.Phone)}
		}),
		Operator: panelOperator{Email: seed.OperatorEmail, Code: h.outbox.FindCode(seed.OperatorEmail)},
		Passes:   passes,
		Links: []panelLink{
			{"Big screen", h.publicURL + "/b/" + sprayConfig.BigScreenToken},
			{"Spray page", h.publicURL + "/s/" + sprayConfig.PublicSlug},
			{"A guest’s invitation", h.publicURL + "/i/" + invitedGuest.InviteToken},
			{"Operator console", h.publicURL + "/operator"},
		},
		TransferAccounts: accounts,
	}, err
}

func (h panelHandler) listPasses(db *gorm.DB, wedding events.Event) ([]panelPass, error) {
	var passes []panelPass
	for _, sample := range passSamples {
		var matches []guests.Guest
		err := guests.SelectGuests(db, wedding.ID).Scopes(checkins.Entries{EventID: wedding.ID}.JoinCheckIns).
			Where(sample.condition, sql.Named("started", h.startedAt)).Order("id").Limit(sample.count).Find(&matches).Error
		if err != nil {
			return nil, err
		}
		for _, guest := range matches {
			passes = append(passes, panelPass{sample.labelPrefix + guest.Name, guests.BuildPassCode(wedding.Secret, guest.ID)})
		}
	}
	return append(passes, panelPass{"Forged", guests.BuildPassCode(nil, wedding.ID)}), nil
}
