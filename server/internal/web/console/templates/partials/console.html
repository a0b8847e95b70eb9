{{define "styles"}}{{inlineStyle "console"}}{{end}}

{{/* header and queue take the data of a page, which embeds a frame. */}}
{{define "header"}}
<header class="console-header">
  <a class="brand" href="/operator">{{template "wordmark"}}<span class="chip neutral">Operator</span></a>
  <form class="search" action="/operator" role="search">
    {{inlineIcon "search"}}
    <input type="search" name="query" value="{{.Query}}" maxlength="200" aria-label="Search" placeholder="Search event, host, phone or payment reference">
  </form>
  <form class="account" method="post" action="/operator/sign-out">
    <input type="hidden" name="csrfToken" value="{{.Session.CSRFToken}}">
    <span class="secondary">{{.Session.Email}}</span>
    <button class="button outline compact">Sign out</button>
  </form>
</header>
{{end}}

{{define "queue"}}
<nav class="queue" aria-labelledby="queue-title">
  <div class="section-heading">
    <h2 id="queue-title">Tasks <span class="chip count">{{formatCount (len .Queue)}} open</span></h2>
    <span class="caption">Most urgent first</span>
  </div>
  {{- range .ListSidebarItems}}
  <a class="card task" href="{{.BuildPath}}"{{if .IsSelected}} aria-current="page"{{end}}>
    <span class="task-heading">
      <span class="task-icon {{.Tone}}">{{inlineIcon .Icon}}</span>
      <span><b>{{.FormatHeadline}}</b><span class="caption">{{.EventTitle}}</span></span>
    </span>
    <span class="secondary">{{.Advice}}</span>
    <span class="chip {{.Tone}}">
      {{- if .DeadlineAt}}{{inlineIcon "clock"}} {{formatDateTime .DeadlineAt}} · {{.TimeLeft}}
      {{- else if eq .Urgency "high"}}Needs you{{else}}Waiting{{end -}}
    </span>
  </a>
  {{- else}}
  <p class="notice success"><b>Nothing needs you</b>You’ll get an email when something does.</p>
  {{- end}}
  {{- if gt (len .Queue) (len .ListSidebarItems)}}<p class="caption">These are the {{len .ListSidebarItems}} most urgent.</p>{{end}}
</nav>
{{end}}

{{/* action takes an actionDialog. */}}
{{define "action"}}
{{- $id := .ElementID}}
<button class="button outline compact{{if .IsDangerous}} dangerous{{end}}" popovertarget="{{$id}}">{{inlineIcon .Icon}}{{.Label}}</button>
<dialog class="dialog" id="{{$id}}" popover aria-labelledby="{{$id}}-title">
  <form class="stack" method="post" action="{{.FormPath}}">
    <input type="hidden" name="csrfToken" value="{{.CSRFToken}}">
    <input type="hidden" name="action" value="{{.Action}}">
    <input type="hidden" name="refundId" value="{{.RefundID}}">
    <div><h2 class="display-small" id="{{$id}}-title">{{.Label}}</h2><b>{{.Subject}}</b></div>
    <p class="secondary">{{.Consequence}}</p>
    <label class="field">
      <span class="field-label">{{if eq .Action "add_note"}}Note{{else}}Reason, for the audit trail{{end}}</span>
      <textarea class="input" name="reason" rows="3" maxlength="500" required autofocus>{{.Reason}}</textarea>
    </label>
    <div class="dialog-buttons">
      <button class="button outline" type="button" popovertarget="{{$id}}" popovertargetaction="hide">Cancel</button>
      <button class="button{{if .IsDangerous}} dangerous{{end}}">{{.Label}}</button>
    </div>
  </form>
</dialog>
{{- end}}
