/* The canvas is 1920 by 1080 design pixels, scaled uniformly to fit the window. 1rem is 100 design pixels. */
html { height: 100%; font-size: 5.2083vw; }
@media (min-aspect-ratio: 16/9) { html { font-size: 9.2592vh; } }
body.themed { display: grid; place-content: center; height: 100%; overflow: hidden; background: var(--theme-background); background: linear-gradient(var(--theme-background) 20%, var(--theme-dark)); font-size: 0.34rem; font-weight: 600; line-height: 1.25; }
ul, ol { padding: 0; list-style: none; }
.band { position: fixed; top: 0; right: 0; left: 0; z-index: 1; height: 0.48rem; background: var(--theme-band) left top / 1.44rem; }
.canvas { position: relative; display: flex; width: 19.2rem; height: 10.8rem; padding: 2rem 0.64rem 0.56rem; }
.gifts, #leaderboard-panel { margin-left: 0.4rem; }
.display { font-family: Playfair, Georgia, serif; font-variant-numeric: lining-nums; font-weight: 800; }
.name { flex: 1; overflow: hidden; letter-spacing: -0.025em; line-height: 1.6; text-overflow: ellipsis; white-space: nowrap; }
.amount { white-space: nowrap; }

.canvas-header { position: absolute; top: 0.48rem; right: 0.64rem; left: 0.64rem; display: flex; align-items: center; justify-content: space-between; height: 1.52rem; }
.canvas-header > * + * { margin-left: 0.4rem; }
#title { overflow: hidden; font-size: 1.04rem; line-height: 1.52rem; text-overflow: ellipsis; white-space: nowrap; }
.wordmark { flex: none; font-size: 0.68rem; }
.wordmark img { width: 0.64rem; height: 0.64rem; margin-right: 0.16rem; }

.sparkles i { position: absolute; width: 1em; height: 1em; background: var(--accent); clip-path: polygon(50% 0, 62% 38%, 100% 50%, 62% 62%, 50% 100%, 38% 62%, 0 50%, 38% 38%); }
.sparkles :nth-child(1) { top: 2.04rem; left: 6.04rem; font-size: 0.36rem; }
.sparkles :nth-child(2) { top: 1.6rem; left: 13.26rem; font-size: 0.28rem; }
.sparkles :nth-child(3) { top: 0.62rem; left: 15.58rem; font-size: 0.24rem; }
.sparkles :nth-child(4) { top: 1.65rem; left: 9.05rem; font-size: 0.22rem; background: var(--primary); }
.sparkles :nth-child(5) { top: 1.55rem; left: 15.15rem; font-size: 0.3rem; background: var(--primary); }
.sparkles :nth-child(6) { top: 1.64rem; left: 10.24rem; }
.sparkles :nth-child(7) { top: 0.7rem; left: 11.43rem; }
.sparkles :nth-child(n + 6) { font-size: 0.13rem; background: #ffb3cf; clip-path: circle(); }

.qr-panel { display: flex; flex: none; flex-direction: column; align-items: center; width: 4.92rem; padding: 0.44rem 0 0.4rem; border-radius: 0.4rem; background: var(--surface); color: var(--text-primary); text-align: center; }
.qr-panel h2 { z-index: 1; font-size: 0.69rem; line-height: 0.72rem; }
#qr-code { width: 4.9rem; margin: -0.09rem 0 -0.17rem; }
.short-url { display: grid; grid-template-columns: 4.4rem; letter-spacing: -0.008rem; line-height: 0.48rem; }
.short-url span { overflow: hidden; overflow: clip visible; font-size: 0.4rem; white-space: nowrap; }
.pill { display: flex; align-items: center; height: 0.72rem; margin-top: auto; padding: 0 0.32rem; border-radius: 1rem; background: var(--primary); letter-spacing: -0.01em; }
.pill > .icon { margin-right: 0.12rem; }
.pill .icon { width: 0.36rem; height: 0.36rem; }
#closed-panel { justify-content: center; padding: 0.4rem; }
#closed-panel > * + * { margin-top: 0.24rem; }
#closed-panel img { width: 100%; }
#closed-panel h2 { font-size: 0.88rem; line-height: 0.88rem; }
#closed-panel p { font-weight: 400; }

.gifts { display: grid; flex: 1; grid-template: auto minmax(0, 1fr) auto / minmax(0, 1fr); min-width: 0; }
.summary { padding-bottom: 0.28rem; text-align: center; }
#total-caption { margin: 0 0.56rem; overflow: hidden; color: var(--text-on-dark-secondary); font-size: 0.36rem; font-weight: 400; line-height: 0.46rem; text-overflow: ellipsis; white-space: nowrap; }
#total { overflow: hidden; overflow: clip visible; color: var(--accent); font-size: 1.08rem; line-height: 1.31rem; }
#fund { display: flex; align-items: center; font-size: 0.32rem; white-space: nowrap; }
#fund > * + * { margin-left: 0.2rem; }
progress { flex: 1; min-width: 0; height: 0.24rem; overflow: hidden; border: 0; border-radius: 1rem; background: var(--border-on-dark); -webkit-appearance: none; appearance: none; }
progress::-webkit-progress-bar { background: none; }
progress::-webkit-progress-value { border-radius: 1rem; background: var(--accent); transition: width 0.6s; }
progress::-moz-progress-bar { border-radius: 1rem; background: var(--accent); }

.latest-card { position: relative; z-index: 0; display: flex; flex-direction: column; justify-content: center; padding: 0.16rem 0.32rem; border-radius: 0.4rem; background: var(--primary); background: linear-gradient(115deg, var(--accent) -20%, var(--primary)); color: var(--text-primary); text-align: center; }
.latest-card .display { font-size: 0.84rem; }
#latest-name, .card-message { display: -webkit-box; flex: none; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden; letter-spacing: -0.025em; }
#latest-name { font-size: 0.6rem; line-height: 1.3; }
#latest-amount { flex: none; overflow: hidden; overflow: clip visible; font-size: 1.16rem; line-height: 1.22; }
.card-message { font-size: 0.4rem; line-height: 1.3; }
#first-gift-hint { margin: 0 1.1rem; }
/* Without the script that fits them, the amounts are small enough for any value. */
#total:not(.fitted), #latest-amount:not(.fitted) { font-size: 0.76rem; }
/* A card whose text is too long for the full sizes. */
.compact #latest-name { font-size: 0.4rem; }
.compact #latest-amount { font-size: 0.8rem; }
.compact .card-message { -webkit-line-clamp: 3; font-size: 0.32rem; line-height: 1.22; }
.gifts:has(#fund:not([hidden])) .compact .card-message { -webkit-line-clamp: 2; }
#other-gifts { position: absolute; bottom: -0.24rem; align-self: center; padding: 0.04rem 0.24rem; border-radius: 1rem; background: var(--surface); font-size: 0.32rem; }
#other-gifts:empty { display: none; }
.card-notes img { position: absolute; z-index: -1; filter: drop-shadow(0 0.04rem 0.06rem rgba(0, 0, 0, 0.27)); }
.card-notes :nth-child(1) { top: -0.22rem; left: 0.12rem; width: 0.72rem; transform: rotate(-32deg); }
.card-notes :nth-child(2) { top: -0.16rem; right: 0.24rem; width: 0.46rem; transform: rotate(47deg); }
.card-notes :nth-child(3) { top: 1.04rem; right: 0.1rem; width: 0.58rem; transform: rotate(-16deg); }
.card-notes :nth-child(4) { bottom: 1.05rem; left: 0.21rem; width: 0.41rem; transform: rotate(26deg); }
.card-notes :nth-child(5) { right: 0.08rem; bottom: 0.02rem; width: 0.38rem; transform: rotate(55deg); }
.wide .card-notes { display: none; }

#feed { font-size: 0.4rem; }
#feed li:first-child { margin-top: 0.29rem; }
#feed .name { margin: 0 0.16rem; letter-spacing: -0.01em; }
#feed li { display: flex; align-items: center; height: 0.78rem; padding: 0 0.08rem; }
#feed li + li { border-top: 1px solid var(--border-on-dark); }
#feed .icon { width: 0.38rem; height: 0.38rem; color: var(--primary); }
#feed .anonymous .icon:first-child, #feed :not(.anonymous) > .icon + .icon { display: none; }
li .amount { color: var(--accent); }

#leaderboard-panel { flex: none; width: 5.7rem; padding: 0.14rem 0.16rem; border-radius: 0.4rem; background: rgba(255, 255, 255, 0.08); }
#leaderboard-heading { display: flex; align-items: center; height: 0.86rem; padding-left: 0.14rem; font-size: 0.59rem; }
#leaderboard-heading > .icon { margin-right: 0.18rem; }
#leaderboard-heading .icon { width: 0.44rem; height: 0.44rem; color: var(--accent); }
#leaderboard li { display: flex; align-items: center; height: 0.7rem; padding: 0 0.16rem 0 0.12rem; border-radius: 0.22rem; counter-increment: rank; }
#leaderboard .name { margin: 0 0.14rem; }
#leaderboard li::before { flex: none; width: 0.5rem; border-radius: 50%; font-size: 0.32rem; line-height: 0.5rem; text-align: center; content: counter(rank); }
#leaderboard li:nth-child(-n + 3)::before { background: var(--accent); color: var(--text-primary); }
#leaderboard li:nth-child(2)::before { background: var(--text-on-dark-secondary); }
#leaderboard li:nth-child(3)::before { background: var(--primary); }
#leaderboard li[aria-hidden='false']:first-child { background: var(--accent-subtle); }
#leaderboard li:first-child span { color: var(--text-primary); }
#leaderboard li[aria-hidden='true'] { opacity: 0.45; }
#leaderboard li[aria-hidden='true'] .name { border-top: 0.02rem solid var(--border-button-on-dark); }

/* The layer starts to the right of the QR panel and clips its notes, so none covers the code. */
#falling-notes { position: absolute; top: 0; right: 0; bottom: 0; left: 5.6rem; overflow: hidden; pointer-events: none; }
#falling-notes img { position: absolute; top: 0; left: 0; border-radius: 0.06rem; box-shadow: 0 0.04rem 0.14rem rgba(0, 0, 0, 0.27); }

.corner-label { position: absolute; bottom: 0; display: flex; align-items: center; height: 0.56rem; padding: 0; border: 0; background: none; font-size: 0.32rem; }
.corner-label > .icon { margin-right: 0.12rem; }
.corner-label .icon { width: 1em; height: 1em; }
#connection-status { left: 0.8rem; color: var(--accent); }
#full-screen { right: 0.8rem; cursor: pointer; transition: opacity 0.3s; }
.idle #full-screen:not(:focus-visible) { opacity: 0; }
:fullscreen #full-screen { display: none; }
.idle { cursor: none; }
