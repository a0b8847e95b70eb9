{{define "bodyClass"}}sign-in{{end}}
{{define "content"}}
<main class="sign-in-card">
  <div class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text"><p class="kicker">Ariya</p><h1 class="display-small">{{.Title}}</h1></div>
  </div>
  <form class="stack" method="post">
    {{- if .Data.IsCodeSent}}
    <div class="field">{{template "verificationFields" .Data}}</div>
    <button class="button">Sign in</button>
    {{- else}}
    <div class="field">
      <label class="field-label" for="contact">Your email address</label>
      <input class="input" id="contact" name="contact" type="email" value="{{.Data.Contact}}" autocomplete="email" required autofocus>
      {{- with .Data.Error}}<p class="notice error" role="alert">{{.}}</p>{{end}}
      <p class="caption">We’ll email you a 6-digit code. You stay signed in for an hour.</p>
    </div>
    <button class="button">Send code</button>
    {{- end}}
  </form>
</main>
{{end}}
