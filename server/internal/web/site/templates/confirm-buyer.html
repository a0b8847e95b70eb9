{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "confirm-buyer"}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <header class="order-header">
    <a href="" aria-label="Back to your order">{{inlineIcon "chevron-left"}}</a>
    <h1>Confirm it’s you <span class="caption">Step {{if .IsCodeSent}}2{{else}}1{{end}} of 2</span></h1>
  </header>
  <form class="stack" method="post">
    {{template "orderFields" .OrderFields}}
    <input type="hidden" name="verifiesBuyer" value="on">
    {{- if .IsCodeSent}}{{template "codeStep" .}}{{else}}{{template "contactStep" .}}{{end}}
  </form>
  {{- if .IsCodeSent}}
  <form class="restart" method="post">
    {{template "orderFields" .OrderFields}}
    <button class="text-link">No code? Send again, or use email</button>
  </form>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}

{{define "orderFields"}}
{{- range $name, $values := .}}{{range $values}}<input type="hidden" name="{{$name}}" value="{{.}}">{{end}}{{end}}
{{- end}}

{{define "contactStep"}}
<div class="step-summary">
  <span class="step-icon">{{inlineIcon "lock"}}</span>
  <h2 class="display-small">One quick check</h2>
  <p class="secondary">Lots of people on your network are ordering this. We’ve kept what you typed, and you’ll pay next.</p>
</div>
<div class="field">{{template "verificationFields" .VerificationForm}}</div>
<button class="button">Send code</button>
{{end}}

{{define "codeStep"}}
<input type="hidden" name="contact" value="{{.Contact}}">
<div class="step-summary">
  <span class="step-icon">{{inlineIcon "smartphone"}}</span>
  <h2 class="display-small">Enter your code</h2>
  <p class="secondary">Sent to <b>{{.Contact}}</b>. It expires in 10 minutes.</p>
</div>
<div class="field">
  <label class="field-label" for="code">6-digit code</label>
  <input class="input code-input" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" maxlength="6" required autofocus
    {{- if .Error}} aria-invalid="true" aria-describedby="code-error"{{end}}>
  {{- with .Error}}<p class="field-error" id="code-error" role="alert">{{.}}</p>{{end}}
</div>
<button class="button">Continue to payment</button>
{{end}}
