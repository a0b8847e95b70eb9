{{/* attendeeFields takes an attendeeForm for each ticket. */}}
{{define "attendeeFields"}}
{{- if gt (len .) 1}}<h2 class="section-title">Names on the passes <span class="caption">A pass without a name gets yours.</span></h2>{{end}}
{{- range .}}
<div{{if .QuestionFields}} class="card stack" role="group" aria-label="{{.NameField.Label}}"{{end}}>
  <div class="attendee">
    {{template "inputField" .NameField}}
    {{- with .ContactField}}
    <details class="optional-field"{{if or .Value .Error}} open{{end}}><summary>Send this pass to them</summary>{{template "inputField" .}}</details>
    {{- end}}
  </div>
  {{- with .QuestionFields}}{{template "questionFields" .}}{{end}}
</div>
{{- end}}
{{end}}
