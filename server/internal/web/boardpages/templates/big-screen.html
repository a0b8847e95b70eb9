{{define "styles"}}{{inlineStyle "big-screen"}}{{end}}
{{define "bodyClass"}}themed {{if eq .Data.Settings.GiftStyle "calm"}}calm{{end}}{{end}}

{{define "head"}}
  <script defer src="{{buildAssetURL "big-screen-notes.js"}}"></script>
  <script defer src="{{buildAssetURL "big-screen-text.js"}}"></script>
  <script defer src="{{buildAssetURL "big-screen-view.js"}}"></script>
  <script defer src="{{buildAssetURL "big-screen.js"}}"></script>
  <noscript><meta http-equiv="refresh" content="10"></noscript>
{{end}}

{{define "content"}}
{{- with .Data}}
{{- $isCalm := eq .Settings.GiftStyle "calm"}}
<div class="backdrop"></div>
<main class="canvas {{if .Round}}has-round{{end}} {{if .Fund}}has-fund{{end}} {{if .HasBreakdown}}has-breakdown{{end}} {{if .Settings.TransferAccount}}has-account{{end}} {{if .Settings.HideLeaderboard}}no-leaderboard{{end}}"
  data-stream-path="{{.StreamPath}}" data-theme-color="{{.Settings.ThemeColor}}" data-cover-pattern="{{.Settings.CoverPattern}}">
  <header class="canvas-header">
    <h1 id="title" class="display">{{.Settings.Title}}</h1>
    {{template "wordmark"}}
  </header>

  <section id="open-panel" class="panel qr-panel" {{if not .Settings.IsGiftingOpen}}hidden{{end}}>
    <h2 id="qr-heading" class="display">Scan to {{if or .Fund $isCalm}}give{{else}}spray{{end}}</h2>
    <div id="qr-code" data-target="{{.Settings.GiftURL}}">{{renderQRCode .Settings.GiftURL "QR code"}}</div>
    <p class="short-url"><span id="short-host" class="line">{{.GiftURL.Host}}</span><span id="short-path" class="line">/s/{{.Settings.PublicSlug}}{{if .Fund}}/gifts{{end}}</span></p>
    <p class="pill">{{inlineIcon "smartphone"}}No app needed</p>
  </section>
  <section id="closed-panel" class="panel qr-panel" {{if .Settings.IsGiftingOpen}}hidden{{end}}>
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" loading="lazy">
    <h2 class="display">Gifting is closed</h2>
    <p id="closed-reason">{{with .Settings.Restriction}}{{.Reason}}{{end}}</p>
  </section>

  <section id="summary" class="panel" aria-label="Total" {{if or .Round .Fund}}hidden{{end}}>
    <p id="total-caption" class="label">Gifts so far</p>
    <p id="total" class="amount line">{{template "total" .}}</p>
  </section>
  <section id="round" class="panel" aria-label="Round" {{if not .Round}}hidden{{end}}>
    <p class="round-kicker">{{template "styleIcon" "music"}}<span id="round-kicker">Now {{if $isCalm}}giving{{else}}dancing{{end}}</span></p>
    <h2 id="round-title" class="display">{{with .Round}}{{.Title}}{{end}}</h2>
    <div><p class="label">This round</p><p id="round-total" class="amount line">{{with .Round}}{{template "total" .}}{{end}}</p></div>
    <div class="event-total"><p class="label">Event total</p><p id="event-total" class="amount line">{{if .Round}}{{template "total" .}}{{end}}</p></div>
  </section>
  {{template "fund" .}}

  <section class="gifts" aria-label="Gifts">
    <div id="first-gift-prompt" class="panel latest-card" {{if .Gifts}}hidden{{end}}>
      <div class="card-heading has-notes">{{template "cardNotes"}}<p class="display">No gifts yet</p></div>
      <p id="first-gift-hint" class="card-message" {{if not .Settings.IsGiftingOpen}}hidden{{end}}>Scan the code and be the first</p>
    </div>
    <div id="latest-gift" class="panel latest-card" {{if not .Gifts}}hidden{{end}}>
      <div id="latest-content">
        <p id="latest-caption">{{if $isCalm}}Latest gift{{end}}</p>
        <div id="latest-heading" class="card-heading">
          {{template "cardNotes"}}
          <p id="latest-name">{{.LatestGift.DisplayName}}</p>
          <p id="latest-amount" class="amount line">{{with .LatestGift.AmountKobo}}{{formatNaira .}}{{end}}</p>
        </div>
        <p id="latest-message" class="card-message">{{with .LatestGift.Message}}“{{.}}”{{end}}</p>
        <p id="other-gifts"></p>
      </div>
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
  {{template "account" .Settings.TransferAccount}}

  <section id="leaderboard-panel" class="panel" {{if .Settings.HideLeaderboard}}hidden{{end}}>
    <h2 class="display">{{template "styleIcon" "crown"}}<span id="leaderboard-heading">Top {{if $isCalm}}givers{{else}}sprayers{{end}}</span><span class="label">through Ariya</span></h2>
    <div class="leaderboard-rows">
      <ol id="leaderboard" aria-labelledby="leaderboard-heading">
        {{- range .LeaderboardRows}}
        <li aria-hidden="{{not .DisplayName}}"><p><span class="name"><span class="honorific"></span><b>{{.DisplayName}}</b></span><span class="amount">{{with .TotalKobo}}{{formatNaira .}}{{end}}</span></p></li>
        {{- end}}
      </ol>
    </div>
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

{{/* total takes the board or its round. */}}
{{define "total"}}{{with .TotalKobo}}{{formatNaira .}}{{else}}{{formatCount .GiftCount}}{{end}}{{end}}

{{/* styleIcon takes the name of the festive icon. The stylesheet shows one of the two. */}}
{{define "styleIcon"}}<span class="style-icon">{{inlineIcon .}}{{inlineIcon "hand-heart"}}</span>{{end}}

{{define "fund"}}
{{- $breakdown := and .HasBreakdown .Fund}}
<section id="fund" class="panel" aria-label="Fund" {{if not .Fund}}hidden{{end}}>
  <p id="fund-caption" class="label">Received so far</p>
  <p id="fund-title" class="label">{{with .Fund}}{{.Title}}{{end}}</p>
  <p id="fund-total" class="amount line">{{with .Fund}}{{with or .ReceivedKobo .RaisedKobo}}{{formatNaira .}}{{else}}{{.Percentage}}%{{end}}{{end}}</p>
  <p id="fund-goal" class="amount line">{{with .Fund}}{{with .GoalKobo}}of {{formatNaira .}}{{end}}{{end}}</p>
  <div class="fund-bars">
    <progress id="pledged-bar" aria-hidden="true" {{with $breakdown}}max="{{.GoalKobo}}" value="{{$.SumReceivedAndPledged}}"{{end}}></progress>
    <progress id="fund-progress" aria-label="Progress towards the goal" max="100" value="{{with .Fund}}{{.Percentage}}{{end}}"></progress>
    <progress id="paid-bar" aria-hidden="true" {{with $breakdown}}max="{{.GoalKobo}}" value="{{.RaisedKobo}}"{{end}}></progress>
  </div>
  <dl id="fund-breakdown">
    <div><dt class="label">Paid through Ariya</dt><dd id="paid-amount" class="amount line">{{with $breakdown}}{{formatNaira .RaisedKobo}}{{end}}</dd></div>
    <div><dt class="label">Given directly</dt><dd id="direct-amount" class="amount line">{{with $breakdown}}{{formatNaira .DirectKobo}}{{end}}</dd></div>
    <div><dt class="label">Still pledged</dt><dd id="pledged-amount" class="amount line">{{with $breakdown}}{{formatNaira .PledgedKobo}}{{end}}</dd></div>
  </dl>
</section>
{{end}}

{{define "account"}}
<section id="account" class="panel" aria-label="Bank transfer" {{if not .}}hidden{{end}}>
  <div>
    {{inlineIcon "landmark"}}
    <p class="account-bank">Or transfer to <b id="bank-name">{{with .}}{{.BankName}}{{end}}</b></p>
    <p id="account-name">{{with .}}{{.AccountName}}{{end}}</p>
  </div>
  <div>
    <p id="account-number" class="amount">{{with .}}{{formatAccountNumber .AccountNumber}}{{end}}</p>
    <p id="account-notice">{{with .}}Your name {{if .ShowsSenderName}}appears on this screen{{else}}stays hidden{{end}}{{end}}</p>
  </div>
</section>
{{end}}

{{define "cardNotes"}}<img src="{{buildAssetURL "note-200.svg"}}" alt=""><img src="{{buildAssetURL "note-1000.svg"}}" alt="">{{end}}
