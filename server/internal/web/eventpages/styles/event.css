.cover { min-height: min(48vh, 420px); }
.cover .pattern { background-size: 390px; }
.cover-text { padding-bottom: 0; }
.cover-text .kicker { font-size: 1rem; }
.stack { gap: 12px; padding-top: 12px; }
.description { color: var(--text-secondary); text-align: center; white-space: pre-line; }

.rows { padding: 0 16px; border-radius: 20px; background: #ffffff14; }
.rows > * + * { border-top: 1px solid var(--border); }
.row { display: flex; align-items: center; gap: 12px; min-height: 52px; padding: 12px 0; color: inherit; font-weight: 400; text-decoration: none; }
.row-text { display: grid; flex: 1; gap: 1px; }
.badge { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 12px; background: #ffffff14; color: var(--accent); }
summary { cursor: pointer; }
summary::-webkit-details-marker { display: none; }
details[open] > summary > .icon { transform: rotate(180deg); }
.schedule { display: grid; grid-template-columns: fit-content(50%) 1fr; align-items: baseline; gap: 8px 16px; padding-bottom: 16px; }

.pass-heading { padding: 8px 0 4px; font-size: 1.125rem; text-align: center; }
.host-message { padding: 16px; }
.host-message p { white-space: pre-line; }
.reply { display: grid; grid-template-columns: 1fr 2fr; gap: 12px; padding-bottom: 16px; }
.reply label { display: flex; grid-column: 1 / -1; align-items: center; justify-content: space-between; gap: 12px; font-weight: 600; }
.reply select { flex: none; width: auto; min-height: 44px; padding: 8px 36px 8px 14px; }
.reply .button { padding: 8px; white-space: nowrap; }
.action-bar { position: sticky; bottom: 0; margin: 0 -20px; padding: 12px 20px; background: var(--theme-background); }
.action-bar .reply { padding-bottom: 0; }
.action-bar .caption { margin-top: 8px; text-align: center; }
