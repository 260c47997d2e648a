package auditstore

import (
	"context"
	"reflect"
	"time"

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
