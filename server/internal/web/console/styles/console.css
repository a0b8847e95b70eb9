:root { --info: #3434a8; --info-subtle: #e9ebfd; }
.info { background: var(--info-subtle); color: var(--info); }
.status { text-transform: capitalize; }
h2 { font-size: 1.0625rem; }

.sign-in { display: grid; place-items: center; min-height: 100vh; padding: 20px; background: var(--surface-muted); }
.sign-in-card { width: 100%; max-width: 26rem; overflow: hidden; border: 1px solid var(--border); border-radius: 24px; background: var(--surface); }

.console { display: grid; grid-template: 'header header' auto 'queue main' 1fr / 360px minmax(0, 1fr); min-height: 100vh; }
.console-header { grid-area: header; display: grid; grid-template-columns: 348px minmax(0, 36rem) auto; align-items: center; gap: 16px; padding: 10px 24px 10px 20px; border-bottom: 1px solid var(--border); }
.console-main { grid-area: main; display: flex; flex-direction: column; gap: 20px; max-width: 76rem; padding: 24px; }
.console-main .state { max-width: 30rem; margin: 10vh auto 0; }
.brand { display: flex; align-items: center; gap: 12px; min-height: 44px; color: inherit; text-decoration: none; }
.brand .wordmark { font-size: 1.5rem; }
.search { display: flex; align-items: center; gap: 8px; padding: 0 14px; border-radius: 16px; background: var(--surface-muted); }
.search:focus-within { outline: 2px solid var(--text-brand); }
.search input { flex: 1; min-width: 0; height: 44px; border: 0; outline: 0; background: none; text-overflow: ellipsis; }
.search input::placeholder { color: var(--text-secondary); }
.account { display: flex; align-items: center; justify-content: flex-end; gap: 12px; white-space: nowrap; }

.button.compact { display: inline-flex; flex: none; width: auto; min-height: 44px; background: var(--surface); color: var(--text-primary); font-size: 0.875rem; white-space: nowrap; }
.button.dangerous { background: var(--error); color: var(--surface); }
.button.outline.dangerous { border-color: currentColor; background: var(--surface); color: var(--error); }
.section-heading { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; gap: 8px; }

.queue { grid-area: queue; display: flex; flex-direction: column; gap: 12px; padding: 24px 20px; background: var(--surface-muted); }
.count { margin-left: 4px; background: var(--primary); vertical-align: 2px; }
.task { display: grid; justify-items: start; gap: 8px; padding: 14px; background: var(--surface); color: inherit; font-weight: 400; text-decoration: none; }
.task:hover { border-color: var(--border-strong); }
.task[aria-current] { border-color: var(--text-brand); box-shadow: 0 0 0 1px var(--text-brand); }
.task .chip { white-space: normal; }
.task-heading { display: flex; align-items: center; gap: 12px; }
.task-heading b { display: block; font-size: 0.9375rem; }
.task-icon { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 14px; }

.event-heading, .content-review { display: flex; flex-wrap: wrap; align-items: center; gap: 16px; }
.event-summary, .content-review > div { flex: 1 1 12rem; }
.event-title { display: flex; flex-wrap: wrap; align-items: center; gap: 4px 10px; margin-bottom: 4px; }
.thumbnail { position: relative; width: 60px; height: 60px; overflow: hidden; border-radius: 16px; }
.thumbnail .pattern { background-size: 120px; }
.paragraphs { font-size: 0.875rem; white-space: pre-line; }
.figures { display: grid; grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr)); gap: 12px; }
.figures .card { padding: 12px 16px; }
.figures .amount { font-size: 1.25rem; }

.banner { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 12px; padding: 14px 16px; border-radius: 20px; }
.banner > .button { align-self: center; }
.banner-text { flex: 1 1 12rem; font-size: 0.875rem; }
.banner-text h2 { font-size: 1rem; }
.banner-text p, .banner-text ul { color: var(--text-primary); }
.banner-text ul { margin-top: 4px; padding-left: 18px; }
.banner-text li::first-letter { text-transform: uppercase; }

table { width: 100%; border-collapse: collapse; font-size: 0.875rem; }
th { padding: 8px 16px 8px 0; color: var(--text-secondary); font-size: 0.75rem; font-weight: 400; text-align: left; }
td { min-width: 7rem; padding: 12px 16px 12px 0; }
tbody tr { border-top: 1px solid var(--border); }
.timestamp { width: 13rem; white-space: nowrap; }
.row-action { padding: 6px 0; text-align: right; }
.next-page { margin-top: 8px; }

.dialog { width: min(28rem, 100% - 32px); max-height: calc(100% - 32px); margin: auto; padding: 4px; border: 0; border-radius: 32px; color: var(--text-primary); font-size: 1rem; text-align: left; }
.dialog::backdrop { background: #24150c99; }
.dialog textarea { resize: vertical; }
.dialog-buttons { display: flex; gap: 12px; }

@media (max-width: 60rem) {
  .console { grid-template: 'header' auto 'main' auto 'queue' 1fr / minmax(0, 1fr); }
  .console-header { grid-template-columns: 1fr auto; gap: 8px; padding: 10px 16px; }
  .console-main { padding: 20px; }
  .console-main .state { margin-top: 0; padding: 0; }
  .brand { gap: 6px; white-space: nowrap; }
  .search { grid-area: 2 / 1 / auto / -1; }
  .account .secondary, .state img, thead { display: none; }
  tbody tr { display: grid; gap: 4px; padding: 12px 0; }
  td, .row-action { padding: 0; text-align: left; }
}
