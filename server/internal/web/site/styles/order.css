html { scroll-padding-bottom: 112px; }
.page > .cover { min-height: 232px; border-radius: 0 0 24px 24px; }
.order-header { display: grid; grid-template-columns: 44px minmax(0, 1fr) 44px; align-items: center; gap: 8px; padding: 52px 20px 0; background: var(--surface); background: linear-gradient(transparent 40px, var(--surface) 40px), var(--theme-band) center top / 120px; }
.order-header a { display: flex; align-items: center; justify-content: center; height: 44px; border: 1px solid var(--border-button); border-radius: 50%; color: inherit; }
.order-header h1 { font-size: 1.125rem; text-align: center; }
.section-title { margin-top: 4px; font-size: 1.125rem; letter-spacing: -0.02em; }
h1 > .caption, h2 > .caption { display: block; font-weight: 400; letter-spacing: 0; }
.text-link { align-self: center; padding: 12px 20px; font-size: 0.9375rem; text-decoration: none; }
.optional-field summary { padding: 12px 0; color: var(--text-brand); font-size: 0.875rem; font-weight: 600; line-height: 20px; cursor: pointer; }
.optional-field:not([open]) { margin-bottom: -12px; }
.stack > .optional-field { margin-top: -4px; }
.pay-bar { position: sticky; bottom: 0; display: grid; gap: 8px; margin: 0 -20px -12px; padding: 8px 20px 12px; background: var(--surface); text-align: center; }
