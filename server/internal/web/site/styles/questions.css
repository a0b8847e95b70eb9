.question { grid-column: 1 / -1; min-width: 0; padding: 0; border: 0; }
.question .field-label { display: block; margin-bottom: 8px; padding: 0; }
.question .secondary { font-weight: 400; }
.question .notice { margin-top: 8px; }
.question .choice { position: relative; display: inline-block; max-width: 100%; margin: 0 4px 8px 0; vertical-align: top; cursor: pointer; }
.choice > span { display: inline-block; min-width: 44px; padding: 11px 12px; border: 1px solid var(--border-strong); border-radius: 22px; font-size: 0.875rem; font-weight: 400; line-height: 20px; }
.choice .icon { display: none; margin-right: 6px; }
.choice > :checked + span { border-color: var(--primary); background: var(--primary); color: var(--text-primary); font-weight: 600; }
.choice > :checked + span .icon { display: inline; }
.choice > :focus-visible + span { outline: 2px solid var(--text-brand); outline-offset: 2px; }
.themed .choice > span { border-color: var(--border-button-on-dark); }
.themed .choice > :checked + span { border-color: #fff; background: #fff; }
.themed .choice > :focus-visible + span { outline-color: var(--accent); }
