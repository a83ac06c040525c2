// Package migrations embeds the database schema.
package migrations

import "embed"

// Files holds the golang-migrate files, named <version>_<title>.<up|down>.sql.
//
//go:embed *.sql
var Files embed.FS
