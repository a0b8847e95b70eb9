{{define "styles"}}{{inlineStyle "payment"}}{{if eq .Data.Status "succeeded"}}{{inlineStyle "receipt"}}{{end}}{{end}}

{{define "head"}}
  {{- with .Data.Refresh}}
    {{- if $.Data.IsOperaMini}}{{template "refreshTag" .}}{{else}}
  <noscript>{{template "refreshTag" .}}</noscript>
  <script src="{{buildAssetURL "payment.js"}}" data-payment-id="{{$.Data.ID}}" data-status="{{.Status}}" data-refresh-path="{{.Path}}"
    data-interval-seconds="{{.IntervalSeconds}}" data-timeout-ms="{{.TimeoutMs}}" defer></script>
    {{- end}}
  {{- end}}
{{end}}

{{define "refreshTag"}}<meta http-equiv="refresh" content="{{.IntervalSeconds}}; url={{.Path}}">{{end}}

{{define "content"}}
<main class="page">
  <div class="cover">{{template "coverArt" .Theme}}</div>
  <header class="outcome">
    <div class="outcome-badge {{.Data.State.Tone}}">{{inlineIcon .Data.State.Icon}}</div>
    <h1 class="display-large">{{.Title}}</h1>
    <p class="secondary">{{template "paymentMessage" .Data}}</p>
  </header>
  <div class="stack">
    {{range .Data.Refunds}}{{template "paymentRefund" .}}{{end}}
    {{- if ne .Data.Status "succeeded"}}{{template "restrictionNotice" .Data.FindRestriction}}{{end}}
    {{template "paymentActions" .Data}}
    {{template "paymentDetails" .Data}}
    {{- if ne .Data.State.Name "checking"}}
    <p class="caption permanent-link">
      Keep this link to see this payment again. Only you have it.
      <a href="/p/{{.Data.ID}}">{{.PublicURL}}/p/{{.Data.ID}}</a>
    </p>
    {{- end}}
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "paymentMessage"}}
  {{- $state := .State.Name}}
  {{- if and (eq $state "checking" "unconfirmed" "unfinished" "declined") .FindRestriction}}The event no longer takes this payment. If money from you still arrives, you get all of it back.
  {{- else if eq $state "checking"}}This usually takes a few seconds. Please don’t pay again.
  {{- else if eq $state "unconfirmed"}}A bank transfer can take up to 30 minutes. If you’ve paid, don’t pay again: it counts as soon as it arrives.
  {{- else if eq $state "unfinished"}}We haven’t received any money from you. If you’ve already sent a transfer, it counts as soon as it arrives.
  {{- else if eq $state "returned"}}It arrived late or wasn’t the exact amount, so Paystack is sending it back to your bank. If you’ve already paid again, that counts as soon as it arrives.
  {{- else if eq $state "declined"}}{{with .DeclineReason}}Your bank said: “{{.}}”. {{end}}Try another card or a bank transfer. Nobody else sees this.
  {{- else if eq .RefusalReason "sold_out"}}What you chose sold out before your payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "discount_used_up"}}Your code was used up before your payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "host_deleted"}}The host closed their account before your payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "not_approved"}}You were no longer on the guest list when your payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "not_owed"}}Your order had nothing left to pay when this payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "event_cancelled"}}The event was cancelled before your payment arrived, so you get all of it back.
  {{- else if eq .RefusalReason "event_ended"}}The event ended before your payment arrived, so you get all of it back.
  {{- else if eq $state "refunded"}}A refund goes to the card or account that you paid with.
  {{- else}}{{.Registration.Confirmation}}
  {{- end}}
{{end}}

{{define "paymentActions"}}
  {{- $state := .State.Name}}
  {{- if eq $state "paid"}}
    {{- if .HasNotes}}<a class="button" href="/p/{{.ID}}/notes">{{inlineIcon "sparkles"}}Throw your notes</a>{{end}}
  {{- else if eq $state "checking"}}
    <a class="button outline" href="{{.Refresh.Path}}">Check now</a>
  {{- else if eq $state "unconfirmed"}}
    <a class="button" href="/p/{{.ID}}/return">Check again</a>
    {{- if .CanPay}}<a class="button outline" href="{{.CheckoutURL}}">I haven’t paid yet</a>{{end}}
  {{- else if and (eq $state "unfinished" "declined") .CanPay}}
    <a class="button" href="{{.CheckoutURL}}">{{if eq $state "declined"}}Try again{{else}}Continue paying{{end}}</a>
  {{- else if and (eq $state "returned") .CanPay}}
    <a class="button" href="{{.CheckoutURL}}">Pay again</a>
  {{- end}}
  {{- if and .IsFulfilled .Registration.PurchaseLinkLabel}}
    <a class="button" href="/p/{{.ID}}{{.Registration.PurchasePathSuffix}}">{{.Registration.PurchaseLinkLabel}}</a>
  {{- end}}
  {{- if and .BackPath (eq .ReturnReason "charge_reversed") (not .FindRestriction)}}
    <a class="button" href="{{.BackPath}}">Start a new payment</a>
  {{- else if and .BackPath (not (eq $state "checking" "unconfirmed"))}}
    <a class="button outline" href="{{.BackPath}}">Back to {{.DescribeBackPath}}</a>
  {{- else if and .OriginPath (not .BackPath)}}
    <p class="notice neutral">The link that you paid from no longer works. Ask your host for the current one.</p>
  {{- end}}
{{end}}

{{define "paymentRefund"}}
  {{- $amount := formatNaira .AmountKobo}}
  {{- if eq .Status "processed"}}
  <p class="notice success"><strong>{{$amount}} refunded.</strong> Your bank can take up to 10 working days to show it.</p>
  {{- else if eq .Status "awaiting_funds"}}
  <p class="notice warning"><strong>{{$amount}} is awaiting funds.</strong> We send it as soon as the host’s wallet covers it.</p>
  {{- else if eq .Status "failed"}}
  <p class="notice error"><strong>{{$amount}} couldn’t be sent back yet.</strong> It’s set aside for you, and the host or Ariya will send it again.</p>
  {{- else if eq .Status "needs_attention"}}
  <p class="notice error"><strong>We need your bank details to send back {{$amount}}.</strong> Contact your host with the reference below.</p>
  {{- else}}
  <p class="notice warning"><strong>{{$amount}} is on its way back.</strong> It can take up to 10 working days.</p>
  {{- end}}
{{end}}
