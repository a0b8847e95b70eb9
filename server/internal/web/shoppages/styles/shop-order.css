.stack { display: grid; gap: 12px; }
.order-band { height: 32px; background: var(--theme-base) var(--theme-band) center top / 96px; }
.order-holder { display: flex; align-items: center; justify-content: space-between; padding: 4px 20px 0; text-align: left; }
.order-holder .secondary { display: block; }
.order-holder .chip { flex: none; margin-left: 8px; }
.pass-code .qr-code { max-width: 240px; }
.pass-code > p { padding: 0 16px; }
.order-outcome { font-weight: 600; }
.order-outcome span { display: flex; align-items: center; justify-content: center; width: 64px; height: 64px; margin: 16px auto 12px; border-radius: 50%; font-size: 1.5rem; }
.pass-stub { padding: 14px 20px 16px; }

.order-money { padding-top: 6px; border-top: 1px solid var(--border); font-size: 0.875rem; }
.order-money div { display: flex; align-items: baseline; justify-content: space-between; margin-top: 6px; }
.order-money dt { color: var(--text-secondary); }
.order-money dd { flex: none; margin-left: 16px; font-weight: 600; }
.order-money .balance { font-size: 1.125rem; font-weight: 700; }
.order-money .balance dt { color: inherit; }
.order-money .balance dd { color: var(--warning); }

.collection-point { background: var(--border-on-dark); }
.collection-point > .icon { color: var(--accent); }
.code-links { display: flex; flex-wrap: wrap; margin: -4px; }
.code-links .button { flex: auto; width: auto; margin: 4px; padding: 8px; font-size: 0.9375rem; }
.part-payment { overflow: hidden; border: 1px solid var(--border-button-on-dark); border-radius: 16px; }
.part-payment summary { display: flex; align-items: center; justify-content: space-between; padding: 14px 16px; font-weight: 600; cursor: pointer; }
.part-payment .field { padding: 16px; background: var(--surface); color: var(--text-primary); }
.part-payment .input:focus { outline-color: var(--text-brand); }
.themed .sent-payment .button.outline { border-color: currentColor; }
.pay-bar { background: var(--theme-background); }
.part-payment[open] + .pay-bar { position: static; }
