{{define "content"}}
<main class="page">
  <div class="stack">
    <header>{{template "wordmark"}}</header>
    {{- if .Data.IsUnsubscribed}}
    <h1 class="display-large">You’re unsubscribed</h1>
    <p class="notice success" role="status">{{inlineIcon "check"}} This host’s invitations, updates and reminders won’t be emailed to you.</p>
    {{- else if .Data.HasResubscribed}}
    <h1 class="display-large">You’re subscribed again</h1>
    <p class="notice success" role="status">{{inlineIcon "check"}} This host can email you invitations, updates and reminders.</p>
    {{- else}}
    <h1 class="display-large">Stop emails from this host?</h1>
    <p>You’ll get no more of their invitations, updates or reminders by email. Other hosts can still invite you.</p>
    {{- end}}
    <p class="secondary">We always email your passes, and tell you about a cancellation or a refund.</p>
    <form class="field" method="post">
      {{- if .Data.IsUnsubscribed}}
      <button class="button outline" name="action" value="resubscribe">Subscribe again</button>
      {{- else}}
      <button class="button{{if .Data.HasResubscribed}} outline{{end}}">Unsubscribe</button>
      {{- end}}
    </form>
  </div>
</main>
{{end}}
