{{/* eventFacts and eventLinks take an eventDetails. The page inlines styles/event.css. */}}
{{define "eventFacts"}}
{{with .Description}}<p class="description">{{.}}</p>{{end}}
{{range .SessionCards}}{{template "sessionCard" .}}{{end}}
<div class="rows">
  {{if .SessionCards}}
  <a class="row" href="{{.Path}}/calendar.ics">
    <span class="badge">{{inlineIcon "calendar"}}</span>
    <span class="row-text"><b>Add to calendar</b><span class="caption">{{.GetDates.FormatLong}}</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  {{else if .HasSeveralSubEvents}}
  <div class="row"><span class="badge">{{inlineIcon "calendar"}}</span><b class="row-text">{{.GetDates.FormatLong}}</b></div>
  {{else}}
  <a class="row" href="{{.Path}}/calendar.ics">
    <span class="badge">{{inlineIcon "calendar"}}</span>
    <span class="row-text"><b>{{formatDate .StartAt}}</b><span class="caption">{{formatTime .StartAt}} to {{.FormatScheduleTime .EndAt}} · Add&nbsp;to&nbsp;calendar</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  <div class="row">
    <span class="badge">{{inlineIcon "map-pin"}}</span>
    <span class="row-text">
      {{with .Venue}}
      <b class="venue">{{.}}</b>
      {{template "copyAddress" .}}
      {{else}}<b>Venue to be announced</b>{{end}}
    </span>
  </div>
  {{end}}
  {{if .Schedule}}
  <details>
    <summary class="row">
      <span class="badge">{{inlineIcon "list-ordered"}}</span>
      <b class="row-text">Order of the day</b>
      {{inlineIcon "chevron-down"}}
    </summary>
    <dl class="schedule">{{range .Schedule}}<dt class="kicker">{{$.FormatScheduleTime .Time}}</dt><dd>{{.Label}}</dd>{{end}}</dl>
  </details>
  {{end}}
</div>
{{end}}

{{/* copyAddress takes a venue. */}}
{{define "copyAddress"}}
<button class="copy-button" type="button" data-copy-text="{{.}}" hidden>{{inlineIcon "copy"}} <span aria-live="polite">Copy address</span></button>
<script type="module" src="{{buildAssetURL "copy.js"}}"></script>
{{end}}

{{define "eventLinks"}}
{{- with .Links.LeadFund}}
<section class="fund-hero">
  {{template "fundProgress" .}}
  <a class="button outline" href="{{$.Path}}/spray">{{inlineIcon "hand-heart"}} Give to this fund</a>
</section>
{{- end}}
{{if or .Links.HasTickets .Links.HasShop .Links.HasSpray .Links.HasGifts}}
<nav class="rows" aria-label="Tickets and gifts">
  {{if .Links.HasTickets}}
  <a class="row" href="{{.Path}}/tickets">
    <span class="badge">{{inlineIcon "ticket"}}</span>
    <span class="row-text"><b>Tickets</b><span class="caption">Choose a ticket and get your pass</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  {{end}}
  {{if .Links.HasShop}}
  <a class="row" href="{{.Path}}/shop">
    <span class="badge">{{inlineIcon "shopping-bag"}}</span>
    <span class="row-text"><b>Shop</b><span class="caption">Order, pay and collect from your host</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  {{end}}
  {{if .Links.HasSpray}}
  <a class="row" href="{{.Path}}/spray{{if .Links.LeadFund}}?general=1{{end}}">
    {{- if eq .Links.GiftStyle "calm"}}
    <span class="badge">{{inlineIcon "hand-heart"}}</span>
    <span class="row-text"><b>Give{{if .Links.LeadFund}} a general gift{{end}}</b><span class="caption">Send a cash gift</span></span>
    {{- else}}
    <span class="badge">{{inlineIcon "sparkles"}}</span>
    <span class="row-text"><b>Spray</b><span class="caption">Send cash to the celebration board</span></span>
    {{- end}}
    {{inlineIcon "chevron-right"}}
  </a>
  {{end}}
  {{if .Links.HasGifts}}
  <a class="row" href="{{.Path}}/gifts">
    <span class="badge">{{inlineIcon "gift"}}</span>
    <span class="row-text"><b>Funds &amp; Registry</b><span class="caption">Contribute or buy a gift</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  {{end}}
</nav>
{{end}}
{{end}}
