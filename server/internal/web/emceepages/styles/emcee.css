.page { padding: 0 20px; }
.button { touch-action: manipulation; }
.button.tonal { background: var(--primary-subtle); color: var(--text-brand); }
.button.pill { min-height: 44px; padding: 0 14px; border-radius: 999px; font-size: 0.875rem; white-space: nowrap; }

/* No line above the first gift wraps, so a new round or total moves nothing. */
.top { display: flex; align-items: center; padding: 16px 0 12px; }
.top .button { flex: none; width: auto; margin-left: 8px; padding: 8px 14px; }
#current-round { flex: 1; min-width: 0; }
#current-round > * { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.kicker { font-size: 0.875rem; font-size: min(1rem, 4.1vw); }
/* The ellipsis replaces an inline block whole, so no part of an amount is shown. */
.kicker .amount { display: inline-block; }
.top h1 { font-size: 1.25rem; font-size: min(1.5rem, 6.2vw); line-height: 1.45; }

.toolbar { display: flex; align-items: center; margin-bottom: 12px; }
.tabs { display: flex; flex: 1; margin-right: 8px; border-radius: 999px; background: var(--border-on-dark); }
.themed .tabs a[href] { flex: 1 1 auto; width: 50%; border: 4px solid transparent; border-radius: 999px; color: var(--text-on-dark-secondary); font-size: 0.875rem; font-size: min(0.875rem, 3.9vw); line-height: 36px; text-align: center; text-decoration: none; white-space: nowrap; }
.themed .tabs a[aria-current='true'] { background: var(--surface); background-clip: padding-box; color: var(--text-primary); }
#undo :disabled { opacity: 0.45; }

.read-view, .rounds-view, [data-view='read'] .unread-view, .gifts:not(:empty) + .state { display: none; }
[data-view='read'] .read-view, [data-view='rounds'] .rounds-view { display: block; }
.state { padding: 64px 0 24px; }
.state-icon { display: inline-block; padding: 20px; border-radius: 50%; background: var(--border-on-dark); color: var(--accent); font-size: 1.75rem; line-height: 1; }
.more { margin-top: 12px; text-align: center; }
#check-again { margin-top: 12px; }

.gifts { padding: 0; list-style: none; }
.gifts.ignores-taps { pointer-events: none; }
.gift { position: relative; margin-bottom: 12px; padding: 14px 16px; border-radius: 20px; background: rgba(255, 255, 255, 0.1); }
.gift form, .skip-label, .is-stale .mark-label, #unread-gifts .gift + .gift .gift-origin { display: none; }
.gift-origin { display: flex; color: var(--text-on-dark-secondary); font-size: 0.875rem; white-space: nowrap; }
.gift-origin :not(:last-child) { overflow: hidden; text-overflow: ellipsis; }
.gift-origin span + span::before { content: '·'; margin: 0 0.3em; }
.gift-headline { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; font-size: 1.375rem; }
.gift-name { margin-right: 12px; font-size: inherit; letter-spacing: -0.02em; }
.gift .amount { color: var(--accent); white-space: nowrap; }
.gift-message { font-size: 1.125rem; }
.gift-note { color: var(--text-on-dark-secondary); }
.is-stale .gift-text { opacity: 0.6; }
.is-stale .skip-label { display: inline; }

#unread-gifts > :first-child { display: flex; flex-direction: column; padding: 16px 20px 12px; background: var(--surface); color: var(--text-primary); }
#unread-gifts > :first-child .gift-origin, #unread-gifts > :first-child .gift-note { color: var(--text-secondary); font-size: 0.875rem; font-size: min(1rem, 4.3vw); }
#unread-gifts > :first-child .gift-headline { display: block; font-size: 1.75rem; font-size: min(2.125rem, 8.75vw); line-height: 1.3; }
#unread-gifts > :first-child .amount { color: inherit; font-size: 1.3em; }
#unread-gifts > :first-child .amount.long { font-size: 0.95em; }
#unread-gifts > :first-child .gift-message { font-size: 1.375rem; font-size: min(1.5rem, 6.5vw); line-height: 1.3; }
#unread-gifts > :first-child form { display: block; margin-top: auto; padding-top: 12px; }
/* The MC has one hand free, so the whole card is the button. A transform would shrink that area during the tap. */
.gift .button::after { content: ''; position: absolute; top: 0; right: 0; bottom: 0; left: 0; }
.gift .button:active { background: var(--primary-muted); transform: none; }

.backdrop { position: fixed; top: 0; right: 0; bottom: 0; left: 0; background: rgba(20, 16, 14, 0.65); }
.sheet { position: fixed; right: 0; bottom: 0; left: 0; display: flex; flex-direction: column; max-width: 30rem; max-height: 90%; margin: 0 auto; border-radius: 32px 32px 0 0; outline: none; background: var(--surface); color: var(--text-primary); }
.sheet-header { display: flex; align-items: center; justify-content: space-between; padding: 20px 20px 8px; }
.sheet-header .button { width: 44px; min-height: 44px; padding: 0; border-radius: 50%; }
.sheet-header .button > .icon { margin: 0; }
.themed .sheet .button.outline { border-color: var(--border-button); }
.themed .sheet :focus-visible, .themed .gift :focus-visible { outline-color: var(--text-brand); }
#round-error { margin: 0 20px; }
#round-error:empty { display: none; }
#rounds { padding: 0 20px 20px; overflow-y: auto; overscroll-behavior: contain; }
[aria-busy='true'] #rounds { opacity: 0.5; pointer-events: none; }
.rounds { padding: 0; list-style: none; }
.rounds li { display: flex; align-items: center; min-height: 72px; padding: 8px 0; }
.rounds li + li { border-top: 1px solid var(--border); }
.rounds form { flex: none; }
.rounds .chip { background: var(--accent); }
.round-text { flex: 1; min-width: 0; margin-right: 12px; }
.round-text h3 { font-size: 1.125rem; letter-spacing: -0.02em; }
.round-text p, .no-round { color: var(--text-secondary); }
/* It is as high as the button that it replaces, so the rows above it stay in position. */
.no-round { display: flex; align-items: center; justify-content: center; min-height: 52px; font-size: 0.875rem; text-align: center; }

#connection-status { position: fixed; right: 12px; bottom: 12px; left: 12px; max-width: 28rem; margin: 0 auto; font-weight: 600; text-align: center; pointer-events: none; }
[data-view='rounds'] #connection-status { display: none; }

/* Opera Mini has no fixed positioning, so the switch replaces the gifts. */
@supports not (display: grid) {
  .backdrop, [data-view='rounds'] .unread-view { display: none; }
  .sheet { position: static; max-height: none; border-radius: 20px; }
}
