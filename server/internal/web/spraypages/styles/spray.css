html { scroll-padding-bottom: 104px; }
.cover { min-height: 140px; min-height: min(200px, 24vh); border-radius: 0 0 24px 24px; }
.cover h1 { font-size: 1.5rem; font-size: min(1.75rem, 7.5vw); }
.active-round { margin: 16px 20px 0; padding: 10px 16px; background: var(--primary-subtle); color: var(--text-brand); text-align: center; }
.active-round b { display: inline; }

/* The checked radio reveals its .selected-amount in the space above the chips, with no script. */
.amounts { position: relative; display: flex; flex-wrap: wrap; margin: 0 -4px -4px; padding-top: 56px; }
.amounts > * { margin: 4px; }
.selected-amount { position: absolute; top: 0; left: 4px; display: none; align-items: center; justify-content: space-between; width: 100%; width: calc(100% - 8px); height: 60px; padding: 0 12px; font-size: 2.25rem; font-size: min(2.75rem, 11vw); text-align: center; white-space: nowrap; }
:checked ~ .selected-amount { display: flex; }
input.selected-amount { font-size: 2rem; }
.selected-amount .note { margin-top: 12px; box-shadow: 0 4px 10px rgba(36, 21, 12, 0.15); font-size: 34px; transform: rotate(-18deg); }
.selected-amount .note:last-child { transform: rotate(18deg); }
.selected-amount.long { justify-content: center; }
.long .note, #custom-choice:checked + label { display: none; }
#custom-choice:checked ~ p { margin-top: 8px; }
.custom-amount { min-height: 50px; width: 100%; margin-bottom: 12px; text-align: center; }
.custom-amount label { display: inline-flex; align-items: center; min-height: 44px; margin-bottom: -10px; padding: 0 8px; border-radius: 16px; color: var(--text-brand); font-size: 0.875rem; font-weight: 600; cursor: pointer; }
.custom-amount label > .icon { margin-right: 4px; }
#amount-error:not(:empty) + .caption { display: none; }
.preset { flex: 1 0 auto; min-width: 20%; }
.preset label { display: flex; align-items: center; justify-content: center; min-height: 48px; padding: 0 6px; padding: 0 min(8px, 1.8vw); border: 1px solid var(--border-button); border-radius: 16px; font-size: 0.875rem; font-size: min(1rem, 4.4vw); cursor: pointer; transition: transform 0.1s; }
.preset label:active { transform: scale(0.97); }
.preset :checked + label { border-color: var(--primary); background: var(--primary); }
.amounts :focus-visible + label { outline: 2px solid var(--text-brand); outline-offset: 2px; }

.pay { display: grid; gap: 8px; margin: -8px -20px -12px; padding: 8px 20px 12px; background: var(--surface); text-align: center; }
/* An open keyboard leaves too little room for a fixed button. */
@media (min-height: 520px) { .pay { position: sticky; bottom: 0; } }

.registry-link { display: flex; align-items: center; margin: 0 20px; text-decoration: none; }
.registry-link > * + * { margin-left: 12px; }
.registry-link > span { flex: 1; color: var(--text-primary); }
.registry-link .caption { display: block; font-weight: 400; }
.state .button { width: auto; margin-top: 8px; padding: 0 24px; }
.note-fan { display: flex; justify-content: center; margin-bottom: 20px; font-size: 64px; }
.note-fan .note { box-shadow: 0 4px 10px rgba(36, 21, 12, 0.15); }
.note-fan :nth-child(1) { transform: translate(22px, 10px) rotate(-18deg); }
.note-fan :nth-child(2) { z-index: 1; }
.note-fan :nth-child(3) { transform: translate(-22px, 10px) rotate(18deg); }

@supports not (display: grid) {
  .amounts { padding-top: 0; }
  .amounts p.selected-amount { display: none; }
  .amounts input.selected-amount { position: static; display: block; margin-top: 12px; }
  #custom-choice:checked + label { display: inline-flex; }
}
