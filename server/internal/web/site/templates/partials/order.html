{{/* A page that uses these partials inlines the "order" style. */}}

{{/* checkoutFormState takes a CheckoutForm. */}}
{{define "checkoutFormState"}}
<input type="hidden" name="idempotencyKey" value="{{.IdempotencyKey}}" autocomplete="off">
<script src="{{buildAssetURL "checkout-form.js"}}" defer></script>
{{- with .SentPayment}}{{template "sentPayment" .}}{{end}}
{{- with .FormError}}<p class="notice error" role="alert">{{.}}</p>{{end}}
{{end}}

{{/* sentPayment takes a payments.Receipt. */}}
{{define "sentPayment"}}
{{- if .IsInProgress}}
<div class="notice warning sent-payment" role="status">
  <b>Your {{formatNaira .AmountKobo}} payment isn’t confirmed yet</b>If you’ve paid, don’t pay again: it counts as soon as it arrives.
  <a class="button" href="/p/{{.ID}}">View payment</a>
  {{- if .IsPayable}}<a class="resume-link" href="{{.CheckoutURL}}">I haven’t paid yet</a>{{end}}
</div>
{{- else if .AmountKobo}}
<div class="notice {{if .Refunds}}warning{{else}}success{{end}} sent-payment" role="status">
  <b>Your {{formatNaira .AmountKobo}} payment is {{if .Refunds}}being refunded{{else}}confirmed{{end}}</b>
  <a class="button outline" href="/p/{{.ID}}">View payment</a>
</div>
{{- end}}
{{end}}

{{/* inputField takes an InputField. */}}
{{define "inputField"}}
<div class="field">
  <label for="{{.Name}}"><span class="field-label">{{.Label}}</span>{{if .IsOptional}} <span class="secondary">(optional)</span>{{end}}</label>
  <input class="input" id="{{.Name}}" name="{{.Name}}" type="{{.Type}}" value="{{.Value}}" autocomplete="{{.Autocomplete}}"
    {{- if .Error}} aria-invalid="true" aria-describedby="{{.Name}}-error" autofocus{{end}}>
  {{- if .Error}}<p class="field-error" id="{{.Name}}-error" role="alert">{{.Error}}</p>{{else if .Hint}}<p class="caption">{{.Hint}}</p>{{end}}
</div>
{{end}}

{{/* companyField takes the CompanyField of a CheckoutForm. */}}
{{define "companyField"}}
<details class="optional-field"{{if or .Value .Error}} open{{end}}><summary>Add a company to the receipt</summary>{{template "inputField" .}}</details>
{{end}}

{{/* payBar takes the label of the submit button. */}}
{{define "payBar"}}
<div class="pay-bar">
  <p class="caption">{{inlineIcon "lock"}} Secure payment with Paystack</p>
  <button class="button">{{.}}</button>
</div>
{{end}}

{{/* price takes an amount in kobo. */}}
{{define "price"}}{{if .}}{{formatNaira .}}{{else}}Free{{end}}{{end}}
