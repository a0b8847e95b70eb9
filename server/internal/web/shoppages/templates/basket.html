{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "shop"}}{{inlineStyle "basket"}}{{end}}
{{define "head"}}<script type="module" src="{{buildAssetURL "shop.js"}}"></script>{{end}}

{{define "content"}}
<main class="page">
  <div class="cover">{{template "coverArt" .Theme}}</div>
  {{- with .Data}}
  <form class="stack basket" method="post" novalidate>
    {{- /* The Enter key presses the form's first button, which must not be a stepper. */}}
    <button class="visually-hidden" tabindex="-1" aria-hidden="true"></button>
    <header class="basket-header">
      <div><h1 class="display-small">Your basket</h1><p class="caption">{{.Event.Title}}</p></div>
      <a href="{{.ShopPath}}?selection={{.Selection.Encode}}" aria-label="Keep shopping">{{inlineIcon "x"}}</a>
    </header>
    {{- if .AcceptsBuyer}}{{template "checkoutFormState" .}}{{else}}{{template "shopNotice" .}}{{end}}
    <input type="hidden" name="selection" value="{{.Selection.Encode}}">
    <input type="hidden" name="prices" value="{{.EncodePrices}}">
    <ul class="items">{{range .Rows}}{{template "basketRow" .}}{{end}}</ul>
    <p class="basket-total"><b>Total</b><span class="amount" data-total>{{formatNaira .TotalKobo}}</span></p>
    {{- range .BuyerFields}}{{template "inputField" .}}{{end}}
    {{- template "companyField" .CompanyField}}
    {{- if .AcceptsBuyer}}
    {{- if .MinPartKobo}}{{template "paymentChoice" .}}{{else}}{{template "basketPayBar" .}}{{end}}
    {{- end}}
  </form>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "basketRow"}}
<li data-variant-id="{{.EncodeVariantID}}" data-quantity="{{.Quantity}}" data-max-quantity="{{.Variant.MaxOrderQuantity}}" data-price-kobo="{{.Variant.PriceKobo}}">
  <div class="item">
    {{template "productPhoto" .Product.ImageURL}}
    <p>
      <b>{{or .Product.Name "An item you chose"}}</b>
      <span class="secondary">{{with .Variant.Name}}{{.}} · {{end}}{{with .ComputeTotalKobo}}<span data-line-total>{{formatNaira .}}</span>{{end}}</span>
    </p>
    {{- if .Variant.MaxOrderQuantity}}
    <div class="stepper">
      <button name="change" value="{{.EncodeChange -1}}" aria-label="Remove one {{.FormatName}}">{{inlineIcon "minus"}}</button>
      <b aria-live="polite">{{.Quantity}}</b>
      <button name="change" value="{{.EncodeChange 1}}" aria-label="Add one {{.FormatName}}"{{if ge .Quantity .Variant.MaxOrderQuantity}} disabled{{end}}>{{inlineIcon "plus"}}</button>
    </div>
    {{- else}}
    <button class="button outline" name="change" value="{{.EncodeChange 0}}" aria-label="Remove {{.FormatName}}">Remove</button>
    {{- end}}
  </div>
  {{- with .Error}}<p class="notice error" role="alert">{{.}}</p>{{end}}
</li>
{{end}}

{{define "paymentChoice"}}
<div class="payment-choice" data-min-percent="{{.Settings.MinPaymentPercent}}">
  <input class="visually-hidden" type="radio" name="payment" value="full" id="pay-full"{{if not .PaysPart}} checked{{end}}><label class="segment" for="pay-full"><span>Pay in full</span></label>
  <input class="visually-hidden" type="radio" name="payment" value="part" id="pay-part"{{if .PaysPart}} checked{{end}}><label class="segment" for="pay-part"><span>Pay part now</span></label>
  <div class="field">
    {{template "partAmountInput" .PartAmount}}
    <p class="caption">At least <span id="part-minimum">{{formatNaira .MinPartKobo}}</span>. Pay <span id="part-remainder">the rest</span> before you collect.</p>
  </div>
  {{template "basketPayBar" .}}
</div>
{{end}}

{{define "basketPayBar"}}
<div class="pay-bar">
  <p class="caption">{{inlineIcon "lock"}} Secure payment with Paystack</p>
  <button class="button"><span>Pay <span class="full-label" data-total>{{formatNaira .TotalKobo}}</span>{{if .MinPartKobo}}<span class="part-label">part now</span>{{end}}</span></button>
</div>
{{end}}
