{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">A host has asked for your help</p>
      <h1 class="display-small">{{.Title}}</h1>
    </div>
  </header>
  <div class="stack">
    <p>Install the app, and sign in with the phone number or email address that received this link. The event will be on your Home screen.</p>
    {{template "appLinks" .}}
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
