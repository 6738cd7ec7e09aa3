/* The frame and the system's own screens. Simulator.tsx sets the variables. */

aside,
aside * {
  box-sizing: border-box;
}

:where(aside) :where(h2, h3, p, pre) {
  margin: 0;
}

:where(aside) :where(button, select, h2, h3, b, strong) {
  font: inherit;
  color: inherit;
}

:where(aside) :where(button, select, label) {
  cursor: pointer;
}

/* The app's dialogs are children of the body. A transform keeps their fixed parts on the screen. */
.screen,
body > div:has([aria-modal]) {
  position: fixed;
  left: var(--left);
  top: var(--top);
  width: var(--width);
  height: var(--height);
  border-radius: var(--corner);
  overflow: clip;
  transform: translateZ(0);
}

.screen *,
[aria-modal] * {
  scrollbar-width: none;
}

:lang(ko) {
  word-break: keep-all;
}

.bezel {
  box-shadow:
    0 0 0 9px #000,
    0 0 0 11px var(--edge),
    0 20px 140px 10px #fb923c24;
}

.app {
  display: flex;
  flex-direction: column;
}

.system {
  z-index: 1;
  font-family: -apple-system, 'Segoe UI', Roboto, Arial, sans-serif;
  pointer-events: none;
}

.status-bar {
  position: absolute;
  inset: 0 0 auto;
  height: var(--status-bar);
  padding: 0 8%;
  justify-content: space-between;
  font-size: 14px;
  font-weight: 600;
}

.status-bar,
.status-bar span {
  display: flex;
  align-items: center;
  gap: 6px;
}

.handle {
  position: fixed;
  z-index: 3;
  top: var(--top);
  left: calc(var(--left) + var(--width) / 2 - 52px);
  width: 104px;
  height: var(--status-bar);
  padding: calc(var(--status-bar) / 2 - 12px) 0;
  border: 0;
  background: none;
}

.handle span,
.handle:empty::before {
  content: '';
  display: block;
  height: 24px;
  border-radius: 12px;
  background: #000;
  color: var(--orange);
  font:
    12px/24px Nunito_800ExtraBold,
    sans-serif;
}

.cover,
.scrim {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  pointer-events: auto;
}

.cover {
  gap: 14px;
  padding: calc(var(--status-bar) + 6vh) 24px 28px;
  text-align: center;
  overflow-wrap: anywhere;
  background: linear-gradient(#0b1020, #1b1630 55%, #4a2412);
}

.ringing {
  background: linear-gradient(#000, #17110d);
}

.off {
  background: #000;
}

.ringing h2 {
  font-size: 24px;
  font-weight: 600;
}

.big-clock strong {
  font-size: 84px;
  font-weight: 600;
  letter-spacing: -2px;
}

.sound {
  display: flex;
  justify-content: center;
  gap: 8px;
  color: var(--secondary);
  font-size: 14px;
}

.cover-actions {
  display: grid;
  gap: 12px;
  margin-top: auto;
  font-size: 14px;
}

.system-button {
  flex: none;
  padding: 16px;
  border: 0;
  border-radius: 30px;
  background: #ffffff24;
  font-size: 17px;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.system-button.stop {
  background: var(--text);
  color: var(--ink);
}

.system-button.plain {
  padding: 14px;
  background: none;
  color: var(--secondary);
  font-size: 14px;
}

.live-activity {
  width: 100%;
  border: 0;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 16px;
  border-radius: 22px;
  background: var(--page);
  text-align: left;
}

.live-activity span {
  flex: 1;
  color: var(--secondary);
  font-size: 13px;
}

.live-activity b {
  display: block;
  color: var(--text);
  font-size: 15px;
  font-weight: 600;
}

.live-activity strong {
  color: var(--orange);
  font-size: 30px;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
}

.scrim {
  justify-content: flex-end;
  padding: var(--status-bar) 8px 8px;
  background: #0009;
}

.sheet {
  display: flex;
  flex-direction: column;
  gap: 12px;
  min-height: 0;
  padding: 24px 20px 20px;
  border-radius: 38px;
  overflow-y: auto;
  background: #2c2c2e;
  font-size: 15px;
}

.sheet h2 {
  font-size: 18px;
  font-weight: 600;
}

.sheet img {
  min-height: 0;
  border-radius: 14px;
  object-fit: contain;
}

.sheet pre {
  font: inherit;
  white-space: pre-wrap;
  overflow-y: auto;
}

/* As on a phone, a tab that is not shown is laid out, and the keyboard cannot reach it. */
.app [style*='z-index: -1'] {
  visibility: hidden;
}
