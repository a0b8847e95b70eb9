.page > .cover { min-height: 72px; border-radius: 0; }
.cover-art { opacity: 0.4; }
.basket { position: relative; margin-top: -28px; border-radius: 28px 28px 0 0; background: var(--surface); }
.basket-header, .basket-total { display: flex; align-items: center; justify-content: space-between; }
.basket-header a { display: flex; flex: none; align-items: center; justify-content: center; width: 44px; height: 44px; border: 1px solid var(--border-button); border-radius: 50%; color: inherit; }
.basket-total .amount { font-size: 1.25rem; }
.items .notice { margin-top: 8px; padding: 8px 12px; border-radius: 12px; }
.item .button { width: auto; min-height: 44px; font-size: 0.875rem; }

.payment-choice > .field, .payment-choice > .pay-bar { position: static; width: 100%; margin: 16px 0 0; padding: 0; }
.payment-choice .full-label, .part-label { display: none; }

/* Opera Mini does not restyle a page when a radio is checked, so it shows the radios, the field and a button without an amount. */
@supports (display: grid) {
  .payment-choice { position: relative; display: flex; flex-wrap: wrap; }
  .segment { width: 50%; padding: 4px; border-radius: 24px 0 0 24px; background: var(--surface-muted); color: var(--text-secondary); font-size: 0.875rem; font-weight: 600; text-align: center; cursor: pointer; }
  .segment ~ .segment { border-radius: 0 24px 24px 0; }
  .segment span { display: block; padding: 10px 4px; border-radius: 20px; }
  :checked + .segment span { background: var(--surface); box-shadow: 0 1px 4px rgba(36, 21, 12, 0.16); color: var(--text-primary); }
  :focus-visible + .segment span { outline: 2px solid var(--text-brand); }
  #pay-full:checked ~ .field { display: none; }
  #pay-full:checked ~ .pay-bar .full-label, #pay-part:checked ~ .pay-bar .part-label { display: inline; }
}
