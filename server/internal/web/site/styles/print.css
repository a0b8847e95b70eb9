@page { size: A4; margin: 10mm; }
body { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.toolbar { display: grid; gap: 12px; max-width: 30rem; margin: 0 auto; padding: 24px 20px; text-align: center; }

@media print {
  .toolbar { display: none; }
}
