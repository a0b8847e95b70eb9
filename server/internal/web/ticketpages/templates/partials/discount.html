{{/* discountForm takes a discountForm. */}}
{{define "discountForm"}}
{{- if .Applied}}
<div class="notice success applied-code" role="status">
  {{inlineIcon "check"}}
  <p><b>{{.Applied.Code}} applied</b>{{.DescribeTerms}}</p>
  <a href="{{.SalesPath}}?discountCode=" aria-label="Remove code">Remove</a>
</div>
{{- else}}
<form class="field" action="{{.SalesPath}}">
  <label class="field-label" for="discountCode">Have a code?</label>
  <input type="hidden" name="isTyped" value="on">
  <div class="code-row">
    <input class="input" id="discountCode" name="discountCode" value="{{.Input}}" maxlength="100" autocomplete="off" autocapitalize="characters" spellcheck="false" required
      {{- if .Error}} aria-invalid="true" aria-describedby="discountCode-error" autofocus{{end}}>
    <button class="button outline">Apply</button>
  </div>
  {{- with .Error}}<p class="field-error" id="discountCode-error" role="alert">{{.}}</p>{{end}}
</form>
{{- end}}
{{end}}
