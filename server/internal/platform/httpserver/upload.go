package httpserver

import (
	"io"
	"mime/multipart"

	"ariya/internal/platform/apperror"
)

const maxFileBytes = 10 << 20

var errFileTooLarge = apperror.TooLarge("This file is too large. The limit is 10 MB.")

// ReadUpload returns the content of the multipart field `file`, of at most 10 MB.
func ReadUpload(form *multipart.Reader) ([]byte, error) {
	for {
		part, err := form.NextPart()
		if err != nil {
			return nil, apperror.InvalidField("file", "Choose a file to upload.")
		}
		if part.FormName() != "file" {
			continue
		}
		content, err := io.ReadAll(part)
		if err != nil {
			return nil, errUnreadableRequest
		}
		if len(content) > maxFileBytes {
			return nil, errFileTooLarge
		}
		return content, nil
	}
}
