{{define "styles"}}{{inlineStyle "questions"}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">{{.Data.Event.GetDates.Format}}</p>
      <h1 class="display-large">{{.Title}}</h1>
    </div>
  </header>
  {{- with .Data.FindAttendanceRestriction}}
  <div class="stack">
    {{template "restrictionNotice" .}}
    <a class="button outline" href="{{$.Data.Details.Path}}">About this event</a>
  </div>
  {{- else with .Data}}
  <form class="stack" method="post">
    <p class="secondary">{{if .Event.RequireApproval}}The host approves each request. We’ll message you when they do.{{else}}You’ll get your pass straight away.{{end}}</p>
    <div class="field">
      <label class="field-label" for="name">Your name</label>
      <input class="input" id="name" name="name" value="{{.Name}}" autocomplete="name" autocapitalize="words" required>
    </div>
    {{template "questionFields" .QuestionFields}}
    <div class="field">{{template "verificationFields" .Form}}</div>
    <button class="button">{{if .Form.IsCodeSent}}Request to attend{{else}}Send code{{end}}</button>
  </form>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}
