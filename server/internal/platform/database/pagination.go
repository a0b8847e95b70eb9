package database

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"ariya/internal/platform/apperror"
)

const defaultPageSize = 50

// PageRequest holds the `limit` and `cursor` query parameters.
type PageRequest struct {
	Limit  *int
	Cursor *string
}

// Page is one page of rows. NextCursor is nil on the last page.
type Page[Row any] struct {
	Rows       []Row
	NextCursor *string
}

// KeysetOrder sorts rows by KeyColumn, with IDColumn breaking ties.
type KeysetOrder[Row, Key any] struct {
	KeyColumn    string
	IDColumn     string
	IsDescending bool
	// GetPosition returns a row's values of KeyColumn and IDColumn.
	GetPosition func(row Row) (Key, uuid.UUID)
}

type cursor[Key any] struct {
	Key Key       `json:"key"`
	ID  uuid.UUID `json:"id"`
}

// FindPage reads the page of query that follows request.Cursor.
func FindPage[Row, Key any](query *gorm.DB, order KeysetOrder[Row, Key], request PageRequest) (Page[Row], error) {
	limit := defaultPageSize
	if request.Limit != nil {
		limit = *request.Limit
	}
	direction, comparison := "ASC", ">"
	if order.IsDescending {
		direction, comparison = "DESC", "<"
	}
	if request.Cursor != nil && *request.Cursor != "" {
		after, err := decodeCursor[Key](*request.Cursor)
		if err != nil {
			return Page[Row]{}, apperror.InvalidField("cursor", "This page link is not valid. Reload the list.")
		}
		query = query.Where(fmt.Sprintf("(%s, %s) %s (?, ?)", order.KeyColumn, order.IDColumn, comparison), after.Key, after.ID)
	}

	var rows []Row
	err := query.Order(order.KeyColumn + " " + direction).Order(order.IDColumn + " " + direction).
		Limit(limit + 1).Find(&rows).Error
	if err != nil {
		return Page[Row]{Rows: rows}, err
	}
	if len(rows) <= limit {
		return Page[Row]{Rows: rows}, nil
	}
	key, id := order.GetPosition(rows[limit-1])
	encoded, err := json.Marshal(cursor[Key]{Key: key, ID: id})
	return Page[Row]{Rows: rows[:limit], NextCursor: new(base64.RawURLEncoding.EncodeToString(encoded))}, err
}

// MapRows converts each row. The result is never nil, so it encodes as a JSON array.
func MapRows[Row, Item any](rows []Row, convert func(Row) Item) []Item {
	items := make([]Item, len(rows))
	for index, row := range rows {
		items[index] = convert(row)
	}
	return items
}

func decodeCursor[Key any](encoded string) (cursor[Key], error) {
	var decoded cursor[Key]
	data, err := base64.RawURLEncoding.DecodeString(encoded)
	if err != nil {
		return decoded, err
	}
	err = json.Unmarshal(data, &decoded)
	return decoded, err
}
