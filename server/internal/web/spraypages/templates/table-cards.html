{{define "styles"}}{{inlineStyle "note"}}{{inlineStyle "table-cards"}}{{end}}
{{define "bodyClass"}}{{.Data.GiftStyle}}{{end}}

{{define "content"}}
<header class="toolbar">
  <div>
    <h1 class="display-small">Table cards</h1>
    <p class="secondary">Print on A4 and cut along the dashed lines. Each copy makes four cards.</p>
  </div>
  <button class="button" id="print-button" hidden>{{inlineIcon "printer"}} Print</button>
</header>
<main class="sheet">
  {{- $qrCode := renderQRCode .Data.SprayURL "QR code of the spray link"}}
  {{- $isCalm := eq .Data.GiftStyle "calm"}}
  {{- range 4}}
  <article class="table-card{{if $.Data.TransferAccount}} with-account{{end}}">
    <h2 class="display-small">{{$.Data.EventTitle}}</h2>
    <div class="code"><i class="note note-500"></i>{{$qrCode}}<i class="note note-200"></i></div>
    <div>
      <p class="display-small call-to-action">Scan to {{if $isCalm}}give{{else}}spray{{end}}</p>
      <p class="short-url">{{$.Data.ShortURL}}</p>
      <p class="caption">No app needed.{{if not $isCalm}} Watch your notes fly on the big screen.{{end}}</p>
    </div>
    {{- with $.Data.TransferAccount}}
    <div class="account">
      <p>Or transfer to <b>{{.BankName}}</b></p>
      <p class="amount">{{formatAccountNumber .AccountNumber}}</p>
      <p><b>{{.AccountName}}</b></p>
      <p class="caption">The name on your bank account {{if .ShowsSenderName}}appears{{else}}may appear{{end}} on the big screen.</p>
    </div>
    {{- end}}
    {{template "wordmark"}}
  </article>
  {{- end}}
</main>
<script type="module" src="{{buildAssetURL "print.js"}}"></script>
{{end}}
