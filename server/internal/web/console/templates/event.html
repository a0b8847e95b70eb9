{{define "bodyClass"}}console{{end}}
{{define "content"}}{{$theme := .Theme}}{{with .Data}}
{{template "header" .}}
<main class="console-main">
  {{- with .Confirmation}}<p class="notice success" role="status"><b>{{.}}</b></p>{{end}}
  {{- with .Refusal.Message}}<p class="notice error" role="alert"><b>Nothing was changed</b>{{.}}</p>{{end}}
  <div class="event-heading">
    <div class="thumbnail">{{template "coverArt" $theme}}</div>
    <div class="event-summary">
      <div class="event-title">
        <h1 class="display-small">{{.Event.Title}}</h1>
        <span class="chip info status">{{.Event.Status}}</span>
        {{- if .Event.IsTakenDown}}<span class="chip error">Taken down</span>{{end}}
        {{if .Event.IsWalletFrozen}}<span class="chip error">Payouts frozen</span>{{else}}<span class="chip success">Payouts allowed</span>{{end}}
      </div>
      <p class="secondary">
        {{formatDate .Event.StartAt}} · <span class="status">{{.Event.Visibility}}</span> ·
        Host: {{or .Host.DisplayName "No name"}}{{with .Host.Phone}}, {{.}}{{end}}{{with .Host.Email}}, {{.}}{{end}}
      </p>
    </div>
    {{if .Event.IsWalletFrozen}}{{template "action" .BuildEventDialog "unfreeze_wallet"}}{{else}}{{template "action" .BuildEventDialog "freeze_wallet"}}{{end}}
  </div>
  {{template "money" .}}
  {{template "eventTasks" .}}
  {{template "owedRefunds" .}}
  <section class="card content-review">
    <div>
      <h2>What guests see</h2>
      <p class="secondary">{{.Event.Venue}}</p>
      {{- with .Event.Description}}<p class="paragraphs">{{.}}</p>{{else}}<p class="secondary">No description.</p>{{end}}
      {{- with .Event.InvitationMessage}}<p class="paragraphs">{{.}}</p>{{end}}
      {{- with $theme.PhotoPath}}<a href="{{.}}">Open the cover photo</a>{{end}}
    </div>
    {{if not .Event.IsTakenDown}}{{template "action" .BuildEventDialog "take_down"}}{{end}}
  </section>
  {{template "trail" .}}
</main>
{{template "queue" .}}
{{end}}{{end}}

{{define "money"}}
<dl class="figures">
  <div class="card">
    <dt class="caption">Collected</dt><dd class="amount">{{formatNaira .Wallet.CollectedKobo}}</dd>
    <dd class="caption">{{formatNaira .ComputeNetKobo}} after fees{{with .Wallet.ToppedUpKobo}}, and {{formatNaira .}} topped up{{end}}</dd>
  </div>
  <div class="card">
    <dt class="caption">Paid out</dt><dd class="amount">{{formatNaira .Wallet.PaidOutKobo}}</dd>
    <dd class="caption">{{with .Wallet.Recipient}}Account: {{.AccountName}}, {{.BankName}}{{else}}No bank account{{end}}</dd>
  </div>
  <div class="card">
    <dt class="caption">Available</dt><dd class="amount">{{formatNaira .Wallet.AvailableKobo}}</dd>
    <dd class="caption">{{with .Wallet.RefundedKobo}}After {{formatNaira .}} refunded or disputed (net){{else}}Nothing refunded{{end}}</dd>
  </div>
  <div class="card">
    <dt class="caption">Pending</dt><dd class="amount">{{formatNaira .Wallet.PendingKobo}}</dd>
    <dd class="caption">Awaiting settlement</dd>
  </div>
</dl>
{{end}}

{{define "eventTasks"}}
{{- range .Queue}}{{if .IsSelected}}
<section class="banner {{.Tone}}">
  {{inlineIcon .Icon}}
  <div class="banner-text">
    <h2>{{.FormatHeadline}}{{with .DeadlineAt}}: respond by {{formatDateTime .}}{{end}}</h2>
    <p>{{.Advice}}</p>
    {{- $detailCount := 10}}{{if eq .Check "event_reported"}}{{$detailCount = len .Tasks}}{{end}}
    <ul>{{range .ListDetails $detailCount}}<li>{{.}}</li>{{end}}</ul>
  </div>
  {{- if eq .Check "event_reported"}}{{template "action" $.BuildEventDialog "dismiss_reports"}}
  {{- else if .DeadlineAt}}
  <a class="button outline compact" href="https://dashboard.paystack.com" target="_blank">{{inlineIcon "external-link"}}Open Paystack</a>
  {{- end}}
</section>
{{- end}}{{end}}
{{end}}

{{define "owedRefunds"}}
{{- if .Refunds.Rows}}
<section id="refunds">
  <div class="section-heading">
    <h2>Refunds owed</h2>
    {{- with .Wallet.ShortfallKobo}}<span class="chip warning">The wallet is {{formatNaira .}} short</span>{{end}}
  </div>
  <table>
    <thead><tr><th>Since</th><th>Payer</th><th>Amount</th><th>Status</th><th><span class="visually-hidden">Action</span></th></tr></thead>
    {{- range .Refunds.Rows}}
    <tr>
      <td class="secondary timestamp">{{formatDateTime .CreatedAt}}</td>
      <td>{{or .PayerName "Anonymous"}}</td>
      <td class="amount">{{formatNaira .AmountKobo}}</td>
      <td>{{if eq .Status "failed"}}<span class="chip error">Failed</span>{{else}}<span class="chip warning">Awaiting funds</span>{{end}}</td>
      <td class="row-action">{{template "action" $.BuildRefundDialog .}}</td>
    </tr>
    {{- end}}
  </table>
  {{- with .Refunds.NextCursor}}<a class="button outline compact next-page" href="?refundCursor={{.}}#refunds">More refunds</a>{{end}}
</section>
{{- end}}
{{end}}

{{define "trail"}}
<section id="trail">
  <div class="section-heading"><h2>Audit trail</h2>{{template "action" .BuildEventDialog "add_note"}}</div>
  {{- with .Trail.Rows}}
  <table>
    <thead><tr><th>When</th><th>Who</th><th>What</th><th>Reason or detail</th></tr></thead>
    {{- range .}}
    <tr>
      <td class="secondary timestamp">{{formatDateTime .CreatedAt}}</td>
      <td>
        {{- if .Operator}}{{.Operator}}<p class="caption">Operator</p>
        {{- else if .UserID}}{{or .UserName "No name"}}<p class="caption">{{.DescribeRole}}</p>
        {{- else}}Ariya{{end -}}
      </td>
      <td><b>{{.Action.Describe}}</b>{{with .AmountKobo}}<p>{{formatNaira .}}</p>{{end}}</td>
      <td class="secondary">{{with .Reason}}<p>{{.}}</p>{{end}}{{.Detail}}{{if and .Detail .Contact}} · {{end}}{{.Contact}}</td>
    </tr>
    {{- end}}
  </table>
  {{- else}}
  <p class="secondary">Nothing is recorded for this event yet.</p>
  {{- end}}
  {{- with .Trail.NextCursor}}<a class="button outline compact next-page" href="?trailCursor={{.}}#trail">Older entries</a>{{end}}
</section>
{{end}}
