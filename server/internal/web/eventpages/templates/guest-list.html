{{define "styles"}}{{inlineStyle "print"}}{{inlineStyle "guest-list"}}{{end}}
{{define "head"}}<script src="{{buildAssetURL "print.js"}}" defer></script>{{end}}

{{define "content"}}
{{with $page := .Data}}
<header class="toolbar">
  <h1 class="display-small">Guests by {{.Order}}</h1>
  <p class="secondary">Print on A4, or save as a PDF for your printer. This link works for 15 minutes.</p>
  <button class="button" id="print-button" hidden>{{inlineIcon "printer"}}Print or save as PDF</button>
</header>
<main class="guest-list">
  <header>
    <h2 class="display-small">{{.Event.Title}}</h2>
    <p class="secondary">{{range .ListFilters}}{{.}} · {{end}}{{.DescribeTotals}} · As of {{formatDateTime .PrintedAt}}</p>
  </header>
  {{- range .Sections}}
  <table{{if .Heading}} class="captioned"{{end}}>
    {{if .Heading}}<caption><b>{{.Heading}}</b> <span class="caption">{{.Summary}}</span></caption>{{end}}
    <thead>
      <tr>
        <th class="tick-column">In</th>
        <th>Name</th>
        <th class="number-column">Admits</th>
        {{if eq $page.Order "name"}}<th class="label-column">Table</th>{{end}}
        <th class="number-column">Phone ends</th>
      </tr>
    </thead>
    <tbody>
      {{- range .Guests}}
      <tr>
        <td><span class="tick-box">{{if .CheckedInAt}}{{inlineIcon "check"}}<span class="visually-hidden">Checked in</span>{{end}}</span></td>
        <td><b><bdi>{{.Name}}</bdi></b><span class="caption">{{with .GroupName}} · {{.}}{{end}}{{if eq .Rsvp "invited"}} · No reply{{end}}</span></td>
        <td>{{.GetPassSize}}</td>
        {{if eq $page.Order "name"}}<td><b>{{.TableLabel}}</b></td>{{end}}
        <td>{{.GetPhoneSuffix}}</td>
      </tr>
      {{- end}}
    </tbody>
  </table>
  {{- else}}
  <p class="state">Nobody is on this list. It has the guests who have accepted or haven’t replied.</p>
  {{- end}}
</main>
{{end}}
{{end}}
