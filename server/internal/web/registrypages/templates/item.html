{{define "styles"}}{{inlineStyle "giver"}}{{inlineStyle "order"}}{{inlineStyle "registry"}}{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  {{template "giftFormHeader" .Registry}}
  <form class="stack" method="post" novalidate>
    {{template "checkoutFormState" .}}
    <article class="card item">{{template "itemSummary" .Item}}</article>
    {{- if not .Registry.IsOpen}}{{template "registryClosed" .Registry.Restriction}}
    {{- else if not .QuantityOptions}}<p class="notice success">This has been gifted. Choose something else from the list.</p>
    {{- else}}{{template "purchaseFields" .}}
    {{- end}}
  </form>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}

{{define "purchaseFields"}}
{{- $hasChoice := gt (len .QuantityOptions) 1}}
<input type="hidden" name="priceKobo" value="{{.Item.PriceKobo}}">
<p class="secondary">The host receives the money and buys it.</p>
{{- if $hasChoice}}
<div class="field">
  <label class="field-label" for="quantity">Quantity</label>
  <select class="input" id="quantity" name="quantity">
    {{- range .QuantityOptions}}
    <option value="{{.Quantity}}" {{if eq .Quantity $.Quantity}}selected{{end}}>{{.Quantity}} for {{formatNaira .TotalKobo}}</option>
    {{- end}}
  </select>
  {{- with .Errors.quantity}}<p class="field-error" role="alert">{{.}}</p>{{end}}
</div>
{{- end}}
{{template "giverFields" .Giver}}
{{template "inputField" .EmailField}}
{{template "companyField" .CompanyField}}
{{- if $hasChoice}}{{template "payBar" "Buy this gift"}}{{else}}{{template "payBar" (print "Pay " (formatNaira .Item.PriceKobo))}}{{end}}
{{end}}
