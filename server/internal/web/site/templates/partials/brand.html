{{/* coverArt takes a theme and fills the enclosing .cover element. */}}
{{define "coverArt"}}
  {{- if .PhotoPath}}<img class="cover-art" src="{{.PhotoPath}}?size=small" srcset="{{.PhotoPath}}?size=medium 2x" alt="">{{else}}<div class="cover-art pattern"></div>{{end -}}
{{end}}

{{/* flyer takes a theme with a photo, and shows it whole. The link opens it in the browser's own viewer. */}}
{{define "flyer"}}
<a class="flyer" href="{{.PhotoPath}}">
  <img src="{{.PhotoPath}}?size=small" srcset="{{.PhotoPath}}?size=medium 2x" width="{{.FlyerSize.X}}" height="{{.FlyerSize.Y}}" alt="Enlarge the flyer">
</a>
{{end}}

{{define "wordmark"}}<span class="wordmark"><img src="{{buildAssetURL "app-icon.svg"}}" alt="" width="24" height="24">Ariya</span>{{end}}
