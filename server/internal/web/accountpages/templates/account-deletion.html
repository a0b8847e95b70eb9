{{define "content"}}
<main class="page">
  <div class="stack">
    <header>{{template "wordmark"}}</header>
    {{- with .Data.Form}}
    {{- if and .IsDone (not $.Data.HadAccount)}}
    <h1 class="display-large">No account found</h1>
    <p class="notice warning" role="status">There is no Ariya account for {{.Contact}}, so nothing was deleted.</p>
    <a class="button outline" href="/account/delete">Try another number or email</a>
    {{- else if .IsDone}}
    <h1 class="display-large">Your account is deleted</h1>
    <p class="notice success" role="status">{{inlineIcon "check"}} There is no longer an Ariya account for {{.Contact}}.</p>
    {{- else}}
    <h1 class="display-large">Delete your account</h1>
    <p>This erases your name and contacts, and your events with their guest lists, photos and bank details. Open pledges to them can no longer be paid. It can’t be undone.</p>
    <p class="secondary">We keep payment amounts, without names, for our accounts. Hosts who invited you keep their own guest lists.</p>
    <form class="field" method="post">
      {{- template "verificationFields" .}}
      {{if .IsCodeSent}}<button class="button error">Delete my account</button>{{else}}<button class="button">Send code</button>{{end}}
    </form>
    {{- end}}
    {{- end}}
    {{- with .Data.SupportURL}}<p class="secondary">Need help? <a href="{{.}}">Contact support</a></p>{{end}}
  </div>
</main>
{{end}}
