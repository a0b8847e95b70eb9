{{/* coverArt takes a theme and fills the enclosing .cover element. */}}
{{define "coverArt"}}
  {{- if .PhotoPath}}<img class="cover-art" src="{{.PhotoPath}}" alt="">{{else}}<div class="cover-art pattern"></div>{{end -}}
{{end}}

{{define "wordmark"}}<span class="wordmark"><img src="{{buildAssetURL "app-icon.svg"}}" alt="" width="24" height="24">Ariya</span>{{end}}
