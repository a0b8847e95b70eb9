{{/* shopNotice takes a storefront, and says why it takes no order from this buyer. */}}
{{define "shopNotice"}}
{{- if .Restriction}}{{template "shopRestriction" .Restriction}}
{{- else if .NeedsApproval}}
<p class="notice warning"><b>The host approves guests first</b>If you’re invited, open the shop from your invitation. If not, <a href="/e/{{.Event.ID}}/request">ask to attend</a>.</p>
{{- end}}
{{end}}

{{/* shopRestriction takes an *api.Restriction. */}}
{{define "shopRestriction"}}
{{- if eq .Code "event_cancelled"}}<p class="notice error"><b>{{.Reason}}</b>Every order that wasn’t collected is refunded.</p>
{{- else}}{{template "restrictionNotice" .}}{{end}}
{{end}}

{{/* productPhoto takes an image's URL, or nil. Its placeholder is not a pattern, which a buyer could take for the fabric. */}}
{{define "productPhoto"}}
{{- with .}}<img class="photo" src="{{.}}?size=thumbnail" alt="" loading="lazy">{{else}}<span class="photo missing">{{inlineIcon "shopping-bag"}}</span>{{end -}}
{{end}}

{{/* orderStatus takes an api.ShopOrderStatus. */}}
{{define "orderStatus"}}
  {{- if eq . "owing"}}<span class="chip warning">Owing</span>
  {{- else if eq . "paid"}}<span class="chip success">{{inlineIcon "check"}}Paid</span>
  {{- else if eq . "collected"}}<span class="chip success">{{inlineIcon "check"}}Collected</span>
  {{- else if eq . "cancelled"}}<span class="chip error">Cancelled</span>
  {{- else}}<span class="chip neutral">Not paid</span>
  {{- end}}
{{- end}}

{{/* partAmountInput takes a site.InputField. */}}
{{define "partAmountInput"}}
<label class="field-label" for="part-amount">Amount to pay now</label>
<input class="input amount" id="part-amount" name="{{.Name}}" value="{{.Value}}" inputmode="decimal" autocomplete="off" placeholder="₦"
  {{- if .Error}} aria-invalid="true" aria-describedby="part-amount-error" autofocus{{end}}>
{{- with .Error}}<p class="field-error" id="part-amount-error" role="alert">{{.}}</p>{{end}}
{{end}}
