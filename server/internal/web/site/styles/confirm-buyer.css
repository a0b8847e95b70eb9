.step-summary { padding-top: 8px; text-align: center; }
.step-summary h2 { margin: 12px 0 4px; }
.step-summary b { color: var(--text-primary); }
.step-icon { display: inline-flex; align-items: center; justify-content: center; width: 56px; height: 56px; border-radius: 50%; background: var(--primary-subtle); color: var(--text-brand); font-size: 1.25rem; }
.code-input { font-size: 1.5rem; font-variant-numeric: tabular-nums; font-weight: 700; letter-spacing: 0.4em; text-align: center; }
.restart { margin-top: -12px; text-align: center; }
.restart button { border: 0; background: none; color: var(--text-brand); font-weight: 600; cursor: pointer; }
.restart button:active { opacity: 0.6; }
