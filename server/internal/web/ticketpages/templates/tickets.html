{{define "styles"}}{{inlineStyle "order"}}{{inlineStyle "tickets"}}{{end}}

{{define "content"}}
<main class="page">
  <header class="cover">
    {{template "coverArt" .Theme}}
    <div class="cover-text">
      <p class="kicker">Get tickets</p>
      <h1 class="display-large">{{.Data.Event.Title}}</h1>
      <p class="secondary">{{.Data.GetDates.Format}}{{with .Data.DescribeVenue}} · {{.}}{{end}}</p>
    </div>
  </header>
  {{- if or .Data.Tiers .Data.Restriction}}{{template "tiers" .Data}}{{else}}
  <div class="state">
    <img src="{{buildAssetURL "illustration-gifts.svg"}}" alt="" width="260" height="200">
    <h2 class="display-small">No tickets on sale</h2>
    <p class="secondary">The host isn’t selling tickets for this event.</p>
  </div>
  <div class="stack">{{template "discountForm" .Data.Discount}}</div>
  {{- end}}
  <a class="text-link" href="{{.Data.EventPath}}">About this event</a>
  <footer class="page-footer">{{template "wordmark"}}</footer>
</main>
{{end}}

{{define "tiers"}}
<div class="stack">
  {{- if .Restriction}}{{template "restrictionNotice" .Restriction}}
  {{- else if .NeedsApproval}}
  <p class="notice warning"><strong>The host approves guests first.</strong> <a href="/e/{{.Event.ID}}/request">Ask to attend</a>. Once you’re approved, you can get your ticket.</p>
  {{- end}}
  {{- $hasCode := or .Discount.Applied .Discount.Error}}
  {{- if and $hasCode (not .Restriction)}}{{template "discountForm" .Discount}}{{end}}
  {{- range .Tiers}}
  <section class="tier" aria-label="{{.Name}}">
    <div class="tier-heading"><h2>{{.Name}}</h2>{{template "tierStatus" .Status}}</div>
    <p class="amount tier-price">{{template "price" .PayableKobo}}
      {{- if lt .PayableKobo .PriceKobo}} <s class="secondary"><span class="visually-hidden">instead of </span>{{formatNaira .PriceKobo}}</s>{{end}}</p>
    {{- if .IsUnlocked}}<p class="tier-note">Unlocked by your code</p>{{end}}
    {{- with .Description}}<p class="secondary">{{.}}</p>{{end}}
    {{- with .SubEvents}}
    <div class="tier-sessions">
      <p class="caption">Admits to</p>
      {{- range .}}<p><b>{{.Title}}</b> <span class="secondary">{{formatDateTime .StartAt}}</span></p>{{else}}<p><b>No session yet</b></p>{{end}}
    </div>
    {{- end}}
    {{template "tierAvailability" .}}
    {{- if and .QuantityOptions (not $.NeedsApproval)}}
      <form class="tier-form" action="{{$.SalesPath}}/{{.ID}}">
        <select class="input" name="quantity" aria-label="Quantity">{{range .QuantityOptions}}<option>{{.Quantity}}</option>{{end}}</select>
        {{- with .DiscountToken}}<input type="hidden" name="discountCode" value="{{.}}">{{end}}
        <button class="button">Continue</button>
      </form>
    {{- end}}
  </section>
  {{- end}}
  {{- if not (or $hasCode .Restriction)}}{{template "discountForm" .Discount}}{{end}}
</div>
{{end}}

{{define "tierStatus"}}
  {{- if eq . "on_sale"}}<span class="chip success">On sale</span>
  {{- else if eq . "reserved"}}<span class="chip warning">All in checkout</span>
  {{- else if eq . "scheduled"}}<span class="chip warning">Upcoming</span>
  {{- else if eq . "sold_out"}}<span class="chip closed">Sold out</span>
  {{- else}}<span class="chip closed">Sales ended</span>
  {{- end}}
{{- end}}

{{define "tierAvailability"}}
  {{- if and (eq .Status "scheduled") .SalesStart}}<p class="tier-note">Sales start {{formatDateTime .SalesStart}}</p>
  {{- else if eq .Status "reserved"}}<p class="tier-note">The last tickets are in open checkouts. If you started one in this browser, you can continue.</p>
  {{- else if and (eq .Status "on_sale") (le .AvailableCount 10)}}<p class="tier-note">Only {{.AvailableCount}} left</p>
  {{- end}}
{{- end}}
