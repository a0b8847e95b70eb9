@page { size: A4; margin: 8mm; }
body { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.toolbar { display: flex; align-items: center; justify-content: space-between; max-width: 194mm; margin: 0 auto; padding: 20px; }
.toolbar > * + * { margin-left: 16px; }
.toolbar .button { flex: none; width: auto; }
.sheet { display: flex; flex-wrap: wrap; justify-content: center; max-width: 194mm; margin: 0 auto; }
.table-card { display: flex; flex-direction: column; align-items: center; justify-content: space-between; width: 96mm; height: 139mm; padding: 21mm 5mm 5mm; overflow: hidden; border: 1px dashed var(--border-strong); background: #fff; background: linear-gradient(transparent 16mm, #fff 16mm), var(--theme-band) left top / 48mm repeat-x; text-align: center; break-inside: avoid; }
.table-card h2 { display: -webkit-box; overflow: hidden; color: var(--theme-dark); -webkit-box-orient: vertical; -webkit-line-clamp: 2; }
.code { display: flex; align-items: center; }
.code > * + * { margin-left: 3mm; }
.code .qr-code { width: 58mm; }
.code .note { box-shadow: none; font-size: 9mm; transform: rotate(-14deg); }
.code .note:last-child { transform: rotate(14deg); }
.call-to-action { font-size: 2rem; }
.short-url { margin: 1mm 0; font-weight: 700; }
.with-account { padding: 19mm 5mm 3mm; }
.with-account h2 { flex: none; font-size: 1.25rem; }
.with-account .code .qr-code { width: 42mm; }
.with-account .call-to-action { font-size: 1.375rem; }
.with-account .short-url { margin: 0; font-size: 0.875rem; }
.with-account .short-url + .caption { display: none; }
.account { width: 100%; padding: 2mm; border-radius: 4mm; background: var(--primary-subtle); font-size: 0.8125rem; }
.account .amount { font-size: 2rem; line-height: 1.15; }
.account .caption { font-size: 0.625rem; }
@media print { .toolbar { display: none; } }
