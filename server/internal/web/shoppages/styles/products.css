.page > .cover { min-height: 200px; }
.products { display: grid; gap: 12px; padding-top: 12px; }
.own-order { display: flex; align-items: center; padding: 10px 12px 10px 16px; border-radius: 16px; background: var(--primary-subtle); color: inherit; text-decoration: none; }
.own-order > :first-child { flex: 1; }
.own-order .secondary { display: block; font-weight: 400; }

.product { display: flex; min-height: 128px; overflow: hidden; border: 1px solid var(--border); border-radius: 20px; box-shadow: 0 2px 8px rgba(36, 21, 12, 0.05); }
.product-art { position: relative; flex: none; width: 31%; outline-offset: -4px; }
.product-art .photo { position: absolute; width: 100%; height: 100%; font-size: 1.75rem; }
.product-body { display: flex; flex: 1; flex-direction: column; min-width: 0; padding: 12px 10px 8px 14px; }
.product h2 { font-size: 1rem; }
.product-note { color: var(--text-brand); font-size: 0.75rem; font-weight: 600; }

.variant { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; min-height: 52px; margin-top: auto; padding: 4px 0; }
.variant .amount { margin-right: 4px; font-size: 1.125rem; }
.variant .stepper { margin-left: auto; }
.variant-name { display: block; font-size: 0.875rem; }
.variant select { width: 4.75rem; min-height: 44px; padding-top: 8px; padding-bottom: 8px; }
.variant-chips, .variant button, .variant button span { display: none; }

/* static/shop.js sets .enhanced, and then shows one variant of each product at a time. */
.enhanced .variant-chips { display: flex; flex-wrap: wrap; margin-top: 2px; }
.enhanced .variant button { display: flex; }
.enhanced .variant select { width: 32px; padding: 0; border: 0; border-radius: 8px; background: none; font-weight: 600; text-align: center; text-align-last: center; }
.enhanced .variant-name, .enhanced .variant .empty > :not(:last-child) { display: none; }
.variant .empty button { padding: 0 14px; border-color: transparent; background: var(--primary-subtle); color: var(--text-brand); }
.variant .empty button span { display: block; margin-left: 4px; }

.variant-chips button { min-width: 44px; margin-right: 6px; padding: 4px 0; border: 0; background: none; font-size: 0.8125rem; font-weight: 600; cursor: pointer; }
.variant-chips span { display: block; padding: 8px 12px; border: 1px solid var(--border-button); border-radius: 18px; line-height: 18px; }
.variant-chips s { color: var(--text-secondary); }
.variant-chips [aria-pressed='true'] span { border-color: var(--primary); background: var(--primary); }
.variant-chips [aria-pressed='true'] s { color: inherit; }

#basket-total:not(:empty) { margin-left: auto; padding-left: 8px; white-space: nowrap; }
