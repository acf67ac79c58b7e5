/* The colours, spacing and type sizes are those of LOOK.md. */
:root {
  --background: #f2f2f6;
  --surface: #ffffff;
  --text: #1c1c1e;
  --text-secondary: #6c6c70;
  --separator: #e5e5ea;
  --action: #0074ad;
  --on-action: #ffffff;
  --action-surface: #e1f5fe;
  --success: #0f766a;
  --success-surface: #e0f6f2;
  --warning: #8a5300;
  --warning-surface: #fff3dc;
  --danger: #d70015;
  --radius: 12px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #000000;
    --surface: #1c1c1e;
    --text: #ffffff;
    --text-secondary: #a1a1a6;
    --separator: #38383a;
    --action: #3cc2ff;
    --on-action: #002233;
    --action-surface: #0b2f40;
    --success: #6fe0ce;
    --success-surface: #0f332e;
    --warning: #ffc25c;
    --warning-surface: #3a2a08;
    --danger: #ff6961;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

[hidden] {
  display: none !important;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  min-height: 100dvh;
  padding: clamp(32px, 9vmin, 144px) 16px 8px;
  background: var(--background);
  color: var(--text);
  font:
    1.0625rem / 1.35 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

main {
  flex: 1;
  width: 100%;
  max-width: 26rem;
}

header {
  margin-bottom: 32px;
  padding: 0 8px;
  text-align: center;
  text-wrap: balance;
}

h1 {
  margin: 16px 0 8px;
  font-size: 1.75rem;
  font-weight: 800;
  line-height: 1.2;
}

header p {
  color: var(--text-secondary);
}

strong {
  color: var(--text);
  font-weight: 600;
}

footer a {
  display: block;
  margin-top: 24px;
  padding: 14px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
  text-decoration: none;
}

:focus-visible {
  outline: 2px solid var(--action);
  outline-offset: 2px;
}

.icon-tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 24%;
  background: var(--action-surface);
  color: var(--action);
}

.icon-tile.success {
  background: var(--success-surface);
  color: var(--success);
}

.icon-tile.warning {
  background: var(--warning-surface);
  color: var(--warning);
}

.icon-tile svg {
  width: 52%;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

header .icon-tile,
.logo {
  width: 84px;
  height: 84px;
  margin: 0 auto;
}

.logo {
  display: block;
  border-radius: 24%;
}

.card {
  padding-left: 16px;
  border-radius: var(--radius);
  background: var(--surface);
  list-style: none;
}

.card > * + * {
  border-top: 1px solid var(--separator);
}

.card li {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px 16px 12px 0;
}

.card li div span {
  display: block;
  color: var(--text-secondary);
  font-size: 0.875rem;
}

.card:has(input:focus) {
  outline: 2px solid var(--action);
}

.card:has([aria-invalid]) {
  outline: 2px solid var(--danger);
}

.field {
  display: grid;
  grid-template-columns: 1fr auto;
}

.field label {
  padding-top: 10px;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.field button {
  grid-area: 1 / 2 / span 2;
}

.field input {
  grid-column: 1;
  min-width: 0;
  min-height: 44px;
  margin-top: -6px;
  border: 0;
  outline: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-overflow: ellipsis;
}

.field input:last-child {
  margin-right: 16px;
}

.field input::placeholder,
.field input[readonly] {
  color: var(--text-secondary);
}

.note {
  margin: 8px 16px 0;
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.note.centered {
  margin-top: 16px;
  text-align: center;
  text-wrap: balance;
}

.note.error {
  color: var(--danger);
}

.button,
.text-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 50px;
  padding: 8px 16px;
  border: 0;
  border-radius: var(--radius);
  background: none;
  color: var(--action);
  font: inherit;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button {
  width: 100%;
  margin-top: 24px;
  background: var(--action);
  color: var(--on-action);
  font-weight: 600;
}

.button.secondary {
  background: var(--surface);
  color: var(--action);
}

main > .text-button {
  margin-top: 8px;
}

.button:hover,
.text-button:hover {
  opacity: 0.88;
}

.button:active,
.text-button:active,
.button:disabled {
  opacity: 0.6;
}

.button:disabled::before {
  width: 1em;
  height: 1em;
  border: 2px solid;
  border-right-color: transparent;
  border-radius: 50%;
  content: '';
}

@media (prefers-reduced-motion: no-preference) {
  .button:disabled::before {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
