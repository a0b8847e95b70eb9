.page > .cover { min-height: 160px; }
.pledge-balance { padding: 16px; border-radius: 20px; background: var(--primary-subtle); }
.pledge-balance > * + * { margin-top: 4px; }
.pledge-balance h2 { font-size: 1rem; }
.pledge-balance .amount { font-size: 1.75rem; white-space: nowrap; }
.pledge-balance .fund-bar { margin: 8px 0; }
.pledge-balance progress { height: 8px; margin-right: 0; background: var(--primary-muted); }
