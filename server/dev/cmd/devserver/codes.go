package main

import (
	"net/http"

	"gorm.io/gorm"
)

// codeResetHandler deletes the sign-in codes of a destination, so that a test need not wait 30 s for the next.
type codeResetHandler struct{ db *gorm.DB }

func (h codeResetHandler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	err := h.db.WithContext(request.Context()).Exec("DELETE FROM sign_in_codes WHERE destination = ?", request.PathValue("destination")).Error
	if err != nil {
		http.Error(writer, err.Error(), http.StatusInternalServerError)
	}
}
