package httpserver

import (
	"errors"
	"io"
	"mime/multipart"

	"ariya/internal/platform/apperror"
)

const maxFileBytes = 10 << 20

var errFileTooLarge = apperror.TooLarge("This file is too large. The limit is 10 MB.")

// ReadUpload returns the content of the multipart field `file`, of at most 10 MB.
func ReadUpload(form *multipart.Reader) ([]byte, error) {
	content, _, err := ReadUploadWithField(form, "")
	return content, err
}

// ReadUploadWithField is ReadUpload that also returns the optional field fieldName, from before or after the file.
func ReadUploadWithField(form *multipart.Reader, fieldName string) (content, fieldValue []byte, err error) {
	for {
		part, err := form.NextPart()
		switch {
		case err != nil && content == nil:
			return nil, nil, apperror.InvalidField("file", "Choose a file to upload.")
		case errors.Is(err, io.EOF):
			return content, fieldValue, nil
		case err != nil:
			return nil, nil, errUnreadableRequest
		case part.FormName() == "file":
			content, err = io.ReadAll(part)
		case part.FormName() == fieldName:
			fieldValue, err = io.ReadAll(part)
		}
		if err != nil {
			return nil, nil, errUnreadableRequest
		}
		if len(content) > maxFileBytes {
			return nil, nil, errFileTooLarge
		}
	}
}
