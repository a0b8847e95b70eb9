{{/* eventHeader takes the result of eventDetails.BuildHeader. The page inlines styles/event.css. */}}
{{define "eventHeader"}}
{{if .Theme.PhotoPath}}
<header class="flyer-header">
  {{template "flyer" .Theme}}
  {{template "eventTitles" .}}
</header>
{{else}}
<header class="cover">
  {{template "coverArt" .Theme}}
  <div class="cover-text">{{template "eventTitles" .}}</div>
</header>
{{end}}
{{end}}

{{define "eventTitles"}}
{{with .Kicker}}<p class="kicker">{{.}}</p>{{end}}
<h1 class="display-large">{{.Title}}</h1>
{{with .HostName}}<p class="secondary byline">Hosted by {{.}}</p>{{end}}
{{if and .ReplyBy .AreRepliesOpen (not .IsReplyByHidden)}}<p class="byline"><b>Reply by {{formatShortDate .ReplyBy}}</b></p>{{end}}
{{end}}
