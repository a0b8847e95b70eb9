{{define "styles"}}{{inlineStyle "note"}}{{inlineStyle "giver"}}{{inlineStyle "transfer"}}{{inlineStyle "spray"}}{{end}}
{{define "bodyClass"}}{{.Data.Event.GiftStyle}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker" id="kicker" {{if not .Data.IsOpen}}hidden{{end}}>You’re {{if eq .Data.Event.GiftStyle "calm"}}giving to{{else}}spraying{{end}}</p>
      <h1 class="display-large">{{.Data.Event.Title}}</h1>
    </div>
  </header>
  <p class="notice active-round" id="active-round" {{if not (and .Data.IsOpen .Data.RoundTitle)}}hidden{{end}}>
    {{if eq .Data.Event.GiftStyle "calm"}}Now giving{{else}}{{inlineIcon "music"}} Now dancing{{end}}: <b id="round-title">{{with .Data.RoundTitle}}{{.}}{{end}}</b>
  </p>
  {{- template "transferTab" .Data.BuildTransferTab}}
  {{- if or .Data.IsOpen .Data.Restriction.IsTemporary}}{{template "sprayForm" .Data}}{{end}}
  {{- template "giftingClosed" .Data}}
  {{- if .Data.HasRegistry}}
  <a class="card registry-link" href="/s/{{.Data.PublicSlug}}/gifts">
    {{inlineIcon "gift"}}
    <span>Funds &amp; Registry <span class="caption">Give towards something they chose</span></span>
    {{inlineIcon "chevron-right"}}
  </a>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "sprayForm"}}
<form class="stack" id="spray-form" method="post" action="/s/{{.PublicSlug}}" data-min-kobo="{{.MinKobo}}" data-max-kobo="{{.MaxKobo}}"
  data-status-path="/spray-pages/{{.PublicSlug}}" {{if not .IsOpen}}hidden{{end}}>
  {{template "checkoutFormState" .}}
  <div class="amounts" role="group" aria-label="Amount to {{if eq .Event.GiftStyle "calm"}}give{{else}}spray{{end}}">
    <div class="custom-amount">
      <input class="visually-hidden" id="custom-choice" type="radio" name="preset" value="" {{if not .SelectedPreset}}checked{{end}}>
      <label for="custom-choice">{{inlineIcon "pencil"}} Enter a custom amount</label>
      <input class="input amount selected-amount" name="amount" value="{{.CustomAmount}}" inputmode="decimal" autocomplete="off" placeholder="₦0"
        aria-label="Amount" aria-describedby="amount-error" {{if .Errors.amountKobo}}aria-invalid="true" autofocus{{end}}>
      <p class="field-error" id="amount-error" role="alert">{{.Errors.amountKobo}}</p>
      <p class="caption">{{formatNaira .MinKobo}} to {{formatNaira .MaxKobo}}</p>
    </div>
    {{- range $index, $preset := .Presets}}
    <div class="preset">
      <input class="visually-hidden" id="preset-{{$index}}" type="radio" name="preset" value="{{.Amount}}" {{if eq .Amount $.SelectedPreset}}checked{{end}}>
      <label class="amount" for="preset-{{$index}}">{{.Amount}}</label>
      <p class="amount selected-amount {{if gt (len .Amount) (len "₦50,000")}}long{{end}}" aria-hidden="true"><i class="note {{.NoteClass}}"></i>{{.Amount}}<i class="note {{.NoteClass}}"></i></p>
    </div>
    {{- end}}
  </div>
  {{template "giverFields" .Giver}}
  <div class="pay">
    <p class="caption">{{inlineIcon "lock"}} Secure payment with Paystack</p>
    <button class="button" id="pay-button">Pay</button>
  </div>
</form>
<script type="module" src="{{buildAssetURL "spray.js"}}"></script>
<script type="module" src="{{buildAssetURL "spray-status.js"}}"></script>
{{end}}

{{define "giftingClosed"}}
<div class="state" id="gifting-closed" role="status" {{if .IsOpen}}hidden{{end}}>
  <div class="note-fan" aria-hidden="true"><i class="note note-200"></i><i class="note note-5000"></i><i class="note note-1000"></i></div>
  <h2 class="display-small">Gifting is closed</h2>
  <p class="secondary" id="closed-reason">{{with .Restriction}}{{.Reason}}.{{end}}</p>
  {{- if or .IsOpen .Restriction.IsTemporary}}<a class="button outline" id="check-again" href="/s/{{.PublicSlug}}">Check again</a>{{end}}
</div>
{{end}}
