.pass { overflow: hidden; border-radius: 24px; color: var(--text-primary); }
.pass .secondary, .pass .caption { color: var(--text-secondary); }
.pass-art { height: 92px; background: var(--theme-base) var(--theme-pass-strip) center top / 176px; box-shadow: inset 0 -40px 24px -16px var(--theme-base); }
.pass-titles { padding: 0 20px 16px; background: var(--theme-base); color: #fff; font-size: 0.875rem; }
.pass-code { padding: 8px 0 20px; background: var(--surface); text-align: center; }
.pass-code .qr-code { max-width: 287px; margin: 0 auto; }
.pass-stub { position: relative; display: grid; gap: 12px; padding: 16px 24px 20px; border-top: 2px dashed #e4dad0; background: var(--surface); }
.pass-stub::before, .pass-stub::after { content: ''; position: absolute; top: -15px; width: 28px; height: 28px; border-radius: 50%; background: var(--theme-background); }
.pass-stub::before { left: -14px; }
.pass-stub::after { right: -14px; }
.pass-row { display: flex; flex-wrap: wrap; align-items: center; justify-content: space-between; margin: -4px; }
.pass-row > * { margin: 4px; }
.pass-row dd { font-weight: 600; }
.pass-name { font-size: 1.25rem; font-weight: 700; letter-spacing: -0.02em; }
.pass-session { display: flex; justify-content: space-between; padding-top: 12px; border-top: 1px solid var(--border); }
.pass-session dl { flex: none; max-width: 40%; margin-left: 12px; text-align: right; }
