<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>Ariya outbox</title>
  <style>
    body { max-width: 44rem; margin: 0 auto; padding: 24px; background: #f8f4f0; color: #24150c; font: 15px/1.5 system-ui, sans-serif; }
    article { margin: 12px 0; padding: 16px; border-radius: 16px; background: #fff; overflow-wrap: anywhere; }
    header { display: flex; gap: 8px; color: #6b5e55; }
    header b { color: #a84300; text-transform: uppercase; }
    time { margin-left: auto; }
    p { margin: 8px 0; white-space: pre-line; }
    a { display: block; color: #a84300; }
    iframe { width: 100%; height: 640px; border: 0; }
  </style>
</head>
<body>
  <h1>Outbox</h1>
  <p>The newest SMS, emails and pushes. Nothing here leaves this computer.</p>
  {{range .}}
  <article>
    <header><b>{{.Channel}}</b>{{.Recipient}}<time>{{formatTime .SentAt}}</time></header>
    {{with .Subject}}<p><b>{{.}}</b></p>{{end}}
    <p>{{.Body}}</p>
    {{range .Links}}<a href="{{.}}">{{.}}</a>{{end}}
    {{if .HTML}}<details><summary>HTML part</summary><iframe title="HTML part" sandbox loading="lazy" srcdoc="{{inlineImages .}}"></iframe></details>{{end}}
  </article>
  {{else}}
  <article>Nothing has been sent since the server started.</article>
  {{end}}
</body>
</html>
