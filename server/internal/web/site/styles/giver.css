.anonymous-row { display: flex; align-items: center; min-height: 44px; margin: -4px 0; cursor: pointer; }
.anonymous-row > * + * { margin-left: 12px; }
.anonymous-row > .icon { color: var(--text-brand); }
.anonymous-row > span { flex: 1; }
.anonymous-row > span > * { display: block; }
.switch { flex: none; width: 48px; height: 28px; border-radius: 14px; background: var(--border-strong); background: radial-gradient(circle, #fff 10.5px, transparent 11.5px) left / 28px 28px no-repeat var(--border-strong); -webkit-appearance: none; appearance: none; cursor: pointer; transition: background-position 0.15s; }
.switch:checked { background-color: var(--primary); background-position: right; }
.message-labels { display: flex; align-items: baseline; justify-content: space-between; }
.message-labels > * + * { margin-left: 8px; }
#message { resize: none; }
#message-counter.exceeded { color: var(--error); font-weight: 600; }
#display-name[readonly] { background: var(--surface-muted); color: var(--text-secondary); }
#display-name[readonly]:not(:placeholder-shown) { text-decoration: line-through; }
