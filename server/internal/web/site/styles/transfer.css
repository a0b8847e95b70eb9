.pay-tabs, .pay-choice { display: none; }
.transfer-account { text-align: center; }
.transfer-account .button { margin-top: 12px; }
.transfer-bank { margin-top: 12px; font-size: 1.125rem; font-weight: 700; }
.transfer-number { font-size: 1.75rem; font-size: min(2.5rem, 10vw); line-height: 1.25; white-space: nowrap; }
.transfer-note { display: flex; align-items: flex-start; color: var(--text-secondary); font-size: 0.875rem; }
.transfer-note .icon { width: 40px; height: 40px; margin-right: 12px; padding: 10px; border-radius: 12px; background: var(--primary-subtle); color: var(--text-brand); }
.transfer-note b { display: block; color: var(--text-primary); }

/* The checked radio selects the tab, with no script or request. Opera Mini shows the account above the form. */
@supports (display: grid) {
  .pay-choice { display: block; }
  .pay-tabs { display: flex; margin: 16px 20px -4px; border-radius: 999px; background: var(--surface-muted); }
  .pay-tabs label { display: flex; flex: 1; align-items: center; justify-content: center; min-height: 44px; border: 4px solid var(--surface-muted); border-radius: 999px; color: var(--text-secondary); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
  #checkout-choice:checked ~ .pay-tabs [for='checkout-choice'], #transfer-choice:checked ~ .pay-tabs [for='transfer-choice'] { background: var(--surface); color: var(--text-primary); box-shadow: inset 0 0 0 1px var(--border); }
  .pay-choice:focus-visible ~ .pay-tabs { outline: 2px solid var(--text-brand); outline-offset: 2px; }
  #checkout-choice:checked ~ .transfer, #transfer-choice:checked ~ form, .checkout-heading { display: none; }
}
