@page {
  margin: 12mm 13mm 14mm;
  @bottom-right { color: var(--text-secondary); font: 8pt Inter, sans-serif; content: 'Page ' counter(page) ' of ' counter(pages); }
}

.account { max-width: 184mm; margin: 0 auto; font-size: 9.5pt; }
.account .wordmark { float: right; margin-left: 4mm; }
.account .kicker { color: var(--text-brand); font-size: inherit; }
.band { height: 5mm; margin-top: 3mm; background: var(--theme-base) var(--theme-band) left top / 20mm; }
h1.display-small { margin: 1mm 0; font-size: 22pt; }
h2 { margin-top: 5mm; font-size: 11.5pt; break-after: avoid; }
.note, dt, small { color: var(--text-secondary); }
p.note { margin-top: 1mm; font-size: 8.5pt; }
footer.note { margin-top: 6mm; font-size: 8.5pt; }
small { display: block; font-size: 8pt; }

dd { font-size: 15pt; font-weight: 700; white-space: nowrap; }
.headline { display: grid; grid-template-columns: repeat(auto-fit, minmax(55mm, 1fr)); gap: 3mm; margin-top: 5mm; }
.headline div { padding: 2.5mm 4mm; border: 0.3mm solid var(--border-button); border-radius: 3mm; }
.attendance { display: grid; grid-template-columns: repeat(auto-fit, minmax(28mm, 1fr)); gap: 2mm; margin-top: 1mm; }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(70mm, 1fr)); column-gap: 8mm; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.3mm 0; border-bottom: 0.2mm solid var(--border-button); font-weight: inherit; text-align: left; vertical-align: top; }
td, th + th { padding-left: 4mm; font-variant-numeric: tabular-nums; text-align: right; white-space: nowrap; }
thead th { border-color: var(--border-strong); color: var(--text-secondary); font-size: 8.5pt; }
.subtotal, .total { font-weight: 700; }
.total { border-top: 0.5mm solid var(--text-primary); break-before: avoid; }
.total > * { border-bottom: 0; }

@media screen {
  .account { max-width: 194mm; padding: 0 5mm 24px; }
  .wide-table { overflow-x: auto; }
  .wide-table th:first-child { position: sticky; left: 0; min-width: 30mm; background: var(--surface); background-clip: padding-box; }
}
