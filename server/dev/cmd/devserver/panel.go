package main

import (
	"encoding/json"
	"net/http"

	"ariya/dev/outbox"
	"ariya/dev/seed"
	"ariya/internal/database"
	"ariya/internal/infra"
)

// panelHandler serves the data of the panel beside the browser preview.
type panelHandler struct {
	*infra.Resources
	outbox *outbox.Outbox
}

type panelLogin struct {
	seed.Login
	Code string `json:"code"`
}

func (h panelHandler) ServeHTTP(response http.ResponseWriter, _ *http.Request) {
	logins := database.MapRows(seed.Logins, func(login seed.Login) panelLogin {
		return panelLogin{Login: login, Code: h.outbox.FindCode(login.Phone)}
	})
	response.Header().Set("Content-Type", "application/json")
	_ = json.NewEncoder(response).Encode(map[string]any{"logins": logins, "passes": []any{}, "links": []any{}})
}
