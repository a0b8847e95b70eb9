{{/* A page that uses these partials inlines the "registry" style. */}}

{{/* fundProgress takes an api.Fund, and belongs in a .fund-hero element. */}}
{{define "fundProgress"}}
<div class="fund-progress">
  <div>
    <h2 class="display-small">{{.Title}}</h2>
    {{- if .GoalKobo}}
    <p class="amount">{{formatNaira .RaisedKobo}}</p>
    <p class="secondary">raised of {{formatNaira .GoalKobo}}</p>
    {{- else}}<p class="secondary">Amounts are private</p>{{end}}
  </div>
  <svg class="fund-ring" viewBox="0 0 84 84" role="img" aria-label="{{.Percentage}}% of the goal">
    <circle cx="42" cy="42" r="38"/>
    {{- if .Percentage}}<circle class="filled" cx="42" cy="42" r="38" pathLength="100" stroke-dasharray="{{.Percentage}} 100" transform="rotate(-90 42 42)"/>{{end}}
    <text x="42" y="48">{{.Percentage}}%</text>
  </svg>
</div>
{{end}}

{{/* itemSummary takes an api.RegistryItem, and belongs in an .item element. */}}
{{define "itemSummary"}}
{{- with .ImageID}}<img class="item-image" src="/images/{{.}}?size=thumbnail" alt="" loading="lazy">{{else}}<span class="item-image medallion">{{inlineIcon "gift"}}</span>{{end}}
<div class="item-texts">
  <strong>{{.Name}}</strong>
  <span class="amount">{{formatNaira .PriceKobo}}</span>
  <span class="caption">{{formatCount .Purchased}} of {{formatCount .Quantity}} bought{{with .Reserved}} · {{formatCount .}} in checkout{{end}}</span>
</div>
{{end}}

{{/* giftFormHeader takes a registryPage. */}}
{{define "giftFormHeader"}}
<header class="order-header">
  <a href="/s/{{.PublicSlug}}/gifts" aria-label="All funds and gifts">{{inlineIcon "chevron-left"}}</a>
  <h1>Send a gift <span class="caption">{{.Title}}</span></h1>
</header>
{{end}}

{{/* registryClosed takes an api.Restriction. */}}
{{define "registryClosed"}}
<p class="notice warning"><strong>Gifting is closed.</strong> {{.Reason}}.</p>
{{end}}
