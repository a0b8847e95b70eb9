.cover { min-height: 220px; }
.session { padding: 14px 16px; border-radius: 20px; background: rgba(255, 255, 255, 0.08); }
.session-facts { display: flex; align-items: flex-start; }
.session-day { flex: none; min-width: 46px; margin-right: 12px; padding: 4px; border-radius: 12px; background: rgba(255, 255, 255, 0.08); font-size: 1.125rem; text-align: center; }
.session-day span { display: block; color: var(--accent); font-size: 0.75rem; font-weight: 600; }
.session h2 { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; font-size: 1rem; }
.session-choice { grid-column: 1 / -1; min-width: 0; padding: 0; border: 0; font-size: 0.875rem; }
.session .session-choice { margin-top: 12px; }
.session-choice legend { padding: 4px 0 6px; }
.session-choice div { display: flex; }
.session-choice label { position: relative; display: flex; flex: 1; cursor: pointer; }
.session-choice label + label { margin-left: 8px; }
.session-choice input + span { flex: 1; padding: 11px 8px; border: 1px solid var(--border-button-on-dark); border-radius: 22px; font-weight: 400; line-height: 20px; text-align: center; }
.session-choice .icon { display: none; margin-right: 6px; }
.session-choice :checked + span { border-color: #fff; background: #fff; color: var(--text-primary); font-weight: 600; }
.session-choice :checked + span .icon { display: inline; }
.session-choice :disabled + span { opacity: 0.4; cursor: default; }
.session-choice :focus-visible + span { outline: 2px solid var(--accent); outline-offset: 2px; }
