/* A whole font loads only for a letter outside its core subset, which dev/subset-fonts.sh cuts. */
@font-face { font-family: Inter; font-weight: 400 500; font-display: swap; src: url('/static/fonts/Inter-Regular.woff2'); unicode-range: U+A1-B6, U+B8-BF, U+C2-C7, U+CA-CB, U+CE-D0, U+D4-D6, U+D8, U+DB-DF, U+E2-E7, U+EA-EB, U+EE-F0, U+F4-F8, U+FB-142, U+145-180, U+182-189, U+18B-197, U+19A-1B2, U+1B5-1DD, U+254, U+25B, U+302-303, U+30C, U+329, U+1E46-1E47; }
@font-face { font-family: Inter; font-weight: 600 700; font-display: swap; src: url('/static/fonts/Inter-Bold.woff2'); unicode-range: U+A1-B6, U+B8-BF, U+C2-C7, U+CA-CB, U+CE-D0, U+D4-D6, U+D8, U+DB-DF, U+E2-E7, U+EA-EB, U+EE-F0, U+F4-F8, U+FB-142, U+145-180, U+182-189, U+18B-197, U+19A-1B2, U+1B5-1DD, U+254, U+25B, U+302-303, U+30C, U+329, U+1E46-1E47; }
@font-face { font-family: Playfair; font-weight: 800; font-display: swap; src: url('/static/fonts/Playfair-ExtraBold.woff2'); unicode-range: U+A1-B6, U+B8-BF, U+C2-C7, U+CA-CB, U+CE-D0, U+D4-D6, U+D8, U+DB-DF, U+E2-E7, U+EA-EB, U+EE-F0, U+F4-F8, U+FB-142, U+145-180, U+182-189, U+18B-197, U+19A-1B2, U+1B5-1DD, U+254, U+25B, U+302-303, U+30C, U+329, U+1E46-1E47; }
@font-face { font-family: Inter; font-weight: 400 500; font-display: swap; src: url('/static/fonts/Inter-Regular-core.woff2'); unicode-range: U+20-7E, U+A0, U+B7, U+C0-C1, U+C8-C9, U+CC-CD, U+D1-D3, U+D7, U+D9-DA, U+E0-E1, U+E8-E9, U+EC-ED, U+F1-F3, U+F9-FA, U+143-144, U+181, U+18A, U+198-199, U+1B3-1B4, U+1F8-1F9, U+253, U+257, U+2BC, U+300-301, U+304, U+307, U+323, U+1E3E-1E3F, U+1E44-1E45, U+1E62-1E63, U+1EB8-1EB9, U+1ECA-1ECD, U+1EE4-1EE5, U+2013-2014, U+2018-2019, U+201C-201D, U+2022, U+2026, U+20A6, U+2212; }
@font-face { font-family: Inter; font-weight: 600 700; font-display: swap; src: url('/static/fonts/Inter-Bold-core.woff2'); unicode-range: U+20-7E, U+A0, U+B7, U+C0-C1, U+C8-C9, U+CC-CD, U+D1-D3, U+D7, U+D9-DA, U+E0-E1, U+E8-E9, U+EC-ED, U+F1-F3, U+F9-FA, U+143-144, U+181, U+18A, U+198-199, U+1B3-1B4, U+1F8-1F9, U+253, U+257, U+2BC, U+300-301, U+304, U+307, U+323, U+1E3E-1E3F, U+1E44-1E45, U+1E62-1E63, U+1EB8-1EB9, U+1ECA-1ECD, U+1EE4-1EE5, U+2013-2014, U+2018-2019, U+201C-201D, U+2022, U+2026, U+20A6, U+2212; }
@font-face { font-family: Playfair; font-weight: 800; font-display: swap; src: url('/static/fonts/Playfair-ExtraBold-core.woff2'); unicode-range: U+20-7E, U+A0, U+B7, U+C0-C1, U+C8-C9, U+CC-CD, U+D1-D3, U+D7, U+D9-DA, U+E0-E1, U+E8-E9, U+EC-ED, U+F1-F3, U+F9-FA, U+143-144, U+181, U+18A, U+198-199, U+1B3-1B4, U+1F8-1F9, U+253, U+257, U+2BC, U+300-301, U+304, U+307, U+323, U+1E3E-1E3F, U+1E44-1E45, U+1E62-1E63, U+1EB8-1EB9, U+1ECA-1ECD, U+1EE4-1EE5, U+2013-2014, U+2018-2019, U+201C-201D, U+2022, U+2026, U+20A6, U+2212; }

* { box-sizing: border-box; margin: 0; }
[hidden] { display: none !important; }
:focus-visible { outline: 2px solid var(--text-brand); outline-offset: 2px; }
body { background: var(--surface); color: var(--text-primary); font: 1rem/1.375 Inter, system-ui, sans-serif; overflow-wrap: anywhere; }
a { color: var(--text-brand); font-weight: 600; }
button, input, select, textarea { color: inherit; font: inherit; }

.page { display: flex; flex-direction: column; max-width: 30rem; min-height: 100vh; margin: 0 auto; }
.page-footer { margin-top: auto; padding: 20px; text-align: center; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; padding: 20px; }
.state { display: grid; justify-items: center; gap: 8px; margin-top: auto; padding: 32px 20px; text-align: center; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 20px; }
.visually-hidden { position: absolute; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%); }

.display-small, .display-large, .wordmark { font-family: Playfair, Georgia, serif; font-variant-numeric: lining-nums; font-weight: 800; line-height: 1.24; }
.display-small { font-size: 1.5rem; }
.display-large { font-size: 2.125rem; }
.amount { font-variant-numeric: tabular-nums; font-weight: 700; }
.kicker { color: var(--accent); font-size: 0.875rem; font-weight: 600; }
.secondary, .caption { color: var(--text-secondary); font-size: 0.875rem; }
.caption { font-size: 0.75rem; }
.wordmark { display: inline-flex; align-items: center; font-size: 1.25rem; }
.wordmark img { margin-right: 0.35em; border-radius: 24%; }
.icon { flex: none; width: 1.25em; height: 1.25em; vertical-align: -0.25em; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.qr-code { display: block; width: 100%; }

.cover { position: relative; display: flex; flex-direction: column; justify-content: flex-end; min-height: 200px; overflow: hidden; background: var(--theme-background); color: #fff; }
.cover-art { position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: cover; }
.pattern { background: var(--theme-base) var(--theme-pattern) center top / 240px; }
.cover-text { position: relative; padding: 72px 20px 16px; background: rgba(0, 0, 0, 0.7); background: linear-gradient(transparent, var(--theme-background) 80px); text-align: center; }
.flyer { display: inline-block; max-width: 100%; vertical-align: top; cursor: zoom-in; }
.flyer img { display: block; max-width: 100%; height: auto; border-radius: 12px; background: var(--theme-dark); box-shadow: 0 4px 14px rgba(0, 0, 0, 0.27); }

.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 52px; padding: 8px 16px; border: 1px solid transparent; border-radius: 16px; background: var(--primary); color: var(--text-primary); font-weight: 600; text-align: center; text-decoration: none; cursor: pointer; transition: transform 0.1s; }
.button > .icon { margin-right: 8px; }
.button:active { transform: scale(0.97); }
.button:disabled { background: var(--border); color: var(--text-secondary); cursor: default; }
.button.outline { border-color: var(--border-button); background: none; color: inherit; }

.field { display: grid; gap: 8px; }
.field-label { font-size: 0.875rem; font-weight: 600; }
.field-error { color: var(--error); font-size: 0.875rem; }
.input { width: 100%; min-height: 52px; padding: 14px 16px; border: 1px solid var(--border-strong); border-radius: 16px; background: var(--surface); color: var(--text-primary); }
select.input { padding-right: 36px; background: var(--surface); background: linear-gradient(45deg, transparent 50%, currentColor 50%) right 19px center / 5px 5px no-repeat, linear-gradient(135deg, currentColor 50%, transparent 50%) right 14px center / 5px 5px no-repeat var(--surface); -webkit-appearance: none; appearance: none; }
.input:focus { outline: 2px solid var(--text-brand); outline-offset: -1px; }
.input[aria-invalid='true'] { border-color: var(--error); }

.chip { display: inline-flex; align-items: center; padding: 4px 10px; border-radius: 999px; font-size: 0.75rem; font-weight: 600; white-space: nowrap; }
.chip > .icon { margin-right: 4px; }
.notice { padding: 12px 16px; border-radius: 16px; font-size: 0.875rem; }
.notice b { display: block; }
.sent-payment .button { min-height: 44px; margin-top: 8px; }
.sent-payment .button.outline { border-color: currentColor; }
.sent-payment .resume-link { display: block; margin-bottom: -12px; color: inherit; font-weight: 600; line-height: 44px; text-align: center; }
.neutral { background: var(--surface-muted); color: var(--text-primary); }
.success { background: var(--success-subtle); color: var(--success); }
.warning { background: var(--warning-subtle); color: var(--warning); }
.error { background: var(--error-subtle); color: var(--error); }

/* A page on the event's dark theme sets this class on its body. */
.themed { background: var(--theme-background); color: #fff; }
.themed .secondary, .themed .caption, .cover .secondary { color: var(--text-on-dark-secondary); }
.themed a:not([class]), .themed .text-link { color: var(--accent); }
.themed .card { border-color: var(--border-on-dark); }
.themed .button.outline { border-color: var(--border-button-on-dark); }
.themed :focus-visible { outline-color: var(--accent); }

/* Opera Mini has no grid, and does not restyle a label when its radio is checked. */
@supports not (display: grid) {
  .stack > * + *, .state > * + * { margin-top: 16px; }
  .field > * { display: block; margin-bottom: 8px; }
  input.visually-hidden { position: static; width: auto; height: auto; }
}
