{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "tickets"}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <header class="order-header">
    <a href="{{.PassPath}}" aria-label="Your pass">{{inlineIcon "chevron-left"}}</a>
    <h1>Transfer ticket <span class="caption">{{.EventTitle}}</span></h1>
  </header>
  <form class="stack" method="post" novalidate>
    <input type="hidden" name="idempotencyKey" value="{{.IdempotencyKey}}" autocomplete="off">
    {{- with .FormError}}<p class="notice error" role="alert">{{.}}</p>{{end}}
    <dl class="order-lines">
      <div><dt>Ticket</dt><dd>{{.TierName}}</dd></div>
      <div><dt>Held by</dt><dd>{{.HolderName}}</dd></div>
    </dl>
    <h2 class="section-title">Who gets it?</h2>
    {{- range .Fields}}{{template "inputField" .}}{{end}}
    <p class="notice warning"><b>You can’t undo this</b>The ticket stops working on your pass at once. A refund still goes to whoever paid for it.</p>
    <button class="button">Transfer ticket</button>
  </form>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
