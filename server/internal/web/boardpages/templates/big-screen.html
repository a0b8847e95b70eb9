{{define "styles"}}{{inlineStyle "big-screen"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "head"}}
  <script defer src="{{buildAssetURL "big-screen-notes.js"}}"></script>
  <script defer src="{{buildAssetURL "big-screen-view.js"}}"></script>
  <script defer src="{{buildAssetURL "big-screen.js"}}"></script>
  <noscript><meta http-equiv="refresh" content="10"></noscript>
{{end}}

{{define "content"}}
{{- $themeColor := .Theme.Base}}
{{- with .Data}}
<div class="band"></div>
<main class="canvas" data-stream-path="{{.StreamPath}}" data-theme-color="{{$themeColor}}">
  <div class="sparkles" aria-hidden="true"><i></i><i></i><i></i><i></i><i></i><i></i><i></i></div>
  <header class="canvas-header">
    <h1 id="title" class="display">{{.Settings.Title}}</h1>
    {{template "wordmark"}}
  </header>

  <section id="open-panel" class="qr-panel" {{if not .Settings.IsGiftingOpen}}hidden{{end}}>
    <h2 id="qr-heading" class="display">Scan to {{if .Fund}}give{{else}}spray{{end}}</h2>
    <div id="qr-code" data-target="{{.Settings.GiftURL}}">{{renderQRCode .Settings.GiftURL "QR code"}}</div>
    <p class="short-url"><span id="short-host">{{.GiftURL.Host}}</span><span id="short-path">/s/{{.Settings.PublicSlug}}{{if .Fund}}/gifts{{end}}</span></p>
    <p class="pill">{{inlineIcon "smartphone"}}No app needed</p>
  </section>
  <section id="closed-panel" class="qr-panel" {{if .Settings.IsGiftingOpen}}hidden{{end}}>
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" loading="lazy">
    <h2 class="display">Gifting is closed</h2>
    <p id="closed-reason">{{with .Settings.Restriction}}{{.Reason}}{{end}}</p>
  </section>

  <section class="gifts" aria-label="Gifts">
    <div class="summary">
      {{- if .Fund}}
      <p id="total-caption">{{.Fund.Title}}</p>
      <p id="total" class="amount">{{with .Fund.RaisedKobo}}{{formatNaira .}}{{else}}{{.Fund.Percentage}}%{{end}}</p>
      {{- else}}
      <p id="total-caption">Sprays so far</p>
      <p id="total" class="amount">{{with .TotalKobo}}{{formatNaira .}}{{else}}{{formatCount .GiftCount}}{{end}}</p>
      {{- end}}
      <div id="fund" {{if not .Fund}}hidden{{end}}>
        <progress id="fund-progress" aria-label="Progress towards the goal" max="100" value="{{with .Fund}}{{.Percentage}}{{end}}"></progress>
        <p id="fund-goal">{{with .Fund}}{{with .GoalKobo}}of {{formatNaira .}}{{end}}{{end}}</p>
      </div>
    </div>
    <div id="first-gift-prompt" class="latest-card" {{if .Gifts}}hidden{{end}}>
      {{template "cardNotes"}}
      <p class="display">No gifts yet</p>
      <p id="first-gift-hint" class="card-message" {{if not .Settings.IsGiftingOpen}}hidden{{end}}>Scan the code and be the first</p>
    </div>
    <div id="latest-gift" class="latest-card" {{if not .Gifts}}hidden{{end}}>
      {{template "cardNotes"}}
      <p id="latest-name">{{.LatestGift.DisplayName}}</p>
      <p id="latest-amount" class="amount">{{with .LatestGift.AmountKobo}}{{formatNaira .}}{{end}}</p>
      <p id="latest-message" class="card-message">{{with .LatestGift.Message}}“{{.}}”{{end}}</p>
      <p id="other-gifts"></p>
    </div>
    <ul id="feed" aria-label="Latest gifts">
      {{- range .FeedRows}}
      <li class="{{if .Anonymous}}anonymous{{end}}" {{if not .DisplayName}}hidden{{end}}>
        {{inlineIcon "sparkles"}}{{inlineIcon "venetian-mask"}}
        <span class="name">{{.DisplayName}}</span><span class="amount">{{with .AmountKobo}}{{formatNaira .}}{{end}}</span>
      </li>
      {{- end}}
    </ul>
  </section>

  <section id="leaderboard-panel" {{if .Settings.HideLeaderboard}}hidden{{end}}>
    <h2 id="leaderboard-heading" class="display">{{inlineIcon "crown"}}Top sprayers</h2>
    <ol id="leaderboard" aria-labelledby="leaderboard-heading">
      {{- range .LeaderboardRows}}
      <li aria-hidden="{{not .DisplayName}}"><span class="name">{{.DisplayName}}</span><span class="amount">{{with .TotalKobo}}{{formatNaira .}}{{end}}</span></li>
      {{- end}}
    </ol>
  </section>

  <div id="falling-notes" aria-hidden="true"></div>
  <template id="note-images">
    <img data-min-kobo="500000" src="{{buildAssetURL "note-5000.svg"}}" alt="">
    <img data-min-kobo="100000" src="{{buildAssetURL "note-1000.svg"}}" alt="">
    <img data-min-kobo="50000" src="{{buildAssetURL "note-500.svg"}}" alt="">
    <img data-min-kobo="0" src="{{buildAssetURL "note-200.svg"}}" alt="">
  </template>
  <p id="connection-status" class="corner-label" role="status" hidden>{{inlineIcon "wifi-off"}}Reconnecting…</p>
  <button id="full-screen" class="corner-label" hidden>{{inlineIcon "maximize"}}Full screen</button>
</main>
{{- end}}
{{end}}

{{define "cardNotes"}}
<div class="card-notes">
  <img src="{{buildAssetURL "note-200.svg"}}" alt="">
  <img src="{{buildAssetURL "note-5000.svg"}}" alt="">
  <img src="{{buildAssetURL "note-200.svg"}}" alt="">
  <img src="{{buildAssetURL "note-1000.svg"}}" alt="">
  <img src="{{buildAssetURL "note-1000.svg"}}" alt="">
</div>
{{end}}
