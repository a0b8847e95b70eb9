{{define "styles"}}{{inlineStyle "event"}}{{inlineStyle "pass"}}{{end}}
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
    {{else if eq $state "declined"}}<p class="notice neutral"><b>You declined</b>
      {{- with .Event.FindReplyRestriction}}{{.Reason}}. If you’d still like to come, ask your host.{{else}}If your plans change, you can still accept.{{end}}</p>
    {{else if eq $state "awaiting_approval"}}<p class="notice warning"><b>Awaiting approval</b>We’ll message you when the host approves your request.</p>
    {{else if eq $state "awaiting_ticket"}}<p class="notice success"><b>Your request was approved</b>Get a ticket to receive your pass.</p>
    {{else if eq $state "rejected"}}<p class="notice neutral"><b>Your request wasn’t approved</b>The host couldn’t make room this time.</p>
    {{else if eq $state "refunded"}}<p class="notice neutral"><b>This ticket was refunded</b>Its pass no longer works.</p>
    {{else}}{{template "restrictionNotice" .Event.FindReplyRestriction}}
    {{end}}
    {{if .IsRefundAwaitingFunds}}<p class="notice warning"><b>The refund is awaiting funds</b>We send it as soon as the host’s wallet covers it.</p>{{end}}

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
    {{template "eventLinks" .Details}}

    {{if or (eq $state "invited") (and (eq $state "declined") .Event.AreRepliesOpen)}}
    <div class="action-bar">{{template "replyForm" .}}</div>
    {{else if eq $state "awaiting_ticket"}}
    <div class="action-bar"><a class="button" href="{{.Details.Path}}/tickets">Get tickets</a></div>
    {{else if and (eq $state "going") (or (not .Guest.TicketID) (gt .Guest.MaxPartySize 1))}}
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
<form class="reply" method="post" action="{{.Details.Path}}">
  {{if gt .GetPartySizeLimit 1}}
  <label>People coming
    <select class="input" name="partySize">
      {{range .ListPartySizes}}<option value="{{.}}"{{if eq . $.Guest.PartySize}} selected{{end}}>{{if eq . 1}}Just me{{else}}{{.}} people{{end}}</option>{{end}}
    </select>
  </label>
  {{end}}
  {{if not .Guest.TicketID}}
  <button class="button outline" name="rsvp" value="declined"{{if eq .Guest.Rsvp "declined"}} disabled{{end}}>Decline</button>
  {{end}}
  {{if .GetPartySizeLimit}}<button class="button" name="rsvp" value="accepted">{{inlineIcon "check"}}Accept</button>{{end}}
</form>
{{end}}
