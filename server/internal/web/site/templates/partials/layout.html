<!doctype html>
<html lang="en-NG">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="theme-color" content="{{.Theme.Background}}">
  <title>{{.Title}}</title>
  <link rel="icon" href="{{buildAssetURL "app-icon.svg"}}">
  {{- if .PreviewDescription}}
  <meta name="description" content="{{.PreviewDescription}}">
  <meta property="og:type" content="website">
  <meta property="og:site_name" content="Ariya">
  <meta property="og:title" content="{{.Title}}">
  <meta property="og:description" content="{{.PreviewDescription}}">
  <meta property="og:url" content="{{.PublicURL}}{{.Path}}">
  <meta property="og:image" content="{{.PublicURL}}{{.Theme.BuildPreviewPath}}">
  <meta property="og:image:width" content="1200">
  <meta property="og:image:height" content="630">
  <meta name="twitter:card" content="summary_large_image">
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
