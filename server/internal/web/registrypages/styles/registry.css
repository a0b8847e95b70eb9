.fund-hero { --text-secondary: var(--text-on-dark-secondary); --text-brand: var(--accent); display: grid; gap: 12px; padding: 0 16px 16px; overflow: hidden; border-radius: 24px; background: #3e0b1c; color: #fff; }
.fund-hero::before { content: ''; height: 58px; margin: 0 -16px 4px; background: url('/static/patterns/adire-grid-9C1C47.png') center top / 174px; }
.fund-progress { display: flex; align-items: center; justify-content: space-between; gap: 12px; }
.fund-progress .amount { color: var(--accent); font-size: min(1.5rem, 5.9vw); }
.fund-ring { flex: none; width: min(84px, 22vw); fill: #fff; font-size: 18px; font-weight: 700; text-anchor: middle; }
.fund-ring circle { fill: none; stroke: #ffffff24; stroke-width: 8; stroke-linecap: round; }
.fund-ring .filled { stroke: var(--accent); }

.fund { display: flex; flex-wrap: wrap; align-items: center; gap: 12px; }
.fund h2 { flex: 1; font-size: 1rem; font-weight: 600; }
.fund-badge { display: grid; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: var(--primary-subtle); color: var(--text-brand); }
.fund-bar { display: flex; align-items: center; gap: 12px; width: 100%; font-size: 0.75rem; font-weight: 600; }
.fund-bar progress { flex: 1; height: 6px; overflow: hidden; border: 0; border-radius: 3px; background: var(--border); -webkit-appearance: none; appearance: none; }
.fund-bar ::-webkit-progress-bar { background: none; }
.fund-bar ::-webkit-progress-value { border-radius: 3px; background: var(--theme-base); }
.fund-bar ::-moz-progress-bar { border-radius: 3px; background: var(--theme-base); }
.button.pill { flex: none; gap: 6px; width: auto; min-height: 44px; padding: 0 14px; border-radius: 999px; font-size: 0.875rem; }
.button.tonal { background: var(--primary-subtle); color: var(--text-brand); }
@media (max-width: 350px) { .fund-badge { display: none; } }

.item { --medallion: #0c7552; display: flex; align-items: center; gap: 12px; }
.item:nth-of-type(3n + 2) { --medallion: #c2480f; }
.item:nth-of-type(3n) { --medallion: #7229a0; }
.item-image { flex: none; width: 76px; height: 76px; border-radius: 16px; object-fit: cover; }
.medallion { position: relative; display: grid; place-items: center; background: radial-gradient(circle, var(--accent-subtle) 24.5px, var(--medallion) 25.5px); color: var(--medallion); font-size: 21px; }
.medallion::after { content: ''; position: absolute; inset: 5px; border: 3px dotted var(--accent-subtle); border-radius: 50%; }
.item-texts { display: grid; flex: 1; gap: 2px; }
.item-texts .amount { font-size: 0.875rem; }

.contribution-presets { display: flex; flex-wrap: wrap; gap: 8px; margin-bottom: 8px; }
.contribution-presets label { flex: 1 0 40%; cursor: pointer; }
.contribution-presets span { display: grid; place-items: center; min-height: 48px; border: 1px solid var(--border-button); border-radius: 16px; }
.contribution-presets :checked + span { border-color: var(--primary); background: var(--primary); }
.contribution-presets :focus-visible + span { outline: 2px solid var(--text-brand); outline-offset: 2px; }
/* Without JavaScript a preset stays checked, although a typed amount replaces it. */
.contribution-amount:has(#amount:not(:placeholder-shown)) :checked + span { border-color: var(--border-button); background: none; }
