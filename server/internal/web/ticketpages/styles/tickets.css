.tier { position: relative; display: grid; gap: 2px; padding: 12px 16px 14px 26%; padding: 12px 16px 14px calc(21% + 16px); overflow: hidden; border: 1px solid var(--border); border-radius: 20px; box-shadow: 0 2px 8px rgba(36, 21, 12, 0.05); }
.tier::before { content: ''; position: absolute; top: 0; bottom: 0; left: 0; width: 21%; border-right: 2px dashed var(--surface); background: url('/static/patterns/aso-oke-stripe-9C1C47.png') center top / 128px; }
.tier:nth-of-type(3n + 2)::before { background-image: url('/static/patterns/adire-rings-3434A8.png'); }
.tier:nth-of-type(3n)::before { background-image: url('/static/patterns/gele-fan-87591A.png'); }
.tier-heading, .refunded-pass { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; }
.tier-heading h2 { margin-right: 4px; font-size: 1rem; font-weight: 600; }
.tier-price { font-size: 1.5rem; }
.tier-sessions { margin-top: 6px; padding-top: 8px; border-top: 1px solid var(--border); font-size: 0.875rem; }
.tier-sessions span { display: inline-block; }
.tier-note { margin-top: 2px; color: var(--text-brand); font-size: 0.75rem; font-weight: 600; }
.tier-form { display: grid; grid-template-columns: 4.75rem 1fr; gap: 8px; margin-top: 10px; }
.tier-form > * { min-height: 44px; padding-top: 8px; padding-bottom: 8px; }
.tier-form .button { padding: 8px; }
.chip.closed { background: var(--border); color: var(--text-secondary); }

.order-lines { padding: 0 16px; border-radius: 20px; background: var(--primary-subtle); font-size: 0.875rem; }
.order-lines div { display: flex; align-items: center; justify-content: space-between; padding: 14px 0; }
.order-lines div > * + * { margin-left: 16px; }
.order-lines div + div { border-top: 1px solid var(--primary-muted); }
.order-lines dt { flex: none; color: var(--text-secondary); }
.order-lines dd { font-weight: 600; text-align: right; }
.order-lines .amount { font-size: 1.25rem; }

.order-headline { padding: 12px 0 4px; text-align: center; }
.order-pass { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.pass-links { display: flex; flex-wrap: wrap; margin: -4px -4px 8px; }
.pass-links .button { flex: auto; width: auto; margin: 4px; }
.refunded-pass p { width: 100%; margin-top: 4px; }

.attendee { display: grid; grid-template-columns: minmax(0, 1fr); gap: 4px; }
.transferred-badge { display: flex; align-items: center; justify-content: center; width: 80px; height: 80px; margin: 0 auto 12px; border-radius: 50%; font-size: 1.75rem; }
