.print-title { display: none; }
.receipt-lines { margin-top: 6px; padding-top: 6px; border-top: 2px dashed var(--border-button); }
.receipt .receipt-lines dt { flex: 1; color: var(--text-primary); }
.receipt-lines dd { flex: none; font-variant-numeric: tabular-nums; }
.receipt-lines .caption { display: block; }
.receipt-total { border-top: 1px solid var(--border-button); font-size: 1rem; font-weight: 700; }

/* Without a page margin, a browser has no room to print the URL, which is the payer's secret. */
@page { size: A4; margin: 0; }

@media print {
  .cover, .outcome, .button, .notice.neutral, .permanent-link { display: none; }
  .page { display: block; max-width: none; min-height: 0; padding: 20mm; }
  .print-title { display: block; text-align: center; }
  .receipt { padding: 0; background: none; font-size: 1rem; }
  .receipt dl div { page-break-inside: avoid; }
  .notice { border: 1px solid; background: none; color: var(--text-primary); }
}
