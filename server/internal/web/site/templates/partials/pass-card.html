{{/* passCard takes a PassCard. The page inlines styles/pass.css. */}}
{{define "passCard"}}
<article class="pass">
  <div class="pass-art"></div>
  <div class="pass-titles">
    <p class="display-small">{{.Title}}</p>
    <p>{{if .SubEvents}}{{.Summary}}{{else}}{{.TimeAndVenue}}{{end}}</p>
  </div>
  <div class="pass-code">
    {{renderQRCode .Code (printf "QR pass for %s" .Name)}}
    <p class="secondary">Show this at the gate</p>
  </div>
  <div class="pass-stub">
    <div class="pass-row">
      <p class="pass-name">{{.Name}}</p>
      <span class="chip success">{{inlineIcon "check"}}{{if .IsCheckedIn}}Checked in{{else}}Going{{end}}</span>
    </div>
    <dl class="pass-row">
      <div><dt class="caption">Admits</dt><dd>{{.PartySize}} {{if eq .PartySize 1}}person{{else}}people{{end}}</dd></div>
      {{with .TierName}}<div><dt class="caption">Ticket</dt><dd>{{.}}</dd></div>{{end}}
      {{if .StartTime}}
      {{with .TableLabel}}<div><dt class="caption">Table</dt><dd>{{.}}</dd></div>{{end}}
      <div><dt class="caption">Starts</dt><dd>{{.StartTime}}</dd></div>
      {{end}}
    </dl>
    {{- range .SubEvents}}
    <div class="pass-session">
      <div><b>{{.Title}}</b><p class="secondary">{{formatDateTime .StartAt}}</p>{{with .Venue}}<p class="secondary">{{.}}</p>{{end}}</div>
      {{if and .HasTables $.TableLabel}}<dl><dt class="caption">Table</dt><dd><b>{{$.TableLabel}}</b></dd></dl>{{end}}
    </div>
    {{- end}}
  </div>
</article>
{{end}}
