{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    {{- with .Data.GateCode}}
    <div class="cover-text">
      <p class="kicker">You’re ushering at</p>
      <h1 class="display-small">{{.EventTitle}}</h1>
      <p class="secondary">{{.GateName}}{{with .CheckpointName}} · {{.}}{{end}}</p>
    </div>
    {{- end}}
  </header>
  <div class="stack">
    {{- if eq .Data.GateCode.Status "used"}}
    <p class="notice warning"><b>This gate code has been used</b>If that wasn’t you, get the app and ask the host for a new one.</p>
    {{- else if eq .Data.GateCode.Status "expired"}}
    <p class="notice warning"><b>This gate code has expired</b>Get the app, then ask the host for a new one.</p>
    {{- end}}
    <h2 class="display-small">Scan passes with the Ariya app</h2>
    {{- if eq .Data.GateCode.Status "open"}}
    <p>Install it, open this link again and type your name. You don’t need an account.</p>
    {{- end}}
    {{template "appLinks" .}}
    <p class="secondary">A gate code works once, for ten minutes.</p>
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
