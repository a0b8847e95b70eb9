.tier { position: relative; display: grid; gap: 2px; padding: 12px 16px 14px 26%; padding: 12px 16px 14px calc(21% + 16px); overflow: hidden; border: 1px solid var(--border); border-radius: 20px; box-shadow: 0 2px 8px rgba(36, 21, 12, 0.05); }
.tier::before { content: ''; position: absolute; top: 0; bottom: 0; left: 0; width: 21%; border-right: 2px dashed var(--surface); background: url('/static/patterns/aso-oke-stripe-9C1C47.png') center top / 128px; }
.tier:nth-of-type(3n + 2)::before { background-image: url('/static/patterns/adire-rings-3434A8.png'); }
.tier:nth-of-type(3n)::before { background-image: url('/static/patterns/gele-fan-87591A.png'); }
.tier-heading, .refunded-pass { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
.tier-heading h2 { margin-right: 4px; font-size: 1rem; font-weight: 600; }
.tier-price { font-size: 1.5rem; }
.tier-price s { display: inline-block; font-weight: 400; }
.tier-sessions { margin-top: 6px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 0.875rem; }
.tier-sessions span { display: inline-block; }
.tier-note { margin-top: 2px; color: var(--text-brand); font-size: 0.75rem; font-weight: 600; }
.tier-form { display: grid; grid-template-columns: 4.75rem 1fr; gap: 8px; margin-top: 10px; }
.tier-form > * { min-height: 44px; padding-top: 8px; padding-bottom: 8px; }
.tier-form .button { padding: 8px; }
.chip.closed { background: var(--border); color: var(--text-secondary); }

.code-row, .applied-code { display: flex; align-items: center; }
.code-row .input { min-width: 0; text-transform: uppercase; }
.code-row .button { flex: none; width: auto; margin-left: 8px; padding: 8px 20px; }
.applied-code p { flex: 1; margin: 0 4px 0 12px; }
.applied-code a { flex: none; margin: -12px -16px -12px 0; padding: 0 16px 0 8px; color: inherit; line-height: 44px; }
.code-link { justify-self: start; margin: -12px 0; font-size: 0.875rem; line-height: 44px; text-decoration: none; }
.saved-code { margin: 4px 0; padding: 12px 20px; border: 2px dashed var(--primary); border-radius: 16px; background: var(--primary-subtle); font-size: 1.25rem; font-weight: 700; letter-spacing: 0.04em; }

.order-lines { padding: 0 16px; border-radius: 20px; background: var(--primary-subtle); font-size: 0.875rem; }
.order-lines div { display: flex; align-items: center; justify-content: space-between; padding: 14px 0; }
.order-lines div > * + * { margin-left: 16px; }
.order-lines div + div { border-top: 1px solid var(--primary-muted); }
.order-lines dt { flex: none; color: var(--text-secondary); }
.order-lines dd { font-weight: 600; text-align: right; }
.order-lines .code-name { flex: 0 1 auto; }
.order-lines .saving { flex: none; color: var(--success); }
.order-lines .amount { font-size: 1.25rem; }

.order-headline { padding: 12px 0 4px; text-align: center; }
.order-pass { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.pass-links { display: flex; flex-wrap: wrap; margin: -4px -4px 8px; }
.pass-links .button { flex: auto; width: auto; margin: 4px; }
.refunded-pass p { width: 100%; margin-top: 4px; }

.attendee { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; }
.transferred-badge { display: flex; align-items: center; justify-content: center; width: 80px; height: 80px; margin: 0 auto 12px; border-radius: 50%; font-size: 1.75rem; }
