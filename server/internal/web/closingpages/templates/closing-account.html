{{define "styles"}}{{inlineStyle "print"}}{{inlineStyle "closing-account"}}{{end}}
{{define "head"}}<script src="{{buildAssetURL "print.js"}}" defer></script>{{end}}

{{define "content"}}
{{with .Data}}
<aside class="toolbar">
  <p class="secondary">Print on A4, or save as a PDF to send. This link works for 15 minutes.</p>
  <button class="button" id="print-button" hidden>{{inlineIcon "printer"}}Print or save as PDF</button>
</aside>
<main class="account">
  <header>
    {{template "wordmark"}}
    <p class="kicker">Closing account{{if .Event.IsCancelled}} · Cancelled event{{else if ne .Event.Status "ended"}} · Provisional{{end}}</p>
    <h1 class="display-small">{{.Event.Title}}</h1>
    <p class="note">{{formatDate .Event.StartAt}}{{with .Event.Venue}} · {{.}}{{end}}{{with .HostName}} · Host: {{.}}{{end}}</p>
    <div class="band"></div>
  </header>
  <dl class="headline">
    <div><dt>Total received</dt><dd>{{formatNaira .Income.SumAll.SumMethods}}</dd></div>
    <div><dt>Left in the wallet</dt><dd>{{formatNaira .Wallet.BalanceKobo}}</dd></div>
    {{- if .Vendors}}
    <div><dt>Still owed to vendors</dt><dd>{{formatNaira .Vendors.Total.OwedKobo}}</dd></div>
    {{- else if .PledgedKobo}}
    <div><dt>Still pledged</dt><dd>{{formatNaira .PledgedKobo}}</dd></div>
    {{- else if .Orders.OwedKobo}}
    <div><dt>Still owed on orders</dt><dd>{{formatNaira .Orders.OwedKobo}}</dd></div>
    {{- end}}
  </dl>
  {{with .Attendance}}{{template "attendance" .}}{{end}}
  {{template "income" .}}
  {{- if .HasWalletEntries}}
  <div class="columns">{{template "sumTable" .BuildFeeTable}}{{template "sumTable" .BuildPayoutTable}}</div>
  {{template "walletNotes" .}}
  {{- end}}
  {{with .Vendors}}{{template "vendors" .}}{{end}}
  <footer class="note">{{with .PreparerName}}Prepared by {{.}}. {{end}}Figures as at {{formatDateWithYear .PreparedAt}}, {{formatTime .PreparedAt}} WAT.</footer>
</main>
{{end}}
{{end}}

{{define "attendance"}}
<section>
  <h2>Attendance</h2>
  <dl class="attendance">
    <div><dt>Guests listed</dt><dd>{{formatCount .All}}</dd></div>
    <div><dt>Accepted</dt><dd>{{formatCount .Accepted}}</dd></div>
    <div><dt>Checked in</dt><dd>{{formatCount .CheckedIn}}</dd></div>
    <div><dt>No-shows</dt><dd>{{formatCount .NoShow}}</dd></div>
    <div><dt>People admitted</dt><dd>{{formatCount .AdmittedPeople}}</dd></div>
  </dl>
</section>
{{end}}

{{define "income"}}
<section>
  <h2 id="income-heading">Money received, by purpose and method</h2>
  {{- with .Income}}
  <div class="wide-table" role="group" aria-labelledby="income-heading" tabindex="0">
    <table>
      <thead><tr><th>Purpose</th><th>Through Ariya</th><th>Cash*</th><th>Transfer*</th><th>Cheque*</th><th>Total</th></tr></thead>
      <tbody>
        {{- range .Gifts}}<tr>{{template "incomeCells" .}}</tr>{{end}}
        {{- if and .Sales (gt (len .Gifts) 1)}}<tr class="subtotal">{{template "incomeCells" .SumGifts}}</tr>{{end}}
        {{- range .Sales}}<tr>{{template "incomeCells" .}}</tr>{{end}}
        <tr class="total">{{template "incomeCells" .SumAll}}</tr>
      </tbody>
    </table>
  </div>
  {{- end}}
  <p class="note">
    * Recorded by hand; never held by Ariya.
    {{- if or .PledgedKobo .Income.ItemCount}} Not counted above:
      {{- with .PledgedKobo}} {{formatNaira .}} still pledged{{end}}
      {{- if and .PledgedKobo .Income.ItemCount}} and{{end}}
      {{- with .Income.ItemCount}} {{formatCount .}} {{if eq . 1}}item{{else}}items{{end}}{{end}}.
    {{- end}}
    {{- with .Orders.OwingCount}} {{formatCount .}} shop {{if eq . 1}}order still owes{{else}}orders still owe{{end}} {{formatNaira $.Orders.OwedKobo}}, which is not counted.{{end}}
    {{- with .HandBackKobo}} Refunds left {{formatNaira .}} of recorded shop payments to hand back in person, which is not counted.{{end}}
  </p>
</section>
{{end}}

{{define "incomeCells"}}
<th scope="row">{{.Purpose}}</th>
{{template "amountCell" .PaidKobo}}{{template "amountCell" .CashKobo}}{{template "amountCell" .TransferKobo}}{{template "amountCell" .ChequeKobo}}{{template "amountCell" .SumMethods}}
{{end}}

{{define "amountCell"}}<td>{{if .}}{{formatNaira .}}{{else}}–{{end}}</td>{{end}}

{{define "sumTable"}}
<section>
  <h2>{{.Heading}}</h2>
  <table>
    {{- range .Rows}}
    <tr><th scope="row">{{.Label}}{{with .Note}}<small>{{.}}</small>{{end}}</th>{{template "amountCell" .Kobo}}</tr>
    {{- end}}
    <tr class="total"><th scope="row">{{.Total.Label}}</th><td>{{formatNaira .Total.Kobo}}</td></tr>
  </table>
</section>
{{end}}

{{define "walletNotes"}}
<p class="note">
  {{- with .Wallet.PendingKobo}}{{formatNaira .}} of the wallet is pending settlement, and {{formatNaira $.Wallet.AvailableKobo}} is available. {{end}}
  {{- if .Wallet.RefundedKobo}}A refund or dispute takes only what the wallet received; Ariya bears its fees. {{end}}
  {{- with .Obligations.OpenDisputeKobo}}Payments of {{formatNaira .}} are still in dispute, and come back if it is won. {{end}}
  {{- with .Obligations.FailedRefundKobo}}Refunds of {{formatNaira .}} are deducted but failed to reach the payers. {{end}}
  {{- with .Obligations.UnfundedRefundKobo}}Refunds of {{formatNaira .}} are still owed and not yet deducted.{{end -}}
</p>
{{end}}

{{define "vendors"}}
{{- $hasOverpayment := .Total.ComputeOverpayment}}
<section>
  <h2 id="vendors-heading">Vendor balances</h2>
  <div class="wide-table" role="group" aria-labelledby="vendors-heading" tabindex="0">
    <table>
      <thead><tr><th>Vendor (paid outside the wallet)</th><th>Agreed</th><th>Paid</th><th>Still owed</th>{{if $hasOverpayment}}<th>Overpaid</th>{{end}}</tr></thead>
      <tbody>
        {{- range .Lines}}
        <tr>{{template "vendorCells" .}}{{if $hasOverpayment}}{{template "amountCell" .ComputeOverpayment}}{{end}}</tr>
        {{- end}}
        <tr class="total">{{template "vendorCells" .Total}}{{if $hasOverpayment}}{{template "amountCell" .Total.ComputeOverpayment}}{{end}}</tr>
      </tbody>
    </table>
  </div>
</section>
{{end}}

{{define "vendorCells"}}
<th scope="row">{{.Name}}{{with .Category}}<span class="note"> · {{.}}</span>{{end}}</th>
{{template "amountCell" .FeeKobo}}{{template "amountCell" .PaidKobo}}{{template "amountCell" .OwedKobo}}
{{end}}
