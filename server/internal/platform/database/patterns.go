package database

import "strings"

var likeEscaper = strings.NewReplacer(`\`, `\\`, "%", `\%`, "_", `\_`)

// EscapeLike makes literal match only itself in a LIKE pattern.
func EscapeLike(literal string) string {
	return likeEscaper.Replace(literal)
}
