{{define "content"}}
<main class="page">
  <div class="stack">
    <header>{{template "wordmark"}}</header>
    {{- with .Data}}
    {{- if eq .Step "done"}}
    <h1 class="display-large">Your account is deleted</h1>
    <p class="notice success" role="status">{{inlineIcon "check"}} There is no longer an Ariya account for {{.Contact}}.</p>
    {{- else}}
    <h1 class="display-large">Delete your account</h1>
    <p>This erases your name and contacts, and your events with their guest lists, photos and bank details. It can’t be undone.</p>
    <p class="secondary">We keep payment amounts, without names, for our accounts. Hosts who invited you keep their own guest lists.</p>
    {{- if eq .Step "contact"}}
    <form class="field" method="post" action="/account/delete">
      <label class="field-label" for="contact">Your phone number or email address</label>
      <input class="input" id="contact" name="contact" value="{{.Contact}}" autocomplete="username" autocapitalize="none" required>
      {{- with .Error}}<p class="field-error" role="alert">{{.}}</p>{{end}}
      <p class="caption">We’ll send a 6-digit code to confirm it’s you.</p>
      <button class="button">Send code</button>
    </form>
    {{- else}}
    <form class="field" method="post" action="/account/delete/confirm">
      <input type="hidden" name="contact" value="{{.Contact}}">
      <label class="field-label" for="code">The code sent to {{.Contact}}</label>
      <input class="input" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
      {{- with .Error}}<p class="field-error" role="alert">{{.}}</p>{{end}}
      <button class="button error">Delete my account</button>
      <a class="button outline" href="/account/delete">Start again</a>
    </form>
    {{- end}}
    {{- end}}
    {{- with .SupportURL}}<p class="secondary">Need help? <a href="{{.}}">Contact support</a></p>{{end}}
    {{- end}}
  </div>
</main>
{{end}}
