{{define "content"}}
<main class="page">
  <div class="state">
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    <h1 class="display-small">{{.Title}}</h1>
    <p class="secondary">This shop is only for the event’s guests, or is no longer there. Find your own invitation link in your WhatsApp, SMS or email, and open the shop from that page.</p>
    <p class="secondary">Can’t find it? Ask your host to send it again, or to add your order for you.</p>
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
