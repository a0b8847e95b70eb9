{{define "styles"}}{{inlineStyle "tickets"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <div class="state">
    <div class="transferred-badge success">{{inlineIcon "check"}}</div>
    <h1 class="display-small">Ticket transferred</h1>
    <p>It now belongs to <b>{{.Name}}</b>. We’re sending their pass to <b>{{.Contact}}</b>.</p>
    <p class="secondary">
      {{- if .HasPass}}You’re still going: your pass admits you without the ticket.
      {{- else if .InvitationPath}}You’re still invited. Accept your invitation if you’d like to come.
      {{- else}}Your old pass and link no longer work.
      {{- end -}}
    </p>
  </div>
  {{- with .InvitationPath}}<div class="stack"><a class="button" href="{{.}}">Open your invitation</a></div>{{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
