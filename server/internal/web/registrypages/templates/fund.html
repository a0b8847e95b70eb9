{{define "styles"}}{{inlineStyle "giver"}}{{inlineStyle "order"}}{{inlineStyle "transfer"}}{{inlineStyle "registry"}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  {{template "giftFormHeader" .Registry}}
  <div class="stack fund-heading">
    <section class="fund-hero">
      {{template "fundProgress" .Fund}}
      {{- with .Fund.Description}}<p class="secondary">{{.}}</p>{{end}}
    </section>
  </div>
  {{- template "transferTab" .BuildTransferTab}}
  <form class="stack" method="post">
    {{template "checkoutFormState" .}}
    {{- if .Registry.IsOpen}}
    {{template "contributionAmount" .}}
    {{template "giverFields" .Giver}}
    {{template "payBar" "Contribute"}}
    {{- else}}{{template "registryClosed" .Registry.Restriction}}{{end}}
  </form>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}

{{define "contributionAmount"}}
<div class="field contribution-amount">
  <div class="contribution-presets" role="radiogroup" aria-label="Suggested amounts">
    {{- range .Registry.PresetsKobo}}{{$amount := formatNaira .}}
    <label><input class="visually-hidden" type="radio" name="preset" value="{{$amount}}" {{if eq $amount $.SelectedPreset}}checked{{end}}><span class="amount">{{$amount}}</span></label>
    {{- end}}
  </div>
  <label class="field-label" for="amount">Or enter an amount</label>
  <input class="input" id="amount" name="amount" value="{{.CustomAmount}}" inputmode="decimal" autocomplete="off"
    placeholder="{{formatNaira .Registry.MinKobo}} to {{formatNaira .Registry.MaxKobo}}"
    {{- if .Errors.amountKobo}} aria-invalid="true" aria-describedby="amount-error" autofocus{{end}}>
  {{- with .Errors.amountKobo}}<p class="field-error" id="amount-error" role="alert">{{.}}</p>{{end}}
</div>
<script type="module" src="{{buildAssetURL "fund.js"}}"></script>
{{end}}
