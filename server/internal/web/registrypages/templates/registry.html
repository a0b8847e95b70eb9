{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "fund"}}{{inlineStyle "registry"}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">Funds &amp; Registry</p>
      <h1 class="display-large">{{.Data.Title}}</h1>
    </div>
  </header>
  {{- if or .Data.Funds .Data.Items}}
  <div class="stack">
    {{- with .Data.Restriction}}{{template "registryClosed" .}}{{end}}
    {{template "funds" .Data}}
    {{template "items" .Data}}
  </div>
  {{- else}}
  <div class="state">
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    {{- with .Data.Restriction}}
    <h2 class="display-small">Gifting is closed</h2>
    <p class="secondary">{{.Reason}}.</p>
    {{- else}}
    <h2 class="display-small">No gift list yet</h2>
    <p class="secondary">The host hasn’t added any funds or gifts. Check again later.</p>
    {{- end}}
  </div>
  {{- end}}
  {{- template "sprayLink" .Data}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "funds"}}
{{- range $index, $fund := .Funds}}
  {{- $path := print "/s/" $.PublicSlug "/funds/" .ID.String}}
  {{- if eq $index 0}}
  <section class="fund-hero">
    {{template "fundProgress" .}}
    {{- if $.IsOpen}}<a class="button" href="{{$path}}" aria-label="Contribute: {{.Title}}">{{inlineIcon "hand-heart"}} Contribute</a>{{end}}
  </section>
  {{- else}}
  <section class="card fund">
    <span class="fund-badge">{{inlineIcon "hand-heart"}}</span>
    <h2>{{.Title}}{{if .GoalKobo}} <span class="caption">{{formatNaira (or .ReceivedKobo .RaisedKobo)}} of {{formatNaira .GoalKobo}}</span>{{end}}</h2>
    {{- if $.IsOpen}}<a class="button pill tonal" href="{{$path}}" aria-label="Contribute: {{.Title}}">Contribute</a>{{end}}
    <p class="fund-bar"><progress max="100" value="{{.Percentage}}" aria-label="{{.Title}}"></progress>{{.Percentage}}%</p>
    {{- template "fundAmounts" .}}
  </section>
  {{- end}}
{{- end}}
{{end}}

{{define "items"}}
{{- if .Items}}<h2 class="section-title">Gift registry</h2>{{end}}
{{- range .Items}}
<article class="item">
  {{template "itemSummary" .}}
  {{- if not .MaxOrderQuantity}}<span class="chip success">{{inlineIcon "check"}} Gifted</span>
  {{- else if $.IsOpen}}<a class="button pill outline" href="/s/{{$.PublicSlug}}/items/{{.ID}}" aria-label="Buy: {{.Name}}">{{inlineIcon "gift"}} Buy</a>
  {{- end}}
</article>
{{- end}}
{{end}}
