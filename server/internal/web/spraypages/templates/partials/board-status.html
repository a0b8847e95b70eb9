{{/* boardStatus takes an api.NoteStack. */}}
{{define "boardStatus"}}
{{- if .Hidden}}<p>Your gift counts. The board doesn’t show its name or message.</p>
{{- else}}<p>Your gift is on the board{{with .DisplayName}}, {{.}}{{end}}.</p>{{end}}
{{end}}
