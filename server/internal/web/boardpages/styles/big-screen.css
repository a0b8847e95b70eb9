/* The canvas is 1920 by 1080 design pixels, scaled uniformly to fit the window. 1rem is 100 design pixels. */
html { height: 100%; font-size: 5.2083vw; }
@media (min-aspect-ratio: 16/9) { html { font-size: 9.2592vh; } }
body.themed { display: grid; place-content: center; height: 100%; overflow: hidden; background: var(--theme-background); background: linear-gradient(var(--theme-background) 20%, var(--theme-dark)); font-size: 0.32rem; font-weight: 600; line-height: 1.2; }
ul, ol { padding: 0; list-style: none; }
.backdrop { position: fixed; top: 0; right: 0; left: 0; z-index: 1; height: 0.48rem; background: var(--theme-band) left top / 1.44rem; }
.display { font-family: Playfair, Georgia, serif; font-variant-numeric: lining-nums; font-weight: 800; line-height: 1.05; }
.panel { overflow: hidden; border-radius: 0.36rem; }
.label { color: var(--text-on-dark-secondary); font-weight: 400; }
.name { flex: 1; min-width: 0; letter-spacing: -0.02em; }
.amount { white-space: nowrap; }
.line { overflow: hidden; overflow: clip visible; white-space: nowrap; }
.style-icon { display: flex; margin-right: 0.14rem; font-size: 0.33rem; }
.calm .style-icon > :first-child, body:not(.calm) .style-icon > :last-child { display: none; }

.canvas { position: relative; display: grid; grid-template: auto minmax(0, 1fr) / 4.72rem 7.28rem 5.44rem; gap: 0.24rem; width: 19.2rem; height: 10.8rem; padding: 1.56rem 0.64rem 0.64rem; word-break: break-word; }
.canvas.has-account { grid-template-rows: auto minmax(0, 1fr) 1.8rem; }
.canvas.has-fund:not(.has-round):not(.has-account) { grid-template-columns: 4.72rem 6.2rem 6.52rem; }
.qr-panel { grid-area: 1 / 1 / 3 / 2; }
#summary, #round { grid-area: 1 / 2 / 2 / 3; }
#fund { grid-area: 1 / 2 / 2 / 4; }
.gifts { grid-area: 2 / 2 / 3 / 3; }
#account { grid-area: 3 / 1 / 4 / 3; }
#leaderboard-panel { grid-area: 1 / 3 / -1 / 4; }
.has-round #fund { grid-column-start: 3; }
.has-fund #leaderboard-panel { grid-row-start: 2; }
.no-leaderboard #summary, .no-leaderboard:not(.has-fund) #round, .no-leaderboard .gifts, .no-leaderboard #account { grid-column-end: 4; }

.canvas-header { position: absolute; top: 0.48rem; right: 0.64rem; left: 0.64rem; display: flex; align-items: center; height: 1.08rem; }
#title { flex: 1; margin-right: 0.4rem; font-size: 0.76rem; }
.wordmark { flex: none; font-size: 0.56rem; }
.wordmark img { width: 0.56rem; height: 0.56rem; margin-right: 0.16rem; }

.qr-panel { display: flex; flex-direction: column; align-items: center; justify-content: center; background: var(--surface); color: var(--text-primary); text-align: center; }
.qr-panel h2 { z-index: 1; font-size: 0.66rem; }
#qr-code { width: 100%; margin: -0.06rem 0 -0.08rem; }
.short-url { display: grid; grid-template-columns: 4.3rem; font-size: 0.36rem; line-height: 0.44rem; }
.pill { display: flex; align-items: center; height: 0.72rem; margin-top: 0.4rem; padding: 0 0.32rem; border-radius: 1rem; background: var(--accent-subtle); }
.pill > .icon { margin-right: 0.1rem; }
.has-account .pill { display: none; }
#closed-panel { padding: 0.4rem; }
#closed-panel > * + * { margin-top: 0.24rem; }
#closed-panel img { width: 100%; }
#closed-panel h2 { font-size: 0.88rem; }
#closed-panel p { font-weight: 400; }

#summary { display: flex; flex-direction: column; justify-content: center; height: 1.96rem; padding: 0 0.24rem; text-align: center; }
#total-caption { font-size: 0.36rem; }
#total { color: var(--accent); font-size: 1.08rem; line-height: 1.22rem; }

#round { display: grid; grid-template: 0.4rem 0.76rem auto / minmax(0, 4fr) minmax(0, 3fr); align-content: center; align-items: center; height: 2.56rem; padding: 0 0.08rem; }
.round-kicker, #round-title { grid-column: 1 / 3; }
.round-kicker { display: flex; align-items: center; color: var(--primary); font-size: 0.34rem; }
#round-title { font-size: 0.72rem; }
#round .amount { line-height: 0.8rem; }
#round-total { margin-right: 0.2rem; color: var(--accent); font-size: 0.76rem; }
.event-total { padding-left: 0.22rem; border-left: 0.02rem solid var(--border-button-on-dark); }
#event-total { font-size: 0.48rem; }

#fund, #leaderboard-panel { background: rgba(255, 255, 255, 0.1); }
#fund { display: grid; grid-template-columns: minmax(0, 6fr) minmax(0, 5fr); gap: 0 0.24rem; align-content: center; align-items: baseline; height: 2.56rem; padding: 0 0.4rem; }
#fund-title, #fund-goal { text-align: right; }
#fund-total { font-size: 0.96rem; }
#fund-goal { font-size: 0.48rem; }
.fund-bars { position: relative; grid-column: 1 / -1; height: 0.44rem; margin-top: 0.1rem; overflow: hidden; border-radius: 1rem; background: var(--border-on-dark); }
progress { position: absolute; top: 0; left: 0; width: 100%; height: 100%; border: 0; background: none; -webkit-appearance: none; appearance: none; }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { background: var(--accent); transition: width 0.6s; }
progress::-moz-progress-bar { background: var(--accent); }
.has-round #fund { grid-template-columns: minmax(0, 1fr); padding: 0 0.28rem; }
.has-round #fund-caption { display: none; }
.has-round #fund-title, .has-round #fund-goal { font-size: 0.32rem; text-align: left; }
.has-round #fund-total { font-size: 0.68rem; }
.has-round .fund-bars { height: 0.24rem; }

/* The three bars lie on each other, longest first, so each shows as one segment. */
#pledged-bar, #paid-bar, #fund-breakdown, #leaderboard-panel .label { display: none; }
.has-breakdown #pledged-bar, .has-breakdown #paid-bar, .has-breakdown #leaderboard-panel .label { display: block; }
.has-breakdown #fund, .has-breakdown #round { height: 3.56rem; }
.has-breakdown #fund-progress::-webkit-progress-value { background: #fff; }
.has-breakdown #fund-progress::-moz-progress-bar { background: #fff; }
#pledged-bar::-webkit-progress-value { background: var(--border-button-on-dark); background: repeating-linear-gradient(135deg, #fff 0, #fff 0.04rem, transparent 0.04rem, transparent 0.14rem); }
#pledged-bar::-moz-progress-bar { background: var(--border-button-on-dark); background: repeating-linear-gradient(135deg, #fff 0, #fff 0.04rem, transparent 0.04rem, transparent 0.14rem); }
.has-breakdown #fund-breakdown { display: grid; grid-column: 1 / -1; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 0 0.24rem; margin-top: 0.16rem; }
#fund-breakdown dt { display: flex; align-items: center; white-space: nowrap; }
#fund-breakdown dt::before { width: 1em; height: 1em; margin-right: 0.14rem; border-radius: 0.08rem; background: #fff; content: ''; }
#fund-breakdown :first-child > dt::before { background: var(--accent); }
#fund-breakdown :last-child > dt::before { background: var(--border-button-on-dark); background: repeating-linear-gradient(135deg, #fff 0, #fff 0.04rem, transparent 0.04rem, transparent 0.14rem); }
#fund-breakdown dd { margin-left: 0.46rem; font-size: 0.44rem; }
#paid-amount { color: var(--accent); }
.has-round.has-breakdown #fund-breakdown { display: block; font-size: 0.26rem; }
.has-round #fund-breakdown > div { display: flex; align-items: center; height: 0.36rem; }
.has-round #fund-breakdown dd { flex: 1; margin-left: 0.12rem; font-size: 0.28rem; text-align: right; }
#leaderboard-panel .label { width: 1.1rem; margin-left: auto; padding-right: 0.12rem; font: 0.24rem/1.1 Inter, system-ui, sans-serif; text-align: right; }

.gifts { display: grid; grid-template: minmax(0, 1fr) auto / minmax(0, 1fr); }
.latest-card { display: flex; flex-direction: column; justify-content: center; padding: 0 0.28rem; background: var(--primary); background: linear-gradient(115deg, var(--accent), var(--primary)); color: var(--text-primary); text-align: center; }
.latest-card .display { font-size: 0.76rem; line-height: 1.18rem; }
#first-gift-hint { font-size: 0.36rem; }
#latest-content { flex: none; }
#latest-name { font-size: 1.1em; letter-spacing: -0.02em; }
#latest-amount { font-size: 1.8em; line-height: 1.12; }
.card-message { letter-spacing: -0.02em; line-height: 1.25; }
#other-gifts { display: inline-block; margin-top: 0.06rem; padding: 0.02rem 0.24rem; border-radius: 1rem; background: var(--surface); font-size: 0.32rem; }
#other-gifts:empty { display: none; }
.card-heading { position: relative; }
.card-heading.has-notes { padding: 0 0.84rem; }
.card-heading img { position: absolute; top: 0.04rem; left: 0; display: none; width: 0.56rem; transform: rotate(-18deg); }
.card-heading img + img { right: 0; left: auto; transform: rotate(18deg); }
body:not(.calm) .has-notes img { display: block; }

#feed { font-size: 0.36rem; }
.calm #feed, .has-round #feed, .has-fund #feed, .has-account #feed { display: none; }
#feed li { display: flex; align-items: center; height: 0.72rem; padding: 0 0.08rem; }
#feed li:first-child { margin-top: 0.16rem; }
#feed li + li { border-top: 1px solid var(--border-on-dark); }
#feed .name { margin: 0 0.16rem; line-height: 1.1; }
#feed .icon { width: 0.38rem; height: 0.38rem; color: var(--primary); }
#feed .anonymous .icon:first-child, #feed :not(.anonymous) > .icon + .icon { display: none; }
li .amount { color: var(--accent); }

#account { display: flex; flex-direction: column; justify-content: center; padding: 0 0.36rem; background: var(--surface); color: var(--text-primary); font-size: 0.34rem; }
#account > div { display: flex; align-items: center; justify-content: space-between; }
#account .icon { color: var(--text-brand); }
.account-bank { margin: 0 0.24rem 0 0.1rem; font-weight: 400; }
#account-name { flex: 1; text-align: right; }
#account-number { font-size: 1rem; line-height: 1.04; }
#account-notice { width: 3.62rem; padding: 0.06rem 0.16rem; border-radius: 0.2rem; background: var(--primary-muted); font-size: 0.32rem; letter-spacing: -0.02em; line-height: 0.36rem; text-align: center; }

#leaderboard-panel { display: grid; grid-template: 0.82rem minmax(0, 1fr) / minmax(0, 1fr); padding: 0 0.12rem 0.14rem; }
#leaderboard-panel h2 { display: flex; align-items: center; padding-left: 0.14rem; font-size: 0.54rem; }
#leaderboard-panel .icon { color: var(--accent); }
#leaderboard { display: flex; flex-direction: column; min-height: 100%; line-height: 1.12; }
#leaderboard li { display: flex; flex: 1 0 auto; align-items: center; padding: 0.02rem 0.12rem; border-radius: 0.2rem; counter-increment: rank; }
#leaderboard p { display: flex; flex: 1; align-items: center; min-width: 0; margin-left: 0.12rem; }
#leaderboard .name { margin-right: 0.12rem; }
.honorific { display: block; color: var(--text-on-dark-secondary); font-weight: 400; }
#leaderboard.inline p { display: block; }
#leaderboard.inline .honorific { display: inline; }
#leaderboard.inline .amount { float: right; }
#leaderboard li::before { flex: none; width: 0.46rem; border-radius: 50%; font-size: 0.32rem; line-height: 0.46rem; text-align: center; content: counter(rank); }
.has-fund #leaderboard li::before { width: 0.33rem; font-size: 0.24rem; line-height: 0.33rem; }
#leaderboard li:nth-child(-n + 3)::before { background: var(--accent); color: var(--text-primary); }
#leaderboard li:nth-child(2)::before { background: var(--text-on-dark-secondary); }
#leaderboard li:nth-child(3)::before { background: var(--primary); }
#leaderboard li[aria-hidden='false']:first-child { background: var(--accent-subtle); }
#leaderboard li:first-child span { color: var(--text-primary); }
#leaderboard li:first-child .honorific { color: var(--text-secondary); }
#leaderboard li[aria-hidden='true'] { opacity: 0.45; }
#leaderboard li[aria-hidden='true'] p { border-top: 0.02rem solid var(--border-button-on-dark); }

/* Without the script that fits them, texts are small enough for long values. */
.canvas:not(.fitted) #title, .canvas:not(.fitted) #round-total { font-size: 0.46rem; }
.canvas:not(.fitted) #total, .canvas:not(.fitted) #fund-total { font-size: 0.64rem; }
.canvas:not(.fitted) #round-title, .canvas:not(.fitted) #event-total { font-size: 0.34rem; }
.canvas:not(.fitted) #leaderboard, .canvas:not(.fitted) #feed { font-size: 0.24rem; }

body.calm { background: var(--theme-base) var(--theme-pattern) center top / 4.8rem; }
/* The gradient keeps the title legible on any pattern. */
.calm .backdrop { z-index: 0; height: 100%; background: none; background: linear-gradient(var(--theme-background) 5%, transparent 30%); }
.calm .backdrop::after { display: block; height: 100%; background: var(--theme-background); opacity: 0.45; content: ''; }
.calm .canvas-header { top: 0.3rem; }
.calm #summary, .calm #round, .calm #fund, .calm #leaderboard-panel { background: var(--theme-background); box-shadow: 0 0 0 0.02rem var(--border-on-dark); }
.calm #round { padding: 0 0.32rem; }
.calm .latest-card { background: var(--accent-subtle); }
.calm #latest-caption { color: var(--text-secondary); font-size: 0.32rem; }
.calm #latest-amount { color: var(--theme-dark); }
.calm .card-message { font-weight: 400; }

/* The layer lies beside the QR panel and above the account, and clips its notes, so none covers either. */
#falling-notes { position: absolute; top: 0; right: 0; bottom: 0; left: 5.6rem; overflow: hidden; pointer-events: none; }
.has-account #falling-notes { bottom: 2.68rem; }
#falling-notes img { position: absolute; top: 0; left: 0; border-radius: 0.06rem; box-shadow: 0 0.04rem 0.14rem rgba(0, 0, 0, 0.27); }

.corner-label { position: absolute; bottom: 0; display: flex; align-items: center; height: 0.56rem; padding: 0; border: 0; background: none; font-size: 0.32rem; }
.corner-label > .icon { margin-right: 0.12rem; }
.corner-label .icon { width: 1em; height: 1em; }
#connection-status { left: 0.8rem; color: var(--accent); }
#full-screen { right: 0.8rem; cursor: pointer; transition: opacity 0.3s; }
.idle #full-screen:not(:focus-visible) { opacity: 0; }
:fullscreen #full-screen { display: none; }
.idle { cursor: none; }
