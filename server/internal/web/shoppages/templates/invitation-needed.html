{{define "content"}}
<main class="page">
  <div class="state">
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">{{.Title}}</h1>
    <p class="secondary">This link doesn’t open a public shop. If you’re invited, open your invitation and tap Shop. If you don’t have one, ask your host.</p>
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
