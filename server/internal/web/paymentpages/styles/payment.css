.cover { min-height: 112px; border-radius: 0 0 24px 24px; }
.stack { display: grid; gap: 12px; }

.outcome { display: grid; justify-items: center; gap: 6px; padding: 0 20px; text-align: center; text-wrap: balance; }
.outcome h1 { font-size: 1.75rem; }
.outcome-badge { position: relative; display: flex; align-items: center; justify-content: center; width: 80px; height: 80px; margin: -40px 0 12px; border-radius: 50%; box-shadow: 0 0 0 6px var(--surface); font-size: 1.75rem; }
.checking { background: var(--primary-subtle); color: var(--text-brand); }
.checking::after { position: absolute; top: 0; right: 0; bottom: 0; left: 0; border: 4px solid var(--primary-muted); border-top-color: var(--primary); border-radius: 50%; content: ''; }
@media (prefers-reduced-motion: no-preference) { .checking::after { animation: spin 1s linear infinite; } }
@keyframes spin { to { transform: rotate(1turn); } }

.receipt { padding-bottom: 6px; border: 0; background: var(--surface-muted); font-size: 0.875rem; }
.receipt .amount { margin-bottom: 6px; padding-bottom: 12px; border-bottom: 2px dashed var(--border-button); font-size: 1.875rem; text-align: center; }
.receipt dl div { display: flex; align-items: baseline; justify-content: space-between; padding: 8px 0; }
.receipt dl div > * + * { margin-left: 16px; }
.receipt dt { flex: none; color: var(--text-secondary); }
.receipt dd { font-weight: 600; text-align: right; }
.reference { font-size: 0.75rem; user-select: all; }

.permanent-link { text-align: center; }
.permanent-link a { display: block; min-height: 44px; padding: 6px 0; }
