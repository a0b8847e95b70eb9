{{define "styles"}}{{inlineStyle "emcee"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "head"}}
{{- if not .Data.IsEarlierPage}}<script type="module" src="{{buildAssetURL "emcee.js"}}"></script>{{end}}
{{- /* A page reloads by itself only while it has no gift that could move. */}}
{{- if and (eq .Data.ViewName "unread") (not .Data.Unread.Gifts)}}<noscript><meta http-equiv="refresh" content="10"></noscript>{{end}}
{{- end}}

{{define "content"}}
<main class="page" data-view="{{.Data.ViewName}}">
  {{- template "liveContent" .Data}}
  <a class="button outline" id="check-again" href="{{.Data.Path}}">Check for new gifts</a>
  <p class="notice warning" id="connection-status" role="status" hidden>{{inlineIcon "wifi-off"}} Reconnecting. Keep reading: no gift is lost.</p>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{/* emcee.js polls this template, and copies each element with data-is-live into the page. */}}
{{define "liveContent"}}
<header class="top">
  <div id="current-round" data-is-live>
    {{- $active := .FindActiveRound}}
    <p class="kicker">
      {{- if .Restriction}}{{.Restriction.Reason}}
      {{- else if $active}}{{template "activeLabel" .}}{{with $active.TotalKobo}} · <span class="amount">{{formatNaira .}}</span>{{end}}
      {{- else}}Gifts to read out{{end -}}
    </p>
    <h1 class="display-small">{{if $active}}{{$active.Title}}{{else}}{{.EventTitle}}{{end}}</h1>
  </div>
  <a class="button" id="open-rounds" data-is-live href="{{.Path}}?view=rounds" data-show-view="rounds" {{if not (and .CanStartRound .Rounds)}}hidden{{end}}>
    {{- if $active}}Switch{{else}}Rounds{{end -}}
  </a>
</header>
<div class="toolbar">
  <nav class="tabs" aria-label="Gifts">
    <a href="{{.Path}}" data-show-view="unread" aria-current="{{ne .ViewName "read"}}">Unread <span id="unread-count" data-is-live>{{.Unread.TotalCount}}</span></a>
    <a href="{{.Path}}?view=read" data-show-view="read" aria-current="{{eq .ViewName "read"}}">Read <span id="read-count" data-is-live>{{.Read.TotalCount}}</span></a>
  </nav>
  <form id="undo" method="post" action="{{.Path}}/marks">
    <input type="hidden" name="giftIds" value="{{.JoinIDs .ListLastBatch}}">
    <input type="hidden" name="isRead" value="false">
    <button class="button outline pill" {{if not .ListLastBatch}}disabled{{end}}>{{inlineIcon "undo-2"}}Undo</button>
  </form>
</div>
<section class="unread-view" aria-label="Unread gifts">
  <ol class="gifts" id="unread-gifts">{{range .BuildCards .Unread.Gifts}}{{template "gift" .}}{{end}}</ol>
  <div class="state">
    <span class="state-icon">{{inlineIcon "check"}}</span>
    <h2 class="display-small">Nothing to read out</h2>
    <p class="secondary">Each new gift appears here, and waits until you mark it read.</p>
  </div>
  <form id="mark-listed" method="post" action="{{.Path}}/marks" {{if lt (len .Unread.Gifts) 2}}hidden{{end}}>
    <input type="hidden" name="giftIds" value="{{.JoinIDs .Unread.Gifts}}">
    <input type="hidden" name="isRead" value="true">
    <button class="button outline">Mark all of these read</button>
  </form>
  <p class="secondary more" id="more-unread" data-is-live {{if eq (len .Unread.Gifts) .Unread.TotalCount}}hidden{{end}}>More gifts are waiting. They follow as you mark these read.</p>
</section>
<section class="read-view" aria-label="Read gifts">
  <ol class="gifts" id="read-gifts" data-is-live>{{range .BuildCards .Read.Gifts}}{{template "gift" .}}{{end}}</ol>
  <div class="state">
    <span class="state-icon">{{inlineIcon "gift"}}</span>
    <h2 class="display-small">Nothing read yet</h2>
    <p class="secondary">The gifts that you mark read are kept here.</p>
  </div>
  <div id="more-read" data-is-live>{{with .Read.NextCursor}}<a class="button outline" href="{{$.Path}}?view=read&amp;cursor={{.}}">Earlier gifts</a>{{end}}</div>
</section>
<div class="rounds-view">
  <a class="backdrop" href="{{.Path}}" data-show-view="unread" tabindex="-1" aria-hidden="true"></a>
  <section class="sheet" role="dialog" aria-modal="true" aria-labelledby="rounds-title" tabindex="-1">
    <div class="sheet-header">
      <h2 class="display-small" id="rounds-title" data-is-live>{{if .IsCalm}}Whose turn is it?{{else}}Who is dancing?{{end}}</h2>
      <a class="button outline" href="{{.Path}}" data-show-view="unread" aria-label="Close">{{inlineIcon "x"}}</a>
    </div>
    <p class="notice error" id="round-error" role="alert"></p>
    <div id="rounds" data-is-live>{{template "rounds" .}}</div>
  </section>
</div>
{{end}}

{{define "activeLabel"}}{{if .IsCalm}}Now giving{{else}}Now dancing{{end}}{{end}}

{{define "gift" -}}
<li class="gift" data-gift-id="{{.ID}}" data-batch-id="{{.BatchID}}">
  <div class="gift-text">
    <p class="gift-origin">
      {{- if .RoundTitle}}<span>For {{.RoundTitle}}</span>
      {{- else if eq .Kind "contribution"}}<span>For a fund</span>
      {{- else if eq .Kind "registry"}}<span>From the registry</span>{{end -}}
      <span>{{.Age}}</span>
    </p>
    <div class="gift-headline">
      <h2 class="gift-name">{{.DisplayName}}</h2>
      {{- with .AmountKobo}}<p class="amount {{if gt (len (formatNaira .)) (len "₦9,999,999")}}long{{end}}">{{formatNaira .}}</p>{{end}}
    </div>
    {{- if .Message}}<p class="gift-message">“{{.Message}}”</p>
    {{- else if eq .Method "bank_transfer"}}<p class="gift-note">By bank transfer</p>{{end}}
  </div>
  <form method="post" action="{{.Path}}/marks">
    <input type="hidden" name="giftIds" value="{{.ID}}">
    <input type="hidden" name="isRead" value="true">
    <button class="button tonal">{{inlineIcon "check"}}<span class="mark-label">Tap to mark read</span><span class="skip-label">Show the next gift</span></button>
  </form>
</li>
{{- end}}

{{define "rounds"}}
<ul class="rounds">
  {{- range $index, $round := .Rounds}}
  {{- $isNext := eq $index $.FindNextRoundIndex}}
  <li>
    <div class="round-text">
      <h3>{{.Title}}</h3>
      <p>{{if $isNext}}Next{{else if not .StartedAt}}Later{{else if .TotalKobo}}{{formatNaira .TotalKobo}}{{else if not .IsActive}}Finished{{end}}</p>
    </div>
    {{- if .IsActive}}
    <span class="chip">{{if not $.IsCalm}}{{inlineIcon "music"}}{{end}}{{template "activeLabel" $}}</span>
    {{- else if $.CanStartRound}}
    <form method="post" action="{{$.Path}}/rounds/{{.ID}}/start">
      {{- if .StartedAt}}<button class="button outline pill" aria-label="Resume {{.Title}}">Resume</button>
      {{- else}}<button class="button {{if not $isNext}}tonal{{end}}" aria-label="Start {{.Title}}">{{inlineIcon "play"}}Start</button>{{end}}
    </form>
    {{- end}}
  </li>
  {{- end}}
</ul>
{{- with .FindActiveRound}}
<form method="post" action="{{$.Path}}/rounds/{{.ID}}/end">
  <button class="button outline">End round{{if not $.IsCalm}}, nobody is dancing{{end}}</button>
</form>
{{- else}}
<p class="no-round">Gifts count outside rounds until you start one.</p>
{{- end}}
{{end}}
