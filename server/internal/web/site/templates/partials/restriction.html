{{/* restrictionNotice takes an *api.Restriction, and shows nothing for nil. */}}
{{define "restrictionNotice"}}
{{- with .}}
  {{- if eq .Code "event_cancelled"}}<p class="notice error"><b>{{.Reason}}</b>Any ticket you paid for will be refunded.</p>
  {{- else if eq .Code "end_time_passed"}}<p class="notice neutral"><b>{{.Reason}}</b>Ticket sales and requests have closed.</p>
  {{- else if eq .Code "replies_closed"}}<p class="notice warning"><b>{{.Reason}}</b>If you’d still like to come, ask your host.</p>
  {{- else if .IsTemporary}}<p class="notice warning"><b>{{.Reason}}</b>Check again later.</p>
  {{- else}}<p class="notice neutral"><b>{{.Reason}}</b>Thank you for being part of it.</p>
  {{- end}}
{{- end}}
{{end}}
