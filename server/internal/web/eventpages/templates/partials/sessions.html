{{/* The page inlines styles/sessions.css. A choice belongs to its form with the id "reply-form", also from outside it. */}}
{{define "sessionCard"}}
<section class="session" aria-label="{{.Title}}">
  <div class="session-facts">
    <p class="session-day" aria-hidden="true"><span>{{.FormatStart "Mon"}}</span><b>{{.FormatStart "2"}}</b></p>
    <div class="row-text">
      <h2>{{.Title}}
        {{- if eq .State "going" "checked_in"}} <span class="chip success">{{inlineIcon "check"}}{{if eq .State "going"}}Going{{else}}Checked in{{end}}</span>
        {{- else if .State}} <span class="chip neutral">{{if eq .State "declined"}}Declined{{else}}Invited{{end}}</span>{{end -}}
      </h2>
      <p class="secondary">{{formatShortDate .StartAt}}, {{formatTime .StartAt}} to {{.FormatEndTime}}</p>
      {{with .Venue}}<p class="secondary venue">{{.}}</p>{{template "copyAddress" .}}{{else}}<p class="secondary">Venue to be announced</p>{{end}}
    </div>
  </div>
  {{with .Choice}}<fieldset class="session-choice" aria-label="{{.Title}}">{{template "sessionChoice" .}}</fieldset>{{end}}
</section>
{{end}}

{{/* sessionChoices takes a []sessionChoice, for a form that is away from the cards. */}}
{{define "sessionChoices"}}
{{- range .}}
<fieldset class="session-choice">
  <legend><b>{{.Title}}</b> <span class="secondary">{{formatDateTime .StartAt}}</span></legend>
  {{template "sessionChoice" .}}
</fieldset>
{{- end}}
{{end}}

{{define "sessionChoice"}}
<div>
  <label><input class="visually-hidden" type="radio" form="reply-form" name="{{.GetFieldName}}" value="declined"{{if not .IsAccepted}} checked{{end}}><span>{{inlineIcon "check"}}Decline</span></label>
  <label><input class="visually-hidden" type="radio" form="reply-form" name="{{.GetFieldName}}" value="accepted"{{if .IsAccepted}} checked{{end}}{{if not .CanAccept}} disabled{{end}}><span>{{inlineIcon "check"}}Accept</span></label>
</div>
{{end}}
