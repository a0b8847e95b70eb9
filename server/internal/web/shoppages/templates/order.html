{{define "styles"}}{{inlineStyle "pass"}}{{inlineStyle "order"}}{{inlineStyle "shop"}}{{inlineStyle "shop-order"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <form class="stack" method="post" novalidate>
    <header class="centered">
      <h1 class="display-small">Your {{if .IsAsoEbi}}aso-ebi {{end}}order</h1>
      <p class="secondary">{{.EventTitle}}</p>
    </header>
    {{- with .Restriction}}{{template "shopRestriction" .}}{{else}}{{template "checkoutFormState" .}}{{end}}
    <article class="pass">
      {{template "collectionCode" .Card}}
      <div class="pass-stub">
        <ul class="items">{{range .Order.Lines}}{{template "orderLine" .}}{{end}}</ul>
        {{template "orderMoney" .}}
      </div>
    </article>
    {{- if .Card.Code}}
    {{template "collectionPoints" .Card}}
    <div class="code-links">
      {{template "saveCodeLink" .Card}}
      <a class="button outline" href="{{.Card.BuildShareURL}}">Send to a driver</a>
    </div>
    <p class="caption centered">Anyone with the code can collect. They don’t see your phone number or what you paid.</p>
    {{- end}}
    {{- if .CanPay}}
    <input type="hidden" name="priceKobo" value="{{.Order.OwedKobo}}">
    {{- if .AllowsPartPayment}}
    <details class="part-payment"{{if or .PartAmount.Value .PartAmount.Error}} open{{end}}>
      <summary>Pay part of the balance{{inlineIcon "chevron-down"}}</summary>
      <div class="field">
        {{template "partAmountInput" .PartAmount}}
        <button class="button" name="payment" value="part">Pay this amount</button>
      </div>
    </details>
    {{- end}}
    <div class="pay-bar"><button class="button">Pay the {{formatNaira .Order.OwedKobo}} balance</button></div>
    {{- end}}
  </form>
  <p class="caption centered">Keep this page’s link to see your order again.</p>
  {{- with .ReceiptID}}<a class="text-link" href="/p/{{.}}">Payment receipt</a>{{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}

{{define "orderLine"}}
<li class="item">
  {{template "productPhoto" .ImageURL}}
  <p>
    <b>{{if .Quantity}}{{.Quantity}} × {{.ProductName}}{{else}}<s>{{.RefundedCount}} × {{.ProductName}}</s>{{end}}</b>
    <span class="secondary">{{.VariantName}}{{if .RefundedCount}}{{if .VariantName}} · {{end}}{{.RefundedCount}} cancelled{{end}}</span>
  </p>
  {{- with .TotalKobo}}<span class="amount">{{formatNaira .}}</span>{{end}}
</li>
{{end}}

{{define "orderMoney"}}
<dl class="order-money">
  {{- with .Order.TotalKobo}}<div><dt>Total</dt><dd>{{formatNaira .}}</dd></div>{{end}}
  {{- range .Payments}}
  <div>
    <dt>Paid {{if eq .Method "cash"}}in cash{{else if eq .Method "transfer"}}by transfer{{end}} on {{formatShortDate .ReceivedAt}}</dt>
    <dd>{{formatNaira .AmountKobo}}</dd>
  </div>
  {{- with .HandedBackKobo}}<div><dt>Returned by the host</dt><dd>−{{formatNaira .}}</dd></div>{{end}}
  {{- end}}
  {{- range .Refunds}}<div><dt>{{template "refundStatus" .Status}}</dt><dd>−{{formatNaira .AmountKobo}}</dd></div>{{end}}
  {{- with .Order.HandBackKobo}}<div><dt>For the host to return to you</dt><dd>−{{formatNaira .}}</dd></div>{{end}}
  {{- with .Order.DisputedKobo}}<div><dt>Disputed by your bank</dt><dd>−{{formatNaira .}}</dd></div>{{end}}
  {{- if eq .Order.Status "owing"}}<div class="balance"><dt>Owing</dt><dd>{{formatNaira .Order.OwedKobo}}</dd></div>{{end}}
</dl>
{{end}}

{{define "refundStatus"}}
  {{- if eq . "processed"}}Refunded
  {{- else if eq . "awaiting_funds"}}Refund, sent once the host’s wallet covers it
  {{- else if eq . "failed"}}Refund that failed, and will be sent again
  {{- else if eq . "needs_attention"}}Refund that needs your bank details. Contact your host
  {{- else}}Refund on its way, within 10 working days
  {{- end}}
{{- end}}
