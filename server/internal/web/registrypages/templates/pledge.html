{{define "styles"}}{{inlineStyle "giver"}}{{inlineStyle "order"}}{{inlineStyle "registry"}}{{inlineStyle "pledge"}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">Your pledge to</p>
      <h1 class="display-small">{{.Data.Event.Title}}</h1>
    </div>
  </header>
  {{- with .Data}}
  <form class="stack" method="post">
    {{template "pledgeBalance" .}}
    {{template "checkoutFormState" .}}
    {{- if not .Pledge.BalanceKobo}}
    <p class="notice success"><b>Thank you!</b>There is nothing left to pay on this pledge.</p>
    {{- else if .Restriction}}{{template "registryClosed" .Restriction}}
    {{- else}}
    <div>
      <h2 class="section-title">How much would you like to pay now?</h2>
      <p class="secondary">
        {{- if gt .Pledge.BalanceKobo .MaxKobo}}One payment can be up to {{formatNaira .MaxKobo}}, so please pay in parts.{{else}}You can pay in parts.{{end}}
        This link works until nothing is left.
      </p>
    </div>
    {{template "amountField" .Amount}}
    {{template "giverFields" .Giver}}
    {{template "payBar" "Pay"}}
    {{- end}}
  </form>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "pledgeBalance"}}
<section class="pledge-balance" aria-label="Balance">
  <h2>{{.Pledge.DisplayName}}{{with .FundTitle}} <span class="caption">For {{.}}</span>{{end}}</h2>
  {{- with .Pledge}}
  {{- if .BalanceKobo}}<p><span class="amount">{{formatNaira .BalanceKobo}}</span> <span class="secondary">to pay</span></p>{{end}}
  <p class="fund-bar"><progress max="{{.AmountKobo}}" value="{{.PaidKobo}}" aria-label="Paid so far"></progress></p>
  <p class="secondary">{{formatNaira .PaidKobo}} paid of {{formatNaira .AmountKobo}} pledged</p>
  {{- if and .BalanceKobo .DueAt}}<p class="secondary">{{inlineIcon "calendar"}} Due {{formatDate .DueAt}}</p>{{end}}
  {{- end}}
</section>
{{end}}
