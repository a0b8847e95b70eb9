.cover { min-height: 220px; min-height: min(42vh, 360px); }
.event-date { padding: 0 20px; text-align: center; }
.event-date a { display: inline-block; margin: -8px 0; line-height: 44px; text-decoration: none; }
.event-date .icon { margin-left: 2px; }
.previous-reply { padding: 16px; text-align: center; }
.previous-reply .button { margin-top: 12px; border-top: 0; }

.link-reply > * { margin-bottom: 8px; }
.boxed-field { position: relative; display: block; }
.boxed-field span { position: absolute; top: 0.5rem; right: 16px; left: 16px; overflow: hidden; color: var(--text-secondary); font-size: 0.75rem; text-overflow: ellipsis; white-space: nowrap; }
.boxed-field input { display: block; width: 100%; padding: 1.5rem 14px 0.375rem; border: 2px solid var(--surface); border-radius: 16px; background: var(--surface); color: var(--text-primary); }
.boxed-field input[aria-invalid='true'] { border-color: var(--error); }
.party-size { display: flex; align-items: center; justify-content: space-between; padding: 4px 0; font-size: 0.875rem; }
.party-size .caption { display: block; }
.party-size select { flex: none; width: auto; min-height: 44px; margin-left: 12px; padding: 8px 36px 8px 14px; font-size: 1rem; }
.reply-buttons { display: flex; flex-direction: row-reverse; padding-top: 4px; }
.reply-buttons .button { flex: 2; padding: 8px; white-space: nowrap; }
.reply-buttons .outline { flex: 1; margin-right: 12px; }
.link-reply .reply-hint { margin: 12px 0 0; text-align: center; }
.link-reply .text-buttons { margin-bottom: 0; text-align: center; }
.text-buttons button { min-height: 44px; padding: 0 8px; border: 0; background: none; color: var(--accent); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
.text-buttons button:active { opacity: 0.85; }
