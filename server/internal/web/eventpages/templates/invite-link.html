{{define "styles"}}{{inlineStyle "event"}}{{if .Data.Details.SessionCards}}{{inlineStyle "sessions"}}{{end}}{{inlineStyle "invite-link"}}{{if .Data.Questions}}{{inlineStyle "questions"}}{{end}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}
<main class="page">
  {{with .Data}}
  {{$restriction := .FindRestriction}}
  {{if $restriction}}{{template "eventHeader" .Details.BuildHeader ""}}{{else}}{{template "eventHeader" .Details.BuildHeader "You’re invited"}}{{end}}
  <p class="event-date secondary">{{.Event.GetDates.Format}} · <a href="#details">Details{{inlineIcon "chevron-down"}}</a></p>
  <div class="stack">
    {{with .PreviousReply}}
    <div class="rows previous-reply">
      <p>You’ve replied as <b>{{.Guest.Name}}</b>.</p>
      <a class="button" href="/i/{{.Guest.InviteToken}}">{{if .HasPass}}Show your pass{{else}}See your reply{{end}}</a>
    </div>
    {{end}}

    {{if not $restriction}}
    {{if .PreviousReply}}<h2 class="pass-heading">Reply for someone else</h2>{{end}}
    {{template "linkReplyForm" .}}
    {{else if eq $restriction.Code "link_full" "link_closed"}}
    <p class="notice warning"><b>{{$restriction.Reason}}</b>Ask the person who sent it to you. If you’ve already accepted, your pass still works.</p>
    {{else}}{{template "restrictionNotice" $restriction}}
    {{end}}

    <h2 class="pass-heading" id="details">Details</h2>
    {{template "eventFacts" .Details}}
    {{if and .Event.InvitationMessage (not $restriction)}}
    <div class="rows host-message"><h2 class="kicker">From your host</h2><p>{{.Event.InvitationMessage}}</p></div>
    {{end}}
  </div>
  {{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "linkReplyForm"}}
{{$form := .Form}}
<form class="link-reply" id="reply-form" method="post" action="{{.Details.Path}}">
  <input type="hidden" name="idempotencyKey" value="{{$form.IdempotencyKey}}">
  <label class="boxed-field">
    <span>Your name</span>
    <input name="name" value="{{$form.Name}}" maxlength="100" autocomplete="name" autocapitalize="words" required
      {{- if $form.Errors.name}} aria-invalid="true" autofocus{{end}}>
  </label>
  {{template "replyError" $form.Errors.name}}

  <label class="boxed-field">
    <span>{{if $form.UsesEmail}}Email address{{else}}Phone number{{end}}</span>
    <input name="contact" value="{{$form.Contact}}" required
      {{- if $form.UsesEmail}} type="email" autocomplete="email" placeholder="name@example.com"
      {{- else}} type="tel" autocomplete="tel" placeholder="0803 123 4567"{{end}}
      {{- if $form.GetContactError}} aria-invalid="true" autofocus{{else if and $form.Name (not $form.Contact)}} autofocus{{end}}>
  </label>
  {{if $form.UsesEmail}}<input type="hidden" name="contactType" value="email">{{end}}
  {{template "replyError" $form.GetContactError}}

  {{if gt .GetMaxPartySize 1}}
  <label class="party-size">
    <span><b>People coming</b><span class="caption">Up to {{.GetMaxPartySize}}, including you</span></span>
    <select class="input" name="partySize">
      {{range .ListPartySizes}}<option value="{{.}}"{{if eq (print .) $form.PartySize}} selected{{end}}>{{if eq . 1}}Just me{{else}}{{.}} people{{end}}</option>{{end}}
    </select>
  </label>
  {{end}}
  {{if not (and $form.NeedsCode (eq $form.Rsvp "declined"))}}{{template "sessionChoices" .ListSessionChoices}}{{template "questionFields" .QuestionFields}}{{end}}
  {{with or $form.FormError $form.Errors.partySize $form.Errors.subEventReplies $form.Errors.answers}}<p class="notice error" role="alert" tabindex="-1" autofocus>{{.}}</p>{{end}}

  {{if $form.NeedsCode}}
  {{with $form.CodeReason}}<p class="notice neutral" role="status">{{.}}</p>{{end}}
  <label class="boxed-field">
    <span>6-digit code sent to {{$form.Contact}}</span>
    <input name="code" value="{{$form.Code}}" maxlength="6" inputmode="numeric" autocomplete="one-time-code" autofocus{{if $form.Errors.code}} aria-invalid="true"{{end}}>
  </label>
  {{template "replyError" $form.Errors.code}}
  <input type="hidden" name="rsvp" value="{{$form.Rsvp}}">
  <button class="button">{{if eq $form.Rsvp "declined"}}Decline{{else}}{{template "acceptLabel" .}}{{end}}</button>
  {{else}}
  {{/* Accept comes first, because the Enter key presses a form's first button. */}}
  <div class="reply-buttons">
    <button class="button" name="rsvp" value="accepted">{{template "acceptLabel" .}}</button>
    <button class="button outline" name="rsvp" value="declined" formnovalidate>Decline{{if .ListSessionChoices}} all{{end}}</button>
  </div>
  <p class="caption reply-hint">
    {{- if .NeedsApproval}}The host approves each reply. We’ll message you when they do.
    {{- else if .NeedsTicket}}You’ll choose your ticket next. No app needed.
    {{- else}}We’ll {{if $form.UsesEmail}}email{{else}}text{{end}} you your pass. No app needed.{{end -}}
  </p>
  {{end}}
  <div class="text-buttons">
    {{if $form.NeedsCode}}<button name="action" value="resendCode">Send a new code</button>{{end}}
    <button name="action" value="switchContact" formnovalidate>Use {{if $form.UsesEmail}}phone{{else}}email{{end}} instead</button>
  </div>
</form>
{{end}}

{{define "acceptLabel"}}{{if .NeedsApproval}}Ask to come{{else if .ListSessionChoices}}Send reply{{else}}{{inlineIcon "check"}}Accept{{end}}{{end}}

{{define "replyError"}}{{with .}}<p class="notice error" role="alert">{{.}}</p>{{end}}{{end}}
