<!doctype html>
<html lang="en-NG">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="{{.Theme.Background}}">
  <title>{{.Title}}</title>
  <link rel="icon" href="{{buildAssetURL "app-icon.svg"}}">
  {{- if .HasLinkPreview}}
  <meta property="og:site_name" content="Ariya">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:image" content="{{.PublicURL}}{{or .Theme.PhotoPath (.Theme.BuildPatternPath .Theme.Pattern)}}">
  {{- end}}
  <style nonce="{{.StyleNonce}}">
    {{inlineStyle "base"}}
    {{block "styles" .}}{{end}}
  </style>
  {{- block "head" .}}{{end}}
</head>
<body class="{{block "bodyClass" .}}{{end}}">
  {{- template "content" .}}
</body>
</html>
