{{/* These take a collectionCard. The page inlines the styles "pass", "shop" and "shop-order". */}}

{{define "collectionCode"}}
<div class="order-band"></div>
<div class="pass-code">
  <div class="order-holder">
    <p><b>{{.BuyerName}}</b>{{with .Number}}<span class="secondary">Order {{.}}</span>{{end}}</p>
    {{template "orderStatus" .Status}}
  </div>
  {{- if .Code}}
  {{renderQRCode .Code (printf "Collection code of order %d" .Number)}}
  <p class="secondary">Show this to collect. It is not a gate&nbsp;pass.</p>
  {{- else if eq .Status "cancelled"}}<p class="order-outcome"><span class="error">{{inlineIcon "x"}}</span>There’s nothing to collect.</p>
  {{- else if .CollectedAt}}<p class="order-outcome"><span class="success">{{inlineIcon "check"}}</span>Collected {{formatDateTime .CollectedAt}}</p>
  {{- else if eq .Status "pending"}}<p class="order-outcome"><span class="warning">{{inlineIcon "clock"}}</span>This order is placed once its payment is confirmed.</p>
  {{- end}}
</div>
{{end}}

{{define "collectionPoints"}}
{{- range .Points}}
<div class="collection-point">
  {{inlineIcon "map-pin"}}
  <p>
    <b>{{with .Address}}Collect at {{.}}{{else}}Ask your host where to collect{{end}}</b>
    {{- with .Times}}<span class="secondary">{{.}}</span>{{end}}
    {{- if gt (len $.Points) 1}}<span class="secondary">For {{range $index, $name := .ProductNames}}{{if $index}}; {{end}}{{$name}}{{end}}</span>{{end}}
  </p>
</div>
{{- else}}
<div class="collection-point">
  {{inlineIcon "map-pin"}}
  <p><b>Collection details are coming</b><span class="secondary">They appear here once the host adds them.</span></p>
</div>
{{- end}}
{{end}}

{{define "saveCodeLink"}}
<a class="button outline" href="{{.URL}}/code.png" download="ariya-order-{{.Number}}.png">{{inlineIcon "download"}}Save code</a>
{{end}}
