.fund-hero { display: grid; gap: 12px; padding: 0 16px 16px; overflow: hidden; border-radius: 24px; background: #3e0b1c; color: #fff; }
.fund-hero .secondary { color: var(--text-on-dark-secondary); }
.fund-hero :focus-visible { outline-color: var(--accent); }
.fund-hero::before { content: ''; height: 58px; margin: 0 -16px 4px; background: url('/static/patterns/adire-grid-9C1C47.png') center top / 174px; }
.fund-progress { display: flex; align-items: center; justify-content: space-between; }
.fund-progress > * + * { margin-left: 12px; }
.fund-progress .amount { color: var(--accent); font-size: 1.25rem; font-size: min(1.5rem, 5.9vw); }
.fund-ring { flex: none; width: 72px; width: min(84px, 22vw); fill: #fff; font-size: 18px; font-weight: 700; text-anchor: middle; }
.fund-ring circle { fill: none; stroke: rgba(255, 255, 255, 0.14); stroke-width: 8; stroke-linecap: round; }
.fund-ring .filled { stroke: var(--accent); }
.fund-amounts { width: 100%; font-size: 0.875rem; }
.fund-amounts > div { display: flex; flex-wrap: wrap; justify-content: space-between; padding: 2px 0; }
.fund-amounts dt { margin-right: 12px; color: var(--text-secondary); }
.fund-hero .fund-amounts { padding-top: 10px; border-top: 1px solid var(--border-on-dark); }
.fund-hero dt { color: var(--text-on-dark-secondary); }
.themed .fund-hero { padding-top: 16px; border-radius: 20px; background: rgba(255, 255, 255, 0.08); }
.themed .fund-hero::before { display: none; }
