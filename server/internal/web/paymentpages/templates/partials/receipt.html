{{/* paymentDetails takes a receiptPage. */}}
{{define "paymentDetails"}}
<section class="card receipt" aria-label="Payment details">
  {{- if eq .Status "succeeded"}}<h2 class="display-small print-title">Receipt</h2>{{end}}
  <p class="amount">{{template "price" .AmountKobo}}</p>
  <dl>
    <div><dt>For</dt><dd>{{.Registration.Label}}</dd></div>
    {{if and .Purpose (not .Order)}}<div><dt>Purpose</dt><dd>{{.Purpose}}</dd></div>{{end}}
    <div><dt>Event</dt><dd>{{.Event.Title}}</dd></div>
    {{with .HostName}}<div><dt>{{if $.Order}}Seller{{else}}Host{{end}}</dt><dd>{{.}}</dd></div>{{end}}
    <div><dt>From</dt><dd>{{or .PayerName "Anonymous"}}</dd></div>
    {{with .Order}}{{with .CompanyName}}<div><dt>Company</dt><dd>{{.}}</dd></div>{{end}}{{end}}
    <div><dt>Date</dt><dd>{{with or .CompletedAt .CreatedAt}}{{formatDateWithYear .}}, {{formatTime .}} WAT{{end}}</dd></div>
    <div><dt>Reference</dt><dd class="reference">{{.ProviderRef}}</dd></div>
  </dl>
  {{- with .Order}}
  <dl class="receipt-lines">
    {{- range .Lines}}
    <div>
      <dt>{{.Quantity}} × {{.Name}}{{if gt .Quantity 1}} <span class="caption">{{formatNaira .UnitPriceKobo}} each</span>{{end}}</dt>
      <dd>{{formatNaira .AmountKobo}}</dd>
    </div>
    {{- end}}
    {{with .DiscountKobo}}<div><dt>Discount</dt><dd>−{{formatNaira .}}</dd></div>{{end}}
    <div class="receipt-total"><dt>Total</dt><dd>{{formatNaira .TotalKobo}}</dd></div>
    {{if ne .TotalKobo $.AmountKobo}}<div><dt>This payment</dt><dd>{{formatNaira $.AmountKobo}}</dd></div>{{end}}
  </dl>
  {{- end}}
</section>
{{- if eq .Status "succeeded"}}
<button class="button outline" id="print-button" hidden>{{inlineIcon "printer"}}Print or save as PDF</button>
<script src="{{buildAssetURL "print.js"}}" defer></script>
{{- end}}
{{end}}
