{{define "styles"}}{{inlineStyle "event"}}{{if .Data.Details.SessionCards}}{{inlineStyle "sessions"}}{{end}}{{if .Data.Details.Links.LeadFund}}{{inlineStyle "fund"}}{{end}}{{inlineStyle "pass"}}{{if .Data.Questions}}{{inlineStyle "questions"}}{{end}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}
{{$state := .Data.GetState}}
<main class="page">
  {{if not .Data.HasPass}}{{template "eventHeader" .Data.Details.BuildHeader .Data.BuildGreeting}}{{end}}
  {{with .Data}}
  <div class="stack">
    {{if .HasPass}}
    <h1 class="pass-heading">Your pass</h1>
    {{template "passCard" .BuildPassCard}}
    <a class="button" href="{{.Details.Path}}/pass.png" download="ariya-pass.png">{{inlineIcon "download"}}Save pass as image</a>
    {{if .CanTransferTicket}}<a class="button outline" href="{{.Details.Path}}/transfer">{{inlineIcon "ticket"}}Transfer ticket</a>{{end}}
    {{else if eq $state "declined"}}<p class="notice neutral"><b>You declined</b>
      {{- with .Event.FindReplyRestriction}}{{.Reason}}. If you’d still like to come, ask your host.{{else}}If your plans change, you can still accept.{{end}}</p>
    {{else if eq $state "awaiting_approval"}}<p class="notice warning"><b>Awaiting approval</b>We’ll message you when the host approves your request.</p>
    {{else if eq $state "awaiting_ticket"}}<p class="notice success"><b>One more step</b>Get a ticket to receive your pass.</p>
    {{else if eq $state "rejected"}}<p class="notice neutral"><b>Your request wasn’t approved</b>The host couldn’t make room this time.</p>
    {{else if eq $state "refunded"}}<p class="notice neutral"><b>This ticket was refunded</b>Its pass no longer works.</p>
    {{else}}{{template "restrictionNotice" .Event.FindReplyRestriction}}
    {{end}}
    {{if and (not .Event.ListSubEvents) (eq $state "invited" "declined" "going")}}
    <p class="notice warning"><b>The host hasn’t added you to a session yet</b>Times and venues appear here once they do.</p>
    {{end}}
    {{if .IsRefundAwaitingFunds}}<p class="notice warning"><b>The refund is awaiting funds</b>We send it as soon as the host’s wallet covers it.</p>{{end}}

    {{template "hostUpdates" .Updates}}
    {{if and .Questions (eq $state "going" "checked_in" "awaiting_approval" "awaiting_ticket")}}{{template "answersForm" .}}{{end}}
    {{with .GetLivestreamURL}}
    <div class="rows">
      <a class="row" href="{{.}}" target="_blank" rel="noopener noreferrer">
        <span class="badge">{{inlineIcon "video"}}</span>
        <span class="row-text"><b>Watch the livestream</b><span class="caption">Only for guests who are going</span></span>
        {{inlineIcon "external-link"}}
      </a>
    </div>
    {{end}}
    {{if .HasPass}}
    {{if $.Theme.PhotoPath}}<div class="flyer-row">{{template "flyer" $.Theme}}</div>{{end}}
    {{with .HostName}}<p class="description">Hosted by {{.}}</p>{{end}}
    {{end}}
    {{template "eventFacts" .Details}}
    {{if and .Event.InvitationMessage (.Event.Allows "reply") .Guest.HasInvitation}}
    <div class="rows host-message"><h2 class="kicker">From your host</h2><p>{{.Event.InvitationMessage}}</p></div>
    {{end}}
    {{/* A form with questions is too tall for the action bar. */}}
    {{if and .IsAwaitingReply .Questions}}{{template "replyForm" .}}{{end}}
    {{template "eventLinks" .Details}}

    {{if and .IsAwaitingReply (not .Questions)}}
    <div class="action-bar">{{template "replyForm" .}}</div>
    {{else if eq $state "awaiting_ticket"}}
    <div class="action-bar"><a class="button" href="{{.Details.Path}}/tickets">Get tickets</a></div>
    {{else if .CanChangeReply}}
    <div class="rows">
      <details>
        <summary class="row"><b class="row-text">Change reply</b>{{inlineIcon "chevron-down"}}</summary>
        {{template "replyForm" .}}
      </details>
    </div>
    {{end}}
  </div>
  {{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "replyForm"}}
<form class="reply" id="reply-form" method="post" action="{{.Details.Path}}">
  {{if not .IsAwaitingReply}}{{template "sessionChoices" .SessionChoices}}{{end}}
  {{if gt .GetPartySizeLimit 1}}
  <label>People coming
    <select class="input" name="partySize">
      {{range .ListPartySizes}}<option value="{{.}}"{{if eq . $.Guest.PartySize}} selected{{end}}>{{if eq . 1}}Just me{{else}}{{.}} people{{end}}</option>{{end}}
    </select>
  </label>
  {{end}}
  {{if and .Questions .GetPartySizeLimit (not .Guest.HasPass)}}
  {{/* The Enter key in an answer presses the form's first button, which must not be Decline. */}}
  <button class="visually-hidden" name="rsvp" value="accepted" tabindex="-1" aria-hidden="true"></button>
  {{template "questionFields" .QuestionFields}}
  {{end}}
  {{if not (or .Guest.TicketID .ListCheckedInSubEventIDs)}}
  <button class="button outline" name="rsvp" value="declined" formnovalidate{{if eq .Guest.Rsvp "declined"}} disabled{{end}}>Decline{{if .SessionChoices}} all{{end}}</button>
  {{end}}
  {{if .GetPartySizeLimit}}<button class="button" name="rsvp" value="accepted">{{if .SessionChoices}}Send reply{{else}}{{inlineIcon "check"}}Accept{{end}}</button>{{end}}
</form>
{{end}}

{{define "answersForm"}}
<div class="rows">
  <details{{if .HasAnswerError}} open{{end}}>
    <summary class="row">
      <span class="row-text"><b>Your answers</b>{{with .CountUnansweredQuestions}}<span class="caption">{{.}} not answered yet</span>{{end}}</span>
      {{inlineIcon "chevron-down"}}
    </summary>
    <form class="reply" method="post" action="{{.Details.Path}}/answers">
      {{template "questionFields" .QuestionFields}}
      <button class="button">Save answers</button>
    </form>
  </details>
</div>
{{end}}
