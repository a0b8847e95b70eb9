/* No text is clipped: a card that outgrows its 66 mm makes its row taller. */
.sheet { display: grid; grid-template-columns: 1fr 1fr; grid-template-columns: repeat(auto-fill, minmax(min(85mm, 100%), 1fr)); max-width: 190mm; margin: 0 auto; }
.access-card { display: grid; grid-template: 6mm auto 1fr / minmax(0, 1fr) 38mm; align-items: center; min-height: 66mm; border: 0.2mm dashed var(--border-strong); break-inside: avoid; }
.card-band { grid-column: 1 / -1; align-self: stretch; background-position: center; background-size: 16mm; }
.card-event { grid-column: 1 / -1; margin: 0 4mm; padding: 1.5mm 0; border-bottom: 0.2mm solid var(--border-button); font-size: 10.5pt; }
.card-event.long { font-size: 8.5pt; }
.card-event .display-small { color: var(--theme-base); font-size: 1em; }
.card-event .caption { font-size: 0.75em; line-height: 1.25; white-space: pre-line; }
.card-guest { display: grid; gap: 1mm; padding: 1mm 0 1mm 4mm; font-size: 17pt; line-height: 1.15; }
.card-guest.long { font-size: 11.5pt; }
.card-guest .caption { font-size: 9pt; }
.card-table { color: var(--theme-base); }

@media screen {
  /* A part has up to 125 sheets, so only the visible ones are laid out. */
  .sheet { padding: 0 12px 12px; content-visibility: auto; contain-intrinsic-height: auto 264mm; }
}
@media print {
  .sheet { grid-template-columns: 1fr 1fr; }
  .sheet + .sheet { break-before: page; }
}
