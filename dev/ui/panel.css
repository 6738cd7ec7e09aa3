/* The control panel. */

.panel {
  position: fixed;
  z-index: 2;
  inset: 0 auto 0 var(--panel-left);
  width: var(--panel-width);
  display: grid;
  align-content: start;
  gap: 12px;
  padding: var(--top) 4px;
  overflow-y: auto;
  scrollbar-width: thin;
  font:
    14px/20px Nunito_400Regular,
    sans-serif;
}

.panel.drawer {
  inset: 0 0 auto;
  width: auto;
  max-height: 62%;
  padding: calc(var(--status-bar) + 8px) 12px 12px;
  border-bottom: 1px solid var(--edge);
  border-radius: 0 0 24px 24px;
  background: var(--page);
  box-shadow: 0 12px 48px #000;
}

.panel header {
  display: grid;
  grid-template-columns: auto 1fr;
  align-items: center;
  gap: 14px;
}

.panel :is(h2, h3, strong, button.main) {
  font-family: Nunito_800ExtraBold, sans-serif;
}

.panel h2,
.readout strong {
  display: block;
  color: var(--text);
  font-size: 20px;
  line-height: 28px;
}

.panel p {
  color: var(--secondary);
}

.group {
  padding: 14px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}

.group.lead {
  display: grid;
  gap: 8px;
}

.group h3 {
  margin-bottom: 6px;
  color: var(--secondary);
  font-size: 12px;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

.buttons {
  display: flex;
  gap: 8px;
}

.panel :is(button, select, [type='datetime-local']) {
  min-height: 36px;
  padding: 0 8px;
  border: 1px solid var(--edge);
  border-radius: 10px;
  background: var(--recessed);
  font-family: Nunito_600SemiBold, sans-serif;
}

.panel button {
  flex: auto;
  min-height: 44px;
}

.panel button:hover {
  border-color: var(--orange);
}

aside button:active {
  scale: 0.97;
}

.panel button.main {
  border-color: var(--orange);
  background: var(--orange);
  color: var(--ink);
}

.panel button:disabled {
  border-color: var(--border);
  background: none;
  color: var(--muted);
  cursor: default;
}

.set-clock input {
  flex: 2 1 0;
  min-width: 0;
  color: inherit;
  font-size: inherit;
}

.panel .set-clock button {
  flex: none;
}

.setting {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 42px;
}

.setting select {
  flex: none;
  width: 52%;
}

.setting input {
  width: 20px;
  height: 20px;
  accent-color: var(--orange);
}
