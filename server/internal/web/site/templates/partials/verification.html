{{/* verificationFields takes a VerificationForm. */}}
{{define "verificationFields"}}
{{- if .IsCodeSent}}
<input type="hidden" name="contact" value="{{.Contact}}">
<label class="field-label" for="code">The code sent to {{.Contact}}</label>
<input class="input" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
{{- with .Error}}<p class="notice error" role="alert">{{.}}</p>{{end}}
<p class="caption">No code? <a href="">Start again</a>. If an SMS doesn’t arrive, use your email address.</p>
{{- else}}
<label class="field-label" for="contact">Your phone number or email address</label>
<input class="input" id="contact" name="contact" value="{{.Contact}}" autocomplete="username" autocapitalize="none" required>
{{- with .Error}}<p class="notice error" role="alert">{{.}}</p>{{end}}
<p class="caption">We’ll send a 6-digit code to confirm it’s you.</p>
{{- end}}
{{end}}
