{{define "content"}}
<main class="page">
  <div class="state">
    <img src="{{buildAssetURL "illustration-error.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">{{.Title}}</h1>
    <p class="secondary">{{.Data.Message}}</p>
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
