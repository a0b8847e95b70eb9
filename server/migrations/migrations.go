// Package migrations embeds the goose SQL migrations.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
