{{define "bodyClass"}}console{{end}}
{{define "content"}}{{with .Data}}{{$page := .}}
{{template "header" .}}
<main class="console-main">
  {{- with .Confirmation}}<p class="notice success" role="status"><b>{{.}}</b></p>{{end}}
  {{- with .RefusalMessage}}<p class="notice error" role="alert"><b>Nothing was changed</b>{{.}}</p>{{end}}
  <div class="event-heading">
    <div class="event-summary">
      <h1 class="display-small">Transfers without an event</h1>
      <p class="secondary">
        This money reached an account number that no event has, so it’s in no wallet.
        Find each reference in Paystack’s dashboard. A full refund there closes its task.
      </p>
    </div>
    <a class="button outline compact" href="https://dashboard.paystack.com" target="_blank">{{inlineIcon "external-link"}}Open Paystack</a>
  </div>
  <section>
    {{- with .Transfers.Rows}}
    <table>
      <thead><tr><th>Paid</th><th>Amount</th><th>Reference</th><th>Status</th><th><span class="visually-hidden">Action</span></th></tr></thead>
      {{- range .}}
      <tr>
        <td class="secondary timestamp">{{formatDateTime .PaidAt}}</td>
        <td class="amount">{{if eq .Currency "NGN"}}{{formatNaira .AmountKobo}}{{else}}{{.AmountKobo}} subunits of {{.Currency}}{{end}}</td>
        <td>{{.ProviderRef}}<p class="caption">Customer {{or .CustomerCode "unknown"}}</p></td>
        <td>
          {{- if .IsRefunded}}<span class="chip success">Refunded</span>
          {{- else if .ResolvedAt}}<span class="chip success">Resolved</span>
          {{- else}}<span class="chip warning">Needs you</span>{{end}}
          {{- if .ResolvedAt}}<p>{{.Resolution}}</p><p class="caption">{{.OperatorEmail}}, {{formatDateTime .ResolvedAt}}</p>{{end -}}
        </td>
        <td class="row-action">{{if .IsUnresolved}}{{template "action" $page.BuildDialog .}}{{end}}</td>
      </tr>
      {{- end}}
    </table>
    {{- else}}
    <p class="notice success"><b>Every transfer has found its event</b></p>
    {{- end}}
    {{- with .Transfers.NextCursor}}<a class="button outline compact next-page" href="/operator/transfers?cursor={{.}}">Older transfers</a>{{end}}
  </section>
</main>
{{template "queue" .}}
{{end}}{{end}}
