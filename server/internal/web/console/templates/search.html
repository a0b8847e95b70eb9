{{define "bodyClass"}}console{{end}}
{{define "content"}}{{with .Data}}
{{template "header" .}}
<main class="console-main">
  {{- if or .Events .Payments}}
  <h1 class="display-small">Results for “{{.Query}}”</h1>
  {{- if .IsTruncated}}<p class="notice neutral">These are the newest matches. Type more to narrow them down.</p>{{end}}
  {{- with .Events}}
  <section>
    <div class="section-heading"><h2>Events</h2></div>
    <table>
      <thead><tr><th>Event</th><th>Host</th><th>Date</th><th>Status</th></tr></thead>
      {{- range .}}
      <tr>
        <td><a href="/operator/events/{{.ID}}">{{.Title}}</a><p class="caption">{{.Venue}}</p></td>
        <td>{{.HostName}}</td>
        <td class="secondary">{{formatDate .StartAt}}</td>
        <td><span class="chip info status">{{.Status}}</span></td>
      </tr>
      {{- end}}
    </table>
  </section>
  {{- end}}
  {{- with .Payments}}
  <section>
    <div class="section-heading"><h2>Payments</h2></div>
    <table>
      <thead><tr><th>Event</th><th>Payer</th><th>Amount</th><th>Reference</th><th>Status</th></tr></thead>
      {{- range .}}
      <tr>
        <td><a href="/operator/events/{{.EventID}}">{{.EventTitle}}</a></td>
        <td>{{or .PayerName "Anonymous"}}<p class="caption">{{with .PayerPhone}}{{.}}{{end}} {{with .PayerEmail}}{{.}}{{end}}</p></td>
        <td><span class="amount">{{formatNaira .AmountKobo}}</span><p class="caption status">{{if eq .Kind "top_up"}}Top-up{{else}}{{.Kind}}{{end}}</p></td>
        <td>{{.ProviderRef}}<p class="caption">{{formatDateTime .CreatedAt}}</p></td>
        <td><span class="chip status {{if eq .Status "succeeded"}}success{{else}}neutral{{end}}">{{.Status}}</span></td>
      </tr>
      {{- end}}
    </table>
  </section>
  {{- end}}
  {{- else}}
  <div class="state">
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">{{if .Query}}Nothing matches “{{.Query}}”{{else if .Queue}}Choose a task, or search{{else}}All clear{{end}}</h1>
    <p class="secondary">Search by an event’s title or venue, a host’s name, a full phone number or email address, or a payment reference.</p>
  </div>
  {{- end}}
</main>
{{template "queue" .}}
{{end}}{{end}}
