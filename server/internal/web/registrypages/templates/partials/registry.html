{{/* A page that uses these partials inlines the "registry" style. */}}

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

{{/* sprayLink takes a registryPage. Without the query, a calm event's spray link leads back to its fund. */}}
{{define "sprayLink"}}
{{- if and .CanSpray (eq .GiftStyle "calm")}}<a class="text-link" href="/s/{{.PublicSlug}}?general=1">{{inlineIcon "hand-heart"}} Give a general gift</a>
{{- else if .CanSpray}}<a class="text-link" href="/s/{{.PublicSlug}}">{{inlineIcon "sparkles"}} Spray instead</a>
{{- end}}
{{end}}

{{/* amountField takes an amountField. */}}
{{define "amountField"}}
<div class="field contribution-amount">
  <div class="contribution-presets" role="radiogroup" aria-label="Suggested amounts">
    {{- range .PresetsKobo}}{{$amount := formatNaira .}}
    <label><input class="visually-hidden" type="radio" name="preset" value="{{$amount}}" {{if eq $amount $.SelectedPreset}}checked{{end}}><span class="amount">{{$amount}}</span></label>
    {{- end}}
  </div>
  <label class="field-label" for="amount">Or enter an amount</label>
  <input class="input" id="amount" name="amount" value="{{.CustomAmount}}" inputmode="decimal" autocomplete="off" placeholder="{{.FormatRange}}"
    {{- if .Error}} aria-invalid="true" aria-describedby="amount-error" autofocus{{end}}>
  {{- with .Error}}<p class="field-error" id="amount-error" role="alert">{{.}}</p>{{end}}
</div>
<script type="module" src="{{buildAssetURL "fund.js"}}"></script>
{{end}}
