html { overscroll-behavior: none; }
body.themed { background: var(--theme-background); background: linear-gradient(var(--theme-background), var(--theme-dark) 65%, var(--theme-background)) var(--theme-background); }
.page { min-height: 100vh; min-height: 100dvh; overflow: hidden; }
.page.finished .while-throwing, .page:not(.finished) .when-finished { display: none; }

header { position: relative; padding: 26px 20px 0; color: var(--text-on-dark-secondary); text-align: center; }
header h1 { margin: 3vh 0 6px; color: #fff; }
.receipt-link { position: absolute; top: 16px; right: 20px; display: flex; align-items: center; justify-content: center; width: 44px; height: 44px; border: 1px solid var(--border-button-on-dark); border-radius: 50%; background: rgba(255, 255, 255, 0.08); color: #fff; }
form { display: flex; flex: 1; flex-direction: column; }
footer { position: relative; display: flex; align-items: center; padding: 12px 20px 20px; }
footer p { flex: 1; margin-right: 8px; }
footer p > * { display: block; }
footer strong { font-size: 1rem; font-size: min(1.25rem, 4.6vw); white-space: nowrap; }
footer .button { flex: none; width: auto; }

/* 1em is the width of a note. */
.swipe-area { position: relative; display: flex; flex: 1; align-items: center; justify-content: center; min-height: 2.45em; font-size: 120px; font-size: min(180px, 21.5vh); }
.swipe-area > * { position: absolute; }
.halo { width: 2.45em; fill: none; stroke: var(--theme-base); }
.halo-dots { stroke: var(--theme-light); stroke-dasharray: 0 1; stroke-linecap: round; stroke-width: 2.5; }
.halo-rays { stroke-dasharray: 0.3 0.7; stroke-width: 14; }
.sparkle { width: 20px; height: 20px; background: var(--accent); clip-path: path('M10 0Q11.5 8.5 20 10Q11.5 11.5 10 20Q8.5 11.5 0 10Q8.5 8.5 10 0Z'); }
.sparkle:nth-of-type(1) { top: 6%; left: 10%; }
.sparkle:nth-of-type(2) { top: 12%; right: 9%; background: var(--primary); transform: scale(1.4); }
.sparkle:nth-of-type(3) { bottom: 12%; left: 6%; transform: scale(0.8); }
.sparkle:nth-of-type(4) { right: 7%; bottom: 8%; background: var(--primary); }
.fanned { transform-origin: 50% 100%; }
.fanned:nth-of-type(5) { transform: translateY(-8%) rotate(-22deg) scale(0.88); }
.fanned:nth-of-type(6) { transform: translateY(-8%) rotate(22deg) scale(0.88); }
.fanned:nth-of-type(7) { transform: translateY(-4%) rotate(-10deg) scale(0.92); }
.fanned:nth-of-type(8) { transform: translateY(-4%) rotate(10deg) scale(0.92); }
.top-note { cursor: grab; touch-action: none; -webkit-user-select: none; user-select: none; -webkit-tap-highlight-color: transparent; }
.top-note .amount { position: absolute; top: 70.5%; left: 0; width: 100%; font-size: 0.15em; line-height: 1.2; }
.flying { pointer-events: none; }
.medallion { display: flex; align-items: center; justify-content: center; width: 1em; height: 1em; border-radius: 50%; background: var(--accent); box-shadow: 0 0 0 14px rgba(255, 194, 75, 0.2); color: var(--text-primary); }
.medallion .icon { font-size: 0.4em; }
.medallion .note { position: absolute; }
.medallion .note:nth-child(1) { transform: rotate(22.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(2) { transform: rotate(67.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(3) { transform: rotate(112.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(4) { transform: rotate(157.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(5) { transform: rotate(202.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(6) { transform: rotate(247.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(7) { transform: rotate(292.5deg) translateY(-0.86em) scale(0.2); }
.medallion .note:nth-child(8) { transform: rotate(337.5deg) translateY(-0.86em) scale(0.2); }

.thanks .state { margin-bottom: auto; }
.thanks .medallion { margin-bottom: 28px; font-size: 120px; }
.thanks .button { width: 100%; }
