{{define "styles"}}{{inlineStyle "pass"}}{{inlineStyle "order"}}{{inlineStyle "tickets"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <div class="stack">
    <header class="order-headline">
      <h1 class="display-large">{{if .HasValidPass}}You’re going!{{else}}Your tickets{{end}}</h1>
      <p class="secondary">{{.Quantity}} × {{.TierName}} · {{template "price" .TotalKobo}}</p>
    </header>
    {{- template "restrictionNotice" .Restriction}}
    {{- if and .HasValidPass .IsBuyerUnreachable}}
    <p class="notice warning"><strong>We can’t text you these passes.</strong> Keep this page’s link, or open each pass and save it now.</p>
    {{- end}}
    {{- range .PassCards}}
    <section class="order-pass" aria-label="Ticket {{.Number}}">
      {{- if .PassCode}}
      {{template "passCard" .Card}}
      <div class="pass-links">
        <a class="button outline" href="{{.InviteURL}}">Open pass</a>
        <a class="button" href="https://wa.me/?text={{.ShareMessage}}">Send on WhatsApp</a>
      </div>
      {{- else if and .IsTransferred (eq .Status "valid")}}
      <div class="card refunded-pass">
        <strong>{{.HolderName}}</strong>
        <span class="chip closed">Transferred</span>
        <p class="secondary">They have their own pass now. A refund would still come to you.</p>
      </div>
      {{- else}}{{template "refundedPass" .}}{{end}}
    </section>
    {{- else}}
    <p class="notice warning">Your passes appear here once the payment is confirmed.</p>
    {{- end}}
  </div>
  {{- if .TotalKobo}}<a class="text-link" href="{{.ReceiptPath}}">Payment status and receipt</a>{{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}

{{define "refundedPass"}}
<div class="card refunded-pass">
  <strong>{{.HolderName}}</strong>
  {{- if .IsDisputed}}
  <span class="chip warning">Disputed</span>
  <p class="secondary">This ticket is paused while your bank disputes the payment. It works again if the payment stands.</p>
  {{- else if eq .RefundStatus "awaiting_funds"}}
  <span class="chip warning">Awaiting funds</span>
  <p class="secondary">This ticket no longer works. Your refund is sent as soon as the host’s wallet covers it.</p>
  {{- else if eq .RefundStatus "failed"}}
  <span class="chip error">Refund failed</span>
  <p class="secondary">This ticket no longer works, and the refund didn’t go through. Your money is set aside, and the host or Ariya will send it again.</p>
  {{- else}}
  <span class="chip closed">Refunded</span>
  <p class="secondary">This ticket no longer works. Any money you paid returns the way you paid it.</p>
  {{- end}}
</div>
{{end}}
