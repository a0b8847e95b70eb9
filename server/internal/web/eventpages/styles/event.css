.cover { min-height: 280px; min-height: min(48vh, 420px); }
.cover .pattern { background-size: 390px; }
.cover-text { padding-bottom: 0; }
.cover-text .kicker { font-size: 1rem; }
.flyer-header { padding: 16px 20px 0; background: var(--theme-background); background: radial-gradient(closest-side, var(--theme-base), var(--theme-background)) center top / 150% 100%; text-align: center; }
.flyer-header .flyer { margin-bottom: 12px; }
.flyer-header h1 { font-size: 1.75rem; }
/* Keeps the reply buttons in view on a small phone. */
@media (max-height: 640px) { .flyer-header img { max-height: 44vh; background: none; box-shadow: none; object-fit: contain; } }
.flyer-row { padding: 8px 0; text-align: center; }
.byline { margin-top: 2px; font-size: 0.875rem; }
.stack { display: grid; gap: 12px; padding-top: 12px; }
.description { color: var(--text-on-dark-secondary); text-align: center; white-space: pre-line; }

.rows { padding: 0 16px; border-radius: 20px; background: rgba(255, 255, 255, 0.08); }
.rows > * + * { border-top: 1px solid var(--border-on-dark); }
.row { display: flex; align-items: center; min-height: 52px; padding: 12px 0; color: inherit; font-weight: 400; text-decoration: none; }
.row > * + * { margin-left: 12px; }
.row-text { flex: 1; }
.row-text > * { display: block; }
.badge { display: flex; flex: none; align-items: center; justify-content: center; width: 40px; height: 40px; border-radius: 12px; background: rgba(255, 255, 255, 0.08); color: var(--accent); }
.venue { -webkit-user-select: all; user-select: all; }
.copy-button { min-height: 44px; margin: -8px 0 -12px; padding: 0; border: 0; background: none; color: var(--accent); font-size: 0.875rem; font-weight: 600; text-align: left; cursor: pointer; }
.copy-button:active { opacity: 0.85; }
summary { cursor: pointer; }
summary::-webkit-details-marker { display: none; }
details[open] > summary > .icon { transform: rotate(180deg); }
.schedule { display: grid; grid-template-columns: fit-content(50%) 1fr; align-items: baseline; gap: 8px 16px; padding-bottom: 16px; }

.pass-heading { padding: 8px 0 4px; font-size: 1.125rem; text-align: center; }
.host-message { padding: 16px; }
.host-message p, .host-update p { white-space: pre-line; }
.host-updates { padding-top: 16px; }
.host-updates .host-update { padding: 4px 0 16px; border: 0; }
.reply { display: grid; grid-template-columns: 1fr 2fr; gap: 12px; padding-bottom: 16px; }
.reply label { display: flex; grid-column: 1 / -1; align-items: center; justify-content: space-between; font-weight: 600; }
.reply select { flex: none; width: auto; min-height: 44px; margin-left: 12px; padding: 8px 36px 8px 14px; }
.reply .button { padding: 8px; white-space: nowrap; }
.reply .button:only-of-type { grid-column: 1 / -1; }
.action-bar { position: sticky; bottom: 0; margin: 0 -20px; padding: 12px 20px; background: var(--theme-background); }
.action-bar .reply { padding-bottom: 0; }
.action-bar .caption { margin-top: 8px; text-align: center; }
@supports not (display: grid) { .reply > * + * { margin-top: 12px; } }
