html { overscroll-behavior: none; }
body.themed { background-image: linear-gradient(var(--theme-background), var(--theme-dark) 65%, var(--theme-background)); }
.page { min-height: 100dvh; overflow: hidden; }
.page.finished .while-throwing, .page:not(.finished) .when-finished { display: none; }

header { position: relative; padding: 26px 20px 0; color: var(--text-secondary); text-align: center; }
header h1 { margin: 3vh 0 6px; color: #fff; }
.receipt-link { position: absolute; top: 16px; right: 20px; display: grid; place-items: center; width: 44px; height: 44px; border: 1px solid var(--border-button); border-radius: 50%; background: #ffffff14; color: #fff; }
form { display: flex; flex: 1; flex-direction: column; }
footer { position: relative; display: flex; align-items: center; gap: 8px; padding: 12px 20px 20px; }
footer p { display: grid; flex: 1; }
footer strong { font-size: min(1.25rem, 4.6vw); white-space: nowrap; }
footer .button { flex: none; width: auto; }

.swipe-area { --note-width: min(180px, 21.5vh); position: relative; display: flex; flex: 1; align-items: center; justify-content: center; min-height: calc(var(--note-width) * 2.45); }
.swipe-area > * { position: absolute; }
.halo { width: calc(var(--note-width) * 2.45); fill: none; stroke: var(--theme-base); }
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
.top-note .amount { position: absolute; top: 70.5%; left: 0; width: 100%; font-size: calc(var(--note-width) * 0.15); line-height: 1.2; }
.flying { pointer-events: none; }
.medallion { display: grid; place-items: center; width: var(--note-width); height: var(--note-width); border-radius: 50%; background: var(--accent); box-shadow: 0 0 0 14px #ffc24b33; color: var(--text-primary); font-size: calc(var(--note-width) * 0.4); }
.medallion .note { position: absolute; transform: rotate(var(--angle)) translateY(calc(var(--note-width) * -0.86)) scale(0.2); }
.medallion .note:nth-child(1) { --angle: 22.5deg; }
.medallion .note:nth-child(2) { --angle: 67.5deg; }
.medallion .note:nth-child(3) { --angle: 112.5deg; }
.medallion .note:nth-child(4) { --angle: 157.5deg; }
.medallion .note:nth-child(5) { --angle: 202.5deg; }
.medallion .note:nth-child(6) { --angle: 247.5deg; }
.medallion .note:nth-child(7) { --angle: 292.5deg; }
.medallion .note:nth-child(8) { --angle: 337.5deg; }
