{{define "styles"}}{{inlineStyle "tickets"}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <div class="state">
    {{- if .Restriction}}{{template "restrictionNotice" .Restriction}}
    {{- else if .Code}}
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">Your code is saved</h1>
    <p class="saved-code">{{.Code}}</p>
    <p class="secondary">This event is by invitation. Open your invitation link and choose Tickets. If it opens in another browser, open this link there too.</p>
    {{- else}}
    <img src="{{buildAssetURL "illustration-error.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">This code no longer works</h1>
    <p class="secondary">It has expired or is used up. Ask your host for another.</p>
    {{- end}}
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
