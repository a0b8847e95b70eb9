{{/* appLinks takes the view. Its last button opens the page's own path in the app. */}}
{{define "appLinks"}}
{{- with .Data.StoreURLs}}
{{- with .PlayStore}}<a class="button" href="{{.}}">{{inlineIcon "download"}}Get it on Google Play</a>{{end}}
{{- with .AppStore}}<a class="button" href="{{.}}">{{inlineIcon "download"}}Get it on the App Store</a>{{end}}
{{- if not (or .PlayStore .AppStore)}}<p class="notice neutral">Search for Ariya in Google Play or the App Store.</p>{{end}}
{{- end}}
<a class="button outline" href="ariya:/{{.Path}}">{{inlineIcon "smartphone"}}I have the app: open it</a>
{{end}}
