{{/* A page that uses these partials inlines the "fund" style. */}}

{{/* fundProgress takes an api.Fund, and belongs in a .fund-hero element. */}}
{{define "fundProgress"}}
<div class="fund-progress">
  <div>
    <h2 class="display-small">{{.Title}}</h2>
    {{- if .GoalKobo}}
    <p class="amount">{{formatNaira (or .ReceivedKobo .RaisedKobo)}}</p>
    <p class="secondary">raised of {{formatNaira .GoalKobo}}</p>
    {{- else}}<p class="secondary">Amounts are private</p>{{end}}
  </div>
  <svg class="fund-ring" viewBox="0 0 84 84" role="img" aria-label="{{.Percentage}}% of the goal">
    <circle cx="42" cy="42" r="38"/>
    {{- if .Percentage}}<circle class="filled" cx="42" cy="42" r="38" pathLength="100" stroke-dasharray="{{.Percentage}} 100" transform="rotate(-90 42 42)"/>{{end}}
    <text x="42" y="48">{{.Percentage}}%</text>
  </svg>
</div>
{{- template "fundAmounts" .}}
{{end}}

{{/* fundAmounts takes an api.Fund, and shows nothing unless the host shows its direct gifts and pledges. */}}
{{define "fundAmounts"}}
{{- if .ReceivedKobo}}
<dl class="fund-amounts">
  <div><dt>Paid through Ariya</dt><dd class="amount">{{formatNaira .RaisedKobo}}</dd></div>
  <div><dt>Given directly</dt><dd class="amount">{{formatNaira .DirectKobo}}</dd></div>
  <div><dt>Still pledged</dt><dd class="amount">{{formatNaira .PledgedKobo}}</dd></div>
</dl>
{{- end}}
{{end}}
