// Package api holds the OpenAPI contract and the code generated from it.
package api

import (
	_ "embed"
	"sync"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:generate go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml

//go:embed openapi.yaml
var specSource []byte

// LoadSpec returns the parsed contract. Callers share it and must not modify it.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(specSource)
})

// FormatTimestamp formats instant as the Timestamp schema requires.
func FormatTimestamp(instant time.Time) Timestamp {
	return instant.UTC().Format("2006-01-02T15:04:05.000Z")
}
