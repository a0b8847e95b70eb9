.fund-heading { padding-bottom: 0; }

.fund { display: flex; flex-wrap: wrap; align-items: center; }
.fund .button { margin-left: 12px; }
.fund .fund-amounts { margin-top: 8px; }
.fund h2 { flex: 1; font-size: 1rem; font-weight: 600; }
.fund-badge { display: flex; align-items: center; justify-content: center; width: 40px; height: 40px; margin-right: 12px; border-radius: 12px; background: var(--primary-subtle); color: var(--text-brand); }
.fund-bar { display: flex; align-items: center; width: 100%; margin-top: 12px; font-size: 0.75rem; font-weight: 600; }
.fund-bar progress { flex: 1; height: 6px; margin-right: 12px; overflow: hidden; border: 0; border-radius: 3px; background: var(--border); -webkit-appearance: none; appearance: none; }
.fund-bar ::-webkit-progress-bar { background: none; }
.fund-bar ::-webkit-progress-value { border-radius: 3px; background: var(--theme-base); }
.fund-bar ::-moz-progress-bar { border-radius: 3px; background: var(--theme-base); }
.button.pill { flex: none; width: auto; min-height: 44px; padding: 0 14px; border-radius: 999px; font-size: 0.875rem; }
.button.pill > .icon { margin-right: 6px; }
.button.tonal { background: var(--primary-subtle); color: var(--text-brand); }
@media (max-width: 350px) { .fund-badge { display: none; } }

.item { display: flex; align-items: center; }
.item > * + * { margin-left: 12px; }
.item-image { flex: none; width: 76px; height: 76px; border-radius: 16px; object-fit: cover; }
.medallion { position: relative; display: flex; align-items: center; justify-content: center; background: var(--accent-subtle); background: radial-gradient(circle, var(--accent-subtle) 24.5px, currentColor 25.5px); color: #0c7552; font-size: 21px; }
.item:nth-of-type(3n + 2) .medallion { color: #c2480f; }
.item:nth-of-type(3n) .medallion { color: #7229a0; }
.medallion::after { content: ''; position: absolute; top: 5px; right: 5px; bottom: 5px; left: 5px; border: 3px dotted var(--accent-subtle); border-radius: 50%; }
.item-texts { flex: 1; }
.item-texts > * { display: block; margin: 2px 0; }
.item-texts .amount { font-size: 0.875rem; }

.contribution-presets { display: flex; flex-wrap: wrap; margin: -4px -4px 4px; }
.contribution-presets label { flex: 1 0 40%; margin: 4px; cursor: pointer; }
.contribution-presets span { display: flex; align-items: center; justify-content: center; min-height: 48px; border: 1px solid var(--border-button); border-radius: 16px; }
.contribution-presets :checked + span { border-color: var(--primary); background: var(--primary); }
.contribution-presets :focus-visible + span { outline: 2px solid var(--text-brand); outline-offset: 2px; }
/* Without JavaScript a preset stays checked, although a typed amount replaces it. */
.contribution-amount:has(#amount:not(:placeholder-shown)) :checked + span { border-color: var(--border-button); background: none; }
