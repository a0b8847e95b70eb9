{{/* transferTab takes a TransferTab. It precedes the checkout's form as its sibling, on a page that inlines the "transfer" style. */}}
{{define "transferTab"}}{{$tab := .}}{{with .Account}}
<input class="visually-hidden pay-choice" id="checkout-choice" type="radio" name="payMethod" checked>
<input class="visually-hidden pay-choice" id="transfer-choice" type="radio" name="payMethod">
<div class="pay-tabs" id="pay-tabs"><label for="checkout-choice">Pay here</label><label for="transfer-choice">Bank transfer</label></div>
<section class="stack transfer" id="transfer" aria-label="Bank transfer" data-status-path="{{$tab.StatusPath}}"
  data-fund-id="{{with .Fund}}{{.ID}}{{end}}" data-shows-sender-name="{{.ShowsSenderName}}">
  {{- if $tab.MissesFund}}
  <p class="notice warning">
    <b>A transfer doesn’t go to this fund</b>
    {{with .Fund}}It goes to “{{.Title}}”. To give to this one{{else}}It reaches the host as a general gift. To give to this fund{{end}}, use “Pay here”.
  </p>
  {{- else if .Fund}}
  <p class="notice neutral"><b>Your transfer goes to “{{.Fund.Title}}”</b></p>
  {{- end}}
  <div class="card transfer-account">
    <p class="secondary">Send any amount by bank app or USSD to</p>
    <p class="transfer-bank">{{.BankName}}</p>
    <p class="amount transfer-number">{{formatAccountNumber .AccountNumber}}</p>
    <p class="field-label">{{.AccountName}}</p>
    <button class="button" type="button" data-copy-text="{{.AccountNumber}}" hidden>{{inlineIcon "copy"}}<span aria-live="polite">Copy account number</span></button>
  </div>
  <div class="transfer-note">
    {{inlineIcon "landmark"}}
    {{- if .ShowsSenderName}}
    <p><b>Your name appears on the big screen</b>We take it from your bank account when the transfer arrives.</p>
    {{- else}}
    <p><b>Your gift appears without your name</b>The host is hiding senders’ names.</p>
    {{- end}}
  </div>
  <div class="transfer-note">
    {{inlineIcon "venetian-mask"}}
    <p><b>Add a message or stay anonymous?</b>Use “Pay here” instead.</p>
  </div>
  <h2 class="display-small checkout-heading">Pay here</h2>
</section>
<script type="module" src="{{buildAssetURL "copy.js"}}"></script>
<script type="module" src="{{buildAssetURL "transfer.js"}}"></script>
{{end}}{{end}}
