{{/* questionFields takes a []QuestionField, and needs the "questions" style. */}}
{{define "questionFields"}}
{{- range .}}{{$field := .}}
{{- if eq .Kind "choice"}}
<fieldset class="question">
  <legend class="field-label">{{template "questionPrompt" .}}</legend>
  {{- range .Choices}}
  <label class="choice"><input class="visually-hidden" type="radio" name="{{$field.Name}}" value="{{.}}"{{if eq . $field.Value}} checked{{end}}{{if $field.IsRequired}} required{{end}}{{if $field.Error}} autofocus{{end}}><span>{{inlineIcon "check"}}{{.}}</span></label>
  {{- end}}
  {{- template "questionError" .}}
</fieldset>
{{- else}}
<div class="question">
  <label class="field-label" for="{{.Name}}">{{template "questionPrompt" .}}</label>
  <input class="input" id="{{.Name}}" name="{{.Name}}" value="{{.Value}}" maxlength="200" autocomplete="off"{{if .IsRequired}} required{{end}}{{if .Error}} aria-invalid="true" autofocus{{end}}>
  {{- template "questionError" .}}
</div>
{{- end}}
{{- end}}
{{end}}

{{define "questionPrompt"}}{{.Prompt}}{{if not .IsRequired}} <span class="secondary">(optional)</span>{{end}}{{end}}
{{define "questionError"}}{{with .Error}}<p class="notice error" role="alert">{{.}}</p>{{end}}{{end}}
