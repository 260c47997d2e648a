// Package migrations embeds the schema as numbered, append-only SQL files.
package migrations

import "embed"

// Files holds the migrations. They run in the order of their names.
//
//go:embed *.sql
var Files embed.FS
