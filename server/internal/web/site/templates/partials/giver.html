{{/* giverFields takes a GiverForm. Its page inlines the "giver" style. */}}
{{define "giverFields"}}
<div class="field">
  <label class="field-label" for="display-name">Name on the board</label>
  <input class="input" id="display-name" name="displayName" value="{{.DisplayName}}" placeholder="{{if .IsKnownToHost}}A guest{{else}}Anonymous{{end}}" autocomplete="name" autocapitalize="words"
    {{- if .Errors.displayName}} aria-invalid="true" aria-describedby="display-name-error" autofocus{{end}}>
  {{- with .Errors.displayName}}<p class="field-error" id="display-name-error" role="alert">{{.}}</p>{{end}}
</div>
<label class="anonymous-row">
  {{inlineIcon "venetian-mask"}}
  {{- if .IsKnownToHost}}
  <span><span class="field-label">Keep my name off the board</span> <span class="caption">Only your host sees your name and message</span></span>
  {{- else}}
  <span><span class="field-label">Give anonymously</span> <span class="caption">You won’t appear on the leaderboard</span></span>
  {{- end}}
  <input class="switch" id="anonymous" type="checkbox" role="switch" name="anonymous" {{if .IsAnonymous}}checked{{end}}>
</label>
<div class="field">
  <div class="message-labels">
    <label for="message"><span class="field-label">Message</span> <span class="secondary">(optional)</span></label>
    <span class="caption" id="message-counter">Up to 140 characters</span>
  </div>
  <textarea class="input" id="message" name="message" rows="2" placeholder="Say something kind"
    {{- if .Errors.message}} aria-invalid="true" aria-describedby="message-error" autofocus{{end}}>{{.Message}}</textarea>
  {{- with .Errors.message}}<p class="field-error" id="message-error" role="alert">{{.}}</p>{{end}}
  <p class="caption">Gifts appear on the celebration board and leaderboard.</p>
</div>
<script type="module" src="{{buildAssetURL "giver.js"}}"></script>
{{end}}
