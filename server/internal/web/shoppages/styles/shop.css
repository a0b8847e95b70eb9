.centered { text-align: center; }
.photo { display: block; background: var(--primary-subtle); object-fit: cover; }
.photo.missing { display: flex; align-items: center; justify-content: center; color: var(--text-brand); }

.items { padding: 0; list-style: none; }
.items > li + li { margin-top: 10px; padding-top: 10px; border-top: 1px solid var(--border); }
.item { display: flex; align-items: center; }
.item > * { flex: none; }
.item .photo { width: 44px; height: 44px; border-radius: 12px; }
.item p { flex: 1; min-width: 0; margin: 0 8px 0 12px; font-size: 0.9375rem; }
.item .secondary, .collection-point .secondary { display: block; font-size: 0.8125rem; }

.stepper { display: flex; align-items: center; }
.stepper button { display: flex; align-items: center; justify-content: center; min-width: 44px; height: 44px; padding: 0; border: 1px solid var(--border-button); border-radius: 22px; background: none; font-size: 0.875rem; font-weight: 600; cursor: pointer; touch-action: manipulation; }
.stepper button:active { background: var(--primary-muted); }
.stepper button:disabled { background: none; opacity: 0.35; cursor: default; }
.stepper > b { min-width: 30px; text-align: center; }

.collection-point { display: flex; align-items: center; padding: 12px 16px; border-radius: 16px; font-size: 0.875rem; }
.collection-point > .icon { margin-right: 12px; color: var(--text-brand); font-size: 1rem; }
