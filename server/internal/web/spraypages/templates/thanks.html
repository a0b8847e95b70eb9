{{define "styles"}}{{inlineStyle "notes"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page thanks">
  <header>
    <a class="receipt-link" href="/p/{{.PaymentID}}" aria-label="Receipt">{{inlineIcon "receipt-text"}}</a>
    <p class="chip success">{{inlineIcon "check"}} {{formatNaira .AmountKobo}} paid</p>
    <h1 class="display-large">Thank you</h1>
    {{template "boardStatus" .}}
  </header>
  <div class="state">
    <div class="medallion">{{inlineIcon "hand-heart"}}</div>
    <p class="display-small">{{.Event.Title}}</p>
  </div>
  <footer>{{with .PublicSlug}}<a class="button" href="/s/{{.}}">Give again</a>{{end}}</footer>
</main>
{{end}}{{end}}
