{{define "styles"}}{{inlineStyle "giver"}}{{inlineStyle "order"}}{{inlineStyle "transfer"}}{{inlineStyle "fund"}}{{inlineStyle "registry"}}{{end}}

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
    {{template "amountField" .Amount}}
    {{template "giverFields" .Giver}}
    {{template "payBar" "Contribute"}}
    {{- else}}{{template "registryClosed" .Registry.Restriction}}{{end}}
  </form>
  {{- if eq .Registry.GiftStyle "calm"}}{{template "sprayLink" .Registry}}{{end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
