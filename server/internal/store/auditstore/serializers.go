package auditstore

import (
	"context"
	"reflect"
	"time"

	"github.com/jackc/pgx/v5/pgtype"
	"gorm.io/gorm/schema"

	"clausemark/server/api"
)

func init() {
	schema.RegisterSerializer("timestamp", timeSerializer{format: api.FormatTimestamp})
	schema.RegisterSerializer("date", timeSerializer{format: func(date time.Time) string { return date.Format(time.DateOnly) }})
}

// timeSerializer maps a timestamptz or date column to a string or *string field
// in the API's format.
type timeSerializer struct{ format func(time.Time) string }

func (s timeSerializer) Scan(ctx context.Context, field *schema.Field, row reflect.Value, columnValue any) error {
	instant, isSet := columnValue.(time.Time)
	if !isSet {
		return nil
	}
	return field.Set(ctx, row, s.format(instant))
}

func (timeSerializer) Value(_ context.Context, _ *schema.Field, _ reflect.Value, fieldValue any) (any, error) {
	text := reflect.Indirect(reflect.ValueOf(fieldValue))
	if !text.IsValid() {
		return nil, nil
	}
	return text.String(), nil
}

// toArray binds elements as one array parameter. GORM would expand a slice into
// one parameter per element, which is slow and fails past 65,535.
//
// Bind strings as ?::text[] and cast from there. For any other element type pgx
// first formats an error for the binary encoding, and then falls back to text.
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
