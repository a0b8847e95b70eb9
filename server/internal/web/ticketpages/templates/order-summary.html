{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "tickets"}}{{if .Data.Questions}}{{inlineStyle "questions"}}{{end}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <header class="order-header">
    <a href="{{.SalesPath}}{{with .Tier.DiscountToken}}?discountCode={{.}}{{end}}" aria-label="All tickets">{{inlineIcon "chevron-left"}}</a>
    <h1>Order summary <span class="caption">{{.Event.Title}}</span></h1>
  </header>
  {{- with .Restriction}}<div class="stack">{{template "restrictionNotice" .}}</div>{{else}}
  <form class="stack" method="post" novalidate>
    {{template "checkoutFormState" .}}
    <input type="hidden" name="priceKobo" value="{{.Tier.PayableKobo}}">
    {{- with .Tier.DiscountToken}}<input type="hidden" name="discountCode" value="{{.}}">{{end}}
    <dl class="order-lines">
      <div><dt>Ticket</dt><dd>{{.Tier.Name}}</dd></div>
      {{- with .Tier.SubEvents}}
      <div><dt>Admits to</dt><dd>{{range .}}<p>{{.Title}} · {{formatShortDate .StartAt}}</p>{{else}}No session yet{{end}}</dd></div>
      {{- end}}
      <div><dt>Quantity</dt><dd>{{.Quantity}} × {{template "price" .Tier.PriceKobo}}</dd></div>
      {{- if .DiscountKobo}}
      <div><dt class="code-name">Code {{.Discount.Applied.Code}}</dt><dd class="saving">−{{formatNaira .DiscountKobo}}</dd></div>
      {{- end}}
      <div><dt>Total</dt><dd class="amount">{{template "price" .TotalKobo}}</dd></div>
    </dl>
    {{- if and .TotalKobo (not .Tier.DiscountToken)}}<a class="code-link" href="{{.SalesPath}}#discountCode">Have a code?</a>{{end}}
    <h2 class="section-title">Your details</h2>
    {{template "inputField" .NameField}}
    {{- if .NeedsCode}}<div class="field">{{template "verificationFields" .Verification}}</div>
    {{- else}}{{range .ContactFields}}{{template "inputField" .}}{{end}}
    {{- end}}
    {{template "attendeeFields" .Attendees}}
    {{- if .TotalKobo}}{{template "companyField" .CompanyField}}{{end}}
    {{- if .TotalKobo}}{{template "payBar" (print "Pay " (formatNaira .TotalKobo))}}
    {{- else if and .NeedsCode (not .Verification.IsCodeSent)}}
    <button class="button">Send code</button>
    {{- else}}
    <button class="button">Get free ticket{{if gt .Quantity 1}}s{{end}}</button>
    {{- end}}
  </form>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
