.guest-list { max-width: 190mm; margin: 0 auto; font-size: 10pt; }
.guest-list > header { padding-bottom: 3mm; border-bottom: 0.6mm solid var(--theme-base); }
.guest-list h2 { color: var(--theme-base); }
table { width: 100%; margin-top: 4mm; border-collapse: collapse; table-layout: fixed; }
caption { padding: 1.5mm 2mm; background: var(--surface-muted); font-size: 12pt; text-align: left; }
caption .caption { margin-left: 2mm; }
th, td { padding: 1.2mm 1mm; border-bottom: 0.2mm solid var(--border-button); text-align: left; }
thead th { color: var(--text-secondary); font-size: 8pt; }
tr, .captioned { break-inside: avoid; }
.tick-column { width: 7mm; }
.number-column { width: 14mm; }
.label-column { width: 20%; }
.tick-box { display: grid; place-items: center; width: 4.5mm; height: 4.5mm; border: 0.3mm solid var(--text-secondary); border-radius: 1mm; font-size: 8pt; }

@media screen {
  .guest-list { padding: 0 12px 24px; }
}
