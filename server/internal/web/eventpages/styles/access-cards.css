@page { size: A4; margin: 10mm; }
body { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.toolbar { display: grid; gap: 12px; max-width: 30rem; margin: 0 auto; padding: 24px 20px; text-align: center; }
.sheet { display: grid; grid-template-columns: repeat(auto-fill, minmax(85mm, 1fr)); grid-template-columns: repeat(auto-fill, minmax(min(85mm, 100%), 1fr)); grid-auto-rows: 66mm; max-width: 190mm; margin: 0 auto; }
.access-card { display: grid; grid-template: 8mm 40mm 1fr / minmax(0, 1fr) 40mm; overflow: hidden; border: 0.2mm dashed var(--border-strong); }
.card-band { grid-column: 1 / -1; background-position: center; background-size: 16mm; }
.card-event { align-self: center; padding-left: 5mm; }
.card-event p, .card-guest b { display: -webkit-box; overflow: hidden; -webkit-box-orient: vertical; -webkit-line-clamp: 3; }
.card-event .display-small { margin-bottom: 1mm; color: var(--theme-base); font-size: 14pt; }
.card-guest { display: grid; grid-column: 1 / -1; align-content: center; margin: 0 5mm; border-top: 0.2mm solid var(--border-button); font-size: 10pt; line-height: 1.25; }
.card-guest b { -webkit-line-clamp: 2; }

@media screen {
  /* A part has up to 125 sheets, so only the visible ones are laid out. */
  .sheet { padding: 0 12px 12px; content-visibility: auto; contain-intrinsic-height: auto 264mm; }
}
@media print {
  .toolbar { display: none; }
  .sheet { grid-template-columns: 1fr 1fr; }
  .sheet + .sheet { break-before: page; }
}
