{{define "styles"}}{{inlineStyle "event"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      {{with .Data.HostName}}<p class="kicker">Hosted by {{.}}</p>{{end}}
      <h1 class="display-large">{{.Title}}</h1>
    </div>
  </header>
  {{with .Data}}
  <div class="stack">
    {{template "restrictionNotice" .Event.FindRestriction "request"}}
    {{template "eventFacts" .Details}}
    {{template "eventLinks" .Details}}
    {{if .Event.Allows "request"}}
    <div class="action-bar">
      {{if and .IsTicketRequired .Links.HasTickets (not .Event.RequireApproval)}}
      <a class="button" href="{{.Details.Path}}/tickets">Get tickets</a>
      {{else}}
      <a class="button" href="{{.Details.Path}}/request">Request to attend</a>
      {{end}}
    </div>
    {{end}}
  </div>
  {{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
