package auditstore

import (
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgtype"
)

// toArray binds elements as one array parameter. GORM would expand a slice into
// one parameter per element, which is slow and fails past 65,535.
func toArray[Element any](elements []Element) pgtype.Array[Element] {
	dimensions := []pgtype.ArrayDimension{{Length: int32(len(elements)), LowerBound: 1}}
	return pgtype.Array[Element]{Elements: elements, Dims: dimensions, Valid: true}
}

// toColumnArray binds one field of each of rows as an array parameter.
func toColumnArray[Row, Element any](rows []Row, getElement func(Row) Element) pgtype.Array[Element] {
	elements := make([]Element, len(rows))
	for index, row := range rows {
		elements[index] = getElement(row)
	}
	return toArray(elements)
}

// toUUIDArray binds ids as ?::uuid[].
func toUUIDArray(ids []string) pgtype.Array[uuidText] {
	return toColumnArray(ids, func(id string) uuidText { return uuidText(id) })
}

// uuidText and timestampText are sent in binary, because PostgreSQL parses both
// several times more slowly than Go. The empty string is NULL.
type (
	uuidText      string
	timestampText string
)

func (text uuidText) UUIDValue() (pgtype.UUID, error) {
	if text == "" {
		return pgtype.UUID{}, nil
	}
	id, err := uuid.Parse(string(text))
	return pgtype.UUID{Bytes: id, Valid: true}, err
}

func (text timestampText) TimestamptzValue() (pgtype.Timestamptz, error) {
	if text == "" {
		return pgtype.Timestamptz{}, nil
	}
	instant, err := time.Parse(time.RFC3339, string(text))
	return pgtype.Timestamptz{Time: instant, Valid: true}, err
}
