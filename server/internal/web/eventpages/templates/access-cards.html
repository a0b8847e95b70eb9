{{define "styles"}}{{inlineStyle "print"}}{{inlineStyle "access-cards"}}{{end}}
{{define "head"}}<script src="{{buildAssetURL "print.js"}}" defer></script>{{end}}

{{define "content"}}
{{with .Data}}
<header class="toolbar">
  <h1 class="display-small">{{formatCount .CardCount}} access {{if eq .CardCount 1}}card{{else}}cards{{end}}</h1>
  <p class="secondary">
    {{if gt .PartCount 1}}Part {{.PartNumber}} of {{.PartCount}}.{{end}}
    Print on A4, or save as a PDF for your printer. This link works for 15 minutes.
  </p>
  <button class="button" id="print-button" hidden>{{inlineIcon "printer"}}Print or save as PDF</button>
  {{with .GetNextPartNumber}}<a class="button outline" href="?part={{.}}" target="_blank">Open part {{.}}</a>{{end}}
</header>
<main>
  {{- range .Sheets}}
  <div class="sheet">
    {{- range .}}
    <article class="access-card">
      <div class="card-band pattern"></div>
      <div class="card-event{{if .HasLongEventText}} long{{end}}">
        <p class="display-small">{{.Title}}</p>
        <p class="caption">{{.DescribeEvent}}</p>
      </div>
      <div class="card-guest{{if .HasLongGuestText}} long{{end}}">
        <b><bdi>{{.Name}}</bdi></b>
        {{with .DescribeTable}}<b class="card-table">{{.}}</b>{{end}}
        <span class="caption">Admits {{.PartySize}}{{with .TierName}} · {{.}}{{end}}</span>
      </div>
      {{renderQRCode .Code (printf "QR pass for %s" .Name)}}
    </article>
    {{- end}}
  </div>
  {{- end}}
</main>
{{end}}
{{end}}
