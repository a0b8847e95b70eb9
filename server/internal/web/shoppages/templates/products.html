{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "shop"}}{{inlineStyle "products"}}{{end}}
{{define "head"}}{{if .Data.Cards}}<script type="module" src="{{buildAssetURL "shop.js"}}"></script>{{end}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">{{.Data.GetName}}</p>
      <h1 class="display-small">{{.Data.Event.Title}}</h1>
      {{- if .Data.CanOrder}}{{with .Data.Settings.OrderDeadline}}<p class="secondary">Order by {{formatDateTime .}}</p>{{end}}{{end}}
    </div>
  </header>
  {{- with .Data}}
  <form class="stack products" method="post" action="{{.ShopPath}}/selection">
    {{- with .SentPayment}}{{template "sentPayment" .}}{{end}}
    {{- with .FormError}}<p class="notice error" role="alert">{{.}}</p>{{end}}
    {{- template "shopNotice" .}}
    {{- if and .Cards .AcceptsBuyer (not .CanOrder)}}
    <p class="notice neutral"><b>{{if .HasClosed}}Orders have closed{{else}}Nothing is left to order{{end}}</b>If you’d still like something, ask your host.</p>
    {{- end}}
    {{- range .OwnOrders}}
    <a class="own-order" href="{{.OrderURL}}">
      <span>Your order {{.Number}}<span class="secondary">{{if .OwedKobo}}{{formatNaira .OwedKobo}} left to pay{{else if .TotalKobo}}{{formatNaira .TotalKobo}}{{end}}</span></span>
      {{template "orderStatus" .Status}}{{inlineIcon "chevron-right"}}
    </a>
    {{- end}}
    {{- range .Cards}}{{template "product" .}}{{else}}
    <div class="state">
      <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="234" height="180">
      <h2 class="display-small">Nothing on sale</h2>
      <p class="secondary">The host isn’t selling anything for this event right now.</p>
    </div>
    {{- end}}
    {{- if .CanOrder}}
    {{template "shopTerms" .Settings}}
    <div class="pay-bar">
      <button class="button basket-button">{{inlineIcon "shopping-bag"}}<span id="basket-count" aria-live="polite">View basket</span><span id="basket-total"></span></button>
    </div>
    {{- end}}
  </form>
  <a class="text-link" href="{{.GetEventPath}}">About this event</a>
  {{- end}}
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "product"}}
<section class="product" aria-label="{{.Name}}">
  {{- if .ImageURL}}
  <a class="product-art" href="{{.ImageURL}}?size=large" target="_blank" rel="noopener" aria-label="Enlarge the photo of {{.Name}}">{{template "productPhoto" .ImageURL}}</a>
  {{- else}}<div class="product-art">{{template "productPhoto" .ImageURL}}</div>{{end}}
  <div class="product-body">
    <h2>{{.Name}}</h2>
    {{- with .Description}}<p class="caption">{{.}}</p>{{end}}
    {{- range .ListStockNotes}}<p class="product-note">{{.}}</p>{{end}}
    {{- if eq .Status "closed"}}<p class="product-note">Orders closed</p>{{else}}{{with .OrderDeadline}}<p class="product-note">Order by {{formatDateTime .}}</p>{{end}}{{end}}
    {{- if or .CollectionAddress .CollectionTimes}}<p class="caption">Collect{{with .CollectionAddress}} at {{.}}{{end}}{{with .CollectionTimes}}: {{.}}{{end}}</p>{{end}}
    {{- if (index .Rows 0).Name}}
    <div class="variant-chips">
      {{- range .Rows}}<button type="button"><span>{{if .IsSoldOut}}<s>{{.Name}}</s>{{else}}{{.Name}}{{end}}<b></b></span></button>{{end -}}
    </div>
    {{- end}}
    {{- range .Rows}}{{template "variant" .}}{{end}}
  </div>
</section>
{{end}}

{{define "variant"}}
<div class="variant">
  <p><span class="variant-name">{{.Name}}</span><span class="amount">{{formatNaira .PriceKobo}}</span></p>
  {{- if .QuantityOptions}}
  <div class="stepper">
    <button type="button" data-step="-1" aria-label="Remove one {{.Label}}">{{inlineIcon "minus"}}</button>
    <select class="input" name="{{.ID}}" data-price-kobo="{{.PriceKobo}}" aria-label="Quantity of {{.Label}}">
      <option>0</option>{{range .QuantityOptions}}<option{{if eq .Quantity $.SelectedQuantity}} selected{{end}}>{{.Quantity}}</option>{{end}}
    </select>
    <button type="button" data-step="1" aria-label="Add one {{.Label}}">{{inlineIcon "plus"}}<span>Add</span></button>
  </div>
  {{- else if .IsSoldOut}}<span class="chip neutral">Sold out</span>{{end}}
</div>
{{end}}

{{define "shopTerms"}}
{{- if or .CollectionAddress .CollectionTimes}}
<div class="collection-point neutral">
  {{inlineIcon "map-pin"}}
  <p><b>{{with .CollectionAddress}}Collect at {{.}}{{else}}Collection{{end}}</b><span class="secondary">{{.CollectionTimes}}</span></p>
</div>
{{- end}}
{{- if .AllowsPartPayment}}<p class="caption centered">You can pay {{.MinPaymentPercent}}% or more now, and the rest before you collect.</p>{{end}}
{{end}}
