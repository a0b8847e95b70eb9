{{define "styles"}}{{inlineStyle "pass"}}{{inlineStyle "shop"}}{{inlineStyle "shop-order"}}{{end}}
{{define "bodyClass"}}themed{{end}}

{{define "content"}}{{with .Data}}
<main class="page">
  <div class="stack">
    <header class="centered">
      <h1 class="display-small">An order to collect</h1>
      <p class="secondary">{{.EventTitle}}</p>
    </header>
    {{- with .Restriction}}{{template "shopRestriction" .}}{{end}}
    {{- if and .Code (eq .Status "owing")}}<p class="notice warning"><b>This order isn’t fully paid</b>Ask the buyer to pay the balance before you go.</p>{{end}}
    <article class="pass">
      {{template "collectionCode" .}}
      {{- with .Items}}
      <div class="pass-stub">
        <ul class="items">
          {{- range .}}
          <li class="item">{{template "productPhoto" .ImageURL}}<p><b>{{.Quantity}} × {{.ProductName}}</b><span class="secondary">{{.VariantName}}</span></p></li>
          {{- end}}
        </ul>
      </div>
      {{- end}}
    </article>
    {{- if .Code}}{{template "collectionPoints" .}}{{template "saveCodeLink" .}}{{end}}
  </div>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}{{end}}
