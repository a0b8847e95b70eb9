{{define "hostUpdates"}}
{{with .}}
<section class="rows host-updates">
  <h2 class="kicker">Updates from the host</h2>
  {{template "hostUpdate" index . 0}}
  {{with slice . 1}}
  <details>
    <summary class="row"><b class="row-text">{{len .}} earlier</b>{{inlineIcon "chevron-down"}}</summary>
    {{range .}}{{template "hostUpdate" .}}{{end}}
  </details>
  {{end}}
</section>
{{end}}
{{end}}

{{define "hostUpdate"}}
<div class="host-update"><p>{{.Message}}</p><p class="caption">{{formatDateTime .SentAt}}</p></div>
{{end}}
