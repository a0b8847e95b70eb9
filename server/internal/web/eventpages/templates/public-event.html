{{define "styles"}}{{inlineStyle "event"}}{{if .Data.Details.SessionCards}}{{inlineStyle "sessions"}}{{end}}{{if .Data.Details.Links.LeadFund}}{{inlineStyle "fund"}}{{end}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}
<main class="page">
  {{template "eventHeader" .Data.Details.BuildHeader ""}}
  {{with .Data}}
  <div class="stack">
    {{template "restrictionNotice" .FindAttendanceRestriction}}
    {{template "eventFacts" .Details}}
    {{template "eventLinks" .Details}}
    {{if not .FindAttendanceRestriction}}
    <div class="action-bar">
      {{if .IsTicketOnly}}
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
