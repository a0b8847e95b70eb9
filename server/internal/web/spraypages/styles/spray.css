html { scroll-padding-bottom: 104px; }
.cover { min-height: min(200px, 24vh); border-radius: 0 0 24px 24px; }
.cover h1 { font-size: min(1.75rem, 7.5vw); }

/* The checked radio reveals its .selected-amount in the space above the chips, with no script. */
.amounts { position: relative; display: flex; flex-wrap: wrap; gap: 8px; padding-top: 60px; }
.selected-amount { --note-width: 34px; position: absolute; top: 0; left: 0; display: none; align-items: center; justify-content: space-between; width: 100%; height: 60px; padding: 0 12px; font-size: min(2.75rem, 11vw); text-align: center; white-space: nowrap; }
:checked ~ .selected-amount { display: flex; }
input.selected-amount { font-size: 2rem; }
.selected-amount .note { margin-top: 12px; box-shadow: 0 4px 10px #24150c26; transform: rotate(-18deg); }
.selected-amount .note:last-child { transform: rotate(18deg); }
.selected-amount.long { justify-content: center; }
.long .note, #custom-choice:checked + label { display: none; }
#custom-choice:checked ~ p { margin-top: 8px; }
.custom-amount { min-height: 50px; width: 100%; margin-bottom: 8px; text-align: center; }
.custom-amount label { display: inline-flex; align-items: center; gap: 4px; min-height: 44px; margin-bottom: -10px; padding: 0 8px; border-radius: 16px; color: var(--text-brand); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
#amount-error:not(:empty) + .caption { display: none; }
.preset { flex: 1 0 auto; min-width: 20%; }
.preset label { display: grid; place-items: center; min-height: 48px; padding: 0 min(8px, 1.8vw); border: 1px solid var(--border-button); border-radius: 16px; font-size: min(1rem, 4.4vw); cursor: pointer; transition: transform 0.1s; }
.preset label:active { transform: scale(0.97); }
.preset :checked + label { border-color: var(--primary); background: var(--primary); }
.amounts :focus-visible + label { outline: 2px solid var(--text-brand); outline-offset: 2px; }

.pay { display: grid; gap: 8px; margin: -8px -20px -12px; padding: 8px 20px 12px; background: var(--surface); text-align: center; }
/* An open keyboard leaves too little room for a fixed button. */
@media (min-height: 520px) { .pay { position: sticky; bottom: 0; } }

.registry-link { display: flex; align-items: center; gap: 12px; margin: 0 20px; text-decoration: none; }
.registry-link > span { display: grid; flex: 1; color: var(--text-primary); }
.registry-link .caption { font-weight: 400; }
.state .button { width: auto; margin-top: 8px; padding: 0 24px; }
.note-fan { --note-width: 64px; display: flex; margin-bottom: 20px; }
.note-fan .note { box-shadow: 0 4px 10px #24150c26; }
.note-fan :nth-child(1) { transform: translate(22px, 10px) rotate(-18deg); }
.note-fan :nth-child(2) { z-index: 1; }
.note-fan :nth-child(3) { transform: translate(-22px, 10px) rotate(18deg); }
